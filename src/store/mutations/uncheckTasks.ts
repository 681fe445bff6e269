import type { TaskChange } from '@/services/api/types';

import { updateTasks } from '../listUpdates';
import { toTasksResult, type MutationDefinition } from './definition';
import { editTask } from './updateTask';

const CHANGES = { done: false };

export const uncheckTasks: MutationDefinition<{ listId: string; taskIds: string[] }> = {
  applyToList(list, { args, updatedAt }) {
    const taskIds = new Set(args.taskIds);
    return updateTasks(list, (tasks) =>
      tasks.map((task) => (taskIds.has(task.id) ? editTask(task, CHANGES, updatedAt) : task)),
    );
  },

  async send({ request }, { args: { listId, taskIds }, updatedAt }) {
    const change = await request<TaskChange>({
      method: 'PATCH',
      url: `/lists/${listId}/tasks`,
      data: { ...CHANGES, taskIds, updatedAt },
    });
    // A task that is still done was ticked after this edit was made.
    const rejectedFields = change?.tasks.some((task) => task.done) ? ['done'] : [];
    return toTasksResult(change && { ...change, rejectedFields });
  },
};
