import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { BottomBar } from '@/components/common/BottomBar';
import { Button } from '@/components/common/Button';
import { useUnblock } from '@/components/moderation/useUnblock';
import type { User } from '@/services/api/types';

/** Replaces the composer in the chat with a blocked user. */
export function BlockedBar({ user }: { user: User }): JSX.Element {
  const { t } = useTranslation();
  const { unblockUser, pendingUserId } = useUnblock();

  return (
    <BottomBar className="flex-row items-center gap-3 py-3.5">
      <AppText variant="secondary" className="flex-1">
        {t('chat.thread.blocked')}
      </AppText>
      <Button
        label={t('moderation.unblock.action')}
        variant="tinted"
        size="small"
        isLoading={pendingUserId === user.id}
        onPress={() => unblockUser(user)}
      />
    </BottomBar>
  );
}
