import { weakMapMemoize } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';

import type { Comment } from '@/services/api/types';

import { affectsComments, applyToComments, getListId } from '../mutations/registry';
import { commentsApi } from '../queries/comments';
import { selectAppliedMutations, selectIsCreationQueued } from '../selectors/queue';
import { usePagedResult, type PagedResult } from './paging';
import { useAppSelector } from './redux';

export type CommentView = Comment & { isPending: boolean };

const toCommentView = weakMapMemoize((comment: Comment, isPending: boolean): CommentView => ({
  ...comment,
  isPending,
}));

/** Newest first, with queued changes applied: `items` can be non-empty in any `status`. */
export function useComments(listId: string): PagedResult<CommentView> & { items: CommentView[] } {
  const isNewList = useAppSelector((state) => selectIsCreationQueued(state, listId));
  const result = usePagedResult<Comment>(
    commentsApi.useGetCommentsInfiniteQuery(listId, { skip: isNewList }),
  );
  const mutations = useAppSelector(
    (state) =>
      selectAppliedMutations(state).filter(
        (mutation) => affectsComments(mutation) && getListId(mutation) === listId,
      ),
    shallowEqual,
  );

  const items = useMemo(() => {
    const pendingIds = new Set(
      mutations.map((mutation) => mutation.type === 'createComment' && mutation.args.commentId),
    );
    return mutations
      .reduce((comments, mutation) => applyToComments(comments, mutation), result.items ?? [])
      .map((comment) => toCommentView(comment, pendingIds.has(comment.id)));
  }, [mutations, result.items]);

  return { ...result, items, status: isNewList ? 'ready' : result.status };
}
