import type { NotificationType } from '@/services/api/types';
import { buildNotification, buildPerson, JONAS, PRIYA } from '@/testing/fixtures';

import { getDateChange, getReactionDirection, groupNotifications } from './notificationGroups';

const jonas = buildPerson(JONAS);
const priya = buildPerson(PRIYA);

function getGroupSizes(notifications: Parameters<typeof groupNotifications>[0]) {
  return groupNotifications(notifications).flatMap((day) => day.groups.map(({ length }) => length));
}

function buildReaction(actor: typeof jonas, reactionValue: 1 | -1) {
  return buildNotification({ type: 'reaction', actor, payload: { reactionValue } });
}

describe('groupNotifications', () => {
  it('starts a new day at local midnight', () => {
    const days = groupNotifications([
      buildNotification({ createdAt: new Date(2027, 5, 2, 0, 1).toISOString() }),
      buildNotification({ createdAt: new Date(2027, 5, 1, 23, 59).toISOString() }),
    ]);

    expect(days.map(({ date }) => date)).toEqual(['2027-06-02', '2027-06-01']);
  });

  it('folds similar notifications that others lie between', () => {
    const types: NotificationType[] = ['follow', 'reaction', 'follow', 'reaction', 'follow'];

    expect(getGroupSizes(types.map((type) => buildNotification({ type })))).toEqual([3, 2]);
  });

  it.each<[NotificationType, number[]]>([
    ['comment', [2]],
    ['reaction', [2]],
    ['follow', [1, 1]],
    ['chat', [1, 1]],
  ])('groups %s notifications from two people as %j', (type, expectedSizes) => {
    const notifications = [jonas, priya].map((actor) => buildNotification({ type, actor }));

    expect(getGroupSizes(notifications)).toEqual(expectedSizes);
  });

  it('keeps comments on different lists apart', () => {
    const notifications = ['move', 'groceries'].map((listId) =>
      buildNotification({ type: 'comment', payload: { listId } }),
    );

    expect(getGroupSizes(notifications)).toEqual([1, 1]);
  });

  it('keeps deadline changes apart', () => {
    const notifications = [1, 2].map(() => buildNotification({ type: 'due_change' }));

    expect(getGroupSizes(notifications)).toEqual([1, 1]);
  });

  it("folds one person's due date edits in a list", () => {
    const notifications = ['van', 'keys'].map((taskId) =>
      buildNotification({ type: 'due_change', payload: { taskId } }),
    );

    expect(getGroupSizes(notifications)).toEqual([2]);
  });
});

describe('getDateChange', () => {
  it('spans from the oldest date to the newest', () => {
    const change = getDateChange([
      buildNotification({ payload: { oldDate: '2027-06-11', newDate: '2027-06-13' } }),
      buildNotification({ payload: { oldDate: '2027-06-10', newDate: '2027-06-11' } }),
    ]);

    expect(change).toEqual({ oldDate: '2027-06-10', newDate: '2027-06-13', deltaDays: 3 });
  });
});

describe('getReactionDirection', () => {
  it("uses only a person's latest thumb", () => {
    expect(getReactionDirection([buildReaction(jonas, -1), buildReaction(jonas, 1)])).toBe('down');
  });

  it('is mixed when people disagree', () => {
    expect(getReactionDirection([buildReaction(jonas, -1), buildReaction(priya, 1)])).toBe('mixed');
  });
});
