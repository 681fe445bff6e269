import type { JSX, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { ANIMATION_DURATION_MS } from '@/theme/tokens';

const ACTIVATION_DISTANCE = 16;
const DELETE_DISTANCE = 110;

interface SwipeToDeleteProps {
  onDelete: () => void;
  children: ReactNode;
}

/** Has no open state, so a recycled row never inherits one. Rightward swipes stay with the stack. */
export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): JSX.Element {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const offset = useSharedValue(0);
  const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const actionStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, -offset.get() / DELETE_DISTANCE),
  }));

  function deleteRow(): void {
    onDelete();
    offset.set(0);
  }

  const swipeGesture = Gesture.Pan()
    .activeOffsetX(-ACTIVATION_DISTANCE)
    .failOffsetX(ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate((event) => offset.set(Math.min(0, event.translationX)))
    .onEnd((event, isSuccessful) => {
      const shouldDelete = isSuccessful && event.translationX < -DELETE_DISTANCE;
      offset.set(
        withTiming(shouldDelete ? -width : 0, { duration: ANIMATION_DURATION_MS }, (isFinished) => {
          if (isFinished && shouldDelete) scheduleOnRN(deleteRow);
        }),
      );
    });

  return (
    <GestureDetector gesture={swipeGesture} touchAction="pan-y">
      <View collapsable={false}>
        <Animated.View aria-hidden style={[StyleSheet.absoluteFill, actionStyle]}>
          <View className="flex-1 flex-row items-center justify-end gap-2 bg-danger-solid pr-5">
            <Icon name="trash-2" size={18} color="white" />
            <AppText variant="secondary" weight="semibold" color="white">
              {t('common.delete')}
            </AppText>
          </View>
        </Animated.View>
        <Animated.View style={rowStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
