import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { CardRow } from '@/components/common/CardRow';
import { PagedList } from '@/components/common/PagedList';
import { SectionLabel } from '@/components/common/SectionLabel';
import { StatusView } from '@/components/common/StatusView';
import { PersonRow } from '@/components/people/PersonRow';
import type { FeedCard, Person } from '@/services/api/types';
import { usePeopleSearch, usePublicListSearch } from '@/store';

import { PublicListCard } from './PublicListCard';

/** Keeps the matching lists within reach when many handles match too. */
const COLLAPSED_PEOPLE_COUNT = 4;

type Row =
  | { kind: 'label'; key: 'people' | 'lists' }
  | { kind: 'person'; key: string; person: Person; isFirst: boolean; isLast: boolean }
  | { kind: 'morePeople'; key: string }
  | { kind: 'list'; key: string; list: FeedCard };

function buildRows(people: Person[], hasMorePeople: boolean, lists: FeedCard[]): Row[] {
  const rows: Row[] = [];
  if (people.length > 0) rows.push({ kind: 'label', key: 'people' });
  people.forEach((person, index) => {
    const isLast = index === people.length - 1 && !hasMorePeople;
    rows.push({ kind: 'person', key: person.id, person, isFirst: index === 0, isLast });
  });
  if (hasMorePeople) rows.push({ kind: 'morePeople', key: 'morePeople' });
  if (lists.length > 0) rows.push({ kind: 'label', key: 'lists' });
  lists.forEach((list) => rows.push({ kind: 'list', key: list.id, list }));
  return rows;
}

/** People by handle, then public lists by title. */
export function SearchResults({ text }: { text: string }): JSX.Element {
  const { t } = useTranslation();
  const people = usePeopleSearch(text);
  const lists = usePublicListSearch(text);
  const [expandedText, setExpandedText] = useState<string | null>(null);

  const loadedPeople = people.items ?? [];
  const visiblePeople =
    expandedText === text ? loadedPeople : loadedPeople.slice(0, COLLAPSED_PEOPLE_COUNT);
  const hasHiddenPeople = visiblePeople.length < loadedPeople.length;
  const rows = buildRows(visiblePeople, hasHiddenPeople || people.hasNextPage, lists.items ?? []);
  const status = people.status === 'ready' ? lists.status : people.status;

  async function refetch(): Promise<void> {
    await Promise.all([people.refetch(), lists.refetch()]);
  }

  function renderRow({ item: row, index }: { item: Row; index: number }): JSX.Element {
    switch (row.kind) {
      case 'label':
        return (
          <SectionLabel
            label={t(`people.search.${row.key}`)}
            className={index === 0 ? 'pt-0' : 'pt-5'}
          />
        );
      case 'person':
        return (
          <CardRow isFirst={row.isFirst} isLast={row.isLast}>
            <PersonRow person={row.person} />
          </CardRow>
        );
      case 'morePeople':
        return (
          <CardRow isFirst={false} isLast>
            <Button
              label={t('people.search.morePeople')}
              variant="plain"
              isLoading={people.isFetchingNextPage}
              onPress={hasHiddenPeople ? () => setExpandedText(text) : people.fetchNextPage}
            />
          </CardRow>
        );
      case 'list':
        return <PublicListCard list={row.list} />;
    }
  }

  return (
    <PagedList
      query={{ ...lists, status, refetch }}
      items={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.kind}
      renderItem={renderRow}
      maintainVisibleContentPosition={{ disabled: true }}
      scrollResetKey={text}
      skeleton="rows"
      emptyView={
        <StatusView
          icon="search"
          title={t('people.search.emptyTitle')}
          message={t('people.search.emptyMessage')}
        />
      }
    />
  );
}
