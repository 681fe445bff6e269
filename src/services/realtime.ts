import { io, type Socket } from 'socket.io-client';

import { REQUEST_TIMEOUT_MS } from './api/client';
import { ApiError } from './api/errors';
import type { Message, MessageAck, RoomAck, MessageSend, ServerEvents } from './api/types';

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
  joinList(listId: string): Promise<{ isRefused: boolean }>;
  leaveList(listId: string): void;
  /** Rejects with an `ApiError`. */
  sendMessage(message: MessageSend): Promise<Message>;
};

export function createRealtime(apiUrl: string): Realtime {
  let socket: Socket | null = null;
  const ackResolvers = new Set<(ack: undefined) => void>();

  /** Resolves to undefined on a timeout or a disconnection. */
  function emitWithAck<Ack>(
    eventName: string,
    payload: object,
    timeoutMs: number,
  ): Promise<Ack | undefined> {
    return new Promise((resolve) => {
      if (!socket) return resolve(undefined);
      ackResolvers.add(resolve);
      socket.timeout(timeoutMs).emit(eventName, payload, (_error: Error | null, ack?: Ack) => {
        ackResolvers.delete(resolve);
        resolve(ack);
      });
    });
  }

  // Rooms end with the connection, so there is nothing to buffer while disconnected.
  async function changeRoom(eventName: string, listId: string): Promise<{ isRefused: boolean }> {
    if (!socket?.connected) return { isRefused: false };
    const ack = await emitWithAck<RoomAck>(eventName, { listId }, ROOM_TIMEOUT_MS);
    return { isRefused: ack !== undefined && 'error' in ack };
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
      // Socket.IO would let an event that it has only buffered wait for its timeout.
      ackResolvers.forEach((resolve) => resolve(undefined));
    },

    joinList: (listId) => changeRoom('list:join', listId),
    leaveList: (listId) => void changeRoom('list:leave', listId),

    async sendMessage(message) {
      const ack = await emitWithAck<MessageAck>('message:send', message, REQUEST_TIMEOUT_MS);
      if (!ack) throw new ApiError({ status: null, code: 'network_error' });
      if ('message' in ack) return ack.message;
      const { status, code, retryAfterSeconds } = ack.error;
      const retryAfterMs = retryAfterSeconds ? retryAfterSeconds * 1000 : undefined;
      throw new ApiError({ status, code, retryAfterMs });
    },
  };
}
