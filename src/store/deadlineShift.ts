import type { Task } from '@/services/api/types';
import { addCalendarDays, getDaysBetween, isDateInRange, type CalendarDate } from '@/utils/dates';

type DatedList = { deadline: CalendarDate | null; tasks: readonly Task[] };

export type DueDateMove = { task: Task; oldDueDate: CalendarDate; newDueDate: CalendarDate };

export type DeadlineShift = {
  /** Only `shift`, a change from one date to another, moves tasks. */
  kind: 'unchanged' | 'set' | 'clear' | 'shift';
  deltaDays: number;
  /** Every dated task, done ones too, in the list's order. */
  moves: DueDateMove[];
  undatedCount: number;
  /** A due date would leave the supported range, so the server would refuse the change. */
  isOutOfRange: boolean;
};

function getShiftKind(
  oldDeadline: CalendarDate | null,
  newDeadline: CalendarDate | null,
): DeadlineShift['kind'] {
  if (oldDeadline === newDeadline) return 'unchanged';
  if (oldDeadline === null) return 'set';
  return newDeadline === null ? 'clear' : 'shift';
}

function getMoves(tasks: readonly Task[], deltaDays: number): DueDateMove[] {
  // Tasks share few distinct dates, and date arithmetic dominates the cost.
  const newDueDates = new Map<CalendarDate, CalendarDate>();
  return tasks.flatMap((task) => {
    if (task.dueDate === null) return [];
    const newDueDate = newDueDates.get(task.dueDate) ?? addCalendarDays(task.dueDate, deltaDays);
    newDueDates.set(task.dueDate, newDueDate);
    return { task, oldDueDate: task.dueDate, newDueDate };
  });
}

/** What giving `list`, or a copy of it, the deadline `newDeadline` does to its tasks. */
export function previewDeadlineShift(
  { deadline, tasks }: DatedList,
  newDeadline: CalendarDate | null,
): DeadlineShift {
  const deltaDays = deadline && newDeadline ? getDaysBetween(deadline, newDeadline) : 0;
  const moves = deltaDays === 0 ? [] : getMoves(tasks, deltaDays);
  return {
    kind: getShiftKind(deadline, newDeadline),
    deltaDays,
    moves,
    undatedCount: tasks.filter((task) => task.dueDate === null).length,
    isOutOfRange: moves.some((move) => !isDateInRange(move.newDueDate)),
  };
}
