import {
  deleteTask,
  selectDraft,
  selectSessionStatus,
  selectTabLists,
  setDraft,
  setFavorite,
  updateTask,
} from '@/store';
import { FakeResponse } from '@/testing/fakeApi';
import { buildFeedCard, buildList, buildMessage, JONAS, MAYA } from '@/testing/fixtures';
import {
  advanceTime,
  buildEdit,
  getQueuedTypes,
  getTasks,
  getTitles,
  LIST,
} from '@/testing/storeScenarios';
import {
  createTestStore,
  restartTestStore,
  type TestStore,
  type TestStoreOptions,
} from '@/testing/testStore';

import { selectChatMessages } from '../selectors/chat';
import { summariesReceived } from '../slices/lists';
import { QUEUE_KEY } from './format';
import { CACHE_WRITE_DELAY_MS } from './persistence';

jest.useFakeTimers();

const LIST_KEY = 'duely/cache/v1/maya/list/list';
const ACCOUNT_KEY = 'duely/cache/v1/account';

async function createSavedStore(options: TestStoreOptions = {}) {
  const app = createTestStore({ lists: [LIST, buildList({ title: 'Other' })], ...options });
  [false, true].forEach(app.services.setForeground);
  await advanceTime();
  app.services.keyValueStorage.writtenKeys.length = 0;
  return app;
}

async function restart(app: TestStore) {
  const restarted = restartTestStore(app);
  await advanceTime();
  return restarted;
}

const getListTitles = ({ store }: TestStore) =>
  selectTabLists(store.getState(), 'mine').map((list) => list.title);

describe('a restart', () => {
  it('opens the lists, chats and drafts without a request', async () => {
    const threads = [{ otherUser: JONAS, messages: [buildMessage()] }];
    const app = await createSavedStore({ threads, isOnline: false });
    app.store.dispatch(setDraft({ userId: JONAS.id, text: 'See you' }));
    await advanceTime(CACHE_WRITE_DELAY_MS);

    const restarted = await restart(app);

    const state = restarted.store.getState();
    expect(getTitles(restarted)).toEqual(['P', 'Q', 'R']);
    expect(selectChatMessages(state, JONAS.id)).toHaveLength(1);
    expect(selectDraft(state, JONAS.id)).toBe('See you');
    expect(restarted.api.requests).toEqual([]);
  });

  it('keeps an edit made an instant before', async () => {
    const app = await createSavedStore({ isOnline: false });
    app.store.dispatch(updateTask(LIST.id, 'p', { done: true }));

    expect(getTasks(await restart(app))[0]?.done).toBe(true);
  });

  it('keeps an edit confirmed an instant before', async () => {
    const app = await createSavedStore();
    app.api.respond('PATCH /tasks/p', buildEdit('p', { done: true }));
    app.store.dispatch(updateTask(LIST.id, 'p', { done: true }));
    await advanceTime();

    const restarted = await restart(app);

    expect([getTasks(restarted)[0]?.done, getQueuedTypes(restarted)]).toEqual([true, []]);
  });

  it('sends a deletion whose Undo it cut short', async () => {
    const app = await createSavedStore();
    app.store.dispatch(deleteTask(LIST.id, 'p'));

    expect((await restart(app)).api.getRequests('DELETE /tasks/p')).toHaveLength(1);
  });

  it('keeps a feed card that was favorited offline, and no other', async () => {
    const app = await createSavedStore({ lists: [], isOnline: false });
    app.store.dispatch(summariesReceived([buildFeedCard({ id: 'starred' }), buildFeedCard()]));
    app.store.dispatch(setFavorite('starred', true));

    const { store } = await restart(app);

    expect(Object.keys(store.getState().lists.byId)).toEqual(['starred']);
    expect(selectTabLists(store.getState(), 'favorites')).toHaveLength(1);
  });

  it('keeps the clock correction', async () => {
    const app = await createSavedStore();
    const serverTime = String(Date.now() + 600_000);
    app.api.respond('GET /me', new FakeResponse(200, MAYA, { 'x-server-time': serverTime }));
    await advanceTime(CACHE_WRITE_DELAY_MS);

    expect((await restart(app)).store.getState().device.clockOffsetMs).toBe(600_000);
  });

  it('rewrites nothing', async () => {
    const restarted = await restart(await createSavedStore({ isOnline: false }));

    await advanceTime(CACHE_WRITE_DELAY_MS);

    expect(restarted.services.keyValueStorage.writtenKeys).toEqual([]);
  });
});

describe('writing', () => {
  it("touches only the queue and the ticked task's list", async () => {
    const app = await createSavedStore();
    app.api.respond('PATCH /tasks/p', buildEdit('p', { done: true }));

    app.store.dispatch(updateTask(LIST.id, 'p', { done: true }));
    await advanceTime(CACHE_WRITE_DELAY_MS);

    expect(app.services.keyValueStorage.writtenKeys).toEqual([QUEUE_KEY, LIST_KEY, QUEUE_KEY]);
  });

  it('joins a burst of events into one write', async () => {
    const app = await createSavedStore();

    [2, 3, 4].forEach((version) => app.realtime.emit('task:changed', buildEdit('p', {}, version)));
    await advanceTime(CACHE_WRITE_DELAY_MS);

    expect(app.services.keyValueStorage.writtenKeys).toEqual([LIST_KEY]);
  });

  it('warns once while the queue cannot be stored', async () => {
    const app = await createSavedStore({ isOnline: false });
    jest.spyOn(app.services.keyValueStorage, 'setItem').mockRejectedValue(new Error('disk full'));

    app.store.dispatch(updateTask(LIST.id, 'p', { done: true }));
    app.store.dispatch(updateTask(LIST.id, 'q', { done: true }));
    await advanceTime(CACHE_WRITE_DELAY_MS);

    expect(app.notices).toEqual([{ type: 'storageFailed' }]);
  });
});

describe('unreadable storage', () => {
  async function restartWithValue(key: string, value: string) {
    const app = await createSavedStore();
    app.store.dispatch(updateTask(LIST.id, 'p', { done: true }));
    app.services.keyValueStorage.items.set(key, value);
    return restart(app);
  }

  it.each(['{"id":', 'null', '{"id":"list"}'])(
    'drops only the list stored as %s',
    async (value) => {
      const app = await restartWithValue(LIST_KEY, value);

      expect([getListTitles(app), getQueuedTypes(app)]).toEqual([['Other'], ['updateTask']]);
    },
  );

  it('refetches an unreadable account and keeps the queue', async () => {
    const app = await restartWithValue(ACCOUNT_KEY, '{');

    app.api.respond('GET /me', MAYA);
    await advanceTime();

    expect(selectSessionStatus(app.store.getState())).toBe('signedIn');
    expect(getQueuedTypes(app)).toEqual(['updateTask']);
  });

  it('says so, and keeps the cache, when the queue is unreadable', async () => {
    const app = await restartWithValue(QUEUE_KEY, '{');

    expect([getListTitles(app).length, app.notices]).toEqual([2, [{ type: 'storageFailed' }]]);
  });

  it.each([
    ['deletes a key of another cache version', 'duely/cache/v0/account', false],
    ["leaves another library's key", 'other/settings', true],
  ])('%s', async (_name, key, isKept) => {
    const app = await restartWithValue(key, '{}');

    expect(app.services.keyValueStorage.items.has(key)).toBe(isKept);
  });
});
