import { clsx } from 'clsx';
import type { JSX, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from './AppText';
import { Avatar, type AvatarUser } from './Avatar';
import { Icon } from './Icon';

interface UserRowProps {
  user: AvatarUser;
  /** Defaults to the display name. */
  title?: string;
  subtitle: string;
  onPress?: () => void;
  /** A control beside the row. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  /** The horizontal padding; a card's by default. */
  className?: string;
}

export function UserRow({
  user,
  title = user.displayName,
  subtitle,
  onPress,
  trailing,
  hasChevron = false,
  className = 'px-4',
}: UserRowProps): JSX.Element {
  return (
    <View className={clsx('flex-row items-center gap-2', className)}>
      <Pressable
        role={onPress ? 'button' : undefined}
        aria-label={`${title}, ${subtitle}`}
        onPress={onPress}
        className="flex-1 flex-row items-center gap-3 py-3 active:opacity-60"
      >
        <Avatar user={user} />
        <View className="flex-1">
          <AppText weight="semibold" numberOfLines={1}>
            {title}
          </AppText>
          <AppText variant="secondary" numberOfLines={2}>
            {subtitle}
          </AppText>
        </View>
        {hasChevron && <Icon name="chevron-right" size={18} color="outline" />}
      </Pressable>
      {trailing}
    </View>
  );
}
