import type { JSX } from 'react';

import { ScreenHeader } from '@/components/common/ScreenHeader';
import { ProfileMenuButton } from '@/components/people/ProfileMenuButton';
import { ProfileView } from '@/components/people/ProfileView';
import { SettingsButton } from '@/components/people/SettingsButton';
import type { RootScreenProps } from '@/navigation/routes';
import { selectCurrentUserId, useAppSelector } from '@/store';

export function ProfileScreen({ route }: RootScreenProps<'Profile'>): JSX.Element {
  const { userId } = route.params;
  const isOwn = useAppSelector(selectCurrentUserId) === userId;
  return (
    <ProfileView
      userId={userId}
      renderHeader={({ profile, title }) => (
        <ScreenHeader
          title={title}
          actions={isOwn ? <SettingsButton /> : profile && <ProfileMenuButton profile={profile} />}
        />
      )}
    />
  );
}
