import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { CardRow } from '@/components/common/CardRow';
import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { StatusView } from '@/components/common/StatusView';
import { UserRow } from '@/components/common/UserRow';
import { useUnblock } from '@/components/moderation/useUnblock';
import { formatHandle } from '@/components/people/formatHandle';
import type { RootScreenProps } from '@/navigation/routes';
import { useBlockedUsers } from '@/store';

export function BlockedPeopleScreen({ navigation }: RootScreenProps<'BlockedPeople'>): JSX.Element {
  const { t } = useTranslation();
  const blockedUsers = useBlockedUsers();
  const { unblockUser, pendingUserId } = useUnblock();
  const userCount = blockedUsers.items?.length ?? 0;

  return (
    <Screen>
      <ScreenHeader title={t('moderation.blockedPeople.title')} />
      <PagedList
        query={blockedUsers}
        items={blockedUsers.items}
        keyExtractor={(user) => user.id}
        skeleton="rows"
        ListHeaderComponent={
          userCount > 0 ? (
            <AppText variant="secondary" className="px-1 pb-3">
              {t('moderation.blockedPeople.hint')}
            </AppText>
          ) : null
        }
        emptyView={
          <StatusView
            icon="shield"
            title={t('moderation.blockedPeople.emptyTitle')}
            message={t('moderation.blockedPeople.emptyMessage')}
          />
        }
        renderItem={({ item: user, index }) => (
          <CardRow isFirst={index === 0} isLast={index === userCount - 1}>
            <UserRow
              user={user}
              subtitle={formatHandle(user)}
              onPress={() => navigation.push('Profile', { userId: user.id })}
              trailing={
                <Button
                  label={t('moderation.unblock.action')}
                  accessibilityLabel={t('moderation.unblock.label', { name: user.displayName })}
                  variant="tinted"
                  size="small"
                  isLoading={pendingUserId === user.id}
                  onPress={() => unblockUser(user)}
                />
              }
            />
          </CardRow>
        )}
      />
    </Screen>
  );
}
