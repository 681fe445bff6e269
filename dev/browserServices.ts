import { setStringAsync } from 'expo-clipboard';

import type { DeviceNotifications, Services } from '@/services/types';

const TOKEN_KEY = 'duely-preview-token';

/** Sends the app to the background and back, as a visit to the system settings does. */
function simulateAppSwitch(): void {
  Object.defineProperty(document, 'visibilityState', { value: 'hidden', configurable: true });
  document.dispatchEvent(new Event('visibilitychange'));
  Reflect.deleteProperty(document, 'visibilityState');
  document.dispatchEvent(new Event('visibilitychange'));
}

/**
 * Publishes notifications as `duely:notification` window events, and takes taps from
 * `duely:notification-tap` events. `?notificationPermission=denied` simulates a refusal
 * that lasts until the system settings are opened.
 */
function createBrowserNotifications(): DeviceNotifications {
  const getPermission: DeviceNotifications['getPermission'] = async () =>
    new URLSearchParams(location.search).get('notificationPermission') === 'denied'
      ? 'denied'
      : 'granted';

  return {
    getPermission,
    requestPermission: getPermission,
    openSystemSettings: async () => {
      const url = new URL(location.href);
      url.searchParams.delete('notificationPermission');
      history.replaceState(null, '', url);
      simulateAppSwitch();
    },
    getPushToken: async () => ({ token: 'browser-preview', platform: 'ios' }),
    show: async (notification) => {
      window.dispatchEvent(new CustomEvent('duely:notification', { detail: notification }));
    },
    subscribeToTaps: (listener) => {
      const handleTap = (event: Event): void => listener((event as CustomEvent).detail);
      window.addEventListener('duely:notification-tap', handleTap);
      return () => window.removeEventListener('duely:notification-tap', handleTap);
    },
    setBadgeCount: async () => {},
    dismissAll: async () => {},
  };
}

async function downloadJson(fileName: string, content: unknown): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([JSON.stringify(content, null, 2)]));
  link.download = fileName;
  link.click();
}

/** Replacements for the phone APIs that a browser lacks. */
export function createBrowserServices(): Pick<
  Services,
  'tokenStorage' | 'deviceNotifications' | 'fileSharing' | 'textSharing'
> {
  return {
    tokenStorage: {
      getToken: async () => localStorage.getItem(TOKEN_KEY),
      setToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
      deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
    },
    deviceNotifications: createBrowserNotifications(),
    fileSharing: { shareJson: downloadJson, deleteSharedFiles: async () => {} },
    textSharing: { shareText: async (text) => void (await setStringAsync(text)) },
  };
}
