import type { Task } from '@/services/api/types';

import type { CalendarDate } from './dates';
import { compareStrings } from './text';

export const TASK_SORTS = ['position', 'dueDate'] as const;
export const TASK_FILTERS = ['all', 'mine', 'unassigned', 'overdue'] as const;

export type TaskFilter = (typeof TASK_FILTERS)[number];

export interface TaskView {
  sort: (typeof TASK_SORTS)[number];
  filter: TaskFilter;
}

export const DEFAULT_TASK_VIEW: TaskView = { sort: 'position', filter: 'all' };

export type MoveDirection = 'top' | 'up' | 'down' | 'bottom';

interface FilterContext {
  userId: string | null;
  today: CalendarDate;
}

export interface TaskSections {
  openTasks: Task[];
  /** The most recently ticked task is first, so that a wrong tick is easy to take back. */
  doneTasks: Task[];
}

export function isDefaultView({ sort, filter }: TaskView): boolean {
  return sort === DEFAULT_TASK_VIEW.sort && filter === DEFAULT_TASK_VIEW.filter;
}

export function isTaskOverdue(task: Task, today: CalendarDate): boolean {
  return !task.done && task.dueDate !== null && task.dueDate < today;
}

function matchesFilter(task: Task, filter: TaskFilter, context: FilterContext): boolean {
  switch (filter) {
    case 'all':
      return true;
    case 'mine':
      return task.assigneeId === context.userId;
    case 'unassigned':
      return task.assigneeId === null;
    case 'overdue':
      return isTaskOverdue(task, context.today);
  }
}

/** Undated tasks are last. */
function compareDueDates(left: Task, right: Task): number {
  if (left.dueDate === null || right.dueDate === null) {
    return Number(left.dueDate === null) - Number(right.dueDate === null);
  }
  return compareStrings(left.dueDate, right.dueDate);
}

/** A task in `pinnedTasks` is filtered and sorted by that earlier state, so its row stays put. */
export function getTaskSections(
  tasks: readonly Task[],
  view: TaskView,
  context: FilterContext,
  pinnedTasks: ReadonlyMap<string, Task> = new Map(),
): TaskSections {
  const getState = (task: Task): Task => pinnedTasks.get(task.id) ?? task;
  const visibleTasks = tasks.filter((task) => matchesFilter(getState(task), view.filter, context));
  const openTasks = visibleTasks.filter((task) => !getState(task).done);
  const doneTasks = visibleTasks.filter((task) => getState(task).done);

  if (view.sort === 'dueDate') openTasks.sort(compareDueDates);
  doneTasks.sort((left, right) =>
    compareStrings(getState(right).doneAt ?? '', getState(left).doneAt ?? ''),
  );
  return { openTasks, doneTasks };
}

/** The index that a move leads to, or null if the task at `index` is already there. */
export function getMoveIndex(
  direction: MoveDirection,
  index: number,
  taskCount: number,
): number | null {
  const toIndex = { top: 0, up: index - 1, down: index + 1, bottom: taskCount - 1 }[direction];
  return index >= 0 && toIndex >= 0 && toIndex < taskCount && toIndex !== index ? toIndex : null;
}

/** The id of the task that precedes one moved from `fromIndex` to `toIndex`; null at the top. */
export function getAfterTaskId(
  tasks: readonly Task[],
  fromIndex: number,
  toIndex: number,
): string | null {
  return tasks[toIndex > fromIndex ? toIndex : toIndex - 1]?.id ?? null;
}
