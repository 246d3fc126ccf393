import { expect, logInDemoMember, test } from '../support';
import { listAxeViolations } from '../support/accessibility';

test('no tab has a serious axe violation', async ({ openApp }) => {
  const page = await openApp(await logInDemoMember());

  for (const name of ['Home', 'Learn', 'Map', 'Chats', 'Profile']) {
    await page.getByRole('tab', { name }).click();
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
    expect.soft(await listAxeViolations(page), name).toEqual([]);
  }
});
