import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';

import type { Conversation, Message, Page, ServerEvents } from '@/services/api/types';

import { mutationConfirmed, mutationsDropped } from '../actions';
import type { Thread } from '../models';
import { applyToThread } from '../mutations/registry';
import {
  createThread,
  getLastSequence,
  markMessagesRead,
  mergeMessages,
  mergeNewestMessages,
} from '../threadUpdates';

export type ChatState = {
  /** Server-confirmed threads by the other user's id, with the messages that the server refused. */
  threads: Record<string, Thread>;
  drafts: Record<string, string>;
  status: 'loading' | 'ready' | 'error';
};

type PagePayload = PayloadAction<{ userId: string; page: Page<Message> }>;

const initialState: ChatState = { threads: {}, drafts: {}, status: 'loading' };

/** Reads past the Immer draft, which would otherwise create a proxy for each message. */
function getCachedThreads(state: ChatState): Record<string, Thread> {
  return original(state)?.threads ?? {};
}

function findByConversationId(state: ChatState, conversationId: string): Thread | undefined {
  return Object.values(getCachedThreads(state)).find(
    (thread) => thread.conversationId === conversationId,
  );
}

function updateThread(state: ChatState, userId: string, update: (thread: Thread) => Thread): void {
  const thread = getCachedThreads(state)[userId];
  if (thread) state.threads[userId] = update(thread);
}

function mergeConversation(cached: Thread | undefined, conversation: Conversation): Thread {
  const { id, otherUser, lastMessage, unreadCount } = conversation;
  const thread = cached ?? createThread(otherUser);
  // A message that arrived during the request is missing from the response's count.
  const isCurrent = lastMessage.sequence >= getLastSequence(thread);
  return copyWithStructuralSharing(cached, {
    ...mergeMessages(thread, [lastMessage]),
    otherUser,
    conversationId: id,
    unreadCount: isCurrent ? unreadCount : thread.unreadCount,
  });
}

export const chatSlice = createSlice({
  name: 'chat',
  initialState,
  reducers: {
    conversationsReceived(state, { payload: conversations }: PayloadAction<Conversation[]>) {
      for (const conversation of conversations) {
        const userId = conversation.otherUser.id;
        state.threads[userId] = mergeConversation(getCachedThreads(state)[userId], conversation);
      }
      state.status = 'ready';
    },
    chatStatusChanged(state, { payload }: PayloadAction<'loading' | 'error'>) {
      if (state.status !== 'ready') state.status = payload;
    },
    conversationEvicted(state, { payload: conversationId }: PayloadAction<string>) {
      const thread = findByConversationId(state, conversationId);
      if (!thread) return;
      delete state.threads[thread.otherUser.id];
      delete state.drafts[thread.otherUser.id];
    },
    messageReceived(state, { payload }: PayloadAction<{ userId: string; message: Message }>) {
      const { userId, message } = payload;
      updateThread(state, userId, (thread) => {
        const isUnread =
          message.senderId === userId && !thread.messages.some(({ id }) => id === message.id);
        const unreadCount = thread.unreadCount + Number(isUnread);
        return { ...mergeMessages(thread, [message]), unreadCount };
      });
    },
    newestMessagesReceived(state, { payload: { userId, page } }: PagePayload) {
      updateThread(state, userId, (thread) =>
        mergeNewestMessages(thread, page.items, page.nextCursor),
      );
    },
    olderMessagesReceived(state, { payload: { userId, page } }: PagePayload) {
      updateThread(state, userId, (thread) => ({
        ...mergeMessages(thread, page.items),
        olderCursor: page.nextCursor,
      }));
    },
    messagesRead(state, { payload }: PayloadAction<ServerEvents['message:read']>) {
      const { conversationId, readerId, sequence, readAt } = payload;
      const thread = findByConversationId(state, conversationId);
      if (!thread) return;
      const reader = readerId === thread.otherUser.id ? 'otherUser' : 'self';
      state.threads[thread.otherUser.id] = markMessagesRead(thread, reader, sequence, readAt);
    },
    dismissRefusedMessage(state, { payload }: PayloadAction<{ userId: string; clientId: string }>) {
      updateThread(state, payload.userId, (thread) => ({
        ...thread,
        outgoingMessages: thread.outgoingMessages.filter(
          ({ clientId }) => clientId !== payload.clientId,
        ),
      }));
    },
    setDraft(
      state,
      { payload: { userId, text } }: PayloadAction<{ userId: string; text: string }>,
    ) {
      if (text) state.drafts[userId] = text;
      else delete state.drafts[userId];
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(mutationConfirmed, (state, { payload: { mutation, result } }) => {
        if (mutation.type === 'sendMessage' && result.kind === 'message') {
          const { userId, recipient } = mutation.args;
          const thread = getCachedThreads(state)[userId] ?? createThread(recipient);
          state.threads[userId] = mergeMessages(thread, [result.message]);
        }
        if (mutation.type === 'markConversationRead') {
          updateThread(
            state,
            mutation.args.userId,
            (thread) => applyToThread(thread, mutation) ?? thread,
          );
        }
      })
      .addCase(mutationsDropped, (state, { payload: { mutations, code } }) => {
        if (code === null) return;
        for (const mutation of mutations) {
          if (mutation.type !== 'sendMessage') continue;
          const { userId, recipient, clientId, body } = mutation.args;
          const thread = (state.threads[userId] ??= createThread(recipient));
          const createdAt = mutation.updatedAt;
          thread.outgoingMessages.push({ clientId, body, createdAt, errorCode: code });
        }
      }),
});

export const {
  conversationsReceived,
  chatStatusChanged,
  conversationEvicted,
  messageReceived,
  newestMessagesReceived,
  olderMessagesReceived,
  messagesRead,
  dismissRefusedMessage,
  setDraft,
} = chatSlice.actions;
