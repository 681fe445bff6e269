import type { ListDetail, Task } from '@/services/api/types';
import type { Mutation } from '@/store';

// A reference model of a list. It shares no code with the store or the server, and applies each
// committed write exactly once, in the server's order. A lost or repeated write makes them differ.

type ModelTask = Pick<Task, 'id' | 'title' | 'dueDate' | 'assigneeId' | 'done'>;
export type ModelList = { deadline: string | null; tasks: ModelTask[] };

export type CommittedWrite = {
  mutation: Mutation;
  response: { version?: number; rejectedFields?: string[]; tasks?: Task[] };
};

export function toModel({ deadline, tasks }: ListDetail): ModelList {
  return {
    deadline,
    tasks: tasks.map(({ id, title, dueDate, assigneeId, done }) => ({
      id,
      title,
      dueDate,
      assigneeId,
      done,
    })),
  };
}

function changeDeadline(list: ModelList, deadline: string | null): void {
  const deltaMs = list.deadline && deadline ? Date.parse(deadline) - Date.parse(list.deadline) : 0;
  list.deadline = deadline;
  for (const task of list.tasks) {
    task.dueDate &&= new Date(Date.parse(task.dueDate) + deltaMs).toISOString().slice(0, 10);
  }
}

function moveTask(list: ModelList, taskId: string, afterTaskId: string | null): void {
  const findIndex = (id: string | null): number => list.tasks.findIndex((task) => task.id === id);
  if (afterTaskId !== null && findIndex(afterTaskId) === -1) return;
  const movedTasks = list.tasks.splice(findIndex(taskId), 1);
  list.tasks.splice(findIndex(afterTaskId) + 1, 0, ...movedTasks);
}

function applyWrite(list: ModelList, { mutation: { type, args }, response }: CommittedWrite): void {
  const isAccepted = (field: string): boolean => !response.rejectedFields?.includes(field);
  const findTask = (id: string): object => list.tasks.find((task) => task.id === id) ?? {};

  switch (type) {
    case 'updateList':
      if (isAccepted('deadline')) changeDeadline(list, args.changes.deadline ?? null);
      break;
    case 'createTasks':
      list.tasks.push(
        ...args.tasks.map((task) => ({ dueDate: null, assigneeId: null, done: false, ...task })),
      );
      break;
    case 'updateTask':
      Object.assign(
        findTask(args.taskId),
        Object.fromEntries(Object.entries(args.changes).filter(([field]) => isAccepted(field))),
      );
      break;
    case 'moveTask':
      moveTask(list, args.taskId, args.afterTaskId);
      break;
    case 'uncheckTasks':
      // The response says which tasks kept a newer tick.
      response.tasks?.forEach(({ id, done }) => Object.assign(findTask(id), { done }));
      break;
    case 'deleteTask':
      list.tasks = list.tasks.filter((task) => task.id !== args.taskId);
      break;
    case 'deleteTasks':
      list.tasks = list.tasks.filter((task) => !args.taskIds.includes(task.id));
      break;
  }
}

export function replayWrites(deadline: string | null, writes: CommittedWrite[]): ModelList {
  const list: ModelList = { deadline, tasks: [] };
  [...writes]
    .sort((left, right) => (left.response.version ?? 0) - (right.response.version ?? 0))
    .forEach((write) => applyWrite(list, write));
  return list;
}
