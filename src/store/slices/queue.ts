import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { mutationConfirmed, mutationsDropped } from '../actions';
import type { Mutation } from '../mutations/registry';
import { connectivityChanged } from './device';
import { sessionStarted } from './session';

export type QueueState = {
  /** The user who created the mutations. They are never sent under another. */
  userId: string | null;
  mutations: Mutation[];
  /** The latest `updatedAt` given to a mutation, in epoch milliseconds. */
  lastTimestamp: number;
  /** Deletions that can still be undone. They are not sent, and hold up nothing behind them. */
  delayedIds: string[];
  failure: { mutationId: string; count: number; isRolledBack: boolean } | null;
  pause: { reason: 'backoff' | 'rateLimit'; durationMs: number } | null;
  /** Counts the confirmed writes that no list version or message sequence orders. */
  unorderedWriteCount: number;
};

const initialState: QueueState = {
  userId: null,
  mutations: [],
  lastTimestamp: 0,
  delayedIds: [],
  failure: null,
  pause: null,
  unorderedWriteCount: 0,
};

function dequeue(state: QueueState, mutations: Mutation[]): void {
  const ids = new Set(mutations.map((mutation) => mutation.id));
  state.mutations = state.mutations.filter((mutation) => !ids.has(mutation.id));
  state.delayedIds = state.delayedIds.filter((id) => !ids.has(id));
  if (state.failure && ids.has(state.failure.mutationId)) {
    state.failure = null;
    state.pause = null;
  }
}

export const queueSlice = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    mutationQueued(state, { payload: mutation }: PayloadAction<Mutation>) {
      state.mutations.push(mutation);
      state.lastTimestamp = Date.parse(mutation.updatedAt);
      if (mutation.type === 'deleteTask') state.delayedIds.push(mutation.id);
      // After leaving, the user could no longer delete the tasks.
      if (mutation.type === 'leaveList') state.delayedIds = [];
    },
    delaysEnded(state, { payload: ids }: PayloadAction<string[]>) {
      state.delayedIds = state.delayedIds.filter((id) => !ids.includes(id));
    },
    mutationFailed(
      state,
      { payload }: PayloadAction<{ mutationId: string; count: number; retryDelayMs: number }>,
    ) {
      state.failure = { mutationId: payload.mutationId, count: payload.count, isRolledBack: true };
      state.pause = { reason: 'backoff', durationMs: payload.retryDelayMs };
    },
    mutationRateLimited(state, { payload: durationMs }: PayloadAction<number>) {
      state.pause = { reason: 'rateLimit', durationMs };
      if (state.failure) state.failure.isRolledBack = false;
    },
    queueResumed(state) {
      state.pause = null;
    },
    backoffEnded(state) {
      if (state.pause?.reason === 'backoff') state.pause = null;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionStarted, (state, { payload: { user } }) =>
        state.userId === user.id ? state : { ...initialState, userId: user.id },
      )
      .addCase(connectivityChanged, (state, { payload: isOnline }) => {
        if (!isOnline && state.failure) state.failure.isRolledBack = false;
      })
      .addCase(mutationConfirmed, (state, { payload: { mutation, result } }) => {
        dequeue(state, [mutation]);
        if (result.kind !== 'tasks' && result.kind !== 'message') state.unorderedWriteCount += 1;
      })
      .addCase(mutationsDropped, (state, { payload }) => dequeue(state, payload.mutations)),
});

export const {
  mutationQueued,
  delaysEnded,
  mutationFailed,
  mutationRateLimited,
  queueResumed,
  backoffEnded,
} = queueSlice.actions;
