import { clsx } from 'clsx';
import type { JSX, ReactNode } from 'react';
import { View } from 'react-native';

import { shadows } from '@/theme/tokens';

interface CardRowProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One slice of a card, so that the rows of a virtualized list read as a single card. */
export function CardRow({ isFirst, isLast, children }: CardRowProps): JSX.Element {
  return (
    <View
      className={clsx(
        'overflow-hidden bg-surface',
        isFirst ? 'rounded-t-2xl' : 'rounded-t-none',
        isLast ? 'rounded-b-2xl' : 'rounded-b-none',
      )}
      // Recycled rows are drawn in any order, so another row's shadow could fall on the next.
      style={isLast && shadows.cardRow}
    >
      {children}
      {/* Adds no height: FlashList ignores a one-pixel difference between its rows. */}
      {!isLast && <View className="absolute inset-x-4 bottom-0 h-px bg-muted" />}
    </View>
  );
}

export function Divider(): JSX.Element {
  return <View className="mx-4 h-px bg-muted" />;
}
