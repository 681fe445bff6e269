import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { createAppLifecycle } from './appLifecycle';
import { createChunkedStorage } from './chunkedStorage';
import { createConnectivity } from './connectivity';
import { createFileSharing, createTextSharing } from './sharing';
import { createTokenStorage } from './tokenStorage';
import type { Services } from './types';

/** The services that need neither Google credentials nor expo-notifications. */
export function createDeviceServices(
  apiUrl: string,
): Omit<Services, 'signIn' | 'deviceNotifications'> {
  return {
    apiUrl,
    tokenStorage: createTokenStorage(),
    keyValueStorage: createChunkedStorage(AsyncStorage),
    connectivity: createConnectivity(apiUrl),
    appLifecycle: createAppLifecycle(),
    fileSharing: createFileSharing(),
    textSharing: createTextSharing(),
    operatorLinks: {
      termsUrl: process.env.EXPO_PUBLIC_TERMS_URL || null,
      privacyUrl: process.env.EXPO_PUBLIC_PRIVACY_URL || null,
      contactUrl: process.env.EXPO_PUBLIC_CONTACT_URL || null,
    },
    createUuid: randomUUID,
    getCurrentTime: Date.now,
  };
}
