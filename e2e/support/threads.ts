import { randomUUID } from 'node:crypto';

import type { Locator, Page } from '@playwright/test';
import { io } from 'socket.io-client';

import type { TestUser } from './api';
import { API_URL } from './environment';
import { expect, openTab } from './fixtures';

const LONG_PRESS_DURATION_MS = 1_000;

export const SERVER_ERROR = { status: 500, json: { code: 'internal_error', message: 'Injected' } };

export function createNumberedBodies(first: number, last: number): string[] {
  return Array.from({ length: last - first + 1 }, (_, index) => `Number ${first + index}`);
}

/** Sends `bodies` in order over a socket of the sender's own. */
export async function sendMessages(sender: TestUser, recipient: TestUser, bodies: string[]) {
  const token = String(sender.api.defaults.headers.Authorization).replace('Bearer ', '');
  const socket = io(API_URL, { auth: { token }, transports: ['websocket'], forceNew: true });
  try {
    for (const body of bodies) {
      const message = { recipientId: recipient.id, clientId: randomUUID(), body };
      const acknowledgement = await socket.emitWithAck('message:send', message);
      expect(acknowledgement.error).toBeUndefined();
    }
  } finally {
    socket.disconnect();
  }
}

export async function fetchConversation(user: TestUser) {
  return (await user.api.get('/conversations')).data.items[0];
}

/** The stored bodies of the user's latest conversation, oldest first. */
export async function fetchMessageBodies(user: TestUser): Promise<string[]> {
  const { id } = await fetchConversation(user);
  const { data } = await user.api.get(`/conversations/${id}/messages`);
  return data.items.map((message) => message.body).reverse();
}

export function getChatRow(page: Page, otherUser: TestUser): Locator {
  return page.getByTestId('chat').filter({ hasText: otherUser.displayName });
}

export function getMessageField(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Message' });
}

export function getMessage(page: Page, body: string): Locator {
  return page.getByTestId('message').getByText(body, { exact: true });
}

export function getComment(page: Page, body: string): Locator {
  return page.getByTestId('comment').filter({ has: page.getByText(body, { exact: true }) });
}

export async function openChat(page: Page, otherUser: TestUser): Promise<void> {
  await openTab(page, 'Chats');
  await getChatRow(page, otherUser).click();
  await expect(getMessageField(page)).toBeVisible();
}

export async function submitMessage(page: Page, body: string): Promise<void> {
  await getMessageField(page).fill(body);
  await page.getByRole('button', { name: 'Send message' }).click();
}

/** Opens the comments of the list on screen. */
export async function openComments(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^(Add a comment|\d+ comments?)$/ }).click();
  await expect(page.getByRole('textbox', { name: 'Write a comment' })).toBeVisible();
}

export async function submitComment(page: Page, body: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Write a comment' }).fill(body);
  await page.getByRole('button', { name: 'Post comment' }).click();
}

export async function pressAndHold(target: Locator): Promise<void> {
  await target.click({ delay: LONG_PRESS_DURATION_MS, position: { x: 10, y: 10 } });
}

/** The rendered messages from top to bottom. Recycled rows are in any order in the DOM. */
export function getRenderedMessages(page: Page): Promise<string[]> {
  return page
    .getByTestId('message')
    .evaluateAll((bubbles) =>
      bubbles
        .sort((left, right) => left.getBoundingClientRect().y - right.getBoundingClientRect().y)
        .map((bubble) => bubble.textContent),
    );
}

/** Turns the mouse wheel over the thread until `target` is on screen. */
export async function scrollUpTo(page: Page, target: Locator): Promise<void> {
  await page.mouse.move(195, 400);
  await expect(async () => {
    await page.mouse.wheel(0, -300);
    await expect(target).toBeInViewport({ ratio: 1, timeout: 250 });
  }).toPass({ intervals: [0], timeout: 40_000 });
}

export async function getTop(target: Locator): Promise<number> {
  return (await target.boundingBox()).y;
}

/** Holds back the requests for older pages until the returned function is called. */
export async function deferOlderPages(page: Page): Promise<() => void> {
  let releasePages: () => void;
  const released = new Promise<void>((resolve) => (releasePages = resolve));
  await page.route(/\/(messages|comments)\?.*cursor=/, async (route) => {
    await released;
    await route.continue();
  });
  return releasePages;
}
