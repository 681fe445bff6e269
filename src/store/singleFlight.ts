/**
 * Runs `task`, at most one at a time for each key. A running task may have read its data already,
 * so callers that arrive meanwhile share one further run, which starts after it.
 */
export type SingleFlight = <Result>(key: string, task: () => Promise<Result>) => Promise<Result>;

export function createSingleFlight(): SingleFlight {
  const runningTasks = new Map<string, Promise<unknown>>();
  const waitingTasks = new Map<string, Promise<unknown>>();

  return function run<Result>(key: string, task: () => Promise<Result>): Promise<Result> {
    const waitingTask = waitingTasks.get(key);
    if (waitingTask) return waitingTask as Promise<Result>;

    const runningTask = runningTasks.get(key);
    if (!runningTask) {
      const promise = task().finally(() => runningTasks.delete(key));
      runningTasks.set(key, promise);
      return promise;
    }

    const runNext = (): Promise<Result> => {
      waitingTasks.delete(key);
      return run(key, task);
    };
    const promise = runningTask.then(runNext, runNext);
    waitingTasks.set(key, promise);
    return promise;
  };
}
