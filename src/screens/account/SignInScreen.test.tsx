import { screen, userEvent } from '@testing-library/react-native';

import { buildErrorResponse } from '@/testing/fakeApi';
import { MAYA } from '@/testing/fixtures';
import { renderScreen } from '@/testing/renderScreen';
import { createTestStore } from '@/testing/testStore';

const renderSignIn = () => renderScreen({ name: 'SignIn' }, createTestStore({ user: null }));
const pressContinue = () =>
  userEvent.press(screen.getByRole('button', { name: 'Continue with Google' }));

test('sends a first-time user to Profile Setup', async () => {
  const { api } = await renderSignIn();
  api.respond('POST /auth/google', { token: 'token', user: { ...MAYA, handle: null } });

  await pressContinue();

  expect(await screen.findByText('Set up your profile')).toBeOnTheScreen();
});

test('sends a returning user to Lists', async () => {
  const { api } = await renderSignIn();
  api.respond('POST /auth/google', { token: 'token', user: MAYA });

  await pressContinue();

  expect(await screen.findByRole('tab', { name: 'Lists', selected: true })).toBeOnTheScreen();
});

test('shows no error when the user cancels', async () => {
  const { services } = await renderSignIn();
  jest.spyOn(services.signIn, 'requestCredential').mockResolvedValue(null);

  await pressContinue();

  expect(screen.getByRole('button', { name: 'Continue with Google' })).toBeEnabled();
  expect(screen.queryByText(/Couldn't sign in/)).toBeNull();
});

test('shows a toast when Google refuses', async () => {
  const { services } = await renderSignIn();
  jest.spyOn(services.signIn, 'requestCredential').mockRejectedValue(new Error('access_denied'));

  await pressContinue();

  expect(await screen.findByText(/Couldn't sign in/)).toBeOnTheScreen();
});

test('shows a toast when the server rejects the token', async () => {
  const { api } = await renderSignIn();
  api.respond('POST /auth/google', buildErrorResponse(401, 'unauthorized'));

  await pressContinue();

  expect(await screen.findByText(/Couldn't sign in/)).toBeOnTheScreen();
});
