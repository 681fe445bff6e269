import { useWindowDimensions } from 'react-native';

/** The window's width divided by the font scale: large text fits as if the screen were narrow. */
export function useScaledWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}
