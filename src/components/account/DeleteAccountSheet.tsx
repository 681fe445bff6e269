import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { IconTile } from '@/components/common/IconTile';
import { Sheet } from '@/components/common/Sheet';
import { useCloseSheet } from '@/components/common/sheetContext';
import { TextField } from '@/components/common/TextField';
import { showToast } from '@/components/common/toast';
import { t as translate } from '@/i18n';
import type { ApiFailure } from '@/services/api/errors';
import type { DeletionSummary } from '@/services/api/types';
import {
  deleteAccount,
  selectIsOnline,
  useAppDispatch,
  useAppSelector,
  useGetDeletionSummaryQuery,
} from '@/store';

function describeDeletion(summary: DeletionSummary | undefined): string {
  const affectedUserCount = summary?.affectedUserCount ?? 0;
  return [
    summary
      ? translate('account.deletion.erasesCounted', { count: summary.listCount })
      : translate('account.deletion.erases'),
    affectedUserCount > 0 && translate('account.deletion.affected', { count: affectedUserCount }),
    translate('account.deletion.irreversible'),
  ]
    .filter(Boolean)
    .join(' ');
}

export function DeleteAccountSheet(): JSX.Element {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const closeSheet = useCloseSheet();
  const isOnline = useAppSelector(selectIsOnline);
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const { data: summary } = useGetDeletionSummaryQuery();
  const [confirmationText, setConfirmationText] = useState('');
  const [isDeleting, setIsDeleting] = useState(false);
  const [failure, setFailure] = useState<ApiFailure | null>(null);
  const isConfirmed = confirmationText.trim() === t('account.deletion.confirmationWord');

  async function handleDelete(): Promise<void> {
    setIsDeleting(true);
    const newFailure = await dispatch(deleteAccount());
    setFailure(newFailure);
    setIsDeleting(false);
    if (!newFailure) showToast({ message: t('account.deletion.done'), tone: 'success' });
  }

  // Without an answer from the server, the deletion may or may not have happened.
  const failureMessage = t(
    failure?.status === null ? 'account.deletion.unanswered' : 'account.deletion.failed',
  );

  return (
    <Sheet
      title={t('account.deletion.title')}
      titleVariant="heading"
      illustration={!isKeyboardVisible && <IconTile icon="trash-2" tone="danger" size="large" />}
      footer={
        <>
          <View className="gap-3">
            <TextField
              label={t('account.deletion.confirmationLabel')}
              value={confirmationText}
              onChangeText={setConfirmationText}
              autoCapitalize="characters"
              autoCorrect={false}
            />
            {failure && <Banner icon="alert-circle" tone="danger" message={failureMessage} />}
            {!failure && !isOnline && (
              <Banner icon="cloud-off" message={t('account.deletion.offline')} />
            )}
            <Button
              label={t(failure ? 'common.retry' : 'account.settings.deleteAccount')}
              variant="danger"
              isDisabled={!isConfirmed || !isOnline}
              isLoading={isDeleting}
              onPress={handleDelete}
            />
          </View>
          {!isKeyboardVisible && (
            <Button label={t('common.cancel')} variant="plain" onPress={closeSheet} />
          )}
        </>
      }
    >
      <AppText variant="secondary">{describeDeletion(summary)}</AppText>
    </Sheet>
  );
}
