import { weakMapMemoize } from '@reduxjs/toolkit';

import type { Task, TaskChange } from '@/services/api/types';

import { updateTasks } from '../listUpdates';
import { toTasksResult, type MutationDefinition } from './definition';

export type TaskFields = Pick<Task, 'title' | 'notes' | 'dueDate' | 'assigneeId' | 'done'>;
export type NewTask = Pick<TaskFields, 'title'> & Partial<TaskFields>;
type NewTaskWithId = NewTask & Pick<Task, 'id'>;

const buildTask = weakMapMemoize(
  (newTask: NewTaskWithId, listId: string, updatedAt: string): Task => ({
    id: newTask.id,
    listId,
    title: newTask.title,
    notes: newTask.notes ?? null,
    dueDate: newTask.dueDate ?? null,
    assigneeId: newTask.assigneeId ?? null,
    done: newTask.done ?? false,
    doneAt: newTask.done ? updatedAt : null,
    // The server assigns the position; until then the task is last.
    position: Number.MAX_SAFE_INTEGER,
    updatedAt,
  }),
);

export const createTasks: MutationDefinition<{ listId: string; tasks: NewTaskWithId[] }> = {
  applyToList: (list, { args, updatedAt }) =>
    updateTasks(list, (tasks) => {
      const existingIds = new Set(tasks.map((task) => task.id));
      const newTasks = args.tasks
        .filter((task) => !existingIds.has(task.id))
        .map((task) => buildTask(task, args.listId, updatedAt));
      return [...tasks, ...newTasks];
    }),

  send: ({ request }, { args: { listId, tasks } }) =>
    request<TaskChange>({ method: 'POST', url: `/lists/${listId}/tasks`, data: { tasks } }).then(
      toTasksResult,
    ),
};
