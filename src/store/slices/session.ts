import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import type { User } from '@/services/api/types';

import { sessionEnded } from '../actions';

export type SessionState = {
  isRestoring: boolean;
  token: string | null;
  user: User | null;
  isDeletingAccount: boolean;
  /** A background fetch failed, so the cache may be stale until the next synchronization. */
  hasSyncFailed: boolean;
  unreadNotificationCount: number;
};

const initialState: SessionState = {
  isRestoring: true,
  token: null,
  user: null,
  isDeletingAccount: false,
  hasSyncFailed: false,
  unreadNotificationCount: 0,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (_state, { payload }: PayloadAction<{ token: string; user: User }>) => ({
      ...initialState,
      ...payload,
      isRestoring: false,
    }),
    userReceived(state, { payload }: PayloadAction<User>) {
      if (!shallowEqual(state.user, payload)) state.user = payload;
    },
    accountDeletionChanged(state, { payload }: PayloadAction<boolean>) {
      state.isDeletingAccount = payload;
    },
    syncStarted(state) {
      state.hasSyncFailed = false;
    },
    syncFailed(state) {
      state.hasSyncFailed = true;
    },
    unreadNotificationCountReceived(state, { payload }: PayloadAction<number>) {
      state.unreadNotificationCount = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(sessionEnded, () => ({ ...initialState, isRestoring: false })),
});

export const {
  sessionStarted,
  userReceived,
  accountDeletionChanged,
  syncStarted,
  syncFailed,
  unreadNotificationCountReceived,
} = sessionSlice.actions;
