import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { IconTile } from '@/components/common/IconTile';
import { useOpenSheet } from '@/components/common/sheetContext';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { formatTimeAgo } from '@/i18n/formatDates';
import {
  discardPendingChange,
  retryPendingChanges,
  useAppDispatch,
  type PendingChange,
} from '@/store';

import { changeIcons, describeChange } from './describeChange';

/** A change that has failed offers Retry and Discard. */
export function PendingChangeRow({ mutation, failureCount }: PendingChange): JSX.Element {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const openSheet = useOpenSheet();
  const nowMs = useCurrentTime();
  const description = describeChange(mutation);
  const hasFailed = failureCount > 0;

  function confirmDiscard(): void {
    openSheet(
      <ConfirmSheet
        icon="trash-2"
        title={t('sync.discard.title')}
        message={t('sync.discard.message', { change: description })}
        confirmLabel={t('sync.sheet.discard')}
        cancelLabel={t('sync.discard.cancel')}
        isDestructive
        onConfirm={() => dispatch(discardPendingChange(mutation.id))}
      />,
    );
  }

  return (
    <View className="flex-row gap-3 border-b border-muted py-3">
      <View className="pt-1">
        <IconTile icon={changeIcons[mutation.type]} tone={hasFailed ? 'danger' : 'primary'} />
      </View>
      <View className="flex-1 gap-0.5">
        <AppText weight="medium">{description}</AppText>
        <AppText variant="caption" color={hasFailed ? 'danger' : 'secondary'}>
          {hasFailed
            ? t('sync.sheet.failed', { count: failureCount })
            : formatTimeAgo(mutation.updatedAt, nowMs)}
        </AppText>
        {hasFailed && (
          <View className="flex-row flex-wrap gap-2.5 pt-2">
            <Button
              label={t('common.retry')}
              icon="refresh-cw"
              variant="tinted"
              size="small"
              onPress={() => dispatch(retryPendingChanges())}
            />
            <Button
              label={t('sync.sheet.discard')}
              variant="dangerTinted"
              size="small"
              onPress={confirmDiscard}
            />
          </View>
        )}
      </View>
    </View>
  );
}
