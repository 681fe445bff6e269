import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { GradientFill } from '@/components/common/GradientFill';
import { Icon } from '@/components/common/Icon';
import { PressableScale } from '@/components/common/PressableScale';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { formatLongDate, formatRelativeDate } from '@/i18n/formatDates';
import { selectAgendaSummary, selectToday, useAppSelector } from '@/store';

/** Opens the Agenda. Renders nothing while no open task has a date. */
export function AgendaCard(): JSX.Element | null {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const today = useAppSelector(selectToday);
  const summary = useAppSelector(selectAgendaSummary);
  if (!summary) return null;

  const { todayCount, overdueCount, nextDueDate } = summary;
  const counts = [
    todayCount > 0 && t('agenda.card.dueToday', { count: todayCount }),
    overdueCount > 0 && t('agenda.card.overdue', { count: overdueCount }),
  ].filter(Boolean);
  const headline =
    counts.length === 0 && nextDueDate
      ? t('agenda.card.next', { date: formatRelativeDate(nextDueDate, today) })
      : counts.join(' · ');

  return (
    <PressableScale
      aria-label={t('agenda.card.label', { summary: headline })}
      onPress={() => navigation.navigate('Agenda')}
      className="flex-row items-center gap-3 overflow-hidden rounded-2xl px-4 py-3.5"
    >
      <GradientFill />
      <View className="flex-1 gap-0.5">
        <AppText variant="caption" weight="medium" color="white">
          {formatLongDate(today)}
        </AppText>
        <AppText variant="cardTitle" color="white">
          {headline}
        </AppText>
      </View>
      <Icon name="chevron-right" color="white" />
    </PressableScale>
  );
}
