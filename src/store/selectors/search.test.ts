import { createTasks, selectSearchResults } from '@/store';
import { buildList } from '@/testing/fixtures';
import { createTestStore } from '@/testing/testStore';

const LIST = buildList({
  title: 'Café crawl',
  tasks: [
    { title: 'Buy coffee beans', done: true },
    { title: 'Grind coffee', notes: 'Fine, for espresso' },
    { title: 'Молоко' },
  ],
});

function search(query: string) {
  return selectSearchResults(createTestStore({ lists: [LIST] }).store.getState(), query);
}

describe('selectSearchResults', () => {
  it.each([
    ['COFFEE', ['Grind coffee', 'Buy coffee beans']],
    [' beans  buy ', ['Buy coffee beans']],
    ['молоко', ['Молоко']],
    ['.*', []],
    ['  ', []],
  ])('finds for "%s" the tasks %j', (query, expectedTitles) => {
    expect(search(query).tasks.map(({ task }) => task.title)).toEqual(expectedTitles);
  });

  it('finds a list whatever the accents', () => {
    expect(search('cafe').lists).toMatchObject([{ id: LIST.id }]);
  });

  it('says when the match is in the notes', () => {
    expect(search('espresso').tasks).toMatchObject([{ isNotesMatch: true }]);
  });

  it('finds a task that is still queued', () => {
    const { store } = createTestStore({ lists: [LIST], isOnline: false });

    store.dispatch(createTasks(LIST.id, [{ title: 'Sugar' }]));

    expect(selectSearchResults(store.getState(), 'sugar').tasks).toHaveLength(1);
  });
});
