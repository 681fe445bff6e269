import { useMemo } from 'react';

import { previewDeadlineShift, type DeadlineShift, type List } from '@/store';
import type { CalendarDate } from '@/utils/dates';

const EMPTY_LIST = { deadline: null, tasks: [] };

/** The preview of giving `list` the deadline `newDeadline`. A missing list counts as empty. */
export function useDeadlineShift(
  list: List | undefined,
  newDeadline: CalendarDate | null,
): DeadlineShift {
  return useMemo(() => previewDeadlineShift(list ?? EMPTY_LIST, newDeadline), [list, newDeadline]);
}
