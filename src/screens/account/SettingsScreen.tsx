import Constants from 'expo-constants';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { AccountSettings } from '@/components/account/AccountSettings';
import { NotificationSettings } from '@/components/account/NotificationSettings';
import { OperatorLinkSettings } from '@/components/account/OperatorLinkSettings';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { UserRow } from '@/components/common/UserRow';
import { useContentPadding } from '@/hooks/useContentPadding';
import type { RootScreenProps } from '@/navigation/routes';
import { selectCurrentUser, useAppSelector } from '@/store';

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>): JSX.Element {
  const { t } = useTranslation();
  const contentPadding = useContentPadding();
  const user = useAppSelector(selectCurrentUser);

  return (
    <Screen>
      <ScreenHeader title={t('account.settings.title')} />
      <ScrollView contentContainerStyle={{ ...contentPadding, gap: 16 }}>
        {user && (
          <Card>
            <UserRow
              user={user}
              subtitle={t('account.profile.editTitle')}
              hasChevron
              onPress={() => navigation.navigate('EditProfile')}
            />
          </Card>
        )}
        <NotificationSettings />
        <AccountSettings />
        <OperatorLinkSettings />
        <AppText variant="caption" className="text-center">
          {t('account.settings.version', { version: Constants.expoConfig?.version ?? '' })}
        </AppText>
      </ScrollView>
    </Screen>
  );
}
