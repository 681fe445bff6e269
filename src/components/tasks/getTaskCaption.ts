import type { IconName } from '@/components/common/Icon';
import { t } from '@/i18n';
import { formatRelativeDate, formatShortDate, formatSignedDays } from '@/i18n/formatDates';
import type { Task } from '@/services/api/types';
import type { ColorName } from '@/theme/tokens';
import type { CalendarDate } from '@/utils/dates';
import { isTaskOverdue } from '@/utils/taskView';

export interface TaskCaption {
  icon: IconName;
  text: string;
  color: ColorName;
}

export interface TaskCaptionOptions {
  today: CalendarDate;
  /** The list's deadline. A task that is due after it gets a warning. */
  deadline?: CalendarDate | null;
  /** Marks the task as moved by this many days; null if its due date was set or cleared. */
  movedDays?: number | null;
  /** Leads the caption where the tasks of several lists are shown together. */
  listTitle?: string;
  /** For a row under a heading that already gives its due date. */
  isDueDateHidden?: boolean;
}

function getDueDateCaption(
  task: Task,
  { today, deadline, movedDays }: TaskCaptionOptions,
): TaskCaption | null {
  const { dueDate } = task;
  if (dueDate === null) {
    if (movedDays !== null) return null;
    return { icon: 'calendar', text: t('tasks.row.dateRemoved'), color: 'primary' };
  }

  const isOverdue = isTaskOverdue(task, today);
  if (deadline && dueDate > deadline && !task.done) {
    const text = t('tasks.row.afterDeadline', { date: formatShortDate(dueDate, today) });
    return { icon: 'alert-triangle', text, color: isOverdue ? 'danger' : 'warning' };
  }

  const date = formatRelativeDate(dueDate, today);
  if (movedDays !== undefined) {
    const text =
      movedDays === null
        ? t('tasks.row.dateChanged', { date })
        : t('tasks.row.moved', { date, days: formatSignedDays(movedDays) });
    return { icon: 'calendar', text, color: isOverdue ? 'danger' : 'primary' };
  }

  if (isOverdue) return { icon: 'alert-circle', text: date, color: 'danger' };
  const isDueToday = dueDate === today && !task.done;
  return { icon: 'calendar', text: date, color: isDueToday ? 'primary' : 'secondary' };
}

/** The line under a task's title, or null when there is nothing to say. */
export function getTaskCaption(task: Task, options: TaskCaptionOptions): TaskCaption | null {
  const { listTitle, isDueDateHidden } = options;
  const caption = isDueDateHidden ? null : getDueDateCaption(task, options);
  if (listTitle === undefined) return caption;
  if (!caption) return { icon: 'list', text: listTitle, color: 'secondary' };
  return { icon: 'list', text: `${listTitle} · ${caption.text}`, color: caption.color };
}
