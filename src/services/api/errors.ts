import type { ErrorCode, FieldErrorCode } from './types';

/**
 * The API's error codes, and the app's own: `network_error` when the API gave no answer,
 * `session_ended` when the user signed out while waiting, `unexpected_error` for anything else.
 */
export type FailureCode = ErrorCode | 'network_error' | 'session_ended' | 'unexpected_error';

/** A failed call, in serializable form. `status` is null unless the API itself answered. */
export type ApiFailure = {
  status: number | null;
  code: FailureCode;
  fieldErrors?: Partial<Record<string, FieldErrorCode>>;
  retryAfterMs?: number;
};

export class ApiError extends Error {
  constructor(readonly failure: ApiFailure) {
    super(`API call failed with status ${failure.status} and code ${failure.code}`);
  }
}

export function toApiFailure(error: unknown): ApiFailure {
  return error instanceof ApiError ? error.failure : { status: null, code: 'unexpected_error' };
}

/** Whether the server rejected the call for good, so that repeating it cannot succeed. */
export function isRefusal({ status }: ApiFailure): boolean {
  return status !== null && status < 500 && status !== 401 && status !== 429;
}
