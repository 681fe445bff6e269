import type { JSX } from 'react';

import { showToast, ToastAction } from '@/components/common/toast';
import { t } from '@/i18n';
import { formatSignedDays } from '@/i18n/formatDates';
import {
  selectCanUndoShift,
  undoDeadlineShift,
  useAppDispatch,
  useAppSelector,
  type DeadlineShift,
} from '@/store';

const SHIFT_TOAST_DURATION_MS = 12_000;

/** Disappears from the open toast as soon as a date in the list changes. */
function UndoShiftAction({ listId }: { listId: string }): JSX.Element | null {
  const dispatch = useAppDispatch();
  const canUndo = useAppSelector((state) => selectCanUndoShift(state, listId));

  function undoShift(): void {
    const isUndone = dispatch(undoDeadlineShift(listId));
    if (isUndone) showToast({ tone: 'success', message: t('deadline.toast.undone') });
  }

  return canUndo ? <ToastAction label={t('common.undo')} onPress={undoShift} /> : null;
}

export function showShiftToast(listId: string, { moves, deltaDays }: DeadlineShift): void {
  const delta = formatSignedDays(deltaDays);
  showToast({
    tone: 'success',
    message:
      moves.length > 0
        ? t('deadline.toast.moved', { count: moves.length, delta })
        : t('deadline.toast.movedDeadline', { delta }),
    action: <UndoShiftAction listId={listId} />,
    durationMs: SHIFT_TOAST_DURATION_MS,
  });
}
