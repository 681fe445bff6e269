import { buildList } from '@/testing/fixtures';

import { getDefaultCopyDeadline, getDuplicateTitle } from './copyDefaults';

test.each([
  ['stays empty', null, '2027-05-01', null],
  ['is kept for a future plan', '2027-06-10', '2027-06-05', '2027-06-10'],
  ['lets a past plan start today', '2027-05-10', '2027-05-03', '2027-06-08'],
  ['is today for a past plan with no dated task', '2027-05-10', null, '2027-06-01'],
  ['is kept when postponing would leave the range', '2199-12-31', '2027-05-01', '2199-12-31'],
])("a copy's default deadline %s", (_name, deadline, dueDate, expected) => {
  const list = buildList({ deadline, tasks: [{ dueDate }] });

  expect(getDefaultCopyDeadline(list, '2027-06-01')).toBe(expected);
});

test.each([
  ['is marked as a copy', 'Groceries', 'Groceries (copy)'],
  ['is unchanged when the mark does not fit', 'a'.repeat(80), 'a'.repeat(80)],
])("a duplicate's title %s", (_name, title, expected) => {
  expect(getDuplicateTitle(title)).toBe(expected);
});
