import { getPolarPoint } from '@/utils/arc-geometry';

import { createMember, expect, goOffline, test } from '../support';
import { findKnowledgeId } from '../support/knowledge';

test('a search with a typo leads to the terpene on the wheel', async ({ openApp }) => {
  const page = await openApp(await createMember(), '/learn');
  await page.getByRole('button', { name: /^Search articles/ }).click();

  await page.getByRole('searchbox').fill('linalol');
  await page.getByRole('button', { name: /^Terpene Linalool/ }).click();

  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', 'Linalool');
});

test('bookmarks are readable after an offline restart, even if never opened', async ({ openApp }) => {
  const member = await createMember();
  const recipeId = await findKnowledgeId(member, 'recipe', 'pesto');
  await member.api.put('/bookmarks/{kind}/{id}', { path: { kind: 'recipe', id: recipeId } });
  const page = await openApp(member, '/learn');
  await page
    .getByRole('button', { name: /Three plants at home/ })
    .first()
    .click();
  await page.getByRole('button', { name: 'Bookmark', exact: true }).click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('button', { name: 'Saved', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Remove bookmark' })).toHaveCount(2);

  await goOffline(page);
  await page.reload();

  await page.getByRole('button', { name: /Three plants at home/ }).click();
  await expect(page.getByText(/A few pots on the windowsill/)).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('button', { name: /Hemp seed pesto/ }).click();
  await expect(page.getByRole('checkbox', { name: /hemp seeds/ })).toBeVisible();
});

test('a cooking timer runs on through a step change and a suspension', async ({ openApp }) => {
  const member = await createMember();
  const page = await openApp(member, `/recipes/${await findKnowledgeId(member, 'recipe', 'porridge')}`);
  await page.getByRole('button', { name: 'Start cooking' }).click();
  await page.getByRole('button', { name: 'Next step' }).click();
  await page.getByRole('button', { name: 'Start timer' }).click();

  await page.getByRole('button', { name: 'Next step' }).click();
  await expect(page.getByRole('button', { name: /^Step 2 · 0/ })).toBeVisible();
  await page.clock.setFixedTime(Date.now() + 6 * 60_000);

  await expect(page.getByRole('button', { name: 'Step 2 · Time’s up' })).toBeVisible();
});

test('first aid opens signed out and offline', async ({ openApp }) => {
  const page = await openApp(null);
  await goOffline(page);
  await page.reload();

  await page.getByRole('button', { name: 'Someone feels unwell' }).click();
  await page.getByRole('button', { name: /^Unconscious/ }).click();

  await expect(page.getByText('Put them in the recovery position.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Call 112' })).toBeInViewport();
});

test('dragging the wheel selects the terpene that comes to the top', async ({ openApp }) => {
  const page = await openApp(await createMember(), '/learn/aromas');
  const wheel = page.getByRole('slider', { name: 'Aroma wheel' });
  const { x, y, width } = await wheel.evaluate((element) => element.getBoundingClientRect());
  const moveToAngle = (angle: number) => {
    const point = getPolarPoint(width / 3, angle);
    return page.mouse.move(x + width / 2 + point.x, y + width / 2 + point.y, { steps: 6 });
  };

  // Pinene is the third of 15 segments, 48 degrees from the top.
  await moveToAngle(48);
  await page.mouse.down();
  // The moves without distance bring the velocity to zero.
  for (const angle of [32, 16, 0, 0, 0, 0, 0]) await moveToAngle(angle);
  await page.mouse.up();

  await expect(page.getByRole('heading', { name: 'Pinene' })).toBeVisible();
});

test('tapping a segment of the wheel selects its terpene', async ({ openApp }) => {
  const page = await openApp(await createMember(), '/learn/aromas');

  await page.getByRole('slider').getByText('Myrcene').click();

  await expect(page.getByRole('heading', { name: 'Myrcene' })).toBeVisible();
});
