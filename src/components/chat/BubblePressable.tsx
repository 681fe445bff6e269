import { clsx } from 'clsx';
import type { JSX, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { shadows } from '@/theme/tokens';

const LONG_PRESS_DELAY_MS = 350;

interface BubblePressableProps {
  testID?: string;
  label: string;
  onOpenMenu: () => void;
  className: string;
  children: ReactNode;
}

/** A bubble whose menu opens on a long press, or through a screen reader's actions. */
export function BubblePressable({
  testID,
  label,
  onOpenMenu,
  className,
  children,
}: BubblePressableProps): JSX.Element {
  const { t } = useTranslation();
  return (
    <Pressable
      testID={testID}
      aria-label={label}
      accessibilityActions={[
        { name: 'activate' },
        { name: 'longpress', label: t('common.moreOptions') },
      ]}
      onAccessibilityAction={onOpenMenu}
      onLongPress={onOpenMenu}
      delayLongPress={LONG_PRESS_DELAY_MS}
      hitSlop={2}
      className={clsx('px-3.5 py-2.5 active:opacity-80', className)}
      style={shadows.card}
    >
      {children}
    </Pressable>
  );
}
