import {
  captureScreen,
  createMember,
  expect,
  failRequests,
  goOffline,
  logInDemoMember,
  stallRequests,
  test,
} from '../support';
import { createJournalEntry, createJournalMember, writeEntry } from '../support/journal-steps';

test('journal tabs', async ({ openApp }) => {
  const page = await openApp(await logInDemoMember(), '/journal');
  await expect(page.getByText('Long walk by the lake')).toBeVisible();
  await captureScreen(page, 'journal-entries');
  await page.getByText('Long walk by the lake').click();
  await captureScreen(page, 'journal-edit-entry');
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('tab', { name: 'Week' }).click();
  await captureScreen(page, 'journal-week');
  await page.getByRole('tab', { name: 'Month' }).click();
  await page.getByRole('button', { name: 'Previous month' }).click();
  await captureScreen(page, 'journal-month');
  await page.getByRole('tab', { name: 'Aromas' }).click();
  await captureScreen(page, 'journal-aromas');

  await page.goto('/journal/withdraw');
  await expect(page.getByText('Export as CSV')).toBeVisible();
  await captureScreen(page, 'journal-withdraw');
});

test('journal editor', async ({ openApp }) => {
  const page = await openApp(await createJournalMember(), '/journal/new');
  await page.getByRole('radio', { name: 'Good' }).click();
  await page.getByRole('checkbox', { name: 'relaxed' }).click();
  await captureScreen(page, 'journal-editor');

  await page.getByRole('button', { name: /Add details/ }).click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('0');
  await page.getByRole('button', { name: 'Save entry' }).click();
  await page.getByRole('checkbox', { name: 'Floral' }).click();
  await captureScreen(page, 'journal-editor-details');
});

test('journal consent, loading and error', async ({ openApp }) => {
  const page = await openApp(await createMember(), '/journal');
  await expect(page.getByText('A journal just for you')).toBeVisible();
  await captureScreen(page, 'journal-consent');

  await stallRequests(page, '/journal/changes');
  await page.getByRole('button', { name: 'Agree and start' }).click();
  await captureScreen(page, 'journal-loading');

  await failRequests(page, '/journal/changes');
  await page.reload();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'journal-error');
});

test('empty journal', async ({ openApp }) => {
  const page = await openApp(await createJournalMember(), '/journal');

  for (const tab of ['Entries', 'Week', 'Aromas']) {
    await page.getByRole('tab', { name: tab }).click();
    await captureScreen(page, `journal-empty-${tab.toLowerCase()}`);
  }
});

test('journal offline and with a conflict', async ({ openApp }) => {
  const member = await createJournalMember();
  const original = await createJournalEntry(member, { note: 'Tea on the balcony.' });
  await createJournalEntry(member, {
    note: 'Tea on the balcony, then an early night.',
    mood: 5,
    conflictOf: original.id,
  });
  const page = await openApp(member, '/journal');
  await expect(page.getByText('Second version')).toBeVisible();
  await goOffline(page);
  await writeEntry(page, 'Written on the train.');
  await captureScreen(page, 'journal-offline');

  await page.getByRole('button', { name: 'Review' }).click();
  await captureScreen(page, 'journal-conflict');
});
