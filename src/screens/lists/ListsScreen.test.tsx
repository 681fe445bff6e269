import { act, screen, userEvent } from '@testing-library/react-native';

import { buildErrorResponse } from '@/testing/fakeApi';
import { buildList, buildMember, buildPage, JONAS, MAYA } from '@/testing/fixtures';
import { renderTab } from '@/testing/renderScreen';
import { createTestStore } from '@/testing/testStore';

function renderLists(options) {
  return renderTab('Lists', createTestStore({ today: '2027-06-01', ...options }));
}

test('invites a user with no lists to create one', async () => {
  await renderLists({ lists: [] });

  expect(screen.getByText('No lists yet — create your first')).toBeOnTheScreen();
});

test('shows a skeleton until the lists have loaded', async () => {
  await renderLists({ lists: null });

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  expect(screen.queryByText('No lists yet — create your first')).toBeNull();
});

test('says that it is offline when no lists were ever loaded', async () => {
  await renderLists({ lists: null, isOnline: false });

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
});

test('Retry loads the lists after an error', async () => {
  const { api, realtime } = await renderLists({ lists: null });
  await act(async () => {
    api.respond('GET /lists', buildErrorResponse(500, 'internal_error'));
    realtime.getHandlers().onConnect();
  });
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  api.respond('GET /lists', buildPage([buildList()]));

  await userEvent.press(retryButton);

  expect(await screen.findByText('Move to Lisbon')).toBeOnTheScreen();
});

test.each([
  ['Mine', 'Own list'],
  ['Shared', 'Shared list'],
  ['Favorites', 'Starred list'],
])('the %s tab shows only its lists', async (tabName, expectedTitle) => {
  const owner = buildMember(JONAS, 'owner');
  await renderLists({
    lists: [
      buildList({ title: 'Own list' }),
      buildList({ title: 'Shared list', members: [owner, buildMember(MAYA)] }),
      buildList({
        title: 'Starred list',
        members: [owner],
        visibility: 'public',
        isFavorite: true,
      }),
    ],
  });

  await userEvent.press(screen.getByRole('tab', { name: tabName }));

  expect(screen.getByText(/^\w+ list$/)).toHaveTextContent(expectedTitle);
});

test.each([
  ['2027-05-30', false, '2 days overdue'],
  ['2027-05-31', false, '1 day overdue'],
  ['2027-06-01', false, 'Due today'],
  ['2027-06-02', false, 'Due tomorrow'],
  ['2027-06-10', false, 'Jun 10 · in 9 days'],
  ['2028-08-22', false, 'Aug 22, 2028'],
  ['2027-05-30', true, 'May 30'],
])('a card with the deadline %s (all done: %s) reads "%s"', async (deadline, done, expected) => {
  await renderLists({ lists: [buildList({ deadline, tasks: [{ done }] })] });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('a card counts its done tasks', async () => {
  await renderLists({ lists: [buildList({ tasks: [{ done: true }, {}, {}] })] });

  expect(screen.getByText('1/3')).toBeOnTheScreen();
});

test('a cached list gets a badge when the phone goes offline', async () => {
  const { services } = await renderLists({ lists: [buildList()] });
  expect(screen.queryByText('Offline')).toBeNull();

  await act(async () => services.setOnline(false));

  expect(screen.getByText('Offline')).toBeOnTheScreen();
});

test.each([
  [['2027-05-31', '2027-06-01', '2027-06-01'], '2 due today · 1 overdue'],
  [['2027-06-09', '2027-06-03'], 'Next up: Thu, Jun 3'],
])('the Agenda card for the dates %j reads "%s"', async (dueDates, expected) => {
  await renderLists({ lists: [buildList({ tasks: dueDates.map((dueDate) => ({ dueDate })) })] });

  expect(screen.getByRole('button', { name: `Agenda: ${expected}` })).toBeOnTheScreen();
});

test('the Agenda card is absent when no task has a date', async () => {
  await renderLists({ lists: [buildList({ tasks: [{}] })] });

  expect(screen.queryByRole('button', { name: /^Agenda/ })).toBeNull();
});
