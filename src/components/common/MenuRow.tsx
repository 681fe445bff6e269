import type { JSX, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

export interface MenuRowProps {
  icon: IconName;
  label: string;
  /** Omit when `trailing` is the control. */
  onPress?: () => void;
  trailing?: ReactNode;
  isDestructive?: boolean;
}

export function MenuRow({
  icon,
  label,
  onPress,
  trailing,
  isDestructive,
}: MenuRowProps): JSX.Element {
  const content = (
    <View className="min-h-[52px] flex-row items-center gap-3 px-4 py-2">
      <IconTile icon={icon} tone={isDestructive ? 'danger' : 'primary'} />
      <AppText color={isDestructive ? 'danger' : 'foreground'} className="flex-1">
        {label}
      </AppText>
      {trailing}
    </View>
  );

  if (!onPress) return content;
  return (
    <Pressable role="button" aria-label={label} onPress={onPress} className="active:opacity-60">
      {content}
    </Pressable>
  );
}
