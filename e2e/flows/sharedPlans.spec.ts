import { createList, createUser } from '../support/api';
import { fetchDueDates, stepDeadlineByWeeks } from '../support/deadline';
import { expect, test } from '../support/fixtures';
import {
  addTask,
  chooseMenuItem,
  fetchTasks,
  getButton,
  getCheckbox,
  getTaskRow,
  openList,
  pasteIntoAddField,
} from '../support/listDetail';
import { createServerLink } from '../support/serverLink';

let maya;
let jonas;

test.beforeEach(async () => {
  [maya, jonas] = await Promise.all([createUser('Maya Okafor'), createUser('Jonas Lind')]);
});

test('a grocery list pasted, ticked and reset offline reaches another member', async ({
  openApp,
}) => {
  const list = await createList(maya, { title: 'Groceries', members: [jonas] });
  const serverLink = createServerLink();
  const mayaPage = await openApp(maya, { prepare: serverLink.install });
  const jonasPage = await openApp(jonas);
  await openList(mayaPage, 'Groceries');
  await openList(jonasPage, 'Groceries', 'Shared');
  await serverLink.disconnect();

  await pasteIntoAddField(mayaPage, '- 2 eggs\n- Milk\n- [x] Tea');
  await getButton(mayaPage, 'Add 3 tasks').click();
  await getCheckbox(mayaPage, 'Milk').click();
  await chooseMenuItem(mayaPage, 'Uncheck all');
  const dialog = mayaPage.getByRole('dialog', { name: 'Uncheck 2 tasks?' });
  await getButton(dialog, 'Uncheck all').click();
  await addTask(mayaPage, 'Bread');
  serverLink.reconnect();

  await expect(getCheckbox(jonasPage, 'Bread')).toBeVisible();
  expect(await fetchTasks(jonas, list.id)).toMatchObject(
    ['2 eggs', 'Milk', 'Tea', 'Bread'].map((title) => ({ title, done: false })),
  );
});

test("a shift of 150 tasks shows on another member's open list", async ({ openApp }) => {
  const tasks = Array.from({ length: 150 }, (_, index) => ({
    title: `Box ${index + 1}`,
    dueDate: '2099-06-02',
  }));
  const list = await createList(maya, { deadline: '2099-06-10', members: [jonas], tasks });
  const [mayaPage, jonasPage] = await Promise.all([openApp(maya), openApp(jonas)]);
  await openList(mayaPage, list.title);
  await openList(jonasPage, list.title, 'Shared');

  await stepDeadlineByWeeks(mayaPage, 1);
  await getButton(mayaPage, 'Move dates').click();

  await expect(getTaskRow(jonasPage, 'Box 1')).toContainText('Jun 9');
  expect(await fetchDueDates(jonas, list.id)).toEqual(Array(150).fill('2099-06-09'));
});
