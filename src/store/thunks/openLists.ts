import { isInLibrary } from '../listUpdates';
import { selectList } from '../selectors/lists';
import { selectIsCreationQueued } from '../selectors/queue';
import { listClosed, listOpened, listViewed, roomJoined, roomLeft } from '../slices/lists';
import { shiftForgotten } from '../slices/shifts';
import type { AppThunk } from '../types';
import { fetchList } from './listSync';

/** Counts references: the room is left when every caller has called `leaveRoom`. */
export function joinRoom(listId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { realtime }) => {
    const wasJoined = getState().lists.roomIds.includes(listId);
    dispatch(roomJoined(listId));
    if (wasJoined || selectIsCreationQueued(getState(), listId)) return;
    const { isRefused } = await realtime.joinList(listId);
    // The list may have turned private since its card was fetched. A 404 evicts it.
    if (isRefused) await dispatch(fetchList(listId));
  };
}

export function leaveRoom(listId: string): AppThunk {
  return (dispatch, getState, { realtime }) => {
    dispatch(roomLeft(listId));
    if (!getState().lists.roomIds.includes(listId)) realtime.leaveList(listId);
  };
}

/** Fetches a list, and keeps it live and cached until `closeList`. */
export function openList(listId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const wasOpen = getState().lists.openIds.includes(listId);
    const list = selectList(getState(), listId);
    dispatch(listOpened(listId));
    if (!list || !isInLibrary(list)) dispatch(listViewed(listId));

    const join = dispatch(joinRoom(listId));
    if (wasOpen || selectIsCreationQueued(getState(), listId)) return;
    // Members receive events without the room. Others fetch after the join, to miss no change.
    if (!list?.role) await join;
    await dispatch(fetchList(listId));
  };
}

export function closeList(listId: string): AppThunk {
  return (dispatch, getState) => {
    dispatch(listClosed(listId));
    dispatch(leaveRoom(listId));
    if (!getState().lists.openIds.includes(listId)) dispatch(shiftForgotten(listId));
  };
}
