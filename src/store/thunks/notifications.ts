import type { NotificationPage } from '@/services/api/types';
import type { NotificationPermission } from '@/services/types';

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

export function requestNotificationPermission(): AppThunk<Promise<NotificationPermission>> {
  return async (dispatch, _getState, { services }) => {
    const permission = await services.deviceNotifications.requestPermission();
    dispatch(notificationPermissionChanged(permission));
    return permission;
  };
}
