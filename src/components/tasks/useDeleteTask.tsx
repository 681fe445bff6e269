import { useCallback } from 'react';

import { showToast, ToastAction } from '@/components/common/toast';
import { t } from '@/i18n';
import type { Task } from '@/services/api/types';
import { deleteTask, UNDO_WINDOW_MS, undoTaskDeletion, useAppDispatch } from '@/store';
import { playHaptic } from '@/utils/haptics';

/** Returns a function that deletes a task and offers Undo. */
export function useDeleteTask(): (task: Task) => void {
  const dispatch = useAppDispatch();

  return useCallback(
    (task) => {
      function undoDeletion(): void {
        const isRestored = dispatch(undoTaskDeletion(task.id));
        if (!isRestored) showToast({ tone: 'info', message: t('tasks.actions.undoExpired') });
      }

      playHaptic();
      dispatch(deleteTask(task.listId, task.id));
      showToast({
        tone: 'success',
        message: t('tasks.actions.deleted', { title: task.title }),
        action: <ToastAction label={t('common.undo')} onPress={undoDeletion} />,
        durationMs: UNDO_WINDOW_MS,
      });
    },
    [dispatch],
  );
}
