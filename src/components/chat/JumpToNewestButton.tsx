import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { PressableScale } from '@/components/common/PressableScale';
import { shadows } from '@/theme/tokens';

interface JumpToNewestButtonProps {
  /** How many items arrived since the user scrolled up. */
  newCount: number;
  onPress: () => void;
}

export function JumpToNewestButton({ newCount, onPress }: JumpToNewestButtonProps): JSX.Element {
  const { t } = useTranslation();
  const hasNewItems = newCount > 0;
  return (
    <PressableScale
      aria-label={
        hasNewItems
          ? t('chat.history.jumpToNew', { count: newCount })
          : t('chat.history.jumpToNewest')
      }
      onPress={onPress}
      containerClassName="absolute bottom-3 right-[18px]"
      className="min-h-11 min-w-11 flex-row items-center justify-center rounded-full border border-border bg-raised px-[11px]"
      style={shadows.raisedCard}
    >
      {hasNewItems && (
        <AppText variant="secondary" weight="semibold" color="primary" className="px-1">
          {t('chat.history.newCount', { count: newCount })}
        </AppText>
      )}
      <Icon name="chevron-down" color="primary" />
    </PressableScale>
  );
}
