import { parseISO } from 'date-fns';

import { toCalendarDate, type CalendarDate } from './dates';

const GROUP_WINDOW_MS = 5 * 60_000;

export interface GroupableMessage {
  clientId: string;
  createdAt: string;
  isOwn: boolean;
  status: 'waiting' | 'refused' | 'sent' | 'read';
}

export interface DateRow {
  type: 'date';
  key: string;
  date: CalendarDate;
}

export interface MessageRow<Message> {
  type: 'message';
  key: string;
  message: Message;
  /** The last message of a group has the bubble's tail and the caption. */
  isLastInGroup: boolean;
  /** Set on the user's newest read message and newest unread one. */
  hasReceipt: boolean;
}

function getMessageDate(message: GroupableMessage): CalendarDate {
  return toCalendarDate(parseISO(message.createdAt));
}

/** Null for the other user's messages, whose read state is not shown. */
function getOwnStatus(message: GroupableMessage): GroupableMessage['status'] | null {
  return message.isOwn ? message.status : null;
}

function isSameGroup(message: GroupableMessage, nextMessage: GroupableMessage): boolean {
  const intervalMs = Date.parse(nextMessage.createdAt) - Date.parse(message.createdAt);
  return (
    getOwnStatus(message) === getOwnStatus(nextMessage) &&
    message.status !== 'refused' &&
    intervalMs <= GROUP_WINDOW_MS &&
    getMessageDate(message) === getMessageDate(nextMessage)
  );
}

/**
 * Groups `messages`, given oldest first, and puts a date row before each new day.
 *
 * While `hasOlderMessages` is true the first day gets no date row: an older page would move that
 * row, and the list's scroll position is anchored to its first visible row.
 */
export function createMessageRows<Message extends GroupableMessage>(
  messages: readonly Message[],
  hasOlderMessages: boolean,
): (DateRow | MessageRow<Message>)[] {
  const ownStatuses = messages.map(getOwnStatus);
  const receiptIndexes = [ownStatuses.lastIndexOf('read'), ownStatuses.lastIndexOf('sent')];
  const rows: (DateRow | MessageRow<Message>)[] = [];
  let latestDate = hasOlderMessages && messages[0] ? getMessageDate(messages[0]) : '';

  for (const [index, message] of messages.entries()) {
    // An unsent message follows the stored ones even when it was written on an earlier day.
    const date = getMessageDate(message);
    if (date > latestDate) {
      rows.push({ type: 'date', key: date, date });
      latestDate = date;
    }
    const nextMessage = messages[index + 1];
    rows.push({
      type: 'message',
      key: message.clientId,
      message,
      isLastInGroup: !nextMessage || !isSameGroup(message, nextMessage),
      hasReceipt: receiptIndexes.includes(index),
    });
  }
  return rows;
}
