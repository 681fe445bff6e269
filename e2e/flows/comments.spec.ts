import type { Locator, Page } from '@playwright/test';

import { createList, createUser, fetchList, fetchPushTypes, type TestUser } from '../support/api';
import { expect, goBack, openTab, test } from '../support/fixtures';
import { getButton, openList } from '../support/listDetail';
import { createServerLink } from '../support/serverLink';
import { openProfile, postComment } from '../support/social';
import { getComment, openComments, pressAndHold, submitComment } from '../support/threads';

let maya: TestUser;
let jonas: TestUser;
let list;

test.beforeEach(async () => {
  [maya, jonas] = await Promise.all([createUser('Maya Okafor'), createUser('Jonas Lind')]);
  list = await createList(maya, { members: [jonas], visibility: 'public' });
});

function getThumb(scope: Page | Locator, direction: 'up' | 'down'): Locator {
  return scope.getByRole('button', { name: `Thumbs ${direction}` });
}

async function expectThumbCounts(scope: Page | Locator, upCount: number, downCount: number) {
  await expect(getThumb(scope, 'up')).toHaveAccessibleName(`Thumbs up, ${upCount}`);
  await expect(getThumb(scope, 'down')).toHaveAccessibleName(`Thumbs down, ${downCount}`);
}

async function openListComments(page: Page, tabName = 'Mine'): Promise<void> {
  await openList(page, list.title, tabName);
  await openComments(page);
}

test('acceptance check 6: Reactions', async ({ openApp }) => {
  const mayaPage = await openApp(maya);
  const jonasPage = await openApp(jonas);
  await openTab(mayaPage, 'Notifications');
  await openList(jonasPage, list.title, 'Shared');

  await getThumb(jonasPage, 'up').click();
  await expectThumbCounts(jonasPage, 1, 0);
  await expect(mayaPage.getByText('gave Move to Lisbon a thumbs up')).toBeVisible();
  await expect.poll(() => fetchPushTypes(maya)).toEqual(['reaction']);
  await openTab(mayaPage, 'Lists');
  await openList(mayaPage, list.title);
  await expectThumbCounts(mayaPage, 1, 0);

  await getThumb(jonasPage, 'down').click();
  await expectThumbCounts(jonasPage, 0, 1);
  await expectThumbCounts(mayaPage, 0, 1);
});

test('acceptance check 10: Preferences', async ({ openApp }) => {
  const mayaPage = await openApp(maya);
  const jonasPage = await openApp(jonas);
  await openTab(mayaPage, 'OwnProfile');
  await getButton(mayaPage, 'Settings').click();
  await mayaPage.getByRole('switch', { name: 'Comments' }).click();
  await expect
    .poll(async () => (await maya.api.get('/me/notification-prefs')).data.comment)
    .toBe(false);
  await goBack(mayaPage);

  await openListComments(jonasPage, 'Shared');
  await submitComment(jonasPage, 'Who has boxes?');

  await openTab(mayaPage, 'Notifications');
  await expect(mayaPage.getByText('commented on Move to Lisbon: “Who has boxes?”')).toBeVisible();
  expect(await fetchPushTypes(maya)).toEqual([]);
});

test('rapid taps on a thumb end with exact totals', async ({ openApp }) => {
  const page = await openApp(jonas);
  await openList(page, list.title, 'Shared');

  await getThumb(page, 'up').click({ clickCount: 10 });
  await getThumb(page, 'down').click({ clickCount: 3 });

  await expect.poll(() => fetchList(maya, list.id)).toMatchObject({ upCount: 0, downCount: 1 });
  await expectThumbCounts(page, 0, 1);
});

test("a comment appears live for a visitor to the owner's public list", async ({ openApp }) => {
  const visitorPage = await openApp(await createUser('Priya Shah'));
  await openProfile(visitorPage, maya);
  await visitorPage.getByRole('button', { name: list.title }).first().click();
  await openComments(visitorPage);
  await expect(visitorPage.getByText('No comments yet')).toBeVisible();
  const mayaPage = await openApp(maya);
  await openListComments(mayaPage);

  await submitComment(mayaPage, 'Who has boxes?');

  await expect(getComment(visitorPage, 'Who has boxes?')).toContainText('Maya Okafor');
});

test('a thumb on a comment shows live to its author', async ({ openApp }) => {
  await postComment(maya, list.id, 'Who has boxes?');
  const mayaPage = await openApp(maya);
  const jonasPage = await openApp(jonas);
  await openListComments(mayaPage);
  await openListComments(jonasPage, 'Shared');

  await getThumb(getComment(jonasPage, 'Who has boxes?'), 'up').click();

  await expectThumbCounts(getComment(mayaPage, 'Who has boxes?'), 1, 0);
});

test('a comment deleted through a long press disappears for everyone', async ({ openApp }) => {
  await postComment(maya, list.id, 'Wrong list');
  const mayaPage = await openApp(maya);
  const jonasPage = await openApp(jonas);
  await openListComments(mayaPage);
  await openListComments(jonasPage, 'Shared');
  await expect(getComment(jonasPage, 'Wrong list')).toBeVisible();

  await pressAndHold(mayaPage.getByText('Wrong list'));
  await getButton(mayaPage, 'Delete').click();
  await getButton(mayaPage, 'Delete comment').click();

  await expect(jonasPage.getByText('No comments yet')).toBeVisible();
  await goBack(jonasPage);
  await expect(getButton(jonasPage, 'Add a comment')).toBeVisible();
});

test('a comment written offline survives a restart and is posted once', async ({ openApp }) => {
  await postComment(jonas, list.id, 'Who has boxes?');
  const serverLink = createServerLink();
  const page = await openApp(maya, { prepare: serverLink.install });
  await openListComments(page);
  await serverLink.disconnect();
  await submitComment(page, 'I have ten');

  await page.reload();
  await openListComments(page);
  await expect(getComment(page, 'I have ten')).toContainText('Waiting to send');
  serverLink.reconnect();

  await expect(getComment(page, 'Who has boxes?')).toBeVisible();
  await expectThumbCounts(getComment(page, 'I have ten'), 0, 0);
  expect((await fetchList(jonas, list.id)).commentCount).toBe(2);
});

test('open comments become unavailable when the list is deleted', async ({ openApp }) => {
  await postComment(maya, list.id, 'Who has boxes?');
  const page = await openApp(jonas);
  await openListComments(page, 'Shared');
  await expect(getComment(page, 'Who has boxes?')).toBeVisible();

  await maya.api.delete(`/lists/${list.id}`);

  await expect(page.getByRole('heading', { name: 'no longer available' })).toBeVisible();
  await expect(page.getByText('Who has boxes?')).toBeHidden();
});
