import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import type { FailureCode } from '@/services/api/errors';
import type { Message, User } from '@/services/api/types';
import { compareStrings } from '@/utils/text';

import type { LoadStatus, OutgoingMessage, Thread } from '../models';
import { applyToThread, getUserId, type Mutation } from '../mutations/registry';
import type { RootState } from '../types';
import { selectAppliedMutations } from './queue';
import { selectIsOnline } from './session';

export type ChatMessage = {
  /** Stays the same when the server stores the message, so it suits a React key. */
  clientId: string;
  /** The server's id, null until it has stored the message. */
  id: string | null;
  body: string;
  createdAt: string;
  isOwn: boolean;
  status: 'waiting' | 'refused' | 'sent' | 'read';
  errorCode: FailureCode | null;
};

export type ChatSummary = { otherUser: User; lastMessage: ChatMessage; unreadCount: number };

const NO_MESSAGES: ChatMessage[] = [];

const applyStep = weakMapMemoize((mutation: Mutation, thread: Thread | undefined) =>
  applyToThread(thread, mutation),
);

const selectThreadsByUserId = createSelector(
  [(state: RootState) => state.chat.threads, selectAppliedMutations],
  (confirmedThreads, mutations) => {
    let threads = confirmedThreads;
    for (const mutation of mutations) {
      const userId = getUserId(mutation);
      const thread = userId && applyStep(mutation, threads[userId]);
      if (thread) threads = { ...threads, [userId]: thread };
    }
    return threads;
  },
);

const convertStoredMessage = weakMapMemoize(
  (message: Message, otherUserId: string): ChatMessage => ({
    clientId: message.clientId,
    id: message.id,
    body: message.body,
    createdAt: message.createdAt,
    isOwn: message.senderId !== otherUserId,
    status: message.readAt ? 'read' : 'sent',
    errorCode: null,
  }),
);

const convertOutgoingMessage = weakMapMemoize((message: OutgoingMessage): ChatMessage => ({
  ...message,
  id: null,
  isOwn: true,
  status: message.errorCode ? 'refused' : 'waiting',
}));

/** Stored messages in the server's order, refused ones at their time, then the waiting ones. */
const getChatMessages = weakMapMemoize((thread: Thread): ChatMessage[] => {
  const messages = thread.messages.map((message) =>
    convertStoredMessage(message, thread.otherUser.id),
  );
  for (const outgoing of thread.outgoingMessages) {
    const index = outgoing.errorCode
      ? messages.findIndex((message) => message.createdAt > outgoing.createdAt)
      : -1;
    messages.splice(index === -1 ? messages.length : index, 0, convertOutgoingMessage(outgoing));
  }
  return messages;
});

const getChatSummary = weakMapMemoize((thread: Thread): ChatSummary | undefined => {
  const lastMessage = getChatMessages(thread).at(-1);
  return (
    lastMessage && { otherUser: thread.otherUser, lastMessage, unreadCount: thread.unreadCount }
  );
});

export function selectThread(state: RootState, userId: string): Thread | undefined {
  return selectThreadsByUserId(state)[userId];
}

/** Oldest first. */
export function selectChatMessages(state: RootState, userId: string): ChatMessage[] {
  const thread = selectThread(state, userId);
  return thread ? getChatMessages(thread) : NO_MESSAGES;
}

/** Latest message first. */
export const selectChats = createSelector([selectThreadsByUserId], (threads) =>
  Object.values(threads)
    .flatMap((thread) => getChatSummary(thread) ?? [])
    .sort((left, right) => compareStrings(right.lastMessage.createdAt, left.lastMessage.createdAt)),
);

export const selectUnreadChatCount = createSelector(
  [selectThreadsByUserId],
  (threads) => Object.values(threads).filter((thread) => thread.unreadCount > 0).length,
);

export function selectChatsStatus(state: RootState): LoadStatus {
  const { status } = state.chat;
  return status === 'ready' || selectIsOnline(state) ? status : 'offline';
}

export function selectDraft(state: RootState, userId: string): string {
  return state.chat.drafts[userId] ?? '';
}
