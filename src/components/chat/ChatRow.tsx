import { parseISO } from 'date-fns';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { AvatarButton } from '@/components/people/AvatarButton';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { formatPastDate, formatTime } from '@/i18n/formatDates';
import { selectDraft, selectToday, useAppSelector, type ChatSummary } from '@/store';
import { toCalendarDate } from '@/utils/dates';

function collapseWhitespace(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

export function ChatRow({ chat }: { chat: ChatSummary }): JSX.Element {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { otherUser, lastMessage, unreadCount } = chat;
  const today = useAppSelector(selectToday);
  const draft = collapseWhitespace(useAppSelector((state) => selectDraft(state, otherUser.id)));

  const isUnread = unreadCount > 0;
  const isDraftShown = draft !== '' && !isUnread;
  const body = collapseWhitespace(lastMessage.body);
  const messagePreview = lastMessage.isOwn ? t('chat.ownPreview', { body }) : body;
  const date = toCalendarDate(parseISO(lastMessage.createdAt));
  const time = date === today ? formatTime(lastMessage.createdAt) : formatPastDate(date, today);
  const label = [
    otherUser.displayName,
    isUnread && t('chat.unread', { count: unreadCount }),
    isDraftShown ? `${t('chat.draft')} ${draft}` : messagePreview,
    lastMessage.status === 'waiting' && t('chat.message.waiting'),
    lastMessage.status === 'refused' && t('chat.message.notSent'),
    time,
  ];

  return (
    <View className="flex-row items-center pl-4">
      <AvatarButton user={otherUser} size={50} />
      <Pressable
        role="button"
        testID="chat"
        aria-label={label.filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('ChatThread', { userId: otherUser.id })}
        className="min-h-[78px] flex-1 justify-center gap-0.5 py-3 pl-3 pr-4 active:opacity-60"
      >
        <View className="flex-row items-center gap-2">
          <AppText weight="semibold" numberOfLines={1} className="flex-1">
            {otherUser.displayName}
          </AppText>
          <AppText variant="caption" maxFontSizeMultiplier={1.4}>
            {time}
          </AppText>
        </View>
        <View className="flex-row items-center gap-2">
          <AppText
            variant="secondary"
            weight={isUnread ? 'semibold' : 'regular'}
            color={isUnread ? 'foreground' : 'secondary'}
            numberOfLines={1}
            className="flex-1"
          >
            {isDraftShown && (
              <AppText variant="secondary" weight="semibold" color="primary">
                {t('chat.draft')}{' '}
              </AppText>
            )}
            {isDraftShown ? draft : messagePreview}
          </AppText>
          {lastMessage.status === 'waiting' && <Icon name="clock" size={14} color="secondary" />}
          {lastMessage.status === 'refused' && (
            <Icon name="alert-circle" size={14} color="danger" />
          )}
          {isUnread && <View className="h-2.5 w-2.5 rounded-full bg-primary" />}
        </View>
      </Pressable>
    </View>
  );
}
