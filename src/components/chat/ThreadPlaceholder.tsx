import type { JSX, ReactNode } from 'react';
import { ScrollView } from 'react-native';

/** Centres a status in the space of a thread, and scrolls when the keyboard leaves too little. */
export function ThreadPlaceholder({ children }: { children: ReactNode }): JSX.Element {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerClassName="grow justify-center px-4"
    >
      {children}
    </ScrollView>
  );
}
