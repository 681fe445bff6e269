import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import { useMemo, type JSX, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusView } from '@/components/common/StatusView';
import type { User } from '@/services/api/types';
import {
  selectIsOnline,
  selectToday,
  useAppSelector,
  type ChatMessage,
  type ChatThread,
} from '@/store';
import { createMessageRows, type DateRow, type MessageRow } from '@/utils/messageRows';

import { DatePill } from './DatePill';
import { MessageBubble } from './MessageBubble';
import { ThreadList } from './ThreadList';
import { ThreadPlaceholder } from './ThreadPlaceholder';
import { ThreadSkeleton } from './ThreadSkeleton';

export type ChatHistoryRow = DateRow | MessageRow<ChatMessage>;

interface ChatHistoryProps {
  listRef: RefObject<FlashListRef<ChatHistoryRow> | null>;
  thread: ChatThread;
  otherUser: User;
}

export function ChatHistory({ listRef, thread, otherUser }: ChatHistoryProps): JSX.Element {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const isOnline = useAppSelector(selectIsOnline);
  const { messages, hasOlderMessages, isHistoryMissing, isFetchingOlderMessages } = thread;
  const rows = useMemo(
    () => createMessageRows(messages, hasOlderMessages),
    [messages, hasOlderMessages],
  );

  if (isHistoryMissing && isFetchingOlderMessages) return <ThreadSkeleton variant="bubbles" />;
  if (messages.length === 0) {
    return (
      <ThreadPlaceholder>
        <StatusView
          icon="message-circle"
          title={t('chat.thread.empty.title', { name: otherUser.displayName })}
          message={t('chat.thread.empty.message')}
        />
      </ThreadPlaceholder>
    );
  }

  function renderRow({ item: row }: ListRenderItemInfo<ChatHistoryRow>): JSX.Element {
    if (row.type === 'date') return <DatePill date={row.date} today={today} />;
    return (
      <MessageBubble
        message={row.message}
        otherUser={otherUser}
        isLastInGroup={row.isLastInGroup}
        hasReceipt={row.hasReceipt}
        isOnline={isOnline}
      />
    );
  }

  return (
    <ThreadList
      listRef={listRef}
      items={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={renderRow}
      incomingTimestamps={messages
        .filter((message) => !message.isOwn)
        .map((message) => message.createdAt)}
      olderPage={{
        exists: hasOlderMessages || isHistoryMissing,
        isLoading: isFetchingOlderMessages,
        hasFailed: thread.hasFetchFailed,
        load: isHistoryMissing ? thread.refetch : thread.fetchOlderMessages,
      }}
    />
  );
}
