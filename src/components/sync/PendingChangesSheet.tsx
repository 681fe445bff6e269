import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { ItemsSheet } from '@/components/common/ItemsSheet';
import { useCloseSheet } from '@/components/common/sheetContext';
import { IconTile } from '@/components/common/IconTile';
import {
  retryPendingChanges,
  selectIsOnline,
  selectPendingChanges,
  useAppDispatch,
  useAppSelector,
} from '@/store';

import { PendingChangeRow } from './PendingChangeRow';

export function PendingChangesSheet(): JSX.Element {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const closeSheet = useCloseSheet();
  const changes = useAppSelector(selectPendingChanges);
  const isOnline = useAppSelector(selectIsOnline);
  const state = changes.length === 0 ? 'synced' : isOnline ? 'online' : 'offline';

  return (
    <ItemsSheet
      title={t(state === 'synced' ? 'sync.sheet.syncedTitle' : 'sync.sheet.title')}
      subtitle={t(`sync.sheet.${state}`)}
      illustration={state === 'synced' && <IconTile icon="check" tone="success" size="large" />}
      items={changes}
      getKey={(change) => change.mutation.id}
      renderItem={(change) => <PendingChangeRow {...change} />}
      footer={
        <>
          {state === 'offline' && (
            <Button
              label={t('sync.sheet.reconnect')}
              variant="tinted"
              onPress={() => dispatch(retryPendingChanges())}
            />
          )}
          <Button label={t('common.close')} variant="plain" onPress={closeSheet} />
        </>
      }
    />
  );
}
