import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadErrorView } from '@/components/common/LoadErrorView';
import { Skeleton } from '@/components/common/Skeleton';
import { StatusView } from '@/components/common/StatusView';
import type { LoadStatus } from '@/store';

interface ListPlaceholderProps {
  status: LoadStatus;
  onRetry: () => void;
  /** Offers a way out once the list is unavailable. A sheet or a form has its own. */
  onGoBack?: () => void;
}

/** Stands in for content that needs a list's tasks, until they have loaded. */
export function ListPlaceholder({ status, onRetry, onGoBack }: ListPlaceholderProps): JSX.Element {
  const { t } = useTranslation();

  switch (status) {
    case 'unavailable':
      return (
        <StatusView
          icon="eye-off"
          title={t('lists.unavailable.title')}
          message={t('lists.unavailable.message')}
          action={onGoBack && { label: t('common.goBack'), onPress: onGoBack }}
        />
      );
    case 'offline':
    case 'error':
      return <LoadErrorView isOffline={status === 'offline'} onRetry={onRetry} />;
    default:
      return <Skeleton variant="rows" />;
  }
}
