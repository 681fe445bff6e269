import { createList, createUser, getDateFromToday } from '../support/api';
import { expect, goBack, test } from '../support/fixtures';
import {
  addTask,
  chooseMenuItem,
  dragBy,
  fetchTasks,
  fetchTitles,
  getButton,
  getCheckbox,
  getRenderedTitles,
  getTaskRow,
  openList,
  pasteIntoAddField,
} from '../support/listDetail';

const TITLE = 'Move to Lisbon';
const LONG_PRESS = { delay: 700 };
const THREE_TASKS = [{ title: 'P' }, { title: 'Q' }, { title: 'R' }];
const GROCERIES = [{ title: 'Milk', done: true }, { title: 'Eggs' }, { title: 'Tea', done: true }];

let maya;
let jonas;

test.beforeEach(async () => {
  [maya, jonas] = await Promise.all([createUser('Maya Okafor'), createUser('Jonas Lind')]);
});

async function openNewList(openApp, fields) {
  const list = await createList(maya, fields);
  const page = await openApp(maya);
  await openList(page, TITLE);
  return { list, page };
}

test('dragging a task reorders the list', async ({ openApp }) => {
  const { list, page } = await openNewList(openApp, { tasks: THREE_TASKS });
  await chooseMenuItem(page, 'Reorder tasks');

  await dragBy(page, page.getByTestId(`drag-handle-${list.tasks[0].id}`), 0, 160);

  await expect.poll(() => fetchTitles(maya, list.id)).toEqual(['Q', 'R', 'P']);
});

test('Move down reorders the list without dragging', async ({ openApp }) => {
  const { list, page } = await openNewList(openApp, { tasks: THREE_TASKS });

  await getTaskRow(page, 'P').click(LONG_PRESS);
  await getButton(page, 'Move down').click();

  await expect.poll(() => fetchTitles(maya, list.id)).toEqual(['Q', 'P', 'R']);
});

test('a move, an insert and an offline insert converge on both phones', async ({ openApp }) => {
  const { list, page } = await openNewList(openApp, { members: [jonas], tasks: THREE_TASKS });
  const jonasPage = await openApp(jonas);
  await openList(jonasPage, TITLE, 'Shared');
  await expect(getCheckbox(jonasPage, 'R')).toBeVisible();
  await jonasPage.context().setOffline(true);
  await addTask(jonasPage, 'T');
  await getTaskRow(page, 'R').click(LONG_PRESS);
  await getButton(page, 'Move to top').click();
  await addTask(page, 'S');
  await expect.poll(() => fetchTitles(maya, list.id)).toEqual(['R', 'P', 'Q', 'S']);

  await jonasPage.context().setOffline(false);

  await expect.poll(() => getRenderedTitles(page)).toEqual(['R', 'P', 'Q', 'S', 'T']);
  await expect.poll(() => getRenderedTitles(jonasPage)).toEqual(['R', 'P', 'Q', 'S', 'T']);
});

test('tasks sort by due date', async ({ openApp }) => {
  const { page } = await openNewList(openApp, {
    tasks: [
      { title: 'Undated' },
      { title: 'Later', dueDate: getDateFromToday(5) },
      { title: 'Sooner', dueDate: getDateFromToday(2) },
    ],
  });

  await getButton(page, 'Sort and filter').click();
  await page.getByRole('tab', { name: 'Due date' }).click();
  await getButton(page, 'Done').click();

  await expect.poll(() => getRenderedTitles(page)).toEqual(['Sooner', 'Later', 'Undated']);
});

test('tasks filter to mine', async ({ openApp }) => {
  const { page } = await openNewList(openApp, {
    members: [jonas],
    tasks: [
      { title: 'For Jonas', assigneeId: jonas.id },
      { title: 'For Maya', assigneeId: maya.id },
      { title: 'For anyone' },
    ],
  });

  await getButton(page, 'Sort and filter').click();
  await getButton(page, 'Mine').click();
  await getButton(page, 'Done').click();

  await expect.poll(() => getRenderedTitles(page)).toEqual(['For Maya']);
});

test('swiping a task deletes it', async ({ openApp }) => {
  const { list, page } = await openNewList(openApp, { tasks: THREE_TASKS });

  await dragBy(page, getTaskRow(page, 'Q'), -180, 0);

  await expect.poll(() => fetchTitles(maya, list.id), { timeout: 20_000 }).toEqual(['P', 'R']);
});

test('a short swipe neither deletes nor opens the task', async ({ openApp }) => {
  const { page } = await openNewList(openApp, { tasks: THREE_TASKS });

  await dragBy(page, getTaskRow(page, 'Q'), -60, 0);

  await expect(getCheckbox(page, 'Q')).toBeEnabled();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('Undo returns a swiped task to its position', async ({ openApp }) => {
  const { page } = await openNewList(openApp, { tasks: THREE_TASKS });
  await dragBy(page, getTaskRow(page, 'Q'), -180, 0);

  await getButton(page, 'Undo').click();

  await expect.poll(() => getRenderedTitles(page)).toEqual(['P', 'Q', 'R']);
});

test('pasted lines become tasks after a preview', async ({ openApp }) => {
  const { list, page } = await openNewList(openApp, {});
  await pasteIntoAddField(page, '- 2 eggs\r\n\r\n2. 1.5 kg flour\r\n- [x] Milk\r\n');

  await getButton(page, 'Add 3 tasks').click();

  await expect
    .poll(() => fetchTasks(maya, list.id))
    .toMatchObject([
      { title: '2 eggs', done: false },
      { title: '1.5 kg flour', done: false },
      { title: 'Milk', done: true },
    ]);
});

test('Uncheck all starts the list again', async ({ openApp }) => {
  const { list, page } = await openNewList(openApp, { tasks: GROCERIES });

  await chooseMenuItem(page, 'Uncheck all');
  await getButton(page.getByRole('dialog', { name: 'Uncheck 2 tasks?' }), 'Uncheck all').click();

  await expect
    .poll(() => fetchTasks(maya, list.id))
    .toMatchObject([{ done: false }, { done: false }, { done: false }]);
});

test('Delete done tasks keeps the open ones', async ({ openApp }) => {
  const { list, page } = await openNewList(openApp, { tasks: GROCERIES });

  await chooseMenuItem(page, 'Delete done tasks');
  await getButton(page, 'Delete').click();

  await expect.poll(() => fetchTitles(maya, list.id)).toEqual(['Eggs']);
});

test('a list sent as text pastes back into the same tasks', async ({ openApp }) => {
  const tasks = [...GROCERIES, { title: '1. FC tickets', dueDate: getDateFromToday(3) }];
  const emptyList = await createList(maya, { title: 'Next week' });
  const { page } = await openNewList(openApp, { tasks });
  await chooseMenuItem(page, 'Send as text');
  const text = await page.evaluate(() => navigator.clipboard.readText());
  await goBack(page);
  await openList(page, 'Next week');

  await pasteIntoAddField(page, text);
  await getButton(page, 'Add 4 tasks').click();

  await expect.poll(() => fetchTasks(maya, emptyList.id)).toMatchObject(tasks);
});
