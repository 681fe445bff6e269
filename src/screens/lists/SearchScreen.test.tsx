import { screen, userEvent } from '@testing-library/react-native';

import { buildList, buildMember, JONAS } from '@/testing/fixtures';
import { renderScreen } from '@/testing/renderScreen';
import { createTestStore } from '@/testing/testStore';

async function searchFor(query, list) {
  await renderScreen({ name: 'Search' }, createTestStore({ lists: [list] }));
  await userEvent.paste(screen.getByLabelText('Search lists and tasks'), query);
}

test('finds a list by its title', async () => {
  await searchFor('lisbon', buildList());

  expect(screen.getByRole('button', { name: /^Move to Lisbon/ })).toBeOnTheScreen();
});

test('finds a task whatever its case and accents', async () => {
  await searchFor(' CAFE ', buildList({ tasks: [{ title: 'Café au lait' }, { title: 'Tea' }] }));

  expect(screen.getByRole('checkbox')).toHaveAccessibleName('Café au lait');
});

test('shows the part of the notes that matched', async () => {
  const notes = 'Ask at the desk on the\nsecond floor for the passport form';

  await searchFor('passport', buildList({ tasks: [{ notes }] }));

  expect(screen.getByText('…floor for the passport form')).toBeOnTheScreen();
});

test("a favorite's task cannot be ticked by a non-member", async () => {
  const members = [buildMember(JONAS, 'owner')];
  const list = buildList({ members, visibility: 'public', isFavorite: true, tasks: [{}] });

  await searchFor('kitchen', list);

  expect(screen.getByRole('checkbox')).toBeDisabled();
});

test('says when nothing matches', async () => {
  await searchFor('zebra', buildList());

  expect(screen.getByText('Nothing found')).toBeOnTheScreen();
});
