import { skipToken } from '@reduxjs/toolkit/query';
import { shallowEqual } from 'react-redux';

import type { HandleAvailability, Person, Profile, User } from '@/services/api/types';
import { handleSchema } from '@/utils/validation';

import type { Relationship } from '../models';
import { accountApi } from '../queries/account';
import { peopleApi, type FollowRelation } from '../queries/people';
import { selectCurrentUser, selectCurrentUserId } from '../selectors/session';
import { selectQueuedCountChange, selectRelationship } from '../selectors/social';
import type { RootState } from '../types';
import {
  useDebouncedValue,
  usePagedResult,
  useQueryStatus,
  useSearchQuery,
  useSearchResult,
  type PagedResult,
  type Refetchable,
} from './paging';
import { useAppSelector } from './redux';

function getRelationship(state: RootState, person: Person): Required<Relationship> {
  const relationship = selectRelationship(state, person.id);
  return {
    isFollowing: relationship?.isFollowing ?? person.isFollowing,
    isFollower: relationship?.isFollower ?? person.isFollower,
  };
}

function applyRelationships(state: RootState, profile: Profile): Profile {
  const currentUser = selectCurrentUser(state);
  if (profile.id === currentUser?.id) {
    return {
      ...profile,
      ...currentUser,
      followerCount: profile.followerCount + selectQueuedCountChange(state, 'isFollower'),
      followingCount: profile.followingCount + selectQueuedCountChange(state, 'isFollowing'),
    };
  }
  const { isFollowing, isFollower } = getRelationship(state, profile);
  return {
    ...profile,
    isFollowing,
    isFollower,
    followerCount: profile.followerCount + Number(isFollowing) - Number(profile.isFollowing),
    followingCount: profile.followingCount + Number(isFollower) - Number(profile.isFollower),
  };
}

/** The follow state to show for `person`: the same on every screen, with queued changes applied. */
export function useRelationship(person: Person): Required<Relationship> {
  return useAppSelector((state) => getRelationship(state, person), shallowEqual);
}

export function useProfile(userId: string): Refetchable & { profile: Profile | undefined } {
  const query = peopleApi.useGetProfileQuery(userId);
  const data = query.currentData;
  return {
    refetch: query.refetch,
    profile: useAppSelector((state) => data && applyRelationships(state, data), shallowEqual),
    status: useQueryStatus({ ...query, data }),
  };
}

export function useFollows(userId: string, relation: FollowRelation): PagedResult<Person> {
  const query = peopleApi.useGetFollowsInfiniteQuery({ userId, relation });
  const result = usePagedResult<Person>({ ...query, data: query.currentData });
  // A removed follower disappears at once. An unfollowed person stays, so the tap can be undone.
  const items = useAppSelector(
    (state) =>
      relation === 'followers' && userId === selectCurrentUserId(state)
        ? result.items?.filter((person) => getRelationship(state, person).isFollower)
        : result.items,
    shallowEqual,
  );
  return { ...result, items };
}

export function usePeopleSearch(text: string): PagedResult<Person> {
  return useSearchResult(peopleApi.useSearchPeopleInfiniteQuery(useSearchQuery(text) || skipToken));
}

export function useBlockedUsers(): PagedResult<User> {
  return usePagedResult(accountApi.useGetBlockedUsersInfiniteQuery());
}

/** Undefined until the server has answered for `text`, and while `text` is not a valid handle. */
export function useHandleAvailability(text: string): HandleAvailability | undefined {
  const handle = handleSchema.safeParse(text).data;
  const debouncedHandle = useDebouncedValue(handle);
  const { currentData } = accountApi.useCheckHandleQuery(debouncedHandle ?? skipToken);
  return handle === debouncedHandle ? currentData : undefined;
}
