import { clsx } from 'clsx';
import type { JSX } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { tones, type Tone } from './tones';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  /** `small` is the square tile of a row; `large` is the circle above a sheet's title. */
  size?: 'small' | 'large';
}

export function IconTile({ icon, tone = 'primary', size = 'small' }: IconTileProps): JSX.Element {
  const { className, color } = tones[tone];
  const isLarge = size === 'large';
  return (
    <View
      className={clsx(
        'items-center justify-center',
        isLarge ? 'h-[52px] w-[52px] rounded-full' : 'h-8 w-8 rounded-[10px]',
        className,
      )}
    >
      <Icon name={icon} size={isLarge ? 24 : 16} color={color} />
    </View>
  );
}
