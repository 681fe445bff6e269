import type { JSX } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ProfileView, type ProfileHeaderState } from '@/components/people/ProfileView';
import { SettingsButton } from '@/components/people/SettingsButton';
import { selectCurrentUserId, useAppSelector } from '@/store';

function renderHeader({ title }: ProfileHeaderState): JSX.Element {
  return (
    <View className="min-h-14 flex-row items-center gap-3 pl-4 pr-3.5">
      <AppText variant="cardTitle" numberOfLines={1} className="flex-1">
        {title}
      </AppText>
      <SettingsButton />
    </View>
  );
}

export function OwnProfileScreen(): JSX.Element | null {
  const userId = useAppSelector(selectCurrentUserId);
  return userId ? <ProfileView userId={userId} renderHeader={renderHeader} /> : null;
}
