import { createList, createUser, getDateFromToday, type TestUser } from '../support/api';
import { captureScreen } from '../support/captureScreen';
import { expect, openTab, test } from '../support/fixtures';
import { followUser, getButton, openProfile, postComment, searchDiscover } from '../support/social';

const LONGEST_NAME = 'Maximiliana Wolfeschlegelsteinhausenberg';
const LONGEST_TITLE =
  'Everything to arrange before the whole family moves across the continent in June';

function createPublicList(owner: TestUser, title: string, taskTitles: string[], deadline?: string) {
  const tasks = taskTitles.map((taskTitle, index) => ({ title: taskTitle, done: index === 3 }));
  return createList(owner, { title, visibility: 'public', deadline, tasks });
}

async function createCommunity() {
  const maya = await createUser('Maya Okafor');
  const tomas = await createUser('Tomás Braga');
  const aiko = await createUser('Aiko Kimura');
  const jonas = await createUser('Jonas Lind');
  const priya = await createUser('Priya Shah');
  await createList(maya, { members: [jonas] });
  await createPublicList(jonas, 'Sourdough weekend', ['Feed the starter']);
  await createPublicList(tomas, 'Bike service', ['Change the chain']);
  await createPublicList(tomas, 'Learn to surf', ['Rent a board']);
  await createPublicList(tomas, 'Balcony garden, year one', ['Buy planters', 'Sow basil']);
  await createPublicList(aiko, 'Launch a small podcast', [
    'Pick a format and length',
    'Record three episodes',
    'Design the cover',
  ]);
  const camino = await createPublicList(
    tomas,
    'A week on the Camino',
    ['Break in the boots', 'Order the pilgrim passport', 'Book the first two nights', 'Pack'],
    getDateFromToday(60),
  );
  for (const user of [aiko, jonas, priya]) {
    await followUser(user, tomas);
    await user.api.put(`/lists/${camino.id}/reaction`, { value: 1 });
  }
  await postComment(priya, camino.id, 'Saving this for September');
  await followUser(priya, maya);
  await followUser(tomas, maya);
  return { maya, tomas, aiko, jonas, priya };
}

test('Discover', async ({ openApp }) => {
  const { maya, tomas, aiko, jonas } = await createCommunity();
  const page = await openApp(maya);
  await openTab(page, 'Discover');
  await expect(page.getByText('Suggested for you')).toBeVisible();
  await captureScreen(page, 'discover-empty');

  for (const user of [tomas, aiko, jonas]) await followUser(maya, user);
  await openTab(page, 'Lists');
  await openTab(page, 'Discover');
  await expect(page.getByText('A week on the Camino')).toBeVisible();
  await captureScreen(page, 'discover');

  await searchDiscover(page, 'a');
  await expect(page.getByRole('heading', { name: 'People' })).toBeVisible();
  await captureScreen(page, 'discover-search');

  await searchDiscover(page, 'zzzz');
  await expect(page.getByText('Nothing found')).toBeVisible();
  await captureScreen(page, 'discover-search-empty');

  await getButton(page, 'Find people').click();
  await expect(page.getByRole('dialog').getByText('Priya Shah').first()).toBeVisible();
  await captureScreen(page, 'suggestions');
});

test('a profile and its followers', async ({ openApp }) => {
  const { maya, tomas, jonas } = await createCommunity();
  await followUser(maya, jonas);
  const page = await openApp(maya);
  await openProfile(page, tomas);
  await expect(getButton(page, /^A week on the Camino/)).toBeVisible();
  await captureScreen(page, 'profile');

  await getButton(page, /^Balcony garden/).hover();
  await page.mouse.wheel(0, 200);
  await captureScreen(page, 'profile-scrolled');

  await getButton(page, '3 Followers').click();
  await expect(getButton(page, /^Jonas Lind, @/)).toBeVisible();
  await captureScreen(page, 'followers');
});

test("the user's own profile", async ({ openApp }) => {
  const { maya } = await createCommunity();
  const page = await openApp(maya);
  await openTab(page, 'OwnProfile');
  await expect(page.getByText('No public lists yet')).toBeVisible();
  await captureScreen(page, 'own-profile');

  await getButton(page, '2 Followers').click();
  await expect(getButton(page, /^Remove Priya Shah/)).toBeVisible();
  await captureScreen(page, 'own-followers');

  await getButton(page, /^Remove Priya Shah/).click();
  await captureScreen(page, 'remove-follower');
});

test('the longest text', async ({ openApp }) => {
  const maya = await createUser('Maya Okafor');
  const author = await createUser(LONGEST_NAME);
  await createPublicList(author, LONGEST_TITLE, [LONGEST_TITLE]);
  await followUser(maya, author);
  await followUser(author, maya);
  const page = await openApp(maya);
  await openTab(page, 'Discover');
  await expect(getButton(page, /^Use this list/)).toBeVisible();
  await captureScreen(page, 'discover-longest');

  await getButton(page, /^Open Maximiliana/).click();
  await expect(getButton(page, '1 Follower')).toBeVisible();
  await captureScreen(page, 'profile-longest');
});

test('loading, error and offline states', async ({ openApp }) => {
  const tomas = await createUser('Tomás Braga');
  const page = await openApp(await createUser('Maya Okafor'));
  await page.route('**/discover?*', (route) => route.fulfill({ status: 500 }));
  await openTab(page, 'Discover');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'discover-error');

  await page.route(`**/users/${tomas.id}`, () => {});
  await openProfile(page, tomas);
  await captureScreen(page, 'profile-loading');

  await page.context().setOffline(true);
  await expect(page.getByText("You're offline")).toBeVisible();
  await captureScreen(page, 'profile-offline');
});

test("a deleted user's profile", async ({ openApp }) => {
  const tomas = await createUser('Tomás Braga');
  const page = await openApp(await createUser('Maya Okafor'));
  await searchDiscover(page, tomas.handle);
  await expect(getButton(page, /^Tomás Braga, @/)).toHaveCount(1);
  await tomas.api.delete('/me');
  await getButton(page, /^Tomás Braga, @/).click();
  await expect(page.getByText('This account is no longer available')).toBeVisible();
  await captureScreen(page, 'profile-unavailable');
});

test('reporting and blocking', async ({ openApp }) => {
  const tomas = await createUser('Tomás Braga');
  const page = await openApp(await createUser('Maya Okafor'));
  await openProfile(page, tomas);
  await getButton(page, 'More options').click();
  await getButton(page, 'Report').click();
  await page.getByRole('radio', { name: 'Spam or a scam' }).click();
  await captureScreen(page, 'report');

  await getButton(page, 'Dismiss').click({ position: { x: 10, y: 10 } });
  await getButton(page, 'More options').click();
  await getButton(page, 'Block').click();
  await captureScreen(page, 'block');

  await getButton(page, 'Block').click();
  await expect(page.getByText('You blocked Tomás Braga')).toBeVisible();
  await captureScreen(page, 'profile-blocked');
});

test('Blocked people', async ({ openApp }) => {
  const maya = await createUser('Maya Okafor');
  for (const name of [LONGEST_NAME, 'Sam Reed']) {
    await maya.api.put(`/users/${(await createUser(name)).id}/block`);
  }
  const page = await openApp(maya);
  await openTab(page, 'OwnProfile');
  await getButton(page, 'Settings').click();
  await getButton(page, 'Blocked people').click();
  await expect(getButton(page, 'Unblock Sam Reed')).toBeVisible();
  await captureScreen(page, 'blocked-people');
});
