import { createList, createUser, fetchList, getDateFromToday } from '../support/api';
import { expect, goBack, openTab, test } from '../support/fixtures';
import { followUser, getButton, searchDiscover } from '../support/social';

const CAMINO = { title: 'A week on the Camino', visibility: 'public' } as const;
const CAMINO_CARD = 'A week on the Camino, by Tomás Braga';

async function createFollowedAuthor() {
  const tomas = await createUser('Tomás Braga');
  const maya = await createUser('Maya Okafor');
  const list = await createList(tomas, CAMINO);
  await followUser(maya, tomas);
  return { tomas, maya, list };
}

test('a new user follows a suggestion and copies a list with moved dates', async ({ openApp }) => {
  const author = await createUser('Inês Carvalho');
  const maya = await createUser('Maya Okafor');
  await createList(author, {
    ...CAMINO,
    deadline: getDateFromToday(10),
    tasks: [
      { title: 'Break in the boots', dueDate: getDateFromToday(3), done: true },
      { title: 'Order the pilgrim passport' },
    ],
  });
  // Other tests' authors compete for the suggestions that rank by favorites.
  await followUser(author, maya);
  const page = await openApp(maya);
  await openTab(page, 'Discover');
  await expect(page.getByText('Follow people to see their lists')).toBeVisible();

  await getButton(page, 'Follow back Inês Carvalho').click();
  await getButton(page, 'Use this list: A week on the Camino').click();
  await getButton(page, /^Deadline: /).click();
  await getButton(page, '+1 week').click();
  await getButton(page, 'Create my list').click();

  await expect(page.getByRole('checkbox', { name: 'Break in the boots' })).not.toBeChecked();
  const [{ id: copyId }] = (await maya.api.get('/lists')).data.items;
  expect(await fetchList(maya, copyId)).toMatchObject({
    visibility: 'private',
    deadline: getDateFromToday(17),
    tasks: [{ dueDate: getDateFromToday(10) }, { dueDate: null }],
  });
});

test('suggestions stay reachable when the feed has lists', async ({ openApp }) => {
  const { maya } = await createFollowedAuthor();
  const priya = await createUser('Priya Shah');
  await createList(maya, { members: [priya] });
  const page = await openApp(maya);
  await openTab(page, 'Discover');
  await expect(getButton(page, CAMINO_CARD)).toBeVisible();

  await getButton(page, 'Find people').click();

  await expect(
    page.getByRole('dialog').getByRole('button', { name: 'Priya Shah, Shares a list with you' }),
  ).toBeVisible();
});

test('a list that turns private leaves the open feed', async ({ openApp }) => {
  const { tomas, maya, list } = await createFollowedAuthor();
  const page = await openApp(maya);
  await openTab(page, 'Discover');
  await expect(getButton(page, CAMINO_CARD)).toBeVisible();

  await tomas.api.patch(`/lists/${list.id}`, { visibility: 'private' });

  await expect(page.getByText('Follow people to see their lists')).toBeVisible();
});

test("unfollowing offline removes the author's lists from the feed", async ({ openApp }) => {
  const { maya } = await createFollowedAuthor();
  const page = await openApp(maya);
  await openTab(page, 'Discover');
  await getButton(page, "Open Tomás Braga's profile").click();
  await expect(getButton(page, '1 Follower')).toBeVisible();
  await page.context().setOffline(true);

  await getButton(page, /^Following Tomás Braga/).click();
  await goBack(page);

  await expect(page.getByText('Follow people to see their lists')).toBeVisible();
});

test('a list starred in the feed appears under Favorites', async ({ openApp }) => {
  const { maya } = await createFollowedAuthor();
  const page = await openApp(maya);
  await openTab(page, 'Discover');

  await getButton(page, /favorites/).click();

  await openTab(page, 'Lists');
  await page.getByRole('tab', { name: 'Favorites' }).click();
  await expect(getButton(page, /^A week on the Camino/)).toBeVisible();
});

for (const { query, title } of [
  { query: 'молоко', title: 'Молоко' },
  { query: 'cafe', title: 'Café' },
]) {
  test(`searching for "${query}" finds the public list "${title}"`, async ({ openApp }) => {
    await createList(await createUser('Aiko Kimura'), { title, visibility: 'public' });
    const page = await openApp(await createUser('Maya Okafor'));

    await searchDiscover(page, query);

    await expect(getButton(page, `${title}, by Aiko Kimura`)).toBeVisible();
  });
}

test('a handle is found when typed with an at sign, capitals and spaces', async ({ openApp }) => {
  const aiko = await createUser('Aiko Kimura');
  const page = await openApp(await createUser('Maya Okafor'));

  await searchDiscover(page, ` @${aiko.handle.toUpperCase()} `);

  await expect(getButton(page, `Aiko Kimura, @${aiko.handle}`)).toBeVisible();
});

test('a late search answer does not replace a newer one', async ({ openApp }) => {
  const aiko = await createUser('Aiko Kimura');
  const jonas = await createUser('Jonas Lind');
  const page = await openApp(await createUser('Maya Okafor'));
  const isFirstSearch = (url: URL) =>
    url.pathname === '/users' && url.searchParams.get('query') === aiko.handle;
  const jonasRow = getButton(page, `Jonas Lind, @${jonas.handle}`);
  await page.route(isFirstSearch, async (route) => {
    await searchDiscover(page, jonas.handle);
    await jonasRow.waitFor();
    await route.continue();
  });
  const lateResponse = page.waitForResponse((response) => isFirstSearch(new URL(response.url())));

  await searchDiscover(page, aiko.handle);
  await (await lateResponse).finished();

  await expect(jonasRow).toBeVisible();
  await expect(getButton(page, /^Aiko Kimura, @/)).toHaveCount(0);
});
