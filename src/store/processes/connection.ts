import { getRetryDelayMs } from '../backoff';
import { selectIsForeground, selectIsOnline } from '../selectors/session';
import { backoffEnded } from '../slices/queue';
import { fetchCurrentUser, synchronize } from '../thunks/sync';
import type { AppStore, Dependencies, RootState } from '../types';
import { createServerEventHandlers } from './serverEvents';
import { combineStops, startTimer, watch, type Stop } from './watch';

const selectIsActive = (state: RootState): boolean =>
  selectIsOnline(state) && selectIsForeground(state);

function resume({ dispatch }: AppStore): void {
  dispatch(backoffEnded());
  void dispatch(synchronize());
}

function startSocket(store: AppStore, { realtime, services }: Dependencies, token: string): Stop {
  let stopReconnectTimer: Stop | undefined;
  let rejectionCount = 0;

  realtime.connect(token, {
    events: createServerEventHandlers(store),
    async onConnect() {
      rejectionCount = 0;
      await Promise.all([...new Set(store.getState().lists.roomIds)].map(realtime.joinList));
      resume(store);
    },
    onConnectionLost: () => void services.connectivity.checkIsOnline(),
    onRejected() {
      rejectionCount += 1;
      stopReconnectTimer = startTimer(realtime.reconnect, getRetryDelayMs(rejectionCount));
      // A 401 here ends the session. Any other cause, such as a database outage, passes.
      void store.dispatch(fetchCurrentUser());
    },
  });

  return combineStops(() => stopReconnectTimer?.(), realtime.disconnect);
}

function startSyncRetries(store: AppStore): Stop {
  let retryCount = 0;

  async function retry(): Promise<void> {
    retryCount += 1;
    await store.dispatch(synchronize());
    if (!store.getState().session.hasSyncFailed) retryCount = 0;
  }

  return watch(
    store,
    (state) => state.session.hasSyncFailed && selectIsActive(state),
    (shouldRetry) => (shouldRetry ? startTimer(retry, getRetryDelayMs(retryCount + 1)) : undefined),
  );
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
    startSyncRetries(store),
  );
}
