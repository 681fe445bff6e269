import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { useOpenSheet } from '@/components/common/sheetContext';

import { ListConfirmSheet } from './ListConfirmSheet';

export function AllDoneCard({ listId }: { listId: string }): JSX.Element {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  return (
    <Card className="flex-row flex-wrap items-center justify-between gap-3 p-4">
      <View className="flex-row items-center gap-3">
        <IconTile icon="check" tone="success" />
        <AppText weight="semibold">{t('tasks.list.allDone')}</AppText>
      </View>
      <Button
        label={t('tasks.list.startAgain')}
        icon="rotate-ccw"
        variant="tinted"
        size="small"
        onPress={() => openSheet(<ListConfirmSheet listId={listId} action="uncheckAll" />)}
      />
    </Card>
  );
}
