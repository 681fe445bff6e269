import { freeze } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import type { KeyValueStorage } from '@/services/types';

import { noticeRaised } from '../actions';
import type { AppStore, RootState } from '../types';
import { fromEntries, KEY_PREFIX, QUEUE_KEY, toEntries, type Snapshot } from './format';

export const CACHE_WRITE_DELAY_MS = 500;

export type Persistence = {
  load(): Promise<Snapshot>;
  /** Writes changed keys from now on. Returns the function that stops it. */
  start(): () => void;
};

/** The queue and the session are written at once, and so is everything before the app may be killed. */
function needsImmediateWrite(previous: RootState, state: RootState): boolean {
  return (
    state.queue.mutations !== previous.queue.mutations ||
    state.session.user !== previous.session.user ||
    state.session.isRestoring !== previous.session.isRestoring ||
    (previous.device.isForeground && !state.device.isForeground)
  );
}

export function createPersistence(store: AppStore, storage: KeyValueStorage): Persistence {
  /** What storage holds for each key. Null when that is unreadable or a write has failed. */
  const storedValues = new Map<string, unknown>();
  let isQueueWriteFailing = false;
  let writeTimer: ReturnType<typeof setTimeout> | undefined;

  async function readValue(key: string): Promise<unknown> {
    try {
      // Frozen now, Immer does not have to walk it during the first edit.
      return freeze(JSON.parse((await storage.getItem(key)) ?? 'null'), true);
    } catch {
      return null;
    }
  }

  async function writeValue(key: string, value: object | undefined): Promise<void> {
    if (value) storedValues.set(key, value);
    else storedValues.delete(key);
    try {
      await (value ? storage.setItem(key, JSON.stringify(value)) : storage.removeItem(key));
      if (key === QUEUE_KEY) isQueueWriteFailing = false;
    } catch {
      // The next write tries again. Only the queue holds data that the server does not.
      storedValues.set(key, null);
      if (key !== QUEUE_KEY || isQueueWriteFailing) return;
      isQueueWriteFailing = true;
      store.dispatch(noticeRaised({ type: 'storageFailed' }));
    }
  }

  function writeChanges(): void {
    clearTimeout(writeTimer);
    writeTimer = undefined;
    const entries = toEntries(store.getState());
    for (const key of [...storedValues.keys()]) {
      if (!entries.has(key)) void writeValue(key, undefined);
    }
    for (const [key, value] of entries) {
      if (!shallowEqual(storedValues.get(key), value)) void writeValue(key, value);
    }
  }

  return {
    async load() {
      const allKeys = await storage.getAllKeys().catch(() => []);
      const keys = allKeys.filter((key) => key.startsWith(KEY_PREFIX));
      // One read for each key, so that an unreadable value does not fail the others.
      await Promise.all(keys.map(async (key) => storedValues.set(key, await readValue(key))));
      const snapshot = fromEntries(storedValues);
      if (storedValues.has(QUEUE_KEY) && snapshot.queue.userId === null) {
        store.dispatch(noticeRaised({ type: 'storageFailed' }));
      }
      return snapshot;
    },

    start() {
      let previous = store.getState();
      const unsubscribe = store.subscribe(() => {
        const state = store.getState();
        if (state === previous || state.session.isRestoring) return;
        const isUrgent = needsImmediateWrite(previous, state);
        previous = state;
        if (isUrgent) writeChanges();
        else writeTimer ??= setTimeout(writeChanges, CACHE_WRITE_DELAY_MS);
      });
      return () => {
        unsubscribe();
        clearTimeout(writeTimer);
      };
    },
  };
}
