import { useIsFocused } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { BlockedBar } from '@/components/chat/BlockedBar';
import { ChatHistory, type ChatHistoryRow } from '@/components/chat/ChatHistory';
import { ChatThreadHeader } from '@/components/chat/ChatThreadHeader';
import { MessageComposer } from '@/components/chat/MessageComposer';
import { ThreadPlaceholder } from '@/components/chat/ThreadPlaceholder';
import { ThreadSkeleton } from '@/components/chat/ThreadSkeleton';
import { LoadErrorView } from '@/components/common/LoadErrorView';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { StatusView } from '@/components/common/StatusView';
import { SyncBanner } from '@/components/sync/SyncBanner';
import type { RootScreenProps } from '@/navigation/routes';
import {
  markThreadRead,
  selectIsForeground,
  useAppDispatch,
  useAppSelector,
  useChatThread,
} from '@/store';

export function ChatThreadScreen({
  route,
  navigation,
}: RootScreenProps<'ChatThread'>): JSX.Element {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { userId } = route.params;
  const thread = useChatThread(userId);
  const { otherUser, status, isBlocked, isHistoryMissing, unreadCount } = thread;
  const listRef = useRef<FlashListRef<ChatHistoryRow>>(null);

  const isFocused = useIsFocused();
  const isForeground = useAppSelector(selectIsForeground);
  const isBeingRead = isFocused && isForeground && !isHistoryMissing;
  useEffect(() => {
    if (isBeingRead && unreadCount > 0) dispatch(markThreadRead(userId));
  }, [dispatch, userId, isBeingRead, unreadCount]);

  function renderPlaceholder(): JSX.Element {
    if (status === 'loading') return <ThreadSkeleton variant="bubbles" />;
    return (
      <ThreadPlaceholder>
        {status === 'unavailable' ? (
          <StatusView
            icon="user-x"
            title={t('chat.thread.unavailable.title')}
            message={t('chat.thread.unavailable.message')}
            action={{ label: t('common.goBack'), onPress: navigation.goBack }}
          />
        ) : (
          <LoadErrorView isOffline={status === 'offline'} onRetry={thread.refetch} />
        )}
      </ThreadPlaceholder>
    );
  }

  if (!otherUser || status === 'unavailable') {
    return (
      <Screen>
        <ScreenHeader />
        {renderPlaceholder()}
      </Screen>
    );
  }

  return (
    <Screen avoidsKeyboard>
      <ChatThreadHeader user={otherUser} isBlocked={isBlocked} />
      <SyncBanner />
      <ChatHistory key={userId} listRef={listRef} thread={thread} otherUser={otherUser} />
      {isBlocked ? (
        <BlockedBar user={otherUser} />
      ) : (
        <MessageComposer
          recipient={otherUser}
          onSent={() => listRef.current?.scrollToEnd({ animated: false })}
        />
      )}
    </Screen>
  );
}
