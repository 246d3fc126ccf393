import type { Page } from '@playwright/test';

import type { Spot, SpotInput } from '@/dtos';

import type { Member } from './members';

/** Adds a spot in Berlin for the member's buddies, which other tests therefore do not see. */
export function createSpot(member: Member, input: Partial<SpotInput> = {}): Promise<Spot> {
  return member.api.post('/spots', {
    body: { type: 'community', name: 'Willow bank', lat: 52.5, lon: 13.4, ...input },
  });
}

/** Makes the tiles of every map that opens afterwards fail, or load again. */
export async function setTilesFailing(page: Page, isFailing: boolean): Promise<void> {
  await page.evaluate((isFailing) => {
    const key = 'dev/map-tiles-fail';
    if (isFailing) localStorage.setItem(key, 'true');
    else localStorage.removeItem(key);
  }, isFailing);
}

/** Grants the location permission at a position in Berlin, and presses the locate button. */
export async function locateInBerlin(page: Page): Promise<void> {
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: 52.49876, longitude: 13.43876 });
  await page.getByRole('button', { name: 'Use my location' }).click();
}

/** Searches for `query` and presses the result called `name`. */
export async function selectSearchResult(page: Page, query: string, name = query): Promise<void> {
  await page.getByRole('searchbox', { name: 'Search places' }).fill(query);
  await page.getByRole('heading', { name: 'Results' }).waitFor();
  await page.getByRole('button', { name }).click();
}
