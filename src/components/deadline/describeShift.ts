import { t } from '@/i18n';
import { formatFullDate } from '@/i18n/formatDates';
import type { DeadlineShift, DueDateMove } from '@/store';
import { isDateInRange, MAX_DATE, MIN_DATE, type CalendarDate } from '@/utils/dates';
import { compareStrings } from '@/utils/text';

import type { ShiftNoteProps } from './ShiftNote';

export type MoveWarning = 'past' | 'afterDeadline';

export const warningStyles = {
  past: { icon: 'alert-circle', color: 'danger' },
  afterDeadline: { icon: 'alert-triangle', color: 'warning' },
} as const;

export function sortMovesByDate(moves: readonly DueDateMove[]): DueDateMove[] {
  return [...moves].sort((left, right) => compareStrings(left.oldDueDate, right.oldDueDate));
}

/** A done task needs no warning, whatever its date. */
export function getMoveWarnings(
  { task, newDueDate }: DueDateMove,
  newDeadline: CalendarDate,
  today: CalendarDate,
): MoveWarning[] {
  const warnings: MoveWarning[] = [];
  if (task.done) return warnings;
  if (newDueDate < today) warnings.push('past');
  if (newDueDate > newDeadline) warnings.push('afterDeadline');
  return warnings;
}

/** Says in one line what the change does, or why it cannot be made. */
export function describeShiftEffect({ kind, deltaDays, moves }: DeadlineShift): ShiftNoteProps {
  if (kind !== 'shift') return { icon: 'info', text: t(`deadline.effect.${kind}`) };
  if (moves.length === 0) return { icon: 'info', text: t('deadline.effect.noDatedTasks') };

  const outOfRangeMove = moves.find((move) => !isDateInRange(move.newDueDate));
  if (outOfRangeMove) {
    const text = t('deadline.effect.outOfRange', {
      title: outOfRangeMove.task.title,
      date: formatFullDate(outOfRangeMove.newDueDate),
      minYear: MIN_DATE.slice(0, 4),
      maxYear: MAX_DATE.slice(0, 4),
    });
    return { icon: 'alert-circle', text, color: 'danger' };
  }

  const isLater = deltaDays > 0;
  const text = t(isLater ? 'deadline.effect.later' : 'deadline.effect.earlier', {
    count: moves.length,
    days: t('deadline.effect.days', { count: Math.abs(deltaDays) }),
  });
  return { icon: isLater ? 'chevrons-right' : 'chevrons-left', text, color: 'primary' };
}

/** Counts the tasks that land in the past, stay after the deadline or have no date. */
export function describeShiftExceptions(
  { moves, undatedCount }: DeadlineShift,
  newDeadline: CalendarDate,
  today: CalendarDate,
): ShiftNoteProps[] {
  const warnings = moves.flatMap((move) => getMoveWarnings(move, newDeadline, today));
  const notes: ShiftNoteProps[] = [];
  for (const warning of ['past', 'afterDeadline'] as const) {
    const count = warnings.filter((candidate) => candidate === warning).length;
    if (count > 0) {
      notes.push({ ...warningStyles[warning], text: t(`deadline.notes.${warning}`, { count }) });
    }
  }
  if (undatedCount > 0) {
    const text = t('deadline.notes.undated', { count: undatedCount });
    notes.push({ icon: 'minus-circle', text });
  }
  return notes;
}

/** Names the first two recipients by first name and counts the rest. Null when there are none. */
export function describeRecipients(displayNames: readonly string[]): string | null {
  const [first, second, ...others] = displayNames.map((name) => name.split(/\s+/)[0]);
  if (first === undefined) return null;
  if (second === undefined) return t('deadline.notes.notifyOne', { first });
  if (others.length === 0) return t('deadline.notes.notifyTwo', { first, second });
  return t('deadline.notes.notifyMany', { first, second, count: others.length });
}
