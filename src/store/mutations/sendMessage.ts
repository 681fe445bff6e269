import type { User } from '@/services/api/types';

import { createThread } from '../threadUpdates';
import type { MutationDefinition } from './definition';

type Args = { userId: string; recipient: User; clientId: string; body: string };

export const sendMessage: MutationDefinition<Args> = {
  applyToThread(cached, { args: { recipient, clientId, body }, updatedAt }) {
    const thread = cached ?? createThread(recipient);
    if (thread.messages.some((message) => message.clientId === clientId)) return thread;
    const message = { clientId, body, createdAt: updatedAt, errorCode: null };
    return { ...thread, outgoingMessages: [...thread.outgoingMessages, message] };
  },

  async send({ realtime }, { args: { userId, clientId, body } }) {
    const message = await realtime.sendMessage({ recipientId: userId, clientId, body });
    return { kind: 'message', message };
  },
};
