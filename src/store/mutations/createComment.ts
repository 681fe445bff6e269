import type { User } from '@/services/api/types';

import type { MutationDefinition } from './definition';

type Args = { listId: string; commentId: string; body: string; author: User };

export const createComment: MutationDefinition<Args> = {
  applyToComments(comments, { args: { listId, commentId, body, author }, updatedAt }) {
    if (comments.some((comment) => comment.id === commentId)) return comments;
    const comment = {
      id: commentId,
      listId,
      authorId: author.id,
      author,
      body,
      createdAt: updatedAt,
      upCount: 0,
      downCount: 0,
      myReaction: null,
    };
    return [comment, ...comments];
  },

  applyToList: (list) => list && { ...list, commentCount: list.commentCount + 1 },

  async send({ request }, { args: { listId, commentId, body } }) {
    const data = { id: commentId, body };
    await request({ method: 'POST', url: `/lists/${listId}/comments`, data });
    return { kind: 'applied' };
  },
};
