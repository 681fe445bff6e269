import { describeChange } from './describeChange';

test.each([
  ['createTasks', { tasks: [{}] }, 'Add “Pack”'],
  ['createTasks', { tasks: [{}, {}] }, 'Add 2 tasks, starting with “Pack”'],
  ['updateTask', { changes: { done: true } }, 'Tick “Pack”'],
  ['updateTask', { changes: { done: false } }, 'Untick “Pack”'],
  ['updateTask', { changes: { notes: 'Tape' } }, 'Edit “Pack”'],
  ['updateList', { changes: { deadline: null } }, 'Edit the list “Pack”'],
  [
    'updateList',
    { changes: { deadline: '2027-06-13' } },
    'Set the deadline of “Pack” to June 13, 2027',
  ],
  ['deleteTasks', { taskIds: ['task'] }, 'Delete 1 task from “Pack”'],
  ['setFavorite', { isFavorite: false }, 'Remove “Pack” from favorites'],
  ['setReaction', { value: -1 }, 'Give a thumbs down in “Pack”'],
  ['deleteList', {}, 'Delete the list “Pack”'],
])('%s with %j reads "%s"', (type, args, expected) => {
  expect(describeChange({ type, args, subject: 'Pack' })).toBe(expected);
});
