import type { User } from '@/services/api/types';

import { sessionEnded } from '../actions';
import { createPersistence, type Persistence } from '../persistence/persistence';
import { stateRestored } from '../rootReducer';
import { selectToken } from '../selectors/session';
import { clockOffsetChanged } from '../slices/device';
import { sessionStarted } from '../slices/session';
import type { AppStore, Dependencies } from '../types';
import { startConnection } from './connection';
import { startDeviceNotifications, startDeviceTracking } from './device';
import { startQueue } from './queue';
import { combineStops, watch, type Stop } from './watch';

/** Opens the stored session without a request, unless the cached profile is unreadable. */
async function restoreSession(
  { dispatch }: AppStore,
  { services, apiClient }: Dependencies,
  persistence: Persistence,
): Promise<void> {
  const [token, { account, queue, lists, chat }] = await Promise.all([
    services.tokenStorage.getToken().catch(() => null),
    persistence.load(),
  ]);
  const fetchUser = (): Promise<User | undefined> =>
    apiClient
      .request<User>({ url: '/me', headers: { Authorization: `Bearer ${token}` } })
      .catch(() => undefined);

  if (account) dispatch(clockOffsetChanged(account.clockOffsetMs));
  const user = token ? (account?.user ?? (await fetchUser())) : undefined;
  dispatch(stateRestored({ queue, lists, chat }));
  dispatch(token && user ? sessionStarted({ token, user }) : sessionEnded({ keepsQueue: true }));
}

/** Starts everything that runs in the background. Returns the function that stops it. */
export function startProcesses(store: AppStore, dependencies: Dependencies): Stop {
  const persistence = createPersistence(store, dependencies.services.keyValueStorage);
  const stop = combineStops(
    // First, so that a mutation is handed to storage before it is sent.
    persistence.start(),
    startDeviceTracking(store, dependencies),
    watch(store, selectToken, (token) =>
      token
        ? combineStops(
            startConnection(store, dependencies, token),
            startQueue(store),
            startDeviceNotifications(store, dependencies),
          )
        : undefined,
    ),
  );
  if (store.getState().session.isRestoring) void restoreSession(store, dependencies, persistence);
  return stop;
}
