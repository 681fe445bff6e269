import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/common/toast';
import { describeError } from '@/i18n/describeErrors';
import type { User } from '@/services/api/types';
import { useSetBlockedMutation } from '@/store';

interface Unblock {
  /** Reports the outcome in a toast. */
  unblockUser: (user: User) => Promise<void>;
  /** The user whose request is in flight. */
  pendingUserId: string | undefined;
}

export function useUnblock(): Unblock {
  const { t } = useTranslation();
  const [setBlocked, { isLoading, originalArgs }] = useSetBlockedMutation();

  async function unblockUser(user: User): Promise<void> {
    const { error } = await setBlocked({ userId: user.id, isBlocked: false });
    showToast(
      error
        ? { tone: 'error', message: describeError(error) }
        : { tone: 'success', message: t('moderation.unblock.done', { name: user.displayName }) },
    );
  }

  return { unblockUser, pendingUserId: isLoading ? originalArgs?.userId : undefined };
}
