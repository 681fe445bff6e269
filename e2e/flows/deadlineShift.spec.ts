import { randomUUID } from 'node:crypto';

import { createList, createUser, fetchList } from '../support/api';
import {
  fetchDueDates,
  getDay,
  openDeadlineSheet,
  shiftDeadline,
  startClockOn,
  stepDeadlineByWeeks,
} from '../support/deadline';
import { expect, test } from '../support/fixtures';
import { addTask, chooseMenuItem, getButton, getTaskRow, openList } from '../support/listDetail';

const TITLE = 'Move to Lisbon';
const MAX_TASKS_PER_REQUEST = 500;
const ON_JUNE_1 = startClockOn('2027-06-01');

let maya;
let jonas;

test.beforeEach(async () => {
  [maya, jonas] = await Promise.all([createUser('Maya Okafor'), createUser('Jonas Lind')]);
});

function createPlan(fields = {}) {
  return createList(maya, {
    deadline: '2027-06-10',
    members: [jonas],
    tasks: [
      { title: 'Pack the kitchen', dueDate: '2027-06-05' },
      { title: 'Hand back the keys', dueDate: '2027-06-08' },
      { title: 'Rehome the plants' },
    ],
    ...fields,
  });
}

function buildDatedTasks(taskCount) {
  return Array.from({ length: taskCount }, (_, index) => ({
    title: `Box ${index + 1}`,
    dueDate: '2027-06-02',
  }));
}

async function openPlan(openApp, options: object = ON_JUNE_1) {
  const page = await openApp(maya, options);
  await openList(page, TITLE);
  return page;
}

async function countDueChangeNotifications(user) {
  const { data } = await user.api.get('/notifications');
  return data.items.filter((notification) => notification.type === 'due_change').length;
}

test('acceptance check 2: Deadline shift', async ({ openApp }) => {
  const list = await createPlan();
  const page = await openPlan(openApp);
  await chooseMenuItem(page, 'Edit');
  await getDay(page, '2027-06-13').click();
  await getButton(page, 'Save').click();
  await expect(page.getByText('Move 2 task due dates by +3 days?')).toBeVisible();

  await getButton(page, 'Move dates').click();

  await expect(getTaskRow(page, 'Pack the kitchen')).toContainText('Jun 8 · moved +3 days');
  await expect(getTaskRow(page, 'Hand back the keys')).toContainText('Jun 11 · moved +3 days');
  await expect(getTaskRow(page, 'Rehome the plants')).toHaveText('Rehome the plants');
  await expect.poll(() => fetchDueDates(maya, list.id)).toEqual(['2027-06-08', '2027-06-11', null]);
});

test("three taps move the plan on a member's open screen too", async ({ openApp }) => {
  await createPlan();
  const [page, jonasPage] = await Promise.all([openPlan(openApp), openApp(jonas, ON_JUNE_1)]);
  await openList(jonasPage, TITLE, 'Shared');

  await shiftDeadline(page, '2027-06-13');

  await expect(page.getByText('Moved 2 due dates by +3 days')).toBeVisible();
  await expect(getTaskRow(jonasPage, 'Hand back the keys')).toContainText('Jun 11');
});

test('a shift across a 23-hour day is one day', async ({ openApp }) => {
  const tasks = [{ title: 'Pack', dueDate: '2027-09-25' }];
  const list = await createPlan({ deadline: '2027-09-26', tasks });
  const page = await openPlan(openApp, { timezoneId: 'Pacific/Auckland' });
  await openDeadlineSheet(page);
  await getDay(page, '2027-09-27').click();
  await expect(page.getByText('Move 1 task due date by +1 day?')).toBeVisible();

  await getButton(page, 'Move date').click();

  await expect(getTaskRow(page, 'Pack')).toContainText(/Sep 26(, 2027)? · moved \+1 day/);
  await expect.poll(() => fetchDueDates(maya, list.id)).toEqual(['2027-09-26']);
});

test('browsing the calendar and cancelling writes nothing', async ({ openApp }) => {
  const list = await createPlan({ tasks: buildDatedTasks(150) });
  const page = await openPlan(openApp);
  await openDeadlineSheet(page);
  await getButton(page, 'Next month').click();
  await getDay(page, '2027-07-20').click();

  await getButton(page, 'Cancel').click();
  await getButton(page, 'Dismiss').click({ position: { x: 20, y: 60 } });

  // The queue is ordered, so this write arrives after any that the browsing caused.
  await addTask(page, 'Buy tape');
  await expect
    .poll(() => fetchList(maya, list.id))
    .toMatchObject({ taskCount: 151, version: list.version + 1, deadline: '2027-06-10' });
});

test('two shifts of 150 tasks add up and notify a member twice', async ({ openApp }) => {
  const list = await createPlan({ tasks: buildDatedTasks(150) });
  const page = await openPlan(openApp);

  for (let shift = 0; shift < 2; shift++) {
    await stepDeadlineByWeeks(page, 2);
    await expect(page.getByText('Move 150 task due dates by +14 days?')).toBeVisible();
    await getButton(page, 'Move dates').click();
  }

  await expect.poll(() => fetchDueDates(maya, list.id)).toEqual(Array(150).fill('2027-06-30'));
  expect(await countDueChangeNotifications(jonas)).toBe(2);
  expect(await countDueChangeNotifications(maya)).toBe(0);
});

test('the confirmation scrolls to the last of 3,000 tasks', async ({ openApp }) => {
  const list = await createPlan({ tasks: [] });
  const tasks = buildDatedTasks(3000).map((task) => ({ ...task, id: randomUUID() }));
  for (let start = 0; start < tasks.length; start += MAX_TASKS_PER_REQUEST) {
    const batch = tasks.slice(start, start + MAX_TASKS_PER_REQUEST);
    await maya.api.post(`/lists/${list.id}/tasks`, { tasks: batch });
  }
  const page = await openPlan(openApp);
  await stepDeadlineByWeeks(page, 1);
  await page.getByLabel('Box 1: from').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 30_000);
    await expect(page.getByLabel('Box 3000: from Jun 2 to Jun 9')).toBeInViewport({ timeout: 500 });
  }).toPass();

  await expect(getButton(page, 'Move dates')).toBeInViewport();
});

test("the open confirmation follows a member's edit", async ({ openApp }) => {
  const list = await createPlan();
  const page = await openPlan(openApp);
  await stepDeadlineByWeeks(page, 1);
  await expect(page.getByText('Move 2 task due dates by +7 days?')).toBeVisible();

  await jonas.api.patch(`/tasks/${list.tasks[2].id}`, { dueDate: '2027-06-09' });

  await expect(page.getByText('Move 3 task due dates by +7 days?')).toBeVisible();
  await expect(page.getByLabel('Rehome the plants: from Jun 9 to Jun 16')).toBeVisible();
});

test('Undo restores the deadline and every due date', async ({ openApp }) => {
  const list = await createPlan();
  const page = await openPlan(openApp);
  await shiftDeadline(page, '2027-06-13');
  await expect.poll(() => fetchList(maya, list.id)).toMatchObject({ deadline: '2027-06-13' });

  await getButton(page, 'Undo').click();

  await expect.poll(() => fetchList(maya, list.id)).toMatchObject({ deadline: '2027-06-10' });
  expect(await fetchDueDates(maya, list.id)).toEqual(['2027-06-05', '2027-06-08', null]);
});

test('Undo is withdrawn when a member changes a date', async ({ openApp }) => {
  const list = await createPlan();
  const page = await openPlan(openApp);
  await shiftDeadline(page, '2027-06-13');
  await expect(getButton(page, 'Undo')).toBeVisible();
  await expect.poll(() => fetchList(maya, list.id)).toMatchObject({ deadline: '2027-06-13' });

  await jonas.api.patch(`/tasks/${list.tasks[0].id}`, { dueDate: '2027-06-09' });

  await expect(getButton(page, 'Undo')).toBeHidden();
  await expect(page.getByText('Moved 2 due dates by +3 days')).toBeVisible();
});

test('a date typed after an offline shift of an offline list holds', async ({ openApp }) => {
  const page = await openApp(maya, ON_JUNE_1);
  await expect(page.getByText('No lists yet — create your first')).toBeVisible();
  await page.context().setOffline(true);
  await getButton(page, 'New list').last().click();
  await page.getByRole('textbox', { name: 'Title' }).fill(TITLE);
  await getButton(page, 'Add a deadline').click();
  await getDay(page, '2027-06-10').click();
  await getButton(page, 'Create').click();
  await addTask(page, 'Pack');
  await getTaskRow(page, 'Pack').click();
  await getButton(page, 'Today').click();
  await getButton(page, 'Save').click();
  await shiftDeadline(page, '2027-06-13');
  await expect(getTaskRow(page, 'Pack')).toContainText('Jun 4');
  await getTaskRow(page, 'Pack').click();
  await getButton(page, 'Tomorrow').click();
  await getButton(page, 'Save').click();

  await page.context().setOffline(false);

  await expect(async () => {
    const [list] = (await maya.api.get('/lists')).data.items;
    expect(list).toMatchObject({ deadline: '2027-06-13' });
    expect(await fetchDueDates(maya, list.id)).toEqual(['2027-06-02']);
  }).toPass();
  await expect(getTaskRow(page, 'Pack')).toContainText('Tomorrow');
});
