import type { JSX } from 'react';

import { Pill } from '@/components/common/Pill';
import { describeDeadline } from '@/components/deadline/describeDeadline';
import { selectToday, useAppSelector } from '@/store';
import type { CalendarDate } from '@/utils/dates';

interface DeadlinePillProps {
  deadline: CalendarDate;
  /** Every task of the list is done. */
  isComplete?: boolean;
}

export function DeadlinePill({ deadline, isComplete = false }: DeadlinePillProps): JSX.Element {
  const today = useAppSelector(selectToday);
  return <Pill {...describeDeadline(deadline, today, isComplete)} />;
}
