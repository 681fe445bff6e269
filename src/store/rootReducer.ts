import { combineSlices, createAction, type UnknownAction } from '@reduxjs/toolkit';

import { sessionEnded } from './actions';
import { baseApi } from './queries/baseApi';
import { chatSlice } from './slices/chat';
import { deviceSlice } from './slices/device';
import { listsSlice } from './slices/lists';
import { queueSlice } from './slices/queue';
import { sessionSlice } from './slices/session';
import { shiftsSlice } from './slices/shifts';
import { socialSlice } from './slices/social';

const combinedReducer = combineSlices(
  baseApi,
  chatSlice,
  deviceSlice,
  listsSlice,
  queueSlice,
  sessionSlice,
  shiftsSlice,
  socialSlice,
);

export type RootState = ReturnType<typeof combinedReducer>;

export type RestoredState = Partial<Pick<RootState, 'chat' | 'lists' | 'queue'>>;

export const stateRestored = createAction<RestoredState>('persistence/stateRestored');

export function rootReducer(state: RootState | undefined, action: UnknownAction): RootState {
  if (state && stateRestored.match(action)) return { ...state, ...action.payload };
  if (state && sessionEnded.match(action)) {
    // Names what survives, so that a slice added later is erased by default.
    const queue = action.payload.keepsQueue ? state.queue : undefined;
    return combinedReducer({ device: state.device, queue }, action);
  }
  return combinedReducer(state, action);
}
