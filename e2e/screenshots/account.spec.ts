import { createHandle, createList, createUser } from '../support/api';
import { captureScreen } from '../support/captureScreen';
import { API_URL } from '../support/environment';
import { expect, goBack, signIn, test } from '../support/fixtures';
import { openSettings } from '../support/settings';

test('sign-in and profile setup', async ({ openApp }) => {
  const existingUser = await createUser('Maya Okafor');
  const page = await openApp();
  await expect(page.getByText('Shared lists that move with your plans.')).toBeVisible();
  await captureScreen(page, 'sign-in');

  await signIn(page, createHandle('maya'));
  await page.getByRole('textbox', { name: 'Display name' }).fill('Maya Okafor');
  await page.getByRole('textbox', { name: 'Handle' }).fill(existingUser.handle);
  await expect(page.getByText('That handle is taken.')).toBeVisible();
  await captureScreen(page, 'profile-setup-taken');
});

test('settings', async ({ openApp }) => {
  const page = await openApp(await createUser('Maya Okafor'), { notificationPermission: 'denied' });
  await openSettings(page);
  await page.getByRole('switch', { name: 'Comments' }).click();
  await captureScreen(page, 'settings');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await captureScreen(page, 'sign-out');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.context().setOffline(true);
  await page.getByText('Changing these needs a connection.').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-offline');
});

test('edit profile', async ({ openApp }) => {
  const page = await openApp(await createUser('Maya Okafor'));
  await openSettings(page);
  await page
    .getByRole('button', { name: /Edit profile/ })
    .last()
    .click();
  await page
    .getByRole('textbox', { name: 'Display name' })
    .fill('Maria-Magdalena Wolfeschlegelstein-Okafor');
  await page.getByRole('textbox', { name: 'Handle' }).fill(createHandle('maria'));
  await expect(page.getByText('That handle is yours to take.')).toBeVisible();
  await captureScreen(page, 'edit-profile');

  await goBack(page);
  await captureScreen(page, 'discard-changes');
});

test('delete account', async ({ openApp }) => {
  const [maya, ...members] = await Promise.all(
    ['Maya Okafor', 'Jonas Lind', 'Priya Shah'].map(createUser),
  );
  await createList(maya, { members });
  const page = await openApp(maya);
  await page.route(`${API_URL}/me`, (route) =>
    route.fulfill({ status: 500, json: { code: 'internal_error', message: 'injected' } }),
  );
  await openSettings(page);
  await page.getByRole('button', { name: 'Delete account' }).click();
  await expect(page.getByText(/2 people will lose/)).toBeVisible();
  await captureScreen(page, 'delete-account');

  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('DELETE');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete account' }).click();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'delete-account-failed');
});
