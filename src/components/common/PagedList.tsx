import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type JSX, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useContentPadding } from '@/hooks/useContentPadding';
import { useEndReachedHandler } from '@/hooks/useEndReachedHandler';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import type { PagedResult } from '@/store';
import { useColors } from '@/theme/useColors';

import { Button } from './Button';
import { LoadErrorView } from './LoadErrorView';
import { Skeleton, type SkeletonProps } from './Skeleton';

interface PagedListProps<Item> extends Omit<FlashListProps<Item>, 'data' | 'ListEmptyComponent'> {
  query: Omit<PagedResult<unknown>, 'items'>;
  /** The query's items, or rows derived from them. */
  items: readonly Item[] | undefined;
  skeleton: SkeletonProps['variant'];
  emptyView: ReactElement;
  /** Shown below the items or the empty view. */
  footer?: ReactNode;
  /** The list returns to its top when this changes, as a search's text does. */
  scrollResetKey?: string;
}

/** A virtualized list with loading, error and empty states, paging and pull to refresh. */
export function PagedList<Item>({
  query,
  items,
  skeleton,
  emptyView,
  footer,
  scrollResetKey,
  ...listProps
}: PagedListProps<Item>): JSX.Element {
  const { t } = useTranslation();
  const colors = useColors();
  const contentPadding = useContentPadding();
  const refreshControl = usePullToRefresh(query.refetch);
  const handleEndReached = useEndReachedHandler(query);
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);

  useEffect(() => {
    if (scrollResetKey !== undefined) listRef.current?.scrollToTop({ animated: false });
  }, [scrollResetKey]);

  function renderPlaceholder(): ReactElement {
    if (query.status === 'ready') return emptyView;
    if (query.status === 'loading') return <Skeleton variant={skeleton} />;
    return <LoadErrorView isOffline={query.status === 'offline'} onRetry={query.refetch} />;
  }

  function renderFooter(): ReactElement {
    if (query.isFetchingNextPage)
      return <ActivityIndicator color={colors.primary} className="py-5" />;
    if (!query.isFetchNextPageError) return <>{footer}</>;
    return <Button label={t('common.loadMore')} variant="plain" onPress={query.fetchNextPage} />;
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      contentContainerStyle={contentPadding}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ autoscrollToTopThreshold: 0.1 }}
      onEndReached={query.hasNextPage ? handleEndReached : undefined}
      onEndReachedThreshold={0.5}
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={renderFooter()}
      {...listProps}
    />
  );
}
