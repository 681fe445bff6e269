import { createList, selectList, selectTabLists, setFavorite } from '@/store';
import { buildErrorResponse } from '@/testing/fakeApi';
import {
  buildList,
  buildMember,
  buildPage,
  buildTaskChange,
  JONAS,
  MAYA,
} from '@/testing/fixtures';
import {
  advanceTime,
  buildEdit,
  buildEditedList,
  getTasks,
  getTitles,
  LIST,
} from '@/testing/storeScenarios';
import { createTestStore, type TestStore } from '@/testing/testStore';

import { BASE_RETRY_DELAY_MS } from '../backoff';
import { selectLibraryStatus, selectListStatus } from '../selectors/lists';
import { fetchList } from './listSync';
import { closeList, joinRoom, leaveRoom, openList } from './openLists';

jest.useFakeTimers();

const DETAIL_ROUTE = 'GET /lists/list';
const NOT_FOUND = buildErrorResponse(404, 'not_found');
const RENAMED_LIST = buildEditedList('p', { title: 'New' }, 5);
const PUBLIC_LIST = buildList({ id: 'public', members: [buildMember(JONAS, 'owner')] });

const getStatus = ({ store }: TestStore, listId = LIST.id) =>
  selectListStatus(store.getState(), listId);

describe('task:changed', () => {
  it('applies the next version without a request', async () => {
    const app = createTestStore({ lists: [LIST] });

    app.realtime.emit('task:changed', buildEdit('p', { title: 'New' }));
    await advanceTime();

    expect([getTitles(app)[0], app.api.getRequests(DETAIL_ROUTE)]).toEqual(['New', []]);
  });

  it('ignores an older version', () => {
    const app = createTestStore({ lists: [RENAMED_LIST] });

    app.realtime.emit('task:changed', buildEdit('p', { title: 'Old' }, 4));

    expect(getTitles(app)[0]).toBe('New');
  });

  it('refetches after a gap', async () => {
    const app = createTestStore({ lists: [LIST] });
    app.api.respond(DETAIL_ROUTE, RENAMED_LIST);

    app.realtime.emit('task:changed', buildEdit('q', { title: 'Partial' }, 3));
    expect(getTitles(app)).toEqual(['P', 'Q', 'R']);
    await advanceTime();

    expect(getTitles(app)).toEqual(['New', 'Q', 'R']);
  });

  it('orders tasks by position, then id', () => {
    const app = createTestStore({ lists: [LIST] });
    const tasks = [{ ...LIST.tasks[2]!, position: 1 }];

    app.realtime.emit('task:changed', buildTaskChange(LIST, { tasks }));

    expect(getTitles(app)).toEqual(['P', 'R', 'Q']);
  });
});

describe('a refetch', () => {
  it('does not undo an event that overtook it', async () => {
    const app = createTestStore({ lists: [LIST] });
    void app.store.dispatch(fetchList(LIST.id));
    app.realtime.emit('task:changed', buildEdit('p', { title: 'New' }));

    app.api.respond(DETAIL_ROUTE, LIST);
    await advanceTime();

    expect(getTitles(app)[0]).toBe('New');
  });

  it('accepts a lower version from a restored database', async () => {
    const app = createTestStore({ lists: [RENAMED_LIST] });
    app.api.respond(DETAIL_ROUTE, LIST);

    await app.store.dispatch(fetchList(LIST.id));

    expect(getTitles(app)[0]).toBe('P');
  });

  it('keeps the identity of unchanged tasks', async () => {
    const app = createTestStore({ lists: [LIST] });
    const unchangedTask = getTasks(app)[1];
    app.api.respond(DETAIL_ROUTE, RENAMED_LIST);

    await app.store.dispatch(fetchList(LIST.id));

    expect(getTasks(app)[1]).toBe(unchangedTask);
  });

  it('runs once more for a burst of events', async () => {
    const app = createTestStore({ lists: [LIST] });

    [2, 3, 4, 5].forEach((version) =>
      app.realtime.emit('list:changed', { listId: LIST.id, version }),
    );
    app.api.respond(DETAIL_ROUTE, RENAMED_LIST);
    await advanceTime();

    expect(app.api.getRequests(DETAIL_ROUTE)).toHaveLength(2);
  });

  it('does not take the 404 of a list that is still being created for a deletion', async () => {
    const app = createTestStore();
    const listId = app.store.dispatch(
      createList({ title: 'Trip', description: null, deadline: null, visibility: 'private' }),
    );
    app.api.respond(`GET /lists/${listId}`, NOT_FOUND);

    await app.store.dispatch(fetchList(listId));

    expect(app.store.getState().lists.loadErrors).toEqual({});
  });
});

describe('the library', () => {
  it('fetches only the lists whose version differs', async () => {
    const unchangedList = buildList({ id: 'unchanged' });
    const app = createTestStore({ lists: [LIST, unchangedList] });

    app.api.respond('GET /lists', buildPage([RENAMED_LIST, unchangedList]));
    app.api.respond(DETAIL_ROUTE, RENAMED_LIST);
    await advanceTime();

    expect([getTitles(app)[0], app.api.getRequests('GET /lists/unchanged')]).toEqual(['New', []]);
  });

  it("shows a new list's summary before its tasks arrive", async () => {
    const app = createTestStore({ lists: null });

    app.api.respond('GET /lists', buildPage([LIST]));
    await advanceTime();

    expect(selectTabLists(app.store.getState(), 'mine')).toMatchObject([{ taskCount: 3 }]);
    expect(getStatus(app)).toBe('loading');
  });

  it.each([
    ['GET /me', { ...MAYA, displayName: 'Maya O.' }],
    [
      'GET /lists',
      buildPage([
        { ...LIST, members: [buildMember({ ...MAYA, displayName: 'Maya O.' }, 'owner')] },
      ]),
    ],
  ])("takes a member's new name from %s, although the version is the same", async (route, body) => {
    const app = createTestStore({ lists: [LIST] });

    app.api.respond(route, body);
    await advanceTime();

    expect(selectList(app.store.getState(), LIST.id)?.members[0]?.displayName).toBe('Maya O.');
  });

  it('fetches a version that appeared during a slow synchronization', async () => {
    const app = createTestStore({ lists: [LIST] });
    for (const summaries of [
      [LIST, PUBLIC_LIST],
      [LIST, PUBLIC_LIST],
      [RENAMED_LIST, PUBLIC_LIST],
    ]) {
      app.api.respond('GET /lists', buildPage(summaries));
      app.realtime.getHandlers()?.onConnect();
      await advanceTime();
    }

    app.api.respond('GET /lists/public', PUBLIC_LIST);
    app.api.respond(DETAIL_ROUTE, RENAMED_LIST);
    await advanceTime();

    expect(getTitles(app)[0]).toBe('New');
  });

  it('evicts a list that the server no longer has', async () => {
    const app = createTestStore({ lists: [LIST] });

    app.api.respond('GET /lists', buildPage([]));
    app.api.respond(DETAIL_ROUTE, NOT_FOUND);
    await advanceTime();

    expect([app.store.getState().lists.byId, getStatus(app)]).toEqual([{}, 'unavailable']);
  });

  it('reads again when a response may predate a confirmed favorite', async () => {
    const app = createTestStore({ lists: [LIST] });
    const favorite = { ...LIST, isFavorite: true };
    app.api.respond('PUT /lists/list/favorite', null);
    app.api.respond(DETAIL_ROUTE, favorite);
    app.store.dispatch(setFavorite(LIST.id, true));
    await advanceTime();

    const responses = [buildPage([LIST]), buildPage([favorite])];
    app.api.respond('GET /lists', () => responses.shift()!);
    await advanceTime();

    expect(selectList(app.store.getState(), LIST.id)?.isFavorite).toBe(true);
  });

  it('recovers from a failed first load without the user', async () => {
    const app = createTestStore({ lists: null });
    app.api.respond('GET /lists', buildErrorResponse(500, 'internal_error'));
    await advanceTime();
    expect(selectLibraryStatus(app.store.getState())).toBe('error');

    app.api.respond('GET /lists', buildPage([]));
    await advanceTime(BASE_RETRY_DELAY_MS);

    expect(selectLibraryStatus(app.store.getState())).toBe('ready');
  });

  it.each([
    ['the socket reconnects', (app: TestStore) => app.realtime.getHandlers()?.onConnect()],
    ['the network returns', (app: TestStore) => [false, true].forEach(app.services.setOnline)],
    ['the app returns', (app: TestStore) => [false, true].forEach(app.services.setForeground)],
  ])('is synchronized when %s', async (_name, trigger) => {
    const app = createTestStore();
    app.api.respond('GET /lists', buildPage([]));
    await advanceTime();

    trigger(app);
    await advanceTime();

    expect(app.api.getRequests('GET /lists')).toHaveLength(2);
  });
});

describe("another user's list", () => {
  it('is revalidated on reconnection after it has been viewed', async () => {
    const app = createTestStore();
    app.api.respond('GET /lists', buildPage([]));
    app.api.respond('GET /lists/public', PUBLIC_LIST);
    await app.store.dispatch(openList('public'));
    app.store.dispatch(closeList('public'));

    app.api.respond('GET /lists/public', NOT_FOUND);
    app.realtime.getHandlers()?.onConnect();
    await advanceTime();

    expect(getStatus(app, 'public')).toBe('unavailable');
  });

  it('is evicted when its room is refused', async () => {
    const app = createTestStore({ lists: [PUBLIC_LIST] });
    jest.spyOn(app.realtime, 'joinList').mockResolvedValue({ isRefused: true });
    app.api.respond('GET /lists/public', NOT_FOUND);

    await app.store.dispatch(joinRoom('public'));

    expect(getStatus(app, 'public')).toBe('unavailable');
  });

  it('stays joined until its last subscriber leaves', async () => {
    const { store, realtime } = createTestStore();
    await store.dispatch(joinRoom('public'));
    await store.dispatch(joinRoom('public'));

    store.dispatch(leaveRoom('public'));
    expect([...realtime.joinedListIds]).toEqual(['public']);
    store.dispatch(leaveRoom('public'));
    expect([...realtime.joinedListIds]).toEqual([]);
  });

  it('is joined again after a reconnection', async () => {
    const { store, realtime } = createTestStore();
    await store.dispatch(joinRoom('public'));
    realtime.joinedListIds.clear();

    realtime.getHandlers()?.onConnect();

    expect([...realtime.joinedListIds]).toEqual(['public']);
  });
});
