import type { List } from '../models';
import { getListId, type Mutation, type MutationType } from './registry';

const TYPES_OPEN_TO_NON_MEMBERS: MutationType[] = [
  'createComment',
  'deleteComment',
  'setFavorite',
  'setReaction',
];

function getTargetIds({ args }: Mutation): (string | null)[] {
  return [
    'listId' in args ? args.listId : null,
    'taskId' in args ? args.taskId : null,
    'commentId' in args ? args.commentId : null,
  ];
}

function getCreatedIds(mutation: Mutation): string[] {
  switch (mutation.type) {
    case 'createList':
      return [mutation.args.listId];
    case 'createTasks':
      return mutation.args.tasks.map((task) => task.id);
    case 'createComment':
      return [mutation.args.commentId];
    default:
      return [];
  }
}

function findTargeting(queue: Mutation[], ids: string[]): Mutation[] {
  return queue.filter((mutation) => getTargetIds(mutation).some((id) => id && ids.includes(id)));
}

/** The mutations that cannot succeed without the entities that `mutation` creates. */
export function findDependents(queue: Mutation[], mutation: Mutation): Mutation[] {
  return findTargeting(queue, getCreatedIds(mutation));
}

/**
 * The mutations that the server would refuse for the same reason as `mutation`, given its list as
 * refetched after the refusal: the list is gone, the user is no longer a member, or the task is gone.
 */
export function findRefusedAlike(
  queue: Mutation[],
  mutation: Mutation,
  list: List | undefined,
): Mutation[] {
  const listMutations = queue.filter((other) => getListId(other) === getListId(mutation));
  if (!list) return listMutations;
  if (list.role === null) {
    return listMutations.filter(({ type }) => !TYPES_OPEN_TO_NON_MEMBERS.includes(type));
  }

  const { args } = mutation;
  const isTaskGone = 'taskId' in args && !list.tasks.some((task) => task.id === args.taskId);
  return isTaskGone ? findTargeting(listMutations, [args.taskId]) : [];
}
