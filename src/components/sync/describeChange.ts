import type { IconName } from '@/components/common/Icon';
import { t } from '@/i18n';
import { formatFullDate } from '@/i18n/formatDates';
import type { Mutation, MutationType } from '@/store';

export const changeIcons: Record<MutationType, IconName> = {
  addMember: 'user-plus',
  createComment: 'message-square',
  createList: 'plus-square',
  createTasks: 'plus',
  deleteComment: 'trash-2',
  deleteList: 'trash-2',
  deleteTask: 'trash-2',
  deleteTasks: 'trash-2',
  leaveList: 'log-out',
  markConversationRead: 'message-circle',
  moveTask: 'move',
  removeFollower: 'user-minus',
  removeMember: 'user-minus',
  sendMessage: 'send',
  setFavorite: 'star',
  setFollowing: 'users',
  setReaction: 'thumbs-up',
  uncheckTasks: 'rotate-ccw',
  updateList: 'edit-3',
  updateTask: 'check-circle',
};

/** A queued write in the user's words. */
export function describeChange({ type, args, subject }: Mutation): string {
  switch (type) {
    case 'createTasks':
      return t('sync.changes.createTasks', { subject, count: args.tasks.length });
    case 'deleteTasks':
    case 'uncheckTasks':
      return t(`sync.changes.${type}`, { subject, count: args.taskIds.length });
    case 'setFavorite':
      return t(args.isFavorite ? 'sync.changes.favorite' : 'sync.changes.unfavorite', { subject });
    case 'setFollowing':
      return t(args.isFollowing ? 'sync.changes.follow' : 'sync.changes.unfollow', { subject });
    case 'setReaction':
      if (args.value === null) return t('sync.changes.removeThumb', { subject });
      return t(args.value > 0 ? 'sync.changes.thumbUp' : 'sync.changes.thumbDown', { subject });
    case 'updateList': {
      const { deadline } = args.changes;
      if (!deadline) return t('sync.changes.updateList', { subject });
      return t('sync.changes.setDeadline', { subject, date: formatFullDate(deadline) });
    }
    case 'updateTask': {
      const { done } = args.changes;
      if (done === undefined) return t('sync.changes.updateTask', { subject });
      return t(done ? 'sync.changes.checkTask' : 'sync.changes.uncheckTask', { subject });
    }
    default:
      return t(`sync.changes.${type}`, { subject });
  }
}
