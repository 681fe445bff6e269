import { addDays, startOfDay } from 'date-fns';

import { toCalendarDate } from '@/utils/dates';

import {
  selectIsForeground,
  selectIsOnline,
  selectNotificationPermission,
  selectUnreadNotificationCount,
} from '../selectors/session';
import {
  connectivityChanged,
  foregroundChanged,
  notificationPermissionChanged,
  todayChanged,
} from '../slices/device';
import { attempt } from '../thunks/fetching';
import type { AppStore, Dependencies } from '../types';
import { combineStops, watch, type Stop } from './watch';

function startDayRollover(store: AppStore, { services }: Dependencies): Stop {
  let timer: ReturnType<typeof setTimeout>;
  function updateToday(): void {
    const now = services.getCurrentTime();
    store.dispatch(todayChanged(toCalendarDate(now)));
    timer = setTimeout(updateToday, startOfDay(addDays(now, 1)).getTime() - now);
  }
  updateToday();
  return () => clearTimeout(timer);
}

/** Mirrors the phone's state into the store. The date and permission can change in the background. */
export function startDeviceTracking(store: AppStore, dependencies: Dependencies): Stop {
  const { connectivity, appLifecycle, deviceNotifications } = dependencies.services;
  const { dispatch } = store;
  return combineStops(
    connectivity.subscribe((isOnline) => dispatch(connectivityChanged(isOnline))),
    appLifecycle.subscribe((isForeground) => {
      dispatch(foregroundChanged(isForeground));
      if (isForeground) void connectivity.checkIsOnline();
    }),
    watch(store, selectIsForeground, (isForeground) => {
      if (!isForeground) return undefined;
      void attempt(async () =>
        dispatch(notificationPermissionChanged(await deviceNotifications.getPermission())),
      );
      return startDayRollover(store, dependencies);
    }),
  );
}

/**
 * Keeps the push token and the icon's badge current for one session. Failures are ignored: the
 * feed works without either, and a build without push credentials has no token.
 */
export function startDeviceNotifications(
  store: AppStore,
  { services: { deviceNotifications }, apiClient }: Dependencies,
): Stop {
  let isStopped = false;

  async function registerPushToken(): Promise<void> {
    const data = await deviceNotifications.getPushToken();
    if (!isStopped) await apiClient.request({ method: 'PUT', url: '/me/push-token', data });
  }

  return combineStops(
    watch(
      store,
      (state) => selectNotificationPermission(state) === 'granted' && selectIsOnline(state),
      (canRegister) => {
        if (canRegister) void attempt(registerPushToken);
      },
    ),
    watch(store, selectUnreadNotificationCount, (count) => {
      void attempt(() => deviceNotifications.setBadgeCount(count));
    }),
    () => {
      isStopped = true;
    },
  );
}
