import { FlashList } from '@shopify/flash-list';
import { Fragment, type JSX, type ReactElement } from 'react';
import { View } from 'react-native';

import { Sheet, type SheetProps } from './Sheet';

const MAX_UNVIRTUALIZED_ITEM_COUNT = 6;

interface ItemsSheetProps<Item> extends Omit<SheetProps, 'children' | 'layout'> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  /** Scrolls with the items, above them. */
  header?: ReactElement;
}

/** A sheet that fits a few items, and takes the full height to virtualize more. */
export function ItemsSheet<Item>({
  items,
  getKey,
  renderItem,
  header,
  ...sheetProps
}: ItemsSheetProps<Item>): JSX.Element {
  if (items.length <= MAX_UNVIRTUALIZED_ITEM_COUNT) {
    return (
      <Sheet {...sheetProps}>
        <View>
          {header}
          {items.map((item) => (
            <Fragment key={getKey(item)}>{renderItem(item)}</Fragment>
          ))}
        </View>
      </Sheet>
    );
  }

  return (
    <Sheet {...sheetProps} layout="fill">
      <FlashList
        data={items}
        keyExtractor={getKey}
        renderItem={({ item }) => renderItem(item)}
        ListHeaderComponent={header}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: 20 }}
      />
    </Sheet>
  );
}
