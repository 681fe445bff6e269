import { Fragment, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { Switch, View } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/CardRow';
import type { IconName } from '@/components/common/Icon';
import { MenuRow } from '@/components/common/MenuRow';
import { SectionLabel } from '@/components/common/SectionLabel';
import { Skeleton } from '@/components/common/Skeleton';
import { showToast } from '@/components/common/toast';
import { useServices } from '@/hooks/useServices';
import { describeError } from '@/i18n/describeErrors';
import type { ApiFailure } from '@/services/api/errors';
import type { NotificationPrefs } from '@/services/api/types';
import {
  requestNotificationPermission,
  selectIsOnline,
  selectNotificationPermission,
  useAppDispatch,
  useAppSelector,
  useGetNotificationPrefsQuery,
  useQueryStatus,
  useUpdateNotificationPrefsMutation,
} from '@/store';
import { useColors } from '@/theme/useColors';

const prefRows: { name: keyof NotificationPrefs; icon: IconName }[] = [
  { name: 'share', icon: 'user-plus' },
  { name: 'comment', icon: 'message-square' },
  { name: 'dueChange', icon: 'calendar' },
  { name: 'follow', icon: 'users' },
  { name: 'reaction', icon: 'thumbs-up' },
  { name: 'chat', icon: 'message-circle' },
];

function PermissionHint(): JSX.Element | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { deviceNotifications } = useServices();
  const permission = useAppSelector(selectNotificationPermission);

  if (permission === 'granted') return null;
  if (permission === 'undetermined') {
    return (
      <Banner
        icon="bell"
        tone="primary"
        message={t('account.settings.allowNotifications')}
        trailingIcon="chevron-right"
        onPress={() => void dispatch(requestNotificationPermission())}
      />
    );
  }
  return (
    <Banner
      icon="bell-off"
      message={t('account.settings.enableInSystemSettings')}
      trailingIcon="external-link"
      onPress={() => void deviceNotifications.openSystemSettings()}
    />
  );
}

function PrefSwitches({
  prefs,
  isDisabled,
}: {
  prefs: NotificationPrefs;
  isDisabled: boolean;
}): JSX.Element {
  const { t } = useTranslation();
  const colors = useColors();
  const [updatePrefs] = useUpdateNotificationPrefsMutation();

  function handleChange(changes: Partial<NotificationPrefs>): void {
    updatePrefs(changes)
      .unwrap()
      .catch((failure: ApiFailure) =>
        showToast({ message: describeError(failure), tone: 'error' }),
      );
  }

  return (
    <Card>
      {prefRows.map(({ name, icon }, index) => (
        <Fragment key={name}>
          {index > 0 && <Divider />}
          <MenuRow
            icon={icon}
            label={t(`account.settings.prefs.${name}`)}
            trailing={
              <Switch
                aria-label={t(`account.settings.prefs.${name}`)}
                value={prefs[name]}
                disabled={isDisabled}
                onValueChange={(isOn) => handleChange({ [name]: isOn })}
                trackColor={{ true: colors.accent, false: colors.border }}
                thumbColor={colors.white}
                ios_backgroundColor={colors.border}
              />
            }
          />
        </Fragment>
      ))}
    </Card>
  );
}

export function NotificationSettings(): JSX.Element {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const query = useGetNotificationPrefsQuery();
  const status = useQueryStatus(query);

  return (
    <View>
      <SectionLabel label={t('account.settings.notifications')} />
      <View className="gap-3">
        <PermissionHint />
        {!isOnline && (
          <Banner icon="cloud-off" tone="neutral" message={t('account.settings.prefsOffline')} />
        )}
        {status === 'loading' && <Skeleton variant="rows" count={5} />}
        {status === 'error' && (
          <Banner
            icon="alert-circle"
            tone="danger"
            message={t('account.settings.prefsError')}
            onPress={query.refetch}
          />
        )}
        {query.data && <PrefSwitches prefs={query.data} isDisabled={!isOnline} />}
      </View>
    </View>
  );
}
