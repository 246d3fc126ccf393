import type { Chat } from '@/dtos';
import { formatChatPreview, formatChatTime } from '@/utils/chat/chat-text';
import { filterUsers } from '@/utils/people/filter-users';
import { splitWebLinks } from '@/utils/web-links';
import { buildChat, buildDeletion, buildMessage, jonas, me, ownSummary } from '@tests/support/chat-fixtures';
import { buildUserSummary } from '@tests/support/fixtures';

it.each<[string, Partial<Chat>]>([
  ['You: Text 1', { lastMessage: buildMessage(1, { sender: ownSummary }) }],
  ['Jonas: Text 1', { type: 'group', lastMessage: buildMessage(1) }],
  ['Message deleted', { lastMessage: buildDeletion(1, 2) }],
  [
    'Shared an article',
    { lastMessage: buildMessage(1, { text: undefined, card: { kind: 'article', id: 'id' } }) },
  ],
  [
    'Tagged you in a story',
    {
      lastMessage: buildMessage(1, { text: undefined, isStoryTag: true, card: { kind: 'story', id: 'id' } }),
    },
  ],
])('previews a chat as "%s"', (expected, overrides) => {
  expect(formatChatPreview(buildChat(overrides), me.id)).toBe(expected);
});

it.each([
  ['2027-01-09T00:05:00', '00:05'],
  ['2027-01-08T23:55:00', 'Yesterday'],
  ['2027-01-05T12:00:00', 'Tue'],
  ['2027-01-02T12:00:00', '2 Jan'],
])('formats the time %s as "%s"', (timestamp, expected) => {
  expect(formatChatTime(timestamp, new Date('2027-01-09T00:10:00'))).toBe(expected);
});

it.each([
  ['See https://example.com/@a#b.', ['https://example.com/@a#b']],
  ['(www.example.com)', ['https://www.example.com']],
  ['Https://example.com/Hemp_(plant)', ['https://example.com/Hemp_(plant)']],
  ['https://example.com\u202Emoc.knab', ['https://example.com']],
  ['javascript:alert(1) sepal://settings http://', []],
])('finds the web links of %j', (text, expected) => {
  expect(splitWebLinks(text).flatMap(({ url }) => url ?? [])).toEqual(expected);
});

it.each([' JURGEN ', '@jk_'])('finds a buddy by %j', (query) => {
  const buddy = buildUserSummary({ displayName: 'Jürgen Koch', handle: 'jk_grows' });
  expect(filterUsers([jonas, buddy], query)).toEqual([buddy]);
});
