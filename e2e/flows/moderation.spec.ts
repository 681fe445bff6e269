import { createList, createUser } from '../support/api';
import { expect, goBack, openTab, test } from '../support/fixtures';
import { fetchProfile, followUser, getButton, openProfile } from '../support/social';

test('blocking from a profile hides the user and their lists', async ({ openApp }) => {
  const tomas = await createUser('Tomás Braga');
  const maya = await createUser('Maya Okafor');
  await createList(tomas, { title: 'A week on the Camino', visibility: 'public' });
  await followUser(maya, tomas);
  const page = await openApp(maya);
  await openTab(page, 'Discover');
  await getButton(page, "Open Tomás Braga's profile").click();

  await getButton(page, 'More options').click();
  await getButton(page, 'Block').click();
  await expect(page.getByText(/Lists you are both in keep working/)).toBeVisible();
  await getButton(page, 'Block').click();

  await expect(page.getByText('You blocked Tomás Braga')).toBeVisible();
  await expect(getButton(page, 'Message')).toHaveCount(0);
  await goBack(page);
  await expect(page.getByText('Follow people to see their lists')).toBeVisible();
});

test('blocking offline explains the failure and keeps the sheet open', async ({ openApp }) => {
  const tomas = await createUser('Tomás Braga');
  const page = await openApp(await createUser('Maya Okafor'));
  await openProfile(page, tomas);
  await getButton(page, 'More options').click();
  await getButton(page, 'Block').click();
  await page.context().setOffline(true);

  await getButton(page, 'Block').click();

  await expect(page.getByRole('dialog').getByText(/connection|offline/i)).toBeVisible();
});

test('unblocking in Settings removes the user from Blocked people', async ({ openApp }) => {
  const tomas = await createUser('Tomás Braga');
  const maya = await createUser('Maya Okafor');
  await maya.api.put(`/users/${tomas.id}/block`);
  const page = await openApp(maya);
  await openTab(page, 'OwnProfile');
  await getButton(page, 'Settings').click();
  await getButton(page, 'Blocked people').click();

  await getButton(page, 'Unblock Tomás Braga').click();

  await expect(page.getByText("You haven't blocked anyone")).toBeVisible();
  expect((await fetchProfile(maya, tomas)).isBlocked).toBe(false);
});

test('a report sends its reason and details', async ({ openApp }) => {
  const tomas = await createUser('Tomás Braga');
  const page = await openApp(await createUser('Maya Okafor'));
  await openProfile(page, tomas);
  await getButton(page, 'More options').click();
  await getButton(page, 'Report').click();
  await page.getByRole('radio', { name: 'Spam or a scam' }).click();
  await page.getByRole('textbox', { name: 'Details (optional)' }).fill('Sells fake tickets');
  const reportRequest = page.waitForRequest('**/reports');

  await getButton(page, 'Send report').click();

  expect((await reportRequest).postDataJSON()).toEqual({
    targetType: 'user',
    targetId: tomas.id,
    reason: 'spam',
    details: 'Sells fake tickets',
  });
  await expect(page.getByText('Report sent. Thank you.')).toBeVisible();
});
