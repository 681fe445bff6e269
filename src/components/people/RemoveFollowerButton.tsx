import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { IconButton } from '@/components/common/IconButton';
import { useOpenSheet } from '@/components/common/sheetContext';
import type { User } from '@/services/api/types';
import { removeFollower, useAppDispatch } from '@/store';

export function RemoveFollowerButton({ user }: { user: User }): JSX.Element {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const openSheet = useOpenSheet();
  const name = user.displayName;

  function confirmRemoval(): void {
    openSheet(
      <ConfirmSheet
        icon="user-minus"
        title={t('people.follows.remove.title')}
        message={t('people.follows.remove.message', { name })}
        confirmLabel={t('people.follows.remove.confirm')}
        isDestructive
        onConfirm={() => dispatch(removeFollower(user))}
      />,
    );
  }

  return (
    <View className="-ml-2 -mr-4">
      <IconButton
        icon="x"
        variant="plain"
        label={t('people.follows.remove.label', { name })}
        onPress={confirmRemoval}
      />
    </View>
  );
}
