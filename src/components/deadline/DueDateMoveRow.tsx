import { clsx } from 'clsx';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { formatShortDate } from '@/i18n/formatDates';
import type { DueDateMove } from '@/store';
import type { CalendarDate } from '@/utils/dates';

import { getMoveWarnings, warningStyles } from './describeShift';

interface DueDateMoveRowProps {
  move: DueDateMove;
  newDeadline: CalendarDate;
  today: CalendarDate;
}

export function DueDateMoveRow({ move, newDeadline, today }: DueDateMoveRowProps): JSX.Element {
  const { t } = useTranslation();
  const { title, done } = move.task;
  const oldDate = formatShortDate(move.oldDueDate, today);
  const newDate = formatShortDate(move.newDueDate, today);
  const warnings = getMoveWarnings(move, newDeadline, today);
  const warningStyle = warnings[0] && warningStyles[warnings[0]];
  const labelParts = [
    t('deadline.move.label', { title, oldDate, newDate }),
    done && t('deadline.move.done'),
    ...warnings.map((warning) => t(`deadline.move.${warning}`)),
  ];

  return (
    <View
      accessible
      aria-label={labelParts.filter(Boolean).join(', ')}
      className="min-h-[42px] flex-row flex-wrap content-center items-center gap-x-3 border-b border-muted py-2"
    >
      <AppText
        variant="secondary"
        weight="medium"
        color={done ? 'secondary' : 'foreground'}
        numberOfLines={2}
        className={clsx('grow basis-28', done ? 'line-through' : 'no-underline')}
      >
        {title}
      </AppText>
      <View className="shrink flex-row flex-wrap items-center gap-x-1.5">
        {warningStyle && <Icon name={warningStyle.icon} size={13} color={warningStyle.color} />}
        <AppText variant="secondary">{oldDate}</AppText>
        <Icon name="arrow-right" size={12} color="secondary" />
        <AppText
          variant="secondary"
          weight="bold"
          color={warningStyle?.color ?? 'foreground'}
          className="min-w-[52px] text-right"
        >
          {newDate}
        </AppText>
      </View>
    </View>
  );
}
