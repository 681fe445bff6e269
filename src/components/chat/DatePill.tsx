import type { JSX } from 'react';
import { View } from 'react-native';

import { Pill } from '@/components/common/Pill';
import { formatPastDate } from '@/i18n/formatDates';
import type { CalendarDate } from '@/utils/dates';

interface DatePillProps {
  date: CalendarDate;
  today: CalendarDate;
}

export function DatePill({ date, today }: DatePillProps): JSX.Element {
  return (
    <View className="flex-row justify-center pb-3 pt-1">
      <Pill label={formatPastDate(date, today)} />
    </View>
  );
}
