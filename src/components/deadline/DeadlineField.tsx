import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { SectionLabel } from '@/components/common/SectionLabel';
import { selectToday, useAppSelector, type List } from '@/store';
import type { CalendarDate } from '@/utils/dates';

import { ClearDeadlineButton } from './ClearDeadlineButton';
import { DeadlineButton } from './DeadlineButton';
import { DeadlinePicker } from './DeadlinePicker';
import { describeShiftEffect } from './describeShift';
import { ShiftNote } from './ShiftNote';
import { useDeadlineShift } from './useDeadlineShift';

interface DeadlineFieldProps {
  /** Omit it for a new list. */
  list?: List;
  value: CalendarDate | null;
  onChange: (date: CalendarDate | null) => void;
}

/** The list form's deadline. The calendar starts collapsed when there is none. */
export function DeadlineField({ list, value, onChange }: DeadlineFieldProps): JSX.Element {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const shift = useDeadlineShift(list, value);
  const [isExpanded, setIsExpanded] = useState(value !== null);

  function expandCalendar(): void {
    Keyboard.dismiss();
    setIsExpanded(true);
  }

  return (
    <View>
      <SectionLabel
        label={t('deadline.label')}
        trailing={value !== null && <ClearDeadlineButton onPress={() => onChange(null)} />}
      />
      {isExpanded ? (
        <Card className="px-2 pb-4 pt-1">
          <DeadlinePicker list={list} value={value} onChange={onChange} />
          <View className="px-2 pt-3">
            <ShiftNote {...describeShiftEffect(shift)} />
          </View>
        </Card>
      ) : (
        <DeadlineButton value={value} today={today} isExpanded={false} onPress={expandCalendar} />
      )}
    </View>
  );
}
