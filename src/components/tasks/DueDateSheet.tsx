import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/common/Sheet';
import { useCloseSheet } from '@/components/common/sheetContext';
import { CalendarPicker } from '@/components/deadline/CalendarPicker';
import { formatWeekdayDate } from '@/i18n/formatDates';
import { selectToday, useAppSelector } from '@/store';
import type { CalendarDate } from '@/utils/dates';

import { useSheetList } from './useSheetList';

interface DueDateSheetProps {
  listId: string;
  value: CalendarDate | null;
  onChange: (dueDate: CalendarDate) => void;
}

export function DueDateSheet({ listId, value, onChange }: DueDateSheetProps): JSX.Element | null {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const today = useAppSelector(selectToday);
  const list = useSheetList(listId);
  if (!list) return null;

  const deadlineText = list.deadline && formatWeekdayDate(list.deadline, today);
  return (
    <Sheet
      title={t('tasks.editor.dueDateLabel')}
      subtitle={deadlineText ? t('tasks.editor.listDeadline', { date: deadlineText }) : undefined}
    >
      <CalendarPicker
        value={value}
        deadline={list.deadline}
        taskDates={new Set(list.tasks.flatMap((task) => task.dueDate ?? []))}
        onChange={(dueDate) => {
          onChange(dueDate);
          closeSheet();
        }}
      />
    </Sheet>
  );
}
