import type { JSX } from 'react';
import Svg, { Polygon } from 'react-native-svg';

import { useColors } from '@/theme/useColors';

const STAR_POINTS =
  '12,2.5 15,8.6 21.6,9.5 16.8,14.2 17.9,20.8 12,17.7 6.1,20.8 7.2,14.2 2.4,9.5 9,8.6';

interface StarIconProps {
  isFilled: boolean;
  size?: number;
}

/** Decorative. The icon font has no filled star. */
export function StarIcon({ isFilled, size = 21 }: StarIconProps): JSX.Element {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Polygon
        points={STAR_POINTS}
        fill={isFilled ? colors.star : 'none'}
        stroke={isFilled ? colors.star : colors.secondary}
        strokeWidth={2}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
