import {
  captureScreen,
  createMember,
  expect,
  failRequests,
  goOffline,
  logInDemoMember,
  reloadWithoutCache,
  stallRequests,
  test,
} from '../support';
import { findKnowledgeId } from '../support/knowledge';

const LIST_SCREENS = [
  { name: 'section', path: '/articles?section=safety', itemName: /^Safety ·/ },
  { name: 'extracts', path: '/articles?section=extracts', itemName: /^Extracts ·/ },
  { name: 'myths', path: '/learn/myths', itemName: /Not true/ },
  { name: 'videos', path: '/learn/videos', itemName: /^Episode 1/ },
  { name: 'recipes', path: '/recipes', itemName: /servings/ },
  { name: 'saved', path: '/saved', itemName: /Three plants/ },
];

for (const { name, path, itemName } of LIST_SCREENS) {
  test(`${name} list`, async ({ openApp }) => {
    const page = await openApp(await logInDemoMember(), path);
    await expect(page.getByRole('button', { name: itemName }).first()).toBeVisible();
    await captureScreen(page, `learn-${name}`);
  });
}

test('hub, safety alert and search', async ({ openApp }) => {
  const page = await openApp(await logInDemoMember(), '/learn');
  const alert = page.getByRole('button', { name: /^Example alert/ });
  await expect(alert).toBeVisible();
  await captureScreen(page, 'learn-hub');
  await alert.click();
  await captureScreen(page, 'learn-alert');

  await page.goto('/learn/search');
  await expect(page.getByRole('searchbox')).toBeVisible();
  await captureScreen(page, 'learn-search');
  await page.getByRole('button', { name: 'Limonene' }).click();
  await expect(page.getByRole('button', { name: /^Terpene Limonene/ })).toBeVisible();
  await captureScreen(page, 'learn-search-results');
});

test('search without results', async ({ openApp }) => {
  const page = await openApp(await createMember(), '/learn/search');
  await page.getByRole('searchbox').fill('Atlantis');
  await expect(page.getByText('Nothing found')).toBeVisible();
  await captureScreen(page, 'learn-search-empty');
});

test('hub while loading, failed and offline', async ({ openApp }) => {
  const page = await openApp(await createMember(), '/learn');
  const restoreRequests = await stallRequests(page, '/knowledge/hub');
  await reloadWithoutCache(page);
  await expect(page.getByRole('heading', { name: 'Learn' })).toBeVisible();
  await captureScreen(page, 'learn-hub-loading');

  await restoreRequests();
  await failRequests(page, '/knowledge/hub');
  await reloadWithoutCache(page);
  await page.getByRole('button', { name: 'Try again' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'learn-hub-error');
  await goOffline(page);
  await captureScreen(page, 'learn-hub-offline');
});

test('article, myth check and episode', async ({ openApp }) => {
  const member = await logInDemoMember();
  const page = await openApp(member, `/articles/${await findKnowledgeId(member, 'article', 'terpenes')}`);
  const sources = page.getByRole('heading', { name: 'Sources' });
  await expect(sources).toBeVisible();
  await captureScreen(page, 'learn-article');
  await sources.scrollIntoViewIfNeeded();
  await captureScreen(page, 'learn-article-end');

  await page.goto(`/articles/${await findKnowledgeId(member, 'myth', 'natural')}`);
  await expect(sources).toBeVisible();
  await captureScreen(page, 'learn-myth');

  await page.goto(`/articles/${await findKnowledgeId(member, 'video', 'nose')}`);
  await page.getByRole('button', { name: 'Play episode' }).click();
  await captureScreen(page, 'learn-episode');
});

test('aroma wheel and cannabinoid tree', async ({ openApp }) => {
  const page = await openApp(await logInDemoMember(), '/learn/aromas');
  await expect(page.getByRole('slider')).toBeVisible();
  await captureScreen(page, 'learn-wheel');

  await page.goto('/learn/cannabinoids');
  await page.getByRole('radio', { name: 'THC', exact: true }).click();
  await captureScreen(page, 'learn-tree');
  await page.getByRole('button', { name: 'Show as a list' }).click();
  await captureScreen(page, 'learn-tree-list');
});

test('recipe and cooking mode', async ({ openApp }) => {
  const member = await logInDemoMember();
  const page = await openApp(member, `/recipes/${await findKnowledgeId(member, 'recipe', 'porridge')}`);
  await page.getByRole('checkbox').first().click();
  await captureScreen(page, 'learn-recipe');

  await page.getByRole('button', { name: 'Start cooking' }).click();
  await page.getByRole('button', { name: 'Next step' }).click();
  await page.getByRole('button', { name: 'Start timer' }).click();
  await page.getByRole('button', { name: 'Next step' }).click();
  await expect(page.getByRole('button', { name: 'Start timer' })).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'learn-cooking');
});

test('first aid', async ({ openApp }) => {
  const page = await openApp(null);
  await page.getByRole('button', { name: 'Someone feels unwell' }).click();
  await captureScreen(page, 'learn-first-aid');
  await page.getByRole('button', { name: /^A child/ }).click();
  await captureScreen(page, 'learn-first-aid-guide');
});

test('no bookmarks', async ({ openApp }) => {
  const page = await openApp(await createMember(), '/saved');
  await expect(page.getByText('Nothing saved yet')).toBeVisible();
  await captureScreen(page, 'learn-saved-empty');
});
