import type { ListCopy, ListDetail, User } from '@/services/api/types';

import { previewDeadlineShift, type DeadlineShift } from '../deadlineShift';
import type { ListFields } from '../mutations/createList';
import { selectList } from '../selectors/lists';
import { selectCanUndoShift } from '../selectors/shifts';
import { listReceived } from '../slices/lists';
import { deadlineShifted, shiftForgotten } from '../slices/shifts';
import type { AppThunk, RootState } from '../types';
import { attempt, type Attempt } from './fetching';
import { fetchList } from './listSync';
import { enqueueMutation } from './queue';
import { requireCurrentUser } from './session';

export function getListTitle(state: RootState, listId: string): string {
  return selectList(state, listId)?.title ?? '';
}

/** Drops other fields, such as a person's follow state, before a user is stored in a mutation. */
export function toUser({ id, displayName, handle, avatarUrl }: User): User {
  return { id, displayName, handle, avatarUrl };
}

/** Drops the values that equal `current`'s, so that saving an unchanged form writes nothing. */
export function omitUnchanged<Fields extends object>(
  current: Fields,
  changes: Partial<Fields>,
): Partial<Fields> | null {
  const entries = Object.entries(changes).filter(
    ([field, value]) => value !== undefined && value !== current[field as keyof Fields],
  );
  return entries.length > 0 ? (Object.fromEntries(entries) as Partial<Fields>) : null;
}

export function createUuid(): AppThunk<string> {
  return (_dispatch, _getState, { services }) => services.createUuid();
}

/** Returns the new list's id. */
export function createList(fields: ListFields): AppThunk<string> {
  return (dispatch, _getState, { services }) => {
    const listId = services.createUuid();
    const owner = dispatch(requireCurrentUser());
    dispatch(enqueueMutation('createList', { listId, fields, owner }, fields.title));
    return listId;
  };
}

/** Returns the shift when the deadline changed from one date to another. */
export function updateList(
  listId: string,
  fields: Partial<ListFields>,
): AppThunk<DeadlineShift | null> {
  return (dispatch, getState) => {
    const list = selectList(getState(), listId);
    const changes = list && omitUnchanged<ListFields>(list, fields);
    if (!changes) return null;
    const mutationId = dispatch(enqueueMutation('updateList', { listId, changes }, list.title));
    if (!list.deadline || !changes.deadline) return null;

    const preview = previewDeadlineShift(list, changes.deadline);
    const shift = {
      mutationId,
      oldDeadline: list.deadline,
      newDeadline: changes.deadline,
      deltaDays: preview.deltaDays,
      dueDates: Object.fromEntries(preview.moves.map((move) => [move.task.id, move.newDueDate])),
    };
    dispatch(deadlineShifted({ listId, shift }));
    return preview;
  };
}

/** Changes the deadline back. Returns false, and does nothing, once Undo has been withdrawn. */
export function undoDeadlineShift(listId: string): AppThunk<boolean> {
  return (dispatch, getState) => {
    const shift = getState().shifts.ownByListId[listId];
    if (!shift || !selectCanUndoShift(getState(), listId)) return false;
    dispatch(updateList(listId, { deadline: shift.oldDeadline }));
    dispatch(shiftForgotten(listId));
    return true;
  };
}

export function deleteList(listId: string): AppThunk {
  return (dispatch, getState) => {
    dispatch(enqueueMutation('deleteList', { listId }, getListTitle(getState(), listId)));
  };
}

export function leaveList(listId: string): AppThunk {
  return (dispatch, getState) => {
    const memberId = dispatch(requireCurrentUser()).id;
    dispatch(enqueueMutation('leaveList', { listId, memberId }, getListTitle(getState(), listId)));
  };
}

export function addMember(listId: string, user: User): AppThunk {
  return (dispatch) => {
    dispatch(enqueueMutation('addMember', { listId, user: toUser(user) }, user.displayName));
  };
}

export function removeMember(listId: string, member: User): AppThunk {
  return (dispatch) => {
    dispatch(enqueueMutation('removeMember', { listId, memberId: member.id }, member.displayName));
  };
}

export function setFavorite(listId: string, isFavorite: boolean): AppThunk {
  return (dispatch, getState) => {
    const title = getListTitle(getState(), listId);
    dispatch(enqueueMutation('setFavorite', { listId, isFavorite }, title));
  };
}

/** Needs the server. `copy.id` doubles as the idempotency key, so a retry makes no second copy. */
export function copyList(sourceListId: string, copy: ListCopy): AppThunk<Attempt> {
  return async (dispatch, getState, { apiClient }) => {
    const failure = await attempt(async () => {
      const list = await apiClient.request<ListDetail | null>({
        method: 'POST',
        url: `/lists/${sourceListId}/copies`,
        data: copy,
        headers: { 'Idempotency-Key': copy.id },
      });
      if (list) dispatch(listReceived(list));
    });
    return failure ?? (copy.id in getState().lists.byId ? null : dispatch(fetchList(copy.id)));
  };
}
