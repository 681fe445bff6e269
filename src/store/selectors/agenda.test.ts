import type { ListDetail } from '@/services/api/types';
import { selectAgenda, selectAgendaSummary, updateTask, type AgendaScope } from '@/store';
import { buildList, buildMember, JONAS, MAYA } from '@/testing/fixtures';
import { createTestStore } from '@/testing/testStore';

const today = '2027-06-01';
const LIST = buildList({
  tasks: [
    { title: 'Later', dueDate: '2027-06-05' },
    { id: 'today', title: 'Today', dueDate: today },
    { title: 'Yesterday', dueDate: '2027-05-31' },
    { title: 'Last week', dueDate: '2027-05-25' },
    { title: 'Done', dueDate: today, done: true },
    { title: 'Undated' },
  ],
});

function getSections(lists: ListDetail[], scope: AgendaScope) {
  const { store } = createTestStore({ lists, today });
  return selectAgenda(store.getState(), scope).map(({ kind, items }) => [
    kind,
    ...items.map(({ task }) => task.title),
  ]);
}

describe('selectAgenda', () => {
  it('groups open, dated tasks into overdue, today and later days', () => {
    expect(getSections([LIST], 'everyone')).toEqual([
      ['overdue', 'Last week', 'Yesterday'],
      ['today', 'Today'],
      ['upcoming', 'Later'],
    ]);
  });

  it.each([
    ['owner', null, true],
    ['owner', JONAS.id, false],
    ['editor', null, false],
    ['editor', MAYA.id, true],
  ] as const)('as %s, counts a task assigned to %s as mine: %s', (role, assigneeId, isMine) => {
    const list = buildList({ role, tasks: [{ dueDate: today, assigneeId }] });

    expect(getSections([list], 'forMe')).toHaveLength(Number(isMine));
  });

  it("leaves out another user's list that is only a favorite", () => {
    const list = buildList({
      members: [buildMember(JONAS, 'owner')],
      isFavorite: true,
      tasks: [{ dueDate: today }],
    });

    expect(getSections([list], 'everyone')).toEqual([]);
  });

  it('keeps the identity of the other items after a tick', () => {
    const { store } = createTestStore({ lists: [LIST], today });
    const getFirstItem = () => selectAgenda(store.getState(), 'everyone')[0]?.items[0];
    const item = getFirstItem();

    store.dispatch(updateTask(LIST.id, 'today', { done: true }));

    expect(getFirstItem()).toBe(item);
  });
});

describe('selectAgendaSummary', () => {
  it.each([
    [LIST, { overdueCount: 2, todayCount: 1, upcomingCount: 1, nextDueDate: '2027-06-05' }],
    [buildList({ tasks: [{}] }), null],
  ])('counts the dated tasks, or is null without any', (list, expectedSummary) => {
    const { store } = createTestStore({ lists: [list], today });

    expect(selectAgendaSummary(store.getState())).toEqual(expectedSummary);
  });
});
