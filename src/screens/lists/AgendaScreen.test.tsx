import { screen, userEvent } from '@testing-library/react-native';

import { buildList, buildMember, JONAS, MAYA } from '@/testing/fixtures';
import { renderScreen } from '@/testing/renderScreen';
import { createTestStore } from '@/testing/testStore';

function renderAgenda(tasks) {
  const members = [buildMember(MAYA, 'owner'), buildMember(JONAS)];
  const lists = [buildList({ members, tasks })];
  return renderScreen({ name: 'Agenda' }, createTestStore({ today: '2027-06-01', lists }));
}

test.each([
  ['2027-05-20', 'Overdue'],
  ['2027-06-01', 'Today · Tue, Jun 1'],
  ['2027-06-02', 'Tomorrow · Wed, Jun 2'],
  ['2027-06-03', 'Thu, Jun 3'],
])('a task due on %s is under "%s"', async (dueDate, expectedHeading) => {
  await renderAgenda([{ dueDate }]);

  expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});

test("For me leaves out other members' tasks", async () => {
  await renderAgenda([
    { title: 'Book the van', dueDate: '2027-06-01', assigneeId: MAYA.id },
    { title: 'Buy coffee', dueDate: '2027-06-01', assigneeId: JONAS.id },
  ]);

  await userEvent.press(screen.getByRole('tab', { name: 'For me' }));

  expect(screen.getByText('Book the van')).toBeOnTheScreen();
  expect(screen.queryByText('Buy coffee')).toBeNull();
});

test('ticking the last task shows the empty state', async () => {
  await renderAgenda([{ title: 'Book the van', dueDate: '2027-06-01' }]);

  await userEvent.press(screen.getByRole('checkbox', { name: 'Book the van' }));

  expect(screen.getByText('All caught up')).toBeOnTheScreen();
});

test('Undo brings a ticked task back', async () => {
  await renderAgenda([{ title: 'Book the van', dueDate: '2027-06-01' }]);
  await userEvent.press(screen.getByRole('checkbox', { name: 'Book the van' }));

  await userEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(screen.getByRole('checkbox', { name: 'Book the van' })).not.toBeChecked();
});
