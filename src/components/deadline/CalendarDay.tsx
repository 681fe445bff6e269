import { clsx } from 'clsx';
import { createContext, useContext, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { DateData } from 'react-native-calendars';

import { AppText } from '@/components/common/AppText';
import { GradientFill } from '@/components/common/GradientFill';
import { formatFullDate } from '@/i18n/formatDates';
import type { CalendarDate } from '@/utils/dates';

/** Seven columns leave no room for larger digits. */
const MAX_DAY_FONT_SCALE = 1.3;

interface CalendarState {
  today: CalendarDate;
  selectedDate: CalendarDate | null;
  deadline: CalendarDate | null;
  taskDates?: ReadonlySet<CalendarDate>;
  onSelect: (date: CalendarDate) => void;
}

/** react-native-calendars memoizes its days, so their state reaches them through context. */
export const CalendarContext = createContext<CalendarState | null>(null);

export function CalendarDay({ date }: { date?: DateData }): JSX.Element | null {
  const { t } = useTranslation();
  const calendar = useContext(CalendarContext);
  if (!date || !calendar) return null;

  const { dateString, day } = date;
  const isSelected = dateString === calendar.selectedDate;
  const isToday = dateString === calendar.today;
  const isDeadline = dateString === calendar.deadline;
  const hasTasks = calendar.taskDates?.has(dateString) ?? false;
  const unselectedColor = dateString < calendar.today ? 'secondary' : 'foreground';
  const labelParts = [
    formatFullDate(dateString),
    isToday && t('deadline.calendar.today'),
    isDeadline && t('deadline.calendar.deadline'),
    hasTasks && t('deadline.calendar.hasTasks'),
  ];

  return (
    <Pressable
      role="button"
      testID={`day-${dateString}`}
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-selected={isSelected}
      onPress={() => calendar.onSelect(dateString)}
      className="w-full flex-1 items-center justify-center active:opacity-60"
    >
      <View
        className={clsx(
          'h-9 w-9 items-center justify-center overflow-hidden rounded-full',
          isToday ? 'bg-primary-tint' : 'bg-transparent',
        )}
      >
        {isSelected && <GradientFill />}
        {isDeadline && !isSelected && (
          <View className="absolute inset-0 rounded-full border-[1.5px] border-dashed border-primary" />
        )}
        <AppText
          weight={isSelected || isToday ? 'bold' : 'regular'}
          color={isSelected ? 'white' : isToday ? 'primary' : unselectedColor}
          maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}
        >
          {day}
        </AppText>
        {hasTasks && (
          <View
            className={clsx(
              'absolute bottom-[3px] h-1 w-1 rounded-full',
              isSelected ? 'bg-white' : 'bg-primary',
            )}
          />
        )}
      </View>
    </Pressable>
  );
}
