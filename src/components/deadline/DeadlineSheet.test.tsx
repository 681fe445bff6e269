import { screen, userEvent } from '@testing-library/react-native';

import { selectList } from '@/store';
import { buildList } from '@/testing/fixtures';
import { renderScreen } from '@/testing/renderScreen';
import { createTestStore } from '@/testing/testStore';

function pressButton(name) {
  return userEvent.press(screen.getByRole('button', { name }));
}

/** Returns a function that reads the list's deadline and its one task's due date. */
async function openDeadlineSheet(deadline) {
  const lists = [buildList({ id: 'list', deadline, tasks: [{ dueDate: '2027-06-05' }] })];
  const testStore = createTestStore({ today: '2027-06-01', lists, isOnline: false });
  await renderScreen({ name: 'ListDetail', params: { listId: 'list' } }, testStore);
  await pressButton(/^(Add|Change) deadline/);
  return () => {
    const list = selectList(testStore.store.getState(), 'list');
    return { deadline: list.deadline, dueDate: list.tasks[0].dueDate };
  };
}

test('a first deadline leaves the due dates', async () => {
  const getDates = await openDeadlineSheet(null);
  await userEvent.press(screen.getByTestId('day-2027-06-20'));

  await pressButton('Save');

  expect(getDates()).toEqual({ deadline: '2027-06-20', dueDate: '2027-06-05' });
});

test('clearing the deadline leaves the due dates', async () => {
  const getDates = await openDeadlineSheet('2027-06-10');
  await pressButton('Clear the deadline');

  await pressButton('Save');

  expect(getDates()).toEqual({ deadline: null, dueDate: '2027-06-05' });
});

test('tapping another day asks for confirmation before anything moves', async () => {
  const getDates = await openDeadlineSheet('2027-06-10');

  await userEvent.press(screen.getByTestId('day-2027-06-13'));

  expect(screen.getByText('Move 1 task due date by +3 days?')).toBeOnTheScreen();
  expect(getDates()).toEqual({ deadline: '2027-06-10', dueDate: '2027-06-05' });
});

test('Undo works offline', async () => {
  const getDates = await openDeadlineSheet('2027-06-10');
  await userEvent.press(screen.getByTestId('day-2027-06-13'));
  await pressButton('Move date');

  await pressButton('Undo');

  expect(getDates()).toEqual({ deadline: '2027-06-10', dueDate: '2027-06-05' });
});
