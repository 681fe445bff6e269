import assert from 'node:assert/strict';
import { afterEach, describe, it } from 'node:test';

import type { ListDetail, NotificationPage } from '@/services/api/types';
import * as app from '@/store';
import { selectChatMessages, selectChats } from '@/store/selectors/chat';
import { selectListStatus } from '@/store/selectors/lists';
import { openList } from '@/store/thunks/openLists';

import { Phone } from './support/phone';
import { setUpServer } from './support/server';
import { waitUntil } from './support/waitUntil';

describe('two phones and the real server', () => {
  const getServerUrl = setUpServer();
  const phones: Phone[] = [];
  let userCount = 0;
  afterEach(() => phones.splice(0).forEach((phone) => phone.stop()));

  async function signIn(name = `user_${(userCount += 1)}`): Promise<Phone> {
    const phone = await Phone.signIn(getServerUrl(), name);
    phones.push(phone);
    return phone;
  }

  async function createList(
    owner: Phone,
    members: Phone[],
    titles: string[],
    fields: Partial<app.ListFields> = {},
  ) {
    const listId = owner.dispatch(
      app.createList({
        title: 'Trip',
        description: null,
        deadline: null,
        visibility: 'private',
        ...fields,
      }),
    );
    const taskIds = owner.dispatch(
      app.createTasks(
        listId,
        titles.map((title) => ({ title })),
      ),
    );
    members.forEach((member) => owner.dispatch(app.addMember(listId, member.user)));
    await owner.waitForEmptyQueue();
    await waitUntil(() =>
      members.forEach((member) => assert.deepEqual(getTitles(member, listId), titles)),
    );
    return { listId, taskIds: taskIds as [string, string, string] };
  }

  function getTitles(phone: Phone, listId: string): string[] | undefined {
    return app.selectList(phone.state, listId)?.tasks.map((task) => task.title);
  }

  async function reconnect(phone: Phone): Promise<void> {
    await phone.setConnected(true);
    await phone.waitForEmptyQueue();
  }

  it('keeps edits to different fields of one task', async () => {
    const [owner, editor] = [await signIn(), await signIn()];
    const { listId, taskIds } = await createList(owner, [editor], ['Pack']);
    await editor.setConnected(false);
    owner.dispatch(app.updateTask(listId, taskIds[0], { dueDate: '2027-06-05' }));
    await owner.waitForEmptyQueue();

    editor.dispatch(app.updateTask(listId, taskIds[0], { title: 'Pack boxes' }));
    await reconnect(editor);

    const task = app.selectTask(editor.state, listId, taskIds[0]);
    assert.deepEqual([task?.title, task?.dueDate], ['Pack boxes', '2027-06-05']);
  });

  it('drops a private list and its favorite from a removed member', async () => {
    const [owner, editor] = [await signIn(), await signIn()];
    const { listId } = await createList(owner, [editor], ['Pack']);
    editor.dispatch(app.setFavorite(listId, true));
    await editor.waitForEmptyQueue();

    owner.dispatch(app.removeMember(listId, editor.user));

    await waitUntil(() => assert.equal(selectListStatus(editor.state, listId), 'unavailable'));
    assert.deepEqual(app.selectTabLists(editor.state, 'favorites'), []);
  });

  it('drops an open public list from a non-member when it turns private', async () => {
    const [owner, viewer] = [await signIn(), await signIn()];
    const { listId } = await createList(owner, [], ['Pack'], { visibility: 'public' });
    await viewer.dispatch(openList(listId));
    assert.deepEqual(getTitles(viewer, listId), ['Pack']);

    owner.dispatch(app.updateList(listId, { visibility: 'private' }));

    await waitUntil(() => assert.equal(selectListStatus(viewer.state, listId), 'unavailable'));
  });

  it('does not restore a deleted task when its creation is retried', async () => {
    const [owner, editor] = [await signIn(), await signIn()];
    const { listId } = await createList(owner, [editor], []);
    owner.chooseFault = (route) => (route.startsWith('POST') ? 'lostResponse' : undefined);
    owner.dispatch(app.createTasks(listId, [{ title: 'Pack', done: true }]));
    await waitUntil(() => assert.deepEqual(getTitles(editor, listId), ['Pack']));
    editor.dispatch(app.deleteDoneTasks(listId));
    await editor.waitForEmptyQueue();

    owner.chooseFault = () => undefined;
    await owner.waitForEmptyQueue();

    assert.deepEqual(getTitles(owner, listId), []);
  });

  it('shifts and notifies once when the response to a shift is lost', async () => {
    const [owner, editor] = [await signIn(), await signIn()];
    const { listId, taskIds } = await createList(owner, [editor], ['Pack'], {
      deadline: '2027-06-10',
    });
    owner.dispatch(app.updateTask(listId, taskIds[0], { dueDate: '2027-06-05' }));
    await owner.waitForEmptyQueue();
    const faults = ['lostResponse' as const];
    owner.chooseFault = (route) => (route.startsWith('PATCH') ? faults.pop() : undefined);

    owner.dispatch(app.updateList(listId, { deadline: '2027-06-13' }));
    await owner.waitForEmptyQueue();

    const { items } = await editor.readServer<NotificationPage>('/notifications');
    assert.equal(items.filter(({ payload }) => payload.deltaDays === 3).length, 1);
    assert.equal(app.selectTask(owner.state, listId, taskIds[0])?.dueDate, '2027-06-08');
  });

  it('keeps the date typed last after an offline creation and shift', async () => {
    const owner = await signIn();
    await owner.setConnected(false);
    const listId = owner.dispatch(
      app.createList({
        title: 'Trip',
        description: null,
        deadline: '2027-06-10',
        visibility: 'private',
      }),
    );
    const [taskId = ''] = owner.dispatch(
      app.createTasks(listId, [{ title: 'Pack', dueDate: '2027-06-05' }]),
    );
    owner.dispatch(app.updateList(listId, { deadline: '2027-06-13' }));
    owner.dispatch(app.updateTask(listId, taskId, { dueDate: '2027-06-01' }));

    await reconnect(owner);

    const list = await owner.readServer<ListDetail>(`/lists/${listId}`);
    assert.deepEqual([list.deadline, list.tasks[0]?.dueDate], ['2027-06-13', '2027-06-01']);
  });

  it('lets a deletion win over an offline edit, says so, and sends the rest', async () => {
    const [owner, editor] = [await signIn(), await signIn()];
    const { listId, taskIds } = await createList(owner, [editor], ['T']);
    await editor.setConnected(false);
    owner.dispatch(app.updateTask(listId, taskIds[0], { done: true }));
    owner.dispatch(app.deleteDoneTasks(listId));
    await owner.waitForEmptyQueue();
    editor.dispatch(app.updateTask(listId, taskIds[0], { title: 'T renamed' }));
    editor.dispatch(app.createTasks(listId, [{ title: 'U' }]));

    await reconnect(editor);

    assert.deepEqual(getTitles(editor, listId), ['U']);
    assert.deepEqual(
      editor.notices.map(({ type }) => type),
      ['refused'],
    );
  });

  it("refuses a lost list's edits with one notice, and applies another list's", async () => {
    const [owner, editor] = [await signIn(), await signIn()];
    const lost = await createList(owner, [editor], ['P', 'Q']);
    const kept = await createList(owner, [editor], ['R']);
    await editor.setConnected(false);
    editor.dispatch(app.updateTask(lost.listId, lost.taskIds[0], { done: true }));
    editor.dispatch(app.updateTask(kept.listId, kept.taskIds[0], { title: 'R renamed' }));
    editor.dispatch(app.updateTask(lost.listId, lost.taskIds[1], { done: true }));
    owner.dispatch(app.removeMember(lost.listId, editor.user));
    await owner.waitForEmptyQueue();

    await reconnect(editor);

    assert.deepEqual(
      editor.notices.map(({ type }) => type),
      ['refused'],
    );
    await waitUntil(() => assert.deepEqual(getTitles(owner, kept.listId), ['R renamed']));
  });

  it('orders a move and concurrent insertions alike on both phones', async () => {
    const [owner, editor] = [await signIn(), await signIn()];
    const { listId, taskIds } = await createList(owner, [editor], ['P', 'Q', 'R']);
    await editor.setConnected(false);
    editor.dispatch(app.createTasks(listId, [{ title: 'T' }]));
    owner.dispatch(app.moveTask(listId, taskIds[2], null));
    owner.dispatch(app.createTasks(listId, [{ title: 'S' }]));
    await owner.waitForEmptyQueue();

    await reconnect(editor);

    for (const phone of [owner, editor]) {
      await waitUntil(() => assert.deepEqual(getTitles(phone, listId), ['R', 'P', 'Q', 'S', 'T']));
    }
  });

  it('lets the later edit win although its phone has a slow clock', async () => {
    const [owner, editor] = [await signIn(), await signIn()];
    editor.clockSkewMs = -600_000;
    const { listId, taskIds } = await createList(owner, [editor], ['Pack']);
    await editor.setConnected(false);
    owner.dispatch(app.updateTask(listId, taskIds[0], { title: 'Earlier' }));
    await owner.waitForEmptyQueue();
    // Stands for the seconds that pass before the next edit.
    editor.clockSkewMs += 5_000;

    editor.dispatch(app.updateTask(listId, taskIds[0], { title: 'Later' }));
    await reconnect(editor);

    assert.deepEqual(getTitles(editor, listId), ['Later']);
  });

  it("shows messages once each, in the server's order, whatever the clocks", async () => {
    const [first, second] = [await signIn(), await signIn()];
    second.clockSkewMs = -600_000;
    first.dispatch(app.sendMessage(second.user, '1'));
    await waitUntil(() => assert.equal(selectChats(second.state).length, 1));
    await second.setConnected(false);
    second.dispatch(app.sendMessage(first.user, '2'));
    second.dispatch(app.sendMessage(first.user, '3'));
    await reconnect(second);

    first.dispatch(app.sendMessage(second.user, '4'));

    const getBodies = (phone: Phone, other: Phone): string[] =>
      selectChatMessages(phone.state, other.user.id).map(({ body }) => body);
    await waitUntil(() => assert.deepEqual(getBodies(second, first), ['1', '2', '3', '4']));
    await waitUntil(() => assert.deepEqual(getBodies(first, second), ['1', '2', '3', '4']));
  });

  it("clears the unread dot and the badge on the reader's other phone", async () => {
    const [sender, phone, otherPhone] = [
      await signIn(),
      await signIn('reader'),
      await signIn('reader'),
    ];
    const getCounts = ({ state }: Phone): number[] => [
      app.selectUnreadChatCount(state),
      app.selectUnreadNotificationCount(state),
    ];
    sender.dispatch(app.sendMessage(phone.user, 'Hello'));
    await waitUntil(() => assert.deepEqual([phone, otherPhone].flatMap(getCounts), [1, 1, 1, 1]));

    phone.dispatch(app.markThreadRead(sender.user.id));

    await waitUntil(() => assert.deepEqual(getCounts(otherPhone), [0, 0]));
  });

  it("drops a deleted account's list and chat from another user's phone", async () => {
    const [owner, editor] = [await signIn(), await signIn()];
    await createList(owner, [editor], ['Pack']);
    owner.dispatch(app.sendMessage(editor.user, 'Hello'));
    await waitUntil(() => assert.equal(selectChats(editor.state).length, 1));

    assert.equal(await owner.dispatch(app.deleteAccount()), null);

    await waitUntil(() =>
      assert.deepEqual(
        [app.selectTabLists(editor.state, 'shared'), selectChats(editor.state)],
        [[], []],
      ),
    );
  });

  it('signs out the other phone of a deleted account', async () => {
    const [phone, otherPhone] = [await signIn('leaver'), await signIn('leaver')];

    await phone.dispatch(app.deleteAccount());

    await waitUntil(() => assert.equal(app.selectSessionStatus(otherPhone.state), 'signedOut'));
  });
});
