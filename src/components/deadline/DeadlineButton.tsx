import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { PressableScale } from '@/components/common/PressableScale';
import { formatWeekdayDate } from '@/i18n/formatDates';
import type { CalendarDate } from '@/utils/dates';

interface DeadlineButtonProps {
  value: CalendarDate | null;
  today: CalendarDate;
  isExpanded: boolean;
  onPress: () => void;
}

/** A field that shows the chosen deadline and expands the calendar. */
export function DeadlineButton({
  value,
  today,
  isExpanded,
  onPress,
}: DeadlineButtonProps): JSX.Element {
  const { t } = useTranslation();
  const text = value ? formatWeekdayDate(value, today) : t('deadline.add');
  return (
    <PressableScale
      aria-label={value ? `${t('deadline.label')}: ${text}` : text}
      aria-expanded={isExpanded}
      onPress={onPress}
      className="min-h-12 flex-row items-center gap-2.5 rounded-3xl bg-muted px-[18px] py-2"
    >
      <Icon name="calendar" size={18} color="primary" />
      <AppText color={value ? 'foreground' : 'secondary'} className="flex-1">
        {text}
      </AppText>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="secondary" />
    </PressableScale>
  );
}
