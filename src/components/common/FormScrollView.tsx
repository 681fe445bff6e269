import type { JSX, ReactNode } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useContentPadding } from '@/hooks/useContentPadding';

interface FormScrollViewProps {
  children: ReactNode;
  /** The space kept between the focused field and the keyboard; by default, an error message's. */
  focusedFieldOffset?: number;
}

/** Scrolls a screen's form, keeping the focused field above the keyboard. */
export function FormScrollView({
  children,
  focusedFieldOffset = 88,
}: FormScrollViewProps): JSX.Element {
  const contentPadding = useContentPadding();
  return (
    <KeyboardAwareScrollView
      bottomOffset={focusedFieldOffset}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ ...contentPadding, flexGrow: 1, gap: 16 }}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
