import { act, fireEvent, screen } from '@testing-library/react-native';

import * as captionModule from '@/components/tasks/getTaskCaption';
import { updateList } from '@/store';
import { buildErrorResponse } from '@/testing/fakeApi';
import { buildList, buildTaskChange } from '@/testing/fixtures';
import {
  getButton,
  LIST_FIELDS_BY_ROLE,
  pressButton,
  renderListDetail,
} from '@/testing/listDetail';
import { renderScreen } from '@/testing/renderScreen';
import { createTestStore } from '@/testing/testStore';

const UNCACHED_ROUTE = { name: 'ListDetail', params: { listId: 'uncached' } };

function getCheckbox(name) {
  return screen.getByRole('checkbox', { name });
}

afterEach(() => jest.restoreAllMocks());

describe('tasks', () => {
  it('shows a tick before the server answers', async () => {
    await renderListDetail({ tasks: [{ title: 'Pack' }, { title: 'Drive' }] });

    fireEvent.press(getCheckbox('Pack'));

    expect(getCheckbox('Pack')).toBeChecked();
    expect(screen.getByText('1/2 done')).toBeOnTheScreen();
  });

  it('moves a ticked task to the Done section', async () => {
    await renderListDetail({ tasks: [{ title: 'Pack' }, { title: 'Drive' }] });

    fireEvent.press(getCheckbox('Pack'));

    expect(await screen.findByText('Done · 1', {}, { timeout: 10_000 })).toBeOnTheScreen();
  });

  it('collapses the Done section', async () => {
    await renderListDetail({ tasks: [{ title: 'Pack', done: true }, { title: 'Drive' }] });

    await pressButton('Done · 1');

    expect(screen.queryByText('Pack')).toBeNull();
  });

  it.each([
    ['2027-05-31', 'Pack, Yesterday, overdue'],
    ['2027-06-01', 'Pack, Today'],
    ['2027-06-02', 'Pack, Tomorrow'],
    ['2027-06-10', 'Pack, Thu, Jun 10'],
    ['2027-06-14', 'Pack, Jun 14 · after the deadline'],
  ])('labels a task due %s as "%s"', async (dueDate, expectedName) => {
    await renderListDetail({ deadline: '2027-06-10', tasks: [{ title: 'Pack', dueDate }] });

    expect(getButton(expectedName)).toBeOnTheScreen();
  });

  it('marks the tasks that a deadline shift moved', async () => {
    const { store, list } = await renderListDetail({
      deadline: '2027-06-10',
      tasks: [{ dueDate: '2027-06-05' }],
    });

    await act(async () => store.dispatch(updateList(list.id, { deadline: '2027-06-13' })));

    expect(screen.getByText('Tue, Jun 8 · moved +3 days')).toBeOnTheScreen();
  });

  it.each([
    ['up', null],
    ['down', 'r'],
  ])('moves a task %s through a screen reader action', async (actionName, afterTaskId) => {
    const tasks = ['p', 'q', 'r'].map((id) => ({ id, title: id.toUpperCase() }));
    const { getQueuedArgs } = await renderListDetail({ tasks });

    fireEvent(getButton('Q'), 'accessibilityAction', { nativeEvent: { actionName } });

    expect(getQueuedArgs()).toMatchObject([{ taskId: 'q', afterTaskId }]);
  });

  it('offers to clear a filter that matches nothing', async () => {
    await renderListDetail({ tasks: [{ title: 'Pack' }] });
    await pressButton('Sort and filter');
    await pressButton('Overdue');
    await pressButton('Done');

    await pressButton('Show all tasks');

    expect(getCheckbox('Pack')).toBeOnTheScreen();
  });
});

describe('a list of 5,000 tasks', () => {
  const tasks = Array.from({ length: 5000 }, (_, index) => ({ title: `Box ${index}` }));

  /** Each render of a row computes its caption once. */
  function spyOnRowRenders() {
    const spy = jest.spyOn(captionModule, 'getTaskCaption');
    return () => spy.mock.calls.map(([task]) => task.title);
  }

  it('mounts only the rows near the viewport', async () => {
    await renderListDetail({ tasks });

    expect(screen.getAllByRole('checkbox').length).toBeLessThan(60);
  });

  it('renders only the ticked row', async () => {
    await renderListDetail({ tasks });
    const checkbox = getCheckbox('Box 3');
    const getRenderedTitles = spyOnRowRenders();

    fireEvent.press(checkbox);

    expect(getRenderedTitles()).toEqual(['Box 3']);
  });

  it('renders only the row that another member renamed', async () => {
    const { list, realtime } = await renderListDetail({ tasks });
    const change = buildTaskChange(list, { tasks: [{ ...list.tasks[3], title: 'Books' }] });
    const getRenderedTitles = spyOnRowRenders();

    act(() => realtime.emit('task:changed', change));

    expect(getRenderedTitles()).toEqual(['Books']);
  });
});

describe('roles', () => {
  const ROLE_ITEMS = ['Share', 'Edit', 'Delete', 'Leave', 'Report', 'Uncheck all', 'Use this list'];

  it.each([
    ['owner', ['Share', 'Edit', 'Delete', 'Uncheck all']],
    ['editor', ['Leave', 'Report', 'Uncheck all']],
    ['nonMember', ['Report', 'Use this list']],
  ])('offers the %s only their menu items', async (role, expectedItems) => {
    await renderListDetail({ ...LIST_FIELDS_BY_ROLE[role], tasks: [{ done: true }] });

    await pressButton('More options');

    const items = ROLE_ITEMS.filter((name) => screen.queryByRole('button', { name }));
    expect(items).toEqual(expectedItems);
  });

  it('lets the owner add a deadline', async () => {
    await renderListDetail(LIST_FIELDS_BY_ROLE.owner);

    expect(getButton('Add deadline')).toBeOnTheScreen();
  });

  it('does not let an editor change the deadline', async () => {
    await renderListDetail({ ...LIST_FIELDS_BY_ROLE.editor, deadline: '2027-06-10' });

    expect(screen.queryByRole('button', { name: /deadline/ })).toBeNull();
  });

  it('does not let a non-member tick a task', async () => {
    await renderListDetail({ ...LIST_FIELDS_BY_ROLE.nonMember, tasks: [{ title: 'Pack' }] });

    expect(getCheckbox('Pack')).toBeDisabled();
  });

  it('deletes nothing when the confirmation is cancelled', async () => {
    const { getQueuedArgs } = await renderListDetail();
    await pressButton('More options');
    await pressButton('Delete');

    await pressButton('Cancel');

    expect(getQueuedArgs()).toEqual([]);
  });
});

describe('states', () => {
  it('shows a skeleton while the list loads', async () => {
    await renderScreen(UNCACHED_ROUTE);

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  it('says that an uncached list needs a connection', async () => {
    await renderScreen(UNCACHED_ROUTE, createTestStore({ isOnline: false }));

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
  });

  it('loads the list on Retry after an error', async () => {
    const { api } = await renderScreen(UNCACHED_ROUTE);
    await act(async () =>
      api.respond('GET /lists/uncached', buildErrorResponse(500, 'internal_error')),
    );
    api.respond('GET /lists/uncached', buildList({ id: 'uncached' }));

    await pressButton('Retry');

    expect(await screen.findByText('No tasks yet')).toBeOnTheScreen();
  });

  it('closes an open task when the list is no longer available', async () => {
    const { api, list } = await renderListDetail({ tasks: [{ title: 'Pack' }] });
    await pressButton('Pack');

    await act(async () =>
      api.respond(`GET /lists/${list.id}`, buildErrorResponse(404, 'not_found')),
    );

    expect(await screen.findByText('This list is no longer available')).toBeOnTheScreen();
    expect(screen.queryByDisplayValue('Pack')).toBeNull();
  });
});
