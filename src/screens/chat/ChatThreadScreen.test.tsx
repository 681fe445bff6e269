import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { Linking } from 'react-native';

import { buildErrorResponse } from '@/testing/fakeApi';
import {
  buildConversation,
  buildMessage,
  buildPage,
  buildProfile,
  JONAS,
  MAYA,
} from '@/testing/fixtures';
import { renderScreen } from '@/testing/renderScreen';
import { createTestStore } from '@/testing/testStore';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const ROUTE = { name: 'ChatThread', params: { userId: JONAS.id } } as const;
const READ_ROUTE = 'POST /conversations/conversation/read';
const MESSAGES_ROUTE = 'GET /conversations/conversation/messages';

function renderThread(messages = [buildMessage()], options = {}) {
  return renderScreen(
    ROUTE,
    createTestStore({ threads: [{ otherUser: JONAS, messages }], ...options }),
  );
}

const pressButton = (name: string) => userEvent.press(screen.getByRole('button', { name }));

async function submitMessage(text: string) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  await pressButton('Send message');
}

describe('sending', () => {
  test('shows "Waiting to send" until the server acknowledges', async () => {
    const { realtime } = await renderThread();
    await submitMessage('On the metro');
    expect(screen.getByText('Waiting to send')).toBeOnTheScreen();

    const { clientId, body } = realtime.sentMessages[0];
    const message = buildMessage({ senderId: MAYA.id, sequence: 2, clientId, body });
    await act(async () => realtime.acknowledgeMessage(message));

    expect(screen.queryByText('Waiting to send')).toBeNull();
    expect(screen.getByText(/· Sent$/)).toBeOnTheScreen();
  });

  test('ignores blank text', async () => {
    const { realtime } = await renderThread();

    await submitMessage(' \n ');

    expect(realtime.sentMessages).toEqual([]);
  });

  test('accepts 2,000 emoji', async () => {
    const { realtime } = await renderThread();

    await submitMessage('🎉'.repeat(2000));

    expect(realtime.sentMessages).toHaveLength(1);
  });

  test('keeps text of 2,001 characters in the field, with an inline error', async () => {
    await renderThread();

    await submitMessage('a'.repeat(2001));

    expect(screen.getByText('Use 2,000 characters or fewer.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('a'.repeat(2001));
  });

  test('keeps a refused message until it is deleted', async () => {
    const { realtime } = await renderThread();
    await submitMessage('Wait');
    await act(async () => realtime.failMessage({ status: 403, code: 'blocked' }));
    expect(screen.getByText(/^Not sent\./)).toBeOnTheScreen();

    await pressButton('Delete');

    expect(screen.queryByLabelText('You: Wait')).toBeNull();
  });
});

describe('reading', () => {
  const arrivingMessage = buildMessage({ sequence: 2, body: 'Sunday' });

  test('marks a message that arrives on screen as read', async () => {
    const { api, realtime } = await renderThread();

    await act(async () => realtime.emit('message:new', { message: arrivingMessage }));

    expect(api.getRequests(READ_ROUTE).map(({ body }) => body)).toEqual([{ sequence: 2 }]);
  });

  test('leaves a message unread until the app returns to the foreground', async () => {
    const { api, realtime, services } = await renderThread();
    await act(async () => services.setForeground(false));
    await act(async () => realtime.emit('message:new', { message: arrivingMessage }));
    expect(api.getRequests(READ_ROUTE)).toEqual([]);

    await act(async () => services.setForeground(true));

    expect(api.getRequests(READ_ROUTE)).toHaveLength(1);
  });
});

describe('a message', () => {
  const linkMessage = buildMessage({ body: 'Book at example.com/van' });

  test('opens a pressed link', async () => {
    await renderThread([linkMessage]);
    jest.mocked(Linking.openURL).mockResolvedValueOnce(true);

    await userEvent.press(screen.getByText('example.com/van'));

    expect(Linking.openURL).toHaveBeenLastCalledWith('https://example.com/van');
  });

  test('is copied from its long-press menu', async () => {
    await renderThread([linkMessage]);

    await userEvent.longPress(screen.getByTestId('message'));
    await pressButton('Copy');

    expect(Clipboard.setStringAsync).toHaveBeenLastCalledWith(linkMessage.body);
  });

  test.each(['Copy', 'Open example.com/van', 'Report'])(
    'offers "%s" to a screen reader',
    async (name) => {
      await renderThread([linkMessage]);

      fireEvent(screen.getByTestId('message'), 'accessibilityAction', {
        nativeEvent: { actionName: 'activate' },
      });

      expect(screen.getByRole('button', { name })).toBeOnTheScreen();
    },
  );
});

describe('a thread that was never opened', () => {
  const messages = [buildMessage({ sequence: 2, body: 'Second' }), buildMessage({ body: 'First' })];

  async function renderUnopenedThread() {
    const testStore = createTestStore();
    const conversation = buildConversation({ lastMessage: messages[0], unreadCount: 2 });
    testStore.api.respond('GET /conversations', buildPage([conversation]));
    testStore.realtime.emit('message:new', { message: messages[0] });
    return renderScreen(ROUTE, testStore);
  }

  test('stays unread while its history loads', async () => {
    const { api } = await renderUnopenedThread();

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
    expect(api.getRequests(READ_ROUTE)).toEqual([]);
  });

  test('loads its history on a retry after a failure', async () => {
    const { api } = await renderUnopenedThread();
    await act(async () => api.respond(MESSAGES_ROUTE, buildErrorResponse(500, 'internal_error')));
    const retryButton = await screen.findByRole('button', { name: /Try again/ });
    api.respond(MESSAGES_ROUTE, buildPage(messages));

    await userEvent.press(retryButton);

    expect(await screen.findByLabelText('Jonas Lind: First')).toBeOnTheScreen();
  });
});

describe('with no conversation', () => {
  test.each([
    ['an invitation to write', buildProfile(JONAS), 'Say hello to Jonas Lind'],
    ['a block', buildProfile({ ...JONAS, isBlocked: true }), /^You blocked this person/],
    ['a deleted user', buildErrorResponse(404, 'not_found'), 'This chat is no longer available'],
    ['a server error', buildErrorResponse(500, 'internal_error'), "Couldn't load this"],
  ])('shows %s', async (_, profileReply, expectedText) => {
    const testStore = createTestStore();
    testStore.api.respond(`GET /users/${JONAS.id}`, profileReply);

    await renderScreen(ROUTE, testStore);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});
