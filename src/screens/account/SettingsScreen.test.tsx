import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { sendMessage } from '@/store';
import { buildErrorResponse, NO_RESPONSE } from '@/testing/fakeApi';
import { createFakeServices } from '@/testing/fakeServices';
import { JONAS } from '@/testing/fixtures';
import { renderScreen } from '@/testing/renderScreen';
import { createTestStore } from '@/testing/testStore';

const ALL_ON = {
  share: true,
  comment: true,
  dueChange: true,
  follow: true,
  reaction: true,
  chat: true,
};

function renderSettings(options = {}) {
  const testStore = createTestStore(options);
  testStore.api.respond('GET /me/notification-prefs', ALL_ON);
  return renderScreen({ name: 'Settings' }, testStore);
}

const pressButton = (name) => userEvent.press(screen.getByRole('button', { name }));

describe('notifications', () => {
  test('saves only the toggled preference', async () => {
    const { api } = await renderSettings();
    const commentSwitch = await screen.findByRole('switch', { name: 'Comments' });

    await userEvent.press(commentSwitch);

    expect(api.getRequests('PATCH /me/notification-prefs')[0].body).toEqual({ comment: false });
  });

  test('removes the system settings hint when permission is granted in the background', async () => {
    const services = createFakeServices();
    const getPermission = jest
      .spyOn(services.deviceNotifications, 'getPermission')
      .mockResolvedValue('denied');
    await renderSettings({ services });
    await screen.findByText('Enable in system settings');

    act(() => services.setForeground(false));
    getPermission.mockResolvedValue('granted');
    await act(async () => services.setForeground(true));

    expect(screen.queryByText('Enable in system settings')).toBeNull();
  });

  test('says that the toggles need a connection while offline', async () => {
    await renderSettings({ isOnline: false });

    expect(screen.getByText('Changing these needs a connection.')).toBeOnTheScreen();
  });
});

test('opens a link that the operator configured', async () => {
  const services = createFakeServices();
  services.operatorLinks.privacyUrl = 'https://duely.example/privacy';
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderSettings({ services });

  await pressButton('Privacy policy');

  expect(openUrl).toHaveBeenCalledWith('https://duely.example/privacy');
});

test('warns of unsent changes before signing out', async () => {
  const { store } = await renderSettings({ isOnline: false });
  act(() => void store.dispatch(sendMessage(JONAS, 'On my way')));

  await pressButton('Sign out');

  expect(screen.getByText('1 change is still waiting to sync')).toBeOnTheScreen();
});

describe('account deletion', () => {
  async function openSheetAndType(text) {
    await pressButton('Delete account');
    fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), text);
  }

  test('says how many lists go and how many people lose one', async () => {
    const { api } = await renderSettings();
    api.respond('GET /me/deletion-summary', { listCount: 4, affectedUserCount: 2 });

    await pressButton('Delete account');

    expect(await screen.findByText(/4 lists.*2 people will lose/)).toBeOnTheScreen();
  });

  test.each(['', 'DELET', 'delete'])('stays disabled for the text %j', async (text) => {
    await renderSettings();

    await openSheetAndType(text);

    expect(screen.getByRole('button', { name: 'Delete account' })).toBeDisabled();
  });

  test.each([
    [buildErrorResponse(500, 'internal_error'), "That didn't work. Nothing was deleted."],
    [NO_RESPONSE, "We didn't hear back. Retry to finish deleting."],
  ])('offers Retry after failure %#', async (reply, expectedMessage) => {
    const { api } = await renderSettings();
    api.respond('DELETE /me', reply);
    await openSheetAndType('DELETE ');

    await pressButton('Delete account');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
  });
});
