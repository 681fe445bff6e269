import { useMemo } from 'react';

import { showToast, ToastAction } from '@/components/common/toast';
import { t } from '@/i18n';
import type { Task } from '@/services/api/types';
import { updateTask, useAppDispatch } from '@/store';

import { useRootNavigation } from './useRootNavigation';

interface CrossListTaskActions {
  /** Opens the task's list at the task. */
  onPress: (task: Task) => void;
  /** A ticked task leaves its row's position, so a toast offers Undo. */
  onToggle: (task: Task, done: boolean) => void;
}

/** The handlers of a `TaskRow` on a screen that mixes the tasks of several lists. */
export function useCrossListTaskActions(): CrossListTaskActions {
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();

  return useMemo(() => {
    function setDone(task: Task, done: boolean): void {
      dispatch(updateTask(task.listId, task.id, { done }));
    }

    return {
      onPress: (task) => navigation.push('ListDetail', { listId: task.listId, taskId: task.id }),
      onToggle(task, done) {
        setDone(task, done);
        if (!done) return;
        showToast({
          tone: 'success',
          message: t('agenda.completed', { title: task.title }),
          action: <ToastAction label={t('common.undo')} onPress={() => setDone(task, false)} />,
        });
      },
    };
  }, [dispatch, navigation]);
}
