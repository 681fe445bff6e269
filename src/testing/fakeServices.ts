import { randomUUID } from 'node:crypto';

import type { KeyValueStorage, Services, TokenStorage, Unsubscribe } from '@/services/types';

function createEmitter<Value>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    subscribe(listener: (value: Value) => void): Unsubscribe {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (value: Value) => listeners.forEach((listener) => listener(value)),
  };
}

export type MemoryStorage = KeyValueStorage & { items: Map<string, string>; writtenKeys: string[] };

export function createMemoryStorage(): MemoryStorage {
  const items = new Map<string, string>();
  const writtenKeys: string[] = [];
  return {
    items,
    writtenKeys,
    getAllKeys: async () => [...items.keys()],
    getItem: async (key) => items.get(key) ?? null,
    async setItem(key, value) {
      writtenKeys.push(key);
      items.set(key, value);
    },
    removeItem: async (key) => void items.delete(key),
  };
}

function createMemoryTokenStorage(): TokenStorage {
  let storedToken: string | null = null;
  return {
    getToken: async () => storedToken,
    setToken: async (token) => void (storedToken = token),
    deleteToken: async () => void (storedToken = null),
  };
}

/** A phone in memory. Observe a call with `jest.spyOn`. */
export function createFakeServices() {
  const connectivityEvents = createEmitter<boolean>();
  const lifecycleEvents = createEmitter<boolean>();
  const tapEvents = createEmitter<Record<string, unknown>>();
  let isOnline = true;

  const services: Services = {
    apiUrl: 'http://api.invalid',
    signIn: { requestCredential: async () => ({ idToken: 'id-token', nonce: 'nonce' }) },
    tokenStorage: createMemoryTokenStorage(),
    keyValueStorage: createMemoryStorage(),
    connectivity: {
      subscribe(listener) {
        listener(isOnline);
        return connectivityEvents.subscribe(listener);
      },
      checkIsOnline: async () => isOnline,
    },
    appLifecycle: { subscribe: lifecycleEvents.subscribe },
    deviceNotifications: {
      getPermission: async () => 'undetermined',
      requestPermission: async () => 'granted',
      openSystemSettings: async () => {},
      getPushToken: async () => ({ token: 'push-token', platform: 'ios' }),
      show: async () => {},
      subscribeToTaps: tapEvents.subscribe,
      setBadgeCount: async () => {},
      dismissAll: async () => {},
    },
    fileSharing: { shareJson: async () => {}, deleteSharedFiles: async () => {} },
    textSharing: { shareText: async () => {} },
    operatorLinks: { termsUrl: null, privacyUrl: null, contactUrl: null },
    createUuid: randomUUID,
    getCurrentTime: () => Date.now(),
  };

  return {
    ...services,
    keyValueStorage: services.keyValueStorage as MemoryStorage,
    setOnline(value: boolean) {
      isOnline = value;
      connectivityEvents.emit(value);
    },
    setForeground: lifecycleEvents.emit,
    tapNotification: tapEvents.emit,
  };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
