import type {
  Action,
  UnsubscribeListener,
  Store,
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from '@reduxjs/toolkit';

import type { ApiClient } from '@/services/api/client';
import type { Realtime } from '@/services/realtime';
import type { Services } from '@/services/types';

import type { RootState } from './rootReducer';
import type { SingleFlight } from './singleFlight';

export type { RootState };

/** The extra argument of every thunk. Each store has its own. */
export type Dependencies = {
  services: Services;
  apiClient: ApiClient;
  realtime: Realtime;
  runSingleFlight: SingleFlight;
};

/** The listener middleware answers `addListener` with the function that removes the listener. */
type ListenerDispatch = (action: Action<'listenerMiddleware/add'>) => UnsubscribeListener;

export type AppDispatch = ListenerDispatch & ThunkDispatch<RootState, Dependencies, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Dependencies, UnknownAction>;
export type AppStore = { dispatch: AppDispatch } & Store<RootState>;
