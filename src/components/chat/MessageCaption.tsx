import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError } from '@/i18n/describeErrors';
import { formatTime } from '@/i18n/formatDates';
import type { ChatMessage } from '@/store';

import { StatusCaption } from './StatusCaption';

interface MessageCaptionProps {
  message: ChatMessage;
  hasReceipt: boolean;
}

export function MessageCaption({ message, hasReceipt }: MessageCaptionProps): JSX.Element {
  const { t } = useTranslation();
  const { status, errorCode, createdAt } = message;

  if (status === 'waiting') {
    return <StatusCaption icon="clock" text={t('chat.message.waiting')} />;
  }
  if (status === 'refused') {
    const reason = describeError({ code: errorCode ?? 'unexpected_error' });
    return (
      <StatusCaption
        icon="alert-circle"
        color="danger"
        text={t('chat.message.refused', { reason })}
      />
    );
  }
  const time = formatTime(createdAt);
  return <StatusCaption text={hasReceipt ? t(`chat.message.${status}`, { time }) : time} />;
}
