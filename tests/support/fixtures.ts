import { randomUUID } from 'node:crypto';

import type { Me, Media, Page, UserSummary } from '@/dtos';

/** Builds the profile of a member who has finished onboarding. */
export function buildMe(overrides: Partial<Me> = {}): Me {
  return {
    id: randomUUID(),
    handle: 'mara',
    displayName: 'Mara Lind',
    bio: '',
    email: 'mara@example.com',
    emailVerified: true,
    hasPassword: true,
    birthDate: '1990-04-20',
    interests: [],
    role: 'member',
    onboardingStep: 'done',
    xp: 0,
    level: 1,
    hiddenFromSuggestions: false,
    hiddenFromLeaderboard: false,
    suspended: false,
    createdAt: '2027-01-01T12:00:00Z',
    ...overrides,
  };
}

/** Builds another member, as lists and posts name them. */
export function buildUserSummary(overrides: Partial<UserSummary> = {}): UserSummary {
  return { id: randomUUID(), handle: 'jonas', displayName: 'Jonas Weber', role: 'member', ...overrides };
}

/** Builds a stored photo. */
export function buildMedia(overrides: Partial<Media> = {}): Media {
  const key = overrides.key ?? randomUUID();
  return { key, type: 'image', url: `/media/${key}`, width: 1080, height: 1080, ...overrides };
}

/** Builds one page of a list. */
export function buildPage<Item>(items: Item[], nextCursor: string | null = null): Page<Item> {
  return { items, nextCursor };
}

/** Builds the cached data of a list with one page. */
export function buildPagedData<Item>(items: Item[]) {
  return { pages: [buildPage(items)], pageParams: [null] };
}
