import { useMemo, type JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { CardRow } from '@/components/common/CardRow';
import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { SectionLabel } from '@/components/common/SectionLabel';
import { StatusView } from '@/components/common/StatusView';
import { TabHeader } from '@/components/common/TabHeader';
import { TextButton } from '@/components/common/TextButton';
import { showToast } from '@/components/common/toast';
import { createNotificationLink } from '@/components/notifications/notificationLink';
import { NotificationRow } from '@/components/notifications/NotificationRow';
import { useOpenNotification } from '@/components/notifications/useOpenNotification';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { describeError } from '@/i18n/describeErrors';
import { formatPastDate } from '@/i18n/formatDates';
import type { Notification } from '@/services/api/types';
import {
  selectToday,
  selectUnreadNotificationCount,
  useAppSelector,
  useMarkNotificationsReadMutation,
  useNotificationFeed,
} from '@/store';
import type { CalendarDate } from '@/utils/dates';
import { groupNotifications, type NotificationGroup } from '@/utils/notificationGroups';

type Row =
  | { kind: 'day'; date: CalendarDate }
  | {
      kind: 'group';
      date: CalendarDate;
      group: NotificationGroup;
      isFirst: boolean;
      isLast: boolean;
    };

function buildRows(notifications: readonly Notification[]): Row[] {
  return groupNotifications(notifications).flatMap(({ date, groups }): Row[] => [
    { kind: 'day', date },
    ...groups.map((group, index): Row => ({
      kind: 'group',
      date,
      group,
      isFirst: index === 0,
      isLast: index === groups.length - 1,
    })),
  ]);
}

export function NotificationsScreen(): JSX.Element {
  const { t } = useTranslation();
  const feed = useNotificationFeed();
  const unreadCount = useAppSelector(selectUnreadNotificationCount);
  const today = useAppSelector(selectToday);
  const nowMs = useCurrentTime();
  const openNotification = useOpenNotification();
  const [markRead] = useMarkNotificationsReadMutation();
  const rows = useMemo(() => feed.items && buildRows(feed.items), [feed.items]);
  // No event announces that a notification has gone with its deleted comment or list.
  useRefetchOnFocus(feed.refetch);

  async function markAllRead(): Promise<void> {
    const { error } = await markRead({});
    if (error) showToast({ tone: 'error', message: describeError(error) });
  }

  function renderRow({ item: row, index }: { item: Row; index: number }): JSX.Element {
    if (row.kind === 'day') {
      const label = formatPastDate(row.date, today);
      return <SectionLabel label={label} className={index === 0 ? 'pt-0' : 'pt-5'} />;
    }
    return (
      <CardRow isFirst={row.isFirst} isLast={row.isLast}>
        <NotificationRow
          group={row.group}
          date={row.date}
          today={today}
          nowMs={nowMs}
          onPress={() => openNotification(createNotificationLink(row.group))}
        />
      </CardRow>
    );
  }

  return (
    <Screen>
      <TabHeader
        title={t('notifications.title')}
        actions={
          unreadCount > 0 && (
            <TextButton label={t('notifications.markAllRead')} onPress={markAllRead} />
          )
        }
      />
      <SyncBanner />
      <PagedList
        query={feed}
        items={rows}
        keyExtractor={(row) => (row.kind === 'day' ? row.date : row.group[0].id)}
        getItemType={(row) => row.kind}
        renderItem={renderRow}
        skeleton="rows"
        emptyView={
          <StatusView
            icon="bell"
            title={t('notifications.emptyTitle')}
            message={t('notifications.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
