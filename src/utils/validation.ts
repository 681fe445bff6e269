import { z } from 'zod';

import type { FieldErrorCode } from '@/services/api/types';

import { isCalendarDate, isDateInRange } from './dates';
import { countCodePoints, normalizeHandle } from './text';

// The API's rules. Each issue's message is the field error code that the API would answer.

/** Lengths count Unicode code points after trimming. */
export const TEXT_LIMITS = {
  displayName: { min: 2, max: 40 },
  handle: { min: 3, max: 20 },
  listTitle: { min: 1, max: 80 },
  listDescription: { min: 0, max: 500 },
  taskTitle: { min: 1, max: 120 },
  taskNotes: { min: 0, max: 5_000 },
  commentBody: { min: 1, max: 1_000 },
  messageBody: { min: 1, max: 2_000 },
  reportDetails: { min: 0, max: 500 },
  searchQuery: { min: 0, max: 100 },
} as const;

export const MAX_TASKS_PER_LIST = 5_000;
export const MAX_TASKS_PER_REQUEST = 500;
export const MAX_MEMBERS_PER_LIST = 250;

export type TextField = keyof typeof TEXT_LIMITS;

const HANDLE_PATTERN = /^[a-z0-9_]+$/;

/** PostgreSQL cannot store NUL, and UTF-8 cannot encode a lone surrogate. */
function isUnstorable(codePoint: string): boolean {
  return (
    codePoint === '\0' || (codePoint.length === 1 && codePoint >= '\ud800' && codePoint <= '\udfff')
  );
}

export function getTextError(field: TextField, text: string): FieldErrorCode | null {
  const { min, max } = TEXT_LIMITS[field];
  const trimmedText = text.trim();
  const length = countCodePoints(trimmedText);
  if (Array.from(trimmedText).some(isUnstorable)) return 'invalid_characters';
  if (length < min) return length === 0 ? 'required' : 'too_short';
  if (length > max) return 'too_long';
  if (field === 'handle' && !HANDLE_PATTERN.test(trimmedText)) return 'invalid_characters';
  return null;
}

function defineText(field: TextField): z.ZodString {
  return z
    .string()
    .trim()
    .superRefine((text, context) => {
      const message = getTextError(field, text);
      if (message) context.addIssue({ code: 'custom', message });
    });
}

function convertEmptyToNull(text: string): string | null {
  return text || null;
}

const dateSchema = z
  .string()
  .refine(isCalendarDate, { message: 'invalid' satisfies FieldErrorCode, abort: true })
  .refine(isDateInRange, { message: 'out_of_range' satisfies FieldErrorCode });

export const handleSchema = z.string().transform(normalizeHandle).pipe(defineText('handle'));

export const profileSchema = z.object({
  displayName: defineText('displayName'),
  handle: handleSchema,
});

export const listSchema = z.object({
  title: defineText('listTitle'),
  description: defineText('listDescription').transform(convertEmptyToNull),
  deadline: dateSchema.nullable(),
  visibility: z.enum(['private', 'public']),
});

export const taskSchema = z.object({
  title: defineText('taskTitle'),
  notes: defineText('taskNotes').transform(convertEmptyToNull),
  dueDate: dateSchema.nullable(),
  assigneeId: z.string().nullable(),
});
