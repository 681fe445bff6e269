import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { JSX, ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useContentPadding } from '@/hooks/useContentPadding';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import type { PagedResult } from '@/store';
import { useColors } from '@/theme/useColors';

import { LoadErrorView } from './LoadErrorView';
import { Skeleton, type SkeletonProps } from './Skeleton';

interface PagedListProps<Item> extends Omit<FlashListProps<Item>, 'data' | 'ListEmptyComponent'> {
  query: Pick<PagedResult<unknown>, 'status' | 'refresh' | 'isFetchingNextPage' | 'fetchNextPage'>;
  /** The query's items, or rows derived from them. */
  items: readonly Item[];
  skeleton: SkeletonProps['variant'];
  emptyView: ReactElement;
}

/** A virtualized list with loading, error and empty states, paging and pull to refresh. */
export function PagedList<Item>({
  query,
  items,
  skeleton,
  emptyView,
  ...listProps
}: PagedListProps<Item>): JSX.Element {
  const colors = useColors();
  const contentPadding = useContentPadding();
  const refreshControl = usePullToRefresh(query.refresh);

  function renderPlaceholder(): ReactElement {
    if (query.status === 'ready') return emptyView;
    if (query.status === 'loading') return <Skeleton variant={skeleton} />;
    return <LoadErrorView isOffline={query.status === 'offline'} onRetry={query.refresh} />;
  }

  return (
    <FlashList
      data={items}
      contentContainerStyle={contentPadding}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ autoscrollToTopThreshold: 0.1 }}
      onEndReached={query.fetchNextPage}
      onEndReachedThreshold={0.5}
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={
        query.isFetchingNextPage ? (
          <ActivityIndicator color={colors.primary} className="py-5" />
        ) : null
      }
      {...listProps}
    />
  );
}
