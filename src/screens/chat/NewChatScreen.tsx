import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { CardRow } from '@/components/common/CardRow';
import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { SearchField } from '@/components/common/SearchField';
import { SectionLabel } from '@/components/common/SectionLabel';
import { StatusView } from '@/components/common/StatusView';
import { UserRow } from '@/components/common/UserRow';
import { formatHandle } from '@/components/people/formatHandle';
import type { RootScreenProps } from '@/navigation/routes';
import { selectCurrentUserId, useAppSelector, useFollows, usePeopleSearch } from '@/store';

export function NewChatScreen({ navigation }: RootScreenProps<'NewChat'>): JSX.Element {
  const { t } = useTranslation();
  const currentUserId = useAppSelector(selectCurrentUserId) ?? '';
  const [searchText, setSearchText] = useState('');
  const searchQuery = usePeopleSearch(searchText);
  const followingQuery = useFollows(currentUserId, 'following');

  const source = searchText.trim() === '' ? 'following' : 'search';
  const query = source === 'search' ? searchQuery : followingQuery;
  const people = query.items?.filter((person) => person.id !== currentUserId) ?? [];

  return (
    <Screen avoidsKeyboard>
      <ScreenHeader title={t('chat.newChat')} />
      <SearchField
        placeholder={t('chat.recipients.placeholder')}
        value={searchText}
        onChangeText={setSearchText}
        autoFocus
        className="px-4 pb-3 pt-1"
      />
      <PagedList
        query={query}
        items={people}
        skeleton="rows"
        keyExtractor={(person) => person.id}
        renderItem={({ item: person, index }) => (
          <CardRow isFirst={index === 0} isLast={index === people.length - 1}>
            <UserRow
              user={person}
              subtitle={formatHandle(person)}
              onPress={() => navigation.replace('ChatThread', { userId: person.id })}
            />
          </CardRow>
        )}
        ListHeaderComponent={
          people.length > 0 ? <SectionLabel label={t(`chat.recipients.${source}.label`)} /> : null
        }
        emptyView={
          <StatusView
            icon={source === 'search' ? 'search' : 'users'}
            title={t(`chat.recipients.${source}.emptyTitle`)}
            message={t(`chat.recipients.${source}.emptyMessage`)}
          />
        }
      />
    </Screen>
  );
}
