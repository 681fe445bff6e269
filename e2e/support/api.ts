import { randomBytes, randomUUID } from 'node:crypto';

import axios, { type AxiosInstance } from 'axios';

import { API_URL } from './environment';

export interface TestUser {
  id: string;
  displayName: string;
  /** Also the name of the user's test login. */
  handle: string;
  /** Calls the API as this user; rejects on an error status. */
  api: AxiosInstance;
}

export interface TaskFields {
  title: string;
  notes?: string;
  dueDate?: string;
  assigneeId?: string;
  done?: boolean;
}

interface ListFields {
  title?: string;
  description?: string;
  deadline?: string;
  visibility?: 'private' | 'public';
  members?: TestUser[];
  tasks?: TaskFields[];
}

export function createHandle(prefix: string): string {
  return `${prefix}_${randomBytes(3).toString('hex')}`;
}

/** Creates a user with a finished profile and a handle that no other test uses. */
export async function createUser(displayName: string): Promise<TestUser> {
  const handle = createHandle(
    displayName
      .split(' ')[0]
      .toLowerCase()
      .replace(/[^a-z]/g, '')
      .slice(0, 13),
  );
  const { data } = await axios.post(`${API_URL}/auth/google`, {
    idToken: `dev-token:${handle}`,
    nonce: randomUUID(),
  });
  const api = axios.create({
    baseURL: API_URL,
    headers: { Authorization: `Bearer ${data.token}` },
  });
  await api.patch('/me', { displayName, handle });
  return { id: data.user.id, displayName, handle, api };
}

export async function fetchList(user: TestUser, listId: string) {
  return (await user.api.get(`/lists/${listId}`)).data;
}

/** Creates a list with its members and tasks, and returns its ListDetail. */
export async function createList(
  owner: TestUser,
  { members = [], tasks = [], ...fields }: ListFields = {},
) {
  const id = randomUUID();
  await owner.api.post('/lists', { id, title: 'Move to Lisbon', ...fields });
  for (const member of members) {
    await owner.api.put(`/lists/${id}/members/${member.id}`);
  }
  if (tasks.length > 0) {
    await owner.api.post(`/lists/${id}/tasks`, {
      tasks: tasks.map((task) => ({ id: randomUUID(), ...task })),
    });
  }
  return fetchList(owner, id);
}

/** The types of the pushes that the server has sent to `user`. */
export async function fetchPushTypes(user: TestUser): Promise<string[]> {
  const { data } = await user.api.get('/dev/push-intents');
  return data.items.map((pushIntent: { type: string }) => pushIntent.type);
}

/** The UTC calendar date `dayCount` days from now. The test browser runs in UTC. */
export function getDateFromToday(dayCount: number): string {
  return new Date(Date.now() + dayCount * 86_400_000).toISOString().slice(0, 10);
}
