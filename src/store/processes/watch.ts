import type { AppStore, RootState } from '../types';

export type Stop = () => void;

/**
 * Runs `effect` now and whenever the selected value changes. Like React's `useEffect`, it first
 * calls the cleanup function that the previous run returned.
 */
export function watch<Value>(
  store: AppStore,
  select: (state: RootState) => Value,
  effect: (value: Value) => Stop | void,
): Stop {
  let value = select(store.getState());
  let cleanUp: Stop | void;
  let isRunning = false;

  function runEffect(): void {
    isRunning = true;
    cleanUp?.();
    cleanUp = effect(value);
    isRunning = false;
    handleChange();
  }

  // An effect may dispatch. The changes that it causes are handled once it has returned.
  function handleChange(): void {
    const nextValue = select(store.getState());
    if (isRunning || nextValue === value) return;
    value = nextValue;
    runEffect();
  }

  const unsubscribe = store.subscribe(handleChange);
  runEffect();
  return () => {
    unsubscribe();
    cleanUp?.();
  };
}

export function startTimer(callback: () => void, delayMs: number): Stop {
  const timer = setTimeout(callback, delayMs);
  return () => clearTimeout(timer);
}

export function combineStops(...stops: Stop[]): Stop {
  return () => stops.forEach((stop) => stop());
}
