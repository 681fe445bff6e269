import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { createStore, previewDeadlineShift, selectToday } from '@/store';
import { createFakeServices } from '@/testing/fakeServices';
import { buildList } from '@/testing/fixtures';
import { parseCalendarDate, toCalendarDate } from '@/utils/dates';

// These run outside Jest, whose sandbox ignores changes to `process.env.TZ`.

const HOUR_MS = 3_600_000;

describe('time zones', () => {
  for (const timeZone of ['America/Los_Angeles', 'UTC', 'Pacific/Kiritimati']) {
    it(`shows a due date as the same day in ${timeZone}`, () => {
      process.env.TZ = timeZone;

      const date = parseCalendarDate('2027-07-20');

      assert.equal(date.toDateString(), 'Tue Jul 20 2027');
      assert.equal(toCalendarDate(date), '2027-07-20');
    });
  }

  it('counts a 23-hour day as one day', () => {
    process.env.TZ = 'Pacific/Auckland';
    const list = buildList({ deadline: '2027-09-26', tasks: [{ dueDate: '2027-09-25' }] });

    const { deltaDays, moves } = previewDeadlineShift(list, '2027-09-27');

    assert.deepEqual([deltaDays, moves[0]?.newDueDate], [1, '2027-09-26']);
  });

  it('changes today at local midnight', (context) => {
    process.env.TZ = 'America/Los_Angeles';
    context.mock.timers.enable({
      apis: ['Date', 'setTimeout'],
      now: Date.parse('2027-06-01T19:00:00-07:00'),
    });
    const store = createStore(createFakeServices());
    context.after(store.start());

    context.mock.timers.tick(5 * HOUR_MS - 1);
    assert.equal(selectToday(store.getState()), '2027-06-01');
    context.mock.timers.tick(1);
    assert.equal(selectToday(store.getState()), '2027-06-02');
  });
});
