import { differenceInMinutes, parseISO } from 'date-fns';

import { getDaysBetween, toCalendarDate, type CalendarDate } from '@/utils/dates';

import { t } from './index';

const MINUTES_PER_HOUR = 60;
const DAYS_PER_WEEK = 7;

/** Uses the device's locale. Calendar dates have no zone, so they are parsed and shown in UTC. */
function createDateFormatter(options: Intl.DateTimeFormatOptions): (date: CalendarDate) => string {
  const formatter = new Intl.DateTimeFormat(undefined, { ...options, timeZone: 'UTC' });
  return (date) => formatter.format(parseISO(`${date}T00:00:00Z`));
}

const formatMonthDay = createDateFormatter({ month: 'short', day: 'numeric' });
const formatMonthDayYear = createDateFormatter({ month: 'short', day: 'numeric', year: 'numeric' });
const formatWeekdayMonthDay = createDateFormatter({
  weekday: 'short',
  month: 'short',
  day: 'numeric',
});

/** "Sunday" */
export const formatWeekday = createDateFormatter({ weekday: 'long' });
/** "S" */
export const formatWeekdayInitial = createDateFormatter({ weekday: 'narrow' });
/** "June 2027" */
export const formatMonthYear = createDateFormatter({ month: 'long', year: 'numeric' });
/** "Tuesday, June 1" */
export const formatLongDate = createDateFormatter({
  weekday: 'long',
  month: 'long',
  day: 'numeric',
});
/** "June 1, 2027" */
export const formatFullDate = createDateFormatter({
  month: 'long',
  day: 'numeric',
  year: 'numeric',
});

function isSameYear(date: CalendarDate, today: CalendarDate): boolean {
  return date.slice(0, 4) === today.slice(0, 4);
}

/** "Jun 10", or "Jun 10, 2028" in another year. */
export function formatShortDate(date: CalendarDate, today: CalendarDate): string {
  return isSameYear(date, today) ? formatMonthDay(date) : formatMonthDayYear(date);
}

/** "Thu, Jun 10", or "Jun 10, 2028" in another year. */
export function formatWeekdayDate(date: CalendarDate, today: CalendarDate): string {
  return isSameYear(date, today) ? formatWeekdayMonthDay(date) : formatMonthDayYear(date);
}

/** "Yesterday", "Today", "Tomorrow", or the date with its weekday. */
export function formatRelativeDate(date: CalendarDate, today: CalendarDate): string {
  switch (getDaysBetween(today, date)) {
    case -1:
      return t('common.dates.yesterday');
    case 0:
      return t('common.dates.today');
    case 1:
      return t('common.dates.tomorrow');
    default:
      return formatWeekdayDate(date, today);
  }
}

/** "Today", "Yesterday", the weekday within a week, or the date. */
export function formatPastDate(date: CalendarDate, today: CalendarDate): string {
  const elapsedDays = getDaysBetween(date, today);
  if (elapsedDays <= 1) return formatRelativeDate(date, today);
  return elapsedDays < DAYS_PER_WEEK ? formatWeekday(date) : formatShortDate(date, today);
}

/** "9:41 AM", for an ISO timestamp. */
export function formatTime(timestamp: string): string {
  return parseISO(timestamp).toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
}

/** "Just now", "2 min ago", "3 h ago", then as `formatPastDate`, for an ISO timestamp. */
export function formatTimeAgo(timestamp: string, nowMs: number): string {
  const instant = parseISO(timestamp);
  const elapsedMinutes = differenceInMinutes(nowMs, instant);
  if (elapsedMinutes < 1) return t('common.dates.justNow');
  if (elapsedMinutes < MINUTES_PER_HOUR)
    return t('common.dates.minutesAgo', { count: elapsedMinutes });

  const date = toCalendarDate(instant);
  const today = toCalendarDate(nowMs);
  if (date !== today) return formatPastDate(date, today);
  return t('common.dates.hoursAgo', { count: Math.floor(elapsedMinutes / MINUTES_PER_HOUR) });
}

/** "+3 days" or "−1 day" */
export function formatSignedDays(deltaDays: number): string {
  return t('common.dates.signedDays', {
    sign: deltaDays < 0 ? '−' : '+',
    count: Math.abs(deltaDays),
  });
}
