import { DEFAULT_TASK_VIEW, getAfterTaskId, getMoveIndex, getTaskSections } from './taskView';

const context = { userId: 'maya', today: '2027-06-01' };

function createTask(id, fields = {}) {
  return { id, dueDate: null, assigneeId: null, done: false, doneAt: null, ...fields };
}

function getIds(tasks) {
  return tasks.map((task) => task.id);
}

describe('getTaskSections', () => {
  const tasks = [
    createTask('undated', { assigneeId: 'maya' }),
    createTask('today', { dueDate: '2027-06-01', assigneeId: 'jonas' }),
    createTask('yesterday', { dueDate: '2027-05-31' }),
    createTask('alsoToday', { dueDate: '2027-06-01', assigneeId: 'jonas' }),
  ];

  it.each([
    ['all', ['undated', 'today', 'yesterday', 'alsoToday']],
    ['mine', ['undated']],
    ['unassigned', ['yesterday']],
    ['overdue', ['yesterday']],
  ])('filters to %s', (filter, expectedIds) => {
    const { openTasks } = getTaskSections(tasks, { sort: 'position', filter }, context);

    expect(getIds(openTasks)).toEqual(expectedIds);
  });

  it('sorts by due date, with ties in list order and undated tasks last', () => {
    const { openTasks } = getTaskSections(tasks, { sort: 'dueDate', filter: 'all' }, context);

    expect(getIds(openTasks)).toEqual(['yesterday', 'today', 'alsoToday', 'undated']);
  });

  it('does not count a done task as overdue', () => {
    const task = createTask('a', { dueDate: '2027-05-31', done: true });

    const { doneTasks } = getTaskSections([task], { sort: 'position', filter: 'overdue' }, context);

    expect(doneTasks).toEqual([]);
  });

  it('puts the most recently done task first', () => {
    const earlier = createTask('earlier', { done: true, doneAt: '2027-06-01T08:00:00Z' });
    const later = createTask('later', { done: true, doneAt: '2027-06-01T09:00:00Z' });

    const { doneTasks } = getTaskSections([earlier, later], DEFAULT_TASK_VIEW, context);

    expect(getIds(doneTasks)).toEqual(['later', 'earlier']);
  });

  it('keeps a pinned task in the section of its earlier state', () => {
    const tickedTask = createTask('a', { done: true });
    const pinnedTasks = new Map([['a', createTask('a')]]);

    const sections = getTaskSections([tickedTask], DEFAULT_TASK_VIEW, context, pinnedTasks);

    expect(sections).toEqual({ openTasks: [tickedTask], doneTasks: [] });
  });
});

describe('getMoveIndex', () => {
  it.each([
    ['top', 2, 0],
    ['up', 2, 1],
    ['down', 2, 3],
    ['bottom', 2, 4],
    ['top', 0, null],
    ['up', 0, null],
    ['down', 4, null],
    ['bottom', 4, null],
    ['down', -1, null],
  ])('moves %s from index %i of 5 to %p', (direction, index, expectedIndex) => {
    expect(getMoveIndex(direction, index, 5)).toBe(expectedIndex);
  });
});

describe('getAfterTaskId', () => {
  it.each([
    [2, 0, null],
    [2, 1, 'a'],
    [0, 1, 'b'],
    [0, 2, 'c'],
  ])('anchors a move from %i to %i after %p', (fromIndex, toIndex, expectedId) => {
    const tasks = [createTask('a'), createTask('b'), createTask('c')];

    expect(getAfterTaskId(tasks, fromIndex, toIndex)).toBe(expectedId);
  });
});
