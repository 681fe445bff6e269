import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import { useRef, useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AgendaCard } from '@/components/agenda/AgendaCard';
import { AnimatedList } from '@/components/common/AnimatedList';
import { GradientIconButton } from '@/components/common/GradientIconButton';
import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { TabHeader } from '@/components/common/TabHeader';
import { LibraryPlaceholder } from '@/components/lists/LibraryPlaceholder';
import { ListCard } from '@/components/lists/ListCard';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { useContentPadding } from '@/hooks/useContentPadding';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { selectTabLists, useAppSelector, useLibrary, type List, type ListsTab } from '@/store';

const TABS: readonly ListsTab[] = ['mine', 'shared', 'favorites'];
/** Lets the last card scroll clear of the floating button. */
const FLOATING_BUTTON_CLEARANCE = 76;

function renderListCard({ item }: ListRenderItemInfo<List>): JSX.Element {
  return (
    <View className="pb-3">
      <ListCard list={item} />
    </View>
  );
}

export function ListsScreen(): JSX.Element {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const contentPadding = useContentPadding();
  const [tab, setTab] = useState<ListsTab>('mine');
  const { status, refetch } = useLibrary();
  const refreshControl = usePullToRefresh(refetch);
  const lists = useAppSelector((state) => selectTabLists(state, tab));
  const hasAnyList = useAppSelector((state) =>
    TABS.some((anyTab) => selectTabLists(state, anyTab).length > 0),
  );
  const listRef = useRef<FlashListRef<List>>(null);
  useScrollToTop(listRef);

  function openNewListForm(): void {
    // The new list appears under Mine, so the user returns to that tab.
    setTab('mine');
    navigation.navigate('ListForm', {});
  }

  return (
    <Screen>
      <TabHeader
        title={t('lists.title')}
        actions={
          hasAnyList && (
            <IconButton
              icon="search"
              label={t('lists.search.open')}
              onPress={() => navigation.navigate('Search')}
            />
          )
        }
      />
      <SyncBanner />
      <AnimatedList
        ref={listRef}
        data={lists}
        keyExtractor={(list) => list.id}
        renderItem={renderListCard}
        refreshControl={refreshControl}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ ...contentPadding, paddingBottom: FLOATING_BUTTON_CLEARANCE }}
        ListHeaderComponent={
          <View className="gap-3 pb-3">
            <AgendaCard />
            <SegmentedControl
              options={TABS.map((value) => ({ value, label: t(`lists.tabs.${value}`) }))}
              value={tab}
              onChange={setTab}
            />
          </View>
        }
        ListEmptyComponent={<LibraryPlaceholder tab={tab} status={status} onRetry={refetch} />}
      />
      <GradientIconButton
        icon="plus"
        label={t('lists.newList')}
        isFloating
        onPress={openNewListForm}
      />
    </Screen>
  );
}
