import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';

import type { Task } from '@/services/api/types';
import { normalizeForSearch } from '@/utils/text';

import { isInLibrary } from '../listUpdates';
import type { List } from '../models';
import type { RootState } from '../types';
import { selectAllLists } from './lists';

export type TaskMatch = {
  task: Task;
  listTitle: string;
  /** The title alone does not contain every word of the query. */
  isNotesMatch: boolean;
};

export type SearchResults = { lists: List[]; tasks: TaskMatch[] };

const NO_RESULTS: SearchResults = { lists: [], tasks: [] };

const getTaskText = weakMapMemoize((task: Task) => {
  const title = normalizeForSearch(task.title);
  return { title, all: task.notes ? `${title} ${normalizeForSearch(task.notes)}` : title };
});

const getListText = weakMapMemoize((list: List) =>
  normalizeForSearch(`${list.title} ${list.description ?? ''}`),
);

/** Finds the library's lists and tasks that contain every word of `query`. Open tasks come first. */
export const selectSearchResults = createSelector(
  [selectAllLists, (_state: RootState, query: string) => query],
  (allLists, query): SearchResults => {
    const words = normalizeForSearch(query).split(/\s+/).filter(Boolean);
    if (words.length === 0) return NO_RESULTS;
    const isMatch = (text: string): boolean => words.every((word) => text.includes(word));

    const lists = allLists.filter(isInLibrary);
    const openMatches: TaskMatch[] = [];
    const doneMatches: TaskMatch[] = [];
    for (const list of lists) {
      for (const task of list.tasks) {
        const text = getTaskText(task);
        if (!isMatch(text.all)) continue;
        const match = { task, listTitle: list.title, isNotesMatch: !isMatch(text.title) };
        (task.done ? doneMatches : openMatches).push(match);
      }
    }
    return {
      lists: lists.filter((list) => isMatch(getListText(list))),
      tasks: [...openMatches, ...doneMatches],
    };
  },
  // The default would keep the results of every query typed.
  { memoize: lruMemoize, argsMemoize: lruMemoize },
);
