import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';

import type { Message, User } from '@/services/api/types';

import type { Thread } from './models';

export function createThread(otherUser: User): Thread {
  return {
    otherUser,
    conversationId: null,
    messages: [],
    outgoingMessages: [],
    unreadCount: 0,
    syncedSequence: null,
    olderCursor: null,
  };
}

export function getLastSequence(thread: Thread): number {
  return thread.messages.at(-1)?.sequence ?? 0;
}

export function hasMessageGap(thread: Thread): boolean {
  return thread.syncedSequence !== null && thread.syncedSequence < getLastSequence(thread);
}

function advanceSyncedSequence(syncedSequence: number, messages: Message[]): number {
  return messages.reduce(
    (sequence, message) => (message.sequence === sequence + 1 ? message.sequence : sequence),
    syncedSequence,
  );
}

export function mergeMessages(thread: Thread, newMessages: Message[]): Thread {
  const messagesById = new Map(thread.messages.map((message) => [message.id, message]));
  for (const message of newMessages) {
    const cached = messagesById.get(message.id);
    // A moderator can replace `body`. A late copy must not clear `readAt`.
    const readAt = cached?.readAt ?? message.readAt;
    messagesById.set(message.id, copyWithStructuralSharing(cached, { ...message, readAt }));
  }
  const messages = [...messagesById.values()].sort((left, right) => left.sequence - right.sequence);
  return {
    ...thread,
    conversationId: messages[0]?.conversationId ?? thread.conversationId,
    messages,
    syncedSequence:
      thread.syncedSequence === null
        ? null
        : advanceSyncedSequence(thread.syncedSequence, messages),
  };
}

/**
 * Merges the newest messages of the server, given newest first. Cached history is kept only where
 * it adjoins them, so the result has no gap.
 */
export function mergeNewestMessages(
  thread: Thread,
  newest: Message[],
  nextCursor: string | null,
): Thread {
  const firstSequence = newest.at(-1)?.sequence ?? 0;
  const lastSequence = newest[0]?.sequence ?? 0;
  const adjoinsHistory =
    nextCursor !== null &&
    thread.syncedSequence !== null &&
    firstSequence <= thread.syncedSequence + 1 &&
    firstSequence > (thread.messages[0]?.sequence ?? Infinity);

  const fetchedIds = new Set(newest.map((message) => message.id));
  const messages = thread.messages.filter(
    ({ id, sequence }) =>
      fetchedIds.has(id) || sequence > lastSequence || (adjoinsHistory && sequence < firstSequence),
  );
  const olderCursor = adjoinsHistory ? thread.olderCursor : nextCursor;
  return mergeMessages({ ...thread, messages, olderCursor, syncedSequence: lastSequence }, newest);
}

/** Marks the messages that one participant received, up to `upToSequence`, as read. */
export function markMessagesRead(
  thread: Thread,
  reader: 'self' | 'otherUser',
  upToSequence: number,
  readAt: string,
): Thread {
  const isReadByOtherUser = reader === 'otherUser';
  const isAddressedToReader = (message: Message): boolean =>
    (message.recipientId === thread.otherUser.id) === isReadByOtherUser;

  const messages = thread.messages.map((message) =>
    isAddressedToReader(message) && !message.readAt && message.sequence <= upToSequence
      ? { ...message, readAt }
      : message,
  );
  if (isReadByOtherUser) return { ...thread, messages };

  const unreadMessages = messages.filter(
    (message) => isAddressedToReader(message) && !message.readAt,
  );
  return { ...thread, messages, unreadCount: unreadMessages.length };
}
