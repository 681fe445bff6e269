import { createSelector } from '@reduxjs/toolkit';

import type { Mutation } from '../mutations/registry';
import type { RootState } from '../types';

export type PendingChange = {
  mutation: Mutation;
  /** How many attempts have failed while the server was reachable. */
  failureCount: number;
};

export const selectMutations = (state: RootState): Mutation[] => state.queue.mutations;

function selectRolledBackId({ queue: { failure } }: RootState): string | undefined {
  return failure?.isRolledBack ? failure.mutationId : undefined;
}

/** The mutations that the view includes. Rollback leaves one out, unless it is a chat message. */
export const selectAppliedMutations = createSelector(
  [selectMutations, selectRolledBackId],
  (mutations, rolledBackId) =>
    mutations.filter(({ id, type }) => id !== rolledBackId || type === 'sendMessage'),
);

export function selectNextMutation({ queue }: RootState): Mutation | undefined {
  return queue.mutations.find(({ id }) => !queue.delayedIds.includes(id));
}

export function selectIsCreationQueued(state: RootState, listId: string): boolean {
  return selectMutations(state).some(
    (mutation) => mutation.type === 'createList' && mutation.args.listId === listId,
  );
}

/** The queued writes that the user would call changes: not read receipts. */
export const selectPendingChanges = createSelector(
  [selectMutations, (state: RootState) => state.queue.failure],
  (mutations, failure): PendingChange[] =>
    mutations
      .filter(({ type }) => type !== 'markConversationRead')
      .map((mutation) => ({
        mutation,
        failureCount: failure?.mutationId === mutation.id ? failure.count : 0,
      })),
);

export const selectPendingChangeCount = (state: RootState): number =>
  selectPendingChanges(state).length;

/** Whether changes wait on a failure or a rate limit, although the server is reachable. */
export const selectIsQueueStalled = ({ queue }: RootState): boolean =>
  queue.failure !== null || queue.pause !== null;
