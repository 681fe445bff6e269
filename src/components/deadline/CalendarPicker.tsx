import { useCalendars, Weekday } from 'expo-localization';
import type { JSX } from 'react';
import { Calendar, type CalendarProps } from 'react-native-calendars';

import { selectToday, useAppSelector } from '@/store';
import type { CalendarDate } from '@/utils/dates';

import { CalendarContext, CalendarDay } from './CalendarDay';
import { CalendarHeader } from './CalendarHeader';

/** Six weeks of 44 pt, in every month, so that paging moves no control under the thumb. */
const MONTH_HEIGHT = 6 * 44;

const calendarTheme = {
  calendarBackground: 'transparent',
  'stylesheet.calendar.main': {
    monthView: { height: MONTH_HEIGHT, marginTop: 4 },
    week: { flex: 1, flexDirection: 'row' },
  },
} as CalendarProps['theme'];

interface CalendarPickerProps {
  value: CalendarDate | null;
  onChange: (date: CalendarDate) => void;
  /** Marked with a dashed ring. */
  deadline?: CalendarDate | null;
  /** Marked with dots. */
  taskDates?: ReadonlySet<CalendarDate>;
}

/** A month calendar in the device's locale. It opens at the month of `value`, and follows it. */
export function CalendarPicker({
  value,
  onChange,
  deadline = null,
  taskDates,
}: CalendarPickerProps): JSX.Element {
  const today = useAppSelector(selectToday);
  const [{ firstWeekday }] = useCalendars();

  return (
    <CalendarContext
      value={{ today, selectedDate: value, deadline, taskDates, onSelect: onChange }}
    >
      <Calendar
        initialDate={value ?? today}
        firstDay={(firstWeekday ?? Weekday.SUNDAY) - Weekday.SUNDAY}
        hideExtraDays
        customHeader={CalendarHeader}
        dayComponent={CalendarDay}
        theme={calendarTheme}
        style={{ paddingLeft: 0, paddingRight: 0 }}
      />
    </CalendarContext>
  );
}
