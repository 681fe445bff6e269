import { useMemo } from 'react';

import { MenuSheet } from '@/components/common/MenuSheet';
import { useOpenSheet } from '@/components/common/sheetContext';
import { TaskSheet } from '@/components/tasks/TaskSheet';
import { useDeleteTask } from '@/components/tasks/useDeleteTask';
import { t } from '@/i18n';
import type { Task } from '@/services/api/types';
import { updateTask, useAppDispatch } from '@/store';
import { playHaptic } from '@/utils/haptics';

import { ReorderSheet } from './ReorderSheet';
import { useTaskMoves } from './useTaskMoves';

export interface TaskActions {
  openTask: (task: Task) => void;
  openMenu: (task: Task) => void;
  toggleTask: (task: Task, done: boolean) => void;
  deleteTask: (task: Task) => void;
  runAccessibilityAction: (task: Task, actionName: string) => void;
}

interface TaskActionsOptions {
  /** The tasks that can be moved, as they are shown. */
  movableTasks: readonly Task[];
  onBeforeToggle: (task: Task) => void;
}

/** What a row can do. The result keeps its identity, so a change to one task renders one row. */
export function useTaskActions({ movableTasks, onBeforeToggle }: TaskActionsOptions): TaskActions {
  const dispatch = useAppDispatch();
  const openSheet = useOpenSheet();
  const deleteTask = useDeleteTask();
  const moves = useTaskMoves(movableTasks);

  return useMemo(() => {
    function openTask(task: Task): void {
      openSheet(<TaskSheet initialTask={task} />);
    }

    function toggleTask(task: Task, done: boolean): void {
      onBeforeToggle(task);
      dispatch(updateTask(task.listId, task.id, { done }));
    }

    function openMenu(task: Task): void {
      const moveItems = moves.getMenuItems(task);
      playHaptic();
      openSheet(
        <MenuSheet
          title={task.title}
          items={[
            { icon: 'edit-2', label: t('tasks.editor.title'), onPress: () => openTask(task) },
            ...moveItems,
            moveItems.length > 0 && {
              icon: 'menu',
              label: t('tasks.actions.reorder'),
              onPress: () => openSheet(<ReorderSheet listId={task.listId} taskId={task.id} />),
            },
            {
              icon: 'trash-2',
              label: t('tasks.actions.delete'),
              isDestructive: true,
              onPress: () => deleteTask(task),
            },
          ]}
        />,
      );
    }

    function runAccessibilityAction(task: Task, actionName: string): void {
      if (actionName === 'up' || actionName === 'down') moves.moveInDirection(task, actionName);
      if (actionName === 'delete') deleteTask(task);
    }

    return { openTask, openMenu, toggleTask, deleteTask, runAccessibilityAction };
  }, [dispatch, openSheet, deleteTask, moves, onBeforeToggle]);
}
