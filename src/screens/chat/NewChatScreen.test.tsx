import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { buildPage, buildPerson, buildProfile, JONAS, MAYA } from '@/testing/fixtures';
import { renderScreen } from '@/testing/renderScreen';
import { createTestStore } from '@/testing/testStore';

function renderNewChat({ following = [], searchResults = [] } = {}) {
  const testStore = createTestStore();
  testStore.api.respond(`GET /users/${MAYA.id}/following`, buildPage(following.map(buildPerson)));
  testStore.api.respond('GET /users', buildPage(searchResults.map(buildPerson)));
  testStore.api.respond(`GET /users/${JONAS.id}`, buildProfile(JONAS));
  return renderScreen({ name: 'NewChat' }, testStore);
}

test('asks for a search when the user follows nobody', async () => {
  await renderNewChat();

  expect(await screen.findByText('Who do you want to message?')).toBeOnTheScreen();
});

test('opens a thread with a followed user', async () => {
  await renderNewChat({ following: [JONAS] });

  await userEvent.press(await screen.findByRole('button', { name: 'Jonas Lind, @jonas' }));

  expect(await screen.findByText('Say hello to Jonas Lind')).toBeOnTheScreen();
});

test('leaves the user out of the search results', async () => {
  await renderNewChat({ searchResults: [MAYA] });

  fireEvent.changeText(screen.getByLabelText('Search by handle'), 'maya');

  expect(await screen.findByText('Nobody found')).toBeOnTheScreen();
});
