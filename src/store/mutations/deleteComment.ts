import type { MutationDefinition } from './definition';

export const deleteComment: MutationDefinition<{ listId: string; commentId: string }> = {
  applyToComments: (comments, { args: { commentId } }) =>
    comments.filter((comment) => comment.id !== commentId),

  applyToList: (list) => list && { ...list, commentCount: Math.max(list.commentCount - 1, 0) },

  async send({ request }, { args: { commentId } }) {
    await request({ method: 'DELETE', url: `/comments/${commentId}` });
    return { kind: 'applied' };
  },
};
