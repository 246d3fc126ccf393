import { randomUUID } from 'node:crypto';

import type { Story, StoryRailEntry } from '@/dtos';

import { buildMedia, buildUserSummary } from './fixtures';

const FUTURE_TIMESTAMP = '2999-01-01T12:00:00Z';

/** Builds another member's unseen photo story. */
export function buildStory(overrides: Partial<Story> = {}): Story {
  return {
    id: randomUUID(),
    author: buildUserSummary(),
    media: buildMedia(),
    tags: [],
    audience: 'members',
    status: 'visible',
    archived: false,
    seen: false,
    hearted: false,
    createdAt: '2027-01-01T12:00:00Z',
    expiresAt: FUTURE_TIMESTAMP,
    ...overrides,
  };
}

/** Builds the unseen rail entry of a member whose id is also `handle`. */
export function buildRailEntry(handle: string, overrides: Partial<StoryRailEntry> = {}): StoryRailEntry {
  return {
    author: buildUserSummary({ id: handle, handle }),
    hasUnseen: true,
    expiresAt: FUTURE_TIMESTAMP,
    ...overrides,
  };
}
