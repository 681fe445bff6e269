import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { BottomBar } from '@/components/common/BottomBar';
import { Button } from '@/components/common/Button';
import { useOpenSheet } from '@/components/common/sheetContext';
import { CopyListSheet } from '@/components/lists/CopyListSheet';

/** Takes the composer's position for someone who is not a member. */
export function ReadOnlyBar({ listId }: { listId: string }): JSX.Element {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  return (
    <BottomBar className="gap-2 py-2.5">
      <AppText variant="caption" className="text-center">
        {t('tasks.list.readOnly')}
      </AppText>
      <Button
        label={t('tasks.menu.useList')}
        icon="copy"
        onPress={() => openSheet(<CopyListSheet listId={listId} />)}
      />
    </BottomBar>
  );
}
