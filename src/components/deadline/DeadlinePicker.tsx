import { useMemo, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/common/Chip';
import { selectToday, useAppSelector, type List } from '@/store';
import { addCalendarDays, isDateInRange, type CalendarDate } from '@/utils/dates';

import { CalendarPicker } from './CalendarPicker';

const STEPS = [
  { name: 'previousDay', dayCount: -1 },
  { name: 'nextDay', dayCount: 1 },
  { name: 'nextWeek', dayCount: 7 },
] as const;

interface DeadlinePickerProps {
  /** The list whose deadline and due dates are marked. Omit it for a new list. */
  list?: List;
  value: CalendarDate | null;
  onChange: (date: CalendarDate) => void;
  /** Called after `onChange` when the date was tapped in the calendar, rather than stepped to. */
  onDayPress?: (date: CalendarDate) => void;
}

/** The calendar of a list's deadline, with buttons that step the date. */
export function DeadlinePicker({
  list,
  value,
  onChange,
  onDayPress,
}: DeadlinePickerProps): JSX.Element {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const tasks = list?.tasks;
  const taskDates = useMemo(() => new Set(tasks?.flatMap((task) => task.dueDate ?? [])), [tasks]);

  function handleDayPress(date: CalendarDate): void {
    onChange(date);
    onDayPress?.(date);
  }

  function stepDate(dayCount: number): void {
    const date = addCalendarDays(value ?? list?.deadline ?? today, dayCount);
    if (isDateInRange(date)) onChange(date);
  }

  return (
    <View className="gap-2">
      <CalendarPicker
        value={value}
        onChange={handleDayPress}
        deadline={list?.deadline}
        taskDates={taskDates}
      />
      <View className="flex-row flex-wrap gap-2 px-2">
        {STEPS.map(({ name, dayCount }) => (
          <Chip key={name} label={t(`deadline.steps.${name}`)} onPress={() => stepDate(dayCount)} />
        ))}
      </View>
    </View>
  );
}
