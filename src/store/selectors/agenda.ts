import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import type { Member, Task } from '@/services/api/types';
import type { CalendarDate } from '@/utils/dates';
import { compareStrings } from '@/utils/text';

import type { List } from '../models';
import type { RootState } from '../types';
import { selectAllLists } from './lists';
import { selectCurrentUserId, selectToday } from './session';

/** `forMe` is the tasks assigned to the user, and the unassigned tasks of the lists they own. */
export type AgendaScope = 'forMe' | 'everyone';

export type AgendaItem = { task: Task; listTitle: string; assignee: Member | undefined };

export type AgendaSection =
  | { kind: 'overdue'; items: AgendaItem[] }
  | { kind: 'today' | 'upcoming'; date: CalendarDate; items: AgendaItem[] };

export type AgendaSummary = {
  overdueCount: number;
  todayCount: number;
  upcomingCount: number;
  /** The earliest due date after today. */
  nextDueDate: CalendarDate | null;
};

const buildItem = weakMapMemoize(
  (task: Task, listTitle: string, assignee: Member | undefined): AgendaItem => ({
    task,
    listTitle,
    assignee,
  }),
);

/** A list's open, dated tasks by due date. Memoized, so a tick regroups only its own list. */
const groupByDueDate = weakMapMemoize((list: List, scope: AgendaScope, userId: string | null) => {
  const tasksByDate = new Map<CalendarDate, Task[]>();
  for (const task of list.tasks) {
    if (task.done || task.dueDate === null) continue;
    const isForUser = task.assigneeId ? task.assigneeId === userId : list.role === 'owner';
    if (scope === 'forMe' && !isForUser) continue;
    const tasks = tasksByDate.get(task.dueDate);
    if (tasks) tasks.push(task);
    else tasksByDate.set(task.dueDate, [task]);
  }
  return tasksByDate;
});

const selectMemberLists = createSelector([selectAllLists], (lists) =>
  lists.filter((list) => list.role !== null),
);

const selectScope = (_state: RootState, scope: AgendaScope): AgendaScope => scope;

export const selectAgenda = createSelector(
  [selectMemberLists, selectScope, selectCurrentUserId, selectToday],
  (lists, scope, userId, today): AgendaSection[] => {
    const itemsByDate = new Map<CalendarDate, AgendaItem[]>();
    for (const list of lists) {
      for (const [date, tasks] of groupByDueDate(list, scope, userId)) {
        const items = itemsByDate.get(date) ?? [];
        for (const task of tasks) {
          const assignee = list.members.find((member) => member.id === task.assigneeId);
          items.push(buildItem(task, list.title, assignee));
        }
        itemsByDate.set(date, items);
      }
    }

    const days = [...itemsByDate].sort(([left], [right]) => compareStrings(left, right));
    const overdueItems = days.filter(([date]) => date < today).flatMap(([, items]) => items);
    const sections: AgendaSection[] = days
      .filter(([date]) => date >= today)
      .map(([date, items]) => ({ kind: date === today ? 'today' : 'upcoming', date, items }));
    return overdueItems.length > 0
      ? [{ kind: 'overdue', items: overdueItems }, ...sections]
      : sections;
  },
);

/** Counts everyone's tasks. Null when no open task has a date. */
export const selectAgendaSummary = createSelector(
  [selectMemberLists, selectCurrentUserId, selectToday],
  (lists, userId, today): AgendaSummary | null => {
    const summary: AgendaSummary = {
      overdueCount: 0,
      todayCount: 0,
      upcomingCount: 0,
      nextDueDate: null,
    };
    for (const list of lists) {
      for (const [date, tasks] of groupByDueDate(list, 'everyone', userId)) {
        if (date < today) {
          summary.overdueCount += tasks.length;
        } else if (date === today) {
          summary.todayCount += tasks.length;
        } else {
          summary.upcomingCount += tasks.length;
          if (!summary.nextDueDate || date < summary.nextDueDate) summary.nextDueDate = date;
        }
      }
    }
    return summary.overdueCount + summary.todayCount + summary.upcomingCount > 0 ? summary : null;
  },
);
