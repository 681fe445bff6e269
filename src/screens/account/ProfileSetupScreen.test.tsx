import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildErrorResponse } from '@/testing/fakeApi';
import { MAYA } from '@/testing/fixtures';
import { renderScreen } from '@/testing/renderScreen';
import { createTestStore } from '@/testing/testStore';

const renderProfileSetup = () =>
  renderScreen({ name: 'ProfileSetup' }, createTestStore({ user: { ...MAYA, handle: null } }));

async function submitHandle(handle) {
  fireEvent.changeText(screen.getByLabelText('Handle'), handle);
  await userEvent.press(screen.getByRole('button', { name: 'Continue' }));
}

test('prefills the display name from Google', async () => {
  await renderProfileSetup();

  expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Maya Okafor');
});

test.each([
  ['', "This can't be empty."],
  ['ab', 'Use at least 3 characters.'],
  ['a'.repeat(21), 'Use 20 characters or fewer.'],
  ['maya okafor', 'Use only letters a–z, digits and underscores.'],
])('shows an inline error for the handle %j', async (handle, expectedError) => {
  await renderProfileSetup();

  await submitHandle(handle);

  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
});

test('saves a handle typed with @, capitals and spaces in its stored form', async () => {
  const { api } = await renderProfileSetup();

  await submitHandle(' @Maya_1 ');

  await waitFor(() => expect(api.getRequests('PATCH /me')[0].body.handle).toBe('maya_1'));
});

test('fills in a suggestion offered for a taken handle', async () => {
  const { api } = await renderProfileSetup();
  api.respond('GET /handles/maya', { isAvailable: false, suggestions: ['maya_okafor'] });
  fireEvent.changeText(screen.getByLabelText('Handle'), 'maya');

  await userEvent.press(await screen.findByRole('button', { name: '@maya_okafor' }));

  expect(screen.getByLabelText('Handle')).toHaveDisplayValue('maya_okafor');
});

test('shows a conflict from the server under the handle', async () => {
  const { api } = await renderProfileSetup();
  api.respond('PATCH /me', buildErrorResponse(409, 'conflict', { handle: 'taken' }));

  await submitHandle('maya');

  expect(await screen.findByText('That handle is taken.')).toBeOnTheScreen();
});

test('asks for notification permission after saving', async () => {
  const { api, services } = await renderProfileSetup();
  const requestPermission = jest.spyOn(services.deviceNotifications, 'requestPermission');
  api.respond('PATCH /me', MAYA);

  await submitHandle('maya');

  await waitFor(() => expect(requestPermission).toHaveBeenCalledTimes(1));
});
