import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import {
  createContext,
  useContext,
  useInsertionEffect,
  useLayoutEffect,
  useRef,
  type JSX,
  type Ref,
  type RefObject,
} from 'react';
import type { View, ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { shallowEqual } from 'react-redux';

import { ANIMATION_DURATION_MS } from '@/theme/tokens';

const TIMING = { duration: ANIMATION_DURATION_MS };

/** The latest insertion, removal or reordering of rows. */
interface RowChange {
  keys: readonly string[];
  previousKeys: ReadonlySet<string | undefined>;
  timestampMs: number;
}

const RowChangeContext = createContext<RefObject<RowChange> | null>(null);

interface CellProps extends Pick<ViewProps, 'children' | 'onLayout'> {
  ref: Ref<View>;
  index: number;
  style: { top: number };
}

/** FlashList positions the cell; the animation only adds a translation that returns to zero. */
function AnimatedCell({ index, style, ...viewProps }: CellProps): JSX.Element {
  const rowChange = useContext(RowChangeContext);
  const previousRow = useRef<{ key: string | undefined; top: number }>(null);
  const offset = useSharedValue(0);
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [{ translateY: offset.get() }],
  }));

  // No dependencies: a recycled cell can receive another row at the same index and position.
  useLayoutEffect(() => {
    if (!rowChange) return;
    const { keys, previousKeys, timestampMs } = rowChange.current;
    const key = keys[index];
    const isSameRow = previousRow.current?.key === key;
    const distance = (previousRow.current?.top ?? style.top) - style.top;
    previousRow.current = { key, top: style.top };

    // At any other time, the cell has moved because of scrolling or measurement.
    if (Date.now() - timestampMs > ANIMATION_DURATION_MS) return;
    const isNewRow = !previousKeys.has(key);
    if (isNewRow && !isSameRow) {
      opacity.set(0);
      opacity.set(withTiming(1, TIMING));
    } else if (!isNewRow && isSameRow && distance !== 0) {
      // Adds to a slide in progress, whose current offset only the UI thread knows.
      offset.modify((currentOffset: number) => {
        'worklet';
        return currentOffset + distance;
      });
      offset.set(withTiming(0, TIMING));
    }
  });

  return <Animated.View {...viewProps} style={[style, animatedStyle]} />;
}

interface AnimatedListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
  data: readonly Item[];
  keyExtractor: (item: Item) => string;
}

/**
 * A FlashList whose new rows fade in and whose other rows slide to their new positions.
 * React Native's `LayoutAnimation` has no effect while Reanimated is installed, and Reanimated's
 * layout transitions would also animate the recycling of cells.
 */
export function AnimatedList<Item>(props: AnimatedListProps<Item>): JSX.Element {
  const { data, keyExtractor } = props;
  const isMotionReduced = useReducedMotion();
  const rowChange = useRef<RowChange>({ keys: [], previousKeys: new Set(), timestampMs: 0 });

  // An insertion effect runs before the layout effects of the cells.
  useInsertionEffect(() => {
    const keys = data.map(keyExtractor);
    const previousKeys = rowChange.current.keys;
    if (shallowEqual(keys, previousKeys)) return;
    // The first rows replace a placeholder, and appear without an animation.
    const timestampMs = previousKeys.length === 0 ? 0 : Date.now();
    rowChange.current = { keys, previousKeys: new Set(previousKeys), timestampMs };
  }, [data, keyExtractor]);

  return (
    <RowChangeContext value={isMotionReduced ? null : rowChange}>
      <FlashList {...props} CellRendererComponent={AnimatedCell} />
    </RowChangeContext>
  );
}
