import { randomUUID } from 'node:crypto';

import { createList, createUser, fetchList } from '../support/api';
import { expect, goBack, test } from '../support/fixtures';
import {
  addTask,
  chooseMenuItem,
  fetchTitles,
  getAddField,
  getButton,
  getCheckbox,
  openList,
} from '../support/listDetail';

const TITLE = 'Move to Lisbon';
const UNAVAILABLE_TITLE = 'This list is no longer available';

let maya;
let jonas;

test.beforeEach(async () => {
  [maya, jonas] = await Promise.all([createUser('Maya Okafor'), createUser('Jonas Lind')]);
});

function createTask(list, title) {
  return maya.api.post(`/lists/${list.id}/tasks`, { tasks: [{ id: randomUUID(), title }] });
}

function readStorage(page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

/** Collects every socket frame and response body that reaches the page. */
function recordTraffic(page, payloads) {
  page.on('websocket', (socket) =>
    socket.on('framereceived', ({ payload }) => payloads.push(String(payload))),
  );
  page.on('response', (response) =>
    response.text().then(
      (body) => payloads.push(body),
      () => {},
    ),
  );
}

test('acceptance check 4: Real time', async ({ openApp }) => {
  await createList(maya, { members: [jonas], tasks: [{ title: 'Book the van' }] });
  const [mayaPage, jonasPage] = await Promise.all([openApp(maya), openApp(jonas)]);
  await openList(mayaPage, TITLE);
  await openList(jonasPage, TITLE, 'Shared');
  await expect(getCheckbox(jonasPage, 'Book the van')).not.toBeChecked();

  await getCheckbox(mayaPage, 'Book the van').click();

  await expect(getCheckbox(jonasPage, 'Book the van')).toBeChecked({ timeout: 2000 });
});

test('acceptance check 5: Role limits', async ({ openApp }) => {
  const priya = await createUser('Priya Shah');
  const list = await createList(maya, { members: [jonas] });
  const page = await openApp(jonas);
  await openList(page, TITLE, 'Shared');

  await getButton(page, 'More options').click();

  await expect(getButton(page, 'Leave')).toBeVisible();
  for (const name of ['Edit', 'Share', 'Delete']) {
    await expect(getButton(page, name)).toBeHidden();
  }
  const config = { validateStatus: null };
  const responses = await Promise.all([
    jonas.api.patch(`/lists/${list.id}`, { title: 'Renamed' }, config),
    jonas.api.put(`/lists/${list.id}/members/${priya.id}`, undefined, config),
    jonas.api.delete(`/lists/${list.id}`, config),
  ]);
  expect(responses.map((response) => response.status)).toEqual([403, 403, 403]);
});

test('adding a task keeps the focus and scrolls to the task', async ({ openApp }) => {
  const tasks = Array.from({ length: 150 }, (_, index) => ({ title: `Box ${index}` }));
  await createList(maya, { tasks });
  const page = await openApp(maya);
  await openList(page, TITLE);

  await addTask(page, 'Label the boxes');

  await expect(getCheckbox(page, 'Label the boxes')).toBeInViewport({ ratio: 0.9 });
  await expect(getAddField(page)).toBeFocused();
  await expect(getAddField(page)).toHaveValue('');
});

test('a list opened from a search result scrolls to that task', async ({ openApp }) => {
  const tasks = Array.from({ length: 150 }, (_, index) => ({ title: `Box ${index}` }));
  await createList(maya, { tasks });
  const page = await openApp(maya);
  await page.getByRole('button', { name: /^Search/ }).click();
  await page.getByRole('textbox').fill('Box 120');

  await page.getByRole('button', { name: /^Box 120/ }).click();

  await expect(getAddField(page)).toBeVisible();
  await expect(getCheckbox(page, 'Box 120')).toBeInViewport();
});

for (const [name, title] of [
  ['120 emoji', '🎉'.repeat(120)],
  ['Arabic', 'اشترِ الحليب'],
  ['markup', '<b>x</b>'],
]) {
  test(`a title of ${name} is stored and shown as typed`, async ({ openApp }) => {
    const list = await createList(maya);
    const page = await openApp(maya);
    await openList(page, TITLE);

    await addTask(page, title);

    await expect(page.getByText(title, { exact: true })).toBeVisible();
    await expect.poll(() => fetchTitles(maya, list.id)).toEqual([title]);
  });
}

for (const [name, title] of [
  ['121 emoji', '🎉'.repeat(121)],
  ['only spaces', '   '],
]) {
  test(`a title of ${name} is refused inline, as by the API`, async ({ openApp }) => {
    const list = await createList(maya);
    const page = await openApp(maya);
    await openList(page, TITLE);

    await addTask(page, title);

    await expect(page.getByRole('alert')).toBeVisible();
    await expect(getAddField(page)).toHaveValue(title);
    await expect(createTask(list, title)).rejects.toMatchObject({ status: 422 });
  });
}

test('a removed member loses the open list and receives none of its content', async ({
  openApp,
}) => {
  const list = await createList(maya, { members: [jonas], tasks: [{ title: 'Book the van' }] });
  await jonas.api.put(`/lists/${list.id}/favorite`);
  const payloads = [];
  const page = await openApp(jonas, { prepare: async (page) => recordTraffic(page, payloads) });
  await openList(page, TITLE, 'Favorites');
  await expect.poll(() => readStorage(page)).toContain('Book the van');

  await maya.api.delete(`/lists/${list.id}/members/${jonas.id}`);
  await createTask(list, 'Surprise party');

  await expect(page.getByText(UNAVAILABLE_TITLE)).toBeVisible();
  await goBack(page);
  await expect(page.getByText(TITLE)).toBeHidden();
  await expect.poll(() => readStorage(page)).not.toContain('Book the van');
  expect(payloads.join()).not.toContain('Surprise party');
});

test('a non-member loses an open list that turns private', async ({ openApp }) => {
  const list = await createList(maya, { visibility: 'public', tasks: [{ title: 'Book the van' }] });
  await jonas.api.put(`/lists/${list.id}/favorite`);
  const payloads = [];
  const page = await openApp(jonas, { prepare: async (page) => recordTraffic(page, payloads) });
  await openList(page, TITLE, 'Favorites');
  await expect.poll(() => readStorage(page)).toContain('Book the van');

  await maya.api.patch(`/lists/${list.id}`, { visibility: 'private' });
  await createTask(list, 'Surprise party');

  await expect(page.getByText(UNAVAILABLE_TITLE)).toBeVisible();
  await goBack(page);
  await expect(page.getByText(TITLE)).toBeHidden();
  await expect.poll(() => readStorage(page)).not.toContain('Book the van');
  expect(payloads.join()).not.toContain('Surprise party');
});

test('a non-member sees a public list live and read-only', async ({ openApp }) => {
  const list = await createList(maya, { visibility: 'public' });
  await jonas.api.put(`/lists/${list.id}/favorite`);
  const page = await openApp(jonas);
  await openList(page, TITLE, 'Favorites');

  await createTask(list, 'Book the van');

  await expect(getCheckbox(page, 'Book the van')).toBeDisabled();
  await expect(getAddField(page)).toBeHidden();
});

test('Today and Tomorrow roll over at local midnight', async ({ openApp }) => {
  await createList(maya, {
    tasks: [
      { title: 'Book the van', dueDate: '2027-06-01' },
      { title: 'Pack', dueDate: '2027-06-02' },
    ],
  });
  const page = await openApp(maya, {
    timezoneId: 'America/Los_Angeles',
    prepare: (page) => page.clock.install({ time: '2027-06-01T19:00:00-07:00' }),
  });
  await openList(page, TITLE);
  await expect(getButton(page, 'Book the van, Today')).toBeVisible();
  await expect(getButton(page, 'Pack, Tomorrow')).toBeVisible();

  await page.clock.fastForward('05:01:00');

  await expect(getButton(page, 'Book the van, Yesterday, overdue')).toBeVisible();
  await expect(getButton(page, 'Pack, Today')).toBeVisible();
});

test('a list shared by handle appears under Shared without a refresh', async ({ openApp }) => {
  await createList(maya);
  const [mayaPage, jonasPage] = await Promise.all([openApp(maya), openApp(jonas)]);
  await jonasPage.getByRole('tab', { name: 'Shared' }).click();
  await openList(mayaPage, TITLE);
  await chooseMenuItem(mayaPage, 'Share');

  await mayaPage.getByLabel('Search by handle').fill(` @${jonas.handle.toUpperCase()} `);
  await getButton(mayaPage, 'Add Jonas Lind').click();

  await expect(jonasPage.getByRole('button', { name: TITLE }).first()).toBeVisible();
});

test('the owner removes a member', async ({ openApp }) => {
  const list = await createList(maya, { members: [jonas] });
  const page = await openApp(maya);
  await openList(page, TITLE);
  await getButton(page, '2 members').click();

  await getButton(page, 'Remove Jonas Lind').click();
  await getButton(page, 'Remove').click();

  await expect.poll(async () => (await fetchList(maya, list.id)).memberCount).toBe(1);
});

test('an editor leaves a list', async ({ openApp }) => {
  const list = await createList(maya, { members: [jonas] });
  const page = await openApp(jonas);
  await openList(page, TITLE, 'Shared');

  await chooseMenuItem(page, 'Leave');
  await getButton(page, 'Leave list').click();

  await expect(page.getByTestId('tab-Lists')).toBeVisible();
  await expect.poll(async () => (await fetchList(maya, list.id)).memberCount).toBe(1);
});

test('the owner deletes a list', async ({ openApp }) => {
  await createList(maya);
  const page = await openApp(maya);
  await openList(page, TITLE);

  await chooseMenuItem(page, 'Delete');
  await getButton(page, 'Delete list').click();

  await expect(page.getByText('No lists yet — create your first')).toBeVisible();
  await expect.poll(async () => (await maya.api.get('/lists')).data.items).toEqual([]);
});

test("an assignee's avatar opens their profile", async ({ openApp }) => {
  await createList(maya, { members: [jonas], tasks: [{ title: 'Pack', assigneeId: jonas.id }] });
  const page = await openApp(maya);
  await openList(page, TITLE);

  await page.getByRole('button', { name: /Jonas Lind.*profile/ }).click();

  await expect(page.getByRole('heading', { name: 'Jonas Lind' })).toBeVisible();
});
