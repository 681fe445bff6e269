import type { Locator, Page } from '@playwright/test';

import type { TestUser } from './api';
import { fetchTasks, getButton } from './listDetail';

/**
 * Phone options that start the clock at noon UTC on `date`. Playwright's fake `Date` cannot be
 * subclassed, which turns the app's UTC dates into local ones: do not combine it with a time zone.
 */
export function startClockOn(date: string) {
  return { prepare: (page: Page) => page.clock.install({ time: `${date}T12:00:00Z` }) };
}

export function getDay(page: Page, date: string): Locator {
  return page.getByTestId(`day-${date}`);
}

export async function openDeadlineSheet(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^Change deadline/ }).click();
}

/** Moves the open list's deadline to `date`, which is in the same month, in three taps. */
export async function shiftDeadline(page: Page, date: string): Promise<void> {
  await openDeadlineSheet(page);
  await getDay(page, date).click();
  await page.getByRole('button', { name: /^Move dates?$/ }).click();
}

/** Moves the open list's deadline by `weekCount` weeks, up to the confirmation. */
export async function stepDeadlineByWeeks(page: Page, weekCount: number): Promise<void> {
  await openDeadlineSheet(page);
  for (let week = 0; week < weekCount; week++) await getButton(page, '+1 week').click();
  await getButton(page, 'Continue').click();
}

export async function fetchDueDates(user: TestUser, listId: string): Promise<(string | null)[]> {
  return (await fetchTasks(user, listId)).map((task) => task.dueDate);
}
