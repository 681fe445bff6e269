import { clsx } from 'clsx';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { tones, type Tone } from '@/components/common/tones';
import { formatWeekdayDate } from '@/i18n/formatDates';
import type { CalendarDate } from '@/utils/dates';

interface DeadlineTileProps {
  label: string;
  date: string;
  tone: Tone;
}

function DeadlineTile({ label, date, tone }: DeadlineTileProps): JSX.Element {
  const { className, color } = tones[tone];
  return (
    <View
      accessible
      aria-label={`${label}: ${date}`}
      className={clsx('flex-1 self-stretch rounded-2xl py-2.5 pl-3 pr-2', className)}
    >
      <AppText variant="caption" color={color}>
        {label}
      </AppText>
      <AppText weight="bold" color={color}>
        {date}
      </AppText>
    </View>
  );
}

interface DeadlineComparisonProps {
  oldDeadline: CalendarDate | null;
  newDeadline: CalendarDate;
  today: CalendarDate;
}

export function DeadlineComparison({
  oldDeadline,
  newDeadline,
  today,
}: DeadlineComparisonProps): JSX.Element {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-1.5">
      <DeadlineTile
        label={t('deadline.confirmation.oldDeadline')}
        date={oldDeadline ? formatWeekdayDate(oldDeadline, today) : t('deadline.none')}
        tone="neutral"
      />
      <Icon name="arrow-right" size={18} color="primary" />
      <DeadlineTile
        label={t('deadline.confirmation.newDeadline')}
        date={formatWeekdayDate(newDeadline, today)}
        tone="primary"
      />
    </View>
  );
}
