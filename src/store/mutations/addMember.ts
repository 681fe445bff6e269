import type { User } from '@/services/api/types';

import type { MutationDefinition } from './definition';

export const addMember: MutationDefinition<{ listId: string; user: User }> = {
  applyToList(list, { args: { user } }) {
    if (!list || list.members.some((member) => member.id === user.id)) return list;
    return {
      ...list,
      members: [...list.members, { ...user, role: 'editor' }],
      memberCount: list.memberCount + 1,
    };
  },

  async send({ request }, { args: { listId, user } }) {
    await request({ method: 'PUT', url: `/lists/${listId}/members/${user.id}` });
    return { kind: 'refetch' };
  },
};
