import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/common/Chip';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { selectList, toggleListReaction, useAppDispatch, useAppSelector } from '@/store';

import { ThumbButtons } from './ThumbButtons';

/** A list's thumbs, and the way to its comments. */
export function ListFeedbackBar({ listId }: { listId: string }): JSX.Element | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const list = useAppSelector((state) => selectList(state, listId));
  if (!list) return null;

  return (
    <View className="flex-row flex-wrap gap-2">
      <ThumbButtons
        target={list}
        onToggle={(thumb) => dispatch(toggleListReaction(listId, thumb))}
      />
      <Chip
        icon="message-square"
        label={t('comments.count', { count: list.commentCount })}
        onPress={() => navigation.navigate('Comments', { listId })}
      />
    </View>
  );
}
