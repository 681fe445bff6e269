import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { useSheetList } from '@/components/tasks/useSheetList';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { deleteDoneTasks, deleteList, leaveList, uncheckAllTasks, useAppDispatch } from '@/store';

export type ListAction = 'uncheckAll' | 'deleteDone' | 'leave' | 'delete';

interface ListConfirmSheetProps {
  listId: string;
  action: ListAction;
}

/** Asks before an action on the whole list. Its counts follow other members' edits. */
export function ListConfirmSheet({ listId, action }: ListConfirmSheetProps): JSX.Element | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const list = useSheetList(listId);
  if (!list) return null;

  switch (action) {
    case 'uncheckAll':
      return (
        <ConfirmSheet
          icon="rotate-ccw"
          title={t('tasks.confirm.uncheckAll.title', { count: list.doneCount })}
          message={t('tasks.confirm.uncheckAll.message')}
          confirmLabel={t('tasks.menu.uncheckAll')}
          onConfirm={() => dispatch(uncheckAllTasks(listId))}
        />
      );
    case 'deleteDone':
      return (
        <ConfirmSheet
          icon="trash-2"
          title={t('tasks.confirm.deleteDone.title', { count: list.doneCount })}
          message={t('tasks.confirm.deleteDone.message')}
          confirmLabel={t('common.delete')}
          isDestructive
          onConfirm={() => dispatch(deleteDoneTasks(listId))}
        />
      );
    case 'leave':
      return (
        <ConfirmSheet
          icon="log-out"
          title={t('tasks.confirm.leave.title', { title: list.title })}
          message={t('tasks.confirm.leave.message')}
          confirmLabel={t('tasks.confirm.leave.action')}
          isDestructive
          onConfirm={() => {
            navigation.goBack();
            dispatch(leaveList(listId));
          }}
        />
      );
    case 'delete':
      return (
        <ConfirmSheet
          icon="trash-2"
          title={t('tasks.confirm.delete.title', { title: list.title })}
          message={t('tasks.confirm.delete.message', { count: list.memberCount - 1 })}
          confirmLabel={t('tasks.confirm.delete.action')}
          isDestructive
          onConfirm={() => {
            navigation.goBack();
            dispatch(deleteList(listId));
          }}
        />
      );
  }
}
