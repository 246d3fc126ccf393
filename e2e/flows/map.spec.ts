import { createBuddies, createMember, DEMO_PHOTO_PATHS, expect, test } from '../support';
import { createBuddyChat } from '../support/chat-steps';
import { chooseFiles } from '../support/composer-steps';
import { createSpot, selectSearchResult, setTilesFailing } from '../support/spots';

test('a buddy finds the spot that a member added by long-press', async ({ openApp }) => {
  const [author, buddy] = await createBuddies();
  const page = await openApp(author, '/map');
  await page
    .getByRole('button', { name: /^Show \d+ places/ })
    .first()
    .waitFor();

  await page.mouse.move(30, 200);
  await page.mouse.down();
  await page.getByRole('heading', { name: 'New spot' }).waitFor();
  await page.mouse.up();
  await page.getByRole('textbox', { name: 'Name' }).fill('Willow bank');
  await page.getByRole('textbox', { name: 'City' }).fill('Köln');
  await page.getByRole('button', { name: 'Add spot' }).click();
  await page.getByRole('heading', { name: 'Willow bank' }).waitFor();

  const buddyPage = await openApp(buddy, '/map');
  await selectSearchResult(buddyPage, 'koeln', 'Willow bank');
  await buddyPage.getByRole('button', { name: /Willow bank.*Buddies only/ }).click();
  await expect(buddyPage.getByText(`Added by ${author.displayName}`)).toBeVisible();
});

test('a post made at a spot links to the spot and counts there', async ({ openApp }) => {
  const member = await createMember();
  const page = await openApp(member, `/spots/${(await createSpot(member)).id}`);

  await page.getByRole('button', { name: 'Post here' }).click();
  await chooseFiles(page, DEMO_PHOTO_PATHS[0]);
  await page.getByRole('button', { name: 'Share post' }).click();
  await page.getByRole('link', { name: 'Spot: Willow bank' }).click();

  await expect(page.getByText('1 post', { exact: true })).toBeVisible();
});

test('a cluster expands into its pins', async ({ openApp }) => {
  const member = await createMember();
  // More spots than any demo cluster has, on a stretch of coast without demo spots.
  const lons = [8, ...Array<number>(16).fill(8.1)];
  await Promise.all(lons.map((lon) => createSpot(member, { name: `Dune ${lon}`, lat: 54.9, lon })));
  const page = await openApp(member, '/map');

  await page.getByRole('button', { name: 'Show 17 places' }).click();

  await expect(page.getByRole('button', { name: 'Spot: Dune 8', exact: true })).toBeInViewport();
});

test('a spot shared to a chat opens for the buddy', async ({ openApp }) => {
  const { ada, ben, chatId } = await createBuddyChat();
  const page = await openApp(ada, `/spots/${(await createSpot(ada)).id}`);

  await page.getByRole('button', { name: 'Share' }).click();
  await page.getByRole('checkbox', { name: 'Ben' }).click();
  await page.getByRole('button', { name: 'Send to' }).click();
  const buddyPage = await openApp(ben, `/chats/${chatId}`);
  await buddyPage.getByRole('button', { name: 'Willow bank' }).click();

  await expect(buddyPage.getByText('Added by Ada')).toBeVisible();
});

test('a denied location is explained, with a way to the settings', async ({ openApp }) => {
  const page = await openApp(await createMember(), '/map');
  await page.context().grantPermissions([]);

  await page.getByRole('button', { name: 'Use my location' }).click();

  await expect(page.getByText('Location is off')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
});

test('spots open from the list when the tiles fail', async ({ openApp }) => {
  const member = await createMember();
  await createSpot(member, { lat: 51.3, lon: 10.45 });
  const page = await openApp(member);
  await setTilesFailing(page, true);

  await page.getByRole('tab', { name: 'Map' }).click();
  await page.getByText('The map couldn’t load.').waitFor();
  await page.getByRole('button', { name: 'Willow bank' }).click();

  await expect(page.getByRole('heading', { name: 'Willow bank' })).toBeVisible();
});
