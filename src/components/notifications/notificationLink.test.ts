import { buildNotification, JONAS } from '@/testing/fixtures';

import { createNotificationLink } from './notificationLink';

it.each([
  ['share', 'list', { name: 'ListDetail', params: { listId: 'list' } }],
  ['due_change', 'list', { name: 'ListDetail', params: { listId: 'list' } }],
  ['reaction', 'list', { name: 'ListDetail', params: { listId: 'list' } }],
  ['reaction', 'comment', { name: 'Comments', params: { listId: 'list' } }],
  ['comment', 'comment', { name: 'Comments', params: { listId: 'list' } }],
  ['follow', 'user', { name: 'Profile', params: { userId: JONAS.id } }],
  ['chat', 'conversation', { name: 'ChatThread', params: { userId: JONAS.id } }],
] as const)('a %s notification about a %s targets %j', (type, targetType, expectedTarget) => {
  const notification = buildNotification({ type, targetType, payload: { listId: 'list' } });

  expect(createNotificationLink([notification]).target).toEqual(expectedTarget);
});

it('marks every task of folded due date edits', () => {
  const buildEdit = (taskId: string) =>
    buildNotification({ type: 'due_change', payload: { taskId, newDate: '2027-06-13' } });

  const { movedTasks } = createNotificationLink([buildEdit('van'), buildEdit('keys')]);

  expect(movedTasks).toEqual({ listId: 'list', taskIds: ['van', 'keys'], deltaDays: null });
});

it('marks no task when a first deadline was set', () => {
  const notification = buildNotification({
    type: 'due_change',
    payload: { newDate: '2027-06-13' },
  });

  expect(createNotificationLink([notification]).movedTasks).toBeNull();
});
