import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { NotificationPermission } from '@/services/types';
import { MIN_DATE, type CalendarDate } from '@/utils/dates';

export type DeviceState = {
  isOnline: boolean;
  isForeground: boolean;
  today: CalendarDate;
  /** Server time minus device time. */
  clockOffsetMs: number;
  notificationPermission: NotificationPermission;
};

const initialState: DeviceState = {
  isOnline: true,
  isForeground: true,
  today: MIN_DATE,
  clockOffsetMs: 0,
  notificationPermission: 'undetermined',
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    connectivityChanged(state, { payload }: PayloadAction<boolean>) {
      state.isOnline = payload;
    },
    foregroundChanged(state, { payload }: PayloadAction<boolean>) {
      state.isForeground = payload;
    },
    todayChanged(state, { payload }: PayloadAction<CalendarDate>) {
      state.today = payload;
    },
    clockOffsetChanged(state, { payload }: PayloadAction<number>) {
      state.clockOffsetMs = payload;
    },
    notificationPermissionChanged(state, { payload }: PayloadAction<NotificationPermission>) {
      state.notificationPermission = payload;
    },
  },
});

export const {
  connectivityChanged,
  foregroundChanged,
  todayChanged,
  clockOffsetChanged,
  notificationPermissionChanged,
} = deviceSlice.actions;
