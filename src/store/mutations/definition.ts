import type { ApiRequest } from '@/services/api/client';
import type {
  Comment,
  ListDetail,
  Message,
  ReactionResult,
  TaskChange,
} from '@/services/api/types';
import type { Realtime } from '@/services/realtime';

import type { List, Relationship, Thread } from '../models';
import type { QueryTag } from '../queries/tags';

/** How the confirmed state learns what a mutation did on the server. */
export type MutationResult =
  | { kind: 'list'; list: ListDetail; rejectedFields?: string[] }
  | { kind: 'tasks'; change: TaskChange; rejectedFields?: string[] }
  | { kind: 'reaction'; totals: ReactionResult }
  | { kind: 'message'; message: Message }
  /** The server did exactly what the mutation's apply functions do. */
  | { kind: 'applied' }
  /** The response does not tell, so the list is fetched before the mutation is dequeued. */
  | { kind: 'refetch' };

export type MutationPayload<Args> = { args: Args; updatedAt: string };

export type MutationTransport = {
  /** Resolves to null for 204, which also answers a repeated request, and for a DELETE's 404. */
  request<Body>(request: ApiRequest): Promise<Body | null>;
  realtime: Realtime;
};

type Apply<State, Args> = (state: State, mutation: MutationPayload<Args>) => State;

/**
 * A queued write. `args.listId` names the list and comments that it applies to, and `args.userId`
 * the relationship or thread. A socket event can bring a mutation's own effect into the confirmed
 * state before its response arrives, so applying it again must change nothing.
 */
export type MutationDefinition<Args> = {
  applyToList?: Apply<List | undefined, Args>;
  /** Comments are ordered newest first. */
  applyToComments?: Apply<Comment[], Args>;
  applyToRelationship?: Apply<Relationship, Args>;
  applyToThread?: Apply<Thread | undefined, Args>;
  send(transport: MutationTransport, mutation: MutationPayload<Args>): Promise<MutationResult>;
  invalidatedTags?: QueryTag[];
};

export function toListResult(
  response: (ListDetail & { rejectedFields?: string[] }) | null,
): MutationResult {
  if (!response) return { kind: 'refetch' };
  const { rejectedFields, ...list } = response;
  return { kind: 'list', list, rejectedFields };
}

export function toTasksResult(
  response: (TaskChange & { rejectedFields?: string[] }) | null,
): MutationResult {
  if (!response) return { kind: 'refetch' };
  const { rejectedFields, ...change } = response;
  return { kind: 'tasks', change, rejectedFields };
}
