import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { createHandle, createList, createUser } from '../support/api';
import { API_URL } from '../support/environment';
import { expect, goBack, openTab, signIn, test } from '../support/fixtures';
import { openSettings } from '../support/settings';

async function requestDeletion(page: Page) {
  await openSettings(page);
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('DELETE');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete account' }).click();
}

const getSignInButton = (page: Page) => page.getByRole('button', { name: 'Continue with Google' });

test('cancelling sign-in stays on Sign-In without an error', async ({ openApp }) => {
  const page = await openApp();

  await getSignInButton(page).click();
  await page.getByRole('button', { name: 'Cancel' }).click();

  await expect(getSignInButton(page)).toBeEnabled();
  await expect(page.getByRole('status')).toBeHidden();
});

test('a suggested handle replaces a taken one in Profile Setup', async ({ openApp }) => {
  const existingUser = await createUser('Maya Okafor');
  const page = await openApp();
  await signIn(page, createHandle('maya'));

  await page.getByRole('textbox', { name: 'Handle' }).fill(existingUser.handle);
  await expect(page.getByText('That handle is taken.')).toBeVisible();
  await page.getByRole('button', { name: /^@/ }).first().click();
  await page.getByRole('button', { name: 'Continue', exact: true }).click();

  await expect(page.getByText('No lists yet — create your first')).toBeVisible();
});

test('an edited name shows on the profile', async ({ openApp }) => {
  const page = await openApp(await createUser('Maya Okafor'));
  await openSettings(page);

  await page
    .getByRole('button', { name: /Edit profile/ })
    .last()
    .click();
  await page.getByRole('textbox', { name: 'Display name' }).fill('Maya Lind');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Profile saved')).toBeVisible();
  await goBack(page);

  await expect(page.getByRole('heading', { name: 'Maya Lind' })).toBeVisible();
});

test('leaving Edit Profile asks before discarding typed text', async ({ openApp }) => {
  const page = await openApp(await createUser('Maya Okafor'));
  await openSettings(page);
  await page
    .getByRole('button', { name: /Edit profile/ })
    .last()
    .click();
  await page.getByRole('textbox', { name: 'Display name' }).fill('Maya Lind');

  await goBack(page);
  await page.getByRole('button', { name: 'Keep editing' }).click();

  await expect(page.getByRole('textbox', { name: 'Display name' })).toHaveValue('Maya Lind');
});

test('the system settings hint goes once permission is granted', async ({ openApp }) => {
  const page = await openApp(await createUser('Maya Okafor'), { notificationPermission: 'denied' });
  await openSettings(page);
  const hint = page.getByRole('button', { name: 'Enable in system settings' });

  await hint.click();

  await expect(hint).toBeHidden();
});

test('Export my data shares one JSON file with the lists', async ({ openApp }) => {
  const maya = await createUser('Maya Okafor');
  await createList(maya, { tasks: [{ title: 'Pack the kitchen' }] });
  const page = await openApp(maya);
  await openSettings(page);

  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export my data' }).click();

  const content = await readFile(await (await downloadPromise).path(), 'utf8');
  expect(content).toContain('Pack the kitchen');
});

test("signing out leaves nothing of the user's on the phone", async ({ openApp }) => {
  const maya = await createUser('Maya Okafor');
  await createList(maya);
  const page = await openApp(maya);
  await expect(page.getByText('Move to Lisbon')).toBeVisible();
  await openSettings(page);

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(getSignInButton(page)).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(new RegExp(`${maya.id}|Lisbon|token`));
});

test("the next user on the phone sends none of the previous user's queue", async ({ openApp }) => {
  const [maya, jonas] = await Promise.all([createUser('Maya Okafor'), createUser('Jonas Lind')]);
  await createList(maya, { visibility: 'public', members: [jonas], tasks: [{ title: 'Pack' }] });
  const page = await openApp(maya);
  await page.getByText('Move to Lisbon').click();
  const checkbox = page.getByRole('checkbox', { name: 'Pack' });
  await expect(checkbox).toBeVisible();
  await page.context().setOffline(true);
  await checkbox.click();
  await goBack(page);

  await openSettings(page);
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('button', { name: 'Sign out anyway' }).click();
  await page.context().setOffline(false);
  await signIn(page, jonas.handle);
  await page.getByRole('tab', { name: 'Shared' }).click();
  await page.getByText('Move to Lisbon').click();

  await expect(checkbox).not.toBeChecked();
});

test('acceptance check 11: Account deletion', async ({ openApp }) => {
  const [maya, jonas] = await Promise.all([createUser('Maya Okafor'), createUser('Jonas Lind')]);
  await createList(maya, { members: [jonas] });
  const [mayaPage, jonasPage] = await Promise.all([openApp(maya), openApp(jonas)]);
  await jonasPage.getByRole('tab', { name: 'Shared' }).click();
  await expect(jonasPage.getByText('Move to Lisbon')).toBeVisible();

  await requestDeletion(mayaPage);

  await expect(getSignInButton(mayaPage)).toBeVisible();
  await expect(jonasPage.getByText('Move to Lisbon')).toBeHidden();

  await openTab(jonasPage, 'Discover');
  const searchResponse = jonasPage.waitForResponse(/\/users\?.*query=/);
  await jonasPage.getByRole('textbox').fill(maya.handle);
  expect((await (await searchResponse).json()).items).toEqual([]);

  await signIn(mayaPage, maya.handle);
  await mayaPage.getByRole('textbox', { name: 'Handle' }).fill(maya.handle);
  await mayaPage.getByRole('button', { name: 'Continue', exact: true }).click();
  await expect(mayaPage.getByText('No lists yet — create your first')).toBeVisible();
});

test('a failed deletion deletes nothing and offers Retry', async ({ openApp }) => {
  const maya = await createUser('Maya Okafor');
  await createList(maya);
  const page = await openApp(maya);
  await page.route(`${API_URL}/me`, (route) =>
    route.request().method() === 'DELETE'
      ? route.fulfill({ status: 500, json: { code: 'internal_error', message: 'injected' } })
      : route.fallback(),
  );

  await requestDeletion(page);

  await expect(page.getByText("That didn't work. Nothing was deleted.")).toBeVisible();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeEnabled();
  expect((await maya.api.get('/lists')).data.items).toHaveLength(1);
});

test('a deletion whose response is lost ends on Sign-In', async ({ openApp }) => {
  const page = await openApp(await createUser('Maya Okafor'));
  await page.route(`${API_URL}/me`, async (route) => {
    if (route.request().method() !== 'DELETE') return route.fallback();
    await route.fetch();
    await route.abort();
  });

  await requestDeletion(page);

  await expect(getSignInButton(page)).toBeVisible();
});
