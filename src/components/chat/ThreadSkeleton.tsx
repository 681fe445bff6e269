import type { JSX } from 'react';
import { View } from 'react-native';

import { Skeleton } from '@/components/common/Skeleton';

export function ThreadSkeleton(): JSX.Element {
  return (
    <View className="flex-1 justify-end overflow-hidden px-4 pb-3">
      <Skeleton variant="bubbles" count={5} />
    </View>
  );
}
