import { clsx } from 'clsx';
import type { JSX } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { tones, type Tone } from './tones';

interface PillProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
  accessibilityLabel?: string;
}

/** A small read-only label. `Chip` is the pressable one. */
export function Pill({
  label,
  icon,
  tone = 'neutral',
  accessibilityLabel,
}: PillProps): JSX.Element {
  const { className, color } = tones[tone];
  return (
    <View
      className={clsx('shrink flex-row items-center gap-1.5 rounded-full px-2.5 py-1', className)}
    >
      {icon && <Icon name={icon} size={12} color={color} />}
      <AppText
        variant="caption"
        weight="semibold"
        color={color}
        className="shrink"
        accessibilityLabel={accessibilityLabel}
      >
        {label}
      </AppText>
    </View>
  );
}
