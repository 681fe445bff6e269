import type { CommentPage, ListDetail, ListSummary, Page } from '@/services/api/types';

import { readConsistently } from '../consistentRead';
import { isInLibrary } from '../listUpdates';
import { baseApi } from '../queries/baseApi';
import { selectIsCreationQueued } from '../selectors/queue';
import {
  libraryStatusChanged,
  listCountsReceived,
  listEvicted,
  listFetchFailed,
  listFetchStarted,
  listReceived,
  summariesReceived,
} from '../slices/lists';
import type { AppThunk, RootState } from '../types';
import { ignoreNotFound, runRefetch, type Attempt } from './fetching';
import { refetchNotifications } from './notifications';

const CONCURRENT_FETCH_COUNT = 4;

function evictList(listId: string): AppThunk {
  return (dispatch, getState) => {
    const wasCached = listId in getState().lists.byId;
    dispatch(listEvicted(listId));
    if (!wasCached) return;
    dispatch(baseApi.util.invalidateTags(['Profile']));
    // The list's notifications are deleted with it, and no event says so.
    dispatch(refetchNotifications());
  };
}

/** Replaces the confirmed list with the server's. A 404 evicts it, which counts as success. */
export function fetchList(listId: string): AppThunk<Attempt> {
  return (dispatch, getState, { apiClient }) => {
    const getCachedVersion = (): number => getState().lists.byId[listId]?.version ?? 0;

    async function refetch(): Promise<void> {
      const isCreationQueued = selectIsCreationQueued(getState(), listId);
      const initialVersion = getCachedVersion();
      dispatch(listFetchStarted(listId));
      const request = { url: `/lists/${listId}` };
      const list = await readConsistently<ListDetail>(apiClient, getState, request).catch(
        ignoreNotFound,
      );

      if (!list) {
        if (!isCreationQueued) dispatch(evictList(listId));
        return;
      }
      // A lower version is stale only if the cache advanced meanwhile. Otherwise the database was
      // restored from a backup, and the server is right.
      const isStale =
        getState().lists.byId[listId]?.isLoaded &&
        getCachedVersion() > Math.max(initialVersion, list.version);
      dispatch(isStale ? summariesReceived([list]) : listReceived(list));
    }

    return dispatch(runRefetch(`list/${listId}`, refetch, () => dispatch(listFetchFailed(listId))));
  };
}

/** The count depends on the user's blocks, so no event carries it. */
export function fetchCommentCount(listId: string): AppThunk<Attempt> {
  return (dispatch, getState, { apiClient }) => {
    async function refetch(): Promise<void> {
      const request = { url: `/lists/${listId}/comments`, params: { limit: 1 } };
      const page = await readConsistently<CommentPage>(apiClient, getState, request).catch(
        ignoreNotFound,
      );
      if (!page) return;
      dispatch(listCountsReceived({ listId, fields: { commentCount: page.commentCount } }));
    }

    return dispatch(runRefetch(`commentCount/${listId}`, refetch));
  };
}

/**
 * The lists to fetch after `GET /lists`. That includes those it no longer returns: their 404 evicts
 * them, whereas evicting here would lose a list that was shared during the request.
 */
function getStaleListIds({ lists }: RootState, summaries: ListSummary[]): string[] {
  const versions = new Map(summaries.map(({ id, version }) => [id, version]));
  const libraryIds = Object.values(lists.byId)
    .filter(isInLibrary)
    .map(({ id }) => id);
  const ids = new Set([...lists.openIds, ...libraryIds, ...versions.keys(), ...lists.viewedIds]);
  return [...ids].filter((id) => {
    const list = lists.byId[id];
    return !list?.isLoaded || list.version !== versions.get(id);
  });
}

/** Brings every cached list up to date. The summaries show first, and the tasks follow. */
export function syncLists(): AppThunk<Attempt> {
  return (dispatch, getState, { apiClient }) => {
    async function fetchStaleLists(summaries: ListSummary[]): Promise<void> {
      const listIds = getStaleListIds(getState(), summaries);
      async function fetchRemaining(): Promise<void> {
        for (let listId = listIds.shift(); listId; listId = listIds.shift()) {
          const failure = await dispatch(fetchList(listId));
          if (failure?.status === null) return;
        }
      }
      await Promise.all(Array.from({ length: CONCURRENT_FETCH_COUNT }, fetchRemaining));
    }

    async function refetch(): Promise<void> {
      dispatch(libraryStatusChanged('loading'));
      const request = { url: '/lists' };
      const { items } = await readConsistently<Page<ListSummary>>(apiClient, getState, request);
      dispatch(summariesReceived(items));
      dispatch(libraryStatusChanged('ready'));
      await fetchStaleLists(items);
    }

    return dispatch(runRefetch('library', refetch, () => dispatch(libraryStatusChanged('error'))));
  };
}
