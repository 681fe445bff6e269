import type { User } from '@/services/api/types';
import {
  deleteAccount,
  exportData,
  requestNotificationPermission,
  selectSessionStatus,
  sendMessage,
  signIn,
  signOut,
  updateTask,
} from '@/store';
import { buildErrorResponse, NO_RESPONSE } from '@/testing/fakeApi';
import { buildPage, JONAS, MAYA } from '@/testing/fixtures';
import { advanceTime, getQueuedTypes, LIST } from '@/testing/storeScenarios';
import { createTestStore, restartTestStore, TEST_TOKEN, type TestStore } from '@/testing/testStore';

import { BASE_RETRY_DELAY_MS } from '../backoff';

jest.useFakeTimers();

const UNAUTHORIZED = buildErrorResponse(401, 'unauthorized');

const getStatus = ({ store }: TestStore) => selectSessionStatus(store.getState());
const getStoredKeys = ({ services }: TestStore) => [...services.keyValueStorage.items.keys()];

async function signInAs({ api, store }: TestStore, user: User) {
  api.respond('POST /auth/google', { token: 'new-token', user });
  const result = await store.dispatch(signIn());
  await advanceTime();
  return result;
}

describe('signIn', () => {
  it.each([
    [MAYA, 'signedIn'],
    [{ ...MAYA, handle: null }, 'needsProfile'],
  ])('stores the token and leads on by the handle', async (user, expectedStatus) => {
    const app = createTestStore({ user: null });

    await signInAs(app, user);

    expect(getStatus(app)).toBe(expectedStatus);
    expect(await app.services.tokenStorage.getToken()).toBe('new-token');
  });

  it('sends nothing when the user cancels', async () => {
    const app = createTestStore({ user: null });
    jest.spyOn(app.services.signIn, 'requestCredential').mockResolvedValue(null);

    expect(await app.store.dispatch(signIn())).toBe('cancelled');
    expect(app.api.requests).toEqual([]);
  });

  it('fails when the server refuses the Google token', async () => {
    const app = createTestStore({ user: null });
    app.api.respond('POST /auth/google', UNAUTHORIZED);

    expect(await app.store.dispatch(signIn())).toBe('failed');
    expect([getStatus(app), app.notices]).toEqual(['signedOut', []]);
  });
});

describe('a 401', () => {
  async function expireWithQueuedEdit() {
    const app = createTestStore({ lists: [LIST] });
    app.store.dispatch(updateTask(LIST.id, 'p', { done: true }));
    app.api.respond('PATCH /tasks/p', UNAUTHORIZED);
    await advanceTime();
    return app;
  }

  it('signs out and erases everything but the queue', async () => {
    const app = await expireWithQueuedEdit();

    expect([getStatus(app), app.notices]).toEqual(['signedOut', [{ type: 'sessionExpired' }]]);
    expect(getStoredKeys(app)).toEqual(['duely/queue/v1']);
    expect(await app.services.tokenStorage.getToken()).toBeNull();
  });

  it.each([
    ['the same user', MAYA, 1],
    ['another user', JONAS, 0],
  ])('sends the queue, after a restart, only if %s may', async (_name, user, requestCount) => {
    const app = restartTestStore(await expireWithQueuedEdit());
    await advanceTime();

    await signInAs(app, user);

    expect(app.api.getRequests('PATCH /tasks/p')).toHaveLength(requestCount);
    expect(getQueuedTypes(app)).toHaveLength(requestCount);
  });

  it('is found out when the server closes the socket', async () => {
    const app = createTestStore();
    app.api.respond('GET /me', MAYA);
    await advanceTime();
    app.api.respond('GET /me', UNAUTHORIZED);

    app.realtime.getHandlers()?.onRejected();
    await advanceTime();

    expect(getStatus(app)).toBe('signedOut');
  });

  it('is not assumed when the server refuses the socket for another reason', async () => {
    const app = createTestStore();
    const reconnect = jest.spyOn(app.realtime, 'reconnect');
    app.api.respond('GET /me', MAYA);

    app.realtime.getHandlers()?.onRejected();
    await advanceTime(BASE_RETRY_DELAY_MS);

    expect([getStatus(app), reconnect.mock.calls.length]).toEqual(['signedIn', 1]);
  });
});

describe('signOut', () => {
  it.each([true, false])('erases cache, queue, token and socket (online: %s)', async (isOnline) => {
    const app = createTestStore({ lists: [LIST], isOnline });
    app.store.dispatch(sendMessage(JONAS, 'Hello'));

    app.store.dispatch(signOut());
    await advanceTime();

    expect([getStoredKeys(app), getQueuedTypes(app)]).toEqual([[], []]);
    expect(await app.services.tokenStorage.getToken()).toBeNull();
    expect(app.realtime.getHandlers()).toBeNull();
  });

  it('deletes an exported file', () => {
    const { store, services } = createTestStore();
    const deleteSharedFiles = jest.spyOn(services.fileSharing, 'deleteSharedFiles');

    store.dispatch(signOut());

    expect(deleteSharedFiles).toHaveBeenCalled();
  });

  it('revokes the session with its token', async () => {
    const app = createTestStore();

    app.store.dispatch(signOut());
    await advanceTime();

    const [request] = app.api.getRequests('DELETE /auth/session');
    expect(request?.headers.Authorization).toBe(`Bearer ${TEST_TOKEN}`);
  });

  it.each([
    ['data', buildPage([LIST])],
    ['401', UNAUTHORIZED],
  ])("keeps the previous user's late %s from the next user", async (_name, lateReply) => {
    const app = createTestStore();
    await advanceTime();
    app.store.dispatch(signOut());
    await signInAs(app, JONAS);

    app.api.respond('GET /lists', ({ headers }) =>
      headers.Authorization === `Bearer ${TEST_TOKEN}` ? lateReply : buildPage([]),
    );
    await advanceTime();

    expect([getStatus(app), app.store.getState().lists.byId]).toEqual(['signedIn', {}]);
  });

  it("keeps the previous user's refused message from the next user", async () => {
    const app = createTestStore();
    app.store.dispatch(sendMessage(JONAS, 'Hello'));
    app.store.dispatch(signOut());
    await signInAs(app, JONAS);

    app.realtime.failMessage({ status: 403, code: 'blocked' });
    await advanceTime();

    expect([app.store.getState().chat.threads, app.realtime.sentMessages.length]).toEqual([{}, 1]);
  });

  it('registers the push token again for the next user', async () => {
    const app = createTestStore();
    await advanceTime();
    await app.store.dispatch(requestNotificationPermission());
    await advanceTime();
    app.store.dispatch(signOut());

    await signInAs(app, JONAS);

    const tokens = app.api
      .getRequests('PUT /me/push-token')
      .map(({ headers }) => headers.Authorization);
    expect(tokens).toEqual([`Bearer ${TEST_TOKEN}`, 'Bearer new-token']);
  });
});

describe('deleteAccount', () => {
  it.each([
    ['success', null],
    ['the 401 that follows a lost response', UNAUTHORIZED],
  ])('erases everything without a notice after %s', async (_name, reply) => {
    const app = createTestStore({ lists: [LIST] });
    app.store.dispatch(updateTask(LIST.id, 'p', { done: true }));
    app.api.respond('DELETE /me', reply);

    expect(await app.store.dispatch(deleteAccount())).toBeNull();

    expect([getStatus(app), getStoredKeys(app), app.notices]).toEqual(['signedOut', [], []]);
  });

  it.each([buildErrorResponse(500, 'internal_error'), NO_RESPONSE] as const)(
    'keeps the session on failure',
    async (reply) => {
      const app = createTestStore();
      app.api.respond('DELETE /me', reply);

      expect(await app.store.dispatch(deleteAccount())).not.toBeNull();

      expect(getStatus(app)).toBe('signedIn');
    },
  );
});

describe('exportData', () => {
  it('shares the export as a dated JSON file', async () => {
    const app = createTestStore({ today: '2027-06-01' });
    const shareJson = jest.spyOn(app.services.fileSharing, 'shareJson');
    app.api.respond('GET /me/export', { lists: [] });

    await app.store.dispatch(exportData());

    expect(shareJson).toHaveBeenCalledWith('duely-2027-06-01.json', { lists: [] });
  });
});
