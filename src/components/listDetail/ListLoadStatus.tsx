import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadErrorView } from '@/components/common/LoadErrorView';
import { Skeleton } from '@/components/common/Skeleton';
import { StatusView } from '@/components/common/StatusView';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import type { LoadStatus } from '@/store';

interface ListLoadStatusProps {
  status: LoadStatus;
  onRetry: () => void;
}

/** Stands in for tasks that have not loaded. */
export function ListLoadStatus({ status, onRetry }: ListLoadStatusProps): JSX.Element {
  const { t } = useTranslation();
  const navigation = useRootNavigation();

  if (status === 'unavailable') {
    return (
      <StatusView
        icon="eye-off"
        title={t('tasks.list.unavailableTitle')}
        message={t('tasks.list.unavailableMessage')}
        action={{ label: t('tasks.list.unavailableAction'), onPress: () => navigation.goBack() }}
      />
    );
  }
  if (status === 'offline' || status === 'error') {
    return <LoadErrorView isOffline={status === 'offline'} onRetry={onRetry} />;
  }
  return <Skeleton variant="rows" count={5} />;
}
