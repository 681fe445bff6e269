import type { TaskChange } from '@/services/api/types';

import { updateTasks } from '../listUpdates';
import { toTasksResult, type MutationDefinition } from './definition';

export const deleteTask: MutationDefinition<{ listId: string; taskId: string }> = {
  applyToList: (list, { args: { taskId } }) =>
    updateTasks(list, (tasks) => tasks.filter((task) => task.id !== taskId)),

  send: ({ request }, { args: { taskId } }) =>
    request<TaskChange>({ method: 'DELETE', url: `/tasks/${taskId}` }).then(toTasksResult),
};
