import type { IconName } from '@/components/common/Icon';
import type { Tone } from '@/components/common/tones';
import { t } from '@/i18n';
import { formatShortDate } from '@/i18n/formatDates';
import { getDaysBetween, type CalendarDate } from '@/utils/dates';

const COUNTDOWN_DAYS = 14;

interface DeadlineDescription {
  label: string;
  icon: IconName;
  tone: Tone;
}

/** A list whose tasks are all done (`isComplete`) is never urgent or overdue. */
export function describeDeadline(
  deadline: CalendarDate,
  today: CalendarDate,
  isComplete: boolean,
): DeadlineDescription {
  const date = formatShortDate(deadline, today);
  const remainingDays = getDaysBetween(today, deadline);

  if (isComplete) return { label: date, icon: 'check', tone: 'success' };
  if (remainingDays < 0) {
    const label = t('deadline.pill.overdue', { count: -remainingDays });
    return { label, icon: 'alert-circle', tone: 'danger' };
  }
  if (remainingDays <= 1) {
    const label = t(remainingDays === 0 ? 'deadline.pill.today' : 'deadline.pill.tomorrow');
    return { label, icon: 'calendar', tone: 'warning' };
  }
  if (remainingDays <= COUNTDOWN_DAYS) {
    const label = t('deadline.pill.upcoming', { date, count: remainingDays });
    return { label, icon: 'calendar', tone: 'primary' };
  }
  return { label: date, icon: 'calendar', tone: 'neutral' };
}
