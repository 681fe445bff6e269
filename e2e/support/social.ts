import { randomUUID } from 'node:crypto';

import type { Locator, Page } from '@playwright/test';

import type { TestUser } from './api';
import { openTab } from './fixtures';

export interface ShownNotification {
  title: string;
  body: string;
  data: unknown;
}

export async function followUser(follower: TestUser, followee: TestUser): Promise<void> {
  await follower.api.put(`/users/${followee.id}/follow`);
}

export async function postComment(author: TestUser, listId: string, body: string): Promise<string> {
  const id = randomUUID();
  await author.api.post(`/lists/${listId}/comments`, { id, body });
  return id;
}

/** The profile of `user` as `viewer` sees it. */
export async function fetchProfile(viewer: TestUser, user: TestUser) {
  return (await viewer.api.get(`/users/${user.id}`)).data;
}

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export async function searchDiscover(page: Page, query: string): Promise<void> {
  await openTab(page, 'Discover');
  await page.getByRole('textbox', { name: 'Search by handle or list title' }).fill(query);
}

export async function openProfile(page: Page, user: TestUser): Promise<void> {
  await searchDiscover(page, user.handle);
  await page.getByRole('button', { name: `${user.displayName}, @${user.handle}` }).click();
}

/** Returns an array that collects the device notifications that the app shows from now on. */
export async function recordDeviceNotifications(page: Page): Promise<ShownNotification[]> {
  const notifications: ShownNotification[] = [];
  await page.exposeFunction('recordNotification', (shown: ShownNotification) =>
    notifications.push(shown),
  );
  await page.evaluate(
    `addEventListener('duely:notification', (event) => recordNotification(event.detail))`,
  );
  return notifications;
}

export async function tapDeviceNotification(page: Page, shown: ShownNotification): Promise<void> {
  await page.evaluate(
    (detail) => window.dispatchEvent(new CustomEvent('duely:notification-tap', { detail })),
    shown.data,
  );
}

/** Restarts the app as a tap on `shown` does: the tap is reported as soon as the app subscribes. */
export async function launchFromDeviceNotification(
  page: Page,
  shown: ShownNotification,
): Promise<void> {
  await page.addInitScript((detail) => {
    const addListener = window.addEventListener.bind(window);
    window.addEventListener = (...args: Parameters<typeof addListener>) => {
      addListener(...args);
      const [type] = args;
      if (type === 'duely:notification-tap')
        window.dispatchEvent(new CustomEvent(type, { detail }));
    };
  }, shown.data);
  await page.reload();
}
