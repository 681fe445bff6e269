import type { MutationDefinition } from './definition';

export const setFollowing: MutationDefinition<{ userId: string; isFollowing: boolean }> = {
  applyToRelationship: (relationship, { args: { isFollowing } }) => ({
    ...relationship,
    isFollowing,
  }),

  async send({ request }, { args: { userId, isFollowing } }) {
    await request({ method: isFollowing ? 'PUT' : 'DELETE', url: `/users/${userId}/follow` });
    return { kind: 'applied' };
  },

  // Not 'People' or 'Suggestions': a row stays under the user's finger, so that a tap can be undone.
  invalidatedTags: ['Discover', 'Profile'],
};
