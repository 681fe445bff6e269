import {
  createList,
  createTasks,
  deleteTask,
  discardPendingChange,
  retryPendingChanges,
  selectPendingChanges,
  selectTabLists,
  uncheckAllTasks,
  updateTask,
} from '@/store';
import { buildErrorResponse, FakeResponse, NO_RESPONSE } from '@/testing/fakeApi';
import { buildPage } from '@/testing/fixtures';
import {
  advanceTime,
  buildEdit,
  buildEditedList,
  getQueuedTypes,
  getTasks,
  getTitles,
  LIST,
  recordValues,
} from '@/testing/storeScenarios';
import { createTestStore } from '@/testing/testStore';

import { MAX_RETRY_DELAY_MS } from '../backoff';

jest.useFakeTimers();

const ROUTE = 'PATCH /tasks/p';
const SERVER_ERROR = buildErrorResponse(500, 'internal_error');
const RENAMED = buildEdit('p', { title: 'New' });
const NEW_LIST = {
  title: 'Trip',
  description: null,
  deadline: null,
  visibility: 'private',
} as const;

function renameTask(isOnline = true) {
  const app = createTestStore({ lists: [LIST], isOnline });
  app.store.dispatch(updateTask(LIST.id, 'p', { title: 'New' }));
  return app;
}

describe('success', () => {
  it('shows the edit before the server answers', () => {
    expect(getTitles(renameTask())).toEqual(['New', 'Q', 'R']);
  });

  it("sends the changed fields with the mutation's time and id", async () => {
    const app = renameTask();
    await advanceTime();

    const [mutation] = app.store.getState().queue.mutations;
    const [request] = app.api.getRequests(ROUTE);
    expect(request?.body).toEqual({ title: 'New', updatedAt: mutation?.updatedAt });
    expect(request?.headers['Idempotency-Key']).toBe(mutation?.id);
  });

  it.each([
    ['the next version', RENAMED],
    ['a version after a gap', buildEdit('p', { title: 'New' }, 5)],
    ['the 204 of a repeated request', null],
  ])('dequeues without flicker after %s', async (_name, response) => {
    const app = renameTask();
    const titles = recordValues(app, () => getTitles(app)[0]);

    app.api.respond(ROUTE, response);
    app.api.respond('GET /lists/list', buildEditedList('p', { title: 'New' }, 5));
    await advanceTime();

    expect(getQueuedTypes(app)).toEqual([]);
    expect([...titles]).toEqual(['New']);
    expect(app.notices).toEqual([]);
  });

  it('sends the next mutation only after the previous one is answered', async () => {
    const app = renameTask();
    app.store.dispatch(updateTask(LIST.id, 'q', { done: true }));
    await advanceTime();
    expect(app.api.getRequests('PATCH /tasks/q')).toHaveLength(0);

    app.api.respond(ROUTE, RENAMED);
    await advanceTime();

    expect(app.api.getRequests('PATCH /tasks/q')).toHaveLength(1);
  });

  it.each([
    ['the response names it', { ...buildEdit('p', { title: 'Newer' }), rejectedFields: ['title'] }],
    ['the first response was lost', null],
  ])('tells the user of an edit that lost when %s', async (_name, response) => {
    const app = renameTask();

    app.api.respond(ROUTE, response);
    app.api.respond('GET /lists/list', buildEditedList('p', { title: 'Newer' }));
    await advanceTime();

    expect(getTitles(app)[0]).toBe('Newer');
    expect(app.notices).toMatchObject([{ type: 'editLost', fields: ['title'] }]);
  });

  it('tells the user when a newer tick survives Uncheck all', async () => {
    const app = createTestStore({ lists: [buildEditedList('p', { done: true }, 1)] });
    app.api.respond('PATCH /lists/list/tasks', buildEdit('p', { done: true }));

    app.store.dispatch(uncheckAllTasks(LIST.id));
    await advanceTime();

    expect(app.notices).toMatchObject([{ type: 'editLost', fields: ['done'] }]);
  });
});

describe('offline', () => {
  it('keeps the edit applied and sends it on reconnection', async () => {
    const app = renameTask(false);
    await advanceTime(60_000);
    expect([getTitles(app)[0], app.api.requests]).toEqual(['New', []]);

    app.api.respond(ROUTE, RENAMED);
    app.services.setOnline(true);
    await advanceTime();

    expect(getQueuedTypes(app)).toEqual([]);
  });

  it('turns offline, with no rollback, when the health check fails as well', async () => {
    const app = renameTask();
    const titles = recordValues(app, () => getTitles(app)[0]);
    jest.spyOn(app.services.connectivity, 'checkIsOnline').mockResolvedValue(false);

    app.api.respond(ROUTE, NO_RESPONSE);
    await advanceTime(60_000);

    expect(app.store.getState().device.isOnline).toBe(false);
    expect([[...titles], app.notices]).toEqual([['New'], []]);
  });

  it('keeps queued edits on screen when the refetch arrives before the replay', async () => {
    const app = createTestStore({ lists: [LIST], isOnline: false });
    app.store.dispatch(updateTask(LIST.id, 'p', { done: true }));
    app.store.dispatch(deleteTask(LIST.id, 'q'));
    const views = recordValues(app, () =>
      getTasks(app)
        .map((task) => `${task.id} ${task.done}`)
        .join(),
    );
    const serverList = buildEditedList('r', { title: 'Renamed' });

    app.api.respond('GET /lists', buildPage([serverList]));
    app.api.respond('GET /lists/list', serverList);
    app.services.setOnline(true);
    await advanceTime();

    expect(getTitles(app)).toEqual(['P', 'Renamed']);
    expect([...views]).toEqual(['p true,r false']);
  });
});

describe.each([
  ['a timeout', NO_RESPONSE],
  ['a 500', SERVER_ERROR],
  ["a proxy's 404 page", new FakeResponse(404, '<html>')],
] as const)('%s', (_name, failure) => {
  async function failRename() {
    const app = renameTask();
    app.api.respond(ROUTE, failure);
    await advanceTime();
    return app;
  }

  it('rolls the edit back and keeps it queued', async () => {
    const app = await failRename();

    expect([getTitles(app)[0], getQueuedTypes(app)]).toEqual(['P', ['updateTask']]);
  });

  it('raises one notice for all attempts', async () => {
    const app = await failRename();

    await advanceTime(60_000);

    expect(app.api.getRequests(ROUTE).length).toBeGreaterThan(3);
    expect(app.notices).toEqual([{ type: 'retrying' }]);
  });

  it('applies the edit again when a retry succeeds', async () => {
    const app = await failRename();

    app.api.respond(ROUTE, RENAMED);
    await advanceTime(1_000);

    expect([getTitles(app)[0], getQueuedTypes(app)]).toEqual(['New', []]);
  });

  it('applies the edit again on going offline', async () => {
    const app = await failRename();

    app.services.setOnline(false);

    expect(getTitles(app)[0]).toBe('New');
  });
});

describe('a mutation that keeps failing', () => {
  it('waits twice as long after each failure, up to a cap', async () => {
    const app = renameTask();
    const pauses = recordValues(app, () => app.store.getState().queue.pause);
    jest.spyOn(Math, 'random').mockReturnValue(1);

    app.api.respond(ROUTE, SERVER_ERROR);
    await advanceTime(2 * MAX_RETRY_DELAY_MS + 1_000);

    jest.restoreAllMocks();
    const delays = [...pauses].flatMap((pause) => pause?.durationMs ?? []);
    expect(delays).toEqual([1_000, 2_000, 4_000, 8_000, 16_000, 30_000, 30_000]);
  });

  it('is sent at once on Retry', async () => {
    const app = renameTask();
    app.api.respond(ROUTE, SERVER_ERROR);
    await advanceTime();

    app.store.dispatch(retryPendingChanges());
    await advanceTime();

    expect(selectPendingChanges(app.store.getState())).toMatchObject([{ failureCount: 2 }]);
  });

  it('lets the queue continue once it is discarded', async () => {
    const app = renameTask();
    app.store.dispatch(updateTask(LIST.id, 'q', { done: true }));
    app.api.respond(ROUTE, SERVER_ERROR);
    await advanceTime();

    app.store.dispatch(discardPendingChange(app.store.getState().queue.mutations[0]!.id));
    await advanceTime();

    expect(app.api.getRequests('PATCH /tasks/q')).toHaveLength(1);
    expect(getTitles(app)[0]).toBe('P');
  });
});

describe('429', () => {
  it('keeps the edit applied and waits for Retry-After', async () => {
    const app = renameTask();
    app.api.respond(
      ROUTE,
      new FakeResponse(429, { code: 'rate_limited' }, { 'retry-after': '20' }),
    );

    await advanceTime(19_999);
    expect([getTitles(app)[0], app.api.getRequests(ROUTE).length]).toEqual(['New', 1]);
    await advanceTime(1);
    expect([app.notices, app.api.getRequests(ROUTE).length]).toEqual([[], 2]);
  });
});

describe('a refusal', () => {
  it.each([
    [403, 'forbidden'],
    [404, 'not_found'],
    [409, 'conflict'],
    [422, 'invalid_input'],
  ] as const)('with %d rolls back, gives the reason and continues', async (status, code) => {
    const app = renameTask();
    app.store.dispatch(updateTask(LIST.id, 'q', { done: true }));

    app.api.respond(ROUTE, buildErrorResponse(status, code));
    app.api.respond('GET /lists/list', LIST);
    await advanceTime();

    expect(getTitles(app)[0]).toBe('P');
    expect(app.notices).toMatchObject([{ type: 'refused', code, mutation: { subject: 'P' } }]);
    expect(app.api.getRequests('PATCH /tasks/q')).toHaveLength(1);
  });

  it("of a list's creation drops the later changes to that list", async () => {
    const app = createTestStore();
    const listId = app.store.dispatch(createList(NEW_LIST));
    app.store.dispatch(createTasks(listId, [{ title: 'Pack' }]));

    app.api.respond('POST /lists', buildErrorResponse(422, 'list_limit_reached'));
    await advanceTime();

    expect(selectTabLists(app.store.getState(), 'mine')).toEqual([]);
    expect(getQueuedTypes(app)).toEqual([]);
    expect(app.notices).toMatchObject([{ code: 'list_limit_reached', refusedCount: 2 }]);
  });

  it("of a task's creation drops only the later changes to that task", async () => {
    const app = createTestStore({ lists: [LIST] });
    const [taskId] = app.store.dispatch(createTasks(LIST.id, [{ title: 'S' }]));
    app.store.dispatch(updateTask(LIST.id, taskId!, { done: true }));
    app.store.dispatch(updateTask(LIST.id, 'p', { title: 'New' }));

    app.api.respond('POST /lists/list/tasks', buildErrorResponse(422, 'task_limit_reached'));
    await advanceTime();

    expect([getTitles(app), getQueuedTypes(app)]).toEqual([['New', 'Q', 'R'], ['updateTask']]);
  });

  it('is not what a 404 on a deletion means', async () => {
    const app = createTestStore({ lists: [LIST] });
    app.api.respond('DELETE /tasks/r', buildErrorResponse(404, 'not_found'));
    app.api.respond('GET /lists/list', { ...LIST, version: 2, tasks: LIST.tasks.slice(0, 2) });

    app.store.dispatch(deleteTask(LIST.id, 'r'));
    await advanceTime(10_000);

    expect([getTitles(app), getQueuedTypes(app), app.notices]).toEqual([['P', 'Q'], [], []]);
  });
});
