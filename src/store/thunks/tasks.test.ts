import {
  createTasks,
  deleteDoneTasks,
  deleteTask,
  leaveList,
  moveTask,
  selectList,
  uncheckAllTasks,
  UNDO_WINDOW_MS,
  undoTaskDeletion,
  updateTask,
} from '@/store';
import { buildTaskChange } from '@/testing/fixtures';
import {
  advanceTime,
  buildEdit,
  buildEditedList,
  getQueuedTypes,
  getTasks,
  getTitles,
  LIST,
} from '@/testing/storeScenarios';
import { createTestStore } from '@/testing/testStore';

jest.useFakeTimers();

describe('createTasks', () => {
  it('appends the tasks and updates the counts', () => {
    const app = createTestStore({ lists: [LIST] });

    app.store.dispatch(createTasks(LIST.id, [{ title: 'S' }, { title: 'T', done: true }]));

    expect(getTitles(app)).toEqual(['P', 'Q', 'R', 'S', 'T']);
    expect(selectList(app.store.getState(), LIST.id)).toMatchObject({ taskCount: 5, doneCount: 1 });
  });

  it.each([
    [500, 1],
    [501, 2],
  ])('sends %d tasks in %d requests', (taskCount, requestCount) => {
    const app = createTestStore({ lists: [LIST] });

    app.store.dispatch(createTasks(LIST.id, Array(taskCount).fill({ title: 'S' })));

    expect(getQueuedTypes(app)).toHaveLength(requestCount);
  });

  it('shows a task once when its event arrives before the response', () => {
    const app = createTestStore({ lists: [LIST] });
    app.store.dispatch(createTasks(LIST.id, [{ title: 'S' }]));

    app.realtime.emit('task:changed', buildTaskChange(LIST, { tasks: getTasks(app).slice(3) }));

    expect(getTitles(app)).toEqual(['P', 'Q', 'R', 'S']);
  });
});

describe('updateTask', () => {
  it('writes nothing when no value differs', () => {
    const app = createTestStore({ lists: [LIST] });

    app.store.dispatch(updateTask(LIST.id, 'p', { title: 'P', dueDate: '2027-06-05' }));

    expect(getQueuedTypes(app)).toEqual([]);
  });

  it("shows another member's change to a different field beside the queued one", () => {
    const app = createTestStore({ lists: [LIST] });
    app.store.dispatch(updateTask(LIST.id, 'p', { title: 'New' }));

    app.realtime.emit('task:changed', buildEdit('p', { dueDate: '2027-07-01' }));

    expect(getTasks(app)[0]).toMatchObject({ title: 'New', dueDate: '2027-07-01' });
  });

  it('keeps the identity of every other task, queued edits included, through a confirmation', async () => {
    const app = createTestStore({ lists: [LIST] });
    app.store.dispatch(updateTask(LIST.id, 'p', { done: true }));
    app.store.dispatch(updateTask(LIST.id, 'q', { done: true }));
    const [, queuedTask, untouchedTask] = getTasks(app);

    app.api.respond('PATCH /tasks/p', buildEdit('p', { done: true }));
    await advanceTime();

    expect(getQueuedTypes(app)).toHaveLength(1);
    expect(getTasks(app)[1]).toBe(queuedTask);
    expect(getTasks(app)[2]).toBe(untouchedTask);
  });
});

describe('moveTask', () => {
  it.each([
    ['to the start', 'r', null, 'RPQ'],
    ['down', 'p', 'q', 'QPR'],
    ['up', 'r', 'p', 'PRQ'],
    ['nowhere when its anchor is gone', 'r', 'deleted', 'PQR'],
  ])('moves a task %s', (_name, taskId, afterTaskId, expectedOrder) => {
    const app = createTestStore({ lists: [LIST] });

    app.store.dispatch(moveTask(LIST.id, taskId, afterTaskId));

    expect(getTitles(app).join('')).toBe(expectedOrder);
  });
});

describe('deleteTask', () => {
  function deleteFirstTask() {
    const app = createTestStore({ lists: [LIST] });
    app.store.dispatch(deleteTask(LIST.id, 'p'));
    return app;
  }

  it('hides the task and sends nothing while Undo is offered', async () => {
    const app = deleteFirstTask();

    await advanceTime(UNDO_WINDOW_MS);

    expect([getTitles(app), app.api.getRequests('DELETE /tasks/p')]).toEqual([['Q', 'R'], []]);
  });

  it('is cancelled by Undo', async () => {
    const app = deleteFirstTask();

    app.store.dispatch(undoTaskDeletion('p'));
    await advanceTime(2 * UNDO_WINDOW_MS);

    expect([getTitles(app), app.api.getRequests('DELETE /tasks/p')]).toEqual([['P', 'Q', 'R'], []]);
  });

  it('cannot be undone once it is sent', async () => {
    const app = deleteFirstTask();
    await advanceTime(2 * UNDO_WINDOW_MS);

    expect(app.api.getRequests('DELETE /tasks/p')).toHaveLength(1);
    expect(app.store.dispatch(undoTaskDeletion('p'))).toBe(false);
  });

  it('does not hold up a later edit', async () => {
    const app = deleteFirstTask();

    app.store.dispatch(updateTask(LIST.id, 'q', { done: true }));
    await advanceTime();

    expect(app.api.getRequests('PATCH /tasks/q')).toHaveLength(1);
  });

  it('is sent when the app goes to the background', async () => {
    const app = deleteFirstTask();

    app.services.setForeground(false);
    await advanceTime();

    expect(app.api.getRequests('DELETE /tasks/p')).toHaveLength(1);
  });

  it('is sent before the user leaves the list', async () => {
    const app = deleteFirstTask();

    app.store.dispatch(leaveList(LIST.id));
    await advanceTime();

    expect(app.api.requests.at(-1)?.route).toBe('DELETE /tasks/p');
  });
});

describe.each([
  ['uncheckAllTasks', uncheckAllTasks],
  ['deleteDoneTasks', deleteDoneTasks],
])('%s', (_name, editDoneTasks) => {
  it('leaves alone a task that another member ticks afterwards', () => {
    const app = createTestStore({ lists: [buildEditedList('p', { done: true }, 1)] });
    app.store.dispatch(editDoneTasks(LIST.id));

    app.realtime.emit('task:changed', buildEdit('q', { done: true }));

    expect(getTasks(app).filter((task) => task.done)).toMatchObject([{ id: 'q' }]);
  });

  it('writes nothing when no task is done', () => {
    const app = createTestStore({ lists: [LIST] });

    app.store.dispatch(editDoneTasks(LIST.id));

    expect(getQueuedTypes(app)).toEqual([]);
  });
});
