import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { clsx } from 'clsx';
import { useRef, useState, type JSX, type RefObject } from 'react';
import { View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';

import { JumpToNewestButton } from './JumpToNewestButton';
import { OlderPageControl, type OlderPage } from './OlderPageControl';

/** Within this fraction of the list's height from the end, the list follows arriving items. */
const FOLLOW_THRESHOLD = 0.2;

const MAINTAIN_POSITION = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: FOLLOW_THRESHOLD,
  // A second arrival during an animated scroll would find the list away from its end.
  animateAutoScrollToBottom: false,
};

const CONTENT_STYLE = { paddingHorizontal: 16 };

interface ThreadListProps<Item> extends Pick<
  FlashListProps<Item>,
  'renderItem' | 'keyExtractor' | 'getItemType'
> {
  listRef: RefObject<FlashListRef<Item> | null>;
  /** Oldest first. */
  items: readonly Item[];
  /** The ISO timestamps of the items written by other people, oldest first. */
  incomingTimestamps: readonly string[];
  olderPage: OlderPage;
}

/**
 * A list that opens on its newest item and pages upward. It follows arriving items only while it
 * is at the end; otherwise it keeps its position and counts them on a button that leads there.
 */
export function ThreadList<Item>({
  listRef,
  items,
  incomingTimestamps,
  olderPage,
  ...listProps
}: ThreadListProps<Item>): JSX.Element {
  // The newest incoming timestamp at the moment of scrolling up; null while at the end.
  const [seenTimestamp, setSeenTimestamp] = useState<string | null>(null);
  const isScrolledUp = seenTimestamp !== null;
  const [hasContentAbove, setHasContentAbove] = useState(false);
  const previousOffset = useRef(0);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const distanceToEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
    // The keyboard and arriving items also move the end away, so only upward movement counts.
    if (distanceToEnd <= layoutMeasurement.height * FOLLOW_THRESHOLD) {
      setSeenTimestamp(null);
    } else if (!isScrolledUp && contentOffset.y < previousOffset.current) {
      setSeenTimestamp(incomingTimestamps.at(-1) ?? '');
    }
    previousOffset.current = contentOffset.y;
    setHasContentAbove(contentOffset.y > 0);
  }

  function scrollToNewest(): void {
    listRef.current?.scrollToEnd({ animated: false });
  }

  // The keyboard, a growing composer or a banner shrinks the list and would cover the newest item.
  function handleLayout(): void {
    if (!isScrolledUp) scrollToNewest();
  }

  function handleStartReached(): void {
    if (olderPage.exists) olderPage.load();
  }

  return (
    <View
      className={clsx('flex-1 border-t', hasContentAbove ? 'border-border' : 'border-transparent')}
      onLayout={handleLayout}
    >
      <FlashList
        ref={listRef}
        data={items}
        contentContainerStyle={CONTENT_STYLE}
        maintainVisibleContentPosition={MAINTAIN_POSITION}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        onScroll={handleScroll}
        onStartReached={handleStartReached}
        onStartReachedThreshold={0.5}
        ListHeaderComponent={<OlderPageControl olderPage={olderPage} />}
        {...listProps}
      />
      {isScrolledUp && (
        <JumpToNewestButton
          newCount={incomingTimestamps.filter((timestamp) => timestamp > seenTimestamp).length}
          onPress={scrollToNewest}
        />
      )}
    </View>
  );
}
