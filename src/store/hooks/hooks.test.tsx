import { act, renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { Provider } from 'react-redux';

import {
  createComment,
  removeFollower,
  setFavorite,
  setFollowing,
  toggleCommentReaction,
  useComments,
  useDiscoverFeed,
  useFollows,
  useListEngagement,
  usePeopleSearch,
  useProfile,
  useRelationship,
} from '@/store';
import { buildErrorResponse } from '@/testing/fakeApi';
import {
  buildComment,
  buildFeedCard,
  buildPage,
  buildPerson,
  buildProfile,
  JONAS,
  MAYA,
  PRIYA,
} from '@/testing/fixtures';
import { advanceTime, LIST } from '@/testing/storeScenarios';
import { createTestStore, type TestStore } from '@/testing/testStore';

jest.useFakeTimers();

/** Runs `action`, then lets requests and batched store notifications finish. */
function settle(action: () => unknown = () => {}) {
  return act(async () => {
    action();
    await advanceTime(300);
  });
}

async function renderWithStore<Result, Props>(
  { store }: TestStore,
  useValue: (props: Props) => Result,
  initialProps?: Props,
) {
  const wrapper = ({ children }: { children: ReactNode }) => (
    <Provider store={store}>{children}</Provider>
  );
  const rendered = renderHook(useValue, { wrapper, initialProps });
  await settle();
  return rendered;
}

describe('a follow', () => {
  async function renderFollowState() {
    const app = createTestStore();
    app.api.respond('GET /users/jonas', buildProfile({ ...JONAS, followerCount: 10 }));
    app.api.respond('GET /users/maya', buildProfile({ ...MAYA, followingCount: 5 }));
    const { result } = await renderWithStore(app, () => [
      useRelationship(buildPerson(JONAS)).isFollowing,
      useProfile(JONAS.id).profile?.followerCount,
      useProfile(MAYA.id).profile?.followingCount,
    ]);
    await settle(() => app.store.dispatch(setFollowing(JONAS, true)));
    return { app, result };
  }

  it('shows in rows and in both counts while queued', async () => {
    const { result } = await renderFollowState();

    expect(result.current).toEqual([true, 11, 6]);
  });

  it('stays between its confirmation and the refetch', async () => {
    const { app, result } = await renderFollowState();
    ['GET /users/jonas', 'GET /users/maya'].forEach(app.api.hold);

    await settle(() => app.api.respond('PUT /users/jonas/follow', null));

    expect([app.store.getState().queue.mutations, result.current]).toEqual([[], [true, 11, 6]]);
  });

  it('is rolled back everywhere when refused', async () => {
    const { app, result } = await renderFollowState();

    await settle(() =>
      app.api.respond('PUT /users/jonas/follow', buildErrorResponse(403, 'blocked')),
    );

    expect(result.current).toEqual([false, 10, 5]);
  });
});

describe('useFollows', () => {
  it('drops a removed follower at once', async () => {
    const app = createTestStore();
    app.api.respond(
      'GET /users/maya/followers',
      buildPage([buildPerson({ ...JONAS, isFollower: true })]),
    );
    const { result } = await renderWithStore(app, () => useFollows(MAYA.id, 'followers'));

    await settle(() => app.store.dispatch(removeFollower(JONAS)));

    expect(result.current.items).toEqual([]);
  });
});

describe('useDiscoverFeed', () => {
  const CARD = buildFeedCard({ id: 'card' });

  async function renderFeed() {
    const app = createTestStore();
    app.api.respond('GET /discover', buildPage([CARD]));
    const { result } = await renderWithStore(app, () => ({
      feed: useDiscoverFeed(),
      engagement: useListEngagement(CARD),
    }));
    expect(result.current.feed.items).toHaveLength(1);
    return { app, result };
  }

  it("hides an unfollowed user's lists at once", async () => {
    const { app, result } = await renderFeed();

    await settle(() => app.store.dispatch(setFollowing(JONAS, false)));

    expect(result.current.feed.items).toEqual([]);
  });

  it('hides a list that turns private', async () => {
    const { app, result } = await renderFeed();
    app.api.respond('GET /lists/card', buildErrorResponse(404, 'not_found'));

    await settle(() => app.realtime.emit('list:changed', { listId: 'card', version: 2 }));

    expect(result.current.feed.items).toEqual([]);
  });

  it('stars a card at once', async () => {
    const { app, result } = await renderFeed();

    await settle(() => app.store.dispatch(setFavorite('card', true)));

    expect(result.current.engagement.isFavorite).toBe(true);
  });
});

describe('usePeopleSearch', () => {
  it('never lets a late answer replace a newer one', async () => {
    const app = createTestStore();
    let answerFirstSearch = () => {};
    app.api.respond('GET /users', ({ params }) =>
      params.query === 'j'
        ? new Promise(
            (resolve) => (answerFirstSearch = () => resolve(buildPage([buildPerson(JONAS)]))),
          )
        : buildPage([buildPerson(PRIYA)]),
    );
    const { result, rerender } = await renderWithStore(app, usePeopleSearch, 'j' as string);
    rerender('priya');
    await settle();

    await settle(() => answerFirstSearch());

    expect(result.current.items).toMatchObject([{ id: PRIYA.id }]);
  });
});

describe('useComments', () => {
  const COMMENT = buildComment({ body: 'Older' });

  async function renderComments() {
    const app = createTestStore({ lists: [LIST] });
    app.api.respond('GET /lists/list/comments', buildPage([COMMENT]));
    const { result } = await renderWithStore(app, () => useComments(LIST.id));
    app.api.hold('GET /lists/list/comments');
    return { app, result };
  }

  it('shows a new comment as pending, and keeps it once confirmed', async () => {
    const { app, result } = await renderComments();

    await settle(() => app.store.dispatch(createComment(LIST.id, 'Newer')));
    expect(result.current.items).toMatchObject([{ body: 'Newer', isPending: true }, COMMENT]);
    await settle(() => app.api.respond('POST /lists/list/comments', {}));
    expect(result.current.items).toMatchObject([{ body: 'Newer', isPending: false }, COMMENT]);
  });

  it('shows a queued thumb', async () => {
    const { app, result } = await renderComments();

    await settle(() => app.store.dispatch(toggleCommentReaction(COMMENT, -1)));

    expect(result.current.items).toMatchObject([{ downCount: 1, myReaction: -1 }]);
  });
});
