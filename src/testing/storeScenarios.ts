import type { ListDetail, Task } from '@/services/api/types';
import { selectList } from '@/store';

import { buildList, buildTaskChange } from './fixtures';
import type { TestStore } from './testStore';

// Shared by the store's own tests, which run on Jest's fake timers.

export const LIST = buildList({
  id: 'list',
  deadline: '2027-06-10',
  tasks: [
    { id: 'p', title: 'P', dueDate: '2027-06-05' },
    { id: 'q', title: 'Q', dueDate: '2027-06-08' },
    { id: 'r', title: 'R' },
  ],
});

export function advanceTime(durationMs = 0): Promise<void> {
  return jest.advanceTimersByTimeAsync(durationMs);
}

export function getTasks({ store }: TestStore): Task[] {
  return selectList(store.getState(), LIST.id)?.tasks ?? [];
}

export function getTitles(app: TestStore): string[] {
  return getTasks(app).map((task) => task.title);
}

export function getQueuedTypes({ store }: TestStore): string[] {
  return store.getState().queue.mutations.map((mutation) => mutation.type);
}

/** `LIST` as the server holds it after one task's edit. */
export function buildEditedList(taskId: string, fields: Partial<Task>, version = 2): ListDetail {
  const tasks = LIST.tasks.map((task) => (task.id === taskId ? { ...task, ...fields } : task));
  return { ...LIST, tasks, version };
}

/** The event or response for one task's edit. */
export function buildEdit(taskId: string, fields: Partial<Task>, version = 2) {
  const tasks = buildEditedList(taskId, fields).tasks.filter((task) => task.id === taskId);
  return buildTaskChange(LIST, { tasks, version });
}

/** Every distinct value that `read` returns from now on, in order. */
export function recordValues<Value>({ store }: TestStore, read: () => Value): Set<Value> {
  const values = new Set([read()]);
  store.subscribe(() => values.add(read()));
  return values;
}
