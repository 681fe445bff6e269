import type { JSX } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon, type IconName } from '@/components/common/Icon';
import type { ColorName } from '@/theme/tokens';

interface StatusCaptionProps {
  text: string;
  icon?: IconName;
  color?: ColorName;
}

/** The time or delivery state under a message or a comment. */
export function StatusCaption({
  text,
  icon,
  color = 'secondary',
}: StatusCaptionProps): JSX.Element {
  return (
    <View className="max-w-full flex-row items-center gap-1 px-1.5">
      {icon && <Icon name={icon} size={12} color={color} />}
      <AppText variant="caption" color={color} className="shrink">
        {text}
      </AppText>
    </View>
  );
}
