import { selectNextMutation } from '../selectors/queue';
import { selectIsForeground, selectIsOnline } from '../selectors/session';
import { delaysEnded, queueResumed } from '../slices/queue';
import { sendQueuedMutation } from '../thunks/sendQueued';
import type { AppStore } from '../types';
import { combineStops, startTimer, watch, type Stop } from './watch';

/** How long to offer Undo after a task's deletion. */
export const UNDO_WINDOW_MS = 5_000;
/** A tap on a toast that is sliding away still counts. */
const UNDO_GRACE_MS = 1_000;

function startSending(store: AppStore): Stop {
  let isSending = false;
  let isStopped = false;

  async function sendNextMutation(): Promise<void> {
    const state = store.getState();
    const mutation = selectNextMutation(state);
    const canSend = !isSending && !isStopped && selectIsOnline(state) && !state.queue.pause;
    if (!mutation || !canSend || state.queue.userId !== state.session.user?.id) return;

    isSending = true;
    await store.dispatch(sendQueuedMutation(mutation));
    isSending = false;
    void sendNextMutation();
  }

  const unsubscribe = store.subscribe(sendNextMutation);
  void sendNextMutation();
  return () => {
    isStopped = true;
    unsubscribe();
  };
}

function startDelayTimers(store: AppStore): Stop {
  const timers = new Map<string, Stop>();
  const stopWatching = watch(
    store,
    (state) => state.queue.delayedIds,
    (ids) => {
      for (const id of ids.filter((delayedId) => !timers.has(delayedId))) {
        const endDelay = (): void => {
          timers.delete(id);
          store.dispatch(delaysEnded([id]));
        };
        timers.set(id, startTimer(endDelay, UNDO_WINDOW_MS + UNDO_GRACE_MS));
      }
    },
  );
  return () => combineStops(stopWatching, ...timers.values())();
}

/** Sends the queue, one mutation at a time, for the length of one session. */
export function startQueue(store: AppStore): Stop {
  return combineStops(
    startSending(store),
    startDelayTimers(store),
    watch(
      store,
      (state) => state.queue.pause,
      (pause) =>
        pause ? startTimer(() => store.dispatch(queueResumed()), pause.durationMs) : undefined,
    ),
    // Timers stop in the background, which would keep a deletion from the other members.
    watch(store, selectIsForeground, (isForeground) => {
      if (!isForeground) store.dispatch(delaysEnded(store.getState().queue.delayedIds));
    }),
  );
}
