import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import type { Task } from '@/services/api/types';

import type { OwnShift } from '../slices/shifts';
import type { RootState } from '../types';
import { selectList } from './lists';

const toSet = weakMapMemoize((ids: string[]) => new Set(ids));

/** Undo is offered only while every date in the list is as the user's own shift left it. */
export const selectCanUndoShift = createSelector(
  [(state: RootState, listId: string) => state.shifts.ownByListId[listId], selectList],
  (shift: OwnShift | undefined, list): boolean =>
    shift !== undefined &&
    list?.deadline === shift.newDeadline &&
    list.tasks.every((task) => task.dueDate === (shift.dueDates[task.id] ?? null)),
);

/** How far a marked task moved: null when its date was set or cleared, undefined when unmarked. */
export function selectMovedDays(state: RootState, task: Task): number | null | undefined {
  const notified = state.shifts.notifiedByListId[task.listId];
  if (notified) {
    const isMoved = notified.taskIds ? toSet(notified.taskIds).has(task.id) : task.dueDate !== null;
    return isMoved ? notified.deltaDays : undefined;
  }
  const shift = state.shifts.ownByListId[task.listId];
  return shift?.dueDates[task.id] === task.dueDate ? shift.deltaDays : undefined;
}
