import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { formatMonthYear, formatWeekdayInitial } from '@/i18n/formatDates';
import { addCalendarDays, MAX_DATE, MIN_DATE } from '@/utils/dates';

const REFERENCE_SUNDAY = '2023-01-01';
const WEEKDAY_OFFSETS = [0, 1, 2, 3, 4, 5, 6];

interface MonthButtonProps {
  icon: 'chevron-left' | 'chevron-right';
  label: string;
  isDisabled: boolean;
  onPress: () => void;
}

function MonthButton({ icon, label, isDisabled, onPress }: MonthButtonProps): JSX.Element {
  return (
    <IconButton
      variant="plain"
      icon={<Icon name={icon} color={isDisabled ? 'border' : 'foreground'} />}
      label={label}
      disabled={isDisabled}
      onPress={onPress}
    />
  );
}

/** The props that react-native-calendars passes to its `customHeader`. */
interface CalendarHeaderProps {
  month: { toString(format: string): string };
  addMonth: (monthCount: number) => void;
  /** 0 is Sunday. */
  firstDay: number;
}

export function CalendarHeader({ month, addMonth, firstDay }: CalendarHeaderProps): JSX.Element {
  const { t } = useTranslation();
  const yearMonth = month.toString('yyyy-MM');

  return (
    <View>
      <View className="flex-row items-center">
        <AppText role="heading" weight="semibold" className="flex-1 pl-2">
          {formatMonthYear(`${yearMonth}-01`)}
        </AppText>
        <MonthButton
          icon="chevron-left"
          label={t('deadline.calendar.previousMonth')}
          isDisabled={MIN_DATE.startsWith(yearMonth)}
          onPress={() => addMonth(-1)}
        />
        <MonthButton
          icon="chevron-right"
          label={t('deadline.calendar.nextMonth')}
          isDisabled={MAX_DATE.startsWith(yearMonth)}
          onPress={() => addMonth(1)}
        />
      </View>
      <View aria-hidden className="flex-row">
        {WEEKDAY_OFFSETS.map((offset) => (
          <AppText key={offset} variant="caption" weight="medium" className="flex-1 text-center">
            {formatWeekdayInitial(addCalendarDays(REFERENCE_SUNDAY, firstDay + offset))}
          </AppText>
        ))}
      </View>
    </View>
  );
}
