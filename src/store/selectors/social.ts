import { createSelector } from '@reduxjs/toolkit';

import type { Relationship } from '../models';
import { applyToRelationship, getUserId } from '../mutations/registry';
import type { RootState } from '../types';
import { selectAppliedMutations } from './queue';

const selectConfirmedRelationships = (state: RootState): Record<string, Relationship> =>
  state.social.relationships;

/** Only the relationships that queued mutations change. */
const selectQueuedRelationships = createSelector(
  [selectConfirmedRelationships, selectAppliedMutations],
  (confirmed, mutations) => {
    const relationships: Record<string, Relationship> = {};
    for (const mutation of mutations) {
      const userId = getUserId(mutation);
      if (!userId) continue;
      const relationship = relationships[userId] ?? confirmed[userId] ?? {};
      relationships[userId] = applyToRelationship(relationship, mutation);
    }
    return relationships;
  },
);

export function selectRelationship(state: RootState, userId: string): Relationship | undefined {
  return selectQueuedRelationships(state)[userId] ?? selectConfirmedRelationships(state)[userId];
}

/** What queued mutations add to the user's own following count or follower count. */
export function selectQueuedCountChange(state: RootState, field: keyof Relationship): number {
  const confirmed = selectConfirmedRelationships(state);
  return Object.entries(selectQueuedRelationships(state)).reduce(
    (change, [userId, relationship]) =>
      change + Number(relationship[field] ?? false) - Number(confirmed[userId]?.[field] ?? false),
    0,
  );
}
