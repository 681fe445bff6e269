import { addListener } from '@reduxjs/toolkit';

import type { ReactionTotals } from '@/services/api/types';
import {
  createComment,
  selectList,
  selectUnreadNotificationCount,
  toggleListReaction,
} from '@/store';
import { buildComment, buildNotification, buildPage } from '@/testing/fixtures';
import { advanceTime, LIST } from '@/testing/storeScenarios';
import { createTestStore, type TestStore } from '@/testing/testStore';

import { pushReceived } from '../actions';
import { commentsApi } from '../queries/comments';

jest.useFakeTimers();

const COMMENTS_ROUTE = 'GET /lists/list/comments';

const getList = ({ store }: TestStore) => selectList(store.getState(), LIST.id);

function buildTotals(fields: Partial<ReactionTotals> = {}): ReactionTotals {
  const target = { listId: LIST.id, targetType: 'list', targetId: LIST.id } as const;
  return { ...target, upCount: 1, downCount: 0, revision: 1, ...fields };
}

describe('reactions', () => {
  it.each([
    [[1], { upCount: 1, downCount: 0, myReaction: 1 }],
    [[1, 1], { upCount: 0, downCount: 0, myReaction: null }],
    [[1, -1], { upCount: 0, downCount: 1, myReaction: -1 }],
  ] as const)('follow the taps %j', (thumbs, expectedFields) => {
    const app = createTestStore({ lists: [LIST] });

    thumbs.forEach((thumb) => app.store.dispatch(toggleListReaction(LIST.id, thumb)));

    expect(getList(app)).toMatchObject(expectedFields);
  });

  it("add a queued thumb to another user's", () => {
    const app = createTestStore({ lists: [LIST] });
    app.store.dispatch(toggleListReaction(LIST.id, 1));

    app.realtime.emit('reaction:changed', buildTotals());

    expect(getList(app)).toMatchObject({ upCount: 2, myReaction: 1 });
  });

  it('count a queued thumb once when its events arrive before the response', () => {
    const app = createTestStore({ lists: [LIST] });
    app.store.dispatch(toggleListReaction(LIST.id, 1));

    app.realtime.emit('reaction:saved', { ...buildTotals(), myReaction: 1 });
    app.realtime.emit('reaction:changed', buildTotals());

    expect(getList(app)).toMatchObject({ upCount: 1, myReaction: 1 });
  });

  it('keep the newest totals when an older response arrives later', async () => {
    const app = createTestStore({ lists: [LIST] });
    app.store.dispatch(toggleListReaction(LIST.id, 1));
    app.realtime.emit('reaction:changed', buildTotals({ upCount: 2, revision: 2 }));

    app.api.respond('PUT /lists/list/reaction', { ...buildTotals(), myReaction: 1 });
    await advanceTime();

    expect(getList(app)).toMatchObject({ upCount: 2, myReaction: 1 });
  });
});

describe('comment:changed', () => {
  it("fetches the user's own count after another user's comment", async () => {
    const app = createTestStore({ lists: [LIST] });
    app.api.respond(COMMENTS_ROUTE, { ...buildPage([]), commentCount: 4 });

    app.realtime.emit('comment:changed', { listId: LIST.id, commentId: 'other', isDeleted: false });
    await advanceTime();

    expect(getList(app)?.commentCount).toBe(4);
  });

  it("lowers the unread count by a deleted comment's notification", async () => {
    const { store, api, realtime } = createTestStore({ lists: [LIST] });
    api.respond('GET /notifications', { ...buildPage([]), unreadCount: 1 });
    await advanceTime();
    api.respond('GET /notifications', { ...buildPage([]), unreadCount: 0 });

    realtime.emit('comment:changed', { listId: LIST.id, commentId: 'other', isDeleted: true });
    await advanceTime();

    expect(selectUnreadNotificationCount(store.getState())).toBe(0);
  });

  it('does not count a queued comment twice', async () => {
    const app = createTestStore({ lists: [LIST] });
    app.store.dispatch(createComment(LIST.id, 'Hello'));
    await advanceTime();
    const commentId = String(app.api.getRequests('POST /lists/list/comments')[0]?.body?.id);
    app.api.respond(COMMENTS_ROUTE, { ...buildPage([]), commentCount: 1 });

    app.realtime.emit('comment:changed', { listId: LIST.id, commentId, isDeleted: false });
    await advanceTime();

    expect(getList(app)?.commentCount).toBe(1);
  });
});

describe('list:changed', () => {
  it('removes the comments of a deleted account from an open thread', async () => {
    const { store, api, realtime } = createTestStore({ lists: [LIST] });
    const { getComments } = commentsApi.endpoints;
    api.respond(COMMENTS_ROUTE, buildPage([buildComment()]));
    void store.dispatch(getComments.initiate(LIST.id));
    await advanceTime();
    api.respond(COMMENTS_ROUTE, buildPage([]));

    realtime.emit('list:changed', { listId: LIST.id, version: 2 });
    await advanceTime();

    expect(getComments.select(LIST.id)(store.getState()).data?.pages).toEqual([buildPage([])]);
  });
});

describe('notification:new', () => {
  it("updates the unread count and the icon's badge", () => {
    const { store, realtime, services } = createTestStore();
    const setBadgeCount = jest.spyOn(services.deviceNotifications, 'setBadgeCount');

    realtime.emit('notification:new', {
      notification: buildNotification(),
      shouldPush: false,
      unreadCount: 3,
    });

    expect(selectUnreadNotificationCount(store.getState())).toBe(3);
    expect(setBadgeCount).toHaveBeenLastCalledWith(3);
  });

  it.each([true, false])('becomes a push only if shouldPush (%s)', (shouldPush) => {
    const { store, realtime } = createTestStore();
    const effect = jest.fn();
    store.dispatch(addListener({ actionCreator: pushReceived, effect }));

    realtime.emit('notification:new', {
      notification: buildNotification(),
      shouldPush,
      unreadCount: 1,
    });

    expect(effect).toHaveBeenCalledTimes(Number(shouldPush));
  });
});
