import {
  addMember,
  createList,
  deleteList,
  leaveList,
  markMovedTasks,
  removeMember,
  selectCanUndoShift,
  selectList,
  selectMovedDays,
  selectTabLists,
  setFavorite,
  undoDeadlineShift,
  updateList,
  type ListsTab,
} from '@/store';
import { buildErrorResponse, NO_RESPONSE } from '@/testing/fakeApi';
import { buildList, buildMember, JONAS, MAYA } from '@/testing/fixtures';
import { advanceTime, buildEdit, getQueuedTypes, getTasks, LIST } from '@/testing/storeScenarios';
import { createTestStore, type TestStore } from '@/testing/testStore';

import { selectListStatus } from '../selectors/lists';
import { copyList } from './lists';
import { closeList, openList } from './openLists';

jest.useFakeTimers();

const SHARED_MEMBERS = [buildMember(JONAS, 'owner'), buildMember(MAYA)];

const getDueDates = (app: TestStore) => getTasks(app).map((task) => task.dueDate);
const getMarks = (app: TestStore) =>
  getTasks(app).map((task) => selectMovedDays(app.store.getState(), task));
const getTabTitles = ({ store }: TestStore, tab: ListsTab) =>
  selectTabLists(store.getState(), tab).map((list) => list.title);

describe('list writes', () => {
  it('shows a list created offline under Mine, ready to use', () => {
    const app = createTestStore({ isOnline: false });

    const listId = app.store.dispatch(
      createList({ title: 'Trip', description: null, deadline: null, visibility: 'private' }),
    );

    expect(getTabTitles(app, 'mine')).toEqual(['Trip']);
    expect(selectListStatus(app.store.getState(), listId)).toBe('ready');
  });

  it('removes a deleted list at once', () => {
    const app = createTestStore({ lists: [LIST] });

    app.store.dispatch(deleteList(LIST.id));

    expect(getTabTitles(app, 'mine')).toEqual([]);
  });

  it.each([
    ['private', 'unavailable'],
    ['public', 'ready'],
  ] as const)('makes a %s list %s after leaving it', (visibility, expectedStatus) => {
    const list = buildList({ members: SHARED_MEMBERS, visibility });
    const app = createTestStore({ lists: [list] });

    app.store.dispatch(leaveList(list.id));

    expect(getTabTitles(app, 'shared')).toEqual([]);
    expect(selectListStatus(app.store.getState(), list.id)).toBe(expectedStatus);
  });

  it('counts a member once when added twice', () => {
    const { store } = createTestStore({ lists: [LIST] });

    store.dispatch(addMember(LIST.id, JONAS));
    store.dispatch(addMember(LIST.id, JONAS));

    expect(selectList(store.getState(), LIST.id)?.memberCount).toBe(2);
  });

  it("unassigns a removed member's tasks in that list only", () => {
    const fields = {
      members: [buildMember(MAYA, 'owner'), buildMember(JONAS)],
      tasks: [{ assigneeId: JONAS.id }],
    };
    const lists = [buildList(fields), buildList(fields)];
    const { store } = createTestStore({ lists });

    store.dispatch(removeMember(lists[0]!.id, JONAS));

    const assigneeIds = lists.map(
      ({ id }) => selectList(store.getState(), id)?.tasks[0]?.assigneeId,
    );
    expect(assigneeIds).toEqual([null, JONAS.id]);
  });

  it('shows a favorite under Favorites at once', () => {
    const app = createTestStore({ lists: [LIST] });

    app.store.dispatch(setFavorite(LIST.id, true));

    expect(getTabTitles(app, 'favorites')).toEqual([LIST.title]);
  });

  it('yields the one copy when a lost response is retried', async () => {
    const app = createTestStore({ lists: [LIST] });
    app.api.respond('POST /lists/list/copies', NO_RESPONSE);
    expect(await app.store.dispatch(copyList(LIST.id, { id: 'copy' }))).not.toBeNull();
    app.api.respond('POST /lists/list/copies', null);
    app.api.respond('GET /lists/copy', buildList({ id: 'copy' }));

    expect(await app.store.dispatch(copyList(LIST.id, { id: 'copy' }))).toBeNull();

    expect(getTabTitles(app, 'mine')).toHaveLength(2);
  });
});

describe('a deadline shift', () => {
  function shiftByThreeDays() {
    const app = createTestStore({ lists: [LIST] });
    app.store.dispatch(updateList(LIST.id, { deadline: '2027-06-13' }));
    return app;
  }

  it('moves and marks the dated tasks', () => {
    const app = shiftByThreeDays();

    expect(getDueDates(app)).toEqual(['2027-06-08', '2027-06-11', null]);
    expect(getMarks(app)).toEqual([3, 3, undefined]);
  });

  it('is not applied twice when the refetch arrives before the response', async () => {
    const app = shiftByThreeDays();
    const shiftedList = { ...LIST, deadline: '2027-06-13', tasks: getTasks(app), version: 2 };

    app.api.respond('GET /lists/list', shiftedList);
    app.realtime.emit('list:changed', { listId: LIST.id, version: 2 });
    await advanceTime();

    expect(getDueDates(app)).toEqual(['2027-06-08', '2027-06-11', null]);
  });

  it('is undone by an ordinary change back', () => {
    const app = shiftByThreeDays();

    app.store.dispatch(undoDeadlineShift(LIST.id));

    expect(getDueDates(app)).toEqual(['2027-06-05', '2027-06-08', null]);
    expect(getQueuedTypes(app)).toEqual(['updateList', 'updateList']);
    expect(getMarks(app)).toEqual([undefined, undefined, undefined]);
  });

  it.each([
    ['changes a date', buildEdit('p', { dueDate: '2027-06-01' }), false],
    ['dates a task', buildEdit('r', { dueDate: '2027-06-01' }), false],
    ['ticks a task', buildEdit('p', { done: true }), true],
  ])('reconsiders Undo when another member %s', (_name, change, canUndo) => {
    const app = shiftByThreeDays();

    app.realtime.emit('task:changed', change);

    expect(selectCanUndoShift(app.store.getState(), LIST.id)).toBe(canUndo);
  });

  it('offers no Undo and no marks once it is refused', async () => {
    const app = shiftByThreeDays();

    app.api.respond('PATCH /lists/list', buildErrorResponse(422, 'shift_out_of_range'));
    await advanceTime();

    expect(app.store.dispatch(undoDeadlineShift(LIST.id))).toBe(false);
    expect(getMarks(app)).toEqual([undefined, undefined, undefined]);
  });

  it('moves nothing when the deadline is cleared', () => {
    const app = createTestStore({ lists: [LIST] });

    expect(app.store.dispatch(updateList(LIST.id, { deadline: null }))).toBeNull();

    expect(getDueDates(app)).toEqual(['2027-06-05', '2027-06-08', null]);
  });
});

describe("a notification's marks", () => {
  it.each([
    ['the named tasks', ['q'], [undefined, 7, undefined]],
    ['every dated task when it names none', null, [7, 7, undefined]],
  ])('cover %s', (_name, taskIds, expectedMarks) => {
    const app = createTestStore({ lists: [LIST] });

    app.store.dispatch(markMovedTasks({ listId: LIST.id, taskIds, deltaDays: 7 }));

    expect(getMarks(app)).toEqual(expectedMarks);
  });

  it("last until the list's last screen closes", () => {
    const app = createTestStore({ lists: [LIST] });
    app.store.dispatch(markMovedTasks({ listId: LIST.id, taskIds: ['p'], deltaDays: 7 }));
    void app.store.dispatch(openList(LIST.id));
    void app.store.dispatch(openList(LIST.id));

    app.store.dispatch(closeList(LIST.id));
    expect(getMarks(app)[0]).toBe(7);
    app.store.dispatch(closeList(LIST.id));
    expect(getMarks(app)[0]).toBeUndefined();
  });
});
