import type { ListDetail, User } from '@/services/api/types';

import { toListResult, type MutationDefinition } from './definition';

export type ListFields = Pick<ListDetail, 'title' | 'description' | 'deadline' | 'visibility'>;

export const createList: MutationDefinition<{ listId: string; fields: ListFields; owner: User }> = {
  applyToList: (list, { args: { listId, fields, owner }, updatedAt }) =>
    list ?? {
      ...fields,
      id: listId,
      ownerId: owner.id,
      createdAt: updatedAt,
      updatedAt,
      version: 0,
      role: 'owner',
      isFavorite: false,
      taskCount: 0,
      doneCount: 0,
      upCount: 0,
      downCount: 0,
      myReaction: null,
      commentCount: 0,
      memberCount: 1,
      members: [{ ...owner, role: 'owner' }],
      tasks: [],
      isLoaded: true,
    },

  send: ({ request }, { args: { listId, fields } }) =>
    request<ListDetail>({ method: 'POST', url: '/lists', data: { id: listId, ...fields } }).then(
      toListResult,
    ),

  invalidatedTags: ['Profile', 'PublicLists'],
};
