import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, type JSX, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';

import { ThreadList } from '@/components/chat/ThreadList';
import { ThreadPlaceholder } from '@/components/chat/ThreadPlaceholder';
import { ThreadSkeleton } from '@/components/chat/ThreadSkeleton';
import { LoadErrorView } from '@/components/common/LoadErrorView';
import { StatusView } from '@/components/common/StatusView';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useEndReachedHandler } from '@/hooks/useEndReachedHandler';
import { selectCurrentUserId, useAppSelector, useComments, type CommentView } from '@/store';

import { CommentRow } from './CommentRow';

interface CommentThreadProps {
  listRef: RefObject<FlashListRef<CommentView> | null>;
  listId: string;
}

export function CommentThread({ listRef, listId }: CommentThreadProps): JSX.Element {
  const { t } = useTranslation();
  const currentUserId = useAppSelector(selectCurrentUserId);
  const nowMs = useCurrentTime();
  const query = useComments(listId);
  const { status } = query;
  const loadOlderPage = useEndReachedHandler(query);
  const comments = useMemo(() => [...query.items].reverse(), [query.items]);

  if (comments.length === 0) {
    if (status === 'loading' || status === 'unavailable') return <ThreadSkeleton variant="rows" />;
    const reason = status === 'offline' ? 'offline' : 'empty';
    return (
      <ThreadPlaceholder>
        {status === 'error' ? (
          <LoadErrorView isOffline={false} onRetry={query.refetch} />
        ) : (
          <StatusView
            icon={status === 'offline' ? 'cloud-off' : 'message-square'}
            title={t(`comments.${reason}.title`)}
            message={t(`comments.${reason}.message`)}
          />
        )}
      </ThreadPlaceholder>
    );
  }

  // Queued comments show before the first page has loaded, which makes it the older page.
  const isFirstPageMissing = status !== 'ready';
  return (
    <ThreadList
      listRef={listRef}
      items={comments}
      keyExtractor={(comment) => comment.id}
      renderItem={({ item: comment }) => (
        <CommentRow comment={comment} isOwn={comment.author.id === currentUserId} nowMs={nowMs} />
      )}
      incomingTimestamps={comments
        .filter((comment) => comment.author.id !== currentUserId)
        .map((comment) => comment.createdAt)}
      olderPage={{
        exists: query.hasNextPage || isFirstPageMissing,
        isLoading: query.isFetching,
        hasFailed: query.isError,
        load: isFirstPageMissing ? query.refetch : loadOlderPage,
      }}
    />
  );
}
