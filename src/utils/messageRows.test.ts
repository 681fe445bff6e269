import { createMessageRows, type GroupableMessage } from './messageRows';

/** Without `ownStatus` the message is the other user's. `localTime` holds in every time zone. */
function createMessage(localTime: string, ownStatus?: GroupableMessage['status']) {
  return {
    clientId: localTime,
    createdAt: `2027-06-${localTime}`,
    isOwn: ownStatus !== undefined,
    status: ownStatus ?? 'sent',
  };
}

function getMessageRows(messages: GroupableMessage[]) {
  return createMessageRows(messages, false).filter((row) => row.type === 'message');
}

function getDates(messages: GroupableMessage[], hasOlderMessages = false) {
  return createMessageRows(messages, hasOlderMessages)
    .filter((row) => row.type === 'date')
    .map((row) => row.date);
}

describe('groups', () => {
  it('continue with a message five minutes later', () => {
    const rows = getMessageRows([createMessage('01T09:00:00'), createMessage('01T09:05:00')]);
    expect(rows.map((row) => row.isLastInGroup)).toEqual([false, true]);
  });

  it.each([
    ['after five minutes', createMessage('01T09:00:00'), createMessage('01T09:05:01')],
    ['at midnight', createMessage('01T23:59:00'), createMessage('02T00:01:00')],
    ['when the sender changes', createMessage('01T09:00'), createMessage('01T09:01', 'sent')],
    [
      'before a waiting message',
      createMessage('01T09:00', 'sent'),
      createMessage('01T09:01', 'waiting'),
    ],
    [
      'after each refused message',
      createMessage('01T09:00', 'refused'),
      createMessage('01T09:01', 'refused'),
    ],
  ])('end %s', (_, message, nextMessage) => {
    expect(getMessageRows([message, nextMessage])[0]?.isLastInGroup).toBe(true);
  });
});

describe('date rows', () => {
  const messages = ['01T09:00', '01T18:00', '03T09:00'].map((time) => createMessage(time));

  it('precede the first message of each day', () => {
    const rowTypes = createMessageRows(messages, false).map((row) => row.type);
    expect(rowTypes).toEqual(['date', 'message', 'message', 'date', 'message']);
  });

  it('skip the first day while older messages remain', () => {
    expect(getDates(messages, true)).toEqual(['2027-06-03']);
  });

  it('do not go back for a message that has waited since an earlier day', () => {
    const dates = getDates([...messages, createMessage('02T09:00', 'waiting')]);
    expect(dates).toEqual(['2027-06-01', '2027-06-03']);
  });
});

it('shows a receipt on the newest read and the newest sent message', () => {
  const rows = getMessageRows([
    createMessage('01T09:00', 'read'),
    createMessage('01T10:00', 'read'),
    createMessage('01T11:00', 'sent'),
    createMessage('01T12:00', 'sent'),
  ]);
  expect(rows.map((row) => row.hasReceipt)).toEqual([false, true, false, true]);
});
