import assert from 'node:assert/strict';

import type { Conversation, ListDetail, ListSummary, Message, Page } from '@/services/api/types';
import { selectList, type Mutation, type MutationType } from '@/store';
import { isInLibrary } from '@/store/listUpdates';
import { getListId } from '@/store/mutations/registry';
import { selectAllLists } from '@/store/selectors/lists';

import { replayWrites, toModel, type CommittedWrite } from './model';
import type { Outcome, Phone } from './phone';

/** The writes whose success always has a body, so that each commit is observed. */
const OBSERVED_TYPES: MutationType[] = [
  'createList',
  'createTasks',
  'deleteTasks',
  'moveTask',
  'uncheckTasks',
  'updateList',
  'updateTask',
];

function getMutations(phone: Phone, outcome: Outcome): Mutation[] {
  return [...phone.outcomes.values()]
    .filter((entry) => entry.outcome === outcome)
    .map((entry) => entry.mutation);
}

function getWrites(phone: Phone): CommittedWrite[] {
  return phone.commits.map(({ mutationId, response }) => {
    const entry = phone.outcomes.get(mutationId);
    assert.ok(entry, `mutation ${mutationId} was sent but never queued`);
    return { mutation: entry.mutation, response };
  });
}

async function readAllPages<Item>(phone: Phone, url: string): Promise<Item[]> {
  const items: Item[] = [];
  for (let query: string | null = '?limit=100'; query !== null;) {
    const page: Page<Item> = await phone.readServer(url + query);
    items.push(...page.items);
    query = page.nextCursor && `?limit=100&cursor=${encodeURIComponent(page.nextCursor)}`;
  }
  return items;
}

export async function readLists(phone: Phone): Promise<ListDetail[]> {
  const { items } = await phone.readServer<Page<ListSummary>>('/lists');
  return Promise.all(items.map(({ id }) => phone.readServer<ListDetail>(`/lists/${id}`)));
}

export function assertShowsLists(phone: Phone, lists: ListDetail[]): void {
  const shownIds = selectAllLists(phone.state)
    .filter(isInLibrary)
    .map(({ id }) => id);
  assert.deepEqual(shownIds.sort(), lists.map(({ id }) => id).sort());
  for (const list of lists) {
    assert.deepEqual(selectList(phone.state, list.id), { ...list, isLoaded: true });
  }
}

export function assertShowsConversations(phone: Phone, conversations: Conversation[]): void {
  for (const { otherUser, lastMessage, unreadCount } of conversations) {
    const thread = phone.state.chat.threads[otherUser.id];
    assert.deepEqual([thread?.messages.at(-1), thread?.unreadCount], [lastMessage, unreadCount]);
  }
}

export function assertCommittedOnce(phone: Phone): void {
  assert.deepEqual(getMutations(phone, 'queued'), [], 'a queued mutation vanished');
  const committedIds = new Set(phone.commits.map((commit) => commit.mutationId));
  assert.equal(committedIds.size, phone.commits.length, 'a mutation was committed twice');
  const uncommitted = getMutations(phone, 'confirmed').filter(
    ({ id, type }) => OBSERVED_TYPES.includes(type) && !committedIds.has(id),
  );
  assert.deepEqual(uncommitted, [], 'a mutation was confirmed but never committed');
}

/** Here, the only good reason for a refusal is that another member deleted the target. */
export function assertRefusalsJustified(phone: Phone, lists: ListDetail[]): void {
  const unjustified = getMutations(phone, 'refused').filter((mutation) => {
    const { args } = mutation;
    const list = lists.find(({ id }) => id === getListId(mutation));
    if (!list) return !('listId' in args);
    return !('taskId' in args) || list.tasks.some(({ id }) => id === args.taskId);
  });
  assert.deepEqual(unjustified, []);
}

export function assertMatchesModel(phones: Phone[], list: ListDetail): void {
  const writes = phones
    .flatMap(getWrites)
    .filter(({ mutation }) => getListId(mutation) === list.id);
  const creation = writes.map((write) => write.mutation).find(({ type }) => type === 'createList');
  assert.equal(creation?.type, 'createList');
  assert.deepEqual(toModel(list), replayWrites(creation.args.fields.deadline, writes));

  const versionedCount = writes.filter(({ response }) => response.version !== undefined).length;
  assert.equal(list.version, versionedCount + list.members.length - 1, 'unaccounted versions');
  const commentCount = writes.filter(({ mutation }) => mutation.type === 'createComment').length;
  assert.equal(list.commentCount, commentCount);
}

/** The server holds the user's last favorite and thumb for each list. */
export function assertLastChoicesStored(phone: Phone, lists: ListDetail[]): void {
  for (const { id, isFavorite, myReaction } of lists) {
    const expected: Pick<ListDetail, 'isFavorite' | 'myReaction'> = {
      isFavorite: false,
      myReaction: null,
    };
    for (const { type, args } of getMutations(phone, 'confirmed')) {
      if (type === 'setFavorite' && args.listId === id) expected.isFavorite = args.isFavorite;
      if (type === 'setReaction' && args.listId === id) expected.myReaction = args.value;
    }
    assert.deepEqual({ isFavorite, myReaction }, expected);
  }
}

export async function assertMessagesStoredOnceInOrder(phone: Phone): Promise<void> {
  for (const { id, otherUser } of await readAllPages<Conversation>(phone, '/conversations')) {
    const messages = await readAllPages<Message>(phone, `/conversations/${id}/messages`);
    const storedBodies = messages
      .filter(({ senderId }) => senderId === phone.user.id)
      .map(({ body }) => body);
    const expectedBodies = getMutations(phone, 'confirmed').flatMap(({ type, args }) =>
      type === 'sendMessage' && args.userId === otherUser.id ? args.body : [],
    );
    assert.deepEqual(storedBodies.reverse(), expectedBodies);
  }
}
