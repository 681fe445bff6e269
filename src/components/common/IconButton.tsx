import { clsx } from 'clsx';
import type { JSX } from 'react';

import { shadows } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { PressableScale, type PressableScaleProps } from './PressableScale';

interface IconButtonProps extends Pick<PressableScaleProps, 'disabled' | 'aria-selected'> {
  /** A Feather icon's name, or custom artwork. */
  icon: IconName | JSX.Element;
  label: string;
  onPress: () => void;
  /** `raised` is the round header button; `plain` is for rows and cards. */
  variant?: 'raised' | 'plain';
}

export function IconButton({
  icon,
  label,
  variant = 'raised',
  ...pressableProps
}: IconButtonProps): JSX.Element {
  const isRaised = variant === 'raised';
  return (
    <PressableScale
      aria-label={label}
      containerClassName="h-11 w-11 items-center justify-center active:opacity-70"
      className={clsx(
        'h-10 w-10 items-center justify-center rounded-full',
        isRaised && 'bg-surface',
      )}
      style={isRaised && shadows.card}
      {...pressableProps}
    >
      {typeof icon === 'string' ? (
        <Icon name={icon} color={isRaised ? 'foreground' : 'secondary'} />
      ) : (
        icon
      )}
    </PressableScale>
  );
}
