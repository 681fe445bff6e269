import { useState, type JSX, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { ANIMATION_DURATION_MS } from '@/theme/tokens';

const ACTIVATION_DISTANCE = 16;
const DELETE_DISTANCE = 110;
/** The row only completes the user's own movement, so Reduce Motion does not apply. */
const RELEASE_ANIMATION = { duration: ANIMATION_DURATION_MS, reduceMotion: ReduceMotion.Never };

interface SwipeToDeleteProps {
  onDelete: () => void;
  /** The row ignores presses while `isSwiping`, so that letting go does not open it. */
  children: (isSwiping: boolean) => ReactNode;
}

/** Has no open state, so a recycled row never inherits one. Rightward swipes stay with the stack. */
export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): JSX.Element {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const [isSwiping, setIsSwiping] = useState(false);
  const offset = useSharedValue(0);
  const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const actionStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, -offset.get() / DELETE_DISTANCE),
  }));

  function finishSwipe(shouldDelete: boolean): void {
    if (shouldDelete) onDelete();
    offset.set(0);
    setIsSwiping(false);
  }

  const swipeGesture = Gesture.Pan()
    .activeOffsetX(-ACTIVATION_DISTANCE)
    .failOffsetX(ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => scheduleOnRN(setIsSwiping, true))
    .onUpdate((event) => offset.set(Math.min(0, event.translationX)))
    .onEnd((event, isSuccessful) => {
      const shouldDelete = isSuccessful && event.translationX < -DELETE_DISTANCE;
      offset.set(
        withTiming(shouldDelete ? -width : 0, RELEASE_ANIMATION, (isFinished) => {
          if (isFinished) scheduleOnRN(finishSwipe, shouldDelete);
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
        <Animated.View style={rowStyle}>{children(isSwiping)}</Animated.View>
      </View>
    </GestureDetector>
  );
}
