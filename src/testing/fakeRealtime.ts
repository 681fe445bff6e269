import { ApiError, type ApiFailure } from '@/services/api/errors';
import type { Message, MessageSend, ServerEvents } from '@/services/api/types';
import type { Realtime, RealtimeHandlers } from '@/services/realtime';

/** A socket that the test drives. A sent message stays unacknowledged until the test answers. */
export function createFakeRealtime() {
  let handlers: RealtimeHandlers | null = null;
  let pendingAck: { resolve(message: Message): void; reject(error: ApiError): void } | undefined;
  const sentMessages: MessageSend[] = [];
  const joinedListIds = new Set<string>();

  const realtime: Realtime = {
    connect: (_token, newHandlers) => void (handlers = newHandlers),
    reconnect: () => {},
    disconnect: () => void (handlers = null),
    async joinList(listId) {
      joinedListIds.add(listId);
      return { isRefused: false };
    },
    leaveList: (listId) => void joinedListIds.delete(listId),
    sendMessage(message) {
      sentMessages.push(message);
      return new Promise((resolve, reject) => void (pendingAck = { resolve, reject }));
    },
  };

  return {
    ...realtime,
    sentMessages,
    joinedListIds,
    getHandlers: () => handlers,
    emit: <Name extends keyof ServerEvents>(name: Name, payload: ServerEvents[Name]) =>
      handlers?.events[name](payload),
    acknowledgeMessage: (message: Message) => pendingAck?.resolve(message),
    failMessage: (failure: ApiFailure) => pendingAck?.reject(new ApiError(failure)),
  };
}

export type FakeRealtime = ReturnType<typeof createFakeRealtime>;
