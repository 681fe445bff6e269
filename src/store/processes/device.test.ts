import { selectNotificationPermission, selectToday } from '@/store';
import { advanceTime } from '@/testing/storeScenarios';
import { createTestStore } from '@/testing/testStore';

jest.useFakeTimers();

describe('returning to the foreground', () => {
  it('updates today, although no timer ran in the background', () => {
    jest.setSystemTime(new Date(2027, 5, 1, 19));
    const { store, services } = createTestStore();
    services.setForeground(false);
    jest.setSystemTime(new Date(2027, 5, 3, 8));

    services.setForeground(true);

    expect(selectToday(store.getState())).toBe('2027-06-03');
  });

  it('notices a permission granted in the system settings, and registers the push token', async () => {
    const { store, services, api } = createTestStore();
    services.setForeground(false);
    jest.spyOn(services.deviceNotifications, 'getPermission').mockResolvedValue('granted');

    services.setForeground(true);
    await advanceTime();

    expect(selectNotificationPermission(store.getState())).toBe('granted');
    expect(api.getRequests('PUT /me/push-token')).toHaveLength(1);
  });
});
