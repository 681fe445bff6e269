import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import type { Person } from '@/services/api/types';
import {
  selectCurrentUserId,
  setFollowing,
  useAppDispatch,
  useAppSelector,
  useRelationship,
} from '@/store';
import { playHaptic } from '@/utils/haptics';

interface FollowButtonProps {
  user: Person;
  size?: 'large' | 'small';
  hasIcon?: boolean;
  className?: string;
}

/** Follows or unfollows `user`. Renders nothing for the signed-in user. */
export function FollowButton({
  user,
  size = 'small',
  hasIcon = false,
  className,
}: FollowButtonProps): JSX.Element | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const currentUserId = useAppSelector(selectCurrentUserId);
  const { isFollowing, isFollower } = useRelationship(user);
  if (user.id === currentUserId) return null;

  const followState = isFollower ? 'followBack' : 'follow';
  const state = isFollowing ? 'following' : followState;
  const icon = isFollowing ? 'user-check' : 'user-plus';

  function handlePress(): void {
    playHaptic();
    dispatch(setFollowing(user, !isFollowing));
  }

  return (
    <Button
      label={t(`people.followButton.${state}.label`)}
      accessibilityLabel={t(`people.followButton.${state}.accessibilityLabel`, {
        name: user.displayName,
      })}
      variant={isFollowing ? 'outline' : 'primary'}
      size={size}
      icon={hasIcon ? icon : undefined}
      className={className}
      onPress={handlePress}
    />
  );
}
