import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuSheet } from '@/components/common/MenuSheet';
import { useOpenSheet } from '@/components/common/sheetContext';
import { ReportSheet } from '@/components/moderation/ReportSheet';
import type { User } from '@/services/api/types';
import type { ChatMessage } from '@/store';

import { createTextMenuItems } from './textActions';

interface MessageMenuSheetProps {
  message: ChatMessage;
  otherUser: User;
}

export function MessageMenuSheet({ message, otherUser }: MessageMenuSheetProps): JSX.Element {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const { id, body, isOwn } = message;

  return (
    <MenuSheet
      title={
        isOwn
          ? t('chat.message.ownMenuTitle')
          : t('chat.message.menuTitle', { name: otherUser.displayName })
      }
      items={[
        ...createTextMenuItems(body),
        !isOwn &&
          id !== null && {
            icon: 'flag',
            label: t('moderation.report.action'),
            isDestructive: true,
            onPress: () => openSheet(<ReportSheet targetType="message" targetId={id} />),
          },
      ]}
    />
  );
}
