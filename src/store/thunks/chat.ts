import type { User } from '@/services/api/types';

import { selectThread } from '../selectors/chat';
import { setDraft } from '../slices/chat';
import { getLastSequence } from '../threadUpdates';
import type { AppThunk } from '../types';
import { toUser } from './lists';
import { enqueueMutation } from './queue';

/** Also clears the thread's draft. */
export function sendMessage(recipient: User, text: string): AppThunk {
  return (dispatch, _getState, { services }) => {
    const args = {
      userId: recipient.id,
      recipient: toUser(recipient),
      clientId: services.createUuid(),
      body: text.trim(),
    };
    dispatch(enqueueMutation('sendMessage', args, recipient.displayName));
    dispatch(setDraft({ userId: recipient.id, text: '' }));
  };
}

/** Marks the messages that the thread shows now. Does nothing when none is unread. */
export function markThreadRead(userId: string): AppThunk {
  return (dispatch, getState) => {
    const thread = selectThread(getState(), userId);
    if (!thread?.conversationId || thread.unreadCount === 0) return;
    const args = {
      userId,
      conversationId: thread.conversationId,
      sequence: getLastSequence(thread),
    };
    dispatch(enqueueMutation('markConversationRead', args, thread.otherUser.displayName));
  };
}
