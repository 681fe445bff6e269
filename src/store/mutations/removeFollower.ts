import type { MutationDefinition } from './definition';

export const removeFollower: MutationDefinition<{ userId: string }> = {
  applyToRelationship: (relationship) => ({ ...relationship, isFollower: false }),

  async send({ request }, { args: { userId } }) {
    await request({ method: 'DELETE', url: `/me/followers/${userId}` });
    return { kind: 'applied' };
  },

  invalidatedTags: ['Profile', 'Suggestions'],
};
