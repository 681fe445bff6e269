import type { JSX } from 'react';
import { View } from 'react-native';

import { gradients } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { GradientFill } from './GradientFill';

interface ProgressBarProps {
  value: number;
  total: number;
}

/** Decorative: show the count beside it. Grows to fill a row. */
export function ProgressBar({ value, total }: ProgressBarProps): JSX.Element {
  const colors = useColors();
  const percentage = total === 0 ? 0 : (value / total) * 100;
  return (
    <View aria-hidden className="h-1.5 flex-1 rounded-full bg-muted">
      <View className="h-full overflow-hidden rounded-full" style={{ width: `${percentage}%` }}>
        <GradientFill colors={[colors['progress-start'], gradients.decorative[1]]} />
      </View>
    </View>
  );
}
