import { useEffect, useEffectEvent, useRef } from 'react';

import type { PagedResult } from '@/store';

type Paging = Pick<PagedResult<unknown>, 'isFetching' | 'isFetchingNextPage' | 'fetchNextPage'>;

/**
 * Returns a list's `onEndReached`. A query ignores `fetchNextPage` during a refetch, and a list
 * reports its end only once, so the call is deferred until the refetch has finished.
 */
export function useEndReachedHandler({
  isFetching,
  isFetchingNextPage,
  fetchNextPage,
}: Paging): () => void {
  const isDeferred = useRef(false);
  const fetchDeferredPage = useEffectEvent(fetchNextPage);

  useEffect(() => {
    if (isFetching || !isDeferred.current) return;
    isDeferred.current = false;
    fetchDeferredPage();
  }, [isFetching]);

  return () => {
    isDeferred.current = isFetching && !isFetchingNextPage;
    if (!isFetching) fetchNextPage();
  };
}
