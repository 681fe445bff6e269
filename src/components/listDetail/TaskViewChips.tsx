import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/common/Chip';
import { isDefaultView, type TaskView } from '@/utils/taskView';

interface TaskViewChipsProps {
  view: TaskView;
  onChange: (view: TaskView) => void;
}

/** Shows the active sort and filter, each removable. Renders nothing for the default view. */
export function TaskViewChips({ view, onChange }: TaskViewChipsProps): JSX.Element | null {
  const { t } = useTranslation();
  if (isDefaultView(view)) return null;

  const sortLabel = t('tasks.view.sortedByDueDate');
  const filterLabel = t(`tasks.view.filter.${view.filter}`);
  return (
    <View className="flex-row flex-wrap gap-2 -mt-1 px-1 pb-3.5">
      {view.sort !== 'position' && (
        <Chip
          label={sortLabel}
          accessibilityLabel={t('tasks.view.clear', { label: sortLabel })}
          icon="calendar"
          trailingIcon="x"
          tone="primary"
          onPress={() => onChange({ ...view, sort: 'position' })}
        />
      )}
      {view.filter !== 'all' && (
        <Chip
          label={filterLabel}
          accessibilityLabel={t('tasks.view.clear', { label: filterLabel })}
          icon="filter"
          trailingIcon="x"
          tone="primary"
          onPress={() => onChange({ ...view, filter: 'all' })}
        />
      )}
    </View>
  );
}
