import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { useOpenSheet } from '@/components/common/sheetContext';
import {
  selectIsOnline,
  selectIsQueueStalled,
  selectPendingChangeCount,
  useAppSelector,
} from '@/store';

import { PendingChangesSheet } from './PendingChangesSheet';

/** Shows while the server is unreachable or changes are held up. Has its own gutters. */
export function SyncBanner(): JSX.Element | null {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const isOnline = useAppSelector(selectIsOnline);
  const isStalled = useAppSelector(selectIsQueueStalled);
  const count = useAppSelector(selectPendingChangeCount);
  if (isOnline && !(isStalled && count > 0)) return null;

  return (
    <View className="px-4 pb-2">
      {count === 0 ? (
        <Banner icon="cloud-off" message={t('sync.banner.offline')} />
      ) : (
        <Banner
          icon={isOnline ? 'refresh-cw' : 'cloud-off'}
          message={t(isOnline ? 'sync.banner.waiting' : 'sync.banner.offlineWaiting', { count })}
          trailingIcon="chevron-right"
          onPress={() => openSheet(<PendingChangesSheet />)}
        />
      )}
    </View>
  );
}
