import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';

import type { ListDetail, ListSummary, TaskChange } from '@/services/api/types';

import { mutationConfirmed, mutationsDropped } from '../actions';
import {
  applyTaskChange,
  mergeListDetail,
  mergeListSummary,
  mergeMemberProfiles,
} from '../listUpdates';
import type { List } from '../models';
import type { MutationResult } from '../mutations/definition';
import { applyToList, getListId, type Mutation } from '../mutations/registry';
import { userReceived } from './session';

const MAX_VIEWED_LIST_COUNT = 20;

type UnversionedFields = Pick<List, 'upCount' | 'downCount' | 'myReaction' | 'commentCount'>;

export type ListsState = {
  /** Server-confirmed lists: the user's own, those opened, and the summaries of feed cards. */
  byId: Record<string, List>;
  loadErrors: Record<string, 'error' | 'unavailable'>;
  libraryStatus: 'loading' | 'ready' | 'error';
  /** Recently opened lists outside the user's library, newest first. They are kept offline too. */
  viewedIds: string[];
  /** One entry for each mounted screen that shows a list. */
  openIds: string[];
  /** One entry for each mounted screen or feed card that needs a list's events. */
  roomIds: string[];
};

const initialState: ListsState = {
  byId: {},
  loadErrors: {},
  libraryStatus: 'loading',
  viewedIds: [],
  openIds: [],
  roomIds: [],
};

/** Reads past the Immer draft, which would otherwise create a proxy for each of 5,000 tasks. */
function getCachedList(state: ListsState, listId: string): List | undefined {
  return original(state)?.byId[listId];
}

function evictList(state: ListsState, listId: string): void {
  delete state.byId[listId];
  state.loadErrors[listId] = 'unavailable';
  if (state.viewedIds.includes(listId)) {
    state.viewedIds = state.viewedIds.filter((id) => id !== listId);
  }
}

function removeOnce(ids: string[], id: string): void {
  const index = ids.indexOf(id);
  if (index !== -1) ids.splice(index, 1);
}

function getConfirmedList(
  cached: List | undefined,
  mutation: Mutation,
  result: MutationResult,
): List | undefined {
  switch (result.kind) {
    case 'list': {
      // A late response must neither undo a newer version nor bring back an evicted list.
      const isCurrent = cached
        ? result.list.version >= cached.version
        : mutation.type === 'createList';
      return isCurrent ? mergeListDetail(cached, result.list) : cached;
    }
    case 'tasks':
      return cached && applyTaskChange(cached, result.change);
    case 'applied':
      return applyToList(cached, mutation);
    default:
      return cached;
  }
}

export const listsSlice = createSlice({
  name: 'lists',
  initialState,
  reducers: {
    listReceived(state, { payload: list }: PayloadAction<ListDetail>) {
      state.byId[list.id] = mergeListDetail(getCachedList(state, list.id), list);
      delete state.loadErrors[list.id];
    },
    summariesReceived(state, { payload: summaries }: PayloadAction<ListSummary[]>) {
      for (const summary of summaries) {
        state.byId[summary.id] = mergeListSummary(getCachedList(state, summary.id), summary);
        if (state.loadErrors[summary.id] === 'unavailable') delete state.loadErrors[summary.id];
      }
    },
    taskChangeReceived(state, { payload: change }: PayloadAction<TaskChange>) {
      const cached = getCachedList(state, change.listId);
      if (cached) state.byId[change.listId] = applyTaskChange(cached, change);
    },
    listCountsReceived(
      state,
      { payload }: PayloadAction<{ listId: string; fields: Partial<UnversionedFields> }>,
    ) {
      const list = state.byId[payload.listId];
      if (list) Object.assign(list, payload.fields);
    },
    listEvicted: (state, { payload: listId }: PayloadAction<string>) => evictList(state, listId),
    listFetchStarted(state, { payload: listId }: PayloadAction<string>) {
      if (state.loadErrors[listId] === 'error') delete state.loadErrors[listId];
    },
    listFetchFailed(state, { payload: listId }: PayloadAction<string>) {
      state.loadErrors[listId] ??= 'error';
    },
    libraryStatusChanged(state, { payload }: PayloadAction<ListsState['libraryStatus']>) {
      // Once the library is known, the cached copy is shown whatever happens to a refresh.
      if (state.libraryStatus !== 'ready') state.libraryStatus = payload;
    },
    listOpened(state, { payload: listId }: PayloadAction<string>) {
      state.openIds.push(listId);
    },
    listClosed(state, { payload: listId }: PayloadAction<string>) {
      removeOnce(state.openIds, listId);
    },
    roomJoined(state, { payload: listId }: PayloadAction<string>) {
      state.roomIds.push(listId);
    },
    roomLeft(state, { payload: listId }: PayloadAction<string>) {
      removeOnce(state.roomIds, listId);
    },
    listViewed(state, { payload: listId }: PayloadAction<string>) {
      const otherIds = state.viewedIds.filter((id) => id !== listId);
      state.viewedIds = [listId, ...otherIds].slice(0, MAX_VIEWED_LIST_COUNT);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(userReceived, (state, { payload: user }) => {
        for (const list of Object.values(original(state)?.byId ?? {})) {
          state.byId[list.id] = mergeMemberProfiles(list, [user]);
        }
      })
      .addCase(mutationConfirmed, (state, { payload: { mutation, result } }) => {
        const listId = getListId(mutation);
        if (!listId) return;
        const cached = getCachedList(state, listId);
        const list = getConfirmedList(cached, mutation, result);
        if (list) state.byId[listId] = list;
        else if (cached || mutation.type === 'createList') evictList(state, listId);
      })
      .addCase(mutationsDropped, (state, { payload: { mutations } }) => {
        for (const mutation of mutations) {
          if (mutation.type === 'createList') evictList(state, mutation.args.listId);
        }
      }),
});

export const {
  listReceived,
  summariesReceived,
  taskChangeReceived,
  listCountsReceived,
  listEvicted,
  listFetchStarted,
  listFetchFailed,
  libraryStatusChanged,
  listOpened,
  listClosed,
  roomJoined,
  roomLeft,
  listViewed,
} = listsSlice.actions;
