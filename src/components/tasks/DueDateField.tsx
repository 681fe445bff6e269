import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Chip } from '@/components/common/Chip';
import { Icon } from '@/components/common/Icon';
import { SectionLabel } from '@/components/common/SectionLabel';
import { useOpenSheet } from '@/components/common/sheetContext';
import { TextButton } from '@/components/common/TextButton';
import { formatWeekdayDate } from '@/i18n/formatDates';
import { selectToday, useAppSelector, type List } from '@/store';
import { addCalendarDays, getDaysBetween, type CalendarDate } from '@/utils/dates';

import { DueDateSheet } from './DueDateSheet';

const QUICK_PICKS = [
  { labelKey: 'common.dates.today', dayCount: 0 },
  { labelKey: 'common.dates.tomorrow', dayCount: 1 },
] as const;

interface DueDateFieldProps {
  list: List;
  value: CalendarDate | null;
  onChange: (dueDate: CalendarDate | null) => void;
}

export function DueDateField({ list, value, onChange }: DueDateFieldProps): JSX.Element {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const today = useAppSelector(selectToday);
  const quickPicks = QUICK_PICKS.map(({ labelKey, dayCount }) => ({
    label: t(labelKey),
    date: addCalendarDays(today, dayCount),
  }));
  const isCustomDate = value !== null && quickPicks.every(({ date }) => date !== value);
  const customDateText = isCustomDate ? formatWeekdayDate(value, today) : undefined;
  const daysAfterDeadline = value && list.deadline ? getDaysBetween(list.deadline, value) : 0;

  return (
    <View>
      <SectionLabel
        label={t('tasks.editor.dueDateLabel')}
        trailing={
          value !== null && (
            <TextButton
              label={t('tasks.editor.clear')}
              accessibilityLabel={t('tasks.editor.clearDate')}
              onPress={() => onChange(null)}
            />
          )
        }
      />
      <View className="flex-row flex-wrap gap-x-2 gap-y-2.5">
        {quickPicks.map(({ label, date }) => (
          <Chip
            key={date}
            label={label}
            isSelected={value === date}
            onPress={() => onChange(date)}
          />
        ))}
        <Chip
          icon="calendar"
          label={customDateText ?? t('tasks.editor.pickDate')}
          accessibilityLabel={
            customDateText && t('tasks.editor.changeDate', { date: customDateText })
          }
          isSelected={isCustomDate}
          onPress={() =>
            openSheet(<DueDateSheet listId={list.id} value={value} onChange={onChange} />)
          }
        />
      </View>
      {daysAfterDeadline > 0 && (
        <View className="flex-row items-center gap-1.5 px-1 pt-2.5">
          <Icon name="alert-triangle" size={13} color="warning" />
          <AppText
            accessibilityLiveRegion="polite"
            variant="caption"
            color="warning"
            className="shrink"
          >
            {t('tasks.editor.afterDeadline', { count: daysAfterDeadline })}
          </AppText>
        </View>
      )}
    </View>
  );
}
