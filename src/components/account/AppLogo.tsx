import type { JSX } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { GradientFill } from '@/components/common/GradientFill';
import { gradients, shadows } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

export function AppLogo(): JSX.Element {
  const colors = useColors();
  return (
    <View aria-hidden className="h-20 w-20 overflow-hidden rounded-[22px]" style={shadows.brand}>
      <GradientFill colors={gradients.decorative} />
      <View>
        <Svg width={80} height={80}>
          <G
            fill="none"
            stroke={colors.white}
            strokeWidth={5.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          >
            <Path d="M17 42l9 9 20-23" opacity={0.5} />
            <Path d="M34 42l9 9 20-23" />
          </G>
        </Svg>
      </View>
    </View>
  );
}
