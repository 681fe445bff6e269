import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { PagedList } from '@/components/common/PagedList';
import { SectionLabel } from '@/components/common/SectionLabel';
import { StatusView } from '@/components/common/StatusView';
import { SuggestionRows } from '@/components/people/SuggestionRows';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { useDiscoverFeed, useGetSuggestionsQuery } from '@/store';

import { PublicListCard } from './PublicListCard';

/** The followed users' public lists, and suggestions where the feed ends. */
export function DiscoverFeed(): JSX.Element {
  const { t } = useTranslation();
  const feed = useDiscoverFeed();
  const { data: suggestions = [], refetch: refetchSuggestions } = useGetSuggestionsQuery();
  const hasFeedEnded = feed.status === 'ready' && !feed.hasNextPage;

  async function refetch(): Promise<void> {
    await Promise.all([feed.refetch(), refetchSuggestions()]);
  }
  useRefetchOnFocus(refetch);

  return (
    <PagedList
      query={{ ...feed, refetch }}
      items={feed.items}
      keyExtractor={(list) => list.id}
      renderItem={({ item }) => <PublicListCard list={item} />}
      skeleton="cards"
      ListHeaderComponent={
        feed.items?.length ? <SectionLabel label={t('people.discover.feedLabel')} /> : null
      }
      emptyView={
        <StatusView
          icon="compass"
          title={t('people.discover.emptyTitle')}
          message={t('people.discover.emptyMessage')}
        />
      }
      footer={
        hasFeedEnded &&
        suggestions.length > 0 && (
          <View>
            <SectionLabel label={t('people.suggestions.title')} />
            <Card>
              <SuggestionRows suggestions={suggestions} />
            </Card>
          </View>
        )
      }
    />
  );
}
