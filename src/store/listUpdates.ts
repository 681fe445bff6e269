import { weakMapMemoize } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { shallowEqual } from 'react-redux';

import type { ListDetail, ListSummary, Task, TaskChange, User } from '@/services/api/types';
import { compareStrings } from '@/utils/text';

import type { List } from './models';

// Pure updates of a list. Each keeps the identity of the tasks that it leaves unchanged, so that
// their rows do not render again.

/** Memoized, so that applying the queue again yields the same task objects. */
export const setTaskField = weakMapMemoize(
  <Field extends keyof Task>(task: Task, field: Field, value: Task[Field]): Task =>
    task[field] === value ? task : { ...task, [field]: value },
);

export function updateTasks(
  list: List | undefined,
  update: (tasks: Task[]) => Task[],
): List | undefined {
  if (!list?.isLoaded) return list;
  const tasks = update(list.tasks);
  const doneCount = tasks.reduce((count, task) => count + Number(task.done), 0);
  return { ...list, tasks, taskCount: tasks.length, doneCount };
}

export function removeMemberFromList(list: List, userId: string): List {
  const members = list.members.filter((member) => member.id !== userId);
  return {
    ...list,
    members,
    memberCount: list.memberCount - (list.members.length - members.length),
    tasks: list.tasks.map((task) =>
      task.assigneeId === userId ? setTaskField(task, 'assigneeId', null) : task,
    ),
  };
}

/** Whether `GET /lists` returns the list, so that it is kept for offline use. */
export function isInLibrary(list: ListSummary): boolean {
  return list.role !== null || list.isFavorite;
}

export function mergeListDetail(cached: List | undefined, detail: ListDetail): List {
  const { tasks, ...fields } = detail;
  const cachedTasks = new Map(cached?.tasks.map((task) => [task.id, task]));
  return {
    ...copyWithStructuralSharing(cached, fields),
    // Matched by id, since an insertion changes the indexes.
    tasks: tasks.map((task) => copyWithStructuralSharing(cachedTasks.get(task.id), task)),
    isLoaded: true,
  };
}

/** Takes over the names and photos of `users`, which change without a new list version. */
export function mergeMemberProfiles(list: List, users: User[]): List {
  const members = list.members.map((member) => {
    const user = users.find(({ id }) => id === member.id);
    return user ? copyWithStructuralSharing(member, { ...user, role: member.role }) : member;
  });
  return shallowEqual(members, list.members) ? list : { ...list, members };
}

/** A loaded list takes only the fields that change without a new version. */
export function mergeListSummary(cached: List | undefined, summary: ListSummary): List {
  if (!cached?.isLoaded) {
    return copyWithStructuralSharing(cached, { ...summary, tasks: [], isLoaded: false });
  }
  const { isFavorite, upCount, downCount, myReaction, commentCount } = summary;
  const fields = { isFavorite, upCount, downCount, myReaction, commentCount };
  const merged = { ...mergeMemberProfiles(cached, summary.members), ...fields };
  return shallowEqual(cached, merged) ? cached : merged;
}

/** Whether `change` needs a refetch, because changes before it are missing from `list`. */
export function hasVersionGap(list: List | undefined, change: TaskChange): boolean {
  return !list?.isLoaded || change.version > list.version + 1;
}

/** Ignores a change that is not the list's next version. */
export function applyTaskChange(list: List, change: TaskChange): List {
  if (!list.isLoaded || change.version !== list.version + 1) return list;

  const deletedIds = new Set(change.deletedTaskIds);
  const unmatchedTasks = new Map(change.tasks.map((task) => [task.id, task]));
  let hasNewPositions = false;
  const tasks: Task[] = [];
  for (const task of list.tasks) {
    if (deletedIds.has(task.id)) continue;
    const changedTask = unmatchedTasks.get(task.id);
    unmatchedTasks.delete(task.id);
    hasNewPositions ||= changedTask !== undefined && changedTask.position !== task.position;
    tasks.push(changedTask ?? task);
  }
  tasks.push(...unmatchedTasks.values());
  if (hasNewPositions || unmatchedTasks.size > 0) {
    tasks.sort(
      (left, right) => left.position - right.position || compareStrings(left.id, right.id),
    );
  }

  const { version, taskCount, doneCount } = change;
  return { ...list, tasks, version, taskCount, doneCount };
}
