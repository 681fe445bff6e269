import { useId, type JSX } from 'react';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { useColors } from '@/theme/useColors';

/** Ends at the middle of the profile's avatar. */
const HEIGHT_BELOW_STATUS_BAR = 116;

/** Fades out as the profile scrolls over it. */
export function ProfileBackdrop({
  scrollOffset,
}: {
  scrollOffset?: SharedValue<number>;
}): JSX.Element {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const gradientId = useId();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset?.get() ?? 0, [0, HEIGHT_BELOW_STATUS_BAR], [1, 0], 'clamp'),
  }));

  return (
    <Animated.View
      aria-hidden
      style={[{ position: 'absolute', top: 0, left: 0, right: 0 }, fadeStyle]}
    >
      <Svg
        width="100%"
        height={insets.top + HEIGHT_BELOW_STATUS_BAR}
        viewBox="0 0 390 168"
        preserveAspectRatio="none"
      >
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={colors['backdrop-start']} />
            <Stop offset="1" stopColor={colors['backdrop-end']} />
          </LinearGradient>
        </Defs>
        <Path d="M0 0H390V134A195 34 0 0 1 0 134Z" fill={`url(#${gradientId})`} />
      </Svg>
    </Animated.View>
  );
}
