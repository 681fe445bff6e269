import type { Locator, Page } from '@playwright/test';

import { fetchList, type TestUser } from './api';
import { expect } from './fixtures';

export function getButton(scope: Page | Locator, name: string): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function getCheckbox(page: Page, title: string): Locator {
  return page.getByRole('checkbox', { name: title, exact: true });
}

/** The part of a task's row that opens it; it follows the checkbox. */
export function getTaskRow(page: Page, title: string): Locator {
  return getCheckbox(page, title).locator('xpath=following-sibling::*[1]');
}

export function getAddField(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Add a task' });
}

export async function openList(page: Page, title: string, tabName = 'Mine'): Promise<void> {
  await page.getByRole('tab', { name: tabName }).click();
  await page.getByRole('button', { name: title }).first().click();
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
}

export async function chooseMenuItem(page: Page, name: string): Promise<void> {
  await getButton(page, 'More options').click();
  await getButton(page.getByRole('dialog'), name).click();
}

export async function addTask(page: Page, title: string): Promise<void> {
  await getAddField(page).fill(title);
  await getAddField(page).press('Enter');
}

export async function pasteIntoAddField(page: Page, text: string): Promise<void> {
  await getAddField(page).focus();
  await page.keyboard.insertText(text);
}

export async function dragBy(page: Page, target: Locator, deltaX: number, deltaY: number) {
  await target.hover();
  const box = await target.boundingBox();
  const x = box.x + box.width / 2;
  const y = box.y + box.height / 2;
  await page.mouse.down();
  await page.mouse.move(x + deltaX, y + deltaY, { steps: 40 });
  await page.mouse.up();
}

/** The rendered tasks' titles from top to bottom. Recycled rows are in any order in the DOM. */
export function getRenderedTitles(page: Page): Promise<string[]> {
  return page
    .getByRole('checkbox')
    .evaluateAll((checkboxes) =>
      checkboxes
        .sort((left, right) => left.getBoundingClientRect().y - right.getBoundingClientRect().y)
        .map((checkbox) => checkbox.getAttribute('aria-label')),
    );
}

export async function fetchTasks(user: TestUser, listId: string) {
  return (await fetchList(user, listId)).tasks;
}

export async function fetchTitles(user: TestUser, listId: string): Promise<string[]> {
  return (await fetchTasks(user, listId)).map((task) => task.title);
}
