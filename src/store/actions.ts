import { createAction } from '@reduxjs/toolkit';

import type { FailureCode } from '@/services/api/errors';
import type { Notification } from '@/services/api/types';

import type { MutationResult } from './mutations/definition';
import type { Mutation } from './mutations/registry';

// Actions that several slices handle, or that only the user interface listens to.

/** Something to tell the user. The user interface supplies the words. */
export type Notice =
  | { type: 'retrying' }
  /** `refusedCount` includes the queued changes that were dropped with `mutation`. */
  | { type: 'refused'; mutation: Mutation; code: FailureCode; refusedCount: number }
  | { type: 'editLost'; mutation: Mutation; fields: string[] }
  | { type: 'sessionExpired' }
  | { type: 'storageFailed' };

export const noticeRaised = createAction<Notice>('notices/raised');

export const pushReceived = createAction<Notification>('notifications/pushReceived');

/** Resets every slice that holds the user's data, except the queue if `keepsQueue`. */
export const sessionEnded = createAction<{ keepsQueue: boolean }>('session/ended');

/** Writes the result to the confirmed state and dequeues the mutation, in one step. */
export const mutationConfirmed = createAction<{ mutation: Mutation; result: MutationResult }>(
  'queue/mutationConfirmed',
);

/** `code` is the server's reason, or null when the user discarded the mutations. */
export const mutationsDropped = createAction<{ mutations: Mutation[]; code: FailureCode | null }>(
  'queue/mutationsDropped',
);
