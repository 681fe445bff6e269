import { useState, type JSX, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { SectionLabel } from '@/components/common/SectionLabel';
import { ListCard } from '@/components/lists/ListCard';
import type { FeedCard, Profile } from '@/services/api/types';
import type { PagedResult } from '@/store';

import { ProfileActions } from './ProfileActions';
import { ProfileBackdrop } from './ProfileBackdrop';
import { ProfileIdentity } from './ProfileIdentity';
import { ProfileNote } from './ProfileNote';
import { ProfileStats } from './ProfileStats';

/** The scroll offset at which the name has passed under the header. */
const NAME_SCROLL_OFFSET = 130;

interface ProfileContentProps {
  profile: Profile;
  lists: PagedResult<FeedCard>;
  isOwn: boolean;
  renderHeader: (title: string | undefined) => ReactNode;
}

/** A loaded profile with its public lists. */
export function ProfileContent({
  profile,
  lists,
  isOwn,
  renderHeader,
}: ProfileContentProps): JSX.Element {
  const { t } = useTranslation();
  const scrollOffset = useSharedValue(0);
  const [isNameHidden, setIsNameHidden] = useState(false);

  function handleScrollOffset(offset: number): void {
    scrollOffset.set(offset);
    setIsNameHidden(offset > NAME_SCROLL_OFFSET);
  }

  return (
    <Screen backdrop={<ProfileBackdrop scrollOffset={scrollOffset} />}>
      {renderHeader(isNameHidden ? profile.displayName : undefined)}
      <PagedList
        query={lists}
        items={lists.items}
        keyExtractor={(list) => list.id}
        skeleton="cards"
        onScroll={(event) => handleScrollOffset(event.nativeEvent.contentOffset.y)}
        ListHeaderComponent={
          <View className="gap-3">
            <ProfileIdentity user={profile} isFollower={profile.isFollower} />
            <ProfileStats profile={profile} />
            <ProfileActions profile={profile} isOwn={isOwn} />
            <SectionLabel label={t('people.profile.listsLabel')} className="mt-2" />
          </View>
        }
        emptyView={
          <ProfileNote
            icon="globe"
            title={t('people.profile.emptyTitle')}
            message={
              isOwn
                ? t('people.profile.ownEmptyMessage')
                : t('people.profile.emptyMessage', { name: profile.displayName })
            }
          />
        }
        renderItem={({ item }) => (
          <View className="pb-3">
            <ListCard list={item} variant="profile" />
          </View>
        )}
      />
    </Screen>
  );
}
