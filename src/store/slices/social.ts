import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { mutationConfirmed } from '../actions';
import type { Relationship } from '../models';
import { applyToRelationship, getUserId } from '../mutations/registry';

export type SocialState = {
  /** Server-confirmed follows, collected from every response that names a user. */
  relationships: Record<string, Relationship>;
  /** The revision of the latest reaction totals received for each list or comment. */
  reactionRevisions: Record<string, number>;
};

const initialState: SocialState = { relationships: {}, reactionRevisions: {} };

export const socialSlice = createSlice({
  name: 'social',
  initialState,
  reducers: {
    relationshipsReceived(state, { payload }: PayloadAction<({ id: string } & Relationship)[]>) {
      for (const { id, isFollowing, isFollower } of payload) {
        const relationship = (state.relationships[id] ??= {});
        relationship.isFollowing = isFollowing ?? relationship.isFollowing;
        relationship.isFollower = isFollower ?? relationship.isFollower;
      }
    },
    reactionRevisionReceived(
      state,
      { payload }: PayloadAction<{ targetId: string; revision: number }>,
    ) {
      state.reactionRevisions[payload.targetId] = payload.revision;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(mutationConfirmed, (state, { payload: { mutation } }) => {
      const userId = getUserId(mutation);
      if (!userId) return;
      state.relationships[userId] = applyToRelationship(
        state.relationships[userId] ?? {},
        mutation,
      );
    }),
});

export const { relationshipsReceived, reactionRevisionReceived } = socialSlice.actions;
