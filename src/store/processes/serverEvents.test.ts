import { addListener } from '@reduxjs/toolkit';

import type { ServerEvents } from '@/services/api/types';
import {
  createComment,
  selectList,
  selectUnreadNotificationCount,
  toggleListReaction,
} from '@/store';
import { buildNotification, JONAS, MAYA } from '@/testing/fixtures';
import { advanceTime, LIST } from '@/testing/storeScenarios';
import { createTestStore, type TestStore } from '@/testing/testStore';

import { pushReceived } from '../actions';

jest.useFakeTimers();

const getList = ({ store }: TestStore) => selectList(store.getState(), LIST.id);

function buildReaction(
  fields: Partial<ServerEvents['reaction:changed']>,
): ServerEvents['reaction:changed'] {
  const target = { listId: LIST.id, targetType: 'list', targetId: LIST.id } as const;
  return {
    ...target,
    upCount: 1,
    downCount: 0,
    revision: 1,
    userId: JONAS.id,
    value: 1,
    ...fields,
  };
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

  it.each([
    ["another user's event adds to", JONAS.id, 2],
    ['its own event does not double', MAYA.id, 1],
  ])('%s a queued thumb', (_name, userId, upCount) => {
    const app = createTestStore({ lists: [LIST] });
    app.store.dispatch(toggleListReaction(LIST.id, 1));

    app.realtime.emit('reaction:changed', buildReaction({ userId }));

    expect(getList(app)).toMatchObject({ upCount, myReaction: 1 });
  });

  it('keep the newest totals when an older response arrives later', async () => {
    const app = createTestStore({ lists: [LIST] });
    app.store.dispatch(toggleListReaction(LIST.id, 1));
    app.realtime.emit('reaction:changed', buildReaction({ upCount: 2, revision: 2 }));

    app.api.respond('PUT /lists/list/reaction', { ...buildReaction({}), myReaction: 1 });
    await advanceTime();

    expect(getList(app)).toMatchObject({ upCount: 2, myReaction: 1 });
  });
});

describe('comment:changed', () => {
  it("sets the count for another user's comment", () => {
    const app = createTestStore({ lists: [LIST] });

    app.realtime.emit('comment:changed', {
      listId: LIST.id,
      commentId: 'other',
      commentCount: 4,
      isDeleted: false,
    });

    expect(getList(app)?.commentCount).toBe(4);
  });

  it('does not count a queued comment twice', async () => {
    const app = createTestStore({ lists: [LIST] });
    app.store.dispatch(createComment(LIST.id, 'Hello'));
    await advanceTime();
    const commentId = String(app.api.getRequests('POST /lists/list/comments')[0]?.body?.id);

    app.realtime.emit('comment:changed', {
      listId: LIST.id,
      commentId,
      commentCount: 1,
      isDeleted: false,
    });

    expect(getList(app)?.commentCount).toBe(1);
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
