import { useColorScheme } from 'react-native';

import { darkColors, lightColors, type Colors } from './tokens';

/** The current theme's colours, for props that take no class name. */
export function useColors(): Colors {
  return useColorScheme() === 'dark' ? darkColors : lightColors;
}
