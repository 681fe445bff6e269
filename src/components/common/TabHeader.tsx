import type { JSX, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

interface TabHeaderProps {
  title: string;
  actions?: ReactNode;
}

/** The large title of a tab's screen. */
export function TabHeader({ title, actions }: TabHeaderProps): JSX.Element {
  return (
    <View className="min-h-[60px] flex-row flex-wrap content-center items-center justify-between gap-x-3 px-4 py-2">
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <View className="flex-row items-center gap-1">{actions}</View>
    </View>
  );
}
