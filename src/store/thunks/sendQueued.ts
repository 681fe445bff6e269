import type { ApiRequest } from '@/services/api/client';
import { ApiError, isRefusal, toApiFailure, type ApiFailure } from '@/services/api/errors';

import { mutationConfirmed, mutationsDropped, noticeRaised } from '../actions';
import { getRetryDelayMs } from '../backoff';
import { hasVersionGap } from '../listUpdates';
import type { MutationResult, MutationTransport } from '../mutations/definition';
import { findDependents, findRefusedAlike } from '../mutations/dependents';
import {
  affectsComments,
  getInvalidatedTags,
  getListId,
  sendMutation,
  type Mutation,
} from '../mutations/registry';
import { baseApi } from '../queries/baseApi';
import { selectIsCreationQueued, selectMutations } from '../selectors/queue';
import { selectToken } from '../selectors/session';
import { connectivityChanged } from '../slices/device';
import { mutationFailed, mutationRateLimited } from '../slices/queue';
import { hasMessageGap } from '../threadUpdates';
import type { AppThunk, Dependencies, RootState } from '../types';
import { fetchNewestMessages } from './chatSync';
import { ignoreNotFound } from './fetching';
import { omitUnchanged } from './lists';
import { fetchList } from './listSync';
import { applyToQueryCache, receiveReactionTotals } from './queryCache';
import { expireSession } from './session';

const DEFAULT_RATE_LIMIT_DELAY_MS = 10_000;

/** False once the user has discarded the mutation or the session has ended. */
function isStillQueued(state: RootState, mutation: Mutation): boolean {
  return selectToken(state) !== null && selectMutations(state).includes(mutation);
}

function createTransport({ apiClient, realtime }: Dependencies, key: string): MutationTransport {
  return {
    realtime,
    request<Body>(request: ApiRequest) {
      const response = apiClient.request<Body>({ ...request, headers: { 'Idempotency-Key': key } });
      return request.method === 'DELETE' ? response.catch(ignoreNotFound) : response;
    },
  };
}

function needsRefetch(state: RootState, result: MutationResult): boolean {
  if (result.kind !== 'tasks') return result.kind === 'refetch';
  return hasVersionGap(state.lists.byId[result.change.listId], result.change);
}

/** The 204 of a repeated request names no fields, so the refetched values have to tell. */
function getLostFields({ lists }: RootState, mutation: Mutation, result: MutationResult): string[] {
  if ('rejectedFields' in result) return result.rejectedFields ?? [];
  if (mutation.type !== 'updateTask' && mutation.type !== 'updateList') return [];

  const { args } = mutation;
  const list = lists.byId[args.listId];
  const stored = 'taskId' in args ? list?.tasks.find((task) => task.id === args.taskId) : list;
  return Object.keys((stored && omitUnchanged<object>(stored, args.changes)) ?? {});
}

/** Fetches what the result does not tell: exact comment counts, missed messages, changed feeds. */
function refetchAffectedData(mutation: Mutation, result: MutationResult): AppThunk {
  return (dispatch, getState) => {
    const tags = getInvalidatedTags(mutation);
    if (tags.length > 0) dispatch(baseApi.util.invalidateTags(tags));

    const listId = getListId(mutation);
    if (listId && affectsComments(mutation) && result.kind !== 'reaction') {
      dispatch(baseApi.util.invalidateTags([{ type: 'Comments', id: listId }]));
      if (result.kind === 'applied') void dispatch(fetchList(listId));
    }
    if (mutation.type === 'sendMessage') {
      const thread = getState().chat.threads[mutation.args.userId];
      if (thread && hasMessageGap(thread)) void dispatch(fetchNewestMessages(thread.otherUser.id));
    }
  };
}

function confirmMutation(mutation: Mutation, result: MutationResult): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    // Dequeuing before the confirmed state has the change would make it flicker off the screen.
    const listId = getListId(mutation);
    if (listId && needsRefetch(getState(), result)) {
      const failure = await dispatch(fetchList(listId));
      if (failure) throw new ApiError(failure);
    }

    if (result.kind === 'reaction') {
      dispatch(receiveReactionTotals(result.totals, result.totals.myReaction));
    } else {
      dispatch(applyToQueryCache(mutation));
    }
    dispatch(mutationConfirmed({ mutation, result }));
    dispatch(refetchAffectedData(mutation, result));

    const fields = getLostFields(getState(), mutation, result);
    if (fields.length > 0) dispatch(noticeRaised({ type: 'editLost', mutation, fields }));
  };
}

function refuseMutation(mutation: Mutation, failure: ApiFailure): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    // The refetch shows whether the user has lost the list, so that one notice covers all its edits.
    const listId = getListId(mutation);
    const hasRefetched =
      listId !== undefined &&
      (failure.status === 403 || failure.status === 404) &&
      !selectIsCreationQueued(getState(), listId) &&
      (await dispatch(fetchList(listId))) === null;
    if (!isStillQueued(getState(), mutation)) return;

    const queue = selectMutations(getState());
    const refusedAlike = hasRefetched
      ? findRefusedAlike(queue, mutation, getState().lists.byId[listId])
      : [];
    const mutations = [...new Set([mutation, ...findDependents(queue, mutation), ...refusedAlike])];
    const { code } = failure;
    dispatch(mutationsDropped({ mutations, code }));
    if (!isChatMutation(mutation)) {
      dispatch(noticeRaised({ type: 'refused', mutation, code, refusedCount: mutations.length }));
    }
  };
}

/** A message shows its own state in the thread, and a read receipt is not the user's concern. */
function isChatMutation({ type }: Mutation): boolean {
  return type === 'sendMessage' || type === 'markConversationRead';
}

function scheduleRetry(mutation: Mutation): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const isOnline = await services.connectivity.checkIsOnline();
    dispatch(connectivityChanged(isOnline));
    if (!isOnline || !isStillQueued(getState(), mutation)) return;

    const { failure } = getState().queue;
    const count = failure?.mutationId === mutation.id ? failure.count + 1 : 1;
    dispatch(
      mutationFailed({ mutationId: mutation.id, count, retryDelayMs: getRetryDelayMs(count) }),
    );
    if (count === 1 && !isChatMutation(mutation)) dispatch(noticeRaised({ type: 'retrying' }));
  };
}

/** Makes one attempt, and records its outcome in the queue. Never rejects. */
export function sendQueuedMutation(mutation: Mutation): AppThunk<Promise<void>> {
  return async (dispatch, getState, dependencies) => {
    const token = selectToken(getState());
    const isSameSession = (): boolean => selectToken(getState()) === token;
    try {
      const result = await sendMutation(createTransport(dependencies, mutation.id), mutation);
      if (isSameSession()) await dispatch(confirmMutation(mutation, result));
    } catch (error) {
      if (!isSameSession()) return;
      const failure = toApiFailure(error);
      if (failure.status === 401) {
        dispatch(expireSession());
      } else if (failure.status === 429) {
        dispatch(mutationRateLimited(failure.retryAfterMs ?? DEFAULT_RATE_LIMIT_DELAY_MS));
      } else {
        await dispatch(
          isRefusal(failure) ? refuseMutation(mutation, failure) : scheduleRetry(mutation),
        );
      }
    }
  };
}
