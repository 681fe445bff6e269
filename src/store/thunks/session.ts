import type { AccountExport, SignInResult, User } from '@/services/api/types';

import { noticeRaised, sessionEnded } from '../actions';
import { baseApi } from '../queries/baseApi';
import { selectCurrentUser, selectToday, selectToken } from '../selectors/session';
import { accountDeletionChanged, sessionStarted } from '../slices/session';
import type { AppThunk } from '../types';
import { attempt, type Attempt } from './fetching';

const SLOW_REQUEST_TIMEOUT_MS = 60_000;

export function requireCurrentUser(): AppThunk<User> {
  return (_dispatch, getState) => {
    const user = selectCurrentUser(getState());
    if (!user) throw new Error('session.user is null: this action needs a signed-in user');
    return user;
  };
}

export function signIn(): AppThunk<Promise<'signedIn' | 'cancelled' | 'failed'>> {
  return async (dispatch, _getState, { services, apiClient }) => {
    try {
      const data = await services.signIn.requestCredential();
      if (!data) return 'cancelled';
      const request = { method: 'POST', url: '/auth/google', data } as const;
      const session = await apiClient.request<SignInResult>(request);
      await services.tokenStorage.setToken(session.token);
      dispatch(sessionStarted(session));
      return 'signedIn';
    } catch {
      return 'failed';
    }
  };
}

function endSession(keepsQueue: boolean): AppThunk {
  return (dispatch, _getState, { services }) => {
    dispatch(sessionEnded({ keepsQueue }));
    dispatch(baseApi.util.resetApiState());
    services.tokenStorage
      .deleteToken()
      .catch(() => dispatch(noticeRaised({ type: 'storageFailed' })));
    void attempt(() => services.deviceNotifications.setBadgeCount(0));
    void attempt(() => services.deviceNotifications.dismissAll());
    void attempt(() => services.fileSharing.deleteSharedFiles());
  };
}

/** After a 401. The queue is kept in case the same user signs in again. */
export function expireSession(): AppThunk {
  return (dispatch, getState) => {
    const { token, isDeletingAccount } = getState().session;
    if (!token) return;
    dispatch(endSession(!isDeletingAccount));
    if (!isDeletingAccount) dispatch(noticeRaised({ type: 'sessionExpired' }));
  };
}

/** Erases the user's data, unsent changes included, without waiting for the server. */
export function signOut(): AppThunk {
  return (dispatch, _getState, { apiClient }) => {
    void attempt(() => apiClient.request({ method: 'DELETE', url: '/auth/session' }));
    dispatch(endSession(false));
  };
}

export function deleteAccount(): AppThunk<Attempt> {
  return async (dispatch, getState, { apiClient }) => {
    const token = selectToken(getState());
    dispatch(accountDeletionChanged(true));
    const failure = await attempt(() =>
      apiClient.request({ method: 'DELETE', url: '/me', timeout: SLOW_REQUEST_TIMEOUT_MS }),
    );
    // A 401 has ended the session: the socket closed first, or this retried a lost response.
    if (selectToken(getState()) !== token) return null;
    if (failure) dispatch(accountDeletionChanged(false));
    else dispatch(endSession(false));
    return failure;
  };
}

export function exportData(): AppThunk<Attempt> {
  return (_dispatch, getState, { apiClient, services }) =>
    attempt(async () => {
      const request = { url: '/me/export', timeout: SLOW_REQUEST_TIMEOUT_MS };
      const content = await apiClient.request<AccountExport>(request);
      await services.fileSharing.shareJson(`duely-${selectToday(getState())}.json`, content);
    });
}
