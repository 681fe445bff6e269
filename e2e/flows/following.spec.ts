import { createList, createUser } from '../support/api';
import { expect, goBack, openTab, test } from '../support/fixtures';
import {
  fetchProfile,
  followUser,
  getButton,
  openProfile,
  searchDiscover,
} from '../support/social';

test('acceptance check 7: Follow', async ({ openApp }) => {
  const tomas = await createUser('Tomás Braga');
  const maya = await createUser('Maya Okafor');
  await createList(tomas, { title: 'A week on the Camino', visibility: 'public' });
  await createList(tomas, { title: 'Tax return' });
  const tomasPage = await openApp(tomas);
  const mayaPage = await openApp(maya);

  await openProfile(mayaPage, tomas);
  await getButton(mayaPage, 'Follow Tomás Braga').click();

  await openTab(tomasPage, 'Notifications');
  await expect(getButton(tomasPage, /Maya Okafor started following you/)).toBeVisible();
  await goBack(mayaPage);
  await getButton(mayaPage, 'Clear search').click();
  await expect(getButton(mayaPage, 'A week on the Camino, by Tomás Braga')).toBeVisible();
  await expect(mayaPage.getByText('Tax return')).toHaveCount(0);
});

test('a follow on a profile shows on the search result too', async ({ openApp }) => {
  const tomas = await createUser('Tomás Braga');
  const page = await openApp(await createUser('Maya Okafor'));
  await openProfile(page, tomas);
  await expect(getButton(page, '0 Followers')).toBeVisible();

  await getButton(page, 'Follow Tomás Braga').click();
  await goBack(page);

  await expect(getButton(page, /^Following Tomás Braga/)).toBeVisible();
});

test('an offline follow shows at once and is sent on reconnection', async ({ openApp }) => {
  const tomas = await createUser('Tomás Braga');
  const maya = await createUser('Maya Okafor');
  const page = await openApp(maya);
  await openProfile(page, tomas);
  await expect(getButton(page, '0 Followers')).toBeVisible();
  await page.context().setOffline(true);

  await getButton(page, 'Follow Tomás Braga').click();

  await expect(getButton(page, /^Following Tomás Braga/)).toBeVisible();
  await expect(getButton(page, '1 Follower')).toBeVisible();
  expect((await fetchProfile(maya, tomas)).isFollowing).toBe(false);
  await page.context().setOffline(false);
  await expect.poll(async () => (await fetchProfile(maya, tomas)).isFollowing).toBe(true);
  await expect(getButton(page, '1 Follower')).toBeVisible();
});

test('a follower can be followed back from the followers screen', async ({ openApp }) => {
  const maya = await createUser('Maya Okafor');
  const priya = await createUser('Priya Shah');
  await followUser(priya, maya);
  const page = await openApp(maya);
  await openTab(page, 'OwnProfile');
  await getButton(page, '1 Follower').click();

  await getButton(page, 'Follow back Priya Shah').click();
  await page.getByRole('tab', { name: '1 Following' }).click();

  await expect(getButton(page, /^Priya Shah, @/)).toBeVisible();
});

test('removing a follower drops their row and the count', async ({ openApp }) => {
  const maya = await createUser('Maya Okafor');
  const priya = await createUser('Priya Shah');
  await followUser(priya, maya);
  const page = await openApp(maya);
  await openTab(page, 'OwnProfile');
  await getButton(page, '1 Follower').click();

  await getButton(page, 'Remove Priya Shah from your followers').click();
  await getButton(page, 'Remove').click();

  await expect(page.getByText('No followers yet')).toBeVisible();
  await expect(page.getByRole('tab', { name: '0 Followers' })).toBeVisible();
  await expect.poll(async () => (await fetchProfile(priya, maya)).isFollowing).toBe(false);
});

test('followers beyond the first page load on scrolling', async ({ openApp }) => {
  const maya = await createUser('Maya Okafor');
  await followUser(await createUser('Earliest Follower'), maya);
  for (let index = 0; index < 60; index++) {
    await followUser(await createUser(`Follower ${index}`), maya);
  }
  const page = await openApp(maya);
  await openTab(page, 'OwnProfile');
  await getButton(page, '61 Followers').click();
  await getButton(page, /^Follower 59, @/).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText('Earliest Follower')).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('Message on a profile opens the chat with that user', async ({ openApp }) => {
  const tomas = await createUser('Tomás Braga');
  const page = await openApp(await createUser('Maya Okafor'));
  await openProfile(page, tomas);

  await getButton(page, 'Message').click();

  await expect(page.getByRole('textbox', { name: 'Message' })).toBeVisible();
});

test("a deleted user's profile says that it is no longer available", async ({ openApp }) => {
  const tomas = await createUser('Tomás Braga');
  const page = await openApp(await createUser('Maya Okafor'));
  await searchDiscover(page, tomas.handle);
  const searchResult = getButton(page, /^Tomás Braga, @/);
  await expect(searchResult).toHaveCount(1);
  await tomas.api.delete('/me');

  await searchResult.click();

  await expect(page.getByText('This account is no longer available')).toBeVisible();
});
