import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { useUnblock } from '@/components/moderation/useUnblock';
import type { User } from '@/services/api/types';

/** Replaces the composer in the chat with a blocked user. */
export function BlockedBar({ user }: { user: User }): JSX.Element {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { unblockUser, pendingUserId } = useUnblock();

  return (
    <View
      className="flex-row items-center gap-3 border-t border-border bg-surface px-4 pt-3.5"
      style={{ paddingBottom: insets.bottom + 14 }}
    >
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
    </View>
  );
}
