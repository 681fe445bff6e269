import type { JSX, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { LoadErrorView } from '@/components/common/LoadErrorView';
import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { SectionLabel } from '@/components/common/SectionLabel';
import { Skeleton } from '@/components/common/Skeleton';
import { ListCard } from '@/components/lists/ListCard';
import { useContentPadding } from '@/hooks/useContentPadding';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import type { Profile } from '@/services/api/types';
import { selectCurrentUser, useAppSelector, useProfile, useUserLists } from '@/store';

import { BlockedProfileNote } from './BlockedProfileNote';
import { ProfileActions } from './ProfileActions';
import { ProfileBackdrop } from './ProfileBackdrop';
import { ProfileIdentity, ProfileIdentitySkeleton } from './ProfileIdentity';
import { ProfileNote } from './ProfileNote';
import { ProfileStats } from './ProfileStats';
import { UserUnavailableView } from './UserUnavailableView';

interface ProfileViewProps {
  userId: string;
  /** `profile` is undefined while it is loading or unavailable. */
  renderHeader: (profile: Profile | undefined) => ReactNode;
}

/** A whole profile screen, for the signed-in user or anyone else. */
export function ProfileView({ userId, renderHeader }: ProfileViewProps): JSX.Element {
  const { t } = useTranslation();
  const contentPadding = useContentPadding();
  const currentUser = useAppSelector(selectCurrentUser);
  const { profile: cachedProfile, status, refetch: refetchProfile } = useProfile(userId);
  const profile = status === 'unavailable' ? undefined : cachedProfile;
  const lists = useUserLists(userId);
  const isOwn = currentUser?.id === userId;

  async function refetch(): Promise<void> {
    await Promise.all([refetchProfile(), lists.refetch()]);
  }
  useRefetchOnFocus(refetch);

  function renderWithoutLists(): JSX.Element {
    if (status === 'unavailable') return <UserUnavailableView />;
    if (profile) return <BlockedProfileNote user={profile} />;
    if (status === 'loading') return <Skeleton variant="cards" count={3} />;
    return <LoadErrorView isOffline={status === 'offline'} onRetry={refetch} />;
  }

  if (!profile || profile.isBlocked) {
    // The signed-in user's name and photo are known without the server.
    const user = isOwn ? currentUser : profile;
    const hasIdentity = user !== undefined || status === 'loading';
    return (
      <Screen backdrop={hasIdentity && <ProfileBackdrop />}>
        {renderHeader(profile)}
        <ScrollView contentContainerStyle={{ ...contentPadding, gap: 12 }}>
          {hasIdentity && (user ? <ProfileIdentity user={user} /> : <ProfileIdentitySkeleton />)}
          {renderWithoutLists()}
        </ScrollView>
      </Screen>
    );
  }

  return (
    <Screen backdrop={<ProfileBackdrop />}>
      {renderHeader(profile)}
      <PagedList
        query={{ ...lists, refetch }}
        items={lists.items}
        keyExtractor={(list) => list.id}
        skeleton="cards"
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
