import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildMember, buildTaskChange, buildUser, JONAS, MAYA } from '@/testing/fixtures';
import {
  getButton,
  LIST_FIELDS_BY_ROLE,
  pressButton,
  renderListDetail,
  typeText,
} from '@/testing/listDetail';

async function openTask(taskFields = {}, listFields = LIST_FIELDS_BY_ROLE.owner) {
  const context = await renderListDetail({
    ...listFields,
    tasks: [{ title: 'Pack', ...taskFields }],
  });
  await pressButton(/^Pack/);
  const [task] = context.list.tasks;
  return {
    ...context,
    task,
    getQueuedChanges: () => context.getQueuedArgs().map((args) => args.changes),
    emitChange: (fields) =>
      act(async () => context.realtime.emit('task:changed', buildTaskChange(context.list, fields))),
  };
}

it('writes nothing when saved unchanged', async () => {
  const { getQueuedChanges } = await openTask({ notes: 'Glasses first', dueDate: '2027-07-20' });

  await pressButton('Save');

  expect(getQueuedChanges()).toEqual([]);
});

it("writes only the edited field after another member's edit", async () => {
  const { task, emitChange, getQueuedChanges } = await openTask({ dueDate: '2027-06-05' });
  await typeText('Title', 'Pack the kitchen');
  await emitChange({ tasks: [{ ...task, dueDate: '2027-06-08' }] });

  await pressButton('Save');

  expect(getQueuedChanges()).toEqual([{ title: 'Pack the kitchen' }]);
});

it("shows another member's edit in an untouched field", async () => {
  const { task, emitChange } = await openTask({ dueDate: '2027-06-05' });

  await emitChange({ tasks: [{ ...task, dueDate: '2027-06-08' }] });

  expect(getButton('Change due date, Tue, Jun 8')).toBeOnTheScreen();
});

it.each([
  ['Today', { dueDate: '2027-06-01' }],
  ['Tomorrow', { dueDate: '2027-06-02' }],
  ['Remove due date', { dueDate: null }],
  ['Me', { assigneeId: MAYA.id }],
  ['Jonas', { assigneeId: null }],
])('saves the choice %s', async (buttonName, expectedChanges) => {
  const { getQueuedChanges } = await openTask({ dueDate: '2027-06-05', assigneeId: JONAS.id });
  await pressButton(buttonName);

  await pressButton('Save');

  expect(getQueuedChanges()).toEqual([expectedChanges]);
});

it('warns about a date after the deadline and still saves it', async () => {
  const { getQueuedChanges } = await openTask({}, { deadline: '2027-06-10' });
  await pressButton('Pick a date');
  await pressButton(/^June 14, 2027/);
  expect(screen.getByText("4 days after the list's deadline")).toBeOnTheScreen();

  await pressButton('Save');

  expect(getQueuedChanges()).toEqual([{ dueDate: '2027-06-14' }]);
});

it('finds an assignee among 250 members', async () => {
  const others = Array.from({ length: 248 }, () => buildMember(buildUser()));
  const tomas = buildMember(buildUser({ displayName: 'Tomás Braga', handle: 'braga' }));
  const members = [buildMember(MAYA, 'owner'), ...others, tomas];
  const { getQueuedChanges } = await openTask({}, { members });
  await pressButton('All 250 members');
  await typeText('Search members', 'tomas');
  await pressButton('Tomás Braga, @braga');

  await pressButton('Save');

  expect(getQueuedChanges()).toEqual([{ assigneeId: tomas.id }]);
});

it.each([
  ['Title', ' ', "This can't be empty."],
  ['Title', '🎉'.repeat(121), 'Use 120 characters or fewer.'],
  ['Notes', 'a'.repeat(5001), 'Use 5,000 characters or fewer.'],
])('refuses invalid text in %s inline (%#)', async (label, text, expectedError) => {
  const { getQueuedChanges } = await openTask();
  await typeText(label, text);

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
  expect(getQueuedChanges()).toEqual([]);
});

it('asks before discarding an edit', async () => {
  await openTask();
  await typeText('Notes', 'Glasses first');

  fireEvent.press(getButton('Dismiss'));

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('closes without asking once an edit is reverted', async () => {
  await openTask();
  await typeText('Notes', 'Glasses first');
  await typeText('Notes', '');

  await pressButton('Dismiss');

  expect(screen.queryByText('Edit task', { includeHiddenElements: true })).toBeNull();
});

it('stores a title pasted with a line break as one line', async () => {
  const { getQueuedChanges } = await openTask();
  await typeText('Title', 'Pack\nthe kitchen');

  await pressButton('Save');

  expect(getQueuedChanges()).toEqual([{ title: 'Pack the kitchen' }]);
});

it('keeps typed text when another member deletes the task', async () => {
  const { task, emitChange } = await openTask();
  await typeText('Notes', 'Glasses first');

  await emitChange({ deletedTaskIds: [task.id], taskCount: 0 });

  expect(screen.getByText('Someone just deleted this task.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Glasses first');
});

it('shows a non-member the notes without a form', async () => {
  await openTask({ notes: 'Glasses first' }, LIST_FIELDS_BY_ROLE.nonMember);

  expect(screen.getByText('Glasses first')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});
