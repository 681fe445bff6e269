import { clsx } from 'clsx';
import type { JSX } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS, shadows } from '@/theme/tokens';

const THUMB_TRAVEL = 18;

interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

export function Toggle({ label, isOn, onChange, isDisabled = false }: ToggleProps): JSX.Element {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: ANIMATION_DURATION_MS }) },
    ],
  }));

  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      hitSlop={10}
      onPress={() => onChange(!isOn)}
    >
      <View
        className={clsx(
          'w-[46px] rounded-full p-0.5',
          isOn ? 'bg-accent' : 'bg-border',
          isDisabled ? 'opacity-40' : 'opacity-100',
        )}
      >
        <Animated.View style={thumbStyle}>
          <View className="h-6 w-6 rounded-full bg-white" style={shadows.control} />
        </Animated.View>
      </View>
    </Pressable>
  );
}
