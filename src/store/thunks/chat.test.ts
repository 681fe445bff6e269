import { markThreadRead, selectDraft, selectUnreadChatCount, sendMessage, setDraft } from '@/store';
import { buildErrorResponse, type RecordedRequest } from '@/testing/fakeApi';
import { buildConversation, buildMessage, buildPage, JONAS, MAYA } from '@/testing/fixtures';
import { advanceTime, getQueuedTypes } from '@/testing/storeScenarios';
import { createTestStore, restartTestStore, type TestStore } from '@/testing/testStore';

import { selectChatMessages } from '../selectors/chat';
import { fetchNewestMessages, fetchOlderMessages } from './chatSync';

jest.useFakeTimers();

const MESSAGES_ROUTE = 'GET /conversations/conversation/messages';

const getRange = (first: number, last: number) =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index);
const buildNumbered = (sequence: number) =>
  buildMessage({ id: `message ${sequence}`, sequence, body: String(sequence) });
const getMessages = ({ store }: TestStore) => selectChatMessages(store.getState(), JONAS.id);
const getSequences = (app: TestStore) => getMessages(app).map(({ body }) => Number(body));

function createThread(lastSequence: number, unreadCount = 0) {
  const messages = getRange(1, lastSequence).map(buildNumbered);
  return createTestStore({ threads: [{ otherUser: JONAS, messages, unreadCount }] });
}

/** Serves messages 1 to `lastSequence`, with a sequence as the cursor. */
function serveHistory({ api }: TestStore, lastSequence: number) {
  api.respond(
    'GET /conversations',
    buildPage([buildConversation({ lastMessage: buildNumbered(lastSequence) })]),
  );
  api.respond(MESSAGES_ROUTE, ({ params }: RecordedRequest) => {
    const last = params.cursor ? Number(params.cursor) - 1 : lastSequence;
    const first = Math.max(last - Number(params.limit) + 1, 1);
    return buildPage(
      getRange(first, last).reverse().map(buildNumbered),
      first > 1 ? String(first) : null,
    );
  });
}

describe('sending', () => {
  function sendHello() {
    const app = createTestStore();
    app.store.dispatch(setDraft({ userId: JONAS.id, text: ' Hello ' }));
    app.store.dispatch(sendMessage(JONAS, ' Hello '));
    const { clientId, body } = app.realtime.sentMessages[0]!;
    return { app, storedMessage: buildMessage({ senderId: MAYA.id, clientId, body }) };
  }

  it('shows the message as waiting and clears the draft', () => {
    const { app } = sendHello();

    expect(getMessages(app)).toMatchObject([{ body: 'Hello', status: 'waiting', isOwn: true }]);
    expect(selectDraft(app.store.getState(), JONAS.id)).toBe('');
  });

  it('shows it once, as sent, after the event and the acknowledgement', async () => {
    const { app, storedMessage } = sendHello();

    app.realtime.emit('message:new', { message: storedMessage });
    app.realtime.acknowledgeMessage(storedMessage);
    await advanceTime();

    expect(getMessages(app)).toMatchObject([{ body: 'Hello', status: 'sent' }]);
    expect(getQueuedTypes(app)).toEqual([]);
  });

  it('keeps it waiting through a failure, and retries with the same clientId', async () => {
    const { app } = sendHello();

    app.realtime.failMessage({ status: null, code: 'network_error' });
    await advanceTime();
    expect([getMessages(app), app.notices]).toMatchObject([[{ status: 'waiting' }], []]);
    await advanceTime(1_000);

    expect(app.realtime.sentMessages[1]).toEqual(app.realtime.sentMessages[0]);
  });

  it('keeps a refused message, with the reason, across a restart', async () => {
    const { app } = sendHello();
    app.realtime.failMessage({ status: 403, code: 'blocked' });
    await advanceTime();

    const restarted = restartTestStore(app);
    await advanceTime();

    expect(getMessages(restarted)).toMatchObject([{ status: 'refused', errorCode: 'blocked' }]);
    expect(getQueuedTypes(restarted)).toEqual([]);
  });
});

describe('missed messages', () => {
  it.each([3, 52, 53, 200])('are fetched with no gap up to sequence %d', async (lastSequence) => {
    const app = createThread(2);

    serveHistory(app, lastSequence);
    await advanceTime();

    expect(getSequences(app)).toEqual(getRange(1, lastSequence));
  });

  it('are fetched when an event skips a sequence', async () => {
    const app = createThread(2);
    serveHistory(app, 2);
    await advanceTime();
    serveHistory(app, 5);

    app.realtime.emit('message:new', { message: buildNumbered(5) });
    await advanceTime();

    expect(getSequences(app)).toEqual(getRange(1, 5));
  });

  it('replace the history after a long absence, which then pages back without a gap', async () => {
    const app = createThread(2);
    serveHistory(app, 1_000);
    await advanceTime();

    await app.store.dispatch(fetchOlderMessages(JONAS.id));

    expect(getSequences(app)).toEqual(getRange(451, 1_000));
  });

  it('leave loaded history in place when the thread is opened again', async () => {
    const app = createThread(120);
    serveHistory(app, 120);

    await app.store.dispatch(fetchNewestMessages(JONAS.id));

    expect(getSequences(app)).toEqual(getRange(1, 120));
  });
});

describe('a cached message', () => {
  it('takes the text that a moderator has replaced it with', async () => {
    const app = createThread(1);
    app.api.respond(MESSAGES_ROUTE, buildPage([{ ...buildNumbered(1), body: 'Removed' }]));

    await app.store.dispatch(fetchNewestMessages(JONAS.id));

    expect(getMessages(app)).toMatchObject([{ body: 'Removed' }]);
  });
});

describe('read state', () => {
  it('counts a repeated event once', () => {
    const { store, realtime } = createThread(1);

    realtime.emit('message:new', { message: buildNumbered(2) });
    realtime.emit('message:new', { message: buildNumbered(2) });

    expect(store.getState().chat.threads[JONAS.id]?.unreadCount).toBe(1);
  });

  it('clears the dot at once, and names the last message seen', async () => {
    const { store, api } = createThread(2, 2);

    store.dispatch(markThreadRead(JONAS.id));
    await advanceTime();

    expect(selectUnreadChatCount(store.getState())).toBe(0);
    expect(api.getRequests('POST /conversations/conversation/read')[0]?.body).toEqual({
      sequence: 2,
    });
  });

  it('keeps a message unread that arrives behind a queued read', () => {
    const { store, realtime } = createThread(2, 2);
    store.dispatch(markThreadRead(JONAS.id));

    realtime.emit('message:new', { message: buildNumbered(3) });

    expect(selectUnreadChatCount(store.getState())).toBe(1);
  });

  it("marks own messages up to the other user's read position", () => {
    const messages = [1, 2].map((sequence) => buildMessage({ senderId: MAYA.id, sequence }));
    const app = createTestStore({ threads: [{ otherUser: JONAS, messages }] });

    app.realtime.emit('message:read', {
      conversationId: 'conversation',
      readerId: JONAS.id,
      readAt: '2027-06-01T10:00:00.000Z',
      sequence: 1,
    });

    expect(getMessages(app).map(({ status }) => status)).toEqual(['read', 'sent']);
  });
});

describe('a deleted conversation', () => {
  it('is evicted when it was deleted while the phone was away', async () => {
    const app = createThread(2);

    app.api.respond('GET /conversations', buildPage([]));
    app.api.respond(MESSAGES_ROUTE, buildErrorResponse(404, 'not_found'));
    await advanceTime();

    expect(app.store.getState().chat.threads).toEqual({});
  });
});
