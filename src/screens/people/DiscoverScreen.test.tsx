import { fireEvent, screen } from '@testing-library/react-native';

import type { FeedCard } from '@/services/api/types';
import { buildFeedCard, buildPage, buildPerson, buildTask, PRIYA } from '@/testing/fixtures';
import { renderTab } from '@/testing/renderScreen';
import { createTestStore } from '@/testing/testStore';

async function renderDiscover(cards: FeedCard[]) {
  const testStore = createTestStore();
  testStore.api.respond('GET /discover', buildPage(cards));
  return renderTab('Discover', testStore);
}

function typeSearch(text: string) {
  fireEvent.changeText(screen.getByLabelText('Search by handle or list title'), text);
}

it("shows a card's first tasks", async () => {
  await renderDiscover([buildFeedCard({ previewTasks: [buildTask({ title: 'Buy boots' })] })]);

  expect(await screen.findByText('Buy boots')).toBeOnTheScreen();
});

it('invites following when the feed is empty', async () => {
  await renderDiscover([]);

  expect(await screen.findByText('Follow people to see their lists')).toBeOnTheScreen();
});

it('says that the feed needs a connection when offline', async () => {
  await renderTab('Discover', createTestStore({ isOnline: false }));

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});

it.each([
  ['shared_lists', 2, 'Shares 2 lists with you'],
  ['follows_you', 1, 'Follows you'],
  ['followed_by_followees', 1, 'Followed by someone you follow'],
  ['public_lists', 4, '4 public lists'],
])('gives the reason %s for a suggestion', async (reason, count, expectedText) => {
  const { api } = await renderDiscover([]);

  api.respond('GET /me/suggestions', buildPage([{ ...buildPerson(PRIYA), reason, count }]));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('says that nothing matches a search', async () => {
  const { api } = await renderDiscover([]);
  api.respond('GET /users', buildPage([]));
  api.respond('GET /discover/search', buildPage([]));

  typeSearch('nobody');

  expect(await screen.findByText('Nothing found')).toBeOnTheScreen();
});

it('reveals the remaining matching people on request', async () => {
  const { api } = await renderDiscover([]);
  const people = [1, 2, 3, 4, 5].map((index) => buildPerson({ handle: `sam_${index}` }));
  api.respond('GET /users', buildPage(people));
  api.respond('GET /discover/search', buildPage([]));
  typeSearch('sam');
  const moreButton = await screen.findByRole('button', { name: 'Show more people' });
  expect(screen.queryByText('@sam_5')).not.toBeOnTheScreen();

  fireEvent.press(moreButton);

  expect(await screen.findByText('@sam_5')).toBeOnTheScreen();
});
