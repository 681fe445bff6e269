import type { JSX, ReactNode } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { Feather } from '@react-native-vector-icons/feather';

import { darkColors, shadows } from '@/theme/tokens';

import { AppText } from './AppText';
import type { IconName } from './Icon';

/** Clears the tab bar and the composer. */
const BOTTOM_OFFSET = 80;
const TOAST_DURATION_MS = 4000;

// A toast is dark in both themes.
const toneIcons = {
  success: { name: 'check-circle', color: darkColors.success },
  info: { name: 'info', color: darkColors.primary },
  retrying: { name: 'refresh-cw', color: darkColors.warning },
  error: { name: 'alert-circle', color: darkColors.danger },
} satisfies Record<string, { name: IconName; color: string }>;

interface ToastOptions {
  message: string;
  tone: keyof typeof toneIcons;
  /** A `ToastAction`, or a component that renders one for as long as it applies. */
  action?: ReactNode;
  durationMs?: number;
}

export function showToast(options: ToastOptions): void {
  AccessibilityInfo.announceForAccessibility(options.message);
  Toast.show({
    type: 'app',
    visibilityTime: options.durationMs ?? TOAST_DURATION_MS,
    props: options,
  });
}

export function hideToast(): void {
  Toast.hide();
}

export function ToastAction({
  label,
  onPress,
}: {
  label: string;
  onPress: () => void;
}): JSX.Element {
  function handlePress(): void {
    hideToast();
    onPress();
  }

  return (
    <Pressable
      role="button"
      onPress={handlePress}
      className="-my-3 -mr-4 min-h-11 justify-center px-4 active:opacity-60"
    >
      <AppText variant="secondary" weight="bold" style={{ color: darkColors.primary }}>
        {label}
      </AppText>
    </Pressable>
  );
}

function renderToast({ isVisible, props }: ToastConfigParams<ToastOptions>): ReactNode {
  if (!isVisible) return null;
  return (
    <View className="w-full px-4">
      <View
        role="status"
        className="min-h-12 flex-row items-center gap-3 rounded-2xl bg-toast px-4 py-3"
        style={shadows.overlay}
      >
        <Feather {...toneIcons[props.tone]} size={18} aria-hidden />
        <AppText variant="secondary" color="white" className="flex-1">
          {props.message}
        </AppText>
        {props.action}
      </View>
    </View>
  );
}

const toastConfig: ToastConfig = { app: renderToast };

/** Rises with the keyboard. The toast library's own avoidance is iOS-only and covers the composer. */
export function ToastHost(): JSX.Element {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      pointerEvents="box-none"
      style={StyleSheet.absoluteFill}
    >
      <Toast
        config={toastConfig}
        position="bottom"
        bottomOffset={insets.bottom + BOTTOM_OFFSET}
        avoidKeyboard={false}
      />
    </KeyboardStickyView>
  );
}
