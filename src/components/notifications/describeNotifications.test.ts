import type { NotificationPayload } from '@/services/api/types';
import { buildNotification, buildPerson, PRIYA } from '@/testing/fixtures';

import { describeNotifications } from './describeNotifications';

const TODAY = '2027-06-01';
const MOVED = { oldDate: '2027-06-10', newDate: '2027-06-13' };
const TASK = { taskId: 'van', taskTitle: 'Book the van' };

function buildListNotification(fields: NonNullable<Parameters<typeof buildNotification>[0]>) {
  return buildNotification({ ...fields, payload: { listTitle: 'Lisbon', ...fields.payload } });
}

it.each<[Parameters<typeof buildListNotification>[0], string]>([
  [{ type: 'share' }, 'shared Lisbon with you'],
  [{ type: 'follow' }, 'started following you'],
  [{ type: 'comment', payload: { excerpt: 'Ten\nboxes' } }, 'commented on Lisbon: “Ten boxes”'],
  [{ type: 'chat', payload: { excerpt: 'Hello' } }, 'sent you a message: “Hello”'],
  [{ type: 'reaction', payload: { reactionValue: 1 } }, 'gave Lisbon a thumbs up'],
  [
    { type: 'reaction', targetType: 'comment', payload: { reactionValue: -1 } },
    'gave your comment on Lisbon a thumbs down',
  ],
])('describes %j', (fields, expectedText) => {
  const { text } = describeNotifications([buildListNotification(fields)], TODAY);

  expect(text).toBe(`Jonas Lind ${expectedText}`);
});

it.each<[Partial<NotificationPayload>, string]>([
  [
    { ...MOVED, movedTaskCount: 5, ownTaskCount: 2 },
    'moved the deadline of Lisbon · Jun 10 → Jun 13 · 5 tasks · 2 yours',
  ],
  [
    { ...MOVED, movedTaskCount: 1, ownTaskCount: 0 },
    'moved the deadline of Lisbon · Jun 10 → Jun 13 · 1 task',
  ],
  [{ newDate: '2027-06-13' }, 'set a deadline for Lisbon · Jun 13'],
  [{ oldDate: '2027-06-10' }, 'removed the deadline of Lisbon · Was Jun 10'],
  [{ ...TASK, ...MOVED }, 'moved Book the van in Lisbon · Jun 10 → Jun 13'],
  [{ ...TASK, newDate: '2027-06-13' }, 'set a due date for Book the van in Lisbon · Jun 13'],
])('describes the date change %j', (payload, expectedText) => {
  const notification = buildListNotification({ type: 'due_change', payload });

  expect(describeNotifications([notification], TODAY).text).toBe(`Jonas Lind ${expectedText}`);
});

it('counts each other person in a group once', () => {
  const buildComment = (actor = buildPerson(PRIYA)) =>
    buildListNotification({ type: 'comment', actor, payload: { excerpt: 'Yes' } });

  const { text } = describeNotifications(
    [buildComment(buildPerson()), buildComment(), buildComment()],
    TODAY,
  );

  expect(text).toBe('Sam Reed and 1 other commented on Lisbon: “Yes” · 3 comments');
});

it.each(['<b>x</b>', '{actors}', '{{count}}', '$t(common.back)'])(
  'keeps the title %s as typed',
  (listTitle) => {
    const { segments } = describeNotifications(
      [buildNotification({ payload: { listTitle } })],
      TODAY,
    );

    expect(segments).toContainEqual({ text: listTitle, isEmphasized: true });
  },
);
