import { useEffect, useState } from 'react';

const REFRESH_INTERVAL_MS = 30_000;

/** The time in epoch milliseconds, refreshed often enough for "2 min ago" labels. */
export function useCurrentTime(): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const interval = setInterval(() => setNowMs(Date.now()), REFRESH_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);
  return nowMs;
}
