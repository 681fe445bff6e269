import { t } from '@/i18n';
import { formatShortDate } from '@/i18n/formatDates';
import type { CalendarDate } from '@/utils/dates';
import {
  getDateChange,
  getEditedTaskIds,
  getLatestPerActor,
  getReactionDirection,
  type DateChange,
  type NotificationGroup,
} from '@/utils/notificationGroups';

export interface TextSegment {
  text: string;
  isEmphasized: boolean;
}

export interface NotificationDetail {
  label: string;
  tone: 'primary' | 'neutral';
}

export interface NotificationDescription {
  segments: TextSegment[];
  details: NotificationDetail[];
  /** The sentence and its details as plain text, for screen readers and device notifications. */
  text: string;
}

const SLOT_PATTERN = /(\{\w+\})/;

/** Only `template` is parsed, never `values`, so users' text cannot act as markup. */
function fillTemplate(template: string, values: Record<string, TextSegment[]>): TextSegment[] {
  return template
    .split(SLOT_PATTERN)
    .filter(Boolean)
    .flatMap((part) => values[part] ?? createSegments(part, false));
}

function createSegments(text: string | null | undefined, isEmphasized: boolean): TextSegment[] {
  return text ? [{ text, isEmphasized }] : [];
}

function getChangeKind({ oldDate, newDate }: DateChange): 'moved' | 'set' | 'cleared' {
  if (!newDate) return 'cleared';
  return oldDate ? 'moved' : 'set';
}

function getSentenceTemplate(group: NotificationGroup): string {
  const { type, targetType } = group[0];
  if (type === 'reaction') {
    const target = targetType === 'comment' ? 'commentReaction' : 'listReaction';
    return t(`notifications.sentences.${target}.${getReactionDirection(group)}`);
  }
  if (type === 'due_change') {
    const taskCount = getEditedTaskIds(group).length;
    if (taskCount > 1) return t('notifications.sentences.dueDate.several');
    const subject = taskCount === 1 ? 'dueDate' : 'deadline';
    const changeKind = getChangeKind(getDateChange(group));
    return t(`notifications.sentences.${subject}.${changeKind}`);
  }
  return t(`notifications.sentences.${type}`);
}

function describeActors(group: NotificationGroup): TextSegment[] {
  const actor = createSegments(group[0].actor.displayName, true);
  const count = getLatestPerActor(group).length - 1;
  if (count === 0) return actor;
  return fillTemplate(t('notifications.actorAndOthers', { count }), {
    '{actor}': actor,
  });
}

function describeDateChange(change: DateChange, today: CalendarDate): string | null {
  const oldDate = change.oldDate && formatShortDate(change.oldDate, today);
  const newDate = change.newDate && formatShortDate(change.newDate, today);
  if (oldDate && newDate) return t('notifications.details.dateMoved', { oldDate, newDate });
  return oldDate ? t('notifications.details.dateCleared', { oldDate }) : newDate;
}

function getDueChangeDetails(group: NotificationGroup, today: CalendarDate): NotificationDetail[] {
  const editedTaskCount = getEditedTaskIds(group).length;
  if (editedTaskCount > 1) {
    const label = t('notifications.details.taskCount', { count: editedTaskCount });
    return [{ label, tone: 'neutral' }];
  }

  const dates = describeDateChange(getDateChange(group), today);
  const details: NotificationDetail[] = dates ? [{ label: dates, tone: 'primary' }] : [];
  const { movedTaskCount, ownTaskCount } = group[0].payload;
  if (editedTaskCount === 0 && movedTaskCount) {
    const tasks = t('notifications.details.taskCount', { count: movedTaskCount });
    const label = ownTaskCount
      ? t('notifications.details.withOwnTaskCount', { tasks, count: ownTaskCount })
      : tasks;
    details.push({ label, tone: 'neutral' });
  }
  return details;
}

function getDetails(group: NotificationGroup, today: CalendarDate): NotificationDetail[] {
  const { type } = group[0];
  if (type === 'due_change') return getDueChangeDetails(group, today);
  if (group.length > 1 && (type === 'comment' || type === 'chat')) {
    const key = type === 'comment' ? 'commentCount' : 'messageCount';
    return [{ label: t(`notifications.details.${key}`, { count: group.length }), tone: 'neutral' }];
  }
  return [];
}

export function describeNotifications(
  group: NotificationGroup,
  today: CalendarDate,
): NotificationDescription {
  const { listTitle, taskTitle, excerpt } = group[0].payload;
  const segments = fillTemplate(getSentenceTemplate(group), {
    '{actors}': describeActors(group),
    '{list}': createSegments(listTitle, true),
    '{task}': createSegments(taskTitle, true),
    '{excerpt}': createSegments(excerpt?.replace(/\s+/g, ' '), false),
  });
  const details = getDetails(group, today);
  const sentence = segments.map(({ text }) => text).join('');
  return { segments, details, text: [sentence, ...details.map(({ label }) => label)].join(' · ') };
}
