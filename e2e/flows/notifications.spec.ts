import { createList, createUser, fetchPushTypes, getDateFromToday } from '../support/api';
import { expect, goBack, openTab, test } from '../support/fixtures';
import {
  fetchProfile,
  followUser,
  getButton,
  launchFromDeviceNotification,
  postComment,
  recordDeviceNotifications,
  tapDeviceNotification,
} from '../support/social';

async function createSharedList() {
  const maya = await createUser('Maya Okafor');
  const jonas = await createUser('Jonas Lind');
  const list = await createList(maya, {
    deadline: getDateFromToday(10),
    members: [jonas],
    tasks: [
      { title: 'Book the moving van', dueDate: getDateFromToday(4), assigneeId: jonas.id },
      { title: 'Pack the kitchen', dueDate: getDateFromToday(6) },
      { title: 'Find a home for the plants' },
    ],
  });
  await jonas.api.post('/notifications/read', {});
  return { maya, jonas, list };
}

test('acceptance check 3: Sharing', async ({ openApp }) => {
  const maya = await createUser('Maya Okafor');
  const jonas = await createUser('Jonas Lind');
  await createList(maya, { title: 'Weekly groceries' });
  const jonasPage = await openApp(jonas);
  const shownNotifications = await recordDeviceNotifications(jonasPage);
  const mayaPage = await openApp(maya);

  await getButton(mayaPage, /^Weekly groceries/).click();
  await getButton(mayaPage, 'More options').click();
  await mayaPage.getByRole('dialog').getByRole('button', { name: 'Share', exact: true }).click();
  await mayaPage.getByRole('dialog').getByRole('textbox').fill(jonas.handle);
  await getButton(mayaPage, /^Add Jonas Lind/).click();

  const sentence = 'Maya Okafor shared Weekly groceries with you';
  await expect.poll(() => shownNotifications).toMatchObject([{ body: sentence }]);
  expect(await fetchPushTypes(jonas)).toEqual(['share']);
  await jonasPage.getByRole('tab', { name: 'Shared' }).click();
  await expect(getButton(jonasPage, /^Weekly groceries/)).toBeVisible();
  await openTab(jonasPage, 'Notifications');
  await expect(jonasPage.getByText(sentence)).toBeVisible();
});

test('a deadline notification opens the list with the moved tasks marked', async ({ openApp }) => {
  const { maya, jonas, list } = await createSharedList();
  const page = await openApp(jonas);
  await openTab(page, 'Notifications');
  await maya.api.patch(`/lists/${list.id}`, { deadline: getDateFromToday(13) });

  await getButton(page, /moved the deadline of Move to Lisbon.*2 tasks · 1 yours/).click();

  await expect(page.getByText(/moved \+3 days/)).toHaveCount(2);
});

test("a task's date notification marks only that task", async ({ openApp }) => {
  const { maya, jonas, list } = await createSharedList();
  await maya.api.patch(`/tasks/${list.tasks[1].id}`, { dueDate: getDateFromToday(8) });
  const page = await openApp(jonas);
  await openTab(page, 'Notifications');

  await getButton(page, /Maya Okafor moved Pack the kitchen in Move to Lisbon/).click();

  await expect(page.getByText(/moved \+2 days/)).toHaveCount(1);
});

test('opening a comment notification shows the thread and marks it read', async ({ openApp }) => {
  const { maya, jonas, list } = await createSharedList();
  await postComment(maya, list.id, 'I have ten spare boxes');
  const page = await openApp(jonas);
  await openTab(page, 'Notifications');

  await getButton(page, /^Unread, Maya Okafor commented on Move to Lisbon/).click();

  await expect(page.getByRole('heading', { name: 'Comments' })).toBeVisible();
  await goBack(page);
  await expect(getButton(page, /^Maya Okafor commented on Move to Lisbon/)).toBeVisible();
  await expect(page.getByTestId('tab-Notifications')).toHaveAccessibleName('Notifications');
});

test('a follower can be followed back from the notification', async ({ openApp }) => {
  const maya = await createUser('Maya Okafor');
  const tomas = await createUser('Tomás Braga');
  await followUser(tomas, maya);
  const page = await openApp(maya);
  await openTab(page, 'Notifications');

  await getButton(page, 'Follow back Tomás Braga').click();

  await expect.poll(async () => (await fetchProfile(maya, tomas)).isFollowing).toBe(true);
});

test('repeated follows and thumbs fold into one row of each type', async ({ openApp }) => {
  const maya = await createUser('Maya Okafor');
  const tomas = await createUser('Tomás Braga');
  const list = await createList(maya, { visibility: 'public' });
  for (let round = 0; round < 10; round++) {
    await followUser(tomas, maya);
    await tomas.api.put(`/lists/${list.id}/reaction`, { value: 1 });
    await tomas.api.delete(`/users/${maya.id}/follow`);
    await tomas.api.delete(`/lists/${list.id}/reaction`);
  }
  const page = await openApp(maya);

  await openTab(page, 'Notifications');

  await expect(getButton(page, /started following you/)).toHaveCount(1);
  await expect(getButton(page, /gave Move to Lisbon a thumbs up/)).toHaveCount(1);
  expect((await fetchPushTypes(maya)).filter((type) => type === 'reaction')).toHaveLength(1);
});

test('older notifications load when whole pages fold into one row', async ({ openApp }) => {
  const { maya, jonas, list } = await createSharedList();
  for (let index = 0; index < 70; index++) await postComment(maya, list.id, `Box ${index}`);
  const page = await openApp(jonas);

  await openTab(page, 'Notifications');

  await expect(page.getByText('70 comments')).toBeVisible();
  await expect(getButton(page, /shared Move to Lisbon with you/)).toBeVisible();
});

test('a new notification appears at the top of a long feed', async ({ openApp }) => {
  const maya = await createUser('Maya Okafor');
  for (let index = 0; index < 12; index++) {
    await followUser(await createUser(`Follower ${index}`), maya);
  }
  const page = await openApp(maya);
  await openTab(page, 'Notifications');
  await expect(getButton(page, /Follower 11 started following you/)).toBeVisible();

  await followUser(await createUser('Priya Shah'), maya);

  await expect(getButton(page, /Priya Shah started following you/)).toBeInViewport({ ratio: 1 });
});

test('Mark all read on one phone clears the badge on another', async ({ openApp }) => {
  const { maya, jonas, list } = await createSharedList();
  const firstPhone = await openApp(jonas);
  const secondPhone = await openApp(jonas);
  const secondPhoneTab = secondPhone.getByTestId('tab-Notifications');
  await followUser(maya, jonas);
  await postComment(maya, list.id, 'I have ten spare boxes');
  await expect(secondPhoneTab).toHaveAccessibleName('Notifications, 2 unread');
  await openTab(firstPhone, 'Notifications');

  await getButton(firstPhone, 'Mark all read').click();

  await expect(secondPhoneTab).toHaveAccessibleName('Notifications');
  await expect(getButton(firstPhone, /^Unread/)).toHaveCount(0);
});

test('tapping a device notification opens its target', async ({ openApp }) => {
  const { maya, jonas, list } = await createSharedList();
  const page = await openApp(jonas);
  const shownNotifications = await recordDeviceNotifications(page);
  await maya.api.patch(`/lists/${list.id}`, { deadline: getDateFromToday(13) });
  await expect.poll(() => shownNotifications).toHaveLength(1);

  await tapDeviceNotification(page, shownNotifications[0]);

  await expect(page.getByText(/moved \+3 days/)).toHaveCount(2);
  await expect.poll(async () => (await jonas.api.get('/notifications')).data.unreadCount).toBe(0);
});

test('a device notification that launches the app opens its target', async ({ openApp }) => {
  const { maya, jonas, list } = await createSharedList();
  const page = await openApp(jonas);
  const shownNotifications = await recordDeviceNotifications(page);
  await maya.api.patch(`/lists/${list.id}`, { deadline: getDateFromToday(13) });
  await expect.poll(() => shownNotifications).toHaveLength(1);

  await launchFromDeviceNotification(page, shownNotifications[0]);

  await expect(page.getByText(/moved \+3 days/)).toHaveCount(2);
  await goBack(page);
  await expect(page.getByTestId('tab-Lists')).toBeVisible();
});

test('no device notification is shown while its target is on screen', async ({ openApp }) => {
  const { maya, jonas, list } = await createSharedList();
  const page = await openApp(jonas);
  const shownNotifications = await recordDeviceNotifications(page);
  await page.getByRole('tab', { name: 'Shared' }).click();
  await getButton(page, /^Move to Lisbon/).click();
  await expect(page.getByText('Pack the kitchen')).toBeVisible();

  await maya.api.patch(`/lists/${list.id}`, { deadline: getDateFromToday(13) });
  await followUser(maya, jonas);

  await expect.poll(() => shownNotifications).toMatchObject([{ title: 'New follower' }]);
});
