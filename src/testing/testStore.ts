import { addListener } from '@reduxjs/toolkit';
import { addHours } from 'date-fns';

import type { ListDetail, Message, User } from '@/services/api/types';
import { noticeRaised, sessionEnded, type Notice } from '@/store/actions';
import { createStore } from '@/store/createStore';
import { baseApi } from '@/store/queries/baseApi';
import { conversationsReceived, newestMessagesReceived } from '@/store/slices/chat';
import { libraryStatusChanged, listReceived } from '@/store/slices/lists';
import { sessionStarted } from '@/store/slices/session';
import type { AppStore } from '@/store/types';
import { parseCalendarDate, type CalendarDate } from '@/utils/dates';

import { createFakeApi } from './fakeApi';
import { createFakeRealtime } from './fakeRealtime';
import { createFakeServices, type FakeServices } from './fakeServices';
import { buildConversation, MAYA } from './fixtures';

export const TEST_TOKEN = 'session-token';

type CachedThread = {
  otherUser: User;
  /** Oldest first. */
  messages: Message[];
  unreadCount?: number;
  olderCursor?: string;
};

export type TestStoreOptions = {
  /** Null is signed out. */
  user?: User | null;
  /** Null is "not loaded yet". */
  lists?: ListDetail[] | null;
  /** Null is "not loaded yet". */
  threads?: CachedThread[] | null;
  isOnline?: boolean;
  today?: CalendarDate;
  services?: FakeServices;
};

const runningStores = new Set<() => void>();
afterEach(() => runningStores.forEach((stop) => stop()));

// Clears RTK Query's expiry timers, which would keep Jest alive. By now every screen is unmounted.
const createdStores: AppStore[] = [];
afterAll(() => createdStores.forEach((store) => store.dispatch(baseApi.util.resetApiState())));

function startStore(services: FakeServices, prepare: (store: AppStore) => void) {
  const api = createFakeApi();
  const realtime = createFakeRealtime();
  const store = createStore(services, { httpAdapter: api.adapter, realtime });
  const notices: Notice[] = [];
  store.dispatch(
    addListener({
      actionCreator: noticeRaised,
      effect: ({ payload }) => void notices.push(payload),
    }),
  );
  createdStores.push(store);
  prepare(store);

  const stopProcesses = store.start();
  function stop(): void {
    runningStores.delete(stop);
    stopProcesses();
  }
  runningStores.add(stop);
  return { store, services, api, realtime, notices, stop };
}

function cacheThreads({ dispatch }: AppStore, threads: CachedThread[]): void {
  dispatch(conversationsReceived([]));
  for (const { otherUser, messages, unreadCount = 0, olderCursor = null } of threads) {
    const lastMessage = messages.at(-1);
    dispatch(conversationsReceived([buildConversation({ otherUser, lastMessage, unreadCount })]));
    const page = { items: [...messages].reverse(), nextCursor: olderCursor };
    dispatch(newestMessagesReceived({ userId: otherUser.id, page }));
  }
}

/** The real store, running, on fake services and a scripted server. It stops after the test. */
export function createTestStore({
  user = MAYA,
  lists = [],
  threads = [],
  isOnline = true,
  today,
  services = createFakeServices(),
}: TestStoreOptions = {}) {
  services.setOnline(isOnline);
  if (today) services.getCurrentTime = () => addHours(parseCalendarDate(today), 12).getTime();

  return startStore(services, (store) => {
    if (!user) {
      store.dispatch(sessionEnded({ keepsQueue: false }));
      return;
    }
    void services.tokenStorage.setToken(TEST_TOKEN);
    store.dispatch(sessionStarted({ token: TEST_TOKEN, user }));
    lists?.forEach((list) => store.dispatch(listReceived(list)));
    if (lists) store.dispatch(libraryStatusChanged('ready'));
    if (threads) cacheThreads(store, threads);
  });
}

export type TestStore = ReturnType<typeof createTestStore>;

/** Kills the app without warning, and starts it again on the same storage. */
export function restartTestStore({ stop, services }: TestStore): TestStore {
  stop();
  return startStore(services, () => {});
}
