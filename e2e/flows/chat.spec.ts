import { createUser, type TestUser } from '../support/api';
import { expect, goBack, openTab, test } from '../support/fixtures';
import { waitUntilStored } from '../support/network';
import { getButton, openProfile } from '../support/social';
import {
  fetchConversation,
  getChatRow,
  getMessage,
  getMessageField,
  getRenderedMessages,
  openChat,
  pressAndHold,
  sendMessages,
  submitMessage,
} from '../support/threads';

let maya: TestUser;
let jonas: TestUser;

test.beforeEach(async () => {
  [maya, jonas] = await Promise.all([createUser('Maya Okafor'), createUser('Jonas Lind')]);
});

test('a chat started from a search arrives live with a badge', async ({ openApp }) => {
  const mayaPage = await openApp(maya);
  const jonasPage = await openApp(jonas);
  await openTab(jonasPage, 'Chats');

  await openTab(mayaPage, 'Chats');
  await getButton(mayaPage, 'New chat').click();
  await mayaPage.getByRole('textbox', { name: 'Search by handle' }).fill(` @${jonas.handle} `);
  await mayaPage.getByRole('button', { name: jonas.handle }).click();
  await submitMessage(mayaPage, 'Is the van booked?');

  await expect(getChatRow(jonasPage, maya)).toContainText('Is the van booked?');
  await expect(jonasPage.getByTestId('tab-Chats')).toHaveAccessibleName('Chats, 1 unread');
});

test('Message on a profile opens the existing conversation', async ({ openApp }) => {
  await sendMessages(jonas, maya, ['The van is booked']);
  const page = await openApp(maya);

  await openProfile(page, jonas);
  await getButton(page, 'Message').click();

  await expect(getMessage(page, 'The van is booked')).toBeVisible();
});

test('the sender sees when a message has been read', async ({ openApp }) => {
  await sendMessages(maya, jonas, ['Is the van booked?']);
  const mayaPage = await openApp(maya);
  await openChat(mayaPage, jonas);
  await expect(mayaPage.getByText('· Sent')).toBeVisible();

  await openChat(await openApp(jonas), maya);

  await expect(mayaPage.getByText('· Read')).toBeVisible();
});

test("reading on one phone clears the dot, the feed and the badges on the user's other phone", async ({
  openApp,
}) => {
  await sendMessages(jonas, maya, ['The van is booked', 'Sunday at ten']);
  const otherPhone = await openApp(maya);
  await openTab(otherPhone, 'Notifications');
  const feedItem = otherPhone.getByRole('button', { name: 'sent you a message' });
  await expect(feedItem).toHaveAccessibleName(/^Unread/);
  await openTab(otherPhone, 'Chats');
  await expect(getChatRow(otherPhone, jonas)).toHaveAccessibleName(/2 unread messages/);

  await openChat(await openApp(maya), jonas);

  await expect(getChatRow(otherPhone, jonas)).not.toHaveAccessibleName(/unread/);
  await expect(otherPhone.getByTestId('tab-Chats')).toHaveAccessibleName('Chats');
  await expect(otherPhone.getByTestId('tab-Notifications')).toHaveAccessibleName('Notifications');
  await openTab(otherPhone, 'Notifications');
  await expect(feedItem).not.toHaveAccessibleName(/^Unread/);
});

test('a message that arrives under another screen stays unread until the thread returns', async ({
  openApp,
}) => {
  await sendMessages(maya, jonas, ['Is the van booked?']);
  const page = await openApp(maya);
  await openChat(page, jonas);
  await page.getByRole('button', { name: "Jonas Lind's profile" }).click();
  await expect(getButton(page, 'Message')).toBeVisible();

  await sendMessages(jonas, maya, ['Yes']);
  await expect(getMessage(page, 'Yes')).toBeAttached();
  expect((await fetchConversation(maya)).unreadCount).toBe(1);
  await goBack(page);

  await expect.poll(async () => (await fetchConversation(maya)).unreadCount).toBe(0);
});

test('each conversation keeps its draft across a restart', async ({ openApp }) => {
  const priya = await createUser('Priya Shah');
  await sendMessages(jonas, maya, ['The van is booked']);
  await sendMessages(priya, maya, ['I have boxes']);
  const page = await openApp(maya);
  await openChat(page, jonas);
  await getMessageField(page).fill('Great, what time');
  await goBack(page);
  await expect(getChatRow(page, jonas)).toContainText('Draft: Great, what time');
  await waitUntilStored(page, 'Great, what time');
  await openChat(page, priya);
  await expect(getMessageField(page)).toHaveValue('');

  await page.reload();
  await openChat(page, jonas);

  await expect(getMessageField(page)).toHaveValue('Great, what time');
});

test('a refused message stays with its reason and can be copied', async ({ openApp }) => {
  await sendMessages(jonas, maya, ['Goodbye']);
  await jonas.api.put(`/users/${maya.id}/block`);
  const page = await openApp(maya);
  await openChat(page, jonas);

  await submitMessage(page, 'Wait, the keys');

  await expect(page.getByText("Not sent. You can't interact with this person.")).toBeVisible();
  await getButton(page, 'Copy').click();
  await expect(page.getByText('Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('Wait, the keys');
  expect(await getRenderedMessages(page)).toEqual(['Goodbye', 'Wait, the keys']);
});

test('a long press copies a message as it was typed', async ({ openApp }) => {
  const body = '<b>مرحبا</b> 🎉';
  await sendMessages(jonas, maya, [body]);
  const page = await openApp(maya);
  await openChat(page, jonas);

  await pressAndHold(getMessage(page, body));
  await getButton(page, 'Copy').click();

  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(body);
});

test('blocking from the menu replaces the composer until unblocking', async ({ openApp }) => {
  await sendMessages(jonas, maya, ['Buy my course']);
  const page = await openApp(maya);
  await openChat(page, jonas);

  await getButton(page, 'More options').click();
  await getButton(page, 'Block').click();
  await page.getByRole('dialog', { name: 'Block Jonas Lind?' }).getByLabel('Block').click();
  await expect(getMessageField(page)).toBeHidden();
  await getButton(page, 'Unblock').click();

  await expect(getMessageField(page)).toBeVisible();
});

test('an open chat becomes unavailable when the other user deletes their account', async ({
  openApp,
}) => {
  await sendMessages(jonas, maya, ['The van is booked']);
  const page = await openApp(maya);
  await openChat(page, jonas);

  await jonas.api.delete('/me');

  await expect(page.getByText('This chat is no longer available')).toBeVisible();
  await getButton(page, 'Go back').click();
  await expect(page.getByText('No chats yet')).toBeVisible();
});
