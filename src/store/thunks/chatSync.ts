import type { Conversation, Message, Page } from '@/services/api/types';

import { readConsistently } from '../consistentRead';
import {
  chatStatusChanged,
  conversationEvicted,
  conversationsReceived,
  newestMessagesReceived,
  olderMessagesReceived,
} from '../slices/chat';
import { hasMessageGap } from '../threadUpdates';
import type { AppThunk } from '../types';
import { ignoreNotFound, runRefetch, type Attempt } from './fetching';

const CONVERSATION_PAGE_SIZE = 100;
const MESSAGE_PAGE_SIZE = 50;
/** After a longer absence the cached history is replaced, and older pages load on scroll. */
const MAX_GAP_MESSAGE_COUNT = 500;

/** Resolves to null, and evicts the conversation, when it no longer exists. */
function fetchMessagePage(
  conversationId: string,
  cursor: string | null,
): AppThunk<Promise<Page<Message> | null>> {
  return async (dispatch, _getState, { apiClient }) => {
    const url = `/conversations/${conversationId}/messages`;
    const page = await apiClient
      .request<Page<Message>>({ url, params: { cursor, limit: MESSAGE_PAGE_SIZE } })
      .catch(ignoreNotFound);
    if (!page) dispatch(conversationEvicted(conversationId));
    return page;
  };
}

/** Fetches pages from the newest message back to the cached history. */
export function fetchNewestMessages(userId: string): AppThunk<Attempt> {
  return (dispatch, getState) => {
    async function refetch(): Promise<void> {
      const thread = getState().chat.threads[userId];
      if (!thread?.conversationId) return;
      const firstMissingSequence = (thread.syncedSequence ?? Infinity) + 1;

      const items: Message[] = [];
      let nextCursor: string | null = null;
      do {
        const page: Page<Message> | null = await dispatch(
          fetchMessagePage(thread.conversationId, nextCursor),
        );
        if (!page) return;
        items.push(...page.items);
        nextCursor = page.nextCursor;
      } while (
        nextCursor !== null &&
        items.length < MAX_GAP_MESSAGE_COUNT &&
        items.every((message) => message.sequence > firstMissingSequence)
      );
      dispatch(newestMessagesReceived({ userId, page: { items, nextCursor } }));
    }

    return dispatch(runRefetch(`newestMessages/${userId}`, refetch));
  };
}

export function fetchOlderMessages(userId: string): AppThunk<Attempt> {
  return (dispatch, getState) => {
    async function refetch(): Promise<void> {
      const thread = getState().chat.threads[userId];
      if (!thread?.conversationId || !thread.olderCursor) return;
      const page = await dispatch(fetchMessagePage(thread.conversationId, thread.olderCursor));
      // A changed cursor means that the history was replaced, so this page no longer adjoins it.
      if (page && getState().chat.threads[userId]?.olderCursor === thread.olderCursor) {
        dispatch(olderMessagesReceived({ userId, page }));
      }
    }

    return dispatch(runRefetch(`olderMessages/${userId}`, refetch));
  };
}

/** Fetches every conversation, and the messages that the viewed threads have missed. */
export function syncChats(): AppThunk<Attempt> {
  return (dispatch, getState, { apiClient }) => {
    async function fetchConversations(cursor: string | null): Promise<Conversation[]> {
      const { items, nextCursor } = await readConsistently<Page<Conversation>>(
        apiClient,
        getState,
        {
          url: '/conversations',
          params: { cursor, limit: CONVERSATION_PAGE_SIZE },
        },
      );
      return nextCursor ? [...items, ...(await fetchConversations(nextCursor))] : items;
    }

    async function refetch(): Promise<void> {
      dispatch(chatStatusChanged('loading'));
      const conversations = await fetchConversations(null);
      dispatch(conversationsReceived(conversations));

      const returnedIds = new Set(conversations.map(({ id }) => id));
      for (const thread of Object.values(getState().chat.threads)) {
        // A missing conversation is either deleted or has moved to an earlier page: a 404 tells.
        const isMissing = thread.conversationId && !returnedIds.has(thread.conversationId);
        if (isMissing || hasMessageGap(thread)) {
          void dispatch(fetchNewestMessages(thread.otherUser.id));
        }
      }
    }

    return dispatch(runRefetch('chats', refetch, () => dispatch(chatStatusChanged('error'))));
  };
}
