import type { MutationDefinition } from './definition';

export const deleteList: MutationDefinition<{ listId: string }> = {
  applyToList: () => undefined,

  async send({ request }, { args: { listId } }) {
    await request({ method: 'DELETE', url: `/lists/${listId}` });
    return { kind: 'applied' };
  },

  invalidatedTags: ['Notifications', 'Profile', 'PublicLists'],
};
