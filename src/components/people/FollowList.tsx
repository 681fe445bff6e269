import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { CardRow } from '@/components/common/CardRow';
import { PagedList } from '@/components/common/PagedList';
import { StatusView } from '@/components/common/StatusView';
import { selectCurrentUserId, useAppSelector, useFollows, type FollowRelation } from '@/store';

import { formatHandle } from './formatHandle';
import { PersonRow } from './PersonRow';
import { RemoveFollowerButton } from './RemoveFollowerButton';

interface FollowListProps {
  userId: string;
  relation: FollowRelation;
}

export function FollowList({ userId, relation }: FollowListProps): JSX.Element {
  const { t } = useTranslation();
  const follows = useFollows(userId, relation);
  const lastIndex = (follows.items?.length ?? 0) - 1;
  const isOwn = useAppSelector(selectCurrentUserId) === userId;
  const isOwnFollowers = isOwn && relation === 'followers';

  return (
    <PagedList
      query={follows}
      items={follows.items}
      keyExtractor={(person) => person.id}
      skeleton="rows"
      emptyView={
        <StatusView
          icon="users"
          title={t(`people.follows.empty.${relation}.title`)}
          message={t(`people.follows.empty.${relation}.${isOwn ? 'own' : 'other'}`)}
        />
      }
      renderItem={({ item: person, index }) => (
        <CardRow isFirst={index === 0} isLast={index === lastIndex}>
          <PersonRow
            person={person}
            subtitle={isOwnFollowers ? formatHandle(person) : undefined}
            action={isOwnFollowers && <RemoveFollowerButton user={person} />}
          />
        </CardRow>
      )}
    />
  );
}
