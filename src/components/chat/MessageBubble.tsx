import { clsx } from 'clsx';
import { memo, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/common/Chip';
import { GradientFill } from '@/components/common/GradientFill';
import { useOpenSheet } from '@/components/common/sheetContext';
import type { User } from '@/services/api/types';
import { dismissRefusedMessage, useAppDispatch, type ChatMessage } from '@/store';
import type { ColorName } from '@/theme/tokens';

import { BubblePressable } from './BubblePressable';
import { LinkedText } from './LinkedText';
import { MessageCaption } from './MessageCaption';
import { MessageMenuSheet } from './MessageMenuSheet';
import { copyText } from './textActions';

const appearances = {
  incoming: { className: 'bg-surface', color: 'foreground', linkColor: 'primary' },
  outgoing: { className: 'bg-accent', color: 'white', linkColor: 'white' },
  queued: { className: 'bg-primary-tint', color: 'primary', linkColor: 'primary' },
  refused: { className: 'bg-danger-tint', color: 'foreground', linkColor: 'foreground' },
} satisfies Record<string, { className: string; color: ColorName; linkColor: ColorName }>;

function getAppearance(message: ChatMessage, isOnline: boolean): keyof typeof appearances {
  if (!message.isOwn) return 'incoming';
  if (message.status === 'refused') return 'refused';
  // Online, the acknowledgement takes milliseconds, and a change of colour would flicker.
  return message.status === 'waiting' && !isOnline ? 'queued' : 'outgoing';
}

interface MessageBubbleProps {
  message: ChatMessage;
  otherUser: User;
  isLastInGroup: boolean;
  hasReceipt: boolean;
  isOnline: boolean;
}

export const MessageBubble = memo(function MessageBubble({
  message,
  otherUser,
  isLastInGroup,
  hasReceipt,
  isOnline,
}: MessageBubbleProps): JSX.Element {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const openSheet = useOpenSheet();
  const { body, clientId, isOwn } = message;
  const appearance = getAppearance(message, isOnline);
  const { className, color, linkColor } = appearances[appearance];
  const senderName = isOwn ? t('common.you') : otherUser.displayName;

  function openMenu(): void {
    openSheet(<MessageMenuSheet message={message} otherUser={otherUser} />);
  }

  return (
    <View
      className={clsx(
        'gap-1',
        isOwn ? 'items-end' : 'items-start',
        isLastInGroup ? 'pb-2.5' : 'pb-1',
      )}
    >
      <BubblePressable
        testID="message"
        label={t('chat.message.label', { name: senderName, body })}
        onOpenMenu={openMenu}
        className={clsx(
          'max-w-[80%] overflow-hidden rounded-t-[20px]',
          isLastInGroup && !isOwn ? 'rounded-bl-md' : 'rounded-bl-[20px]',
          isLastInGroup && isOwn ? 'rounded-br-md' : 'rounded-br-[20px]',
          className,
        )}
      >
        {appearance === 'outgoing' && <GradientFill />}
        <LinkedText text={body} color={color} linkColor={linkColor} onLongPress={openMenu} />
      </BubblePressable>
      {isLastInGroup && <MessageCaption message={message} hasReceipt={hasReceipt} />}
      {appearance === 'refused' && (
        <View className="flex-row flex-wrap justify-end gap-2 py-1">
          <Chip icon="copy" label={t('common.copy')} onPress={() => copyText(body)} />
          <Chip
            icon="trash-2"
            label={t('common.delete')}
            onPress={() => dispatch(dismissRefusedMessage({ userId: otherUser.id, clientId }))}
          />
        </View>
      )}
    </View>
  );
});
