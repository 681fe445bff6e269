import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';
import { useCloseSheet } from '@/components/common/sheetContext';
import { ListPlaceholder } from '@/components/lists/ListPlaceholder';
import { useOpenList } from '@/store';
import type { CalendarDate } from '@/utils/dates';

import { ClearDeadlineButton } from './ClearDeadlineButton';
import { DeadlinePicker } from './DeadlinePicker';
import { describeShiftEffect } from './describeShift';
import { ShiftNote } from './ShiftNote';
import { useDeadlineShift } from './useDeadlineShift';
import { useSaveList } from './useSaveList';

/** Changes a list's deadline. Tapping a day goes straight to the confirmation of the shift. */
export function DeadlineSheet({ listId }: { listId: string }): JSX.Element {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const saveList = useSaveList();
  const { list, status, refetch } = useOpenList(listId);
  // Undefined until the user picks a date or clears it.
  const [pickedDeadline, setPickedDeadline] = useState<CalendarDate | null>();
  const deadline = pickedDeadline === undefined ? (list?.deadline ?? null) : pickedDeadline;
  const shift = useDeadlineShift(list, deadline);

  if (!list?.isLoaded) {
    return (
      <Sheet title={t('deadline.label')}>
        <ListPlaceholder status={status} onRetry={refetch} />
      </Sheet>
    );
  }

  const savedDeadline = list.deadline;

  function saveDeadline(newDeadline: CalendarDate | null): void {
    saveList(listId, { deadline: newDeadline }, closeSheet);
  }

  function handleDayPress(date: CalendarDate): void {
    if (savedDeadline !== null && date !== savedDeadline) saveDeadline(date);
  }

  const isSavedDirectly = savedDeadline === null || deadline === null;

  return (
    <Sheet
      title={t('deadline.label')}
      action={deadline !== null && <ClearDeadlineButton onPress={() => setPickedDeadline(null)} />}
      footer={
        <Button
          label={t(isSavedDirectly ? 'common.save' : 'deadline.continue')}
          isDisabled={shift.kind === 'unchanged' || shift.isOutOfRange}
          onPress={() => saveDeadline(deadline)}
        />
      }
    >
      <ShiftNote {...describeShiftEffect(shift)} />
      <View className="-mx-2 -mt-2">
        <DeadlinePicker
          list={list}
          value={deadline}
          onChange={setPickedDeadline}
          onDayPress={handleDayPress}
        />
      </View>
    </Sheet>
  );
}
