import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, type JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { ChatRow } from '@/components/chat/ChatRow';
import { CardRow } from '@/components/common/CardRow';
import { IconButton } from '@/components/common/IconButton';
import { LoadErrorView } from '@/components/common/LoadErrorView';
import { Screen } from '@/components/common/Screen';
import { Skeleton } from '@/components/common/Skeleton';
import { StatusView } from '@/components/common/StatusView';
import { TabHeader } from '@/components/common/TabHeader';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { useContentPadding } from '@/hooks/useContentPadding';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useChats, type ChatSummary } from '@/store';

export function ChatsScreen(): JSX.Element {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { chats, status, refetch } = useChats();
  const contentPadding = useContentPadding();
  const refreshControl = usePullToRefresh(refetch);
  const listRef = useRef<FlashListRef<ChatSummary>>(null);
  useScrollToTop(listRef);

  function openNewChat(): void {
    navigation.navigate('NewChat');
  }

  function renderPlaceholder(): JSX.Element {
    if (status === 'loading') return <Skeleton variant="rows" count={5} />;
    if (status !== 'ready') {
      return <LoadErrorView isOffline={status === 'offline'} onRetry={refetch} />;
    }
    return (
      <StatusView
        icon="message-circle"
        title={t('chat.empty.title')}
        message={t('chat.empty.message')}
        action={{ label: t('chat.empty.action'), onPress: openNewChat }}
      />
    );
  }

  return (
    <Screen>
      <TabHeader
        title={t('chat.title')}
        actions={<IconButton icon="edit" label={t('chat.newChat')} onPress={openNewChat} />}
      />
      <SyncBanner />
      <FlashList
        ref={listRef}
        data={chats}
        keyExtractor={(chat) => chat.otherUser.id}
        renderItem={({ item: chat, index }) => (
          <CardRow isFirst={index === 0} isLast={index === chats.length - 1}>
            <ChatRow chat={chat} />
          </CardRow>
        )}
        contentContainerStyle={contentPadding}
        refreshControl={refreshControl}
        // An anchored list would scroll a chat out of view when it moves to the top.
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={renderPlaceholder()}
      />
    </Screen>
  );
}
