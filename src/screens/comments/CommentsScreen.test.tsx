import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { buildErrorResponse } from '@/testing/fakeApi';
import { buildComment, buildList, buildPage, JONAS, MAYA } from '@/testing/fixtures';
import { renderScreen } from '@/testing/renderScreen';
import { createTestStore } from '@/testing/testStore';

const COMMENTS_ROUTE = 'GET /lists/list/comments';

function renderComments(reply?: object, options = {}) {
  const testStore = createTestStore({ lists: [buildList({ id: 'list' })], ...options });
  if (reply) testStore.api.respond(COMMENTS_ROUTE, reply);
  return renderScreen({ name: 'Comments', params: { listId: 'list' } }, testStore);
}

const findButton = (name: string) => screen.findByRole('button', { name });
const pressButton = async (name: string) => userEvent.press(await findButton(name));

function typeComment(text: string) {
  fireEvent.changeText(screen.getByLabelText('Write a comment'), text);
}

describe('states', () => {
  test('shows a skeleton while loading', async () => {
    await renderComments();

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  test('loads on Retry after a failure', async () => {
    const { api } = await renderComments(buildErrorResponse(500, 'internal_error'));
    await findButton('Retry');
    api.respond(COMMENTS_ROUTE, buildPage([]));

    await pressButton('Retry');

    expect(await screen.findByText('No comments yet')).toBeOnTheScreen();
  });
});

describe('writing', () => {
  test('shows a comment written offline as waiting', async () => {
    await renderComments(undefined, { isOnline: false });

    typeComment('I have ten');
    await pressButton('Post comment');

    expect(screen.getByTestId('comment')).toHaveTextContent(/I have ten.*Waiting to send/);
  });

  test('refuses 1,001 characters with an inline error', async () => {
    const { api } = await renderComments(buildPage([]));

    typeComment('a'.repeat(1001));
    await pressButton('Post comment');

    expect(screen.getByText('Use 1,000 characters or fewer.')).toBeOnTheScreen();
    expect(api.getRequests('POST /lists/list/comments')).toEqual([]);
  });

  test('asks before discarding typed text', async () => {
    await renderComments(buildPage([]));
    typeComment('I have');

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('a comment', () => {
  test.each([
    ["the user's own", MAYA, 'Options for your comment', 'Delete', 'Report'],
    ["another user's", JONAS, 'Options for the comment by Jonas Lind', 'Report', 'Delete'],
  ])('that is %s has its own menu', async (_, author, menuLabel, expectedItem, absentItem) => {
    await renderComments(buildPage([buildComment({ author })]));

    await pressButton(menuLabel);

    expect(screen.getByRole('button', { name: expectedItem })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: absentItem })).toBeNull();
  });

  test('highlights the pressed thumb and clears the other', async () => {
    await renderComments(buildPage([buildComment({ upCount: 2, myReaction: 1 })]));

    await pressButton('Thumbs down, 0');

    expect(await findButton('Thumbs down, 1')).toBeSelected();
    expect(await findButton('Thumbs up, 1')).not.toBeSelected();
  });

  test('loses its thumb when the same one is pressed again', async () => {
    await renderComments(buildPage([buildComment({ upCount: 2, myReaction: 1 })]));

    await pressButton('Thumbs up, 2');

    expect(await findButton('Thumbs up, 1')).not.toBeSelected();
  });

  test("opens its author's profile from the name", async () => {
    const { api } = await renderComments(buildPage([buildComment()]));

    await userEvent.press(await screen.findByText('Jonas Lind'));

    expect(api.getRequests(`GET /users/${JONAS.id}`)).toHaveLength(1);
  });
});
