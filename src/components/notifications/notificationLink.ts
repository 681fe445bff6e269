import type { NavigationState } from '@react-navigation/native';

import type { RootStackParamList } from '@/navigation/routes';
import type { Notification } from '@/services/api/types';
import {
  getDateChange,
  getEditedTaskIds,
  getUnreadIds,
  type NotificationGroup,
} from '@/utils/notificationGroups';

type TargetName = 'ListDetail' | 'Comments' | 'Profile' | 'ChatThread';

type Target = {
  [Name in TargetName]: { name: Name; params: RootStackParamList[Name] };
}[TargetName];

interface MovedTasks {
  listId: string;
  /** Null stands for every dated task. */
  taskIds: string[] | null;
  deltaDays: number | null;
}

/** What opening a notification does. Serializable, so that a device notification can carry it. */
export interface NotificationLink {
  target: Target;
  unreadIds: string[];
  movedTasks: MovedTasks | null;
}

function getTarget({ type, actor, targetType, targetId, payload }: Notification): Target {
  if (type === 'follow') return { name: 'Profile', params: { userId: actor.id } };
  if (type === 'chat') return { name: 'ChatThread', params: { userId: actor.id } };

  const listId = payload.listId ?? targetId;
  if (type === 'comment' || targetType === 'comment') {
    return { name: 'Comments', params: { listId } };
  }
  return { name: 'ListDetail', params: { listId, taskId: payload.taskId ?? undefined } };
}

function getMovedTasks(group: NotificationGroup): MovedTasks | null {
  const { type, targetId: listId, payload } = group[0];
  if (type !== 'due_change') return null;

  const taskIds = getEditedTaskIds(group);
  if (taskIds.length > 1) return { listId, taskIds, deltaDays: null };
  const { deltaDays } = getDateChange(group);
  if (taskIds.length === 1) return { listId, taskIds, deltaDays };
  // Setting or clearing a deadline moves no task.
  return deltaDays === null ? null : { listId, taskIds: payload.movedTaskIds, deltaDays };
}

export function createNotificationLink(group: NotificationGroup): NotificationLink {
  return {
    target: getTarget(group[0]),
    unreadIds: getUnreadIds(group),
    movedTasks: getMovedTasks(group),
  };
}

/** Whether the navigator's current route shows the link's list, comments, profile or chat. */
export function isTargetFocused(
  { target }: NotificationLink,
  { routes, index }: Pick<NavigationState, 'routes' | 'index'>,
): boolean {
  const route = routes[index];
  if (route?.name !== target.name) return false;
  const params: { listId?: string; userId?: string } = route.params ?? {};
  return 'listId' in target.params
    ? params.listId === target.params.listId
    : params.userId === target.params.userId;
}
