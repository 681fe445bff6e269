import type { MutationDefinition } from './definition';

export const setFavorite: MutationDefinition<{ listId: string; isFavorite: boolean }> = {
  applyToList: (list, { args: { isFavorite } }) => list && { ...list, isFavorite },

  async send({ request }, { args: { listId, isFavorite } }) {
    await request({ method: isFavorite ? 'PUT' : 'DELETE', url: `/lists/${listId}/favorite` });
    return { kind: 'refetch' };
  },
};
