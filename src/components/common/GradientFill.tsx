import { LinearGradient } from 'expo-linear-gradient';
import type { JSX } from 'react';
import { StyleSheet } from 'react-native';

import { gradients, type GradientColors } from '@/theme/tokens';

interface GradientFillProps {
  colors?: GradientColors;
}

/** Fills its parent, which clips it with `overflow-hidden`. Render it as the first child. */
export function GradientFill({ colors = gradients.brand }: GradientFillProps): JSX.Element {
  return (
    <LinearGradient
      colors={colors}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={StyleSheet.absoluteFill}
    />
  );
}
