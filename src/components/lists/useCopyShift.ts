import { useMemo } from 'react';

import { useDeadlineShift } from '@/components/deadline/useDeadlineShift';
import type { DeadlineShift, List } from '@/store';
import type { CalendarDate } from '@/utils/dates';

/** The preview of a copy of `list` with the deadline `deadline`. No task is done in a copy. */
export function useCopyShift(list: List | undefined, deadline: CalendarDate | null): DeadlineShift {
  const copy = useMemo(
    () => list && { ...list, tasks: list.tasks.map((task) => ({ ...task, done: false })) },
    [list],
  );
  return useDeadlineShift(copy, deadline);
}
