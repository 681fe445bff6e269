import type { JSX } from 'react';
import { View } from 'react-native';

import { ProfileView } from '@/components/people/ProfileView';
import { SettingsButton } from '@/components/people/SettingsButton';
import { selectCurrentUserId, useAppSelector } from '@/store';

function renderHeader(): JSX.Element {
  return (
    <View className="min-h-14 flex-row items-center justify-end px-3.5">
      <SettingsButton />
    </View>
  );
}

export function OwnProfileScreen(): JSX.Element | null {
  const userId = useAppSelector(selectCurrentUserId);
  return userId ? <ProfileView userId={userId} renderHeader={renderHeader} /> : null;
}
