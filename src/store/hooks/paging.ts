import { useEffect, useMemo, useState } from 'react';

import type { ApiFailure } from '@/services/api/errors';
import type { Page } from '@/services/api/types';
import { TEXT_LIMITS } from '@/utils/validation';

import type { LoadStatus } from '../models';
import { selectIsOnline } from '../selectors/session';
import { useAppSelector } from './redux';

const DEBOUNCE_DELAY_MS = 250;

export type Refetchable = { status: LoadStatus; refetch(): Promise<unknown> };

type Paging = {
  isFetching: boolean;
  isError: boolean;
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage(): unknown;
};

/** `items` is undefined until the first page has loaded. */
export type PagedResult<Item> = Refetchable & Paging & { items: Item[] | undefined };

type QueryState = { data?: unknown; error?: unknown; isFetching: boolean };

type InfiniteQuery<Item> = Paging & {
  data?: { pages: Page<Item>[] };
  error?: unknown;
  isUninitialized: boolean;
  refetch(): Promise<unknown>;
};

/** Data that has loaded stays on screen when a refetch fails, unless it no longer exists. */
export function useQueryStatus({ data, error, isFetching }: QueryState): LoadStatus {
  const isOnline = useAppSelector(selectIsOnline);
  if ((error as ApiFailure | undefined)?.status === 404) return 'unavailable';
  if (data !== undefined) return 'ready';
  if (!isOnline) return 'offline';
  return error && !isFetching ? 'error' : 'loading';
}

export function usePagedResult<Item>(query: InfiniteQuery<Item>): PagedResult<Item> {
  const { data, isFetching, isError, hasNextPage, isFetchingNextPage, isFetchNextPageError } =
    query;
  return {
    items: useMemo(() => data?.pages.flatMap((page) => page.items), [data]),
    status: useQueryStatus(query),
    isFetching,
    isError,
    hasNextPage,
    isFetchingNextPage,
    isFetchNextPageError,
    fetchNextPage: () => hasNextPage && !isFetching && query.fetchNextPage(),
    // RTK Query throws when a skipped query is refetched.
    refetch: async () => query.isUninitialized || query.refetch(),
  };
}

export function useDebouncedValue<Value>(value: Value): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return debouncedValue;
}

/** The debounced query to send, cut to the API's limit. Empty as soon as `text` is blank. */
export function useSearchQuery(text: string): string {
  const query = Array.from(text.trim()).slice(0, TEXT_LIMITS.searchQuery.max).join('');
  const debouncedQuery = useDebouncedValue(query);
  return query && debouncedQuery;
}

/** Keeps the previous results while the next load, but not after an error or for a blank query. */
export function useSearchResult<Item>(
  query: InfiniteQuery<Item> & { currentData?: { pages: Page<Item>[] } },
): PagedResult<Item> {
  const keepsPrevious = query.isFetching && !query.isUninitialized;
  return usePagedResult({ ...query, data: keepsPrevious ? query.data : query.currentData });
}
