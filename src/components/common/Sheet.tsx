import { clsx } from 'clsx';
import type { JSX, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  FadeIn,
  FadeOut,
  SlideInDown,
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useBackButton } from '@/hooks/useBackButton';
import { ANIMATION_DURATION_MS } from '@/theme/tokens';

import { AppText } from './AppText';
import { useCloseSheet } from './sheetContext';

const DISMISS_DRAG_DISTANCE = 80;

export interface SheetProps {
  title: string;
  titleVariant?: 'cardTitle' | 'heading';
  subtitle?: string;
  /** Shown above the title. */
  illustration?: ReactNode;
  /** Shown beside the title. */
  action?: ReactNode;
  children?: ReactNode;
  /** Stays visible below the content and above the keyboard. */
  footer?: ReactNode;
  /** `scroll` fits the content; `fill` takes the full height for a child that scrolls itself. */
  layout?: 'scroll' | 'fill';
  /** Replaces closing on a tap outside, a downward drag or the back button. */
  onDismiss?: () => void;
}

/** The frame of a bottom sheet. Show the component that renders it with `useOpenSheet`. */
export function Sheet({
  title,
  titleVariant = 'cardTitle',
  subtitle,
  illustration,
  action,
  children,
  footer,
  layout = 'scroll',
  onDismiss,
}: SheetProps): JSX.Element {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const closeSheet = useCloseSheet();
  const dismiss = onDismiss ?? closeSheet;
  useBackButton(dismiss);
  useAnnouncement(title);

  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const dragGesture = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate((event) => dragOffset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > DISMISS_DRAG_DISTANCE) scheduleOnRN(dismiss);
      dragOffset.set(withSpring(0));
    });

  const sizeStyle = { flexShrink: 1, flexGrow: layout === 'fill' ? 1 : 0 };

  return (
    <>
      <Animated.View
        entering={FadeIn.duration(ANIMATION_DURATION_MS)}
        exiting={FadeOut.duration(ANIMATION_DURATION_MS)}
        style={StyleSheet.absoluteFill}
      >
        <View className="flex-1 bg-scrim opacity-50" />
      </Animated.View>
      {/* Fills the screen: a slide ends at the origin measured at its start, even after a resize. */}
      <Animated.View
        entering={SlideInDown.duration(ANIMATION_DURATION_MS)}
        exiting={SlideOutDown.duration(ANIMATION_DURATION_MS)}
        style={StyleSheet.absoluteFill}
      >
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={{ flex: 1, justifyContent: 'flex-end', paddingTop: insets.top + 24 }}
        >
          <Pressable
            role="button"
            aria-label={t('common.dismissSheet')}
            onPress={dismiss}
            className="absolute inset-0"
          />
          <Animated.View style={[sizeStyle, dragStyle]}>
            <View
              role="dialog"
              aria-label={title}
              onAccessibilityEscape={dismiss}
              className="rounded-t-3xl bg-surface"
              style={[sizeStyle, { paddingBottom: insets.bottom + 12 }]}
            >
              <GestureDetector gesture={dragGesture}>
                <View collapsable={false} className="px-5 pb-3 pt-2">
                  <View className="mb-4 h-[5px] w-10 self-center rounded-full bg-border" />
                  {illustration}
                  <View className={clsx('flex-row items-center gap-3', illustration && 'mt-3')}>
                    <AppText
                      role="heading"
                      variant={titleVariant}
                      numberOfLines={3}
                      className={clsx('flex-1', titleVariant === 'heading' && 'max-w-[310px]')}
                    >
                      {title}
                    </AppText>
                    {action}
                  </View>
                  {subtitle !== undefined && (
                    <AppText variant="secondary" className="mt-1">
                      {subtitle}
                    </AppText>
                  )}
                </View>
              </GestureDetector>
              {layout === 'fill' ? (
                <View className="flex-1">{children}</View>
              ) : (
                <ScrollView
                  keyboardShouldPersistTaps="handled"
                  alwaysBounceVertical={false}
                  className="grow-0"
                  contentContainerClassName="gap-4 px-5 pb-1"
                >
                  {children}
                </ScrollView>
              )}
              {footer && <View className="gap-1 px-5 pt-3">{footer}</View>}
            </View>
          </Animated.View>
        </KeyboardAvoidingView>
      </Animated.View>
    </>
  );
}
