import type { Page, Route } from '@playwright/test';

import { createUser, type TestUser } from '../support/api';
import { captureScreen } from '../support/captureScreen';
import { expect, goBack, openTab, test } from '../support/fixtures';
import { createServerLink } from '../support/serverLink';
import { followUser, getButton } from '../support/social';
import {
  createNumberedBodies,
  fetchConversation,
  getChatRow,
  getMessage,
  getMessageField,
  openChat,
  pressAndHold,
  scrollUpTo,
  sendMessages,
  SERVER_ERROR,
  submitMessage,
} from '../support/threads';

const DAY_MS = 86_400_000;

let maya: TestUser;
let jonas: TestUser;

test.beforeEach(async () => {
  [maya, jonas] = await Promise.all([createUser('Maya Okafor'), createUser('Jonas Lind')]);
});

/** The server stamps messages with the present, so earlier days are written into its answers. */
async function backdateMessages(page: Page, elapsedDaysByBody: Record<string, number>) {
  await page.route(/\/conversations(\/.*\/messages)?\?/, async (route) => {
    const response = await route.fetch();
    const json = await response.json();
    for (const item of json.items) {
      const message = item.lastMessage ?? item;
      const elapsedMs = (elapsedDaysByBody[message.body] ?? 0) * DAY_MS;
      message.createdAt = new Date(Date.parse(message.createdAt) - elapsedMs).toISOString();
    }
    await route.fulfill({ response, json });
  });
}

test('chats and a thread', async ({ openApp }) => {
  const landlordMessage = 'The landlord called. We can keep the keys until Sunday.';
  await sendMessages(maya, await createUser('Aiko Kimura'), ['I borrowed your podcast list']);
  await sendMessages(await createUser('Tomás Braga'), maya, ['Take the coastal route, trust me']);
  await sendMessages(maya, await createUser('Priya Shah'), ['Thank you, see you then!']);
  await sendMessages(jonas, maya, [landlordMessage]);
  await sendMessages(maya, jonas, ['That helps a lot']);
  await sendMessages(jonas, maya, ['Can you push the deadline?', 'The van is at example.com/van']);
  await sendMessages(maya, jonas, ['Done, everything moved three days']);
  await jonas.api.post(`/conversations/${(await fetchConversation(jonas)).id}/read`);
  const serverLink = createServerLink();
  const page = await openApp(maya, {
    prepare: async (newPage) => {
      await backdateMessages(newPage, {
        'I borrowed your podcast list': 8,
        'Take the coastal route, trust me': 3,
        'Thank you, see you then!': 1,
        [landlordMessage]: 1,
        'That helps a lot': 1,
      });
      await serverLink.install(newPage);
    },
  });

  await openChat(page, jonas);
  await expect(getMessage(page, 'That helps a lot')).toBeVisible();
  await captureScreen(page, 'chat-thread');
  await getButton(page, 'More options').click();
  await captureScreen(page, 'chat-menu');
  await getButton(page, 'Dismiss').click({ position: { x: 20, y: 80 } });
  await pressAndHold(page.getByTestId('message').filter({ hasText: 'example.com/van' }));
  await captureScreen(page, 'chat-message-menu');
  await getButton(page, 'Dismiss').click({ position: { x: 20, y: 80 } });
  await goBack(page);
  await captureScreen(page, 'chats');

  await openChat(page, jonas);
  await serverLink.disconnect();
  await submitMessage(page, 'On the metro, talk soon');
  await expect(page.getByRole('button', { name: 'Offline · 1 change' })).toBeVisible();
  await captureScreen(page, 'chat-thread-offline');
  await getMessageField(page).fill('Also, the keys');
  await goBack(page);
  await captureScreen(page, 'chats-offline');
});

test('a first chat', async ({ openApp }) => {
  await followUser(maya, jonas);
  await followUser(maya, await createUser('Priya Shah'));
  const page = await openApp(maya);
  await openTab(page, 'Chats');
  await expect(page.getByText('No chats yet')).toBeVisible();
  await captureScreen(page, 'chats-empty');

  await getButton(page, 'Start a chat').click();
  await expect(page.getByText('People you follow')).toBeVisible();
  await captureScreen(page, 'new-chat');
  await page.getByRole('textbox', { name: 'Search by handle' }).fill('nobody_at_all');
  await expect(page.getByText('Nobody found')).toBeVisible();
  await captureScreen(page, 'new-chat-no-results');

  await getButton(page, 'Clear search').click();
  await page.getByRole('button', { name: jonas.handle }).click();
  await expect(page.getByText('Say hello')).toBeVisible();
  await captureScreen(page, 'chat-thread-empty');
});

test('the longest text, a refusal, a block and a deleted user', async ({ openApp }) => {
  const otherUser = await createUser('Maximiliana Wolfeschlegelsteinhausenberg');
  await sendMessages(otherUser, maya, ['A long story. '.repeat(142), 'W'.repeat(80)]);
  await otherUser.api.put(`/users/${maya.id}/block`);
  const page = await openApp(maya);
  await openTab(page, 'Chats');
  await expect(getChatRow(page, otherUser)).toBeVisible();
  await captureScreen(page, 'chats-longest');

  await openChat(page, otherUser);
  await submitMessage(page, 'Wait, what about the keys?');
  await expect(page.getByText('Not sent.')).toBeVisible();
  await captureScreen(page, 'chat-thread-refused');
  await getMessageField(page).fill('Too long. '.repeat(201));
  await captureScreen(page, 'chat-thread-too-long');

  await maya.api.put(`/users/${otherUser.id}/block`);
  await page.reload();
  await openTab(page, 'Chats');
  await getChatRow(page, otherUser).click();
  await expect(getButton(page, 'Unblock')).toBeVisible();
  await captureScreen(page, 'chat-thread-blocked');

  await otherUser.api.delete('/me');
  await expect(page.getByText('no longer available')).toBeVisible();
  await captureScreen(page, 'chat-thread-unavailable');
});

test('loading, a failure and scrolling up', async ({ openApp }) => {
  await sendMessages(jonas, maya, createNumberedBodies(1, 30));
  const page = await openApp(maya);
  const heldRoute = new Promise<Route>((resolve) => page.route(/\/messages\?/, resolve));
  await openChat(page, jonas);
  await captureScreen(page, 'chat-thread-loading');

  await page.route(/\/messages\?/, (route) => route.fulfill(SERVER_ERROR));
  await (await heldRoute).fulfill(SERVER_ERROR);
  await expect(page.getByText("Couldn't load earlier")).toBeVisible();
  await captureScreen(page, 'chat-thread-error');

  await page.unrouteAll();
  await page.reload();
  await openChat(page, jonas);
  await scrollUpTo(page, getMessage(page, 'Number 8'));
  await sendMessages(jonas, maya, ['Are you there?']);
  await expect(page.getByText('1 new')).toBeVisible();
  await captureScreen(page, 'chat-thread-scrolled-up');
});

test('chats loading and failing', async ({ openApp }) => {
  let failRequests: () => void;
  const failure = new Promise<void>((resolve) => (failRequests = resolve));
  const page = await openApp(maya, {
    prepare: (newPage) =>
      newPage.route(/\/conversations\?/, (route) =>
        failure.then(() => route.fulfill(SERVER_ERROR)),
      ),
  });
  await openTab(page, 'Chats');
  await captureScreen(page, 'chats-loading');

  failRequests();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'chats-error');
});
