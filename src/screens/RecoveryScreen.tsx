import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type JSX } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Screen } from '@/components/common/Screen';
import { StatusView } from '@/components/common/StatusView';

/** Replaces the navigator after a render error. The store and its queue keep running. */
export function RecoveryScreen({ resetErrorBoundary }: FallbackProps): JSX.Element {
  const { t } = useTranslation();
  useEffect(() => hideSplashScreen(), []);

  return (
    <Screen>
      <ScrollView contentContainerClassName="grow justify-center">
        <StatusView
          icon="life-buoy"
          title={t('common.crash.title')}
          message={t('common.crash.message')}
          action={{ label: t('common.crash.action'), onPress: () => resetErrorBoundary() }}
        />
      </ScrollView>
    </Screen>
  );
}
