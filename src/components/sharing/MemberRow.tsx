import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { IconButton } from '@/components/common/IconButton';
import { Pill } from '@/components/common/Pill';
import { useOpenSheet } from '@/components/common/sheetContext';
import { UserRow } from '@/components/common/UserRow';
import { formatHandle } from '@/components/people/formatHandle';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import type { Member } from '@/services/api/types';
import { removeMember, selectCurrentUserId, useAppDispatch, useAppSelector } from '@/store';

interface MemberRowProps {
  listId: string;
  member: Member;
  canRemove: boolean;
}

export function MemberRow({ listId, member, canRemove }: MemberRowProps): JSX.Element {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const openSheet = useOpenSheet();
  const isCurrentUser = useAppSelector(selectCurrentUserId) === member.id;
  const name = member.displayName;
  const handle = formatHandle(member);
  const isOwner = member.role === 'owner';

  function confirmRemoval(): void {
    openSheet(
      <ConfirmSheet
        icon="user-minus"
        title={t('tasks.sharing.removeTitle', { name })}
        message={t('tasks.sharing.removeMessage')}
        confirmLabel={t('tasks.sharing.remove')}
        isDestructive
        onConfirm={() => dispatch(removeMember(listId, member))}
      />,
    );
  }

  function renderTrailing(): JSX.Element | null {
    if (isOwner) return <Pill label={t('tasks.sharing.owner')} tone="primary" />;
    if (!canRemove) return null;
    return (
      <View className="-mr-2.5">
        <IconButton
          icon="user-minus"
          variant="plain"
          label={t('tasks.sharing.removeLabel', { name })}
          onPress={confirmRemoval}
        />
      </View>
    );
  }

  return (
    <UserRow
      user={member}
      title={isCurrentUser ? t('tasks.sharing.you', { name }) : name}
      subtitle={isOwner ? handle : t('tasks.sharing.editorCaption', { handle })}
      trailing={renderTrailing()}
      onPress={() => navigation.push('Profile', { userId: member.id })}
      className="px-5"
    />
  );
}
