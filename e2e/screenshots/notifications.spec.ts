import { createList, createUser, getDateFromToday } from '../support/api';
import { captureScreen } from '../support/captureScreen';
import { expect, openTab, test } from '../support/fixtures';
import { followUser, postComment } from '../support/social';

test('Notifications', async ({ openApp }) => {
  const jonas = await createUser('Jonas Lind');
  const maya = await createUser('Maya Okafor');
  const priya = await createUser('Priya Shah');
  const tomas = await createUser('Tomás Braga');
  const aiko = await createUser('Aiko Kimura');
  const move = await createList(maya, {
    deadline: getDateFromToday(9),
    members: [jonas, priya],
    tasks: [1, 2, 3, 4, 5].map((dayCount) => ({
      title: `Pack box ${dayCount}`,
      dueDate: getDateFromToday(dayCount),
      assigneeId: dayCount <= 2 ? jonas.id : undefined,
    })),
  });
  const sourdough = await createList(jonas, { title: 'Sourdough weekend', visibility: 'public' });
  for (const user of [priya, tomas, aiko]) {
    await user.api.put(`/lists/${sourdough.id}/reaction`, { value: 1 });
  }
  await jonas.api.post('/notifications/read', {});
  await postComment(priya, move.id, 'I have ten spare boxes');
  await followUser(tomas, jonas);
  await maya.api.patch(`/lists/${move.id}`, { deadline: getDateFromToday(12) });

  const page = await openApp(jonas);
  await openTab(page, 'Notifications');
  await expect(page.getByText('5 tasks · 2 yours')).toBeVisible();
  await captureScreen(page, 'notifications');

  await page.context().setOffline(true);
  await expect(page.getByText(/^Offline/).last()).toBeVisible();
  await captureScreen(page, 'notifications-offline');
});

test('Notifications with the longest text', async ({ openApp }) => {
  const jonas = await createUser('Jonas Lind');
  const author = await createUser('Maximiliana Wolfeschlegelsteinhausenberg');
  const list = await createList(author, {
    title: 'Everything to arrange before the whole family moves across the continent in June',
    members: [jonas],
    tasks: [{ title: 'Book the moving van', dueDate: getDateFromToday(2) }],
  });
  await postComment(author, list.id, 'First');
  await postComment(author, list.id, 'The van only fits the sofa without its legs. '.repeat(20));
  await author.api.patch(`/tasks/${list.tasks[0].id}`, { dueDate: getDateFromToday(400) });

  const page = await openApp(jonas);
  await openTab(page, 'Notifications');
  await expect(page.getByText('2 comments')).toBeVisible();
  await captureScreen(page, 'notifications-longest');
});

test('Notifications, empty', async ({ openApp }) => {
  const page = await openApp(await createUser('Jonas Lind'));
  await openTab(page, 'Notifications');
  await expect(page.getByText('Nothing new yet')).toBeVisible();
  await captureScreen(page, 'notifications-empty');
});
