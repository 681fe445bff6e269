import { MAX_TASKS_PER_REQUEST } from '@/utils/validation';

import { mutationsDropped } from '../actions';
import type { NewTask, TaskFields } from '../mutations/createTasks';
import { selectList, selectTask } from '../selectors/lists';
import { selectMutations } from '../selectors/queue';
import type { AppThunk, RootState } from '../types';
import { getListTitle, omitUnchanged } from './lists';
import { enqueueMutation } from './queue';

function getDoneTaskIds(state: RootState, listId: string): string[] {
  const tasks = selectList(state, listId)?.tasks ?? [];
  return tasks.filter((task) => task.done).map((task) => task.id);
}

/** Appends the tasks in order, and returns their ids. */
export function createTasks(listId: string, newTasks: NewTask[]): AppThunk<string[]> {
  return (dispatch, _getState, { services }) => {
    const allTasks = newTasks.map((task) => ({ ...task, id: services.createUuid() }));
    for (let start = 0; start < allTasks.length; start += MAX_TASKS_PER_REQUEST) {
      const tasks = allTasks.slice(start, start + MAX_TASKS_PER_REQUEST);
      dispatch(enqueueMutation('createTasks', { listId, tasks }, tasks[0]?.title ?? ''));
    }
    return allTasks.map((task) => task.id);
  };
}

/** Pass only the fields that the user changed: the others may hold another member's edit. */
export function updateTask(listId: string, taskId: string, fields: Partial<TaskFields>): AppThunk {
  return (dispatch, getState) => {
    const task = selectTask(getState(), listId, taskId);
    const changes = task && omitUnchanged<TaskFields>(task, fields);
    if (changes) dispatch(enqueueMutation('updateTask', { listId, taskId, changes }, task.title));
  };
}

/** An `afterTaskId` of null moves the task to the start. */
export function moveTask(listId: string, taskId: string, afterTaskId: string | null): AppThunk {
  return (dispatch, getState) => {
    const task = selectTask(getState(), listId, taskId);
    if (task) dispatch(enqueueMutation('moveTask', { listId, taskId, afterTaskId }, task.title));
  };
}

/** Hides the task at once, and sends the deletion when `UNDO_WINDOW_MS` has passed. */
export function deleteTask(listId: string, taskId: string): AppThunk {
  return (dispatch, getState) => {
    const task = selectTask(getState(), listId, taskId);
    if (task) dispatch(enqueueMutation('deleteTask', { listId, taskId }, task.title));
  };
}

/** Returns false, and does nothing, once the deletion may have reached the server. */
export function undoTaskDeletion(taskId: string): AppThunk<boolean> {
  return (dispatch, getState) => {
    const mutation = selectMutations(getState()).find(
      (candidate) => candidate.type === 'deleteTask' && candidate.args.taskId === taskId,
    );
    if (!mutation || !getState().queue.delayedIds.includes(mutation.id)) return false;
    dispatch(mutationsDropped({ mutations: [mutation], code: null }));
    return true;
  };
}

export function uncheckAllTasks(listId: string): AppThunk {
  return (dispatch, getState) => {
    const taskIds = getDoneTaskIds(getState(), listId);
    if (taskIds.length === 0) return;
    dispatch(
      enqueueMutation('uncheckTasks', { listId, taskIds }, getListTitle(getState(), listId)),
    );
  };
}

export function deleteDoneTasks(listId: string): AppThunk {
  return (dispatch, getState) => {
    const taskIds = getDoneTaskIds(getState(), listId);
    if (taskIds.length === 0) return;
    dispatch(enqueueMutation('deleteTasks', { listId, taskIds }, getListTitle(getState(), listId)));
  };
}
