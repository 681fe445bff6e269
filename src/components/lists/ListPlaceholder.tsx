import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadErrorView } from '@/components/common/LoadErrorView';
import { Skeleton } from '@/components/common/Skeleton';
import { StatusView } from '@/components/common/StatusView';
import type { LoadStatus } from '@/store';

interface ListPlaceholderProps {
  status: LoadStatus;
  onRetry: () => void;
}

/** Stands in for a form or sheet that needs a list's tasks, until they have loaded. */
export function ListPlaceholder({ status, onRetry }: ListPlaceholderProps): JSX.Element {
  const { t } = useTranslation();
  switch (status) {
    case 'unavailable':
      return (
        <StatusView
          icon="lock"
          title={t('lists.unavailable.title')}
          message={t('lists.unavailable.message')}
        />
      );
    case 'offline':
    case 'error':
      return <LoadErrorView isOffline={status === 'offline'} onRetry={onRetry} />;
    default:
      return <Skeleton variant="rows" count={3} />;
  }
}
