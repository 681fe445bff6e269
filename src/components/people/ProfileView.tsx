import type { JSX, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { LoadErrorView } from '@/components/common/LoadErrorView';
import { Screen } from '@/components/common/Screen';
import { Skeleton } from '@/components/common/Skeleton';
import { useContentPadding } from '@/hooks/useContentPadding';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import type { Profile } from '@/services/api/types';
import { selectCurrentUser, useAppSelector, useProfile, useUserLists } from '@/store';

import { BlockedProfileNote } from './BlockedProfileNote';
import { ProfileBackdrop } from './ProfileBackdrop';
import { ProfileContent } from './ProfileContent';
import { ProfileIdentity, ProfileIdentitySkeleton } from './ProfileIdentity';
import { UserUnavailableView } from './UserUnavailableView';

export interface ProfileHeaderState {
  /** Undefined while the profile is loading or unavailable. */
  profile?: Profile;
  /** The user's name, once it has scrolled out of view. */
  title?: string;
}

interface ProfileViewProps {
  userId: string;
  renderHeader: (state: ProfileHeaderState) => ReactNode;
}

/** A whole profile screen in any of its states, for the signed-in user or anyone else. */
export function ProfileView({ userId, renderHeader }: ProfileViewProps): JSX.Element {
  const contentPadding = useContentPadding();
  const currentUser = useAppSelector(selectCurrentUser);
  const { profile: cachedProfile, status, refetch: refetchProfile } = useProfile(userId);
  const lists = useUserLists(userId);
  const profile = status === 'unavailable' ? undefined : cachedProfile;
  const isOwn = currentUser?.id === userId;

  async function refetch(): Promise<void> {
    await Promise.all([refetchProfile(), lists.refetch()]);
  }
  useRefetchOnFocus(refetch);

  if (profile && !profile.isBlocked) {
    return (
      <ProfileContent
        profile={profile}
        lists={{ ...lists, refetch }}
        isOwn={isOwn}
        renderHeader={(title) => renderHeader({ profile, title })}
      />
    );
  }

  function renderPlaceholder(): JSX.Element {
    if (status === 'unavailable') return <UserUnavailableView />;
    if (profile) return <BlockedProfileNote user={profile} />;
    if (status === 'loading') return <Skeleton variant="cards" count={3} />;
    return <LoadErrorView isOffline={status === 'offline'} onRetry={refetch} />;
  }

  // The signed-in user's name and photo are known without the server.
  const user = isOwn ? currentUser : profile;
  const hasIdentity = user !== undefined || status === 'loading';
  return (
    <Screen backdrop={hasIdentity && <ProfileBackdrop />}>
      {renderHeader({ profile })}
      <ScrollView contentContainerStyle={{ ...contentPadding, gap: 12 }}>
        {hasIdentity && (user ? <ProfileIdentity user={user} /> : <ProfileIdentitySkeleton />)}
        {renderPlaceholder()}
      </ScrollView>
    </Screen>
  );
}
