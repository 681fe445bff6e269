import type { TaskChange } from '@/services/api/types';

import { updateTasks } from '../listUpdates';
import { toTasksResult, type MutationDefinition } from './definition';

export const deleteTasks: MutationDefinition<{ listId: string; taskIds: string[] }> = {
  applyToList(list, { args }) {
    const taskIds = new Set(args.taskIds);
    return updateTasks(list, (tasks) => tasks.filter((task) => !taskIds.has(task.id)));
  },

  send: ({ request }, { args: { listId, taskIds } }) =>
    request<TaskChange>({
      method: 'POST',
      url: `/lists/${listId}/task-deletions`,
      data: { taskIds },
    }).then(toTasksResult),
};
