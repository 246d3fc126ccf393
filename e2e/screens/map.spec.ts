import { randomUUID } from 'node:crypto';

import { captureScreen, failRequests, goOffline, logInDemoMember, stallRequests, test } from '../support';
import { locateInBerlin, selectSearchResult, setTilesFailing } from '../support/spots';

test('map and spot', async ({ openApp }) => {
  const page = await openApp(await logInDemoMember(), '/map');
  await page.getByRole('button', { name: 'Spot: Pebble beach' }).waitFor();
  await captureScreen(page, 'map');

  await selectSearchResult(page, 'Sunset jetty');
  await page.getByText('Buddies only').waitFor();
  await captureScreen(page, 'map-preview');

  await page.getByText('Buddies only').click();
  await page.getByRole('button', { name: 'Post here' }).waitFor();
  await captureScreen(page, 'spot');

  await page.getByRole('button', { name: 'Post here' }).click();
  await page.getByRole('button', { name: 'Spot Sunset jetty' }).click();
  await page.getByRole('button', { name: 'Balcony garden' }).waitFor();
  await captureScreen(page, 'spot-picker');
});

test('list and pharmacy', async ({ openApp }) => {
  const page = await openApp(await logInDemoMember(), '/map');
  await locateInBerlin(page);
  await page.getByRole('img', { name: 'You are here' }).waitFor();
  await captureScreen(page, 'map-located');

  await page.getByRole('button', { name: 'Show list' }).click();
  await page.getByRole('button', { name: 'Muster-Apotheke am Kanal' }).waitFor();
  await captureScreen(page, 'map-list');

  await page.getByRole('searchbox').fill('Atlantis');
  await page.getByText('No places found').waitFor();
  await captureScreen(page, 'map-no-results');

  await selectSearchResult(page, 'am Kanal');
  await page.getByText('No posts yet').waitFor();
  await captureScreen(page, 'spot-pharmacy');
});

test('new spot', async ({ openApp }) => {
  const page = await openApp(await logInDemoMember(), '/map');
  await page.getByRole('button', { name: 'Create', exact: true }).click();
  await page.getByText('Add to the map').click();
  await page.getByRole('heading', { name: 'Where is it?' }).waitFor();
  await locateInBerlin(page);
  await captureScreen(page, 'spot-position');

  await page.getByRole('button', { name: 'Use this position' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Willow bank');
  await captureScreen(page, 'spot-form');

  await page.getByRole('radio', { name: 'Public' }).click();
  await page.getByRole('button', { name: 'Add spot' }).click();
  await page.getByText('Make this spot public?').waitFor();
  await captureScreen(page, 'spot-public-question');
});

test('map failures', async ({ openApp }) => {
  const page = await openApp(await logInDemoMember());
  await page.context().grantPermissions([]);
  await failRequests(page, '/map/markers');
  await stallRequests(page, '/spots');
  await setTilesFailing(page, true);
  await page.getByRole('tab', { name: 'Map' }).click();
  await page.getByText('The map couldn’t load.').waitFor();
  await captureScreen(page, 'map-tiles-failed');

  await setTilesFailing(page, false);
  await page.getByRole('button', { name: 'Try again' }).click();
  await page.getByText('We couldn’t load places.').waitFor();
  await captureScreen(page, 'map-error');

  await page.getByRole('button', { name: 'Use my location' }).click();
  await page.getByText('Location is off').waitFor();
  await captureScreen(page, 'map-location-denied');
});

test('map offline', async ({ openApp }) => {
  const page = await openApp(await logInDemoMember(), '/map');
  await page.getByRole('button', { name: 'Spot: Pebble beach' }).waitFor();
  await goOffline(page);
  await captureScreen(page, 'map-offline');
});

test('unavailable spot', async ({ openApp }) => {
  const page = await openApp(await logInDemoMember(), `/spots/${randomUUID()}`);
  await page.getByText('This spot isn’t available').waitFor();
  await captureScreen(page, 'spot-unavailable');
});
