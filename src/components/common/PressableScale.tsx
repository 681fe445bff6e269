import type { JSX, ReactNode } from 'react';
import { Pressable, View, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

const PRESSED_SCALE = 0.97;

export interface PressableScaleProps extends Omit<PressableProps, 'children' | 'style'> {
  children: ReactNode;
  /** Lays the control out in its parent. `className` and `style` apply to the part that scales. */
  containerClassName?: string;
  style?: StyleProp<ViewStyle>;
}

export function PressableScale({
  children,
  className,
  containerClassName,
  style,
  ...pressableProps
}: PressableScaleProps): JSX.Element {
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <Pressable
      role="button"
      className={containerClassName}
      onPressIn={() => scale.set(withSpring(PRESSED_SCALE, { duration: 120 }))}
      onPressOut={() => scale.set(withSpring(1, { duration: 200 }))}
      {...pressableProps}
    >
      <Animated.View style={animatedStyle}>
        <View className={className} style={style}>
          {children}
        </View>
      </Animated.View>
    </Pressable>
  );
}
