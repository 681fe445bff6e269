import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createDeviceServices } from '@/services/deviceServices';
import type { Services } from '@/services/types';

import { createBrowserServices } from './browserServices';

const DEFAULT_API_PORT = 8000;

/** The server runs on the machine that serves the bundle, unless a setting says otherwise. */
function getApiUrl(): string {
  const isBrowser = Platform.OS === 'web';
  const queryUrl = isBrowser ? new URLSearchParams(location.search).get('apiUrl') : null;
  const hostname = isBrowser ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
  return queryUrl ?? (process.env.EXPO_PUBLIC_API_URL || `http://${hostname}:${DEFAULT_API_PORT}`);
}

async function loadPhoneServices(): Promise<Pick<Services, 'deviceNotifications'>> {
  // Loaded on demand, because importing expo-notifications logs a warning in a browser.
  // Metro serves a dynamic import only from inside this directory.
  const { createPhoneServices } = await import('./phoneServices');
  return createPhoneServices();
}

/** `chooseLogin` resolves to a test login's name, or to null on cancel. */
export async function createDevServices(
  chooseLogin: () => Promise<string | null>,
): Promise<Services> {
  const deviceServices = createDeviceServices(getApiUrl());
  return {
    ...deviceServices,
    ...(Platform.OS === 'web' ? createBrowserServices() : await loadPhoneServices()),
    signIn: {
      async requestCredential() {
        const loginName = await chooseLogin();
        if (loginName === null) return null;
        return { idToken: `dev-token:${loginName}`, nonce: deviceServices.createUuid() };
      },
    },
  };
}
