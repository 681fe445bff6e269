import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusView } from '@/components/common/StatusView';
import { useRootNavigation } from '@/hooks/useRootNavigation';

export function UserUnavailableView(): JSX.Element {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <StatusView
      icon="user-x"
      title={t('people.profile.unavailableTitle')}
      message={t('people.profile.unavailableMessage')}
      action={{ label: t('common.goBack'), onPress: () => navigation.goBack() }}
    />
  );
}
