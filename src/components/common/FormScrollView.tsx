import type { JSX, ReactNode } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useContentPadding } from '@/hooks/useContentPadding';

/** Leaves room for the focused field's error message above the keyboard. */
const FOCUSED_FIELD_OFFSET = 88;

/** Scrolls a screen's form, keeping the focused field above the keyboard. */
export function FormScrollView({ children }: { children: ReactNode }): JSX.Element {
  const contentPadding = useContentPadding();
  return (
    <KeyboardAwareScrollView
      bottomOffset={FOCUSED_FIELD_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ ...contentPadding, flexGrow: 1, gap: 16 }}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
