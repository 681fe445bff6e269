import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { IconButton } from '@/components/common/IconButton';
import { MenuSheet } from '@/components/common/MenuSheet';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { useOpenSheet } from '@/components/common/sheetContext';
import { BlockSheet } from '@/components/moderation/BlockSheet';
import { ReportSheet } from '@/components/moderation/ReportSheet';
import { formatHandle } from '@/components/people/formatHandle';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import type { User } from '@/services/api/types';

interface ChatThreadHeaderProps {
  user: User;
  isBlocked: boolean;
}

export function ChatThreadHeader({ user, isBlocked }: ChatThreadHeaderProps): JSX.Element {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const openSheet = useOpenSheet();

  function openProfile(): void {
    navigation.push('Profile', { userId: user.id });
  }

  function openMenu(): void {
    openSheet(
      <MenuSheet
        title={user.displayName}
        items={[
          { icon: 'user', label: t('chat.thread.viewProfile'), onPress: openProfile },
          !isBlocked && {
            icon: 'slash',
            label: t('moderation.block.action'),
            isDestructive: true,
            onPress: () => openSheet(<BlockSheet user={user} />),
          },
          {
            icon: 'flag',
            label: t('moderation.report.action'),
            isDestructive: true,
            onPress: () => openSheet(<ReportSheet targetType="user" targetId={user.id} />),
          },
        ]}
      />,
    );
  }

  return (
    <ScreenHeader
      actions={
        <IconButton icon="more-horizontal" label={t('common.moreOptions')} onPress={openMenu} />
      }
    >
      <Pressable
        role="button"
        aria-label={t('people.openProfile', { name: user.displayName })}
        onPress={openProfile}
        className="min-h-11 flex-row items-center gap-3 active:opacity-60"
      >
        <Avatar user={user} size={38} />
        <View className="flex-1">
          <AppText weight="semibold" numberOfLines={1}>
            {user.displayName}
          </AppText>
          <AppText variant="caption" numberOfLines={1}>
            {formatHandle(user)}
          </AppText>
        </View>
      </Pressable>
    </ScreenHeader>
  );
}
