import type { FlashListRef } from '@shopify/flash-list';
import { useRef, type JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { ThreadPlaceholder } from '@/components/chat/ThreadPlaceholder';
import { CommentComposer } from '@/components/comments/CommentComposer';
import { CommentThread } from '@/components/comments/CommentThread';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { ListPlaceholder } from '@/components/lists/ListPlaceholder';
import { SyncBanner } from '@/components/sync/SyncBanner';
import type { RootScreenProps } from '@/navigation/routes';
import { useOpenList, type CommentView } from '@/store';

export function CommentsScreen({ route, navigation }: RootScreenProps<'Comments'>): JSX.Element {
  const { t } = useTranslation();
  const { listId } = route.params;
  const { list, status, refetch } = useOpenList(listId);
  const listRef = useRef<FlashListRef<CommentView>>(null);

  if (status === 'unavailable') {
    return (
      <Screen>
        <ScreenHeader title={t('comments.title')} />
        <ThreadPlaceholder>
          <ListPlaceholder
            status={status}
            onRetry={refetch}
            onGoBack={() => navigation.popToTop()}
          />
        </ThreadPlaceholder>
      </Screen>
    );
  }

  return (
    <Screen key={listId} avoidsKeyboard>
      <ScreenHeader title={t('comments.title')} subtitle={list?.title} />
      <SyncBanner />
      <CommentThread listRef={listRef} listId={listId} />
      <CommentComposer
        listId={listId}
        onPosted={() => listRef.current?.scrollToEnd({ animated: false })}
      />
    </Screen>
  );
}
