import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';

import fc from 'fast-check';

import type { ListDetail } from '@/services/api/types';
import { createList, createTasks, previewDeadlineShift, selectList, updateList } from '@/store';
import { copyList } from '@/store/thunks/lists';
import { addCalendarDays, getDaysBetween, isDateInRange } from '@/utils/dates';

import { Phone } from './support/phone';
import { setUpServer } from './support/server';

const RUN_OPTIONS = { seed: 1, numRuns: 60 };

const TIME_ZONES = [
  'UTC',
  'America/Los_Angeles',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Pacific/Apia',
  'Pacific/Auckland',
  'Pacific/Kiritimati',
];

const BOUNDARY_DATES = [
  // Leap days, and a century year without one.
  ['2000-02-29', '2028-02-29', '2100-02-28'],
  // Year ends, with the days that Kiritimati and Apia skipped.
  ['1994-12-31', '2011-12-30', '2027-12-31'],
  // Daylight-saving changes in the time zones above.
  ['2027-03-14', '2027-04-04', '2027-09-05', '2027-09-26', '2027-10-03', '2027-11-07'],
].flat();

const dateArbitrary = fc
  .tuple(fc.constantFrom(...BOUNDARY_DATES), fc.integer({ min: -2, max: 2 }))
  .map(([date, offsetDays]) => addCalendarDays(date, offsetDays));

type Scenario = {
  timeZone: string;
  deadline: string;
  newDeadline: string;
  dueDates: (string | null)[];
};

function staysInRange({ deadline, newDeadline, dueDates }: Scenario): boolean {
  const deltaDays = getDaysBetween(deadline, newDeadline);
  return dueDates.every((date) => date === null || isDateInRange(addCalendarDays(date, deltaDays)));
}

const scenarioArbitrary = fc
  .record({
    timeZone: fc.constantFrom(...TIME_ZONES),
    deadline: dateArbitrary,
    newDeadline: dateArbitrary,
    dueDates: fc.array(fc.option(dateArbitrary), { minLength: 1, maxLength: 8 }),
  })
  .filter(staysInRange);

function getPreviewedDates(list: ListDetail, newDeadline: string): (string | null)[] {
  const { moves } = previewDeadlineShift(list, newDeadline);
  return list.tasks.map(
    (task) => moves.find((move) => move.task === task)?.newDueDate ?? task.dueDate,
  );
}

describe('a deadline shift', () => {
  const getServerUrl = setUpServer();
  let phone: Phone;
  before(async () => void (phone = await Phone.signIn(getServerUrl(), 'maya')));
  after(() => phone.stop());

  async function createDatedList({ timeZone, deadline, dueDates }: Omit<Scenario, 'newDeadline'>) {
    process.env.TZ = timeZone;
    const listId = phone.dispatch(
      createList({ title: 'Trip', description: null, deadline, visibility: 'private' }),
    );
    phone.dispatch(
      createTasks(
        listId,
        dueDates.map((dueDate) => ({ title: 'Task', dueDate })),
      ),
    );
    await phone.waitForEmptyQueue();
    const list = selectList(phone.state, listId);
    assert.ok(list);
    return list;
  }

  async function readDueDates(listId: string): Promise<(string | null)[]> {
    await phone.waitForEmptyQueue();
    const { tasks } = await phone.readServer<ListDetail>(`/lists/${listId}`);
    return tasks.map((task) => task.dueDate);
  }

  function checkProperty(check: (list: ListDetail, scenario: Scenario) => Promise<void>) {
    const property = fc.asyncProperty(scenarioArbitrary, async (scenario) =>
      check(await createDatedList(scenario), scenario),
    );
    return fc.assert(property, RUN_OPTIONS);
  }

  it('gives the server the dates of the preview', () =>
    checkProperty(async (list, { newDeadline }) => {
      phone.dispatch(updateList(list.id, { deadline: newDeadline }));

      assert.deepEqual(await readDueDates(list.id), getPreviewedDates(list, newDeadline));
    }));

  it('gives a copy the dates of the preview', () =>
    checkProperty(async (list, { newDeadline }) => {
      const id = crypto.randomUUID();
      await phone.dispatch(copyList(list.id, { id, deadline: newDeadline }));

      assert.deepEqual(await readDueDates(id), getPreviewedDates(list, newDeadline));
    }));

  it('is refused by the server when the preview leaves the date range', async () => {
    const dueDates = ['2199-12-31'];
    const list = await createDatedList({ timeZone: 'UTC', deadline: '2199-12-01', dueDates });

    const preview = phone.dispatch(updateList(list.id, { deadline: '2199-12-02' }));

    assert.equal(preview?.isOutOfRange, true);
    assert.deepEqual(await readDueDates(list.id), dueDates);
  });
});
