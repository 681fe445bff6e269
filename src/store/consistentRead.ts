import type { ApiClient, ApiRequest } from '@/services/api/client';

import type { QueueState } from './slices/queue';

/**
 * Repeats a GET that overlapped the confirmation of a write. Follows, favorites and reactions have
 * no version, so nothing else could tell that such a response is older than the confirmed state.
 */
export async function readConsistently<Body>(
  apiClient: ApiClient,
  getState: () => { queue: QueueState },
  request: ApiRequest,
): Promise<Body> {
  const { unorderedWriteCount } = getState().queue;
  const body = await apiClient.request<Body>(request);
  return getState().queue.unorderedWriteCount === unorderedWriteCount
    ? body
    : readConsistently(apiClient, getState, request);
}
