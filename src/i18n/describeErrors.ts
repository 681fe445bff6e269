import type { SerializedError } from '@reduxjs/toolkit';

import type { ApiFailure, FailureCode } from '@/services/api/errors';
import type { FieldErrorCode } from '@/services/api/types';
import { TEXT_LIMITS, type TextField } from '@/utils/validation';

import { t } from './index';

/** The inline message for a `FieldErrorCode`, which react-hook-form hands over as a plain string. */
export function describeFieldError(code: string, field: TextField): string {
  if (field === 'handle' && code === 'invalid_characters') return t('errors.handleCharacters');
  return t(`errors.fields.${code as FieldErrorCode}`, TEXT_LIMITS[field]);
}

/** A `SerializedError` is what RTK Query reports for an exception that is not the API's. */
export function describeError(error: Pick<ApiFailure, 'code'> | SerializedError): string {
  return t(`errors.failures.${error.code as FailureCode}`, t('errors.failures.unexpected_error'));
}
