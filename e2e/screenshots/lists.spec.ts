import { createList, createUser } from '../support/api';
import { captureScreen } from '../support/captureScreen';
import { getDay, openDeadlineSheet, startClockOn } from '../support/deadline';
import { API_URL } from '../support/environment';
import { expect, goBack, test } from '../support/fixtures';
import { chooseMenuItem, getButton, getCheckbox, openList } from '../support/listDetail';
import { failRequests } from '../support/network';
import { openProfile } from '../support/social';

const TITLE = 'Move to Lisbon';
const ON_JUNE_1 = startClockOn('2027-06-01');

let maya;
let jonas;
let priya;

test.beforeEach(async () => {
  [maya, jonas, priya] = await Promise.all(
    ['Maya Okafor', 'Jonas Lind', 'Priya Shah'].map(createUser),
  );
});

function buildTasks(title, taskCount, doneCount) {
  return Array.from({ length: taskCount }, (_, index) => ({
    title: `${title} ${index + 1}`,
    done: index < doneCount,
  }));
}

async function createLibrary() {
  await createList(maya, {
    title: 'Tax return',
    deadline: '2027-05-30',
    tasks: buildTasks('Receipt', 7, 6),
  });
  await createList(maya, {
    title: 'Half marathon plan',
    deadline: '2027-08-22',
    visibility: 'public',
    tasks: [
      { title: 'Easy run, 5 km', dueDate: '2027-06-01' },
      { title: 'Intervals, 6 × 400 m', dueDate: '2027-06-03' },
      { title: 'Long run, 12 km', dueDate: '2027-06-05', notes: 'Move it to Sunday if it rains.' },
      ...buildTasks('Week', 33, 6),
    ],
  });
  await createList(maya, {
    title: 'Weekly groceries',
    members: [jonas],
    tasks: [
      { title: 'Coffee beans', dueDate: '2027-06-01', assigneeId: jonas.id },
      ...buildTasks('Item', 11, 9),
    ],
  });
  const list = await createList(maya, {
    description: 'Everything before the van arrives.',
    deadline: '2027-06-10',
    members: [jonas, priya],
    tasks: [
      { title: 'Cancel the internet plan', dueDate: '2027-05-31', assigneeId: jonas.id },
      { title: 'Book the moving van', dueDate: '2027-06-01', assigneeId: maya.id },
      { title: 'Pack the kitchen', dueDate: '2027-06-05', assigneeId: priya.id },
      { title: 'Hand back the keys', dueDate: '2027-06-08', assigneeId: maya.id },
      { title: 'Register the new address', dueDate: '2027-06-14', assigneeId: jonas.id },
      { title: 'Find a home for the plants' },
      ...['Sign the lease', 'Pay the deposit', 'Buy boxes', 'Sell the desk', 'Tell the bank'].map(
        (title) => ({ title, done: true }),
      ),
    ],
  });
  await maya.api.put(`/lists/${list.id}/favorite`);
}

test('Lists, Agenda and Search', async ({ openApp }) => {
  await createLibrary();
  const page = await openApp(maya, ON_JUNE_1);
  const agendaCard = getButton(page, 'Agenda: 3 due today · 1 overdue');
  await expect(agendaCard).toBeVisible();
  await captureScreen(page, 'lists');

  await agendaCard.click();
  await captureScreen(page, 'agenda');
  await goBack(page);

  await getButton(page, 'Search').click();
  await captureScreen(page, 'search-prompt');
  await page.getByRole('textbox').fill('mov');
  await captureScreen(page, 'search');
  await page.getByRole('textbox').fill('zebra');
  await captureScreen(page, 'search-no-results');
});

test('empty Lists and New List', async ({ openApp }) => {
  const page = await openApp(maya, ON_JUNE_1);
  await expect(page.getByText('No lists yet — create your first')).toBeVisible();
  await captureScreen(page, 'lists-empty');
  for (const tabName of ['Shared', 'Favorites']) {
    await page.getByRole('tab', { name: tabName }).click();
    await captureScreen(page, `lists-empty-${tabName.toLowerCase()}`);
  }

  await getButton(page, 'New list').click();
  await captureScreen(page, 'list-form-new');
  await getButton(page, 'Create').click();
  await page.getByRole('tab', { name: 'Public' }).click();
  await captureScreen(page, 'list-form-public');
});

test('Lists loading and failing to load', async ({ openApp }) => {
  let startFailure;
  const failure = new Promise((resolve) => (startFailure = resolve));
  const page = await openApp(maya, {
    prepare: async (newPage) => {
      await failRequests(newPage, 'GET', '/lists');
      await newPage.route(`${API_URL}/lists`, (route) => failure.then(() => route.fallback()));
    },
  });
  await captureScreen(page, 'lists-loading');
  startFailure();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'lists-error');
});

test('the deadline shift from Edit List', async ({ openApp }) => {
  await createLibrary();
  const page = await openApp(maya, ON_JUNE_1);
  await openList(page, TITLE);
  await chooseMenuItem(page, 'Edit');
  await getDay(page, '2027-06-13').click();
  await captureScreen(page, 'list-form-edit');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'shift-confirmation');
  await getButton(page, 'Move dates').click();
  await captureScreen(page, 'shift-done');
});

test('Edit List for a list deleted meanwhile', async ({ openApp }) => {
  const list = await createList(maya);
  const page = await openApp(maya);
  await openList(page, TITLE);
  await chooseMenuItem(page, 'Edit');
  await maya.api.delete(`/lists/${list.id}`);
  await expect(getButton(page, 'Save')).toBeHidden();
  await captureScreen(page, 'list-form-unavailable');
});

test('an empty Agenda', async ({ openApp }) => {
  await createList(maya, { tasks: [{ title: 'Book the van', dueDate: '2027-06-01' }] });
  const page = await openApp(maya, ON_JUNE_1);
  await getButton(page, 'Agenda: 1 due today').click();
  await getCheckbox(page, 'Book the van').click();
  await captureScreen(page, 'agenda-empty');
});

test('the deadline sheet', async ({ openApp }) => {
  await createLibrary();
  const page = await openApp(maya, ON_JUNE_1);
  await openList(page, TITLE);
  await openDeadlineSheet(page);
  await getButton(page, '+1 week').click();
  await captureScreen(page, 'deadline-sheet');
  await getDay(page, '2027-06-07').click();
  await captureScreen(page, 'shift-confirmation-earlier');
});

test('the longest text and an out-of-range shift', async ({ openApp }) => {
  const title = 'A very long plan for a move across the continent with everything in it, and more';
  const tasks = Array.from({ length: 150 }, (_, index) => ({
    title: `${index + 1} ${'Wrap and label every single glass '.repeat(4)}`.slice(0, 120),
    dueDate: index === 0 ? '2199-12-29' : '2028-01-05',
    done: index % 3 === 1,
  }));
  await createList(maya, { title, deadline: '2028-01-10', members: [jonas, priya], tasks });
  const page = await openApp(maya, ON_JUNE_1);
  await expect(page.getByRole('button', { name: /^Agenda/ })).toBeVisible();
  await captureScreen(page, 'lists-longest');
  await openList(page, title);
  await openDeadlineSheet(page);
  await getButton(page, '+1 week').click();
  await captureScreen(page, 'deadline-out-of-range');
  await getDay(page, '2028-01-11').click();
  await captureScreen(page, 'shift-confirmation-longest');
  await getButton(page, 'Move dates').click();
  await chooseMenuItem(page, 'Duplicate');
  await captureScreen(page, 'duplicate-longest');
});

test('Use this list', async ({ openApp }) => {
  const title = 'A week on the Camino';
  await createList(jonas, {
    title,
    deadline: '2027-09-04',
    visibility: 'public',
    tasks: [
      { title: 'Break in the boots', dueDate: '2027-07-24', done: true },
      { title: 'Order the pilgrim passport', dueDate: '2027-08-07' },
      ...buildTasks('Stage', 22, 0).map((task) => ({ ...task, dueDate: '2027-09-01' })),
    ],
  });
  const page = await openApp(maya, ON_JUNE_1);
  await openProfile(page, jonas);
  await page.getByRole('button', { name: title }).click();
  await chooseMenuItem(page, 'Use this list');
  await page.getByRole('button', { name: /^Deadline: / }).click();
  await getButton(page, 'Next month').click();
  await captureScreen(page, 'copy-calendar');
  await getDay(page, '2027-10-16').click();
  await captureScreen(page, 'copy');
  await page.context().setOffline(true);
  await expect(page.getByText('Copying a list needs a connection.')).toBeVisible();
  await captureScreen(page, 'copy-offline');
});

test('offline and failing changes', async ({ openApp }) => {
  await createLibrary();
  const page = await openApp(maya);
  await openList(page, TITLE);
  await expect(getCheckbox(page, 'Pack the kitchen')).toBeVisible();
  await page.context().setOffline(true);
  await getCheckbox(page, 'Pack the kitchen').click();
  await getButton(page, 'Remove from favorites').click();
  await goBack(page);
  const banner = getButton(page, 'Offline · 2 changes waiting to sync');
  await expect(banner).toBeVisible();
  await captureScreen(page, 'lists-offline');
  await banner.click();
  await captureScreen(page, 'pending-changes');

  await failRequests(page, 'PATCH', '/tasks/*');
  await page.context().setOffline(false);
  await expect(getButton(page, 'Discard')).toBeVisible();
  await captureScreen(page, 'pending-changes-failed');
});
