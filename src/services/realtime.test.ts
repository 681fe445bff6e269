import { createRealtime, type RealtimeHandlers } from './realtime';

// A real Socket.IO client that never opens its connection, so it only buffers.
jest.mock('socket.io-client', () => {
  const { io } = jest.requireActual('socket.io-client');
  return { io: (url: string, options: object) => io(url, { ...options, autoConnect: false }) };
});
jest.useFakeTimers();

describe('sendMessage', () => {
  it('fails at once when the socket that buffered the message is closed', async () => {
    const realtime = createRealtime('http://api.invalid');
    realtime.connect('token', { events: {} } as RealtimeHandlers);
    const result = realtime.sendMessage({ recipientId: 'jonas', clientId: 'client', body: 'Hi' });

    realtime.disconnect();

    await expect(result).rejects.toMatchObject({ failure: { code: 'network_error' } });
  });
});
