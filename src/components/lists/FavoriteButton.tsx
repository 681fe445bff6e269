import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/common/IconButton';
import type { ListSummary } from '@/services/api/types';
import { setFavorite, useAppDispatch, useListEngagement } from '@/store';
import { playHaptic } from '@/utils/haptics';

import { StarIcon } from './StarIcon';

interface FavoriteButtonProps {
  list: ListSummary;
  variant?: 'raised' | 'plain';
}

export function FavoriteButton({ list, variant }: FavoriteButtonProps): JSX.Element {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isFavorite } = useListEngagement(list);

  function toggleFavorite(): void {
    playHaptic();
    dispatch(setFavorite(list.id, !isFavorite));
  }

  return (
    <IconButton
      variant={variant}
      icon={<StarIcon isFilled={isFavorite} />}
      label={t(isFavorite ? 'lists.favorite.remove' : 'lists.favorite.add')}
      onPress={toggleFavorite}
    />
  );
}
