import { act, screen, userEvent } from '@testing-library/react-native';

import { sendMessage, setDraft } from '@/store';
import { buildMessage, JONAS, MAYA, PRIYA } from '@/testing/fixtures';
import { renderTab } from '@/testing/renderScreen';
import { createTestStore } from '@/testing/testStore';

const jonasThread = { otherUser: JONAS, messages: [buildMessage()] };
const priyaThread = {
  otherUser: PRIYA,
  messages: [
    buildMessage({
      conversationId: 'with-priya',
      senderId: MAYA.id,
      recipientId: PRIYA.id,
      body: 'Thank you,\nsee you then',
      createdAt: '2027-06-01T10:00:00.000Z',
    }),
  ],
};

function renderChats(options) {
  return renderTab('Chats', createTestStore(options));
}

test.each([
  ['empty', {}, 'No chats yet'],
  ['offline', { threads: null, isOnline: false }, "You're offline"],
])('shows the %s state', async (_, options, expectedTitle) => {
  await renderChats(options);

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

test('shows a skeleton while loading', async () => {
  await renderChats({ threads: null });

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});

test('sorts chats by their latest message', async () => {
  await renderChats({ threads: [jonasThread, priyaThread] });

  const names = screen.getAllByText(/^(Jonas|Priya)/).map((name) => name.props.children);
  expect(names).toEqual(['Priya Shah', 'Jonas Lind']);
});

test("previews the user's own message on one line", async () => {
  await renderChats({ threads: [priyaThread] });

  expect(screen.getByRole('button', { name: /You: Thank you, see you then/ })).toBeOnTheScreen();
});

test('counts unread chats on the tab and unread messages on the row', async () => {
  await renderChats({ threads: [{ ...jonasThread, unreadCount: 3 }, priyaThread] });

  expect(screen.getByRole('tab', { name: 'Chats, 1 unread' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Jonas Lind, 3 unread messages/ })).toBeOnTheScreen();
});

test.each([
  ['a draft', setDraft({ userId: JONAS.id, text: 'What time' }), /Draft: What time/],
  ['a waiting message', sendMessage(JONAS, 'Great'), /You: Great, Waiting to send/],
])('previews %s', async (_, action, expectedName) => {
  const { store } = await renderChats({ threads: [jonasThread] });

  await act(async () => store.dispatch(action));

  expect(screen.getByRole('button', { name: expectedName })).toBeOnTheScreen();
});

test("opens the other user's profile from the avatar", async () => {
  const { api } = await renderChats({ threads: [jonasThread] });

  await userEvent.press(screen.getByRole('button', { name: /Jonas Lind's profile/ }));

  expect(api.getRequests(`GET /users/${JONAS.id}/lists`)).toHaveLength(1);
});
