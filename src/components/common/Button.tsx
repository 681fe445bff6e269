import { clsx } from 'clsx';
import type { JSX, ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { shadows, type ColorName } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { AppText } from './AppText';
import { GradientFill } from './GradientFill';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';

const variants = {
  primary: { className: '', color: 'white' },
  tinted: { className: 'bg-primary-tint', color: 'primary' },
  outline: { className: 'border border-border bg-surface', color: 'foreground' },
  danger: { className: 'bg-danger-solid', color: 'white' },
  dangerTinted: { className: 'bg-danger-tint', color: 'danger' },
  plain: { className: '', color: 'secondary' },
} satisfies Record<string, { className: string; color: ColorName }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof variants;
  size?: 'large' | 'small';
  icon?: IconName;
  /** Artwork in place of `icon`. */
  leading?: ReactNode;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  leading,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  className,
}: ButtonProps): JSX.Element {
  const colors = useColors();
  const { className: variantClassName, color } = variants[variant];
  const isLarge = size === 'large';

  return (
    <PressableScale
      onPress={onPress}
      disabled={isDisabled || isLoading}
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      hitSlop={isLarge ? 0 : 5}
      containerClassName={className}
      className={clsx(
        'flex-row items-center justify-center gap-2 overflow-hidden rounded-full',
        isLarge ? 'min-h-[52px] px-5 py-2' : 'min-h-[34px] px-4 py-1',
        variantClassName,
        isDisabled && 'opacity-40',
      )}
      style={variant === 'primary' && isLarge && !isDisabled && shadows.brand}
    >
      {variant === 'primary' && <GradientFill />}
      {isLoading ? <ActivityIndicator color={colors[color]} /> : leading}
      {icon && !isLoading && <Icon name={icon} size={isLarge ? 18 : 14} color={color} />}
      <AppText
        variant={isLarge ? 'body' : 'secondary'}
        weight="semibold"
        color={color}
        className="shrink text-center"
      >
        {label}
      </AppText>
    </PressableScale>
  );
}
