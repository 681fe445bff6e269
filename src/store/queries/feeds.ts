import type { FeedCard, ListSummary, Page } from '@/services/api/types';

import { summariesReceived } from '../slices/lists';
import { relationshipsReceived } from '../slices/social';
import { baseApi, CURSOR_PAGING, getPageParams, type Cursor, type QueryRequest } from './baseApi';

function toSummary({ owner, publishedAt, previewTasks, ...summary }: FeedCard): ListSummary {
  return summary;
}

function requestCards(url: string, params: QueryRequest['params']): QueryRequest {
  return {
    url,
    params,
    normalize: (page: Page<FeedCard>) => [summariesReceived(page.items.map(toSummary))],
  };
}

export const feedsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getDiscoverFeed: build.infiniteQuery<Page<FeedCard>, void, Cursor>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ pageParam }) => ({
        url: '/discover',
        params: getPageParams(pageParam),
        normalize: ({ items }: Page<FeedCard>) => [
          summariesReceived(items.map(toSummary)),
          relationshipsReceived(items.map((card) => ({ id: card.ownerId, isFollowing: true }))),
        ],
      }),
      providesTags: ['Discover'],
    }),

    searchPublicLists: build.infiniteQuery<Page<FeedCard>, string, Cursor>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg: query, pageParam }) =>
        requestCards('/discover/search', { query, ...getPageParams(pageParam) }),
      providesTags: ['PublicLists'],
    }),

    getUserLists: build.infiniteQuery<Page<FeedCard>, string, Cursor>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg: userId, pageParam }) =>
        requestCards(`/users/${userId}/lists`, getPageParams(pageParam)),
      providesTags: ['PublicLists'],
    }),
  }),
});
