import { memo, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { AvatarStack } from '@/components/common/AvatarStack';
import { Card } from '@/components/common/Card';
import { Pill } from '@/components/common/Pill';
import { PressableScale } from '@/components/common/PressableScale';
import { describeDeadline } from '@/components/deadline/describeDeadline';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import type { ListSummary } from '@/services/api/types';
import {
  selectIsOnline,
  selectList,
  selectToday,
  useAppSelector,
  useListEngagement,
} from '@/store';

import { ListProgress } from './ListProgress';
import { StarIcon } from './StarIcon';
import { VisibilityPill } from './VisibilityPill';

interface ListCardProps {
  list: ListSummary;
  /** A profile shows only public lists, so its cards give thumbs and comments instead. */
  variant?: 'library' | 'profile';
}

export const ListCard = memo(function ListCard({
  list,
  variant = 'library',
}: ListCardProps): JSX.Element {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const today = useAppSelector(selectToday);
  const { isFavorite, upCount, commentCount } = useListEngagement(list);
  const hasOfflineBadge = useAppSelector(
    (state) => !selectIsOnline(state) && Boolean(selectList(state, list.id)?.isLoaded),
  );

  const { doneCount, taskCount, visibility } = list;
  const isComplete = taskCount > 0 && doneCount === taskCount;
  const deadline = list.deadline && describeDeadline(list.deadline, today, isComplete);
  const labelParts = [
    list.title,
    t('lists.card.progress', { doneCount, taskCount }),
    deadline && deadline.label,
    t(`lists.visibility.${visibility}`),
    t('lists.card.members', { count: list.memberCount }),
    variant === 'profile' && t('lists.card.upCount', { count: upCount }),
    variant === 'profile' && t('lists.card.commentCount', { count: commentCount }),
    isFavorite && t('lists.card.favorite'),
    hasOfflineBadge && t('lists.card.availableOffline'),
  ];

  return (
    <PressableScale
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigation.push('ListDetail', { listId: list.id })}
    >
      <Card className="gap-2 px-4 pb-3.5 pt-4">
        <View className="flex-row gap-3">
          <AppText variant="cardTitle" numberOfLines={3} className="flex-1">
            {list.title}
          </AppText>
          {isFavorite && (
            <View className="pt-0.5">
              <StarIcon isFilled size={19} />
            </View>
          )}
        </View>
        <View className="flex-row flex-wrap gap-1.5">
          {deadline && <Pill {...deadline} />}
          {variant === 'library' ? (
            <VisibilityPill visibility={visibility} />
          ) : (
            <>
              <Pill icon="thumbs-up" label={t('lists.card.count', { count: upCount })} />
              <Pill icon="message-square" label={t('lists.card.count', { count: commentCount })} />
            </>
          )}
          {hasOfflineBadge && <Pill icon="cloud-off" label={t('lists.card.offline')} />}
        </View>
        <View className="flex-row items-center gap-2">
          <ListProgress doneCount={doneCount} taskCount={taskCount} />
          <AvatarStack users={list.members} totalCount={list.memberCount} />
        </View>
      </Card>
    </PressableScale>
  );
});
