import { useEffect, useEffectEvent, useRef } from 'react';

import type { PagedResult } from '@/store';

type Paging = Pick<PagedResult<unknown>, 'isFetching' | 'isFetchingNextPage' | 'fetchNextPage'>;

/**
 * Returns a list's `onEndReached`. A query ignores `fetchNextPage` during a refetch, and a list
 * reports its end only once, so the call is repeated when the refetch has finished.
 */
export function useEndReachedHandler({
  isFetching,
  isFetchingNextPage,
  fetchNextPage,
}: Paging): () => void {
  // Set on every call, because `isFetching` renders a frame after a refetch has started.
  const isPageRequested = useRef(false);
  const fetchRequestedPage = useEffectEvent(fetchNextPage);

  useEffect(() => {
    if (isFetchingNextPage) isPageRequested.current = false;
    if (isFetching || !isPageRequested.current) return;
    isPageRequested.current = false;
    fetchRequestedPage();
  }, [isFetching, isFetchingNextPage]);

  return () => {
    if (isFetchingNextPage) return;
    isPageRequested.current = true;
    fetchNextPage();
  };
}
