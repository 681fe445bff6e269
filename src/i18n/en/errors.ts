import type { FailureCode } from '@/services/api/errors';
import type { FieldErrorCode } from '@/services/api/types';

const UNEXPECTED = 'Something went wrong. Try again.';

export const errors = {
  failures: {
    unauthorized: 'You were signed out. Sign in again to continue.',
    session_ended: 'You were signed out. Sign in again to continue.',
    forbidden: "You don't have permission to do that.",
    blocked: "You can't interact with this person.",
    owner_cannot_leave: "You own this list, so you can't leave it.",
    not_found: "That's no longer available.",
    conflict: 'That conflicts with another change.',
    payload_too_large: "That's too much to send at once.",
    invalid_input: "Some of what you entered isn't valid.",
    shift_out_of_range: 'A due date would move outside the years 1970 to 2199.',
    task_limit_reached: 'A list holds up to 5,000 tasks.',
    member_limit_reached: 'A list has up to 250 members.',
    list_limit_reached: 'You can own up to 1,000 lists.',
    favorite_limit_reached: 'You can have up to 1,000 favorites.',
    rate_limited: "You're going a little fast. Try again in a minute.",
    unavailable: "Duely isn't available right now. Try again in a moment.",
    network_error: 'This needs a connection. Check yours and try again.',
    method_not_allowed: UNEXPECTED,
    internal_error: UNEXPECTED,
    unexpected_error: UNEXPECTED,
  } satisfies Record<FailureCode, string>,
  fields: {
    required: "This can't be empty.",
    too_short: 'Use at least {{min, number}} characters.',
    too_long: 'Use {{max, number}} characters or fewer.',
    too_many: "That's too many.",
    invalid: "That isn't valid.",
    invalid_characters: "This has a character that can't be saved.",
    out_of_range: 'Pick a date between 1970 and 2199.',
    taken: 'That handle is taken.',
  } satisfies Record<FieldErrorCode, string>,
  handleCharacters: 'Use only letters a–z, digits and underscores.',
  notices: {
    retrying: "Couldn't save — retrying",
    refused_one: "Your change wasn't saved. {{reason}}",
    refused_other: "{{count, number}} changes weren't saved. {{reason}}",
    taskGone: '“{{title}}” was deleted.',
    copyComment: 'Copy text',
    listGone: 'That list is no longer available.',
    editLost: 'A newer change to “{{title}}” was kept instead of yours.',
    storageFailed: "Couldn't save to this phone. Check its free space.",
  },
} as const;
