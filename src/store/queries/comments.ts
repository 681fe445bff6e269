import type { Comment, Page } from '@/services/api/types';

import { baseApi, CURSOR_PAGING, getPageParams, type Cursor } from './baseApi';

export const commentsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getComments: build.infiniteQuery<Page<Comment>, string, Cursor>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg: listId, pageParam }) => ({
        url: `/lists/${listId}/comments`,
        params: getPageParams(pageParam),
      }),
      providesTags: (_pages, _error, listId) => [{ type: 'Comments', id: listId }],
    }),
  }),
});
