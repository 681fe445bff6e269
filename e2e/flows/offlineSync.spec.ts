import { createList, createUser, fetchList } from '../support/api';
import { expect, test } from '../support/fixtures';
import { getButton, getCheckbox, openList } from '../support/listDetail';
import { failRequests, stallRequests, waitUntilStored } from '../support/network';
import { createServerLink } from '../support/serverLink';

const TITLE = 'Move to Lisbon';
/** Covers a request's timeout and the health check that follows it. */
const OFFLINE_DETECTION_TIMEOUT_MS = 25_000;

let maya;

test.beforeEach(async () => {
  maya = await createUser('Maya Okafor');
});

/** Ticks a task while the server answers 500 to every task edit. */
async function tickDuringFailure(openApp) {
  const list = await createList(maya, { tasks: [{ title: 'Book the van' }] });
  const page = await openApp(maya);
  await openList(page, TITLE);
  const endFailure = await failRequests(page, 'PATCH', '/tasks/*');
  await getCheckbox(page, 'Book the van').click();
  return { list, page, endFailure };
}

test('a cold start without the server opens on the cached lists and tasks', async ({ openApp }) => {
  await createList(maya, { tasks: [{ title: 'Book the van' }] });
  const page = await openApp(maya);
  await waitUntilStored(page, 'Book the van');
  const serverLink = createServerLink();
  await serverLink.install(page);
  await serverLink.disconnect();

  await page.reload();

  await expect(page.getByRole('button', { name: TITLE })).toContainText('Offline');
  await openList(page, TITLE);
  await expect(getCheckbox(page, 'Book the van')).toBeVisible();
});

test('ticks made while every request times out survive a restart', async ({ openApp }) => {
  const tasks = Array.from({ length: 20 }, (_, index) => ({ title: `Box ${index + 1}` }));
  const list = await createList(maya, { tasks });
  const page = await openApp(maya);
  await openList(page, TITLE);
  await waitUntilStored(page, 'Box 20');
  const endStall = await stallRequests(page);
  for (const { title } of tasks.slice(0, 5)) await getCheckbox(page, title).click();

  await page.reload();

  await expect(getButton(page, 'Offline · 5 changes waiting to sync')).toBeVisible({
    timeout: OFFLINE_DETECTION_TIMEOUT_MS,
  });
  await expect(page.getByRole('button', { name: `${TITLE}, 5 of 20 done` })).toBeVisible();
  endStall();
  await expect
    .poll(() => fetchList(maya, list.id), { timeout: OFFLINE_DETECTION_TIMEOUT_MS })
    .toMatchObject({ taskCount: 20, doneCount: 5 });
  await expect(page.getByText(/^Offline/)).toHaveCount(0);
});

test('a failed write is rolled back with a toast, and applied by a retry', async ({ openApp }) => {
  const { list, page, endFailure } = await tickDuringFailure(openApp);
  await expect(page.getByText("Couldn't save — retrying")).toBeVisible();
  await expect(getCheckbox(page, 'Book the van')).not.toBeChecked();

  endFailure();

  await expect(getCheckbox(page, 'Book the van')).toBeChecked();
  await expect.poll(() => fetchList(maya, list.id)).toMatchObject({ doneCount: 1 });
});

test('a change that keeps failing can be discarded', async ({ openApp }) => {
  const { page } = await tickDuringFailure(openApp);
  await getButton(page, '1 change waiting to sync').click();
  await expect(page.getByText('Tick “Book the van”')).toBeVisible();

  await getButton(page, 'Discard').click();
  await getButton(page.getByRole('dialog', { name: 'Discard this change?' }), 'Discard').click();

  await expect(page.getByText('Everything is synced')).toBeVisible();
  await getButton(page, 'Close').click();
  await expect(getCheckbox(page, 'Book the van')).not.toBeChecked();
});
