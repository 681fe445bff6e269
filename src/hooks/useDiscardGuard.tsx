import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { DiscardSheet } from '@/components/common/DiscardSheet';
import { useOpenSheet } from '@/components/common/sheetContext';

/**
 * Asks before the screen is left while `hasUnsavedChanges` is true.
 * Returns a function that lifts the guard; call it before navigating away after a save.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const isRemovalAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    const removeScreen = (): void => navigation.dispatch(data.action);
    if (isRemovalAllowed.current) {
      removeScreen();
    } else {
      openSheet(<DiscardSheet onDiscard={removeScreen} />);
    }
  });

  return () => {
    isRemovalAllowed.current = true;
  };
}
