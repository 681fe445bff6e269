import type { ServerEventHandlers } from '@/services/realtime';

import { pushReceived } from '../actions';
import { hasVersionGap, isInLibrary } from '../listUpdates';
import { baseApi } from '../queries/baseApi';
import { selectMutations } from '../selectors/queue';
import { selectCurrentUserId } from '../selectors/session';
import { conversationEvicted, messageReceived, messagesRead } from '../slices/chat';
import { taskChangeReceived } from '../slices/lists';
import { unreadNotificationCountReceived } from '../slices/session';
import { relationshipsReceived } from '../slices/social';
import { getLastSequence } from '../threadUpdates';
import { syncChats } from '../thunks/chatSync';
import { fetchCommentCount, fetchList } from '../thunks/listSync';
import { refetchNotifications } from '../thunks/notifications';
import { receiveReactionTotals } from '../thunks/queryCache';
import type { AppStore } from '../types';

export function createServerEventHandlers({ dispatch, getState }: AppStore): ServerEventHandlers {
  const { invalidateTags } = baseApi.util;

  /** Ignores the event's version: a favorite set on another phone does not increment it. */
  function refetchList({ listId }: { listId: string }): void {
    void dispatch(fetchList(listId));
    // An account's deletion removes comments, and members and visibility decide what a block hides.
    dispatch(invalidateTags([{ type: 'Comments', id: listId }]));
  }

  return {
    'task:changed'(change) {
      const { byId, openIds } = getState().lists;
      const list = byId[change.listId];
      const isOnlyFeedCard = list && !isInLibrary(list) && !openIds.includes(list.id);
      if (!hasVersionGap(list, change)) dispatch(taskChangeReceived(change));
      else if (!isOnlyFeedCard) void dispatch(fetchList(change.listId));
    },

    'list:changed': refetchList,
    'member:changed': refetchList,

    'comment:changed'({ listId, commentId, isDeleted }) {
      // The comment's notifications are deleted with it.
      if (isDeleted) dispatch(refetchNotifications());

      // The queue still adds its own comment to the count, and refetches once that is confirmed.
      const isQueued = selectMutations(getState()).some(
        ({ type, args }) =>
          (type === 'createComment' || type === 'deleteComment') && args.commentId === commentId,
      );
      if (isQueued) return;
      void dispatch(fetchCommentCount(listId));
      dispatch(invalidateTags([{ type: 'Comments', id: listId }]));
    },

    'reaction:changed': (totals) => dispatch(receiveReactionTotals(totals, undefined)),
    'reaction:saved': (result) => dispatch(receiveReactionTotals(result, result.myReaction)),

    'message:new'({ message }) {
      const isOwn = message.senderId === selectCurrentUserId(getState());
      const userId = isOwn ? message.recipientId : message.senderId;
      const thread = getState().chat.threads[userId];
      dispatch(messageReceived({ userId, message }));
      if (!thread || message.sequence > getLastSequence(thread) + 1) void dispatch(syncChats());
    },

    'message:read': (event) => dispatch(messagesRead(event)),

    'conversation:deleted'({ conversationId }) {
      dispatch(conversationEvicted(conversationId));
      dispatch(invalidateTags(['Profile']));
      dispatch(refetchNotifications());
    },

    'notification:new'({ notification, shouldPush, unreadCount }) {
      dispatch(unreadNotificationCountReceived(unreadCount));
      dispatch(invalidateTags(['Notifications']));
      if (notification.type === 'follow') {
        dispatch(relationshipsReceived([{ id: notification.actor.id, isFollower: true }]));
        dispatch(invalidateTags(['People', 'Profile']));
      }
      if (shouldPush) dispatch(pushReceived(notification));
    },

    'notification:read'({ unreadCount }) {
      dispatch(unreadNotificationCountReceived(unreadCount));
      dispatch(invalidateTags(['Notifications']));
    },
  };
}
