import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import type { AxiosAdapter } from 'axios';

import { createApiClient } from '@/services/api/client';
import { createRealtime, type Realtime } from '@/services/realtime';
import type { Services } from '@/services/types';
import { toCalendarDate } from '@/utils/dates';

import { estimateClockOffset } from './clock';
import { startProcesses } from './processes/start';
import { baseApi } from './queries/baseApi';
import { rootReducer } from './rootReducer';
import { selectToken } from './selectors/session';
import { createSingleFlight } from './singleFlight';
import { clockOffsetChanged, todayChanged } from './slices/device';
import { expireSession } from './thunks/session';
import type { AppStore, Dependencies } from './types';

/** Replaces the connections to `services.apiUrl`. */
export type Transport = { httpAdapter?: AxiosAdapter; realtime?: Realtime };

export type StartableStore = AppStore & {
  /** Restores the session and starts syncing. Returns the function that stops it. */
  start(): () => void;
};

export function createStore(services: Services, transport: Transport = {}): StartableStore {
  const dependencies: Dependencies = {
    services,
    realtime: transport.realtime ?? createRealtime(services.apiUrl),
    runSingleFlight: createSingleFlight(),
    apiClient: createApiClient({
      apiUrl: services.apiUrl,
      adapter: transport.httpAdapter,
      getToken: () => selectToken(store.getState()),
      getCurrentTime: services.getCurrentTime,
      onServerTime(sample) {
        const { clockOffsetMs } = store.getState().device;
        const estimateMs = estimateClockOffset(clockOffsetMs, sample);
        if (estimateMs !== clockOffsetMs) store.dispatch(clockOffsetChanged(estimateMs));
      },
      onUnauthorized: () => store.dispatch(expireSession()),
      onNetworkError: () => void services.connectivity.checkIsOnline(),
    }),
  };

  const store: AppStore = configureStore({
    reducer: rootReducer,
    // The state holds the session token.
    devTools: false,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both checks walk every cached task on each action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(createListenerMiddleware().middleware)
        .concat(baseApi.middleware),
  });
  store.dispatch(todayChanged(toCalendarDate(services.getCurrentTime())));

  return { ...store, start: () => startProcesses(store, dependencies) };
}
