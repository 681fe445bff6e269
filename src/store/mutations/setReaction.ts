import type { ReactionResult, ReactionValue } from '@/services/api/types';

import type { MutationDefinition } from './definition';

/** The target is the comment, or the list itself when `commentId` is null. */
type Args = { listId: string; commentId: string | null; value: ReactionValue | null };

type Target = Pick<ReactionResult, 'upCount' | 'downCount' | 'myReaction'>;

function applyReaction<T extends Target>(target: T, value: ReactionValue | null): T {
  const getChange = (thumb: ReactionValue): number =>
    Number(value === thumb) - Number(target.myReaction === thumb);
  return {
    ...target,
    upCount: target.upCount + getChange(1),
    downCount: target.downCount + getChange(-1),
    myReaction: value,
  };
}

export const setReaction: MutationDefinition<Args> = {
  applyToList: (list, { args: { commentId, value } }) =>
    list && commentId === null ? applyReaction(list, value) : list,

  applyToComments: (comments, { args: { commentId, value } }) =>
    comments.map((comment) => (comment.id === commentId ? applyReaction(comment, value) : comment)),

  async send({ request }, { args: { listId, commentId, value } }) {
    const url = commentId ? `/comments/${commentId}/reaction` : `/lists/${listId}/reaction`;
    const totals = await request<ReactionResult>(
      value ? { method: 'PUT', url, data: { value } } : { method: 'DELETE', url },
    );
    return totals ? { kind: 'reaction', totals } : { kind: 'refetch' };
  },
};
