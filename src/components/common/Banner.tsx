import { clsx } from 'clsx';
import type { JSX } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { tones, type Tone } from './tones';

interface BannerProps {
  icon: IconName;
  message: string;
  tone?: Tone;
  onPress?: () => void;
  trailingIcon?: IconName;
}

export function Banner({
  icon,
  message,
  tone = 'warning',
  onPress,
  trailingIcon,
}: BannerProps): JSX.Element {
  const { className, color } = tones[tone];
  useAnnouncement(tone === 'danger' ? message : undefined);
  const content = (
    <View
      className={clsx('min-h-10 flex-row items-center gap-2 rounded-xl px-3.5 py-2', className)}
    >
      <Icon name={icon} size={16} color={color} />
      <AppText
        accessibilityLiveRegion="polite"
        variant="secondary"
        weight="medium"
        color={color}
        className="flex-1"
      >
        {message}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
    </View>
  );

  if (!onPress) return content;
  return (
    <PressableScale aria-label={message} onPress={onPress} hitSlop={2}>
      {content}
    </PressableScale>
  );
}
