import type { ServerTimeSample } from '@/services/api/client';

import type { QueueState } from './slices/queue';

const OFFSET_TOLERANCE_MS = 20;
const MAX_TIMESTAMP_LEAD_MS = 15_000;

/**
 * The server read its clock between the request and the response, which bounds the offset. An
 * offset within those bounds is kept, so that one slow response does not spoil a good estimate.
 */
export function estimateClockOffset(offsetMs: number, sample: ServerTimeSample): number {
  const minOffsetMs = sample.serverTime - sample.receivedAt;
  const maxOffsetMs = sample.serverTime - sample.sentAt;
  const isConsistent =
    offsetMs >= minOffsetMs - OFFSET_TOLERANCE_MS && offsetMs <= maxOffsetMs + OFFSET_TOLERANCE_MS;
  return isConsistent ? offsetMs : Math.round((minOffsetMs + maxOffsetMs) / 2);
}

/**
 * Timestamps increase, so that a user's later edit beats their earlier one. Once the queue is
 * empty, a timestamp far in the future is forgotten: the server has clamped it.
 */
export function getNextTimestamp(queue: QueueState, serverTime: number): number {
  const previous =
    queue.mutations.length > 0
      ? queue.lastTimestamp
      : Math.min(queue.lastTimestamp, serverTime + MAX_TIMESTAMP_LEAD_MS);
  return Math.max(serverTime, previous + 1);
}
