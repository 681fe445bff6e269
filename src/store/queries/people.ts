import type { Page, Person, Profile, Suggestion } from '@/services/api/types';

import { relationshipsReceived } from '../slices/social';
import { baseApi, CURSOR_PAGING, getPageParams, type Cursor, type QueryRequest } from './baseApi';

export type FollowRelation = 'followers' | 'following';

function requestPeople(url: string, params: QueryRequest['params']): QueryRequest {
  return { url, params, normalize: (page: Page<Person>) => [relationshipsReceived(page.items)] };
}

export const peopleApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getProfile: build.query<Profile, string>({
      query: (userId) => ({
        url: `/users/${userId}`,
        normalize: (profile: Profile) => [relationshipsReceived([profile])],
      }),
      providesTags: ['Profile'],
    }),

    getFollows: build.infiniteQuery<
      Page<Person>,
      { userId: string; relation: FollowRelation },
      Cursor
    >({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg: { userId, relation }, pageParam }) =>
        requestPeople(`/users/${userId}/${relation}`, getPageParams(pageParam)),
      providesTags: ['People'],
    }),

    searchPeople: build.infiniteQuery<Page<Person>, string, Cursor>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg: query, pageParam }) =>
        requestPeople('/users', { query, ...getPageParams(pageParam) }),
      providesTags: ['People'],
    }),

    getSuggestions: build.query<Suggestion[], void>({
      query: () => requestPeople('/me/suggestions', {}),
      transformResponse: (page: Page<Suggestion>) => page.items,
      providesTags: ['Suggestions'],
    }),
  }),
});

export const { useGetSuggestionsQuery } = peopleApi;
