import type { Comment } from '@/services/api/types';

import type { List, Relationship, Thread } from '../models';
import type { QueryTag } from '../queries/tags';
import type { MutationDefinition, MutationResult, MutationTransport } from './definition';
import { addMember } from './addMember';
import { createComment } from './createComment';
import { createList } from './createList';
import { createTasks } from './createTasks';
import { deleteComment } from './deleteComment';
import { deleteList } from './deleteList';
import { deleteTask } from './deleteTask';
import { deleteTasks } from './deleteTasks';
import { leaveList } from './leaveList';
import { markConversationRead } from './markConversationRead';
import { moveTask } from './moveTask';
import { removeFollower } from './removeFollower';
import { removeMember } from './removeMember';
import { sendMessage } from './sendMessage';
import { setFavorite } from './setFavorite';
import { setFollowing } from './setFollowing';
import { setReaction } from './setReaction';
import { uncheckTasks } from './uncheckTasks';
import { updateList } from './updateList';
import { updateTask } from './updateTask';

const definitionsByType = {
  addMember,
  createComment,
  createList,
  createTasks,
  deleteComment,
  deleteList,
  deleteTask,
  deleteTasks,
  leaveList,
  markConversationRead,
  moveTask,
  removeFollower,
  removeMember,
  sendMessage,
  setFavorite,
  setFollowing,
  setReaction,
  uncheckTasks,
  updateList,
  updateTask,
};

export type MutationType = keyof typeof definitionsByType;

export type MutationArgs = {
  [Type in MutationType]: (typeof definitionsByType)[Type] extends MutationDefinition<infer Args>
    ? Args
    : never;
};

export type Mutation<Types extends MutationType = MutationType> = {
  [Type in Types]: {
    id: string;
    type: Type;
    args: MutationArgs[Type];
    updatedAt: string;
    /** The title or name that identifies the change to the user, even once its target is gone. */
    subject: string;
  };
}[Types];

// As a mapped type, this lets TypeScript match each mutation's `type` with its `args`.
const definitions: { [Type in MutationType]: MutationDefinition<MutationArgs[Type]> } =
  definitionsByType;

export function isMutationType(type: string): type is MutationType {
  return Object.hasOwn(definitions, type);
}

export function getListId({ args }: Mutation): string | undefined {
  return 'listId' in args ? args.listId : undefined;
}

export function getUserId({ args }: Mutation): string | undefined {
  return 'userId' in args ? args.userId : undefined;
}

export function getInvalidatedTags({ type }: Mutation): QueryTag[] {
  return definitions[type].invalidatedTags ?? [];
}

export function affectsComments({ type }: Mutation): boolean {
  return definitions[type].applyToComments !== undefined;
}

export function applyToList<Type extends MutationType>(
  list: List | undefined,
  mutation: Mutation<Type>,
): List | undefined {
  const apply = definitions[mutation.type].applyToList;
  return apply ? apply(list, mutation) : list;
}

export function applyToComments<Type extends MutationType>(
  comments: Comment[],
  mutation: Mutation<Type>,
): Comment[] {
  return definitions[mutation.type].applyToComments?.(comments, mutation) ?? comments;
}

export function applyToRelationship<Type extends MutationType>(
  relationship: Relationship,
  mutation: Mutation<Type>,
): Relationship {
  return definitions[mutation.type].applyToRelationship?.(relationship, mutation) ?? relationship;
}

export function applyToThread<Type extends MutationType>(
  thread: Thread | undefined,
  mutation: Mutation<Type>,
): Thread | undefined {
  return definitions[mutation.type].applyToThread?.(thread, mutation) ?? thread;
}

export function sendMutation<Type extends MutationType>(
  transport: MutationTransport,
  mutation: Mutation<Type>,
): Promise<MutationResult> {
  return definitions[mutation.type].send(transport, mutation);
}
