import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { Card } from '@/components/common/Card';
import { Chip } from '@/components/common/Chip';
import { Icon } from '@/components/common/Icon';
import { Pill } from '@/components/common/Pill';
import { useOpenSheet } from '@/components/common/sheetContext';
import { CopyListSheet } from '@/components/lists/CopyListSheet';
import { FavoriteButton } from '@/components/lists/FavoriteButton';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { formatTimeAgo } from '@/i18n/formatDates';
import type { FeedCard } from '@/services/api/types';
import { useListEngagement, useListRoom } from '@/store';

interface CardProps {
  list: FeedCard;
}

function Byline({ list: { owner, publishedAt, taskCount } }: CardProps): JSX.Element {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const nowMs = useCurrentTime();
  return (
    <Pressable
      role="button"
      aria-label={t('people.openProfile', { name: owner.displayName })}
      onPress={() => navigation.push('Profile', { userId: owner.id })}
      className="min-h-11 flex-1 flex-row items-center gap-2.5 active:opacity-60"
    >
      <Avatar user={owner} size={36} />
      <View className="flex-1">
        <AppText variant="secondary" weight="semibold" color="foreground" numberOfLines={1}>
          {owner.displayName}
        </AppText>
        <AppText variant="caption">
          {t('people.feedCard.byline', {
            time: formatTimeAgo(publishedAt, nowMs),
            count: taskCount,
          })}
        </AppText>
      </View>
    </Pressable>
  );
}

function Footer({ list }: CardProps): JSX.Element {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const { upCount, commentCount } = useListEngagement(list);
  const copyKey = list.role === 'owner' ? 'duplicate' : 'use';

  return (
    <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-2.5 px-4">
      <Pill
        icon="thumbs-up"
        label={t('people.number', { value: upCount })}
        accessibilityLabel={t('people.feedCard.upCount', { count: upCount })}
      />
      <Pill
        icon="message-square"
        label={t('people.number', { value: commentCount })}
        accessibilityLabel={t('people.feedCard.commentCount', { count: commentCount })}
      />
      <View className="ml-auto">
        <Chip
          icon="copy"
          size="small"
          tone="primary"
          label={t(`people.feedCard.${copyKey}`)}
          accessibilityLabel={t(`people.feedCard.${copyKey}Label`, { title: list.title })}
          onPress={() => openSheet(<CopyListSheet listId={list.id} />)}
        />
      </View>
    </View>
  );
}

/** A public list in the feed or in search results, with its author and first tasks. */
export function PublicListCard({ list }: CardProps): JSX.Element {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  // The room is how a non-member learns that the list has turned private or been deleted.
  useListRoom(list.id);

  return (
    <Card className="mb-3 pb-4 pt-3">
      <View className="flex-row items-center pl-4 pr-1">
        <Byline list={list} />
        <FavoriteButton list={list} variant="plain" />
      </View>
      <Pressable
        role="button"
        aria-label={t('people.feedCard.open', { title: list.title, name: list.owner.displayName })}
        onPress={() => navigation.push('ListDetail', { listId: list.id })}
        className="min-h-11 gap-1 px-4 pb-3 pt-1.5 active:opacity-60"
      >
        <AppText variant="cardTitle">{list.title}</AppText>
        {list.previewTasks.map((task) => (
          <View key={task.id} className="flex-row items-center gap-2">
            <Icon name="circle" size={15} color="outline" />
            <AppText variant="secondary" numberOfLines={1} className="flex-1">
              {task.title}
            </AppText>
          </View>
        ))}
      </Pressable>
      <Footer list={list} />
    </Card>
  );
}
