import { clsx } from 'clsx';
import type { JSX, ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/theme/tokens';

import { AppText } from './AppText';

interface SectionLabelProps {
  label: string;
  color?: ColorName;
  trailing?: ReactNode;
  className?: string;
}

/** The caption above a card or a form control. */
export function SectionLabel({
  label,
  color,
  trailing,
  className,
}: SectionLabelProps): JSX.Element {
  return (
    <View className={clsx('flex-row items-center justify-between gap-3 px-1 pb-1.5', className)}>
      <AppText role="heading" variant="secondary" weight="medium" color={color} className="shrink">
        {label}
      </AppText>
      {trailing}
    </View>
  );
}
