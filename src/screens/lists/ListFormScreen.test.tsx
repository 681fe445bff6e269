import { screen, userEvent } from '@testing-library/react-native';

import { buildList, buildMember, JONAS, MAYA, PRIYA } from '@/testing/fixtures';
import { renderScreen } from '@/testing/renderScreen';
import { createTestStore } from '@/testing/testStore';

const PLAN = {
  deadline: '2027-06-10',
  tasks: [
    { title: 'Pack', dueDate: '2027-06-05' },
    { title: 'Register', dueDate: '2027-06-14' },
    { title: 'Rehome the plants' },
  ],
};

function renderNewList() {
  return renderScreen({ name: 'ListForm', params: {} }, createTestStore({ today: '2027-06-01' }));
}

function renderEditList(fields = {}) {
  const lists = [buildList({ id: 'list', ...fields })];
  const testStore = createTestStore({ today: '2027-06-01', lists });
  return renderScreen({ name: 'ListForm', params: { listId: 'list' } }, testStore);
}

function pressButton(name) {
  return userEvent.press(screen.getByRole('button', { name }));
}

function pressDay(date) {
  return userEvent.press(screen.getByTestId(`day-${date}`));
}

function enterText(label, text) {
  return userEvent.paste(screen.getByLabelText(label), text);
}

function getQueuedArgs(store) {
  return store.getState().queue.mutations.map((mutation) => mutation.args);
}

describe('a new list', () => {
  test('is private unless the user says otherwise', async () => {
    const { store } = await renderNewList();
    await enterText('Title', ' Groceries ');

    await pressButton('Create');

    expect(getQueuedArgs(store)).toMatchObject([
      { fields: { title: 'Groceries', description: null, deadline: null, visibility: 'private' } },
    ]);
  });

  test.each([
    ['Title', '   ', "This can't be empty."],
    ['Title', '🎉'.repeat(81), 'Use 80 characters or fewer.'],
    ['Description', 'a'.repeat(501), 'Use 500 characters or fewer.'],
  ])('is refused inline for a bad %s (%#)', async (label, text, expectedError) => {
    const { store } = await renderNewList();
    await enterText('Title', 'Groceries');
    await enterText(label, text);

    await pressButton('Create');

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(getQueuedArgs(store)).toEqual([]);
  });

  test('asks before typed text is discarded', async () => {
    await renderNewList();
    await enterText('Title', 'Groceries');

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('stays private when the explanation is declined', async () => {
    await renderNewList();
    await userEvent.press(screen.getByRole('tab', { name: 'Public' }));
    expect(screen.getByText(/tasks, notes, members and comments/)).toBeOnTheScreen();

    await pressButton('Keep private');

    expect(screen.getByRole('tab', { name: 'Private' })).toBeSelected();
  });
});

describe('editing', () => {
  test('writes only the changed field', async () => {
    const { store } = await renderEditList({ ...PLAN, description: 'Before the van' });
    await enterText('Title', 'Move to Porto');

    await pressButton('Save');

    expect(getQueuedArgs(store)).toEqual([{ listId: 'list', changes: { title: 'Move to Porto' } }]);
  });

  test('writes nothing for an unchanged form', async () => {
    const { store } = await renderEditList(PLAN);

    await pressButton('Save');

    expect(getQueuedArgs(store)).toEqual([]);
  });

  test('marks today, the deadline and the days with tasks', async () => {
    await renderEditList(PLAN);

    expect(screen.getByLabelText('June 1, 2027, today')).toBeOnTheScreen();
    expect(screen.getByLabelText('June 10, 2027, list deadline')).toBeOnTheScreen();
    expect(screen.getByLabelText('June 5, 2027, has tasks')).toBeOnTheScreen();
  });

  test.each([
    ['−1 day', '2 task due dates will move 1 day earlier'],
    ['+1 day', '2 task due dates will move 1 day later'],
    ['+1 week', '2 task due dates will move 7 days later'],
    ['Clear the deadline', 'Clearing the deadline moves no task due dates'],
  ])('%s says "%s"', async (buttonName, expected) => {
    await renderEditList(PLAN);

    await pressButton(buttonName);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('saves a first deadline without a confirmation', async () => {
    const { store } = await renderEditList({ ...PLAN, deadline: null });
    await pressButton('Add a deadline');
    await pressDay('2027-06-20');
    expect(screen.getByText('A first deadline moves no task due dates')).toBeOnTheScreen();

    await pressButton('Save');

    expect(getQueuedArgs(store)).toEqual([{ listId: 'list', changes: { deadline: '2027-06-20' } }]);
  });
});

describe('the confirmation', () => {
  async function openConfirmation(fields, newDeadline) {
    const testStore = await renderEditList(fields);
    await pressDay(newDeadline);
    await pressButton('Save');
    return testStore;
  }

  test.each([
    'Move 2 task due dates by −7 days?',
    '1 task would be due in the past',
    '1 task stays after the deadline',
    '1 task has no date and stays as it is',
    'Jonas and Priya will be notified',
  ])('says "%s"', async (expected) => {
    const members = [buildMember(MAYA, 'owner'), buildMember(JONAS), buildMember(PRIYA)];

    await openConfirmation({ ...PLAN, members }, '2027-06-03');

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test("gives a task's date before and after", async () => {
    await openConfirmation(PLAN, '2027-06-03');

    expect(screen.getByLabelText('Pack: from Jun 5 to May 29, in the past')).toBeOnTheScreen();
  });

  test('says that nothing moves when no task has a date', async () => {
    await openConfirmation({ ...PLAN, tasks: [{}] }, '2027-06-13');

    expect(screen.getByText('Move the deadline?')).toBeOnTheScreen();
    expect(screen.getByText('No task has a due date, so none will move')).toBeOnTheScreen();
  });

  test('names the task that would leave the date range, and refuses', async () => {
    const tasks = [{ title: 'Time capsule', dueDate: '2199-12-31' }];

    await openConfirmation({ ...PLAN, tasks }, '2027-06-11');

    expect(screen.getByText(/“Time capsule” would move to January 1, 2200/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Move date' })).toBeDisabled();
  });

  test('when cancelled writes nothing and keeps the form', async () => {
    const { store } = await openConfirmation(PLAN, '2027-06-13');

    await pressButton('Cancel');

    expect(getQueuedArgs(store)).toEqual([]);
    expect(screen.getByTestId('day-2027-06-13')).toBeSelected();
  });
});
