import type { UnknownAction } from '@reduxjs/toolkit';
import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';

import type { ApiClient, ApiRequest } from '@/services/api/client';
import { toApiFailure, type ApiFailure } from '@/services/api/errors';
import type { Page } from '@/services/api/types';

import { readConsistently } from '../consistentRead';
import type { QueueState } from '../slices/queue';
import { QUERY_TAGS } from './tags';

const PAGE_SIZE = 30;

export type QueryRequest = ApiRequest & {
  /** Copies what the response says about shared entities into the normalized slices. */
  normalize?(body: unknown): UnknownAction[];
};

const baseQuery: BaseQueryFn<QueryRequest, unknown, ApiFailure> = async (
  { normalize, ...request },
  api,
) => {
  // The store's own types derive from this API, so they cannot be named here.
  const { apiClient } = api.extra as { apiClient: ApiClient };
  const getState = api.getState as () => { queue: QueueState };
  try {
    const data = await (api.type === 'query'
      ? readConsistently(apiClient, getState, request)
      : apiClient.request(request));
    normalize?.(data).forEach((action) => api.dispatch(action));
    return { data };
  } catch (error) {
    return { error: toApiFailure(error) };
  }
};

export const baseApi = createApi({
  baseQuery,
  tagTypes: QUERY_TAGS,
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});

export type Cursor = string | null;

export const CURSOR_PAGING = {
  initialPageParam: null as Cursor,
  getNextPageParam: (lastPage: Page<unknown>): Cursor => lastPage.nextCursor,
};

export function getPageParams(cursor: Cursor): { cursor: Cursor; limit: number } {
  return { cursor, limit: PAGE_SIZE };
}
