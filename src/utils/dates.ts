import { utc } from '@date-fns/utc';
import { addDays, differenceInCalendarDays, isValid, lightFormat, parseISO } from 'date-fns';

/** A day without a time or zone, as `YYYY-MM-DD`. String comparison orders them by date. */
export type CalendarDate = string;

export const MIN_DATE: CalendarDate = '1970-01-01';
export const MAX_DATE: CalendarDate = '2199-12-31';

const DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

// Arithmetic runs in UTC, which unlike some local zones has never skipped a day.
const IN_UTC = { in: utc };

/** The day on which `instant` falls in the device's time zone. */
export function toCalendarDate(instant: Date | number): CalendarDate {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** The start of `date` in the device's time zone, for display. */
export function parseCalendarDate(date: CalendarDate): Date {
  return parseISO(date);
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return lightFormat(addDays(parseISO(date, IN_UTC), dayCount), 'yyyy-MM-dd');
}

/** Positive when `endDate` is after `startDate`. */
export function getDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return differenceInCalendarDays(parseISO(endDate, IN_UTC), parseISO(startDate, IN_UTC), IN_UTC);
}

export function isCalendarDate(value: string): boolean {
  return DATE_PATTERN.test(value) && isValid(parseISO(value, IN_UTC));
}

export function isDateInRange(date: CalendarDate): boolean {
  return date >= MIN_DATE && date <= MAX_DATE;
}
