import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadErrorView } from '@/components/common/LoadErrorView';
import { Skeleton } from '@/components/common/Skeleton';
import { StatusView } from '@/components/common/StatusView';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { selectCurrentUser, useAppSelector, type ListsTab, type LoadStatus } from '@/store';

interface LibraryPlaceholderProps {
  tab: ListsTab;
  status: LoadStatus;
  onRetry: () => void;
}

/** What a tab of the Lists screen shows when it has no list. */
export function LibraryPlaceholder({ tab, status, onRetry }: LibraryPlaceholderProps): JSX.Element {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const handle = useAppSelector(selectCurrentUser)?.handle ?? '';

  if (status === 'loading') return <Skeleton variant="cards" />;
  if (status !== 'ready')
    return <LoadErrorView isOffline={status === 'offline'} onRetry={onRetry} />;

  const text = {
    title: t(`lists.empty.${tab}.title`),
    message: t(`lists.empty.${tab}.message`, { handle }),
  };
  switch (tab) {
    case 'mine':
      return (
        <StatusView
          {...text}
          icon="check-square"
          action={{ label: t('lists.newList'), onPress: () => navigation.navigate('ListForm', {}) }}
        />
      );
    case 'shared':
      return <StatusView {...text} icon="users" />;
    case 'favorites':
      return (
        <StatusView
          {...text}
          icon="star"
          action={{
            label: t('lists.empty.favorites.action'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Discover' }),
          }}
        />
      );
  }
}
