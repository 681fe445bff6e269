import { randomUUID } from 'node:crypto';

import type {
  Comment,
  Conversation,
  FeedCard,
  ListDetail,
  Member,
  Message,
  Notification,
  NotificationPayload,
  Page,
  Person,
  Profile,
  Task,
  TaskChange,
  User,
} from '@/services/api/types';

const TIMESTAMP = '2027-06-01T09:00:00.000Z';

export function buildUser(fields: Partial<User> = {}): User {
  return { id: randomUUID(), displayName: 'Sam Reed', handle: 'sam', avatarUrl: null, ...fields };
}

/** The signed-in user of a test store. */
export const MAYA = buildUser({ id: 'maya', displayName: 'Maya Okafor', handle: 'maya' });
export const JONAS = buildUser({ id: 'jonas', displayName: 'Jonas Lind', handle: 'jonas' });
export const PRIYA = buildUser({ id: 'priya', displayName: 'Priya Shah', handle: 'priya' });

export function buildPage<Item>(items: Item[], nextCursor: string | null = null): Page<Item> {
  return { items, nextCursor };
}

export function buildMember(user: User, role: Member['role'] = 'editor'): Member {
  return { ...user, role };
}

export function buildPerson(fields: Partial<Person> = {}): Person {
  return { ...buildUser(), isFollowing: false, isFollower: false, ...fields };
}

export function buildProfile(fields: Partial<Profile> = {}): Profile {
  return {
    ...buildPerson(),
    followerCount: 0,
    followingCount: 0,
    publicListCount: 0,
    conversationId: null,
    isBlocked: false,
    ...fields,
  };
}

export function buildTask(fields: Partial<Task> = {}): Task {
  return {
    id: randomUUID(),
    listId: 'list',
    title: 'Pack the kitchen',
    notes: null,
    dueDate: null,
    assigneeId: null,
    done: false,
    doneAt: null,
    position: 0,
    updatedAt: TIMESTAMP,
    ...fields,
  };
}

/** Maya's own list by default. Derives the owner, her role, the counts and the tasks' positions. */
export function buildList({
  id = randomUUID(),
  members = [buildMember(MAYA, 'owner')],
  tasks = [],
  ...fields
}: Partial<Omit<ListDetail, 'tasks'>> & { tasks?: Partial<Task>[] } = {}): ListDetail {
  return {
    id,
    ownerId: members.find((member) => member.role === 'owner')?.id ?? MAYA.id,
    title: 'Move to Lisbon',
    description: null,
    deadline: null,
    visibility: 'private',
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    version: 1,
    role: members.find((member) => member.id === MAYA.id)?.role ?? null,
    isFavorite: false,
    taskCount: tasks.length,
    doneCount: tasks.filter((task) => task.done).length,
    upCount: 0,
    downCount: 0,
    myReaction: null,
    commentCount: 0,
    memberCount: members.length,
    members,
    tasks: tasks.map((task, index) => buildTask({ ...task, listId: id, position: index + 1 })),
    ...fields,
  };
}

/** The change that follows `list`'s version. */
export function buildTaskChange(list: ListDetail, fields: Partial<TaskChange> = {}): TaskChange {
  const { id: listId, version, taskCount, doneCount } = list;
  const change = { listId, version: version + 1, taskCount, doneCount };
  return { ...change, tasks: [], deletedTaskIds: [], ...fields };
}

/** A public list of Jonas's by default. */
export function buildFeedCard({ owner = JONAS, ...fields }: Partial<FeedCard> = {}): FeedCard {
  const members = [buildMember(owner, 'owner')];
  const { tasks, ...summary } = buildList({ members, visibility: 'public' });
  return { ...summary, owner, publishedAt: TIMESTAMP, previewTasks: [], ...fields };
}

export function buildComment({ author = JONAS, ...fields }: Partial<Comment> = {}): Comment {
  return {
    id: randomUUID(),
    listId: 'list',
    authorId: author.id,
    author,
    body: 'Who has boxes?',
    createdAt: TIMESTAMP,
    upCount: 0,
    downCount: 0,
    myReaction: null,
    ...fields,
  };
}

/** From Jonas to Maya by default. */
export function buildMessage({ senderId = JONAS.id, ...fields }: Partial<Message> = {}): Message {
  return {
    id: randomUUID(),
    conversationId: 'conversation',
    sequence: 1,
    senderId,
    recipientId: senderId === MAYA.id ? JONAS.id : MAYA.id,
    clientId: randomUUID(),
    body: 'The van is booked',
    createdAt: TIMESTAMP,
    readAt: null,
    ...fields,
  };
}

export function buildConversation({
  lastMessage = buildMessage(),
  ...fields
}: Partial<Conversation> = {}): Conversation {
  return {
    id: lastMessage.conversationId,
    otherUser: JONAS,
    lastMessage,
    lastMessageAt: lastMessage.createdAt,
    unreadCount: 0,
    ...fields,
  };
}

export function buildNotification({
  payload,
  ...fields
}: Partial<Omit<Notification, 'payload'>> & {
  payload?: Partial<NotificationPayload>;
} = {}): Notification {
  return {
    id: randomUUID(),
    type: 'share',
    actor: buildPerson(JONAS),
    targetType: 'list',
    targetId: 'list',
    readAt: null,
    createdAt: TIMESTAMP,
    payload: {
      listId: null,
      listTitle: null,
      excerpt: null,
      reactionValue: null,
      oldDate: null,
      newDate: null,
      deltaDays: null,
      taskId: null,
      taskTitle: null,
      movedTaskCount: null,
      ownTaskCount: null,
      movedTaskIds: null,
      ...payload,
    },
    ...fields,
  };
}
