import type { NotificationPage, NotificationPrefs } from '@/services/api/types';

import { unreadNotificationCountReceived } from '../slices/session';
import { relationshipsReceived } from '../slices/social';
import { baseApi, CURSOR_PAGING, getPageParams, type Cursor } from './baseApi';

const readApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getNotifications: build.infiniteQuery<NotificationPage, void, Cursor>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ pageParam }) => ({
        url: '/notifications',
        params: getPageParams(pageParam),
        normalize: ({ items, unreadCount }: NotificationPage) => [
          unreadNotificationCountReceived(unreadCount),
          relationshipsReceived(items.map((notification) => notification.actor)),
        ],
      }),
      providesTags: ['Notifications'],
    }),

    getNotificationPrefs: build.query<NotificationPrefs, void>({
      query: () => ({ url: '/me/notification-prefs' }),
      providesTags: ['NotificationPrefs'],
    }),
  }),
});

export const notificationsApi = readApi.injectEndpoints({
  endpoints: (build) => ({
    /** Without `ids`, marks all notifications. */
    markNotificationsRead: build.mutation<null, { ids?: string[] }>({
      query: (data) => ({ method: 'POST', url: '/notifications/read', data }),
      onQueryStarted({ ids }, { dispatch, queryFulfilled }) {
        const readAt = new Date().toISOString();
        const update = dispatch(
          readApi.util.updateQueryData('getNotifications', undefined, ({ pages }) => {
            for (const notification of pages.flatMap((page) => page.items)) {
              if (!ids || ids.includes(notification.id)) notification.readAt ??= readAt;
            }
          }),
        );
        queryFulfilled.catch(update.undo);
      },
      invalidatesTags: ['Notifications'],
    }),

    updateNotificationPrefs: build.mutation<NotificationPrefs, Partial<NotificationPrefs>>({
      query: (data) => ({ method: 'PATCH', url: '/me/notification-prefs', data }),
      onQueryStarted(changes, { dispatch, queryFulfilled }) {
        const update = dispatch(
          readApi.util.updateQueryData('getNotificationPrefs', undefined, (prefs) => {
            Object.assign(prefs, changes);
          }),
        );
        queryFulfilled.catch(update.undo);
      },
      invalidatesTags: ['NotificationPrefs'],
    }),
  }),
});

export const {
  useGetNotificationPrefsQuery,
  useMarkNotificationsReadMutation,
  useUpdateNotificationPrefsMutation,
} = notificationsApi;
