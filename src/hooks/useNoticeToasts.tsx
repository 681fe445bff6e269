import { copyText } from '@/components/chat/textActions';
import { showToast, ToastAction } from '@/components/common/toast';
import { t } from '@/i18n';
import { describeError } from '@/i18n/describeErrors';
import { selectList, useAppStore, useNoticeListener, type Notice, type RootState } from '@/store';

/** A refusal has a reason to read, so it stays longer than other toasts. */
const REFUSAL_DURATION_MS = 7000;

function describeRefusalReason(
  { code, mutation }: Notice & { type: 'refused' },
  state: RootState,
): string {
  if (code === 'not_found' && 'listId' in mutation.args) {
    if (!selectList(state, mutation.args.listId)) return t('errors.notices.listGone');
    if ('taskId' in mutation.args) return t('errors.notices.taskGone', { title: mutation.subject });
  }
  return describeError({ code });
}

/** Tells the user what happened to their changes in the background. */
export function useNoticeToasts(): void {
  const store = useAppStore();

  useNoticeListener((notice) => {
    switch (notice.type) {
      case 'retrying':
        return showToast({ message: t('errors.notices.retrying'), tone: 'retrying' });
      case 'refused': {
        const reason = describeRefusalReason(notice, store.getState());
        const message = t('errors.notices.refused', { count: notice.refusedCount, reason });
        const { mutation } = notice;
        const action = mutation.type === 'createComment' && (
          <ToastAction
            label={t('errors.notices.copyComment')}
            onPress={() => copyText(mutation.args.body)}
          />
        );
        return showToast({ message, tone: 'error', action, durationMs: REFUSAL_DURATION_MS });
      }
      case 'editLost': {
        const message = t('errors.notices.editLost', { title: notice.mutation.subject });
        return showToast({ message, tone: 'info', durationMs: REFUSAL_DURATION_MS });
      }
      case 'sessionExpired':
        return showToast({ message: t('errors.failures.unauthorized'), tone: 'info' });
      case 'storageFailed':
        return showToast({ message: t('errors.notices.storageFailed'), tone: 'error' });
    }
  });
}
