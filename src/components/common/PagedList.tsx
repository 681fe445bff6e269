import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { JSX, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useContentPadding } from '@/hooks/useContentPadding';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useColors } from '@/theme/useColors';

import { Button } from './Button';
import { LoadErrorView } from './LoadErrorView';
import { Skeleton, type SkeletonProps } from './Skeleton';

/** The part of an RTK Query infinite query's result that drives the list. */
export interface PagedQuery {
  isFetching: boolean;
  isError: boolean;
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => unknown;
  refetch: () => Promise<unknown>;
}

interface PagedListProps<Item> extends Omit<FlashListProps<Item>, 'data' | 'ListEmptyComponent'> {
  query: PagedQuery;
  /** Undefined until the first page has loaded. */
  items: readonly Item[] | undefined;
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
  const { t } = useTranslation();
  const colors = useColors();
  const contentPadding = useContentPadding();
  const refreshControl = usePullToRefresh(query.refetch);

  function renderPlaceholder(): ReactElement {
    if (items) return emptyView;
    if (query.isError && !query.isFetching) return <LoadErrorView onRetry={query.refetch} />;
    return <Skeleton variant={skeleton} />;
  }

  function renderFooter(): ReactElement | null {
    if (query.isFetchingNextPage) {
      return <ActivityIndicator color={colors.primary} className="py-5" />;
    }
    if (query.isFetchNextPageError) {
      return <Button label={t('common.loadMore')} variant="plain" onPress={query.fetchNextPage} />;
    }
    return null;
  }

  function handleEndReached(): void {
    if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
  }

  return (
    <FlashList
      data={items}
      contentContainerStyle={contentPadding}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ autoscrollToTopThreshold: 0.1 }}
      onEndReached={handleEndReached}
      onEndReachedThreshold={0.5}
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={renderFooter()}
      {...listProps}
    />
  );
}
