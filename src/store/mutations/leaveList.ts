import { removeMemberFromList } from '../listUpdates';
import type { MutationDefinition } from './definition';
import { removeMember, type MembershipArgs } from './removeMember';

export const leaveList: MutationDefinition<MembershipArgs> = {
  applyToList: (list, { args: { memberId } }) =>
    list?.visibility === 'public'
      ? { ...removeMemberFromList(list, memberId), role: null }
      : undefined,

  send: removeMember.send,
};
