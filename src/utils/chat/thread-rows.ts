import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isSameDay } from 'date-fns/isSameDay';

import type { ChatType, Message, SeenMark } from '@/dtos';

import { formatChatTime } from './chat-text';

const MAX_GROUP_GAP_MINUTES = 5;

/** A message with its position in a group of consecutive bubbles by one sender. */
export interface MessageRow {
  type: 'message';
  id: string;
  message: Message;
  isOwn: boolean;
  startsGroup: boolean;
  endsGroup: boolean;
  /** Set on the newest own message that someone has seen, and on the thread's last message if it is an own one. */
  receipt?: { isSeen: boolean; label: string };
}

/** The separator above a day's first message. */
export interface DayRow {
  type: 'day';
  id: string;
  timestamp: string;
}

interface ThreadRowSource {
  /** Oldest first. */
  messages: Message[];
  seenMarks: SeenMark[];
  chatType: ChatType;
  ownId: string;
  hasOlderMessages: boolean;
}

function areGrouped(earlier: Message | undefined, later: Message | undefined): boolean {
  if (!earlier || !later) return false;
  return (
    earlier.sender.id === later.sender.id &&
    isSameDay(earlier.sentAt, later.sentAt) &&
    differenceInMinutes(later.sentAt, earlier.sentAt) < MAX_GROUP_GAP_MINUTES
  );
}

function findReaderMarks({ sender, sequenceNumber }: Message, seenMarks: SeenMark[]): SeenMark[] {
  return seenMarks.filter(
    (mark) =>
      mark.userId !== sender.id &&
      mark.joinedSequenceNumber < sequenceNumber &&
      sequenceNumber <= mark.sequenceNumber,
  );
}

function createReceipt(message: Message, { seenMarks, chatType }: ThreadRowSource): MessageRow['receipt'] {
  const marks = findReaderMarks(message, seenMarks);
  if (marks.length === 0) return { isSeen: false, label: `Sent ${formatChatTime(message.sentAt)}` };
  const label = chatType === 'group' ? `Seen by ${marks.length}` : `Seen ${formatChatTime(marks[0].seenAt)}`;
  return { isSeen: true, label };
}

/** Lays a thread out as day separators and grouped bubbles, oldest first. */
export function buildThreadRows(source: ThreadRowSource): (DayRow | MessageRow)[] {
  const { messages, seenMarks, ownId, hasOlderMessages } = source;
  const ownMessages = messages.filter(({ sender, deletedForAll }) => sender.id === ownId && !deletedForAll);
  const receiptMessages = [
    ownMessages.findLast((message) => findReaderMarks(message, seenMarks).length > 0),
    ownMessages.findLast((message) => message === messages.at(-1)),
  ];

  const rows: (DayRow | MessageRow)[] = [];
  messages.forEach((message, index) => {
    const previous: Message | undefined = messages[index - 1];
    // The list anchors its scroll position to the top row, which must therefore outlive the loading of older messages.
    const startsDay = previous ? !isSameDay(previous.sentAt, message.sentAt) : !hasOlderMessages;
    if (startsDay) {
      rows.push({ type: 'day', id: `day-${message.id}`, timestamp: message.sentAt });
    }
    rows.push({
      type: 'message',
      id: message.id,
      message,
      isOwn: message.sender.id === ownId,
      startsGroup: !areGrouped(previous, message),
      endsGroup: !areGrouped(message, messages[index + 1]),
      receipt: receiptMessages.includes(message) ? createReceipt(message, source) : undefined,
    });
  });
  return rows;
}
