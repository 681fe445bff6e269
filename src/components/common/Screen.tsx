import type { JSX, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface ScreenProps {
  children: ReactNode;
  /** Drawn behind the content and the status bar. */
  backdrop?: ReactNode;
  /** Shrinks the content to end above the keyboard. The content pads the bottom inset itself. */
  avoidsKeyboard?: boolean;
}

export function Screen({ children, backdrop, avoidsKeyboard = false }: ScreenProps): JSX.Element {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background">
      {backdrop}
      <KeyboardAvoidingView
        enabled={avoidsKeyboard}
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={{
          flex: 1,
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        }}
      >
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}
