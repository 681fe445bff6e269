import type { Connectivity } from './types';

const OFFLINE_POLL_INTERVAL_MS = 3_000;

/** Tracks the result of `checkHealth`, and polls it while offline and subscribed to. */
export function createHealthMonitor(
  checkHealth: () => Promise<boolean>,
  pollIntervalMs = OFFLINE_POLL_INTERVAL_MS,
): Connectivity {
  const listeners = new Set<(isOnline: boolean) => void>();
  let pollTimer: ReturnType<typeof setTimeout> | undefined;
  let startedCheckCount = 0;
  let latest = { checkNumber: 0, isOnline: true };

  async function checkIsOnline(): Promise<boolean> {
    const checkNumber = ++startedCheckCount;
    const isOnline = await checkHealth();
    // A check that hung on the previous network must not override a later one.
    if (checkNumber < latest.checkNumber) return latest.isOnline;

    latest = { checkNumber, isOnline };
    clearTimeout(pollTimer);
    if (!isOnline && listeners.size > 0) pollTimer = setTimeout(checkIsOnline, pollIntervalMs);
    listeners.forEach((listener) => listener(isOnline));
    return isOnline;
  }

  return {
    checkIsOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) clearTimeout(pollTimer);
      };
    },
  };
}
