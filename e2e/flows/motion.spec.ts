import type { Page } from '@playwright/test';

import { createList, createUser } from '../support/api';
import { expect, test } from '../support/fixtures';
import { getButton, getCheckbox, openList } from '../support/listDetail';

const TASKS = [{ title: 'Pack' }, { title: 'Label' }, { title: 'Ship' }];

function enableMotion(page: Page): Promise<void> {
  return page.emulateMedia({ reducedMotion: 'no-preference' });
}

async function openListWithMotion(openApp): Promise<Page> {
  const maya = await createUser('Maya Okafor');
  const list = await createList(maya, { tasks: TASKS });
  const page = await openApp(maya, { prepare: enableMotion });
  await openList(page, list.title);
  return page;
}

test('a row ends its slide at the position of the ticked row above it', async ({ openApp }) => {
  const page = await openListWithMotion(openApp);
  const expectedBox = await getCheckbox(page, 'Pack').boundingBox();

  await getCheckbox(page, 'Pack').click();

  await expect.poll(() => getCheckbox(page, 'Label').boundingBox()).toEqual(expectedBox);
});

test('a sheet that has slid in closes on a tap outside it', async ({ openApp }) => {
  const page = await openListWithMotion(openApp);
  await getButton(page, 'More options').click();
  await expect(getButton(page.getByRole('dialog'), 'Delete')).toBeInViewport();

  await page.mouse.click(195, 60);

  await expect(page.getByRole('dialog')).toBeHidden();
});
