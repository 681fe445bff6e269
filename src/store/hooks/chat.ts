import { useCallback, useEffect, useState } from 'react';

import type { User } from '@/services/api/types';

import { peopleApi } from '../queries/people';
import {
  selectChatMessages,
  selectChats,
  selectChatsStatus,
  selectThread,
  type ChatMessage,
  type ChatSummary,
} from '../selectors/chat';
import { selectIsOnline } from '../selectors/session';
import { fetchNewestMessages, fetchOlderMessages, syncChats } from '../thunks/chatSync';
import { useQueryStatus, type Refetchable } from './paging';
import { useAppDispatch, useAppSelector } from './redux';

export type ChatThread = Refetchable & {
  otherUser: User | undefined;
  /** Oldest first. */
  messages: ChatMessage[];
  unreadCount: number;
  isBlocked: boolean;
  /** The thread has not been opened before, so only its latest messages are known. */
  isHistoryMissing: boolean;
  /** The latest request for messages failed. */
  hasFetchFailed: boolean;
  hasOlderMessages: boolean;
  isFetchingOlderMessages: boolean;
  /** Does nothing without older messages or during a fetch, so it suits `onStartReached`. */
  fetchOlderMessages(): void;
};

export function useChats(): Refetchable & { chats: ChatSummary[] } {
  const dispatch = useAppDispatch();
  return {
    refetch: () => dispatch(syncChats()),
    chats: useAppSelector(selectChats),
    status: useAppSelector(selectChatsStatus),
  };
}

/** The chat with `userId`, whether or not it has a message yet. */
export function useChatThread(userId: string): ChatThread {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const thread = useAppSelector((state) => selectThread(state, userId));
  const profileQuery = peopleApi.useGetProfileQuery(userId);
  const profile = profileQuery.currentData;
  const profileStatus = useQueryStatus({ ...profileQuery, data: profile });
  const [isFetchingOlderMessages, setIsFetchingOlderMessages] = useState(false);
  const [hasFetchFailed, setHasFetchFailed] = useState(false);

  const fetchNewest = useCallback(
    () =>
      dispatch(fetchNewestMessages(userId)).then((failure) => setHasFetchFailed(failure !== null)),
    [dispatch, userId],
  );

  const conversationId = thread?.conversationId;
  useEffect(() => {
    if (conversationId && isOnline) void fetchNewest();
  }, [conversationId, isOnline, fetchNewest]);

  // A failure schedules a synchronization, whose start clears `hasSyncFailed`.
  const isRetryDue = useAppSelector((state) => hasFetchFailed && !state.session.hasSyncFailed);
  useEffect(() => {
    if (isRetryDue) void fetchNewest();
  }, [isRetryDue, fetchNewest]);

  const isHistoryMissing =
    thread?.syncedSequence === null && (thread.messages[0]?.sequence ?? 1) > 1;
  const hasOlderMessages = Boolean(thread?.olderCursor);
  return {
    refetch: () => Promise.all([profileQuery.refetch(), dispatch(syncChats()), fetchNewest()]),
    otherUser: profile ?? thread?.otherUser,
    messages: useAppSelector((state) => selectChatMessages(state, userId)),
    unreadCount: thread?.unreadCount ?? 0,
    isBlocked: profile?.isBlocked ?? false,
    status: thread ? 'ready' : profileStatus,
    isHistoryMissing,
    hasFetchFailed,
    hasOlderMessages,
    isFetchingOlderMessages:
      isFetchingOlderMessages || (isHistoryMissing && isOnline && !hasFetchFailed),
    async fetchOlderMessages() {
      if (!hasOlderMessages || isFetchingOlderMessages) return;
      setIsFetchingOlderMessages(true);
      setHasFetchFailed((await dispatch(fetchOlderMessages(userId))) !== null);
      setIsFetchingOlderMessages(false);
    },
  };
}
