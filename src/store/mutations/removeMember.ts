import { removeMemberFromList } from '../listUpdates';
import type { MutationDefinition } from './definition';

export type MembershipArgs = { listId: string; memberId: string };

export const removeMember: MutationDefinition<MembershipArgs> = {
  applyToList: (list, { args: { memberId } }) => list && removeMemberFromList(list, memberId),

  async send({ request }, { args: { listId, memberId } }) {
    await request({ method: 'DELETE', url: `/lists/${listId}/members/${memberId}` });
    return { kind: 'refetch' };
  },
};
