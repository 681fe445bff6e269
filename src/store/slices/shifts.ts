import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { CalendarDate } from '@/utils/dates';

import { mutationsDropped } from '../actions';

export type MovedTasks = {
  /** Null stands for every dated task. */
  taskIds: string[] | null;
  /** Null when a due date was set or cleared. */
  deltaDays: number | null;
};

/** The user's own latest shift of a list. */
export type OwnShift = {
  mutationId: string;
  oldDeadline: CalendarDate;
  newDeadline: CalendarDate;
  deltaDays: number;
  /** The moved tasks' due dates right after the shift, by task id. */
  dueDates: Record<string, CalendarDate>;
};

export type ShiftsState = {
  ownByListId: Record<string, OwnShift>;
  /** From the `due_change` notification that opened the list. */
  notifiedByListId: Record<string, MovedTasks>;
};

const initialState: ShiftsState = { ownByListId: {}, notifiedByListId: {} };

export const shiftsSlice = createSlice({
  name: 'shifts',
  initialState,
  reducers: {
    deadlineShifted(state, { payload }: PayloadAction<{ listId: string; shift: OwnShift }>) {
      state.ownByListId[payload.listId] = payload.shift;
      delete state.notifiedByListId[payload.listId];
    },
    markMovedTasks(state, { payload }: PayloadAction<{ listId: string } & MovedTasks>) {
      const { listId, ...movedTasks } = payload;
      state.notifiedByListId[listId] = movedTasks;
    },
    shiftForgotten(state, { payload: listId }: PayloadAction<string>) {
      delete state.ownByListId[listId];
      delete state.notifiedByListId[listId];
    },
  },
  extraReducers: (builder) =>
    builder.addCase(mutationsDropped, (state, { payload: { mutations } }) => {
      for (const [listId, shift] of Object.entries(state.ownByListId)) {
        if (mutations.some(({ id }) => id === shift.mutationId)) delete state.ownByListId[listId];
      }
    }),
});

export const { deadlineShifted, markMovedTasks, shiftForgotten } = shiftsSlice.actions;
