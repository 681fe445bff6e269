import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LoadErrorView } from '@/components/common/LoadErrorView';
import { Sheet } from '@/components/common/Sheet';
import { Skeleton } from '@/components/common/Skeleton';
import { StatusView } from '@/components/common/StatusView';
import { useGetSuggestionsQuery, useQueryStatus } from '@/store';

import { SuggestionRows } from './SuggestionRows';

export function SuggestionsSheet(): JSX.Element {
  const { t } = useTranslation();
  const query = useGetSuggestionsQuery();
  const status = useQueryStatus(query);

  function renderContent(): JSX.Element {
    if (status === 'loading') return <Skeleton variant="rows" />;
    if (!query.data) {
      return <LoadErrorView isOffline={status === 'offline'} onRetry={query.refetch} />;
    }
    if (query.data.length === 0) {
      return (
        <StatusView
          icon="users"
          title={t('people.suggestions.emptyTitle')}
          message={t('people.suggestions.emptyMessage')}
        />
      );
    }
    return (
      <View className="-mx-4">
        <SuggestionRows suggestions={query.data} />
      </View>
    );
  }

  return <Sheet title={t('people.suggestions.title')}>{renderContent()}</Sheet>;
}
