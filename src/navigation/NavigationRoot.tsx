import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type InitialState,
} from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import type { JSX } from 'react';
import { useColorScheme } from 'react-native';

import { useNoticeToasts } from '@/hooks/useNoticeToasts';
import { selectSessionStatus, useAppSelector } from '@/store';
import { useColors } from '@/theme/useColors';

import { RootStack } from './RootStack';

/** Renders nothing until the stored session has been read; the splash screen covers that time. */
export function NavigationRoot({
  initialState,
}: {
  initialState?: InitialState;
}): JSX.Element | null {
  const colors = useColors();
  const baseTheme = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const sessionStatus = useAppSelector(selectSessionStatus);
  useNoticeToasts();

  if (sessionStatus === 'restoring') return null;
  return (
    <NavigationContainer
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
      initialState={initialState}
      onReady={hideSplashScreen}
    >
      <RootStack />
    </NavigationContainer>
  );
}
