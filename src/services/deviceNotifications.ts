import { applicationName } from 'expo-application';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { DeviceNotifications, NotificationPermission } from './types';

const ANDROID_CHANNEL_ID = 'default';

function toPermission(status: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (status.granted) return 'granted';
  return status.status === Notifications.PermissionStatus.DENIED ? 'denied' : 'undetermined';
}

/** Android shows neither the permission prompt nor a notification until a channel exists. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: applicationName ?? ANDROID_CHANNEL_ID,
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export function createDeviceNotifications(): DeviceNotifications {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),

    async requestPermission() {
      await createAndroidChannel();
      return toPermission(await Notifications.requestPermissionsAsync());
    },

    openSystemSettings: () => Linking.openSettings(),

    async getPushToken() {
      await createAndroidChannel();
      const { data } = await Notifications.getDevicePushTokenAsync();
      return { token: String(data), platform: Platform.OS === 'ios' ? 'ios' : 'android' };
    },

    async show(content) {
      await createAndroidChannel();
      await Notifications.scheduleNotificationAsync({
        content,
        trigger: Platform.OS === 'android' ? { channelId: ANDROID_CHANNEL_ID } : null,
      });
    },

    subscribeToTaps(listener) {
      function handleResponse(response: Notifications.NotificationResponse): void {
        // Otherwise the next subscriber would receive this tap again.
        Notifications.clearLastNotificationResponse();
        listener(response.notification.request.content.data ?? {});
      }

      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },

    async setBadgeCount(count) {
      await Notifications.setBadgeCountAsync(count);
    },

    dismissAll: () => Notifications.dismissAllNotificationsAsync(),
  };
}
