import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, type RefObject } from 'react';
import { LayoutAnimation } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS } from '@/theme/tokens';

/** Returns a function that animates the rows through the next change of the list's data. */
export function useRowAnimation<Item>(listRef: RefObject<FlashListRef<Item> | null>): () => void {
  const isMotionReduced = useReducedMotion();
  return useCallback(() => {
    if (isMotionReduced) return;
    listRef.current?.prepareForLayoutAnimationRender();
    LayoutAnimation.configureNext(
      LayoutAnimation.create(ANIMATION_DURATION_MS, 'easeInEaseOut', 'opacity'),
    );
  }, [isMotionReduced, listRef]);
}
