import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;

/** Repeats `assertion` until it no longer throws. Rethrows its last error after `timeoutMs`. */
export async function waitUntil(assertion: () => unknown, timeoutMs = 30_000): Promise<void> {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    try {
      await assertion();
      return;
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await setTimeout(POLL_INTERVAL_MS);
    }
  }
}
