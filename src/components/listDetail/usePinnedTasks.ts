import { useCallback, useEffect, useState } from 'react';

import type { Task } from '@/services/api/types';

const PIN_DURATION_MS = 600;
const NO_TASKS: ReadonlyMap<string, Task> = new Map();

interface PinnedTasks {
  /** Each recently toggled task as it was before, by id. */
  pinnedTasks: ReadonlyMap<string, Task>;
  pinTask: (task: Task) => void;
}

/**
 * Holds toggled tasks in their section until the user pauses, so that the tick is seen and the
 * next checkbox does not move from under the finger.
 */
export function usePinnedTasks(): PinnedTasks {
  const [pinnedTasks, setPinnedTasks] = useState(NO_TASKS);

  useEffect(() => {
    if (pinnedTasks.size === 0) return;
    const timeout = setTimeout(() => setPinnedTasks(NO_TASKS), PIN_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [pinnedTasks]);

  const pinTask = useCallback((task: Task) => {
    setPinnedTasks((current) => new Map(current).set(task.id, current.get(task.id) ?? task));
  }, []);

  return { pinnedTasks, pinTask };
}
