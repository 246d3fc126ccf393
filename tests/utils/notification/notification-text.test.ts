import type { Notification } from '@/dtos';
import { describeNotification } from '@/utils/notification/notification-text';
import { buildActor, buildNotification } from '@tests/support/notification-fixtures';

const actors = [buildActor('Aylin'), buildActor('Lou')];

it.each<[string, Partial<Notification>]>([
  ['Aylin liked your post', {}],
  ['Aylin and Lou liked your post', { actors, actorCount: 2 }],
  ['Aylin and 4 others liked your post', { actors, actorCount: 5 }],
  ['Aylin and 999+ others liked your post', { actors, actorCount: 1001 }],
  ['Aylin commented: “Which soil?”', { kind: 'comment', text: 'Which\n\nsoil?' }],
  ['Aylin tagged you in a story', { kind: 'tag', link: { kind: 'story', id: 'story-1' } }],
  ['Aylin mentioned you: “@mara look”', { kind: 'tag', text: '@mara look' }],
  ['The editors have notes on Hemp pesto', { kind: 'workReturned', actors: [], text: 'Hemp pesto' }],
])('writes "%s"', (expected, overrides) => {
  const parts = describeNotification(buildNotification(overrides));

  expect(parts.map((part) => part.text).join('')).toBe(expected);
});
