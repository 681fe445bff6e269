import { act, screen, userEvent } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { createComment, updateTask } from '@/store';
import { buildErrorResponse } from '@/testing/fakeApi';
import { buildList } from '@/testing/fixtures';
import { renderTab } from '@/testing/renderScreen';
import { createTestStore } from '@/testing/testStore';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const list = buildList({ id: 'list', tasks: [{ id: 'task', title: 'Pack' }] });
const NOT_FOUND = buildErrorResponse(404, 'not_found');

test.each([
  ['task', { ...list, version: 2, tasks: [] }, "Your change wasn't saved. “Pack” was deleted."],
  ['list', NOT_FOUND, "Your change wasn't saved. That list is no longer available."],
])('says that the edited %s is gone', async (_, listReply, expectedMessage) => {
  const { store, api } = await renderTab('Lists', createTestStore({ lists: [list] }));
  api.respond('PATCH /tasks/task', NOT_FOUND);
  api.respond('GET /lists/list', listReply);

  await act(async () => store.dispatch(updateTask('list', 'task', { done: true })));

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test("offers to copy a refused comment's text", async () => {
  const { store, api } = await renderTab('Lists', createTestStore({ lists: [list] }));
  api.respond('POST /lists/list/comments', buildErrorResponse(403, 'blocked'));
  api.respond('GET /lists/list', list);
  await act(async () => store.dispatch(createComment('list', 'Who has boxes?')));

  await userEvent.press(await screen.findByRole('button', { name: 'Copy text' }));

  expect(setStringAsync).toHaveBeenCalledWith('Who has boxes?');
});
