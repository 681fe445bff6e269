import { clsx } from 'clsx';
import type { JSX } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Avatar, type AvatarUser } from './Avatar';

const MAX_VISIBLE_AVATARS = 3;

interface AvatarStackProps {
  users: readonly AvatarUser[];
  totalCount?: number;
}

export function AvatarStack({ users, totalCount = users.length }: AvatarStackProps): JSX.Element {
  const visibleUsers = users.slice(0, MAX_VISIBLE_AVATARS);
  const hiddenCount = totalCount - visibleUsers.length;

  return (
    <View aria-hidden className="flex-row items-center">
      {visibleUsers.map((user, index) => (
        <View key={user.id} className={clsx('rounded-full bg-surface p-0.5', index > 0 && '-ml-2')}>
          <Avatar user={user} size={26} />
        </View>
      ))}
      {hiddenCount > 0 && (
        <View className="-ml-2 h-[30px] min-w-[30px] items-center justify-center rounded-full border-2 border-surface bg-muted px-1">
          <AppText variant="caption" weight="semibold" allowFontScaling={false}>
            +{hiddenCount}
          </AppText>
        </View>
      )}
    </View>
  );
}
