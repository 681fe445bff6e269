import type { User } from '@/services/api/types';
import type { NotificationPermission } from '@/services/types';
import type { CalendarDate } from '@/utils/dates';

import type { RootState } from '../types';

export type SessionStatus = 'restoring' | 'signedOut' | 'needsProfile' | 'signedIn';

export function selectSessionStatus({ session }: RootState): SessionStatus {
  if (session.isRestoring) return 'restoring';
  if (!session.user) return 'signedOut';
  return session.user.handle === null ? 'needsProfile' : 'signedIn';
}

export const selectCurrentUser = (state: RootState): User | null => state.session.user;

export const selectCurrentUserId = (state: RootState): string | null =>
  state.session.user?.id ?? null;

export const selectToken = (state: RootState): string | null => state.session.token;

export const selectUnreadNotificationCount = (state: RootState): number =>
  state.session.unreadNotificationCount;

export const selectIsOnline = (state: RootState): boolean => state.device.isOnline;

export const selectIsForeground = (state: RootState): boolean => state.device.isForeground;

export const selectToday = (state: RootState): CalendarDate => state.device.today;

export const selectNotificationPermission = (state: RootState): NotificationPermission =>
  state.device.notificationPermission;
