import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/common/Chip';
import type { ReactionValue } from '@/services/api/types';
import { playHaptic } from '@/utils/haptics';

interface ThumbButtonsProps {
  target: { upCount: number; downCount: number; myReaction: ReactionValue | null };
  onToggle: (thumb: ReactionValue) => void;
  size?: 'regular' | 'small';
}

/** The two thumb pills, for the parent to lay out in a row. */
export function ThumbButtons({ target, onToggle, size }: ThumbButtonsProps): JSX.Element {
  const { t } = useTranslation();
  const { upCount, downCount, myReaction } = target;

  function toggleThumb(thumb: ReactionValue): void {
    playHaptic();
    onToggle(thumb);
  }

  return (
    <>
      <Chip
        icon="thumbs-up"
        size={size}
        label={t('comments.thumbCount', { count: upCount })}
        accessibilityLabel={t('comments.thumbsUp', { count: upCount })}
        isSelected={myReaction === 1}
        onPress={() => toggleThumb(1)}
      />
      <Chip
        icon="thumbs-down"
        size={size}
        label={t('comments.thumbCount', { count: downCount })}
        accessibilityLabel={t('comments.thumbsDown', { count: downCount })}
        isSelected={myReaction === -1}
        onPress={() => toggleThumb(-1)}
      />
    </>
  );
}
