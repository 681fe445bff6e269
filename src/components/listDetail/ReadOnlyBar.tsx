import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { useOpenSheet } from '@/components/common/sheetContext';
import { CopyListSheet } from '@/components/lists/CopyListSheet';

/** Takes the composer's position for someone who is not a member. */
export function ReadOnlyBar({ listId }: { listId: string }): JSX.Element {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const openSheet = useOpenSheet();
  return (
    <View
      className="gap-2 border-t border-border bg-surface px-4 pt-2.5"
      style={{ paddingBottom: insets.bottom + 10 }}
    >
      <AppText variant="caption" className="text-center">
        {t('tasks.list.readOnly')}
      </AppText>
      <Button
        label={t('tasks.menu.useList')}
        icon="copy"
        onPress={() => openSheet(<CopyListSheet listId={listId} />)}
      />
    </View>
  );
}
