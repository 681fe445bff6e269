import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import type { Task } from '@/services/api/types';
import { compareStrings } from '@/utils/text';

import type { List, LoadStatus } from '../models';
import { applyToList, getListId, type Mutation } from '../mutations/registry';
import type { RootState } from '../types';
import { selectAppliedMutations, selectIsCreationQueued } from './queue';
import { selectIsOnline } from './session';

export type ListsTab = 'mine' | 'shared' | 'favorites';

const TAB_FILTERS: Record<ListsTab, (list: List) => boolean> = {
  mine: (list) => list.role === 'owner',
  shared: (list) => list.role === 'editor',
  favorites: (list) => list.isFavorite,
};

// Each step is memoized, so a new mutation costs one step and other lists keep their identity.
const applyStep = weakMapMemoize((mutation: Mutation, list: List | undefined) =>
  applyToList(list, mutation),
);

/** The view: confirmed lists with the queued mutations applied in order. */
const selectListsById = createSelector(
  [(state: RootState) => state.lists.byId, selectAppliedMutations],
  (confirmedLists, mutations) => {
    const lists = { ...confirmedLists };
    for (const mutation of mutations) {
      const listId = getListId(mutation);
      if (!listId) continue;
      const list = applyStep(mutation, lists[listId]);
      if (list) lists[listId] = list;
      else delete lists[listId];
    }
    return lists;
  },
);

/** Newest first. The order does not change when a list is edited. */
export const selectAllLists = createSelector([selectListsById], (lists) =>
  Object.values(lists).sort(
    (left, right) =>
      compareStrings(right.createdAt, left.createdAt) || compareStrings(left.id, right.id),
  ),
);

export const selectTabLists = createSelector(
  [selectAllLists, (_state: RootState, tab: ListsTab) => tab],
  (lists, tab) => lists.filter(TAB_FILTERS[tab]),
);

export function selectList(state: RootState, listId: string): List | undefined {
  return selectListsById(state)[listId];
}

export function selectTask(state: RootState, listId: string, taskId: string): Task | undefined {
  return selectList(state, listId)?.tasks.find((task) => task.id === taskId);
}

export function selectLibraryStatus(state: RootState): LoadStatus {
  const status = state.lists.libraryStatus;
  return status === 'ready' || selectIsOnline(state) ? status : 'offline';
}

export function selectListStatus(state: RootState, listId: string): LoadStatus {
  const list = selectList(state, listId);
  if (list?.isLoaded) return 'ready';
  if (!list && selectIsCreationQueued(state, listId)) return 'error';

  const loadError = state.lists.loadErrors[listId];
  const isRemovalQueued = !list && listId in state.lists.byId;
  if (isRemovalQueued || loadError === 'unavailable') return 'unavailable';
  return selectIsOnline(state) ? (loadError ?? 'loading') : 'offline';
}
