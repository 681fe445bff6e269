import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, type AvatarUser } from '@/components/common/Avatar';
import { PressableScale } from '@/components/common/PressableScale';
import { useRootNavigation } from '@/hooks/useRootNavigation';

const MIN_TOUCH_TARGET_SIZE = 44;

interface AvatarButtonProps {
  user: AvatarUser;
  size?: number;
  isDisabled?: boolean;
}

/** An avatar that opens its user's profile. */
export function AvatarButton({ user, size = 42, isDisabled }: AvatarButtonProps): JSX.Element {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <PressableScale
      aria-label={t('people.openProfile', { name: user.displayName })}
      disabled={isDisabled}
      hitSlop={Math.max(0, (MIN_TOUCH_TARGET_SIZE - size) / 2)}
      onPress={() => navigation.push('Profile', { userId: user.id })}
    >
      <Avatar user={user} size={size} />
    </PressableScale>
  );
}
