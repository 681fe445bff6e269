import { test as baseTest, expect, type BrowserContext, type Page } from '@playwright/test';

import type { TestUser } from './api';
import { API_URL } from './environment';

/** Logged for the network failures and the reduced motion that tests cause on purpose. */
const EXPECTED_MESSAGE_PATTERN =
  /Failed to load resource|WebSocket connection to|WebSocket is (already in CLOSING|closed)|Reduced motion setting/;
const IPHONE_INSETS = { top: 47, bottom: 34 };

interface PhoneOptions {
  timezoneId?: string;
  notificationPermission?: 'granted' | 'denied';
  /** Runs before the app loads, to install a clock or routes. */
  prepare?: (page: Page) => Promise<unknown>;
}

interface Fixtures {
  /** Opens the app on a phone of its own, signed in as `user` or else at Sign-In. */
  openApp: (user?: TestUser, options?: PhoneOptions) => Promise<Page>;
}

export async function signIn(page: Page, loginName: string): Promise<void> {
  await page.getByRole('button', { name: 'Continue with Google' }).click();
  await page.getByRole('textbox', { name: 'Another test login' }).fill(loginName);
  await page.getByRole('button', { name: 'Use this login' }).click();
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByTestId(`tab-${name}`).click();
}

export async function goBack(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Back', exact: true }).click();
}

export const test = baseTest.extend<Fixtures>({
  openApp: async ({ browser }, provide) => {
    const contexts: BrowserContext[] = [];
    const consoleProblems: string[] = [];

    await provide(
      async (user, { timezoneId = 'UTC', notificationPermission = 'granted', prepare } = {}) => {
        const context = await browser.newContext({
          timezoneId,
          reducedMotion: 'reduce',
          permissions: ['clipboard-read', 'clipboard-write'],
        });
        contexts.push(context);
        const page = await context.newPage();
        page.on('pageerror', (error) => consoleProblems.push(error.message));
        page.on('console', (message) => {
          const isProblem = ['error', 'warning'].includes(message.type());
          if (isProblem && !EXPECTED_MESSAGE_PATTERN.test(message.text())) {
            consoleProblems.push(message.text());
          }
        });
        const devTools = await context.newCDPSession(page);
        await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: IPHONE_INSETS });
        await prepare?.(page);

        await page.goto(`/?${new URLSearchParams({ apiUrl: API_URL, notificationPermission })}`);
        if (user) {
          await signIn(page, user.handle);
          await expect(page.getByTestId('tab-Lists')).toBeVisible();
        }
        return page;
      },
    );

    await Promise.all(contexts.map((context) => context.close()));
    expect(consoleProblems, 'console errors and warnings').toEqual([]);
  },
});

export { expect };
