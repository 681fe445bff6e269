import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusView } from '@/components/common/StatusView';
import type { TaskFilter } from '@/utils/taskView';

interface NoTasksViewProps {
  filter: TaskFilter;
  isEditable: boolean;
  onClearFilter: () => void;
}

export function NoTasksView({ filter, isEditable, onClearFilter }: NoTasksViewProps): JSX.Element {
  const { t } = useTranslation();
  if (filter !== 'all') {
    return (
      <StatusView
        icon="filter"
        title={t(`tasks.view.noMatches.${filter}`)}
        action={{ label: t('tasks.view.showAll'), onPress: onClearFilter }}
      />
    );
  }
  return (
    <StatusView
      icon="check-circle"
      title={t('tasks.list.emptyTitle')}
      message={t(isEditable ? 'tasks.list.emptyMessage' : 'tasks.list.emptyReadOnlyMessage')}
    />
  );
}
