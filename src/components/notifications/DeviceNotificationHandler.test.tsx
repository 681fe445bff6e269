import { act, screen } from '@testing-library/react-native';

import { createFakeServices } from '@/testing/fakeServices';
import { buildNotification, buildProfile, JONAS } from '@/testing/fixtures';
import { renderScreen, renderTab } from '@/testing/renderScreen';
import { createTestStore, type TestStore } from '@/testing/testStore';

import { createNotificationLink } from './notificationLink';

const FOLLOW = buildNotification({ type: 'follow', targetType: 'user' });

async function receiveFollow({ realtime, services }: TestStore, shouldPush = true) {
  const show = jest.spyOn(services.deviceNotifications, 'show');
  await act(async () =>
    realtime.emit('notification:new', { notification: FOLLOW, shouldPush, unreadCount: 1 }),
  );
  return show;
}

it('shows a push as a device notification', async () => {
  const show = await receiveFollow(await renderTab('Lists'));

  expect(show).toHaveBeenCalledWith(
    expect.objectContaining({ title: 'New follower', body: 'Jonas Lind started following you' }),
  );
});

it('shows nothing for a notification that is not a push', async () => {
  const show = await receiveFollow(await renderTab('Lists'), false);

  expect(show).not.toHaveBeenCalled();
});

it('shows nothing while the target is on screen', async () => {
  const testStore = await renderScreen({ name: 'Profile', params: { userId: JONAS.id } });

  expect(await receiveFollow(testStore)).not.toHaveBeenCalled();
});

it("shows a push over another user's profile", async () => {
  const testStore = await renderScreen({ name: 'Profile', params: { userId: 'priya' } });

  expect(await receiveFollow(testStore)).toHaveBeenCalledTimes(1);
});

it('shows a push for the open target while the app is in the background', async () => {
  const testStore = await renderScreen({ name: 'Profile', params: { userId: JONAS.id } });
  act(() => testStore.services.setForeground(false));

  expect(await receiveFollow(testStore)).toHaveBeenCalledTimes(1);
});

it('opens the target of the tap that launched the app', async () => {
  const services = createFakeServices();
  services.deviceNotifications.subscribeToTaps = (listener) => {
    listener({ link: JSON.stringify(createNotificationLink([FOLLOW])) });
    return () => {};
  };
  const testStore = createTestStore({ services });
  testStore.api.respond(`GET /users/${JONAS.id}`, buildProfile(JONAS));

  await renderTab('Lists', testStore);

  expect(await screen.findByRole('heading', { name: 'Jonas Lind' })).toBeOnTheScreen();
});
