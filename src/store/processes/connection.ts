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

/** Holds the socket of one session, and refetches whenever events may have been missed. */
export function startConnection(
  store: AppStore,
  { realtime, services }: Dependencies,
  token: string,
): Stop {
  const { dispatch, getState } = store;
  let stopReconnectTimer: Stop | undefined;

  function resume(): void {
    dispatch(backoffEnded());
    void dispatch(synchronize());
  }

  realtime.connect(token, {
    events: createServerEventHandlers(store),
    async onConnect() {
      if (!selectIsOnline(getState())) void services.connectivity.checkIsOnline();
      await Promise.all([...new Set(getState().lists.openIds)].map(realtime.joinList));
      resume();
    },
    onConnectionLost: () => void services.connectivity.checkIsOnline(),
    onRejected() {
      // A 401 here ends the session. Any other cause, such as a database outage, passes.
      void dispatch(fetchCurrentUser());
      stopReconnectTimer?.();
      stopReconnectTimer = startTimer(realtime.reconnect, getRetryDelayMs());
    },
  });

  return combineStops(
    watch(store, selectIsActive, (isActive) => {
      if (!isActive) return;
      realtime.reconnect();
      resume();
    }),
    watch(
      store,
      (state) => state.session.hasSyncFailed && selectIsActive(state),
      (shouldRetry) =>
        shouldRetry ? startTimer(() => void dispatch(synchronize()), getRetryDelayMs()) : undefined,
    ),
    () => stopReconnectTimer?.(),
    realtime.disconnect,
  );
}
