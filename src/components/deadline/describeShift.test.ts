import { buildTask } from '@/testing/fixtures';

import { describeRecipients, getMoveWarnings } from './describeShift';

test.each([
  [[], null],
  [['Jonas Lind'], 'Jonas will be notified'],
  [['Jonas Lind', 'Priya'], 'Jonas and Priya will be notified'],
  [['Jonas', 'Priya', 'Aiko'], 'Jonas, Priya and 1 other will be notified'],
  [['Jonas', 'Priya', 'Aiko', 'Sam'], 'Jonas, Priya and 2 others will be notified'],
])('the recipients %j read "%s"', (displayNames, expected) => {
  expect(describeRecipients(displayNames)).toBe(expected);
});

test.each([
  ['2027-05-31', false, ['past']],
  ['2027-06-01', false, []],
  ['2027-06-10', false, []],
  ['2027-06-11', false, ['afterDeadline']],
  ['2027-05-31', true, []],
])('a task that moves to %s (done: %s) has the warnings %j', (newDueDate, done, expected) => {
  const move = { task: buildTask({ done }), oldDueDate: '2027-06-05', newDueDate };

  expect(getMoveWarnings(move, '2027-06-10', '2027-06-01')).toEqual(expected);
});
