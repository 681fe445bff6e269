import { createList, createUser, type TestUser } from '../support/api';
import { expect, test } from '../support/fixtures';
import { openList } from '../support/listDetail';
import { postComment } from '../support/social';
import {
  createNumberedBodies,
  deferOlderPages,
  getComment,
  getMessage,
  getTop,
  openChat,
  openComments,
  scrollUpTo,
  sendMessages,
  submitComment,
  submitMessage,
} from '../support/threads';

/** More than one page of either thread. */
const ITEM_COUNT = 70;

async function createChat(maya: TestUser, jonas: TestUser) {
  return {
    addItems: (bodies: string[]) => sendMessages(jonas, maya, bodies),
    open: (page) => openChat(page, jonas),
  };
}

async function createCommentThread(maya: TestUser, jonas: TestUser) {
  const list = await createList(maya, { members: [jonas] });
  return {
    async addItems(bodies: string[]) {
      for (const body of bodies) await postComment(jonas, list.id, body);
    },
    async open(page) {
      await openList(page, list.title);
      await openComments(page);
    },
  };
}

const threadKinds = [
  { name: 'chat', create: createChat, getItem: getMessage, submit: submitMessage, pageSize: 50 },
  {
    name: 'comments',
    create: createCommentThread,
    getItem: getComment,
    submit: submitComment,
    pageSize: 30,
  },
];

for (const { name, create, getItem, submit, pageSize } of threadKinds) {
  test.describe(name, () => {
    let page;
    let thread;
    let releaseOlderPages: () => void;

    test.beforeEach(async ({ openApp }) => {
      const maya = await createUser('Maya Okafor');
      thread = await create(maya, await createUser('Jonas Lind'));
      await thread.addItems(createNumberedBodies(1, ITEM_COUNT));
      page = await openApp(maya);
      releaseOlderPages = await deferOlderPages(page);
      await thread.open(page);
      await expect(getItem(page, `Number ${ITEM_COUNT}`)).toBeInViewport({ ratio: 1 });
    });

    test('an older page loads without moving the visible items', async () => {
      const oldestNumber = ITEM_COUNT - pageSize + 1;
      const oldestItem = getItem(page, `Number ${oldestNumber}`);
      await scrollUpTo(page, page.getByRole('progressbar'));
      const expectedTop = await getTop(oldestItem);

      releaseOlderPages();

      await expect(getItem(page, `Number ${oldestNumber - 1}`)).toBeInViewport();
      expect(await getTop(oldestItem)).toBeCloseTo(expectedTop, 0);
    });

    test('scrolling up reaches the first item', async () => {
      releaseOlderPages();

      await scrollUpTo(page, getItem(page, 'Number 1'));

      await expect(getItem(page, 'Number 2')).toBeInViewport();
    });

    test('arriving items scroll into view at the end of the thread', async () => {
      await thread.addItems(createNumberedBodies(71, 80));

      await expect(getItem(page, 'Number 80')).toBeInViewport({ ratio: 1 });
    });

    test('arriving items leave a scrolled-up reader in position, with a way to them', async () => {
      const readItem = getItem(page, 'Number 50');
      await scrollUpTo(page, readItem);
      const expectedTop = await getTop(readItem);

      await thread.addItems(['Sunday', 'At ten']);

      const jumpButton = page.getByRole('button', { name: 'Jump to newest, 2 new' });
      await expect(jumpButton).toBeVisible();
      expect(await getTop(readItem)).toBeCloseTo(expectedTop, 0);
      await jumpButton.click();
      await expect(getItem(page, 'At ten')).toBeInViewport({ ratio: 1 });
    });

    test('sending while scrolled up returns to the end', async () => {
      await scrollUpTo(page, getItem(page, 'Number 50'));

      await submit(page, 'Caught up');

      await expect(getItem(page, 'Caught up')).toBeInViewport({ ratio: 1 });
    });

    test('the newest item stays in view when the screen shrinks as under a keyboard', async () => {
      await page.setViewportSize({ width: 390, height: 500 });

      await expect(getItem(page, `Number ${ITEM_COUNT}`)).toBeInViewport({ ratio: 1 });
    });
  });
}
