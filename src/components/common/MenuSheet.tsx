import type { JSX } from 'react';
import { View } from 'react-native';

import { MenuRow, type MenuRowProps } from './MenuRow';
import { Sheet } from './Sheet';
import { useCloseSheet } from './sheetContext';

export interface MenuItem extends MenuRowProps {
  onPress: () => void;
}

interface MenuSheetProps {
  title: string;
  /** `false` entries are skipped, so that an item can be written as `condition && item`. */
  items: readonly (MenuItem | false)[];
}

export function MenuSheet({ title, items }: MenuSheetProps): JSX.Element {
  const closeSheet = useCloseSheet();
  return (
    <Sheet title={title}>
      <View className="-mx-4">
        {items.map(
          (item) =>
            item && (
              <MenuRow
                key={item.label}
                {...item}
                onPress={() => {
                  closeSheet();
                  item.onPress();
                }}
              />
            ),
        )}
      </View>
    </Sheet>
  );
}
