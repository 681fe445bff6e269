import type { JSX } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon, type IconName } from '@/components/common/Icon';
import type { ColorName } from '@/theme/tokens';

export interface ShiftNoteProps {
  icon: IconName;
  text: string;
  color?: ColorName;
}

/** One line about what a deadline change does. */
export function ShiftNote({ icon, text, color = 'secondary' }: ShiftNoteProps): JSX.Element {
  return (
    <View className="flex-row gap-2">
      <View className="pt-0.5">
        <Icon name={icon} size={16} color={color} />
      </View>
      <AppText
        accessibilityLiveRegion="polite"
        variant="secondary"
        weight={color === 'secondary' ? 'regular' : 'medium'}
        color={color}
        className="flex-1"
      >
        {text}
      </AppText>
    </View>
  );
}
