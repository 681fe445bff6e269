import { createHandle, createList, createUser, fetchList } from '../support/api';
import { fetchDueDates, getDay, startClockOn } from '../support/deadline';
import { expect, goBack, signIn, test } from '../support/fixtures';
import {
  chooseMenuItem,
  fetchTasks,
  getButton,
  getCheckbox,
  openList,
} from '../support/listDetail';
import { openProfile } from '../support/social';

const TITLE = 'Move to Lisbon';

let maya;
let jonas;

test.beforeEach(async () => {
  [maya, jonas] = await Promise.all([createUser('Maya Okafor'), createUser('Jonas Lind')]);
});

async function fetchLists(user) {
  return (await user.api.get('/lists')).data.items;
}

test('acceptance check 1: Fresh install', async ({ openApp }) => {
  const handle = createHandle('sam');
  const page = await openApp();

  await signIn(page, handle);
  await page.getByRole('textbox', { name: 'Handle' }).fill(handle);
  await getButton(page, 'Continue').click();

  await expect(page.getByText('No lists yet — create your first')).toBeVisible();
  await page.getByRole('tab', { name: 'Shared' }).click();
  await expect(page.getByText('Nothing shared with you yet')).toBeVisible();
  await page.getByRole('tab', { name: 'Favorites' }).click();
  await expect(page.getByText('No favorites yet')).toBeVisible();
});

test('acceptance check 9: Favorites', async ({ openApp }) => {
  await createList(maya, { visibility: 'public' });
  const page = await openApp(jonas);
  await openProfile(page, maya);
  await page.getByRole('button', { name: TITLE }).click();

  await getButton(page, 'Add to favorites').click();

  await goBack(page);
  await goBack(page);
  await page.getByTestId('tab-Lists').click();
  await page.getByRole('tab', { name: 'Favorites' }).click();
  await expect(page.getByRole('button', { name: TITLE })).toBeVisible();
  await page.reload();
  await page.getByRole('tab', { name: 'Favorites' }).click();
  await expect(page.getByRole('button', { name: TITLE })).toBeVisible();
  await expect.poll(() => fetchLists(jonas)).toMatchObject([{ title: TITLE, isFavorite: true }]);
});

test('the open Shared tab gains a list as soon as it is shared', async ({ openApp }) => {
  const list = await createList(maya);
  const page = await openApp(jonas);
  await page.getByRole('tab', { name: 'Shared' }).click();
  await expect(page.getByText('Nothing shared with you yet')).toBeVisible();

  await maya.api.put(`/lists/${list.id}/members/${jonas.id}`);

  await expect(page.getByRole('button', { name: TITLE })).toBeVisible();
});

test('a new list is saved with every field and opens', async ({ openApp }) => {
  const page = await openApp(maya, startClockOn('2027-06-01'));
  await getButton(page, 'New list').last().click();
  await page.getByRole('textbox', { name: 'Title' }).fill(`  ${TITLE} `);
  await page.getByRole('textbox', { name: 'Description' }).fill('Before the van arrives.');
  await getButton(page, 'Add a deadline').click();
  await getDay(page, '2027-06-10').click();
  await page.getByRole('tab', { name: 'Public' }).click();
  await getButton(page, 'Make public').click();

  await getButton(page, 'Create').click();

  await expect(page.getByRole('heading', { name: TITLE })).toBeVisible();
  await expect
    .poll(() => fetchLists(maya))
    .toMatchObject([
      {
        title: TITLE,
        description: 'Before the van arrives.',
        deadline: '2027-06-10',
        visibility: 'public',
      },
    ]);
});

test('a title edit keeps the description changed meanwhile on another phone', async ({
  openApp,
}) => {
  const list = await createList(maya, { description: 'Old' });
  const page = await openApp(maya);
  await openList(page, TITLE);
  await chooseMenuItem(page, 'Edit');
  await page.getByRole('textbox', { name: 'Title' }).fill('Move to Porto');
  await maya.api.patch(`/lists/${list.id}`, { description: 'New' });
  await expect(page.getByRole('textbox', { name: 'Description' })).toHaveValue('New');

  await getButton(page, 'Save').click();

  await expect(page.getByRole('heading', { name: 'Move to Porto' })).toBeVisible();
  await expect
    .poll(() => fetchList(maya, list.id))
    .toMatchObject({ title: 'Move to Porto', description: 'New' });
});

test('Duplicate makes a private, unticked copy with moved dates', async ({ openApp }) => {
  const source = await createList(maya, {
    deadline: '2027-06-10',
    visibility: 'public',
    members: [jonas],
    tasks: [{ title: 'Pack', dueDate: '2027-06-05', done: true, assigneeId: jonas.id }],
  });
  const page = await openApp(maya, startClockOn('2027-06-01'));
  await openList(page, TITLE);
  await chooseMenuItem(page, 'Duplicate');
  await page.getByRole('button', { name: /^Deadline: / }).click();
  await getDay(page, '2027-06-20').click();
  await expect(page.getByLabel('Pack: from Jun 5 to Jun 15')).toBeVisible();

  await getButton(page, 'Create my list').click();

  await expect(page.getByRole('heading', { name: `${TITLE} (copy)` })).toBeVisible();
  await expect(getCheckbox(page, 'Pack')).not.toBeChecked();
  const copy = (await fetchLists(maya)).find((list) => list.id !== source.id);
  expect(copy).toMatchObject({ deadline: '2027-06-20', visibility: 'private', memberCount: 1 });
  expect(await fetchTasks(maya, copy.id)).toMatchObject([
    { dueDate: '2027-06-15', done: false, assigneeId: null },
  ]);
  expect(await fetchDueDates(maya, source.id)).toEqual(['2027-06-05']);
});

test('a task ticked in the Agenda leaves it and is saved', async ({ openApp }) => {
  const list = await createList(maya, {
    tasks: [
      { title: 'Cancel the internet', dueDate: '2027-05-31' },
      { title: 'Book the van', dueDate: '2027-06-01' },
    ],
  });
  const page = await openApp(maya, startClockOn('2027-06-01'));
  await getButton(page, 'Agenda: 1 due today · 1 overdue').click();

  await getCheckbox(page, 'Book the van').click();

  await expect(getCheckbox(page, 'Book the van')).toBeHidden();
  await expect
    .poll(() => fetchTasks(maya, list.id))
    .toMatchObject([{ done: false }, { done: true }]);
});

test('a search result opens its list at that task', async ({ openApp }) => {
  const tasks = Array.from({ length: 80 }, (_, index) => ({ title: `Box ${index}` }));
  await createList(maya, { tasks: [...tasks, { title: 'Say goodbye', notes: 'At the Café' }] });
  const page = await openApp(maya);
  await getButton(page, 'Search').click();
  await page.getByRole('textbox', { name: 'Search lists and tasks' }).fill('CAFE');

  await page.getByRole('button', { name: /^Say goodbye/ }).click();

  await expect(page.getByRole('textbox', { name: 'Add a task' })).toBeVisible();
  await expect(getCheckbox(page, 'Say goodbye')).toBeInViewport();
});
