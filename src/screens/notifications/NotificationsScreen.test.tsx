import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Notification } from '@/services/api/types';
import { buildErrorResponse } from '@/testing/fakeApi';
import { buildNotification, buildPage } from '@/testing/fixtures';
import { renderTab } from '@/testing/renderScreen';
import { createTestStore } from '@/testing/testStore';

async function renderNotifications(notifications: Notification[]) {
  const testStore = createTestStore({ today: '2027-06-02' });
  const unreadCount = notifications.filter(({ readAt }) => readAt === null).length;
  testStore.api.respond('GET /notifications', { ...buildPage(notifications), unreadCount });
  return renderTab('Notifications', testStore);
}

it('explains an empty feed', async () => {
  await renderNotifications([]);

  expect(await screen.findByText('Nothing new yet')).toBeOnTheScreen();
});

it('offers Retry when the feed fails to load', async () => {
  const { api } = await renderTab('Notifications');

  api.respond('GET /notifications', buildErrorResponse(500, 'internal_error'));

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('heads each day with its name', async () => {
  const createdAt = new Date(2027, 5, 1, 12).toISOString();
  await renderNotifications([buildNotification({ createdAt })]);

  expect(await screen.findByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
});

it('marks all notifications of a folded row read when it is opened', async () => {
  const follows = [buildNotification({ type: 'follow' }), buildNotification({ type: 'follow' })];
  const { api } = await renderNotifications(follows);

  fireEvent.press(await screen.findByRole('button', { name: /started following you/ }));

  await waitFor(() =>
    expect(api.getRequests('POST /notifications/read')).toMatchObject([
      { body: { ids: follows.map(({ id }) => id) } },
    ]),
  );
});

it('shows rows as read before the server confirms Mark all read', async () => {
  await renderNotifications([buildNotification({ type: 'follow' })]);

  fireEvent.press(await screen.findByRole('button', { name: 'Mark all read' }));

  expect(await screen.findByRole('button', { name: /^Jonas Lind started/ })).toBeOnTheScreen();
});

it('shows rows as unread again when Mark all read fails', async () => {
  const { api } = await renderNotifications([buildNotification({ type: 'follow' })]);
  fireEvent.press(await screen.findByRole('button', { name: 'Mark all read' }));
  await screen.findByRole('button', { name: /^Jonas Lind started/ });

  await act(async () =>
    api.respond('POST /notifications/read', buildErrorResponse(500, 'internal_error')),
  );

  expect(await screen.findByRole('button', { name: /^Unread, Jonas Lind/ })).toBeOnTheScreen();
});

it('loads the next page when the end was reached during a refetch', async () => {
  const notifications = Array.from({ length: 100 }, () =>
    buildNotification({ type: 'due_change' }),
  );
  const firstPage = { ...buildPage(notifications, 'next'), unreadCount: 100 };
  const { api, realtime } = await renderTab('Notifications');
  api.respond('GET /notifications', firstPage);
  const [row] = await screen.findAllByText('Jonas Lind');
  api.hold('GET /notifications');
  await act(async () => realtime.emit('notification:read', { unreadCount: 0 }));
  await waitFor(() =>
    expect(screen.queryByRole('button', { name: 'Mark all read' })).not.toBeOnTheScreen(),
  );
  fireEvent(row, 'endReached');

  api.respond('GET /notifications', ({ params }) =>
    params.cursor ? { ...buildPage([]), unreadCount: 100 } : firstPage,
  );

  await waitFor(() =>
    expect(api.getRequests('GET /notifications').map(({ params }) => params.cursor)).toContain(
      'next',
    ),
  );
});
