import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Chip } from '@/components/common/Chip';
import { SectionLabel } from '@/components/common/SectionLabel';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { Sheet } from '@/components/common/Sheet';
import { useCloseSheet } from '@/components/common/sheetContext';
import { TASK_FILTERS, TASK_SORTS, type TaskView } from '@/utils/taskView';

interface TaskViewSheetProps {
  initialView: TaskView;
  /** Called on each choice, so that the list behind the sheet shows it at once. */
  onChange: (view: TaskView) => void;
}

export function TaskViewSheet({ initialView, onChange }: TaskViewSheetProps): JSX.Element {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const [view, setView] = useState(initialView);

  function changeView(changes: Partial<TaskView>): void {
    const changedView = { ...view, ...changes };
    setView(changedView);
    onChange(changedView);
  }

  return (
    <Sheet
      title={t('tasks.view.title')}
      action={<Button label={t('tasks.view.done')} size="small" onPress={closeSheet} />}
    >
      <View>
        <SectionLabel label={t('tasks.view.sortLabel')} />
        <SegmentedControl
          options={TASK_SORTS.map((sort) => ({ value: sort, label: t(`tasks.view.sort.${sort}`) }))}
          value={view.sort}
          onChange={(sort) => changeView({ sort })}
        />
      </View>
      <View className="pb-2">
        <SectionLabel label={t('tasks.view.filterLabel')} />
        <View className="flex-row flex-wrap gap-x-2 gap-y-2.5">
          {TASK_FILTERS.map((filter) => (
            <Chip
              key={filter}
              label={t(`tasks.view.filter.${filter}`)}
              isSelected={view.filter === filter}
              onPress={() => changeView({ filter })}
            />
          ))}
        </View>
      </View>
    </Sheet>
  );
}
