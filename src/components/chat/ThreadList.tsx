import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { clsx } from 'clsx';
import { useEffect, useEffectEvent, useRef, useState, type JSX, type RefObject } from 'react';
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

interface ThreadListProps<Item> extends Pick<FlashListProps<Item>, 'renderItem' | 'getItemType'> {
  keyExtractor: (item: Item) => string;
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
  keyExtractor,
  incomingTimestamps,
  olderPage,
  ...listProps
}: ThreadListProps<Item>): JSX.Element {
  // The newest incoming timestamp at the moment of scrolling up; null while at the end.
  const [seenTimestamp, setSeenTimestamp] = useState<string | null>(null);
  const isScrolledUp = seenTimestamp !== null;
  const [hasContentAbove, setHasContentAbove] = useState(false);
  const previousOffset = useRef(0);
  const newestKey = items.slice(-1).map(keyExtractor)[0];
  // The key of the newest item when the list was last at its end.
  const seenKey = useRef(newestKey);

  function getSeenItemEndOffset(): number | undefined {
    const list = listRef.current;
    const index = items.findIndex((item) => keyExtractor(item) === seenKey.current);
    if (!list || index === -1) return undefined;
    const layout = list.getLayout(index);
    return layout && list.getFirstItemOffset() + layout.y + layout.height;
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const followOffset = contentOffset.y + layoutMeasurement.height * (1 + FOLLOW_THRESHOLD);
    if (contentSize.height <= followOffset) {
      seenKey.current = newestKey;
      setSeenTimestamp(null);
    } else if (!isScrolledUp && contentOffset.y < previousOffset.current) {
      // The offset also decreases when a refetch drops the oldest items, but no row moves then.
      const hasLeftSeenItem = (getSeenItemEndOffset() ?? contentSize.height) > followOffset;
      if (hasLeftSeenItem) setSeenTimestamp(incomingTimestamps.at(-1) ?? '');
    }
    previousOffset.current = contentOffset.y;
    setHasContentAbove(contentOffset.y > 0);
  }

  function scrollToNewest(): void {
    listRef.current?.scrollToEnd({ animated: false });
  }

  function followNewestItem(): void {
    if (!isScrolledUp) scrollToNewest();
  }

  // FlashList stops following when items arrive before its previous scroll has finished.
  const handleNewestItemChange = useEffectEvent(followNewestItem);
  useEffect(() => handleNewestItemChange(), [newestKey]);

  function handleStartReached(): void {
    if (olderPage.exists) olderPage.load();
  }

  return (
    <View
      className={clsx('flex-1 border-t', hasContentAbove ? 'border-border' : 'border-transparent')}
      // The keyboard, a growing composer or a banner shrinks the list and covers the newest item.
      onLayout={followNewestItem}
    >
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={keyExtractor}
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
