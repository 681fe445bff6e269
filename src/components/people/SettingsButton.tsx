import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/common/IconButton';
import { useRootNavigation } from '@/hooks/useRootNavigation';

export function SettingsButton(): JSX.Element {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <IconButton
      icon="settings"
      label={t('people.profile.settings')}
      onPress={() => navigation.navigate('Settings')}
    />
  );
}
