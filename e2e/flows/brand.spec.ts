import { chooseFromLibrary, createMember, expect, logInDemoMember, PHOTO_PATH, test } from '../support';

const PURCHASE_PATTERN = /\b(buy|cart|basket|order|checkout|price)\b|€/i;

test('a promoted product is labelled as an ad and has no purchase control', async ({ openApp }) => {
  const page = await openApp(await logInDemoMember(), '/people/clay_and_kiln');
  const adLabels = page.getByText('Ad', { exact: true }).filter({ visible: true });
  const purchaseTexts = page
    .getByText(PURCHASE_PATTERN)
    .or(page.getByLabel(PURCHASE_PATTERN))
    .filter({ visible: true });
  const promotedCard = page.getByRole('button', { name: 'Stone planter' });

  await expect(promotedCard).toHaveText(/^Ad/);
  await expect(adLabels).toHaveCount(1);
  await expect(purchaseTexts).toHaveCount(0);

  await promotedCard.click();

  await expect(page.getByRole('heading', { name: 'Stone planter' })).toBeVisible();
  await expect(adLabels).toHaveCount(1);
  await expect(purchaseTexts).toHaveCount(0);
});

test('a product that a brand adds appears on its profile', async ({ openApp }) => {
  const page = await openApp(await createMember({ role: 'brand' }), '/profile');

  await page.getByRole('button', { name: 'Add product' }).click();
  await page.getByRole('button', { name: 'Add a picture' }).click();
  await chooseFromLibrary(page, PHOTO_PATH);
  await expect(page.getByRole('button', { name: 'Change picture' })).toBeEnabled();
  await page.getByRole('textbox', { name: 'Name' }).fill('Lavender pot');
  await page.getByRole('radio', { name: 'Garden' }).click();
  await page.getByRole('button', { name: 'Save product' }).click();

  await expect(page.getByRole('button', { name: 'Lavender pot Garden' })).toBeVisible();
});
