import type { Page } from '@playwright/test';

import { API_URL } from './environment';

/** Leaves every request and new socket unanswered until the returned function is called. */
export async function stallRequests(page: Page) {
  let isStalled = true;
  await page.route(`${API_URL}/**`, async (route) => {
    if (!isStalled) await route.fallback();
  });
  await page.routeWebSocket(/socket\.io/, (socket) => {
    if (!isStalled) socket.connectToServer();
  });
  return (): void => {
    isStalled = false;
  };
}

/** Answers 500 to the requests of `method` under `path` until the returned function is called. */
export async function failRequests(page: Page, method: string, path: string) {
  let isFailing = true;
  await page.route(`${API_URL}${path}`, (route) =>
    isFailing && route.request().method() === method
      ? route.fulfill({
          status: 500,
          headers: { 'Access-Control-Allow-Origin': '*' },
          json: { code: 'internal_error', message: 'Injected failure' },
        })
      : route.fallback(),
  );
  return (): void => {
    isFailing = false;
  };
}

/** Waits until the app's cache holds `text`, so that a reload finds it. */
export async function waitUntilStored(page: Page, text: string): Promise<void> {
  await page.waitForFunction((expected) => JSON.stringify(localStorage).includes(expected), text);
}
