import type { Comment, ReactionTotals, ReactionValue } from '@/services/api/types';

import {
  affectsComments,
  applyToComments,
  applyToRelationship,
  getListId,
  getUserId,
  type Mutation,
} from '../mutations/registry';
import { commentsApi } from '../queries/comments';
import { peopleApi } from '../queries/people';
import { selectCurrentUserId } from '../selectors/session';
import { listCountsReceived } from '../slices/lists';
import { reactionRevisionReceived } from '../slices/social';
import type { AppThunk } from '../types';

// Confirmed comments and profiles live in the query cache, which these thunks keep in step.

function updateComments(
  listId: string,
  update: (comments: Comment[], pageIndex: number) => Comment[],
): AppThunk {
  return (dispatch) => {
    dispatch(
      commentsApi.util.updateQueryData('getComments', listId, ({ pages }) => {
        pages.forEach((page, pageIndex) => {
          page.items = update(page.items, pageIndex);
        });
      }),
    );
  };
}

function updateOwnCounts(mutation: Mutation, userId: string): AppThunk {
  return (dispatch, getState) => {
    const before = getState().social.relationships[userId] ?? {};
    const after = applyToRelationship(before, mutation);
    const currentUserId = selectCurrentUserId(getState());
    if (!currentUserId || after === before) return;
    dispatch(
      peopleApi.util.updateQueryData('getProfile', currentUserId, (profile) => {
        profile.followingCount += Number(!!after.isFollowing) - Number(!!before.isFollowing);
        profile.followerCount += Number(!!after.isFollower) - Number(!!before.isFollower);
      }),
    );
  };
}

/** Call just before `mutationConfirmed`, so that the change stays on screen once it is dequeued. */
export function applyToQueryCache(mutation: Mutation): AppThunk {
  return (dispatch) => {
    const listId = getListId(mutation);
    if (listId && affectsComments(mutation)) {
      const isCreation = mutation.type === 'createComment';
      dispatch(
        updateComments(listId, (comments, pageIndex) =>
          isCreation && pageIndex > 0 ? comments : applyToComments(comments, mutation),
        ),
      );
    }
    const userId = getUserId(mutation);
    if (userId) dispatch(updateOwnCounts(mutation, userId));
  };
}

/** `myReaction` is undefined when the totals do not say who reacted. */
export function receiveReactionTotals(
  { listId, targetType, targetId, upCount, downCount, revision }: ReactionTotals,
  myReaction: ReactionValue | null | undefined,
): AppThunk {
  return (dispatch, getState) => {
    const isNewest = revision >= (getState().social.reactionRevisions[targetId] ?? 0);
    if (isNewest) dispatch(reactionRevisionReceived({ targetId, revision }));
    else if (myReaction === undefined) return;

    const fields = {
      ...(isNewest && { upCount, downCount }),
      ...(myReaction !== undefined && { myReaction }),
    };
    if (targetType === 'list') {
      dispatch(listCountsReceived({ listId, fields }));
    } else {
      dispatch(
        updateComments(listId, (comments) =>
          comments.map((comment) =>
            comment.id === targetId ? { ...comment, ...fields } : comment,
          ),
        ),
      );
    }
  };
}
