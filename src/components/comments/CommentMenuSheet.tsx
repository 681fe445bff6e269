import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { createTextMenuItems } from '@/components/chat/textActions';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { MenuSheet } from '@/components/common/MenuSheet';
import { useOpenSheet } from '@/components/common/sheetContext';
import { ReportSheet } from '@/components/moderation/ReportSheet';
import type { Comment } from '@/services/api/types';
import { deleteComment, useAppDispatch } from '@/store';

interface CommentMenuSheetProps {
  comment: Comment;
  isOwn: boolean;
}

export function CommentMenuSheet({ comment, isOwn }: CommentMenuSheetProps): JSX.Element {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const openSheet = useOpenSheet();

  function confirmDeletion(): void {
    openSheet(
      <ConfirmSheet
        icon="trash-2"
        title={t('comments.delete.title')}
        message={t('comments.delete.message')}
        confirmLabel={t('comments.delete.confirm')}
        isDestructive
        onConfirm={() => dispatch(deleteComment(comment))}
      />,
    );
  }

  return (
    <MenuSheet
      title={
        isOwn
          ? t('comments.ownMenuTitle')
          : t('comments.menuTitle', { name: comment.author.displayName })
      }
      items={[
        ...createTextMenuItems(comment.body),
        isOwn && {
          icon: 'trash-2',
          label: t('common.delete'),
          isDestructive: true,
          onPress: confirmDeletion,
        },
        !isOwn && {
          icon: 'flag',
          label: t('moderation.report.action'),
          isDestructive: true,
          onPress: () => openSheet(<ReportSheet targetType="comment" targetId={comment.id} />),
        },
      ]}
    />
  );
}
