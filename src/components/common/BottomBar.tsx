import { clsx } from 'clsx';
import type { JSX, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface BottomBarProps {
  className: string;
  children: ReactNode;
}

/** The bar at the bottom of a screen, clear of the home indicator. */
export function BottomBar({ className, children }: BottomBarProps): JSX.Element {
  const insets = useSafeAreaInsets();
  return (
    <View className="border-t border-border bg-surface" style={{ paddingBottom: insets.bottom }}>
      <View className={clsx('px-4', className)}>{children}</View>
    </View>
  );
}
