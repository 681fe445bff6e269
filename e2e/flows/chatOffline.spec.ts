import { createUser, type TestUser } from '../support/api';
import { expect, test } from '../support/fixtures';
import { waitUntilStored } from '../support/network';
import { createServerLink } from '../support/serverLink';
import {
  createNumberedBodies,
  fetchMessageBodies,
  getMessage,
  getRenderedMessages,
  openChat,
  sendMessages,
  submitMessage,
} from '../support/threads';

const TEN_MINUTES_MS = 10 * 60_000;

let maya: TestUser;
let jonas: TestUser;

test.beforeEach(async () => {
  [maya, jonas] = await Promise.all([createUser('Maya Okafor'), createUser('Jonas Lind')]);
});

test('acceptance check 8: Chat offline', async ({ openApp }) => {
  await sendMessages(maya, jonas, ['Where are you?']);
  const serverLink = createServerLink();
  const mayaPage = await openApp(maya);
  const jonasPage = await openApp(jonas, { prepare: serverLink.install });
  await openChat(mayaPage, jonas);
  await openChat(jonasPage, maya);

  await serverLink.disconnect();
  await submitMessage(jonasPage, 'On the metro');
  await expect(jonasPage.getByRole('button', { name: 'Offline · 1 change' })).toBeVisible();
  await expect(jonasPage.getByText('Waiting to send')).toBeVisible();
  serverLink.reconnect();

  await expect(jonasPage.getByText('· Read')).toBeVisible();
  await expect(jonasPage.getByText('Waiting to send')).toBeHidden();
  expect(await getRenderedMessages(mayaPage)).toEqual(['Where are you?', 'On the metro']);
  expect(await fetchMessageBodies(maya)).toEqual(['Where are you?', 'On the metro']);
});

test('a message is still waiting after a restart, and is then sent once', async ({ openApp }) => {
  await sendMessages(maya, jonas, ['Where are you?']);
  const serverLink = createServerLink();
  const page = await openApp(jonas, { prepare: serverLink.install });
  await openChat(page, maya);
  await serverLink.disconnect();
  await submitMessage(page, 'On the metro');

  await page.reload();
  await openChat(page, maya);
  await expect(page.getByText('Waiting to send')).toBeVisible();
  serverLink.reconnect();

  await expect(page.getByText('· Sent')).toBeVisible();
  expect(await fetchMessageBodies(maya)).toEqual(['Where are you?', 'On the metro']);
});

test('a viewed chat opens after a restart with the server unreachable', async ({ openApp }) => {
  const bodies = createNumberedBodies(1, 3);
  await sendMessages(jonas, maya, bodies);
  const serverLink = createServerLink();
  const page = await openApp(maya, { prepare: serverLink.install });
  await openChat(page, jonas);
  await expect.poll(() => getRenderedMessages(page)).toEqual(bodies);
  await waitUntilStored(page, 'Number 1');
  await serverLink.disconnect();

  await page.reload();
  await openChat(page, jonas);

  await expect.poll(() => getRenderedMessages(page)).toEqual(bodies);
});

test('several pages of messages missed while disconnected arrive with no gap', async ({
  openApp,
}) => {
  await sendMessages(jonas, maya, createNumberedBodies(1, 2));
  const serverLink = createServerLink();
  const page = await openApp(maya, { prepare: serverLink.install });
  await openChat(page, jonas);
  await expect(getMessage(page, 'Number 1')).toBeVisible();
  await serverLink.disconnect();
  await sendMessages(jonas, maya, createNumberedBodies(3, 110));

  serverLink.reconnect();
  await expect(getMessage(page, 'Number 110')).toBeInViewport();
  await expect(getMessage(page, 'Number 109')).toBeInViewport();

  // The viewport is made tall enough to render every row at once.
  await page.setViewportSize({ width: 390, height: 6000 });
  await expect.poll(() => getRenderedMessages(page)).toEqual(createNumberedBodies(1, 110));
});

test("both phones show the server's order when one clock is ten minutes slow", async ({
  openApp,
}) => {
  await sendMessages(maya, jonas, ['1']);
  const serverLink = createServerLink();
  const mayaPage = await openApp(maya);
  const jonasPage = await openApp(jonas, {
    prepare: async (page) => {
      await page.clock.install({ time: Date.now() - TEN_MINUTES_MS });
      await serverLink.install(page);
    },
  });
  await openChat(mayaPage, jonas);
  await openChat(jonasPage, maya);

  await serverLink.disconnect();
  await submitMessage(jonasPage, '2');
  await submitMessage(jonasPage, '3');
  serverLink.reconnect();
  await expect(getMessage(mayaPage, '3')).toBeVisible();
  await submitMessage(mayaPage, '4');

  await expect.poll(() => getRenderedMessages(jonasPage)).toEqual(['1', '2', '3', '4']);
  await expect.poll(() => getRenderedMessages(mayaPage)).toEqual(['1', '2', '3', '4']);
});
