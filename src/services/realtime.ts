import { io, type Socket } from 'socket.io-client';

import { REQUEST_TIMEOUT_MS } from './api/client';
import { ApiError } from './api/errors';
import type { Message, MessageAck, MessageSend, ServerEvents } from './api/types';

const ROOM_TIMEOUT_MS = 2_000;

export type ServerEventHandlers = {
  [Name in keyof ServerEvents]: (payload: ServerEvents[Name]) => void;
};

export type RealtimeHandlers = {
  events: ServerEventHandlers;
  onConnect(): void;
  onConnectionLost(): void;
  /** The server refused or closed the connection. Socket.IO does not retry after that. */
  onRejected(): void;
};

export type Realtime = {
  connect(token: string, handlers: RealtimeHandlers): void;
  /** Connects again after `onRejected`. */
  reconnect(): void;
  disconnect(): void;
  /** Resolves once the server has answered, and at once while disconnected. Never rejects. */
  joinList(listId: string): Promise<void>;
  leaveList(listId: string): void;
  /** Rejects with an `ApiError`. */
  sendMessage(message: MessageSend): Promise<Message>;
};

export function createRealtime(apiUrl: string): Realtime {
  let socket: Socket | null = null;

  // Rooms end with the connection, so there is nothing to buffer while disconnected.
  async function changeRoom(eventName: string, listId: string): Promise<void> {
    if (!socket?.connected) return;
    await socket
      .timeout(ROOM_TIMEOUT_MS)
      .emitWithAck(eventName, { listId })
      .catch(() => undefined);
  }

  return {
    connect(token, handlers) {
      const newSocket = io(apiUrl, { transports: ['websocket'], auth: { token }, forceNew: true });
      newSocket.on('connect', handlers.onConnect);
      newSocket.on('connect_error', () => {
        if (!newSocket.active) handlers.onRejected();
      });
      newSocket.on('disconnect', (reason) => {
        if (reason === 'io server disconnect') handlers.onRejected();
        else if (newSocket.active) handlers.onConnectionLost();
      });
      for (const [eventName, handler] of Object.entries(handlers.events)) {
        newSocket.on(eventName, handler);
      }
      socket = newSocket;
    },

    reconnect() {
      socket?.connect();
    },

    disconnect() {
      socket?.off().disconnect();
      socket = null;
    },

    joinList: (listId) => changeRoom('list:join', listId),
    leaveList: (listId) => void changeRoom('list:leave', listId),

    async sendMessage(message) {
      const ack: MessageAck | undefined = await socket
        ?.timeout(REQUEST_TIMEOUT_MS)
        .emitWithAck('message:send', message)
        .catch(() => undefined);
      if (!ack) throw new ApiError({ status: null, code: 'network_error' });
      if ('message' in ack) return ack.message;
      const { status, code, retryAfterSeconds } = ack.error;
      const retryAfterMs = retryAfterSeconds ? retryAfterSeconds * 1000 : undefined;
      throw new ApiError({ status, code, retryAfterMs });
    },
  };
}
