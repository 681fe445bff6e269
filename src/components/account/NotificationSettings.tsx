import { Fragment, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/CardRow';
import type { IconName } from '@/components/common/Icon';
import { MenuRow } from '@/components/common/MenuRow';
import { SectionLabel } from '@/components/common/SectionLabel';
import { Skeleton } from '@/components/common/Skeleton';
import { showToast } from '@/components/common/toast';
import { Toggle } from '@/components/common/Toggle';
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
              <Toggle
                label={t(`account.settings.prefs.${name}`)}
                isOn={prefs[name]}
                isDisabled={isDisabled}
                onChange={(isOn) => handleChange({ [name]: isOn })}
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
