import { memo, type JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { TaskRow, type TaskRowProps } from '@/components/tasks/TaskRow';
import { selectMovedDays, useAppSelector } from '@/store';

import { SwipeToDelete } from './SwipeToDelete';
import type { TaskActions } from './useTaskActions';

interface ListTaskRowProps extends Pick<
  TaskRowProps,
  'task' | 'assignee' | 'today' | 'deadline' | 'isHighlighted'
> {
  actions: TaskActions;
  isEditable: boolean;
  isMovable: boolean;
}

/** A `TaskRow` with List Detail's gestures and their screen reader equivalents. */
export const ListTaskRow = memo(function ListTaskRow({
  actions,
  isEditable,
  isMovable,
  ...rowProps
}: ListTaskRowProps): JSX.Element {
  const { t } = useTranslation();
  const movedDays = useAppSelector((state) => selectMovedDays(state, rowProps.task));
  if (!isEditable) return <TaskRow {...rowProps} onPress={actions.openTask} />;

  const moveActions = [
    { name: 'up', label: t('tasks.actions.move.up') },
    { name: 'down', label: t('tasks.actions.move.down') },
  ];
  const deleteAction = { name: 'delete', label: t('tasks.actions.delete') };

  return (
    <SwipeToDelete onDelete={() => actions.deleteTask(rowProps.task)}>
      {(isSwiping) => (
        <TaskRow
          {...rowProps}
          movedDays={movedDays}
          isDisabled={isSwiping}
          onToggle={actions.toggleTask}
          onPress={actions.openTask}
          onLongPress={actions.openMenu}
          accessibilityActions={isMovable ? [...moveActions, deleteAction] : [deleteAction]}
          onAccessibilityAction={actions.runAccessibilityAction}
        />
      )}
    </SwipeToDelete>
  );
});
