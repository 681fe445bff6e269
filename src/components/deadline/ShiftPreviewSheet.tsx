import { useMemo, type JSX, type ReactNode } from 'react';
import { View } from 'react-native';

import { ItemsSheet } from '@/components/common/ItemsSheet';
import type { DeadlineShift } from '@/store';
import type { CalendarDate } from '@/utils/dates';

import { DeadlineComparison } from './DeadlineComparison';
import { describeShiftEffect, describeShiftExceptions, sortMovesByDate } from './describeShift';
import { DueDateMoveRow } from './DueDateMoveRow';
import { ShiftNote } from './ShiftNote';

interface ShiftPreviewSheetProps {
  title: string;
  shift: DeadlineShift;
  oldDeadline: CalendarDate | null;
  newDeadline: CalendarDate;
  today: CalendarDate;
  /** Shown after the notes about the tasks. */
  extraNote?: ReactNode;
  footer: ReactNode;
}

/** Shows the old and new deadline, and every task's due date before and after. */
export function ShiftPreviewSheet({
  title,
  shift,
  oldDeadline,
  newDeadline,
  today,
  extraNote,
  footer,
}: ShiftPreviewSheetProps): JSX.Element {
  const moves = useMemo(() => sortMovesByDate(shift.moves), [shift]);
  const isEffectShown = moves.length === 0 || shift.isOutOfRange;
  const notes = isEffectShown
    ? [describeShiftEffect(shift)]
    : describeShiftExceptions(shift, newDeadline, today);

  const summary = (
    <View className="gap-3 border-b border-muted pb-3">
      <DeadlineComparison oldDeadline={oldDeadline} newDeadline={newDeadline} today={today} />
      <View className="gap-1.5">
        {notes.map((note) => (
          <ShiftNote key={note.icon} {...note} />
        ))}
        {extraNote}
      </View>
    </View>
  );

  return (
    <ItemsSheet
      title={title}
      titleVariant="heading"
      header={summary}
      items={moves}
      getKey={(move) => move.task.id}
      renderItem={(move) => <DueDateMoveRow move={move} newDeadline={newDeadline} today={today} />}
      footer={footer}
    />
  );
}
