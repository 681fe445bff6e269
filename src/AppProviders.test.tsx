import { render, screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';

import { AppProviders } from './AppProviders';
import { createTestStore } from './testing/testStore';

function renderFailingScreen() {
  const fault = { isActive: true };
  function FailingScreen() {
    if (fault.isActive) throw new Error('injected render error');
    return <Text>Recovered</Text>;
  }
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const { store, services } = createTestStore();
  render(
    <AppProviders services={services} store={store}>
      <FailingScreen />
    </AppProviders>,
  );
  return fault;
}

test('shows the recovery screen after a render error', () => {
  renderFailingScreen();

  expect(screen.getByText('Your lists and unsent changes are safe.')).toBeOnTheScreen();
});

test('renders the screens again from the recovery screen', async () => {
  renderFailingScreen().isActive = false;

  await userEvent.press(screen.getByRole('button', { name: 'Reopen Duely' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
