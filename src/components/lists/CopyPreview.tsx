import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { useCloseSheet, useOpenSheet } from '@/components/common/sheetContext';
import { TextButton } from '@/components/common/TextButton';
import {
  describeShiftEffect,
  describeShiftExceptions,
  sortMovesByDate,
} from '@/components/deadline/describeShift';
import { DueDateMoveRow } from '@/components/deadline/DueDateMoveRow';
import { ShiftNote } from '@/components/deadline/ShiftNote';
import { ShiftPreviewSheet } from '@/components/deadline/ShiftPreviewSheet';
import { selectList, selectToday, useAppSelector, type DeadlineShift, type List } from '@/store';
import type { CalendarDate } from '@/utils/dates';

import { useCopyShift } from './useCopyShift';

const PREVIEW_ROW_COUNT = 3;

interface AllMovesSheetProps {
  listId: string;
  deadline: CalendarDate;
}

function AllMovesSheet({ listId, deadline }: AllMovesSheetProps): JSX.Element {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const today = useAppSelector(selectToday);
  const list = useAppSelector((state) => selectList(state, listId));
  const shift = useCopyShift(list, deadline);
  return (
    <ShiftPreviewSheet
      title={t('lists.copy.allMovesTitle')}
      shift={shift}
      oldDeadline={list?.deadline ?? null}
      newDeadline={deadline}
      today={today}
      footer={<Button label={t('common.close')} variant="tinted" onPress={closeSheet} />}
    />
  );
}

interface CopyPreviewProps {
  list: List;
  deadline: CalendarDate | null;
  shift: DeadlineShift;
}

/** What a copy's due dates will be: the first few, with a link to all of them. */
export function CopyPreview({ list, deadline, shift }: CopyPreviewProps): JSX.Element | null {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const today = useAppSelector(selectToday);

  if (shift.isOutOfRange) return <ShiftNote {...describeShiftEffect(shift)} />;
  if (deadline === null || shift.moves.length === 0) {
    const count = list.tasks.length - shift.undatedCount;
    if (count === 0) return null;
    return <ShiftNote icon="info" text={t('lists.copy.unchangedDates', { count })} />;
  }

  const moves = sortMovesByDate(shift.moves);
  const hiddenCount = moves.length - PREVIEW_ROW_COUNT;

  return (
    <View className="gap-3">
      <View className="-mt-2">
        {moves.slice(0, PREVIEW_ROW_COUNT).map((move) => (
          <DueDateMoveRow key={move.task.id} move={move} newDeadline={deadline} today={today} />
        ))}
      </View>
      {hiddenCount > 0 && (
        <TextButton
          label={t('lists.copy.moreMoves', { count: hiddenCount })}
          accessibilityLabel={t('lists.copy.allMovesLabel', { count: moves.length })}
          onPress={() => openSheet(<AllMovesSheet listId={list.id} deadline={deadline} />)}
        />
      )}
      {describeShiftExceptions(shift, deadline, today).map((note) => (
        <ShiftNote key={note.icon} {...note} />
      ))}
    </View>
  );
}
