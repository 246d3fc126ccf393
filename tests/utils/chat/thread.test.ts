import fc from 'fast-check';

import type { Message, SeenMark } from '@/dtos';
import { mergeChanges, mergeMessage, mergeSeenMark } from '@/utils/chat/thread';
import { buildThreadRows } from '@/utils/chat/thread-rows';
import {
  buildChanges,
  buildDeletion,
  buildMessage,
  buildSeenMark,
  buildThread,
  me,
  ownSummary,
} from '@tests/support/chat-fixtures';

describe('mergeMessage', () => {
  it('gives the same messages for any order and repetition of events', () => {
    const events = [buildMessage(1), buildMessage(2), buildDeletion(1, 3), buildMessage(4)];
    const repeatedEvents = [...events, ...events];

    fc.assert(
      fc.property(
        fc.shuffledSubarray(repeatedEvents, { minLength: repeatedEvents.length }),
        (shuffledEvents) => {
          const { items } = shuffledEvents.reduce(mergeMessage, buildThread([]));
          expect(items).toEqual([buildMessage(4), buildMessage(2), buildDeletion(1, 3)]);
        },
      ),
    );
  });

  it('keeps the counter below a missed change', () => {
    expect(mergeMessage(buildThread([buildMessage(1)]), buildMessage(3)).changeSequenceNumber).toBe(1);
  });

  it('does not add the deletion of a message from an older page', () => {
    const thread = buildThread([buildMessage(50)], 'older');
    expect(mergeMessage(thread, buildDeletion(3, 51)).items).toEqual(thread.items);
  });

  it('does not restore a moderated message from a late event', () => {
    const thread = mergeChanges(
      buildThread([buildMessage(1)]),
      buildChanges([], { removedMessageIds: ['message-1'] }),
      2,
    );
    expect(mergeMessage(thread, buildMessage(1)).items).toEqual([]);
  });
});

describe('mergeSeenMark', () => {
  it('never moves a mark back', () => {
    const marks = [buildSeenMark('reader', 5)];
    expect(mergeSeenMark(marks, buildSeenMark('reader', 4))).toEqual(marks);
  });
});

describe('buildThreadRows', () => {
  const buildRows = (messages: Message[], seenMarks: SeenMark[] = []) =>
    buildThreadRows({ messages, seenMarks, chatType: 'group', ownId: me.id, hasOlderMessages: false });
  const buildOwnMessage = (sequenceNumber: number) => buildMessage(sequenceNumber, { sender: ownSummary });

  it('starts each calendar day with a separator', () => {
    const sentTimes = ['2027-01-02T23:58:00', '2027-01-02T23:59:00', '2027-01-03T00:01:00'];
    const rows = buildRows(sentTimes.map((sentAt, index) => buildMessage(index + 1, { sentAt })));
    expect(rows.map((row) => row.type)).toEqual(['day', 'message', 'message', 'day', 'message']);
  });

  it('groups consecutive messages of one sender', () => {
    expect(buildRows([buildMessage(1), buildMessage(2), buildOwnMessage(3)]).slice(1)).toMatchObject([
      { startsGroup: true, endsGroup: false },
      { startsGroup: false, endsGroup: true },
      { startsGroup: true, endsGroup: true },
    ]);
  });

  it('puts the seen receipt on the newest seen message only', () => {
    expect(buildRows([1, 2, 3].map(buildOwnMessage), [buildSeenMark('reader', 2)]).slice(1)).toMatchObject([
      { receipt: undefined },
      { receipt: { isSeen: true } },
      { receipt: { isSeen: false } },
    ]);
  });

  it('counts neither the sender nor a later member as a reader', () => {
    const marks = [buildSeenMark(me.id, 1), buildSeenMark('reader', 1), buildSeenMark('later', 1, 1)];
    expect(buildRows([buildOwnMessage(1)], marks).at(-1)).toMatchObject({ receipt: { label: 'Seen by 1' } });
  });
});
