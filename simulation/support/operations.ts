import type { Task } from '@/services/api/types';
import * as actions from '@/store';
import { selectTabLists, type List } from '@/store';
import { addCalendarDays } from '@/utils/dates';

import type { Phone } from './phone';
import type { Random } from './random';

const MAX_LIST_COUNT = 2;
const MAX_CLOCK_SKEW_MS = 10 * 60_000;

type Context = {
  phone: Phone;
  others: Phone[];
  random: Random;
  /** Unique to this operation, so that a lost or repeated write shows. */
  text: string;
};

type Operation = { name: string; weight: number; run(context: Context): unknown };

function getRandomDate(random: Random): string {
  return addCalendarDays('2028-02-15', random.getInteger(0, 40));
}

function getOwnLists({ phone }: Context): List[] {
  return selectTabLists(phone.state, 'mine').filter((list) => list.isLoaded);
}

function getLists(context: Context): List[] {
  const sharedLists = selectTabLists(context.phone.state, 'shared');
  return [...getOwnLists(context), ...sharedLists.filter((list) => list.isLoaded)];
}

function onList(
  edit: (list: List, context: Context) => unknown,
  getCandidates = getLists,
): Operation['run'] {
  return (context) => {
    const list = context.random.pick(getCandidates(context));
    if (list) edit(list, context);
  };
}

function onTask(edit: (task: Task, list: List, context: Context) => unknown): Operation['run'] {
  return onList((list, context) => {
    const task = context.random.pick(list.tasks);
    if (task) edit(task, list, context);
  });
}

function editTask(
  getFields: (task: Task, list: List, context: Context) => Partial<actions.TaskFields>,
): Operation['run'] {
  return onTask((task, list, context) =>
    context.phone.dispatch(actions.updateTask(list.id, task.id, getFields(task, list, context))),
  );
}

export function createSharedList({ phone, others, random, text }: Context): void {
  const deadline = getRandomDate(random);
  const listId = phone.dispatch(
    actions.createList({ title: text, description: null, deadline, visibility: 'private' }),
  );
  others.forEach((other) => phone.dispatch(actions.addMember(listId, other.user)));
}

const EDITS: Operation[] = [
  {
    name: 'createList',
    weight: 2,
    run: (context) => getOwnLists(context).length < MAX_LIST_COUNT && createSharedList(context),
  },
  {
    name: 'deleteList',
    weight: 0.1,
    run: onList((list, { phone }) => phone.dispatch(actions.deleteList(list.id)), getOwnLists),
  },
  {
    name: 'shiftDeadline',
    weight: 6,
    run: onList((list, { phone, random }) => {
      const deadline = random.getBoolean(0.1) ? null : getRandomDate(random);
      phone.dispatch(actions.updateList(list.id, { deadline }));
      if (random.getBoolean(0.2)) phone.dispatch(actions.undoDeadlineShift(list.id));
    }, getOwnLists),
  },
  {
    name: 'createTasks',
    weight: 12,
    run: onList((list, { phone, random, text }) => {
      const tasks = Array.from({ length: random.getInteger(1, 3) }, (_, index) => ({
        title: `${text}.${index}`,
        dueDate: random.getBoolean() ? getRandomDate(random) : null,
      }));
      phone.dispatch(actions.createTasks(list.id, tasks));
    }),
  },
  { name: 'tick', weight: 16, run: editTask((task) => ({ done: !task.done })) },
  { name: 'rename', weight: 10, run: editTask((_task, _list, { text }) => ({ title: text })) },
  {
    name: 'setDueDate',
    weight: 10,
    run: editTask((_task, _list, { random }) => ({ dueDate: getRandomDate(random) })),
  },
  {
    name: 'assign',
    weight: 4,
    run: editTask((_task, list, { random }) => ({ assigneeId: random.pick(list.members)?.id })),
  },
  {
    name: 'moveTask',
    weight: 8,
    run: onTask((task, list, { phone, random }) => {
      const anchor = random.pick([null, ...list.tasks.filter((other) => other !== task)]);
      phone.dispatch(actions.moveTask(list.id, task.id, anchor?.id ?? null));
    }),
  },
  {
    name: 'deleteTask',
    weight: 5,
    run: onTask((task, list, { phone, random }) => {
      phone.dispatch(actions.deleteTask(list.id, task.id));
      if (random.getBoolean(0.3)) phone.dispatch(actions.undoTaskDeletion(task.id));
    }),
  },
  {
    name: 'uncheckAll',
    weight: 1,
    run: onList((list, { phone }) => phone.dispatch(actions.uncheckAllTasks(list.id))),
  },
  {
    name: 'deleteDone',
    weight: 2,
    run: onList((list, { phone }) => phone.dispatch(actions.deleteDoneTasks(list.id))),
  },
  {
    name: 'favorite',
    weight: 2,
    run: onList((list, { phone }) =>
      phone.dispatch(actions.setFavorite(list.id, !list.isFavorite)),
    ),
  },
  {
    name: 'react',
    weight: 3,
    run: onList((list, { phone, random }) =>
      phone.dispatch(actions.toggleListReaction(list.id, random.getBoolean() ? 1 : -1)),
    ),
  },
  {
    name: 'comment',
    weight: 3,
    run: onList((list, { phone, text }) => phone.dispatch(actions.createComment(list.id, text))),
  },
  {
    name: 'message',
    weight: 4,
    run({ phone, others, random, text }) {
      const other = random.pick(others);
      if (other) phone.dispatch(actions.sendMessage(other.user, text));
    },
  },
];

function pickByWeight(random: Random, operations: Operation[]): Operation | undefined {
  const tickets = operations.flatMap((operation) => Array(operation.weight * 10).fill(operation));
  return random.pick<Operation>(tickets);
}

/** Draws edits until one finds something to change. */
export function makeRandomEdit(context: Context): void {
  const mutationCount = context.phone.outcomes.size;
  while (context.phone.outcomes.size === mutationCount) {
    pickByWeight(context.random, EDITS)?.run(context);
  }
}

export type Disruption = 'disconnection' | 'restart' | 'clockChange';

/** Now and then disconnects, reconnects or restarts the phone, or sets its clock wrong. */
export async function disruptRandomly(
  phone: Phone,
  random: Random,
): Promise<Disruption | undefined> {
  if (!phone.isConnected && random.getBoolean(0.15)) {
    await phone.setConnected(true);
  } else if (phone.isConnected && random.getBoolean(0.04)) {
    await phone.setConnected(false);
    return 'disconnection';
  } else if (random.getBoolean(0.02)) {
    await phone.restart();
    return 'restart';
  } else if (random.getBoolean(0.02)) {
    phone.clockSkewMs = random.getInteger(-MAX_CLOCK_SKEW_MS, MAX_CLOCK_SKEW_MS);
    return 'clockChange';
  }
  return undefined;
}
