import { skipToken } from '@reduxjs/toolkit/query';
import { shallowEqual } from 'react-redux';

import type { FeedCard, Notification } from '@/services/api/types';

import { feedsApi } from '../queries/feeds';
import { notificationsApi } from '../queries/notifications';
import { selectList } from '../selectors/lists';
import { selectRelationship } from '../selectors/social';
import type { RootState } from '../types';
import { usePagedResult, useSearchQuery, useSearchResult, type PagedResult } from './paging';
import { useAppSelector } from './redux';

function isStillPublic(state: RootState, card: FeedCard): boolean {
  const list = selectList(state, card.id);
  return list !== undefined && (list.visibility === 'public' || list.version < card.version);
}

function isInDiscoverFeed(state: RootState, card: FeedCard): boolean {
  return (
    isStillPublic(state, card) && selectRelationship(state, card.ownerId)?.isFollowing === true
  );
}

/** Hides the cards that a later change has made obsolete, without waiting for a refetch. */
function useVisibleCards(
  result: PagedResult<FeedCard>,
  isVisible: (state: RootState, card: FeedCard) => boolean,
): PagedResult<FeedCard> {
  const items = useAppSelector(
    (state) => result.items?.filter((card) => isVisible(state, card)),
    shallowEqual,
  );
  return { ...result, items };
}

export function useDiscoverFeed(): PagedResult<FeedCard> {
  const query = feedsApi.useGetDiscoverFeedInfiniteQuery();
  return useVisibleCards(usePagedResult(query), isInDiscoverFeed);
}

export function useUserLists(userId: string): PagedResult<FeedCard> {
  const query = feedsApi.useGetUserListsInfiniteQuery(userId);
  return useVisibleCards(usePagedResult(query), isStillPublic);
}

export function usePublicListSearch(text: string): PagedResult<FeedCard> {
  const query = feedsApi.useSearchPublicListsInfiniteQuery(useSearchQuery(text) || skipToken);
  return useVisibleCards(useSearchResult(query), isStillPublic);
}

export function useNotificationFeed(): PagedResult<Notification> {
  return usePagedResult<Notification>(notificationsApi.useGetNotificationsInfiniteQuery());
}
