import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useServices } from '@/hooks/useServices';
import {
  markMovedTasks,
  selectIsForeground,
  selectToday,
  useAppStore,
  usePushListener,
} from '@/store';

import { describeNotifications } from './describeNotifications';
import { createNotificationLink, isTargetFocused, type NotificationLink } from './notificationLink';
import { useOpenNotification } from './useOpenNotification';

/**
 * Shows pushes as device notifications, and opens their targets on a tap.
 * Mount it once, in a screen of the root stack and outside any nested navigator.
 */
export function DeviceNotificationHandler(): null {
  const { t } = useTranslation();
  const { deviceNotifications } = useServices();
  const { dispatch, getState } = useAppStore();
  const navigation = useRootNavigation();
  const openNotification = useOpenNotification();

  usePushListener((notification) => {
    const link = createNotificationLink([notification]);
    if (selectIsForeground(getState()) && isTargetFocused(link, navigation.getState())) {
      if (link.movedTasks) dispatch(markMovedTasks(link.movedTasks));
      return;
    }
    deviceNotifications
      .show({
        title: t(`notifications.pushTitles.${notification.type}`),
        body: describeNotifications([notification], selectToday(getState())).text,
        // A string, because iOS stores this as a property list, which cannot hold null.
        data: { link: JSON.stringify(link) },
      })
      .catch(() => {
        // The system may refuse, for example without permission. The feed still has the item.
      });
  });

  const handleTap = useEffectEvent(({ link }: Record<string, unknown>) => {
    if (typeof link === 'string') openNotification(JSON.parse(link) as NotificationLink);
  });
  useEffect(
    () => deviceNotifications.subscribeToTaps((data) => handleTap(data)),
    [deviceNotifications],
  );

  return null;
}
