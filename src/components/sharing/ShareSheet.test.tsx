import { act, screen } from '@testing-library/react-native';

import { buildErrorResponse } from '@/testing/fakeApi';
import { buildPage, buildPerson, JONAS, PRIYA } from '@/testing/fixtures';
import { LIST_FIELDS_BY_ROLE, pressButton, renderListDetail, typeText } from '@/testing/listDetail';

const FOLLOWING_ROUTE = 'GET /users/maya/following';
const SEARCH_WAIT = { timeout: 10_000 };

async function openShareSheet(role = 'owner', options = {}) {
  const context = await renderListDetail(LIST_FIELDS_BY_ROLE[role], options);
  await pressButton('2 members');
  return context;
}

it('offers the followed people who are not members before anything is typed', async () => {
  const { api } = await openShareSheet();

  await act(async () => api.respond(FOLLOWING_ROUTE, buildPage([JONAS, PRIYA].map(buildPerson))));

  expect(await screen.findByRole('button', { name: 'Add Priya Shah' })).toBeOnTheScreen();
  expect(screen.getAllByText('Jonas Lind')).toHaveLength(1);
});

it('adds a person found by handle as an editor', async () => {
  const { api } = await openShareSheet();
  api.respond('GET /users', buildPage([buildPerson(PRIYA)]));
  await typeText('Search by handle', 'pri');
  await screen.findByText('Priya Shah', {}, SEARCH_WAIT);

  await pressButton('Add Priya Shah');

  expect(screen.getByText('@priya · Editor')).toBeOnTheScreen();
});

it.each([
  [buildPage([]), "Nobody's handle starts with “pri”."],
  [buildErrorResponse(500, 'internal_error'), "Couldn't search. Tap to try again."],
])('explains a search without results (%#)', async (reply, expectedText) => {
  const { api } = await openShareSheet();
  api.respond('GET /users', reply);

  await typeText('Search by handle', 'pri');

  expect(await screen.findByText(expectedText, {}, SEARCH_WAIT)).toBeOnTheScreen();
});

it('says that finding people needs a connection', async () => {
  await openShareSheet('owner', { isOnline: false });

  expect(screen.getByText('Finding people needs a connection.')).toBeOnTheScreen();
});

it('removes a member after a confirmation', async () => {
  const { getQueuedArgs } = await openShareSheet();
  await pressButton('Remove Jonas Lind');

  await pressButton('Remove');

  expect(getQueuedArgs()).toMatchObject([{ memberId: JONAS.id }]);
});

it('shows an editor the members without controls', async () => {
  await openShareSheet('editor');

  expect(screen.getByText('Maya Okafor (you)')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Search by handle')).toBeNull();
  expect(screen.queryByRole('button', { name: /^Remove/ })).toBeNull();
});
