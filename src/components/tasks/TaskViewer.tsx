import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Pill } from '@/components/common/Pill';
import { Sheet } from '@/components/common/Sheet';
import { formatRelativeDate } from '@/i18n/formatDates';
import type { Task } from '@/services/api/types';
import { selectToday, useAppSelector, type List } from '@/store';

interface TaskViewerProps {
  list: List;
  task: Task;
  isDeleted: boolean;
}

/** A task of a public list, as a non-member sees it. */
export function TaskViewer({ list, task, isDeleted }: TaskViewerProps): JSX.Element {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const assignee = list.members.find((member) => member.id === task.assigneeId);

  return (
    <Sheet title={task.title}>
      {isDeleted && <Banner icon="trash-2" message={t('tasks.editor.deletedElsewhere')} />}
      {(task.done || task.dueDate !== null || assignee) && (
        <View className="flex-row flex-wrap gap-2">
          {task.done && <Pill icon="check" tone="success" label={t('tasks.editor.done')} />}
          {task.dueDate !== null && (
            <Pill icon="calendar" tone="primary" label={formatRelativeDate(task.dueDate, today)} />
          )}
          {assignee && <Pill icon="user" label={assignee.displayName} />}
        </View>
      )}
      <AppText selectable color={task.notes ? 'foreground' : 'secondary'} className="pb-3">
        {task.notes || t('tasks.editor.noNotes')}
      </AppText>
    </Sheet>
  );
}
