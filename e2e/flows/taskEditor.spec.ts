import { createList, createUser, getDateFromToday } from '../support/api';
import { expect, test } from '../support/fixtures';
import {
  addTask,
  fetchTasks,
  fetchTitles,
  getButton,
  getCheckbox,
  getTaskRow,
  openList,
} from '../support/listDetail';

const TITLE = 'Move to Lisbon';

let maya;
let jonas;

test.beforeEach(async () => {
  [maya, jonas] = await Promise.all([createUser('Maya Okafor'), createUser('Jonas Lind')]);
});

for (const timezoneId of ['America/Los_Angeles', 'UTC', 'Pacific/Kiritimati']) {
  test(`saving an unchanged task writes nothing in ${timezoneId}`, async ({ openApp }) => {
    const list = await createList(maya, { tasks: [{ title: 'Pack', dueDate: '2027-07-20' }] });
    const page = await openApp(maya, {
      timezoneId,
      prepare: (page) => page.clock.install({ time: '2027-06-01T12:00:00Z' }),
    });
    await openList(page, TITLE);
    await getButton(page, 'Pack, Tue, Jul 20').click();
    await expect(getButton(page, 'Change due date, Tue, Jul 20')).toBeVisible();

    await getButton(page, 'Save').click();

    // Writes are sent in order, so an edit would reach the server before this task.
    await addTask(page, 'Later task');
    await expect.poll(() => fetchTitles(maya, list.id)).toContain('Later task');
    expect((await fetchTasks(maya, list.id))[0]).toEqual(list.tasks[0]);
  });
}

test("a title edit keeps another member's concurrent date change", async ({ openApp }) => {
  const list = await createList(maya, {
    members: [jonas],
    tasks: [{ title: 'Pack', dueDate: getDateFromToday(5) }],
  });
  const page = await openApp(jonas);
  await openList(page, TITLE, 'Shared');
  await getTaskRow(page, 'Pack').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Pack the kitchen');
  await maya.api.patch(`/tasks/${list.tasks[0].id}`, { dueDate: getDateFromToday(9) });

  await getButton(page, 'Save').click();

  await expect
    .poll(() => fetchTasks(maya, list.id))
    .toMatchObject([{ title: 'Pack the kitchen', dueDate: getDateFromToday(9) }]);
});

test('notes, due date and assignee are saved', async ({ openApp }) => {
  const list = await createList(maya, { members: [jonas], tasks: [{ title: 'Pack' }] });
  const page = await openApp(maya);
  await openList(page, TITLE);
  await getTaskRow(page, 'Pack').click();

  await page.getByRole('textbox', { name: 'Notes' }).fill('Glasses first');
  await getButton(page, 'Tomorrow').click();
  await getButton(page, 'Jonas').click();
  await getButton(page, 'Save').click();

  await expect
    .poll(() => fetchTasks(maya, list.id))
    .toMatchObject([
      { notes: 'Glasses first', dueDate: getDateFromToday(1), assigneeId: jonas.id },
    ]);
});

test('a task deleted by someone else while open can be added again with its edits', async ({
  openApp,
}) => {
  const list = await createList(maya, { members: [jonas], tasks: [{ title: 'Pack' }] });
  const page = await openApp(jonas);
  await openList(page, TITLE, 'Shared');
  await getTaskRow(page, 'Pack').click();
  await page.getByRole('textbox', { name: 'Notes' }).fill('Glasses first');
  await maya.api.delete(`/tasks/${list.tasks[0].id}`);

  await getButton(page, 'Add it again').click();

  await expect
    .poll(() => fetchTasks(maya, list.id))
    .toMatchObject([{ title: 'Pack', notes: 'Glasses first' }]);
});

test('Undo restores a task deleted in the editor', async ({ openApp }) => {
  const list = await createList(maya, { tasks: [{ title: 'Pack' }] });
  const page = await openApp(maya);
  await openList(page, TITLE);
  await getTaskRow(page, 'Pack').click();
  await getButton(page, 'Delete task').click();
  await expect(getCheckbox(page, 'Pack')).toBeHidden();

  await getButton(page, 'Undo').click();

  await addTask(page, 'Later task');
  await expect.poll(() => fetchTitles(maya, list.id)).toEqual(['Pack', 'Later task']);
});
