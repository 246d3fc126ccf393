import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { createMember, createUniqueName, expect, PHOTO_PATH, uploadMedia, VIDEO_PATH } from '../support';
import { expectToast, fillFields, openDialog, submitDialog, test } from '../support/console';
import { createAppeal, createStaffDraft, createSubmission } from '../support/console-data';

function chooseCsvFile(page: Page, text: string) {
  return page
    .getByLabel('CSV file')
    .setInputFiles({ name: 'spots.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });
}

async function openNewRecord(page: Page, path: string) {
  await page.goto(path);
  await page.getByRole('button', { name: /^New / }).click();
}

// Other flows share these lists, so each record is deleted again.
async function deleteRecord(page: Page, name: string) {
  await page.getByRole('button', { name: `Delete ${name}` }).click();
  await submitDialog(page);
  await expectToast(page, 'Deleted');
  await expect(page.getByRole('row', { name })).toHaveCount(0);
}

async function saveDraft(page: Page, valuesByLabel: Record<string, string>) {
  await fillFields(page, { ...valuesByLabel, Reason: 'First draft.' });
  await page.getByRole('button', { name: 'Save draft' }).click();
  await expect(page.getByRole('heading', { name: 'Decision' })).toBeVisible();
}

test('an author’s draft is returned with a note, sent in again and published', async ({
  openApp,
  openConsole,
  moderator,
}) => {
  const { id, author, title } = await createSubmission();
  const page = await openConsole(moderator, 'review');
  await page.getByRole('link', { name: title }).click();
  await page.getByRole('button', { name: /^Return/ }).click();
  await submitDialog(page, { Reason: 'Please name a source.' });
  await expect(page.getByText('Editor’s note: Please name a source.')).toBeVisible();

  await author.api.put('/writing/{id}/submission', { path: { id } });
  await page.reload();
  await page.getByRole('button', { name: /^Publish/ }).click();
  await submitDialog(page);
  await expectToast(page, 'Published');

  const phone = await openApp(await createMember(), `/articles/${id}`);
  await expect(phone.getByRole('heading', { name: title })).toBeVisible();
});

test('an unpublished article is gone for members', async ({ openConsole, moderator }) => {
  const [{ id, version }, reader] = await Promise.all([createStaffDraft(moderator), createMember()]);
  await moderator.api.post('/staff/works/{id}/publish', {
    path: { id },
    body: { version, reason: 'Ready.' },
  });
  const page = await openConsole(moderator, `library/${id}`);

  await openDialog(page, /^Unpublish/);
  await submitDialog(page);

  await expectToast(page, 'Unpublished');
  await expect(reader.api.get('/articles/{id}', { path: { id } })).rejects.toThrow('status 404');
});

test('a new quiz question keeps its correct answer through a reordering', async ({
  openConsole,
  moderator,
}) => {
  const text = createUniqueName('Question');
  const page = await openConsole(moderator, `questions?query=${text}`);
  await openDialog(page, 'New question');
  await fillFields(page, { 'Answer 1': 'Root', 'Answer 2': 'Stem', 'Answer 3': 'Flower' });
  await page.getByLabel('Correct: answer 3').check();

  await page.getByRole('button', { name: 'Move answer 3 up' }).click();
  await submitDialog(page, { Question: text, Explanation: 'Sepals enclose a flower.' });

  await expect(page.getByRole('row', { name: text })).toContainText('Answer: Flower');
});

test('the work editor keeps its text through a conflict and a refused field', async ({
  openConsole,
  moderator,
}) => {
  const { id, version, content } = await createStaffDraft(moderator);
  const page = await openConsole(moderator, `library/${id}/edit`);
  const publishButton = page.getByRole('button', { name: 'Save and publish' });
  await page.getByRole('button', { name: 'Add source' }).click();
  await fillFields(page, { Text: 'My text.', 'Source 1': 'A study', Reason: 'Add a source.' });
  await moderator.api.put('/staff/works/{id}', {
    path: { id },
    body: { baseVersion: version, content: { ...content, body: 'Their text.' }, reason: 'Rewrite.' },
  });

  await publishButton.click();
  await page.getByRole('button', { name: 'Keep mine' }).click();
  await publishButton.click();
  await expect(page.getByLabel('Link 1')).toHaveAttribute('aria-invalid', 'true');
  await page.getByLabel('Link 1').fill('https://example.com/study');
  await publishButton.click();

  await expectToast(page, 'Published');
  expect(await moderator.api.get('/articles/{id}', { path: { id } })).toMatchObject({ body: 'My text.' });
});

test('each editor and dialog saves', async ({ openConsole, moderator }) => {
  test.slow();
  const page = await openConsole(moderator, 'library/new/myth');

  await test.step('myth check', async () => {
    await page.getByLabel('Verdict').selectOption('Not proven');
    await page.getByLabel('Cover', { exact: true }).setInputFiles(PHOTO_PATH);
    await saveDraft(page, { 'What the picture shows': 'A bee', Claim: 'Bees prefer hemp' });
    await expect(page.getByRole('article')).toContainText('Not proven');
    await expect(page.getByRole('img', { name: 'A bee' })).toBeVisible();
  });
  await test.step('video episode', async () => {
    await page.goto('library/new/video');
    await page.getByLabel('Video', { exact: true }).setInputFiles(VIDEO_PATH);
    await expect(page.getByRole('button', { name: 'Remove video' })).toBeVisible();
    await saveDraft(page, { Title: 'By the lake', 'Episode number': '9' });
    await expect(page.getByRole('article').locator('video')).toBeVisible();
  });
  await test.step('recipe', async () => {
    await page.goto('library/new/recipe');
    await saveDraft(page, { Title: 'Tea', 'Ingredient 1': 'Mint', 'Step 1': 'Steep.', 'Timer 1': '2,5' });
    await expect(page.getByRole('article')).toContainText(/Steep\. Timer 0?2:30/);
  });
  await test.step('terpene', async () => {
    await openNewRecord(page, 'terpenes');
    await page.getByLabel('Family').selectOption('Floral');
    await submitDialog(page, { Name: 'Phytol', Aromas: 'jasmine, green tea', Notes: 'A faint scent.' });
    await deleteRecord(page, 'Phytol');
  });
  await test.step('cannabinoid', async () => {
    await openNewRecord(page, 'cannabinoids');
    await page.getByLabel('Forms from').selectOption('CBD');
    await page.getByLabel('Through').selectOption('Air');
    await submitDialog(page, {
      'Short name': 'CBDQ',
      'Full name': 'Cannabidiol quinone',
      Notes: 'Little studied.',
    });
    await expect(page.getByRole('row', { name: 'CBDQ' })).toContainText('CBD (air)');
    await deleteRecord(page, 'CBDQ');
  });
  await test.step('quiz question', async () => {
    await page.goto('questions');
    await openDialog(page, /^Edit /);
    await submitDialog(page);
    await expectToast(page, 'Question saved');
  });
  await test.step('daily schedule', async () => {
    await page.goto('schedule');
    await page.getByRole('row').last().getByRole('button').click();
    await page.getByLabel('Question', { exact: true }).selectOption({ index: 1 });
    await submitDialog(page);
    await expect(page.getByRole('row').last()).toContainText('Answer:');
  });
  await test.step('spot', async () => {
    await openNewRecord(page, 'spots?query=Dune');
    await submitDialog(page, { Name: 'Dune pharmacy', Latitude: '54,9', Longitude: ' 8.31 ' });
    await expect(page.getByRole('row', { name: 'Dune pharmacy' })).toContainText('54.9000, 8.3100');
    await deleteRecord(page, 'Dune pharmacy');
  });
  await test.step('product promotion', async () => {
    const brand = await createMember({ role: 'brand' });
    const { name } = await brand.api.post('/products', {
      body: {
        clientId: randomUUID(),
        name: createUniqueName('Planter'),
        category: 'garden',
        imageKey: (await uploadMedia(brand)).key,
      },
    });
    await page.goto(`products?query=${name}`);
    await page.getByRole('button', { name: `Promote: ${name}` }).click();
    await submitDialog(page);
    await expect(page.getByRole('row', { name }).getByText('Promoted', { exact: true })).toBeVisible();
  });
  await test.step('appeal', async () => {
    const { author, post } = await createAppeal(moderator);
    await page.goto(`appeals?query=${author.handle}`);
    await page.getByRole('button', { name: 'Take it back' }).click();
    await submitDialog(page);
    await expectToast(page, 'Decision taken back');
    const reader = await createMember();
    expect(await reader.api.get('/posts/{id}', { path: { id: post.id } })).toMatchObject({ id: post.id });
  });
  await test.step('term', async () => {
    await openNewRecord(page, 'terms');
    await submitDialog(page, { 'Word or phrase': 'bulk rates' });
    await deleteRecord(page, 'bulk rates');
  });
});

test('a CSV file with a bad row is refused, and imports after its correction', async ({
  openConsole,
  moderator,
}) => {
  const name = createUniqueName('Löwen');
  const validText = `\uFEFFName;Typ;Lat;Lon\r\n${name};Apotheke;54,78;9,43\r\n;;;\r\n`;
  const page = await openConsole(moderator, 'spots/import');
  await chooseCsvFile(page, `${validText}Swapped;shop;9,43;54,78\r\n`);
  await expect(page.getByRole('alert')).toContainText('Row 4, lat');

  await chooseCsvFile(page, validText);
  await expect(page.getByRole('row', { name })).toContainText('54.7800, 9.4300New');
  await page.getByRole('button', { name: 'Import 1 spot' }).click();
  await submitDialog(page);

  await expect(page.getByRole('table', { name: 'Spots' }).getByRole('row', { name })).toHaveCount(1);
});

test('a safety alert appears in Learn until it is ended', async ({ openApp, openConsole, moderator }) => {
  const title = createUniqueName('Alert');
  const page = await openConsole(moderator, 'alerts');
  await page.getByRole('button', { name: 'New alert' }).click();
  await submitDialog(page, {
    Title: title,
    Warning: 'Don’t use it.',
    Region: 'Berlin',
    'Source name': 'Drug checking',
    'Source link': 'https://example.com/warning',
  });
  await expectToast(page, 'Alert published');
  const phone = await openApp(await createMember());
  await phone.getByRole('tab', { name: 'Learn' }).click();
  await expect(phone.getByText(title)).toBeVisible();

  await page.getByRole('button', { name: `End ${title}` }).click();
  await submitDialog(page);

  await expectToast(page, 'Alert ended');
  const { alerts } = await moderator.api.get('/knowledge/hub');
  expect(alerts.map((alert) => alert.title)).not.toContain(title);
});
