import type { JSX, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { TextButton } from '@/components/common/TextButton';
import { selectIsOnline, useAppSelector } from '@/store';
import { useColors } from '@/theme/useColors';

import { StatusCaption } from './StatusCaption';

/** The page before a thread's oldest loaded item. */
export interface OlderPage {
  exists: boolean;
  isLoading: boolean;
  hasFailed: boolean;
  /** May be called while `isLoading`. */
  load: () => void;
}

/** The top of a thread. It has one height in every state, so the rows below it never move. */
export function OlderPageControl({ olderPage }: { olderPage: OlderPage }): JSX.Element {
  const { t } = useTranslation();
  const colors = useColors();
  const isOnline = useAppSelector(selectIsOnline);

  function renderContent(): ReactNode {
    if (!olderPage.exists) return null;
    if (!isOnline) return <StatusCaption icon="cloud-off" text={t('chat.history.offline')} />;
    if (olderPage.isLoading) {
      return <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />;
    }
    const label = t(olderPage.hasFailed ? 'chat.history.retry' : 'chat.history.load');
    return <TextButton label={label} onPress={() => olderPage.load()} />;
  }

  return <View className="min-h-11 items-center justify-center">{renderContent()}</View>;
}
