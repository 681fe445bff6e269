import { toApiFailure, type ApiFailure } from '@/services/api/errors';

import { selectToken } from '../selectors/session';
import { syncFailed } from '../slices/session';
import type { AppThunk } from '../types';

/** Resolves to the failure, or to null on success. Never rejects. */
export type Attempt = Promise<ApiFailure | null>;

export function attempt(action: () => Promise<unknown>): Attempt {
  return action().then(() => null, toApiFailure);
}

/**
 * Runs `refetch`, one at a time for each `key`, and only while the current session lasts. A failure
 * calls `onFailure` and schedules another synchronization.
 */
export function runRefetch(
  key: string,
  refetch: () => Promise<void>,
  onFailure?: () => void,
): AppThunk<Attempt> {
  return (dispatch, getState, { runSingleFlight }) => {
    const token = selectToken(getState());
    const isSameSession = (): boolean => token !== null && selectToken(getState()) === token;

    return runSingleFlight(`${token}/${key}`, async (): Attempt => {
      if (!isSameSession()) return { status: null, code: 'session_ended' };
      const failure = await attempt(refetch);
      if (failure && isSameSession()) {
        onFailure?.();
        dispatch(syncFailed());
      }
      return failure;
    });
  };
}

/** For `catch`: turns a 404 into null. */
export function ignoreNotFound(error: unknown): null {
  if (toApiFailure(error).status === 404) return null;
  throw error;
}
