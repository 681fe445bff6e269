import { useEffect, useState } from 'react';
import { shallowEqual } from 'react-redux';

import type { ApiFailure } from '@/services/api/errors';
import type { ListCopy, ListSummary } from '@/services/api/types';

import type { List } from '../models';
import { selectLibraryStatus, selectList, selectListStatus } from '../selectors/lists';
import { selectIsCreationQueued } from '../selectors/queue';
import { copyList, createUuid } from '../thunks/lists';
import { fetchList, syncLists } from '../thunks/listSync';
import { closeList, joinRoom, leaveRoom, openList } from '../thunks/openLists';
import { retryPendingChanges } from '../thunks/queue';
import type { Refetchable } from './paging';
import { useAppDispatch, useAppSelector, useAppStore } from './redux';

export type ListEngagement = Pick<
  ListSummary,
  'isFavorite' | 'upCount' | 'downCount' | 'myReaction' | 'commentCount'
>;

export function useLibrary(): Refetchable {
  const dispatch = useAppDispatch();
  return {
    refetch: () => dispatch(syncLists()),
    status: useAppSelector(selectLibraryStatus),
  };
}

/** Fetches the list, and keeps it live and cached while the component is mounted. */
export function useOpenList(listId: string): Refetchable & { list: List | undefined } {
  const { dispatch, getState } = useAppStore();
  useEffect(() => {
    void dispatch(openList(listId));
    return () => dispatch(closeList(listId));
  }, [dispatch, listId]);
  return {
    refetch: async () =>
      selectIsCreationQueued(getState(), listId)
        ? dispatch(retryPendingChanges())
        : dispatch(fetchList(listId)),
    list: useAppSelector((state) => selectList(state, listId)),
    status: useAppSelector((state) => selectListStatus(state, listId)),
  };
}

/** Receives a feed card's events, so that it disappears when its list turns private. */
export function useListRoom(listId: string): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    void dispatch(joinRoom(listId));
    return () => dispatch(leaveRoom(listId));
  }, [dispatch, listId]);
}

/** A feed card's star, thumbs and comment count, with queued changes applied. */
export function useListEngagement(summary: ListSummary): ListEngagement {
  return useAppSelector((state) => {
    const { isFavorite, upCount, downCount, myReaction, commentCount } =
      selectList(state, summary.id) ?? summary;
    return { isFavorite, upCount, downCount, myReaction, commentCount };
  }, shallowEqual);
}

export type CopyResult = { listId: string } | { error: ApiFailure };

/** Returns the function that copies the list. Calling it again after an error makes no duplicate. */
export function useCopyList(
  sourceListId: string,
): (fields: Omit<ListCopy, 'id'>) => Promise<CopyResult> {
  const dispatch = useAppDispatch();
  const [listId, setListId] = useState(() => dispatch(createUuid()));
  return async (fields) => {
    const error = await dispatch(copyList(sourceListId, { ...fields, id: listId }));
    if (error) return { error };
    setListId(dispatch(createUuid()));
    return { listId };
  };
}
