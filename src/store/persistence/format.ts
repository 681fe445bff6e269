import { z } from 'zod';

import type { User } from '@/services/api/types';

import { isInLibrary } from '../listUpdates';
import type { List, Thread } from '../models';
import { getListId, isMutationType } from '../mutations/registry';
import type { RestoredState } from '../rootReducer';
import { chatSlice } from '../slices/chat';
import { listsSlice } from '../slices/lists';
import { queueSlice, type QueueState } from '../slices/queue';
import type { RootState } from '../types';

// The storage keys and what each holds. A key of another version is deleted unread. That suits the
// cache, which is refetched; a new queue version needs a migration, or unsent changes are lost.

export const KEY_PREFIX = 'duely/';
export const QUEUE_KEY = `${KEY_PREFIX}queue/v1`;
const CACHE_PREFIX = `${KEY_PREFIX}cache/v1/`;
const ACCOUNT_KEY = `${CACHE_PREFIX}account`;

const getListPrefix = (userId: string): string => `${CACHE_PREFIX}${userId}/list/`;
const getThreadPrefix = (userId: string): string => `${CACHE_PREFIX}${userId}/thread/`;
const getDraftsKey = (userId: string): string => `${CACHE_PREFIX}${userId}/drafts`;

type StoredQueue = Pick<QueueState, 'userId' | 'mutations' | 'lastTimestamp'>;

type StoredAccount = {
  user: User;
  clockOffsetMs: number;
  viewedListIds: string[];
  hasLibrary: boolean;
  hasChats: boolean;
};

export type Snapshot = Required<RestoredState> & { account: StoredAccount | undefined };

// The schemas catch a damaged or foreign value. They skip tasks and messages, to keep a start fast.
const entitySchema = z.object({ id: z.string() });
const arraySchema = z.custom(Array.isArray);
const queueSchema = z.object({
  userId: z.string(),
  lastTimestamp: z.number(),
  mutations: z.array(
    z.object({ id: z.string(), type: z.string().refine(isMutationType), args: z.object({}) }),
  ),
});
const accountSchema = z.object({
  user: entitySchema,
  clockOffsetMs: z.number(),
  viewedListIds: z.array(z.string()),
});
const listSchema = entitySchema.extend({
  version: z.number(),
  members: arraySchema,
  tasks: arraySchema,
});
const threadSchema = z.object({
  otherUser: entitySchema,
  messages: arraySchema,
  outgoingMessages: arraySchema,
});
const draftsSchema = z.record(z.string(), z.string());

/** Returns `value` itself, not zod's copy, so that an unchanged value is not written again. */
function check<Value>(schema: z.ZodType, value: unknown): Value | undefined {
  return schema.safeParse(value).success ? (value as Value) : undefined;
}

/** The value of each storage key that should exist for `state`. */
export function toEntries({ session, device, queue, lists, chat }: RootState): Map<string, object> {
  const entries = new Map<string, object>();
  const { user } = session;

  if (user) {
    const retainedIds = new Set([...lists.viewedIds, ...queue.mutations.map(getListId)]);
    for (const list of Object.values(lists.byId)) {
      if (isInLibrary(list) || retainedIds.has(list.id)) {
        entries.set(getListPrefix(user.id) + list.id, list);
      }
    }
    for (const thread of Object.values(chat.threads)) {
      entries.set(getThreadPrefix(user.id) + thread.otherUser.id, thread);
    }
    entries.set(getDraftsKey(user.id), chat.drafts);
    entries.set(ACCOUNT_KEY, {
      user,
      clockOffsetMs: device.clockOffsetMs,
      viewedListIds: lists.viewedIds,
      hasLibrary: lists.libraryStatus === 'ready',
      hasChats: chat.status === 'ready',
    } satisfies StoredAccount);
  }

  // Last: a mutation leaves the stored queue only after its result has reached the stored cache.
  const { userId, mutations, lastTimestamp } = queue;
  if (userId) entries.set(QUEUE_KEY, { userId, mutations, lastTimestamp } satisfies StoredQueue);
  return entries;
}

/** Leaves out each value that is unreadable, and keeps the rest. */
export function fromEntries(entries: Map<string, unknown>): Snapshot {
  const storedQueue = check<StoredQueue>(queueSchema, entries.get(QUEUE_KEY));
  const queue = { ...queueSlice.getInitialState(), ...storedQueue };
  const account = check<StoredAccount>(accountSchema, entries.get(ACCOUNT_KEY));
  const lists = listsSlice.getInitialState();
  const chat = chatSlice.getInitialState();
  if (!account) return { account, queue, lists, chat };

  function readAll<Value>(prefix: string, schema: z.ZodType): Value[] {
    return [...entries]
      .filter(([key]) => key.startsWith(prefix))
      .flatMap(([, value]) => check<Value>(schema, value) ?? []);
  }

  const userId = account.user.id;
  const storedLists = readAll<List>(getListPrefix(userId), listSchema);
  const threads = readAll<Thread>(getThreadPrefix(userId), threadSchema);
  return {
    account,
    queue,
    lists: {
      ...lists,
      byId: Object.fromEntries(storedLists.map((list) => [list.id, list])),
      viewedIds: account.viewedListIds,
      libraryStatus: account.hasLibrary ? 'ready' : 'loading',
    },
    chat: {
      threads: Object.fromEntries(threads.map((thread) => [thread.otherUser.id, thread])),
      drafts: check(draftsSchema, entries.get(getDraftsKey(userId))) ?? chat.drafts,
      status: account.hasChats ? 'ready' : 'loading',
    },
  };
}
