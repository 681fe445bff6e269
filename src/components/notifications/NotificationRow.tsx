import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Pill } from '@/components/common/Pill';
import { FollowButton } from '@/components/people/FollowButton';
import { formatTime, formatTimeAgo } from '@/i18n/formatDates';
import type { CalendarDate } from '@/utils/dates';
import { getUnreadIds, type NotificationGroup } from '@/utils/notificationGroups';

import { describeNotifications } from './describeNotifications';
import { NotificationAvatar } from './NotificationAvatar';

interface NotificationRowProps {
  group: NotificationGroup;
  /** The day under whose heading the row appears. */
  date: CalendarDate;
  today: CalendarDate;
  nowMs: number;
  onPress: () => void;
}

export function NotificationRow({
  group,
  date,
  today,
  nowMs,
  onPress,
}: NotificationRowProps): JSX.Element {
  const { t } = useTranslation();
  const [latest] = group;
  const { segments, details, text } = describeNotifications(group, today);
  const isUnread = getUnreadIds(group).length > 0;
  const time =
    date === today ? formatTimeAgo(latest.createdAt, nowMs) : formatTime(latest.createdAt);

  // The avatar and the follow button are siblings of the row's pressable, for screen readers.
  return (
    <View>
      <Pressable
        role="button"
        aria-label={t(isUnread ? 'notifications.unreadRowLabel' : 'notifications.rowLabel', {
          text,
          time,
        })}
        onPress={onPress}
        className="min-h-[72px] flex-row gap-2.5 py-3.5 pl-[72px] pr-4 active:opacity-60"
      >
        <View className="flex-1 gap-1.5">
          <AppText variant="secondary" color="foreground">
            {segments.map((segment, index) => (
              <AppText
                key={index}
                variant="secondary"
                color="foreground"
                weight={segment.isEmphasized ? 'semibold' : 'regular'}
              >
                {segment.text}
              </AppText>
            ))}
          </AppText>
          {details.length > 0 && (
            <View className="flex-row flex-wrap gap-1.5">
              {details.map((detail) => (
                <Pill key={detail.label} {...detail} />
              ))}
            </View>
          )}
          <AppText variant="caption">{time}</AppText>
        </View>
        <View className="w-2.5 pt-[5px]">
          {isUnread && <View className="h-2.5 w-2.5 rounded-full bg-accent" />}
        </View>
      </Pressable>
      <View className="absolute left-4 top-3.5">
        <NotificationAvatar notification={latest} />
      </View>
      {latest.type === 'follow' && (
        <FollowButton user={latest.actor} className="-mt-1.5 mb-3.5 ml-[72px] mr-4 self-start" />
      )}
    </View>
  );
}
