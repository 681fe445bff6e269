import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildList, buildMember, JONAS, MAYA } from './fixtures';
import { renderScreen } from './renderScreen';
import { createTestStore, type TestStoreOptions } from './testStore';

/** List fields that give Maya, the signed-in user, each role. */
export const LIST_FIELDS_BY_ROLE = {
  owner: { members: [buildMember(MAYA, 'owner'), buildMember(JONAS)] },
  editor: { members: [buildMember(JONAS, 'owner'), buildMember(MAYA)] },
  nonMember: { members: [buildMember(JONAS, 'owner')], visibility: 'public' as const },
};

export async function renderListDetail(
  fields: Parameters<typeof buildList>[0] = {},
  options: TestStoreOptions = {},
) {
  const list = buildList(fields);
  const testStore = createTestStore({ lists: [list], today: '2027-06-01', ...options });
  await renderScreen({ name: 'ListDetail', params: { listId: list.id } }, testStore);
  const getQueuedArgs = () => testStore.store.getState().queue.mutations.map(({ args }) => args);
  return { ...testStore, list, getQueuedArgs };
}

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

export async function pressButton(name: string | RegExp): Promise<void> {
  const button = getButton(name);
  await act(async () => fireEvent.press(button));
}

export async function typeText(label: string, text: string): Promise<void> {
  const field = screen.getByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}
