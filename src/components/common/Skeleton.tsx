import { clsx } from 'clsx';
import { useEffect, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Card } from './Card';

const PULSE_DURATION_MS = 800;

function SkeletonCard(): JSX.Element {
  return (
    <Card className="gap-3 p-4">
      <View className="h-[18px] w-3/5 rounded-full bg-muted" />
      <View className="h-5 w-2/5 rounded-full bg-muted" />
      <View className="mb-2 mt-3 h-1.5 rounded-full bg-muted" />
    </Card>
  );
}

function SkeletonRow(): JSX.Element {
  return (
    <View className="flex-row items-center gap-3 px-4 py-3">
      <View className="h-10 w-10 rounded-full bg-muted" />
      <View className="flex-1 gap-2">
        <View className="h-3.5 w-3/5 rounded-full bg-muted" />
        <View className="h-3 w-2/5 rounded-full bg-muted" />
      </View>
    </View>
  );
}

function SkeletonBubble({ index }: { index: number }): JSX.Element {
  return (
    <View
      className={clsx(
        'rounded-[20px] bg-border',
        index % 2 === 0 ? 'h-16 w-2/3' : 'h-10 w-1/2',
        index % 3 === 1 && 'self-end',
      )}
    />
  );
}

export interface SkeletonProps {
  variant: 'cards' | 'rows' | 'bubbles';
  count?: number;
}

export function Skeleton({ variant, count = 4 }: SkeletonProps): JSX.Element {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const indexes = Array.from({ length: count }, (_, index) => index);

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={pulseStyle}
    >
      {variant === 'cards' && (
        <View className="gap-3">
          {indexes.map((index) => (
            <SkeletonCard key={index} />
          ))}
        </View>
      )}
      {variant === 'bubbles' && (
        <View className="gap-2">
          {indexes.map((index) => (
            <SkeletonBubble key={index} index={index} />
          ))}
        </View>
      )}
      {variant === 'rows' && (
        <Card className="py-1">
          {indexes.map((index) => (
            <SkeletonRow key={index} />
          ))}
        </Card>
      )}
    </Animated.View>
  );
}
