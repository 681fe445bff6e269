import { memo, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BubblePressable } from '@/components/chat/BubblePressable';
import { LinkedText } from '@/components/chat/LinkedText';
import { StatusCaption } from '@/components/chat/StatusCaption';
import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { useOpenSheet } from '@/components/common/sheetContext';
import { AvatarButton } from '@/components/people/AvatarButton';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { formatTimeAgo } from '@/i18n/formatDates';
import { toggleCommentReaction, useAppDispatch, type CommentView } from '@/store';

import { CommentMenuSheet } from './CommentMenuSheet';
import { ThumbButtons } from './ThumbButtons';

interface CommentRowProps {
  comment: CommentView;
  isOwn: boolean;
  nowMs: number;
}

export const CommentRow = memo(function CommentRow({
  comment,
  isOwn,
  nowMs,
}: CommentRowProps): JSX.Element {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const openSheet = useOpenSheet();
  const { author, body } = comment;
  const name = isOwn ? t('common.you') : author.displayName;
  const time = formatTimeAgo(comment.createdAt, nowMs);

  function openMenu(): void {
    openSheet(<CommentMenuSheet comment={comment} isOwn={isOwn} />);
  }

  return (
    <View testID="comment" className="flex-row items-start gap-3 pb-2">
      <AvatarButton user={author} size={36} />
      <View className="flex-1">
        <BubblePressable
          label={t('comments.label', { name, time, body })}
          onOpenMenu={openMenu}
          className="gap-0.5 rounded-2xl rounded-tl-md bg-surface"
        >
          <View className="flex-row gap-1">
            <AppText
              variant="secondary"
              weight="semibold"
              color="foreground"
              numberOfLines={1}
              className="shrink"
              onPress={() => navigation.push('Profile', { userId: author.id })}
              onLongPress={openMenu}
            >
              {name}
            </AppText>
            <AppText variant="secondary" numberOfLines={1} className="max-w-[60%] shrink-0">
              · {time}
            </AppText>
          </View>
          <LinkedText text={body} onLongPress={openMenu} />
        </BubblePressable>
        <View className="-mt-0.5 flex-row items-center">
          <View className="min-h-11 flex-1 flex-row flex-wrap content-center items-center gap-1.5">
            {comment.isPending ? (
              <StatusCaption icon="clock" text={t('chat.message.waiting')} />
            ) : (
              <ThumbButtons
                target={comment}
                size="small"
                onToggle={(thumb) => dispatch(toggleCommentReaction(comment, thumb))}
              />
            )}
          </View>
          <IconButton
            icon="more-horizontal"
            variant="plain"
            label={isOwn ? t('comments.ownOptions') : t('comments.options', { name })}
            onPress={openMenu}
          />
        </View>
      </View>
    </View>
  );
});
