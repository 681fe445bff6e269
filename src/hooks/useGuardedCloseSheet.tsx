import { DiscardSheet } from '@/components/common/DiscardSheet';
import { useCloseSheet, useOpenSheet } from '@/components/common/sheetContext';

/** Returns a function that closes the sheet, asking first while `hasUnsavedChanges` is true. */
export function useGuardedCloseSheet(hasUnsavedChanges: boolean): () => void {
  const openSheet = useOpenSheet();
  const closeSheet = useCloseSheet();

  return hasUnsavedChanges ? () => openSheet(<DiscardSheet onDiscard={closeSheet} />) : closeSheet;
}
