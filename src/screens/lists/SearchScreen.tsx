import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useMemo, useRef, useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CardRow } from '@/components/common/CardRow';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { SearchField } from '@/components/common/SearchField';
import { SectionLabel } from '@/components/common/SectionLabel';
import { StatusView } from '@/components/common/StatusView';
import { ListCard } from '@/components/lists/ListCard';
import { buildSearchRows, type SearchRow } from '@/components/lists/searchRows';
import { TaskMatchRow } from '@/components/lists/TaskMatchRow';
import { useContentPadding } from '@/hooks/useContentPadding';
import { useCrossListTaskActions } from '@/hooks/useCrossListTaskActions';
import { selectSearchResults, useAppSelector } from '@/store';

export function SearchScreen(): JSX.Element {
  const { t } = useTranslation();
  const contentPadding = useContentPadding();
  const taskActions = useCrossListTaskActions();
  const listRef = useRef<FlashListRef<SearchRow>>(null);
  // Never deferred: FlashList updates its layouts while rendering, so a discarded render breaks it.
  const [query, setQuery] = useState('');
  const results = useAppSelector((state) => selectSearchResults(state, query));
  const rows = useMemo(() => buildSearchRows(results), [results]);
  const emptyReason = query.trim() === '' ? 'prompt' : 'noResults';

  function handleChangeText(text: string): void {
    setQuery(text);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function renderRow({ item: row }: ListRenderItemInfo<SearchRow>): JSX.Element {
    switch (row.type) {
      case 'heading':
        return <SectionLabel label={row.label} className="pt-1" />;
      case 'list':
        return (
          <View className="pb-3">
            <ListCard list={row.list} />
          </View>
        );
      case 'task':
        return (
          <CardRow isFirst={row.isFirst} isLast={row.isLast}>
            <TaskMatchRow match={row.match} query={query} {...taskActions} />
          </CardRow>
        );
    }
  }

  return (
    <Screen avoidsKeyboard>
      <ScreenHeader>
        <SearchField
          placeholder={t('lists.search.placeholder')}
          value={query}
          onChangeText={handleChangeText}
          autoFocus
        />
      </ScreenHeader>
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={renderRow}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={contentPadding}
        ListEmptyComponent={
          <StatusView
            icon="search"
            title={t(`lists.search.${emptyReason}.title`)}
            message={t(`lists.search.${emptyReason}.message`)}
          />
        }
      />
    </Screen>
  );
}
