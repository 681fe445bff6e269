import type { JSX, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { UserRow } from '@/components/common/UserRow';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import type { Person } from '@/services/api/types';
import { useRelationship } from '@/store';

import { FollowButton } from './FollowButton';
import { formatHandle } from './formatHandle';

interface PersonRowProps {
  person: Person;
  /** Defaults to the handle, followed by "Follows you" where that applies. */
  subtitle?: string;
  /** Shown after the follow button. */
  action?: ReactNode;
  className?: string;
}

/** A user with a follow button. The row opens their profile. */
export function PersonRow({ person, subtitle, action, className }: PersonRowProps): JSX.Element {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { isFollower } = useRelationship(person);
  const handle = formatHandle(person);

  return (
    <UserRow
      user={person}
      subtitle={subtitle ?? (isFollower ? t('people.handleFollowsYou', { handle }) : handle)}
      onPress={() => navigation.push('Profile', { userId: person.id })}
      className={className}
      trailing={
        <>
          <FollowButton user={person} className="max-w-[45%]" />
          {action}
        </>
      }
    />
  );
}
