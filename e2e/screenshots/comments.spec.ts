import type { Route } from '@playwright/test';

import { createList, createUser, type TestUser } from '../support/api';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { getButton, openList } from '../support/listDetail';
import { createServerLink } from '../support/serverLink';
import { postComment } from '../support/social';
import { getComment, openComments, SERVER_ERROR, submitComment } from '../support/threads';

let maya: TestUser;
let jonas: TestUser;

test.beforeEach(async () => {
  [maya, jonas] = await Promise.all([createUser('Maya Okafor'), createUser('Jonas Lind')]);
});

test('a thread, its menu and offline', async ({ openApp }) => {
  const priya = await createUser('Priya Shah');
  const list = await createList(maya, { members: [jonas, priya] });
  const comments: [author: TestUser, body: string, upVoters: TestUser[]][] = [
    [jonas, 'The van only fits the sofa if the legs come off.', [maya, priya]],
    [maya, 'The hex key is in the kitchen drawer.', [jonas]],
    [jonas, 'Found it. Who has boxes?', []],
    [priya, 'I have ten spare boxes', [maya, jonas]],
  ];
  for (const [author, body, upVoters] of comments) {
    const commentId = await postComment(author, list.id, body);
    for (const voter of upVoters) {
      await voter.api.put(`/comments/${commentId}/reaction`, { value: 1 });
    }
  }
  const serverLink = createServerLink();
  const page = await openApp(maya, { prepare: serverLink.install });
  await openList(page, list.title);
  await openComments(page);
  await expect(getComment(page, 'I have ten spare boxes')).toBeVisible();
  await captureScreen(page, 'comments');

  await getButton(page, 'Options for your comment').click();
  await captureScreen(page, 'comments-menu');

  await serverLink.disconnect();
  await page.reload();
  await openList(page, list.title);
  await openComments(page);
  await expect(page.getByText('Comments load when you reconnect')).toBeVisible();
  await captureScreen(page, 'comments-offline');
  await submitComment(page, 'I can pick them up tonight');
  await captureScreen(page, 'comments-waiting');
});

test('loading, an error, empty, the longest text and unavailable', async ({ openApp }) => {
  const owner = await createUser('Maximiliana Wolfeschlegelsteinhausenberg');
  const list = await createList(owner, { title: 'A very long title '.repeat(4), members: [maya] });
  const page = await openApp(maya);
  const heldRoute = new Promise<Route>((resolve) =>
    page.route(/\/comments/, resolve, { times: 1 }),
  );
  await openList(page, list.title, 'Shared');
  await openComments(page);
  await captureScreen(page, 'comments-loading');

  await (await heldRoute).fulfill(SERVER_ERROR);
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'comments-error');

  await getButton(page, 'Retry').click();
  await expect(page.getByText('No comments yet')).toBeVisible();
  await captureScreen(page, 'comments-empty');

  await postComment(owner, list.id, 'A long story. '.repeat(71));
  await postComment(owner, list.id, `https://example.com/${'w'.repeat(60)}`);
  await expect(page.getByRole('link')).toBeVisible();
  await captureScreen(page, 'comments-longest');

  await owner.api.delete(`/lists/${list.id}`);
  await expect(page.getByRole('heading', { name: 'no longer available' })).toBeVisible();
  await captureScreen(page, 'comments-unavailable');
});
