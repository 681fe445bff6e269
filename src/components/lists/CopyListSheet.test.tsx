import { screen, userEvent } from '@testing-library/react-native';

import { buildErrorResponse } from '@/testing/fakeApi';
import { buildList } from '@/testing/fixtures';
import { renderScreen } from '@/testing/renderScreen';
import { createTestStore } from '@/testing/testStore';

const tasks = ['01', '02', '03', '04'].map((day) => ({
  title: `Stage ${day}`,
  dueDate: `2027-05-${day}`,
}));
const list = buildList({ id: 'list', deadline: '2027-05-10', tasks });

function pressButton(name) {
  return userEvent.press(screen.getByRole('button', { name }));
}

async function openDuplicateSheet(options = {}) {
  const testStore = createTestStore({ today: '2027-06-01', lists: [list], ...options });
  await renderScreen({ name: 'ListDetail', params: { listId: list.id } }, testStore);
  await pressButton('More options');
  await pressButton('Duplicate');
  return testStore;
}

test('shows the rest of the dates on request', async () => {
  await openDuplicateSheet();
  expect(screen.queryByLabelText(/^Stage 04: from/)).toBeNull();

  await pressButton('Show all 4 dates');

  expect(screen.getByLabelText('Stage 04: from May 4 to Jun 4')).toBeOnTheScreen();
});

test('says that due dates stay when the copy has no deadline', async () => {
  await openDuplicateSheet();

  await pressButton('Clear the deadline');

  expect(screen.getByText('4 tasks keep their due dates')).toBeOnTheScreen();
});

test('says that it needs a connection while offline', async () => {
  await openDuplicateSheet({ isOnline: false });

  expect(screen.getByText('Copying a list needs a connection.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Create my list' })).toBeDisabled();
});

test("stays open with the server's reason when the copy is refused", async () => {
  const { api } = await openDuplicateSheet();
  api.respond('POST /lists/list/copies', buildErrorResponse(422, 'list_limit_reached'));

  await pressButton('Create my list');

  expect(await screen.findByText('You can own up to 1,000 lists.')).toBeOnTheScreen();
});
