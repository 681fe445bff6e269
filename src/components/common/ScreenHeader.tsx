import { useNavigation } from '@react-navigation/native';
import type { JSX, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  /** Left-aligned content in place of the centred title. */
  children?: ReactNode;
  actions?: ReactNode;
  /** `close` suits a form that slides up. */
  backVariant?: 'back' | 'close';
}

/** The header of a pushed screen. */
export function ScreenHeader({
  title,
  subtitle,
  children,
  actions,
  backVariant = 'back',
}: ScreenHeaderProps): JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sideClassName = title === undefined ? '' : 'min-w-[72px]';

  return (
    <View className="min-h-14 flex-row items-center gap-2 px-3.5 py-1.5">
      <View className={sideClassName}>
        <IconButton
          icon={backVariant === 'back' ? 'chevron-left' : 'x'}
          label={t(`common.${backVariant}`)}
          onPress={() => navigation.goBack()}
        />
      </View>
      <View className="flex-1">
        {children}
        {title !== undefined && (
          <AppText
            role="heading"
            variant="cardTitle"
            weight="semibold"
            numberOfLines={1}
            className="text-center"
          >
            {title}
          </AppText>
        )}
        {subtitle !== undefined && (
          <AppText variant="caption" numberOfLines={1} className="text-center">
            {subtitle}
          </AppText>
        )}
      </View>
      <View className={sideClassName}>
        <View className="flex-row items-center justify-end gap-1">{actions}</View>
      </View>
    </View>
  );
}
