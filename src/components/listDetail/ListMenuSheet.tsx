import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuSheet } from '@/components/common/MenuSheet';
import { useOpenSheet } from '@/components/common/sheetContext';
import { showToast } from '@/components/common/toast';
import { CopyListSheet } from '@/components/lists/CopyListSheet';
import { ReportSheet } from '@/components/moderation/ReportSheet';
import { ShareSheet } from '@/components/sharing/ShareSheet';
import { useSheetList } from '@/components/tasks/useSheetList';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useServices } from '@/hooks/useServices';
import { formatTaskText } from '@/utils/taskText';

import { ListConfirmSheet, type ListAction } from './ListConfirmSheet';
import { ReorderSheet } from './ReorderSheet';

export function ListMenuSheet({ listId }: { listId: string }): JSX.Element | null {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const openSheet = useOpenSheet();
  const { textSharing } = useServices();
  const list = useSheetList(listId);
  if (!list) return null;

  const isOwner = list.role === 'owner';
  const isMember = list.role !== null;
  const canChangeDoneTasks = isMember && list.doneCount > 0;
  const canReorder = isMember && list.taskCount - list.doneCount > 1;

  function confirmAction(action: ListAction): void {
    openSheet(<ListConfirmSheet listId={listId} action={action} />);
  }

  function sendText(text: string): void {
    textSharing
      .shareText(text)
      .catch(() => showToast({ tone: 'error', message: t('tasks.menu.sendFailed') }));
  }

  return (
    <MenuSheet
      title={list.title}
      items={[
        {
          icon: isOwner ? 'user-plus' : 'users',
          label: t(isOwner ? 'tasks.menu.share' : 'tasks.menu.members'),
          onPress: () => openSheet(<ShareSheet listId={listId} />),
        },
        isOwner && {
          icon: 'edit-2',
          label: t('tasks.menu.edit'),
          onPress: () => navigation.push('ListForm', { listId }),
        },
        {
          icon: 'message-square',
          label: t('tasks.menu.comments'),
          onPress: () => navigation.push('Comments', { listId }),
        },
        canReorder && {
          icon: 'menu',
          label: t('tasks.actions.reorder'),
          onPress: () => openSheet(<ReorderSheet listId={listId} />),
        },
        {
          icon: 'copy',
          label: t(isMember ? 'tasks.menu.duplicate' : 'tasks.menu.useList'),
          onPress: () => openSheet(<CopyListSheet listId={listId} />),
        },
        list.taskCount > 0 && {
          icon: 'send',
          label: t('tasks.menu.sendAsText'),
          onPress: () => sendText(formatTaskText(list.title, list.tasks)),
        },
        canChangeDoneTasks && {
          icon: 'rotate-ccw',
          label: t('tasks.menu.uncheckAll'),
          onPress: () => confirmAction('uncheckAll'),
        },
        canChangeDoneTasks && {
          icon: 'x-circle',
          label: t('tasks.menu.deleteDone'),
          onPress: () => confirmAction('deleteDone'),
        },
        !isOwner && {
          icon: 'flag',
          label: t('tasks.menu.report'),
          onPress: () => openSheet(<ReportSheet targetType="list" targetId={listId} />),
        },
        list.role === 'editor' && {
          icon: 'log-out',
          label: t('tasks.menu.leave'),
          isDestructive: true,
          onPress: () => confirmAction('leave'),
        },
        isOwner && {
          icon: 'trash-2',
          label: t('tasks.menu.delete'),
          isDestructive: true,
          onPress: () => confirmAction('delete'),
        },
      ]}
    />
  );
}
