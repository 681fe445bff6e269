import { act, screen, userEvent } from '@testing-library/react-native';

import { updateTask } from '@/store';
import { buildErrorResponse } from '@/testing/fakeApi';
import { buildList, buildTaskChange } from '@/testing/fixtures';
import { renderTab } from '@/testing/renderScreen';
import { createTestStore } from '@/testing/testStore';

const list = buildList({ tasks: [{ id: 'task', title: 'Pack' }] });

async function renderWithTick(options = {}) {
  const testStore = await renderTab('Lists', createTestStore({ lists: [list], ...options }));
  await act(async () => testStore.store.dispatch(updateTask(list.id, 'task', { done: true })));
  return testStore;
}

test('is absent while a change is on its way', async () => {
  await renderWithTick();

  expect(screen.queryByText(/waiting to sync/)).toBeNull();
});

test('opens the list of changes that wait offline', async () => {
  await renderWithTick({ isOnline: false });

  await userEvent.press(screen.getByRole('button', { name: 'Offline · 1 change waiting to sync' }));

  expect(screen.getByText('Tick “Pack”')).toBeOnTheScreen();
});

test('Retry sends a failed change again', async () => {
  const { api } = await renderWithTick();
  api.respond('PATCH /tasks/task', buildErrorResponse(500, 'internal_error'));
  await userEvent.press(await screen.findByRole('button', { name: '1 change waiting to sync' }));
  api.respond('PATCH /tasks/task', buildTaskChange(list));

  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
});
