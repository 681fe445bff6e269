import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { SearchField } from '@/components/common/SearchField';
import { useOpenSheet } from '@/components/common/sheetContext';
import { TabHeader } from '@/components/common/TabHeader';
import { DiscoverFeed } from '@/components/discover/DiscoverFeed';
import { SearchResults } from '@/components/discover/SearchResults';
import { SuggestionsSheet } from '@/components/people/SuggestionsSheet';
import { SyncBanner } from '@/components/sync/SyncBanner';

export function DiscoverScreen(): JSX.Element {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const [searchText, setSearchText] = useState('');

  return (
    <Screen>
      <TabHeader
        title={t('people.discover.title')}
        actions={
          <IconButton
            icon="user-plus"
            label={t('people.suggestions.open')}
            onPress={() => openSheet(<SuggestionsSheet />)}
          />
        }
      />
      <SyncBanner />
      <SearchField
        placeholder={t('people.search.placeholder')}
        value={searchText}
        onChangeText={setSearchText}
        className="px-4 pb-2"
      />
      {searchText.trim() === '' ? <DiscoverFeed /> : <SearchResults text={searchText} />}
    </Screen>
  );
}
