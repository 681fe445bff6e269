import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const GUTTER = 16;

interface ContentPadding {
  paddingHorizontal: number;
  paddingTop: number;
  paddingBottom: number;
}

/** The gutters of a screen's scrolling content, clear of the home indicator. */
export function useContentPadding(): ContentPadding {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return {
    paddingHorizontal: GUTTER,
    paddingTop: 4,
    paddingBottom: GUTTER + (isAboveTabBar ? 0 : insets.bottom),
  };
}
