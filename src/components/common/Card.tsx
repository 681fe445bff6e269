import { clsx } from 'clsx';
import type { JSX } from 'react';
import { View, type ViewProps } from 'react-native';

import { shadows } from '@/theme/tokens';

export function Card({ className, style, ...viewProps }: ViewProps): JSX.Element {
  return (
    <View
      className={clsx('rounded-2xl bg-surface', className)}
      style={[shadows.card, style]}
      {...viewProps}
    />
  );
}
