import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { IconTile } from '@/components/common/IconTile';
import { Sheet } from '@/components/common/Sheet';
import { useCloseSheet } from '@/components/common/sheetContext';
import { showToast } from '@/components/common/toast';
import { describeError } from '@/i18n/describeErrors';
import type { User } from '@/services/api/types';
import { useSetBlockedMutation } from '@/store';
import { playHaptic } from '@/utils/haptics';

const effects = [
  { name: 'follows', icon: 'user-x' },
  { name: 'contact', icon: 'message-circle' },
  { name: 'sharedLists', icon: 'check-square' },
] as const;

export function BlockSheet({ user }: { user: Pick<User, 'id' | 'displayName'> }): JSX.Element {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const [setBlocked, { isLoading, error }] = useSetBlockedMutation();
  const name = user.displayName;

  async function blockUser(): Promise<void> {
    const result = await setBlocked({ userId: user.id, isBlocked: true });
    if (result.error) return;
    playHaptic();
    closeSheet();
    showToast({ tone: 'success', message: t('moderation.block.done', { name }) });
  }

  return (
    <Sheet
      title={t('moderation.block.title', { name })}
      titleVariant="heading"
      subtitle={t('moderation.block.subtitle')}
      footer={
        <>
          {error && !isLoading && (
            <View className="mb-2">
              <Banner icon="alert-circle" tone="danger" message={describeError(error)} />
            </View>
          )}
          <Button
            label={t('moderation.block.action')}
            variant="danger"
            isLoading={isLoading}
            onPress={blockUser}
          />
          <Button label={t('common.cancel')} variant="plain" onPress={closeSheet} />
        </>
      }
    >
      {effects.map((effect) => (
        <View key={effect.name} className="flex-row items-center gap-3">
          <IconTile icon={effect.icon} tone="neutral" />
          <AppText variant="secondary" color="foreground" className="flex-1">
            {t(`moderation.block.effects.${effect.name}`)}
          </AppText>
        </View>
      ))}
    </Sheet>
  );
}
