import { selectIsForeground, selectIsOnline } from '../selectors/session';
import { backoffEnded } from '../slices/queue';
import { fetchCurrentUser, synchronize } from '../thunks/sync';
import type { AppStore, Dependencies, RootState } from '../types';
import { createServerEventHandlers } from './serverEvents';
import { combineStops, startTimer, watch, type Stop } from './watch';

const MIN_RETRY_DELAY_MS = 3_000;
export const MAX_SYNC_RETRY_DELAY_MS = 6_000;

function getRetryDelayMs(): number {
  return MIN_RETRY_DELAY_MS + Math.random() * (MAX_SYNC_RETRY_DELAY_MS - MIN_RETRY_DELAY_MS);
}

const selectIsActive = (state: RootState): boolean =>
  selectIsOnline(state) && selectIsForeground(state);

function resume({ dispatch }: AppStore): void {
  dispatch(backoffEnded());
  void dispatch(synchronize());
}

function startSocket(store: AppStore, { realtime, services }: Dependencies, token: string): Stop {
  let stopReconnectTimer: Stop | undefined;

  realtime.connect(token, {
    events: createServerEventHandlers(store),
    async onConnect() {
      await Promise.all([...new Set(store.getState().lists.roomIds)].map(realtime.joinList));
      resume(store);
    },
    onConnectionLost: () => void services.connectivity.checkIsOnline(),
    onRejected() {
      stopReconnectTimer = startTimer(realtime.reconnect, getRetryDelayMs());
      // A 401 here ends the session. Any other cause, such as a database outage, passes.
      void store.dispatch(fetchCurrentUser());
    },
  });

  return combineStops(() => stopReconnectTimer?.(), realtime.disconnect);
}

/** Holds the socket of one session, and refetches whenever events may have been missed. */
export function startConnection(store: AppStore, dependencies: Dependencies, token: string): Stop {
  return combineStops(
    // A socket that outlived an outage can look connected for a minute, so it is replaced.
    watch(store, selectIsOnline, (isOnline) =>
      isOnline ? startSocket(store, dependencies, token) : undefined,
    ),
    watch(store, selectIsActive, (isActive) => {
      if (isActive) resume(store);
    }),
    watch(
      store,
      (state) => state.session.hasSyncFailed && selectIsActive(state),
      (shouldRetry) =>
        shouldRetry
          ? startTimer(() => void store.dispatch(synchronize()), getRetryDelayMs())
          : undefined,
    ),
  );
}
