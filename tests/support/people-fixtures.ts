import { randomUUID } from 'node:crypto';

import type { BuddyState, Invite, Person, Product, Profile } from '@/dtos';

import { buildUserSummary } from './fixtures';

/** A well-formed invite code. */
export const INVITE_CODE = '0123456789abcdef0123456789abcdef';

/** Builds an unused invite. */
export function buildInvite(code = INVITE_CODE): Invite {
  return { code, url: `https://sepal.example/invite/${code}`, expiresAt: '2099-01-08T12:00:00Z', uses: 0 };
}

/** Builds a member whom the viewer does not follow. */
export function buildPerson(buddy: BuddyState = 'none'): Person {
  return { user: buildUserSummary(), relationship: { following: false, buddy } };
}

/** Builds another member's profile. */
export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  const counts = { posts: 0, followers: 1204, following: 3 };
  return { ...buildPerson(), bio: 'Up early.', interests: [], level: 2, counts, ...overrides };
}

/** Builds a product that is not promoted. */
export function buildProduct(overrides: Partial<Product> = {}): Product {
  return {
    id: randomUUID(),
    brand: buildUserSummary({ role: 'brand', handle: 'kiln', displayName: 'Kiln' }),
    name: 'Stone planter',
    category: 'garden',
    description: 'Thrown by hand.',
    imageUrl: '/media/planter',
    thumbnailUrl: '/media/planter/thumbnail',
    promoted: false,
    status: 'visible',
    createdAt: '2027-01-01T12:00:00Z',
    ...overrides,
  };
}
