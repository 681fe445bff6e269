import { clsx } from 'clsx';
import type { JSX, ReactNode } from 'react';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { tones, type Tone } from './tones';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  trailingIcon?: IconName;
  /** An avatar in place of `icon`. */
  leading?: ReactNode;
  /** Set on a chip that is one of several choices. */
  isSelected?: boolean;
  tone?: Tone;
  size?: 'regular' | 'small';
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  icon,
  trailingIcon,
  leading,
  isSelected,
  tone = isSelected ? 'primary' : 'neutral',
  size = 'regular',
  accessibilityLabel = label,
}: ChipProps): JSX.Element {
  const { className, color } = tones[tone];
  const isSmall = size === 'small';
  const iconSize = isSmall ? 12 : 15;

  return (
    <PressableScale
      onPress={onPress}
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      hitSlop={{ top: isSmall ? 10 : 5, bottom: isSmall ? 10 : 5, left: 3, right: 3 }}
      containerClassName="max-w-full"
      className={clsx(
        'flex-row items-center gap-1.5 rounded-full py-1',
        isSmall ? 'min-h-6 pr-2.5' : 'min-h-[34px] pr-3.5',
        leading ? 'pl-1' : isSmall ? 'pl-2.5' : 'pl-3.5',
        className,
      )}
    >
      {leading}
      {icon && <Icon name={icon} size={iconSize} color={color} />}
      <AppText
        variant={isSmall ? 'caption' : 'secondary'}
        weight="semibold"
        color={color}
        numberOfLines={1}
        className="shrink"
      >
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={iconSize} color={color} />}
    </PressableScale>
  );
}
