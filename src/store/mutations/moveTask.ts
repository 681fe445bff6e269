import type { TaskUpdateResult } from '@/services/api/types';

import { updateTasks } from '../listUpdates';
import { toTasksResult, type MutationDefinition } from './definition';

type Args = { listId: string; taskId: string; afterTaskId: string | null };

export const moveTask: MutationDefinition<Args> = {
  applyToList: (list, { args: { taskId, afterTaskId } }) =>
    updateTasks(list, (tasks) => {
      const movedTask = tasks.find((task) => task.id === taskId);
      const otherTasks = tasks.filter((task) => task !== movedTask);
      const anchorIndex = otherTasks.findIndex((task) => task.id === afterTaskId);
      // Like the server, leave the task where it is when its anchor has been deleted.
      if (!movedTask || (afterTaskId !== null && anchorIndex === -1)) return tasks;
      otherTasks.splice(anchorIndex + 1, 0, movedTask);
      return otherTasks;
    }),

  send: ({ request }, { args: { taskId, afterTaskId }, updatedAt }) =>
    request<TaskUpdateResult>({
      method: 'PATCH',
      url: `/tasks/${taskId}`,
      data: { afterTaskId, updatedAt },
    }).then(toTasksResult),
};
