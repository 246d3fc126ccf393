import type { ChatChanges, Message, MessagePage, SeenMark } from '@/dtos';

/** New, deleted and removed messages of one chat. */
export type MessageChanges = Pick<ChatChanges, 'messages' | 'removedMessageIds'>;

/** Replaces each of `items` with its newer copy in `changes`, and drops the removed ones. */
export function replaceMessages(items: Message[], changes: MessageChanges): Message[] {
  const changedMessages = new Map(changes.messages.map((message) => [message.id, message]));
  return items
    .filter((item) => !changes.removedMessageIds.includes(item.id))
    .map((item) => {
      const changed = changedMessages.get(item.id);
      return changed && changed.changeSequenceNumber > item.changeSequenceNumber ? changed : item;
    });
}

/**
 * Merges `changes` into a thread's newest page. The result does not depend on order or repetition.
 * `changeSequenceNumber` is the counter up to which the thread is complete afterwards.
 */
export function mergeChanges(
  thread: MessagePage,
  changes: MessageChanges,
  changeSequenceNumber: number,
): MessagePage {
  const knownIds = new Set(thread.items.map((item) => item.id));
  // A deleted message from an older page belongs to that page.
  const minSequenceNumber = thread.nextCursor === null ? 0 : (thread.items.at(-1)?.sequenceNumber ?? 0);
  const addedMessages = changes.messages.filter(
    (message) =>
      !knownIds.has(message.id) &&
      message.sequenceNumber > minSequenceNumber &&
      message.changeSequenceNumber > thread.changeSequenceNumber,
  );
  const items = replaceMessages([...addedMessages, ...thread.items], changes);

  return {
    items: items.sort((first, second) => second.sequenceNumber - first.sequenceNumber),
    nextCursor: thread.nextCursor,
    changeSequenceNumber: Math.max(thread.changeSequenceNumber, changeSequenceNumber),
  };
}

/** Merges the message of one event. The thread's counter advances only if no change lies between the two. */
export function mergeMessage(thread: MessagePage, message: Message): MessagePage {
  const isNextChange = message.changeSequenceNumber === thread.changeSequenceNumber + 1;
  const { changeSequenceNumber } = isNextChange ? message : thread;
  return mergeChanges(thread, { messages: [message], removedMessageIds: [] }, changeSequenceNumber);
}

/** Stores `mark` unless its member has already seen further. */
export function mergeSeenMark(marks: SeenMark[], mark: SeenMark): SeenMark[] {
  const storedMark = marks.find(({ userId }) => userId === mark.userId);
  if (storedMark && storedMark.sequenceNumber >= mark.sequenceNumber) return marks;
  return [...marks.filter((other) => other !== storedMark), mark];
}
