import { useNavigation } from '@react-navigation/native';
import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type JSX,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, View } from 'react-native';

import { CloseSheetContext, OpenSheetContext } from './sheetContext';
import { hideToast } from './toast';

interface OpenedSheet {
  id: number;
  element: ReactElement;
}

/**
 * Stacks sheets over one screen. They are ordinary views rather than native modals, so toasts
 * appear above them and a screen pushed from a sheet returns to it.
 */
export function SheetHost({ children }: { children: ReactNode }): JSX.Element {
  const navigation = useNavigation();
  const [sheets, setSheets] = useState<OpenedSheet[]>([]);
  const nextSheetId = useRef(0);
  const hasOpenSheet = sheets.length > 0;

  const openSheet = useCallback((element: ReactElement) => {
    const id = nextSheetId.current++;
    Keyboard.dismiss();
    // An earlier toast would cover the sheet's main button.
    hideToast();
    setSheets((current) => [...current, { id, element }]);
  }, []);

  function closeSheet(id: number): void {
    Keyboard.dismiss();
    setSheets((current) => current.filter((sheet) => sheet.id !== id));
  }

  // The iOS back swipe would remove the screen together with a sheet's unsaved text.
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: !hasOpenSheet });
  }, [navigation, hasOpenSheet]);

  return (
    <OpenSheetContext value={openSheet}>
      <View className="flex-1 overflow-hidden">
        <View className="flex-1" aria-hidden={hasOpenSheet} collapsable={false}>
          {children}
        </View>
        {sheets.map(({ id, element }, index) => (
          <View
            key={id}
            className="absolute inset-0"
            aria-hidden={index < sheets.length - 1}
            collapsable={false}
          >
            <CloseSheetContext value={() => closeSheet(id)}>{element}</CloseSheetContext>
          </View>
        ))}
      </View>
    </OpenSheetContext>
  );
}
