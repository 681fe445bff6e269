import { mutationsDropped } from '../actions';
import { getNextTimestamp } from '../clock';
import { findDependents } from '../mutations/dependents';
import type { Mutation, MutationArgs, MutationType } from '../mutations/registry';
import { selectMutations } from '../selectors/queue';
import { mutationQueued, queueResumed } from '../slices/queue';
import type { AppThunk } from '../types';
import { synchronize } from './sync';

/** Returns the mutation's id. */
export function enqueueMutation<Type extends MutationType>(
  type: Type,
  args: MutationArgs[Type],
  subject: string,
): AppThunk<string> {
  return (dispatch, getState, { services }) => {
    const { queue, device } = getState();
    const timestamp = getNextTimestamp(queue, services.getCurrentTime() + device.clockOffsetMs);
    const id = services.createUuid();
    const mutation = { id, type, args, updatedAt: new Date(timestamp).toISOString(), subject };
    dispatch(mutationQueued(mutation as Mutation));
    return id;
  };
}

export function retryPendingChanges(): AppThunk {
  return (dispatch, _getState, { services }) => {
    dispatch(queueResumed());
    void services.connectivity.checkIsOnline();
  };
}

/** Also discards the later changes to whatever the mutation would have created. */
export function discardPendingChange(mutationId: string): AppThunk {
  return (dispatch, getState) => {
    const queue = selectMutations(getState());
    const mutation = queue.find(({ id }) => id === mutationId);
    if (!mutation) return;
    const mutations = [...new Set([mutation, ...findDependents(queue, mutation)])];
    dispatch(mutationsDropped({ mutations, code: null }));
    // The server may have committed an attempt whose response was lost.
    void dispatch(synchronize());
  };
}
