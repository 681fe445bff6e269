import type { JSX } from 'react';
import { View } from 'react-native';

import { Skeleton, type SkeletonProps } from '@/components/common/Skeleton';

export function ThreadSkeleton({ variant }: Pick<SkeletonProps, 'variant'>): JSX.Element {
  return (
    <View className="flex-1 justify-end overflow-hidden px-4 pb-3">
      <Skeleton variant={variant} count={5} />
    </View>
  );
}
