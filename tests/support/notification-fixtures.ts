import { randomUUID } from 'node:crypto';

import type { Notification, Person, Relationship } from '@/dtos';

import { buildUserSummary } from './fixtures';

/** Builds a member who caused a notification. */
export function buildActor(displayName: string, relationship: Partial<Relationship> = {}): Person {
  return {
    user: buildUserSummary({ displayName, handle: displayName.toLowerCase() }),
    relationship: { following: false, buddy: 'none', ...relationship },
  };
}

/** Builds a read notification that Aylin liked a post. */
export function buildNotification(overrides: Partial<Notification> = {}): Notification {
  return {
    id: randomUUID(),
    kind: 'like',
    actors: [buildActor('Aylin')],
    actorCount: 1,
    text: '',
    link: { kind: 'post', id: randomUUID() },
    read: true,
    sequenceNumber: 1,
    createdAt: '2027-01-01T12:00:00Z',
    ...overrides,
  };
}
