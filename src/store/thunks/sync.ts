import type { User } from '@/services/api/types';

import { baseApi } from '../queries/baseApi';
import { QUERY_TAGS } from '../queries/tags';
import { selectIsOnline, selectToken } from '../selectors/session';
import { syncStarted, userReceived } from '../slices/session';
import type { AppThunk } from '../types';
import { syncChats } from './chatSync';
import { runRefetch, type Attempt } from './fetching';
import { syncLists } from './listSync';
import { fetchUnreadNotificationCount } from './notifications';

export function fetchCurrentUser(): AppThunk<Attempt> {
  return (dispatch, getState, { apiClient }) =>
    dispatch(
      runRefetch('currentUser', async () => {
        const cachedUser = getState().session.user;
        const user = await apiClient.request<User>({ url: '/me' });
        // A profile edit that finished meanwhile is newer than this response.
        if (getState().session.user === cachedUser) dispatch(userReceived(user));
      }),
    );
}

/** Refetches whatever may have changed while no events arrived. */
export function synchronize(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (!selectToken(getState()) || !selectIsOnline(getState())) return;
    dispatch(syncStarted());
    dispatch(baseApi.util.invalidateTags([...QUERY_TAGS]));
    await Promise.all([
      dispatch(syncLists()),
      dispatch(syncChats()),
      dispatch(fetchUnreadNotificationCount()),
      dispatch(fetchCurrentUser()),
    ]);
  };
}
