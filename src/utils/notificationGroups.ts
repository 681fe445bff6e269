import { parseISO } from 'date-fns';

import type { Notification } from '@/services/api/types';

import { getDaysBetween, toCalendarDate, type CalendarDate } from './dates';

/** Similar notifications that are shown as one row, newest first. */
export type NotificationGroup = [Notification, ...Notification[]];

export interface NotificationDay {
  date: CalendarDate;
  groups: NotificationGroup[];
}

export interface DateChange {
  oldDate: CalendarDate | null;
  newDate: CalendarDate | null;
  /** Null when the date was set or cleared. */
  deltaDays: number | null;
}

function getGroupKey({ id, type, actor, targetId, payload }: Notification): string {
  switch (type) {
    case 'comment':
      return `${type}:${payload.listId}`;
    case 'reaction':
    case 'share':
      return `${type}:${targetId}`;
    // Each follower keeps a row, because the row holds the button that follows them back.
    case 'follow':
    case 'chat':
      return `${type}:${actor.id}`;
    // Each deadline change keeps a row, because it has its own set of moved tasks.
    case 'due_change':
      return payload.taskId ? `${type}:${payload.listId}:${actor.id}` : id;
  }
}

/** Splits a newest-first feed by local day, and folds each day's similar notifications. */
export function groupNotifications(notifications: readonly Notification[]): NotificationDay[] {
  const groupsByDate = new Map<CalendarDate, Map<string, NotificationGroup>>();

  for (const notification of notifications) {
    const date = toCalendarDate(parseISO(notification.createdAt));
    const groups = groupsByDate.get(date) ?? new Map<string, NotificationGroup>();
    groupsByDate.set(date, groups);

    const key = getGroupKey(notification);
    const group = groups.get(key);
    if (group) {
      group.push(notification);
    } else {
      groups.set(key, [notification]);
    }
  }

  return Array.from(groupsByDate, ([date, groups]) => ({ date, groups: [...groups.values()] }));
}

export function getUnreadIds(group: NotificationGroup): string[] {
  return group.filter(({ readAt }) => readAt === null).map(({ id }) => id);
}

/** Each actor's newest notification in the group. */
export function getLatestPerActor(group: NotificationGroup): Notification[] {
  return group.filter(
    (notification, index) =>
      group.findIndex(({ actor }) => actor.id === notification.actor.id) === index,
  );
}

/** The distinct tasks whose due dates were edited one by one. Empty for a deadline change. */
export function getEditedTaskIds(group: NotificationGroup): string[] {
  return [...new Set(group.flatMap(({ payload }) => payload.taskId ?? []))];
}

/** The net change over a `due_change` group that concerns one deadline or one task. */
export function getDateChange(group: NotificationGroup): DateChange {
  const oldDate = group.at(-1)?.payload.oldDate ?? null;
  const newDate = group[0].payload.newDate ?? null;
  const deltaDays = oldDate && newDate ? getDaysBetween(oldDate, newDate) : null;
  return { oldDate, newDate, deltaDays };
}

/** The direction of every actor's latest thumb, or `mixed` when they differ. */
export function getReactionDirection(group: NotificationGroup): 'up' | 'down' | 'mixed' {
  const values = new Set(getLatestPerActor(group).map(({ payload }) => payload.reactionValue));
  if (values.size > 1) return 'mixed';
  return values.has(1) ? 'up' : 'down';
}
