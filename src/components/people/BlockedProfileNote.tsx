import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { useUnblock } from '@/components/moderation/useUnblock';
import type { User } from '@/services/api/types';

import { ProfileNote } from './ProfileNote';

export function BlockedProfileNote({ user }: { user: User }): JSX.Element {
  const { t } = useTranslation();
  const { unblockUser, pendingUserId } = useUnblock();
  return (
    <ProfileNote
      icon="slash"
      tone="danger"
      title={t('people.profile.blockedTitle', { name: user.displayName })}
      message={t('people.profile.blockedMessage')}
    >
      <Button
        label={t('moderation.unblock.action')}
        variant="tinted"
        className="mt-4 self-stretch"
        isLoading={pendingUserId === user.id}
        onPress={() => unblockUser(user)}
      />
    </ProfileNote>
  );
}
