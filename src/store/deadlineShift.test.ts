import fc from 'fast-check';

import { buildList } from '@/testing/fixtures';
import { addCalendarDays, getDaysBetween } from '@/utils/dates';

import { previewDeadlineShift } from './deadlineShift';

const RUN_OPTIONS = { seed: 1 };
const dateArbitrary = fc
  .integer({ min: 0, max: 15_000 })
  .map((days) => addCalendarDays('2020-01-01', days));

function shiftDates(dueDates: string[], deadline: string, newDeadline: string): string[] {
  const list = buildList({ deadline, tasks: dueDates.map((dueDate) => ({ dueDate })) });
  const { moves } = previewDeadlineShift(list, newDeadline);
  return dueDates.map((dueDate, index) => moves[index]?.newDueDate ?? dueDate);
}

describe('previewDeadlineShift', () => {
  it('moves dated tasks, done ones too, and counts the undated', () => {
    const tasks = [{ dueDate: '2027-06-05', done: true }, { dueDate: '2027-06-08' }, {}];

    const shift = previewDeadlineShift(buildList({ deadline: '2027-06-10', tasks }), '2027-06-13');

    expect(shift).toMatchObject({
      kind: 'shift',
      deltaDays: 3,
      moves: [{ newDueDate: '2027-06-08' }, { newDueDate: '2027-06-11' }],
      undatedCount: 1,
      isOutOfRange: false,
    });
  });

  it.each([
    ['set', null, '2027-06-13'],
    ['clear', '2027-06-10', null],
    ['unchanged', '2027-06-10', '2027-06-10'],
  ])('moves nothing for the kind %s', (kind, deadline, newDeadline) => {
    const list = buildList({ deadline, tasks: [{ dueDate: '2027-06-05' }] });

    expect(previewDeadlineShift(list, newDeadline)).toMatchObject({ kind, moves: [] });
  });

  it.each([
    ['1970-01-01', '2027-06-09'],
    ['2199-12-31', '2027-06-11'],
  ])('flags %s being pushed out of range', (dueDate, newDeadline) => {
    const list = buildList({ deadline: '2027-06-10', tasks: [{ dueDate }] });

    expect(previewDeadlineShift(list, newDeadline).isOutOfRange).toBe(true);
  });

  it('keeps the gaps between tasks', () => {
    const property = fc.property(
      dateArbitrary,
      dateArbitrary,
      dateArbitrary,
      dateArbitrary,
      (first, second, deadline, newDeadline) => {
        const [movedFirst, movedSecond] = shiftDates([first, second], deadline, newDeadline);
        expect(getDaysBetween(movedFirst!, movedSecond!)).toBe(getDaysBetween(first, second));
      },
    );
    fc.assert(property, RUN_OPTIONS);
  });

  it('restores every date when shifted back', () => {
    const property = fc.property(
      fc.array(dateArbitrary),
      dateArbitrary,
      dateArbitrary,
      (dueDates, deadline, newDeadline) => {
        const movedDates = shiftDates(dueDates, deadline, newDeadline);
        expect(shiftDates(movedDates, newDeadline, deadline)).toEqual(dueDates);
      },
    );
    fc.assert(property, RUN_OPTIONS);
  });
});
