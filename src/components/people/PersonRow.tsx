import type { JSX, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { UserRow } from '@/components/common/UserRow';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useScaledWidth } from '@/hooks/useScaledWidth';
import type { Person } from '@/services/api/types';
import { useRelationship } from '@/store';

import { FollowButton } from './FollowButton';
import { formatHandle } from './formatHandle';

const MIN_WIDTH_FOR_INLINE_BUTTON = 325;

interface PersonRowProps {
  person: Person;
  /** Defaults to the handle, followed by "Follows you" where that applies. */
  subtitle?: string;
  /** Shown at the end of the row. */
  action?: ReactNode;
}

/** A user with a follow button. The row opens their profile. */
export function PersonRow({ person, subtitle, action }: PersonRowProps): JSX.Element {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { isFollower } = useRelationship(person);
  const handle = formatHandle(person);
  const isStacked = useScaledWidth() < MIN_WIDTH_FOR_INLINE_BUTTON;

  return (
    <View>
      <UserRow
        user={person}
        subtitle={subtitle ?? (isFollower ? t('people.handleFollowsYou', { handle }) : handle)}
        onPress={() => navigation.push('Profile', { userId: person.id })}
        trailing={
          <>
            {!isStacked && <FollowButton user={person} />}
            {action}
          </>
        }
      />
      {isStacked && <FollowButton user={person} className="-mt-1 mb-3 ml-[70px] mr-4 self-start" />}
    </View>
  );
}
