import { Platform } from 'react-native';

import { createDeviceNotifications } from './deviceNotifications';
import { createDeviceServices } from './deviceServices';
import { createGoogleSignIn } from './googleSignIn';
import type { Services } from './types';

// Expo inlines only the static form `process.env.NAME`, so the caller passes the value as well.
function requireSetting(name: string, value: string | undefined): string {
  if (!value) throw new Error(`${name} must be set when the app is bundled`);
  return value;
}

function getGoogleClientId(): string {
  return Platform.OS === 'ios'
    ? requireSetting(
        'EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID',
        process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
      )
    : requireSetting(
        'EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID',
        process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
      );
}

export function createServices(): Services {
  const apiUrl = requireSetting('EXPO_PUBLIC_API_URL', process.env.EXPO_PUBLIC_API_URL);
  return {
    ...createDeviceServices(apiUrl),
    signIn: createGoogleSignIn(getGoogleClientId()),
    deviceNotifications: createDeviceNotifications(),
  };
}
