import type { Comment, ReactionValue, User } from '@/services/api/types';

import { selectList } from '../selectors/lists';
import type { AppThunk } from '../types';
import { getListTitle } from './lists';
import { enqueueMutation } from './queue';
import { requireCurrentUser } from './session';

export function setFollowing(user: User, isFollowing: boolean): AppThunk {
  return (dispatch) => {
    dispatch(enqueueMutation('setFollowing', { userId: user.id, isFollowing }, user.displayName));
  };
}

export function removeFollower(user: User): AppThunk {
  return (dispatch) => {
    dispatch(enqueueMutation('removeFollower', { userId: user.id }, user.displayName));
  };
}

/** The same thumb again removes the reaction; the other thumb switches it. */
export function toggleListReaction(listId: string, thumb: ReactionValue): AppThunk {
  return (dispatch, getState) => {
    const list = selectList(getState(), listId);
    if (!list) return;
    const value = list.myReaction === thumb ? null : thumb;
    dispatch(enqueueMutation('setReaction', { listId, commentId: null, value }, list.title));
  };
}

/** `comment` is the one on screen, which includes the queued reactions. */
export function toggleCommentReaction(comment: Comment, thumb: ReactionValue): AppThunk {
  return (dispatch, getState) => {
    const { id: commentId, listId, myReaction } = comment;
    const args = { listId, commentId, value: myReaction === thumb ? null : thumb };
    dispatch(enqueueMutation('setReaction', args, getListTitle(getState(), listId)));
  };
}

export function createComment(listId: string, text: string): AppThunk {
  return (dispatch, getState, { services }) => {
    const author = dispatch(requireCurrentUser());
    const args = { listId, commentId: services.createUuid(), body: text.trim(), author };
    dispatch(enqueueMutation('createComment', args, getListTitle(getState(), listId)));
  };
}

export function deleteComment({ id: commentId, listId }: Comment): AppThunk {
  return (dispatch, getState) => {
    const title = getListTitle(getState(), listId);
    dispatch(enqueueMutation('deleteComment', { listId, commentId }, title));
  };
}
