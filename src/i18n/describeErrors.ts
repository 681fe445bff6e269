import type { ApiFailure } from '@/services/api/errors';
import type { FieldErrorCode } from '@/services/api/types';
import { TEXT_LIMITS, type TextField } from '@/utils/validation';

import { t } from './index';

/** The inline message for a `FieldErrorCode`, which react-hook-form hands over as a plain string. */
export function describeFieldError(code: string, field: TextField): string {
  if (field === 'handle' && code === 'invalid_characters') return t('errors.handleCharacters');
  return t(`errors.fields.${code as FieldErrorCode}`, TEXT_LIMITS[field]);
}

export function describeError({ code }: Pick<ApiFailure, 'code'>): string {
  return t(`errors.failures.${code}`);
}
