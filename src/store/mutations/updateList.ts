import type { ListUpdateResult, Task } from '@/services/api/types';
import type { CalendarDate } from '@/utils/dates';

import { previewDeadlineShift } from '../deadlineShift';
import { setTaskField } from '../listUpdates';
import type { List } from '../models';
import type { ListFields } from './createList';
import { toListResult, type MutationDefinition } from './definition';

function shiftDueDates(list: List, newDeadline: CalendarDate | null): Task[] {
  const { moves } = previewDeadlineShift(list, newDeadline);
  const newDueDates = new Map(moves.map((move) => [move.task, move.newDueDate]));
  return list.tasks.map((task) =>
    setTaskField(task, 'dueDate', newDueDates.get(task) ?? task.dueDate),
  );
}

export const updateList: MutationDefinition<{ listId: string; changes: Partial<ListFields> }> = {
  applyToList: (list, { args: { changes } }) =>
    list && {
      ...list,
      ...changes,
      tasks: changes.deadline ? shiftDueDates(list, changes.deadline) : list.tasks,
    },

  send: ({ request }, { args: { listId, changes }, updatedAt }) =>
    request<ListUpdateResult>({
      method: 'PATCH',
      url: `/lists/${listId}`,
      data: { ...changes, updatedAt },
    }).then(toListResult),

  invalidatedTags: ['Profile', 'PublicLists'],
};
