import type { JSX } from 'react';
import { Pressable } from 'react-native';

import type { ColorName } from '@/theme/tokens';

import { AppText } from './AppText';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  color?: ColorName;
  accessibilityLabel?: string;
}

export function TextButton({
  label,
  onPress,
  color = 'primary',
  accessibilityLabel = label,
}: TextButtonProps): JSX.Element {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={onPress}
      hitSlop={12}
      className="active:opacity-60"
    >
      <AppText variant="secondary" weight="semibold" color={color}>
        {label}
      </AppText>
    </Pressable>
  );
}
