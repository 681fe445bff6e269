import { markMessagesRead } from '../threadUpdates';
import type { MutationDefinition } from './definition';

type Args = { userId: string; conversationId: string; sequence: number };

export const markConversationRead: MutationDefinition<Args> = {
  applyToThread: (thread, { args: { sequence }, updatedAt }) =>
    thread && markMessagesRead(thread, 'self', sequence, updatedAt),

  async send({ request }, { args: { conversationId, sequence } }) {
    const url = `/conversations/${conversationId}/read`;
    await request({ method: 'POST', url, data: { sequence } });
    return { kind: 'applied' };
  },
};
