import {
  captureScreen,
  chooseFromLibrary,
  createMember,
  expect,
  logInDemoMember,
  PHOTO_PATH,
  test,
} from '../support';

test('my writing, a returned article and its preview', async ({ openApp }) => {
  const page = await openApp(await logInDemoMember('author'), '/writing');
  const returnedWork = page.getByRole('button', { name: /^Article .* Returned/ });
  await expect(returnedWork).toBeVisible();
  await captureScreen(page, 'writing-list');

  await returnedWork.click();
  await captureScreen(page, 'writing-article');
  await page.getByRole('button', { name: 'Add source' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'writing-article-text');
  await page.getByRole('button', { name: 'Preview' }).click();
  await captureScreen(page, 'writing-preview');
});

test('no writing, then an incomplete recipe', async ({ openApp }) => {
  const page = await openApp(await createMember({ role: 'author' }), '/writing');
  await expect(page.getByText('Share what you know')).toBeVisible();
  await captureScreen(page, 'writing-empty');

  await page.getByRole('button', { name: 'Start writing' }).click();
  await page.getByRole('button', { name: 'Recipe' }).click();
  await page.getByRole('button', { name: 'Add a cover' }).click();
  await chooseFromLibrary(page, PHOTO_PATH);
  await expect(page.getByRole('button', { name: 'Change cover' })).toBeVisible();
  await page.getByRole('textbox', { name: 'Title' }).fill('Lavender shortbread');
  await page.getByRole('button', { name: 'Send for review' }).click();
  await expect(page.getByText(/^Please check:/)).toBeVisible();
  await captureScreen(page, 'writing-recipe-errors');
  await page.getByRole('button', { name: 'Add step' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'writing-recipe-steps');
});
