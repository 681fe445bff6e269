import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusView } from './StatusView';

interface LoadErrorViewProps {
  isOffline: boolean;
  onRetry: () => void;
}

export function LoadErrorView({ isOffline, onRetry }: LoadErrorViewProps): JSX.Element {
  const { t } = useTranslation();
  const cause = isOffline ? 'offline' : 'loadError';
  return (
    <StatusView
      icon={isOffline ? 'cloud-off' : 'alert-triangle'}
      title={t(`common.${cause}.title`)}
      message={t(`common.${cause}.message`)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
