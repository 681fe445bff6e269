import { t } from '@/i18n';
import type { List } from '@/store';
import { addCalendarDays, getDaysBetween, isDateInRange, type CalendarDate } from '@/utils/dates';
import { getTextError } from '@/utils/validation';

/** The source's deadline, postponed just enough that none of the copy's dates is in the past. */
export function getDefaultCopyDeadline(
  { deadline, tasks }: Pick<List, 'deadline' | 'tasks'>,
  today: CalendarDate,
): CalendarDate | null {
  if (deadline === null) return null;
  const earliestDate = tasks.reduce(
    (earliest, { dueDate }) => (dueDate !== null && dueDate < earliest ? dueDate : earliest),
    deadline,
  );
  const postponed = addCalendarDays(deadline, Math.max(0, getDaysBetween(earliestDate, today)));
  return isDateInRange(postponed) ? postponed : deadline;
}

/** Marks a duplicate's title as a copy, unless that would exceed the length limit. */
export function getDuplicateTitle(title: string): string {
  const markedTitle = t('lists.copy.defaultTitle', { title });
  return getTextError('listTitle', markedTitle) ? title : markedTitle;
}
