import type {
  DeletionSummary,
  HandleAvailability,
  Page,
  ProfileUpdate,
  ReportCreate,
  User,
} from '@/services/api/types';

import { userReceived } from '../slices/session';
import { relationshipsReceived } from '../slices/social';
import { baseApi, CURSOR_PAGING, getPageParams, type Cursor } from './baseApi';
import { QUERY_TAGS } from './tags';

export const accountApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    checkHandle: build.query<HandleAvailability, string>({
      query: (handle) => ({ url: `/handles/${encodeURIComponent(handle)}` }),
    }),

    updateProfile: build.mutation<User, ProfileUpdate>({
      query: (data) => ({
        method: 'PATCH',
        url: '/me',
        data,
        normalize: (user: User) => [userReceived(user)],
      }),
      invalidatesTags: ['Comments', 'People', 'Profile', 'PublicLists'],
    }),

    getDeletionSummary: build.query<DeletionSummary, void>({
      query: () => ({ url: '/me/deletion-summary' }),
    }),

    getBlockedUsers: build.infiniteQuery<Page<User>, void, Cursor>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ pageParam }) => ({ url: '/me/blocks', params: getPageParams(pageParam) }),
      providesTags: ['Blocks'],
    }),

    setBlocked: build.mutation<null, { userId: string; isBlocked: boolean }>({
      query: ({ userId, isBlocked }) => ({
        method: isBlocked ? 'PUT' : 'DELETE',
        url: `/users/${userId}/block`,
        normalize: () => [
          relationshipsReceived([{ id: userId, isFollowing: false, isFollower: false }]),
        ],
      }),
      invalidatesTags: QUERY_TAGS,
    }),

    createReport: build.mutation<null, ReportCreate>({
      query: (data) => ({ method: 'POST', url: '/reports', data }),
    }),
  }),
});

export const {
  useCreateReportMutation,
  useGetDeletionSummaryQuery,
  useSetBlockedMutation,
  useUpdateProfileMutation,
} = accountApi;
