import { Feather, type FeatherIconName } from '@react-native-vector-icons/feather';
import type { JSX } from 'react';

import type { ColorName } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

export type IconName = FeatherIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the surrounding control or text carries the accessible name. */
export function Icon({ name, size = 20, color = 'foreground' }: IconProps): JSX.Element {
  const colors = useColors();
  return <Feather name={name} size={size} color={colors[color]} aria-hidden />;
}
