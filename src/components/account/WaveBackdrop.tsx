import type { JSX } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { useColors } from '@/theme/useColors';

function Wave({ id, path }: { id: string; path: string }): JSX.Element {
  const colors = useColors();
  return (
    <Svg width="100%" height="18%" viewBox="0 0 390 150" preserveAspectRatio="none">
      <Defs>
        <LinearGradient id={id} x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor={colors['backdrop-start']} />
          <Stop offset="1" stopColor={colors['backdrop-end']} />
        </LinearGradient>
      </Defs>
      <Path d={path} fill={`url(#${id})`} />
    </Svg>
  );
}

export function WaveBackdrop(): JSX.Element {
  return (
    <View aria-hidden className="absolute inset-0 justify-between">
      <Wave id="topWave" path="M0 0H390V70C350 116 300 116 240 110C160 102 80 98 0 150Z" />
      <Wave id="bottomWave" path="M0 95C70 45 140 56 210 60C280 64 340 48 390 6V150H0Z" />
    </View>
  );
}
