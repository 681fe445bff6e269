import { useOpenSheet } from '@/components/common/sheetContext';
import { selectList, updateList, useAppStore, type ListFields } from '@/store';

import { ShiftConfirmSheet } from './ShiftConfirmSheet';
import { showShiftToast } from './showShiftToast';

type SaveList = (listId: string, changes: Partial<ListFields>, onSaved: () => void) => void;

/**
 * Returns the function that saves changes to a list. A change from one deadline to another is
 * confirmed first; if the user cancels, nothing is written and `onSaved` is not called.
 */
export function useSaveList(): SaveList {
  const store = useAppStore();
  const openSheet = useOpenSheet();

  return (listId, changes, onSaved) => {
    function writeChanges(): void {
      const shift = store.dispatch(updateList(listId, changes));
      onSaved();
      if (shift) showShiftToast(listId, shift);
    }

    const oldDeadline = selectList(store.getState(), listId)?.deadline;
    const newDeadline = changes.deadline;
    if (oldDeadline && newDeadline && oldDeadline !== newDeadline) {
      openSheet(
        <ShiftConfirmSheet listId={listId} newDeadline={newDeadline} onConfirm={writeChanges} />,
      );
    } else {
      writeChanges();
    }
  };
}
