import { StackActions } from '@react-navigation/native';

import { useRootNavigation } from '@/hooks/useRootNavigation';
import { markMovedTasks, useAppDispatch, useMarkNotificationsReadMutation } from '@/store';

import { isTargetFocused, type NotificationLink } from './notificationLink';

export function useOpenNotification(): (link: NotificationLink) => void {
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const [markRead] = useMarkNotificationsReadMutation();

  return (link) => {
    // A failure only leaves the row unread, so it does not interrupt the user.
    if (link.unreadIds.length > 0) void markRead({ ids: link.unreadIds });
    if (link.movedTasks) dispatch(markMovedTasks(link.movedTasks));
    if (!isTargetFocused(link, navigation.getState())) {
      navigation.dispatch(StackActions.push(link.target.name, link.target.params));
    }
  };
}
