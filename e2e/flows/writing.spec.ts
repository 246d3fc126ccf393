import { createMember, createUniqueName, expect, goOffline, goOnline, test } from '../support';

test('an article written offline survives a restart and is published after review', async ({ openApp }) => {
  const [author, moderator] = await Promise.all([
    createMember({ role: 'author' }),
    createMember({ role: 'moderator' }),
  ]);
  const title = createUniqueName('Balcony');
  const page = await openApp(author);
  await page.getByRole('button', { name: 'Create', exact: true }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Article' }).click();
  await goOffline(page);
  await page.getByRole('radio', { name: 'Basics' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await page.getByRole('textbox', { name: 'Summary' }).fill('Three pots are enough.');
  await page.getByRole('textbox', { name: 'Text' }).pressSequentially('Start with ');
  await page.getByRole('button', { name: 'Bold' }).click();
  await page.keyboard.type('lavender');

  await page.reload();
  await expect(page.getByRole('textbox', { name: 'Text' })).toHaveValue('Start with **lavender**');
  await goOnline(page);
  await expect(page.getByText('Draft saved')).toBeVisible();
  await page.getByRole('button', { name: 'Send for review' }).click();
  await expect(page.getByRole('button', { name: `${title} In review` })).toBeVisible();

  const [{ id, version }] = (await author.api.get('/writing')).items;
  await moderator.api.post('/staff/works/{id}/publish', {
    path: { id },
    body: { version, reason: 'Reads well.' },
  });
  await page.reload();
  await page.getByRole('button', { name: `${title} Published` }).click();

  await expect(page.getByRole('heading', { name: title })).toBeVisible();
  await expect(page.getByText('Start with lavender')).toBeVisible();
});
