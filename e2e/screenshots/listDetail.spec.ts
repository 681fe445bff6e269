import { randomUUID } from 'node:crypto';

import { createList, createUser, getDateFromToday } from '../support/api';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import {
  addTask,
  chooseMenuItem,
  getButton,
  getCheckbox,
  getTaskRow,
  openList,
  pasteIntoAddField,
} from '../support/listDetail';

const TITLE = 'Move to Lisbon';
const LONG_TEXT = 'Compare three removal firms and ask each about the piano on the fourth floor. ';

let maya;
let jonas;
let priya;

test.beforeEach(async () => {
  [maya, jonas, priya] = await Promise.all(
    ['Maya Okafor', 'Jonas Lind', 'Priya Shah'].map(createUser),
  );
});

function getLongText(length) {
  return LONG_TEXT.repeat(70).slice(0, length).trim();
}

async function createMoveList(fields = {}) {
  const doneTitles = [
    'Sign the lease',
    'Buy boxes',
    'Tell the school',
    'Sell the bike',
    'Find a van',
  ];
  const list = await createList(maya, {
    description: 'Everything before the van arrives.',
    deadline: getDateFromToday(9),
    members: [jonas, priya],
    tasks: [
      { title: 'Cancel the internet plan', dueDate: getDateFromToday(-1), assigneeId: jonas.id },
      { title: 'Book the moving van', dueDate: getDateFromToday(0), assigneeId: maya.id },
      { title: 'Pack the kitchen', dueDate: getDateFromToday(4), assigneeId: priya.id },
      { title: 'Hand back the keys', dueDate: getDateFromToday(7), assigneeId: maya.id },
      {
        title: 'Register the new address',
        notes: 'Bring the lease and both passports.',
        dueDate: getDateFromToday(13),
        assigneeId: jonas.id,
      },
      { title: 'Find a home for the plants' },
      ...doneTitles.map((title) => ({ title, done: true, assigneeId: maya.id })),
    ],
    ...fields,
  });
  await maya.api.put(`/lists/${list.id}/favorite`);
  for (const user of [maya, jonas]) {
    await user.api.put(`/lists/${list.id}/reaction`, { value: 1 });
    await user.api.post(`/lists/${list.id}/comments`, { id: randomUUID(), body: 'On it' });
  }
  return list;
}

function dismissSheet(page) {
  return getButton(page, 'Dismiss').click({ position: { x: 10, y: 10 } });
}

test('list detail and its menus', async ({ openApp }) => {
  await createMoveList();
  const page = await openApp(maya);
  await openList(page, TITLE);
  await expect(getCheckbox(page, 'Pack the kitchen')).toBeVisible();
  await captureScreen(page, 'list-detail');

  await getButton(page, 'More options').click();
  await captureScreen(page, 'list-menu');
  await getButton(page, 'Delete').click();
  await captureScreen(page, 'list-delete');
  await getButton(page, 'Cancel').click();

  await getTaskRow(page, 'Pack the kitchen').click({ delay: 700 });
  await captureScreen(page, 'task-menu');
  await getButton(page, 'Reorder tasks').click();
  await captureScreen(page, 'task-reorder');
  await getButton(page, 'Done').click();

  await getButton(page, 'Sort and filter').click();
  await page.getByRole('tab', { name: 'Due date' }).click();
  await getButton(page, 'Mine').click();
  await captureScreen(page, 'task-sort-filter');
});

test('task editor', async ({ openApp }) => {
  const list = await createMoveList();
  const page = await openApp(maya);
  await openList(page, TITLE);
  await getTaskRow(page, 'Register the new address').click();
  await captureScreen(page, 'task-editor');

  await page.getByRole('button', { name: 'Change due date' }).click();
  await captureScreen(page, 'task-due-date');
  await dismissSheet(page);

  await jonas.api.delete(`/tasks/${list.tasks[4].id}`);
  await expect(getButton(page, 'Add it again')).toBeVisible();
  await captureScreen(page, 'task-editor-deleted');
});

test('share sheet', async ({ openApp }) => {
  const [tomas, aiko] = await Promise.all(['Tomás Braga', 'Aiko Kimura'].map(createUser));
  await Promise.all([tomas, aiko].map((user) => maya.api.put(`/users/${user.id}/follow`)));
  await createMoveList();
  const page = await openApp(maya);
  await openList(page, TITLE);
  await chooseMenuItem(page, 'Share');
  await expect(getButton(page, 'Add Tomás Braga')).toBeVisible();
  await captureScreen(page, 'share');

  await page.getByLabel('Search by handle').fill('nobody_here');
  await expect(page.getByText("Nobody's handle")).toBeVisible();
  await captureScreen(page, 'share-no-results');
});

test('empty list and pasting', async ({ openApp }) => {
  await createList(maya, { title: 'Weekly groceries' });
  const page = await openApp(maya);
  await openList(page, 'Weekly groceries');
  await expect(page.getByText('No tasks yet')).toBeVisible();
  await captureScreen(page, 'list-detail-empty');

  await pasteIntoAddField(page, `Dairy:\n- 2 eggs\n- [x] Milk\n- ${getLongText(130)}\n- Coffee`);
  await captureScreen(page, 'paste-preview');
  await getButton(page, 'Cancel').click();

  await addTask(page, 'Milk');
  await getCheckbox(page, 'Milk').click();
  await expect(page.getByText('All done')).toBeVisible();
  await captureScreen(page, 'list-detail-all-done');
});

test('public list, offline and no longer available', async ({ openApp }) => {
  const list = await createMoveList({ visibility: 'public' });
  const aiko = await createUser('Aiko Kimura');
  await aiko.api.put(`/lists/${list.id}/favorite`);
  const page = await openApp(aiko);
  await openList(page, TITLE, 'Favorites');
  await expect(getButton(page, 'Use this list')).toBeVisible();
  await captureScreen(page, 'list-detail-public');

  await getTaskRow(page, 'Register the new address').click();
  await captureScreen(page, 'task-read-only');
  await dismissSheet(page);

  await page.context().setOffline(true);
  await expect(page.getByText(/^Offline/).filter({ visible: true })).toBeVisible();
  await captureScreen(page, 'list-detail-offline');

  await maya.api.delete(`/lists/${list.id}`);
  await page.context().setOffline(false);
  await expect(page.getByText('This list is no longer available')).toBeVisible();
  await captureScreen(page, 'list-detail-unavailable');
});

test('loading and failed list', async ({ openApp }) => {
  const list = await createMoveList();
  const heldRoutes = [];
  const listUrl = `**/lists/${list.id}`;
  const page = await openApp(maya, {
    prepare: (page) => page.route(listUrl, (route) => heldRoutes.push(route)),
  });
  await openList(page, TITLE);
  await captureScreen(page, 'list-detail-loading');

  const failRoute = (route) =>
    route.fulfill({ status: 500, headers: { 'Access-Control-Allow-Origin': '*' } });
  await page.route(listUrl, failRoute);
  await Promise.all(heldRoutes.map(failRoute));
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'list-detail-error');
});

test('longest text and many members', async ({ openApp }) => {
  const names = Array.from(
    { length: 8 },
    (_, index) => `Maximiliane Featherstonehaugh-Castro ${index}`,
  );
  const members = await Promise.all(names.map(createUser));
  const title = getLongText(80);
  const taskTitle = getLongText(120);
  await createList(maya, {
    title,
    description: getLongText(500),
    deadline: getDateFromToday(400),
    members: [jonas, priya, ...members],
    tasks: [
      {
        title: taskTitle,
        notes: getLongText(5000),
        dueDate: getDateFromToday(500),
        assigneeId: members[7].id,
      },
    ],
  });
  const page = await openApp(maya);
  await openList(page, title);
  await captureScreen(page, 'list-detail-long');

  await getTaskRow(page, taskTitle).click();
  await captureScreen(page, 'task-editor-long');
  await getButton(page, 'All 11 members').click();
  await captureScreen(page, 'task-assignee');
});
