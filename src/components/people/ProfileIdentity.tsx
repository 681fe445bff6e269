import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { Pill } from '@/components/common/Pill';
import type { User } from '@/services/api/types';

import { formatHandle } from './formatHandle';

const AVATAR_SIZE = 92;

interface ProfileIdentityProps {
  user: User;
  isFollower?: boolean;
}

export function ProfileIdentity({ user, isFollower = false }: ProfileIdentityProps): JSX.Element {
  const { t } = useTranslation();
  return (
    <View className="items-center">
      <View className="rounded-full bg-background p-1">
        <Avatar user={user} size={AVATAR_SIZE} />
      </View>
      <AppText role="heading" variant="heading" className="mt-2 max-w-full text-center">
        {user.displayName}
      </AppText>
      <View className="mt-1 min-h-6 flex-row flex-wrap items-center justify-center gap-x-2 gap-y-1">
        <AppText variant="secondary">{formatHandle(user)}</AppText>
        {isFollower && <Pill label={t('people.followsYou')} />}
      </View>
    </View>
  );
}

export function ProfileIdentitySkeleton(): JSX.Element {
  return (
    <View aria-hidden className="items-center">
      <View className="rounded-full bg-background p-1">
        <View
          className="rounded-full bg-border"
          style={{ width: AVATAR_SIZE, height: AVATAR_SIZE }}
        />
      </View>
      <View className="mt-3 h-6 w-40 rounded-full bg-border" />
      <View className="mb-1 mt-2.5 h-4 w-24 rounded-full bg-border" />
    </View>
  );
}
