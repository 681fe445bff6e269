import type { FailureCode } from '@/services/api/errors';
import type { ListDetail, Message, User } from '@/services/api/types';

/**
 * A list with its tasks in display order. Until `isLoaded`, only its summary is known: `tasks` is
 * empty and `members` holds the first few.
 */
export type List = ListDetail & { isLoaded: boolean };

/** A message that the server has not stored: queued, or refused with `errorCode`. */
export type OutgoingMessage = {
  clientId: string;
  body: string;
  createdAt: string;
  errorCode: FailureCode | null;
};

/** The chat with one user. It has no `conversationId` until the server stores a first message. */
export type Thread = {
  otherUser: User;
  conversationId: string | null;
  /** Ordered by `sequence`. */
  messages: Message[];
  outgoingMessages: OutgoingMessage[];
  unreadCount: number;
  /** `messages` has no gap up to this sequence. Null until the thread is first opened. */
  syncedSequence: number | null;
  olderCursor: string | null;
};

/** How the signed-in user and another follow each other. A field is absent while unknown. */
export type Relationship = { isFollowing?: boolean; isFollower?: boolean };

export type LoadStatus = 'loading' | 'ready' | 'offline' | 'error' | 'unavailable';
