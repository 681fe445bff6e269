import type { NotificationPage } from '@/services/api/types';
import type { NotificationPermission } from '@/services/types';

import { baseApi } from '../queries/baseApi';
import { notificationPermissionChanged } from '../slices/device';
import { unreadNotificationCountReceived } from '../slices/session';
import type { AppThunk } from '../types';
import { runRefetch, type Attempt } from './fetching';

export function fetchUnreadNotificationCount(): AppThunk<Attempt> {
  return (dispatch, _getState, { apiClient }) =>
    dispatch(
      runRefetch('unreadNotificationCount', async () => {
        const request = { url: '/notifications', params: { limit: 1 } };
        const { unreadCount } = await apiClient.request<NotificationPage>(request);
        dispatch(unreadNotificationCountReceived(unreadCount));
      }),
    );
}

/** Refetches the feed and the unread count. */
export function refetchNotifications(): AppThunk {
  return (dispatch) => {
    dispatch(baseApi.util.invalidateTags(['Notifications']));
    void dispatch(fetchUnreadNotificationCount());
  };
}

export function requestNotificationPermission(): AppThunk<Promise<NotificationPermission>> {
  return async (dispatch, _getState, { services }) => {
    const permission = await services.deviceNotifications.requestPermission();
    dispatch(notificationPermissionChanged(permission));
    return permission;
  };
}
