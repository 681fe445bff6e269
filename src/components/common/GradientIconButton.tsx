import { clsx } from 'clsx';
import type { JSX } from 'react';

import { gradients, shadows } from '@/theme/tokens';

import { GradientFill } from './GradientFill';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';

interface GradientIconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Floats over the bottom right corner of its parent. */
  isFloating?: boolean;
}

export function GradientIconButton({
  icon,
  label,
  onPress,
  isFloating = false,
}: GradientIconButtonProps): JSX.Element {
  return (
    <PressableScale
      aria-label={label}
      onPress={onPress}
      containerClassName={clsx(isFloating && 'absolute bottom-4 right-4')}
      className={clsx(
        'items-center justify-center overflow-hidden rounded-full',
        isFloating ? 'h-14 w-14' : 'h-12 w-12',
      )}
      style={isFloating && shadows.brand}
    >
      <GradientFill colors={gradients.decorative} />
      <Icon name={icon} size={isFloating ? 26 : 20} color="white" />
    </PressableScale>
  );
}
