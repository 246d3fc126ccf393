import { randomUUID } from 'node:crypto';

import type { Spot } from '@/dtos';

/** Builds an own, buddies-only spot in Berlin. */
export function buildSpot(overrides: Partial<Spot> = {}): Spot {
  return {
    id: randomUUID(),
    type: 'community',
    name: 'Sunset jetty',
    city: 'Berlin',
    address: '',
    description: '',
    lat: 52.5,
    lon: 13.4,
    visibility: 'buddies',
    status: 'visible',
    isOwn: true,
    postCount: 0,
    ...overrides,
  };
}
