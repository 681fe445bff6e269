import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { SectionLabel } from '@/components/common/SectionLabel';
import type { Person } from '@/services/api/types';
import { addMember, useAppDispatch, useFollows, usePeopleSearch, type List } from '@/store';
import { playHaptic } from '@/utils/haptics';
import { MAX_MEMBERS_PER_LIST } from '@/utils/validation';

import { CandidateRow } from './CandidateRow';

/** Few enough to leave the members within reach; typing finds the rest. */
const MAX_FOLLOWED_COUNT = 5;
const MAX_RESULT_COUNT = 10;

interface CandidateListProps {
  list: List;
  query: string;
}

/** The people the owner follows or, once there is a query, the people whose handle matches it. */
export function CandidateList({ list, query }: CandidateListProps): JSX.Element {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const followedPeople = useFollows(list.ownerId, 'following');
  const searchResults = usePeopleSearch(query);
  const memberIds = new Set(list.members.map((member) => member.id));
  const [initialMemberIds] = useState(memberIds);
  const isListFull = list.memberCount >= MAX_MEMBERS_PER_LIST;
  const isSearching = query !== '';

  const people = isSearching
    ? (searchResults.items ?? []).filter(({ id }) => id !== list.ownerId).slice(0, MAX_RESULT_COUNT)
    : (followedPeople.items ?? [])
        .filter(({ id }) => !initialMemberIds.has(id))
        .slice(0, MAX_FOLLOWED_COUNT);

  function addPerson(person: Person): void {
    playHaptic();
    dispatch(addMember(list.id, person));
  }

  function renderPlaceholder(): JSX.Element {
    const { status, refetch } = isSearching ? searchResults : followedPeople;
    if (status === 'offline')
      return <Banner icon="cloud-off" message={t('tasks.sharing.offline')} />;
    if (isSearching && status === 'error') {
      const message = t('tasks.sharing.searchFailed');
      return <Banner icon="alert-circle" tone="danger" message={message} onPress={refetch} />;
    }
    const searchText =
      status === 'loading' ? t('tasks.sharing.searching') : t('tasks.sharing.noResults', { query });
    return (
      <AppText accessibilityLiveRegion="polite" variant="secondary" className="px-1">
        {isSearching ? searchText : t('tasks.sharing.hint')}
      </AppText>
    );
  }

  if (people.length === 0) return <View className="px-5 pb-1 pt-2">{renderPlaceholder()}</View>;
  return (
    <View>
      {isListFull && (
        <View className="px-5 pt-2">
          <Banner icon="users" message={t('tasks.sharing.full', { max: MAX_MEMBERS_PER_LIST })} />
        </View>
      )}
      {!isSearching && <SectionLabel label={t('tasks.sharing.following')} className="mx-4 mt-3" />}
      {people.map((person) => (
        <CandidateRow
          key={person.id}
          person={person}
          isFollowingShown={isSearching && person.isFollowing}
          isMember={memberIds.has(person.id)}
          isListFull={isListFull}
          onAdd={addPerson}
        />
      ))}
    </View>
  );
}
