import { useEffect } from 'react';

import { useCloseSheet } from '@/components/common/sheetContext';
import { selectList, useAppSelector, type List } from '@/store';

/** The live list for a sheet, which closes as soon as the user loses access to that list. */
export function useSheetList(listId: string): List | undefined {
  const closeSheet = useCloseSheet();
  const list = useAppSelector((state) => selectList(state, listId));
  const isUnavailable = list === undefined;

  useEffect(() => {
    if (isUnavailable) closeSheet();
  }, [isUnavailable, closeSheet]);

  return list;
}
