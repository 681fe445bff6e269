import type { JSX } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/common/Icon';
import { AvatarButton } from '@/components/people/AvatarButton';
import type { Notification } from '@/services/api/types';
import { badgeColors } from '@/theme/tokens';

const typeBadges: Record<Notification['type'], { icon: IconName; color: string }> = {
  share: { icon: 'share-2', color: badgeColors.purple },
  comment: { icon: 'message-square', color: badgeColors.blue },
  due_change: { icon: 'calendar', color: badgeColors.indigo },
  follow: { icon: 'user-plus', color: badgeColors.green },
  reaction: { icon: 'thumbs-up', color: badgeColors.amber },
  chat: { icon: 'message-circle', color: badgeColors.pink },
};

/** The actor's avatar, with a badge for the notification's type. */
export function NotificationAvatar({ notification }: { notification: Notification }): JSX.Element {
  const { icon, color } = typeBadges[notification.type];
  const isThumbsDown = notification.payload.reactionValue === -1;

  return (
    <View>
      <AvatarButton user={notification.actor} />
      <View
        className="pointer-events-none absolute -bottom-1.5 -right-1.5 h-[22px] w-[22px] items-center justify-center rounded-full border-2 border-surface"
        style={{ backgroundColor: color }}
      >
        <Icon name={isThumbsDown ? 'thumbs-down' : icon} size={10} color="white" />
      </View>
    </View>
  );
}
