import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/** Refetches data that no event keeps current, whenever its screen gains focus. */
export function useRefetchOnFocus(refetch: () => unknown): void {
  const isFocused = useIsFocused();
  const handleFocus = useEffectEvent(refetch);
  useEffect(() => {
    if (isFocused) handleFocus();
  }, [isFocused]);
}
