import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';
import { useCloseSheet } from '@/components/common/sheetContext';
import { ListPlaceholder } from '@/components/lists/ListPlaceholder';
import { formatSignedDays } from '@/i18n/formatDates';
import { selectToday, useAppSelector, useOpenList } from '@/store';
import type { CalendarDate } from '@/utils/dates';
import { playHaptic } from '@/utils/haptics';

import { describeRecipients } from './describeShift';
import { ShiftNote } from './ShiftNote';
import { ShiftPreviewSheet } from './ShiftPreviewSheet';
import { useDeadlineShift } from './useDeadlineShift';

interface ShiftConfirmSheetProps {
  listId: string;
  newDeadline: CalendarDate;
  onConfirm: () => void;
}

/** Reads the list from the store, so the preview follows members' edits while it is open. */
export function ShiftConfirmSheet({
  listId,
  newDeadline,
  onConfirm,
}: ShiftConfirmSheetProps): JSX.Element {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const today = useAppSelector(selectToday);
  const { list, status, refetch } = useOpenList(listId);
  const shift = useDeadlineShift(list, newDeadline);

  if (!list?.isLoaded) {
    return (
      <Sheet title={t('deadline.label')}>
        <ListPlaceholder status={status} onRetry={refetch} />
      </Sheet>
    );
  }

  function handleConfirm(): void {
    playHaptic();
    closeSheet();
    onConfirm();
  }

  const count = shift.moves.length;
  const delta = formatSignedDays(shift.deltaDays);
  const editors = list.members.filter((member) => member.role === 'editor');
  const recipients = describeRecipients(editors.map((editor) => editor.displayName));

  return (
    <ShiftPreviewSheet
      title={
        count > 0
          ? t('deadline.confirmation.title', { count, delta })
          : t('deadline.confirmation.titleWithoutMoves')
      }
      shift={shift}
      oldDeadline={list.deadline}
      newDeadline={newDeadline}
      today={today}
      extraNote={recipients !== null && <ShiftNote icon="bell" text={recipients} />}
      footer={
        <>
          <Button
            label={
              count > 0
                ? t('deadline.confirmation.confirm', { count })
                : t('deadline.confirmation.confirmWithoutMoves')
            }
            isDisabled={shift.isOutOfRange}
            onPress={handleConfirm}
          />
          <Button label={t('common.cancel')} variant="plain" onPress={closeSheet} />
        </>
      }
    />
  );
}
