import { createContext, useContext, type ReactElement } from 'react';

type OpenSheet = (sheet: ReactElement) => void;

export const OpenSheetContext = createContext<OpenSheet | null>(null);
export const CloseSheetContext = createContext<(() => void) | null>(null);

/** Returns a function that shows a sheet over the current screen and any open sheet. */
export function useOpenSheet(): OpenSheet {
  const openSheet = useContext(OpenSheetContext);
  if (!openSheet) throw new Error('useOpenSheet must be called inside a SheetHost');
  return openSheet;
}

/** Returns a function that closes the sheet in which it is called. */
export function useCloseSheet(): () => void {
  const closeSheet = useContext(CloseSheetContext);
  if (!closeSheet) throw new Error('useCloseSheet must be called inside an opened sheet');
  return closeSheet;
}
