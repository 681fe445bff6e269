import { weakMapMemoize } from '@reduxjs/toolkit';

import type { Task, TaskUpdateResult } from '@/services/api/types';

import { updateTasks } from '../listUpdates';
import type { TaskFields } from './createTasks';
import { toTasksResult, type MutationDefinition } from './definition';

type Args = { listId: string; taskId: string; changes: Partial<TaskFields> };

/** Memoized, so that applying the queue again yields the same task object. */
export const editTask = weakMapMemoize(
  (task: Task, changes: Partial<TaskFields>, updatedAt: string): Task => {
    const editedTask = { ...task, ...changes, updatedAt };
    return { ...editedTask, doneAt: editedTask.done ? (task.doneAt ?? updatedAt) : null };
  },
);

export const updateTask: MutationDefinition<Args> = {
  applyToList: (list, { args: { taskId, changes }, updatedAt }) =>
    updateTasks(list, (tasks) => {
      const editedTasks = [...tasks];
      const index = editedTasks.findIndex((task) => task.id === taskId);
      const task = editedTasks[index];
      if (task) editedTasks[index] = editTask(task, changes, updatedAt);
      return editedTasks;
    }),

  send: ({ request }, { args: { taskId, changes }, updatedAt }) =>
    request<TaskUpdateResult>({
      method: 'PATCH',
      url: `/tasks/${taskId}`,
      data: { ...changes, updatedAt },
    }).then(toTasksResult),
};
