import { readFile } from 'node:fs/promises';

import { createMember, expect, goOffline, goOnline, test } from '../support';
import {
  createJournalMember,
  listJournalEntries,
  readRawStorage,
  saveNote,
  writeEntry,
} from '../support/journal-steps';

test('the journal shows only the consent page, and after granting an entry appears in the week summary', async ({
  openApp,
}) => {
  const page = await openApp(await createMember());
  await page.getByRole('button', { name: 'Journal' }).click();
  await expect(page.getByRole('heading', { name: 'A journal just for you' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'New entry' })).toBeHidden();

  await page.getByRole('button', { name: 'Agree and start' }).click();
  await writeEntry(page, 'Long walk by the lake');
  await page.getByRole('tab', { name: 'Week' }).click();

  await expect(page.getByLabel('Entries: 1')).toBeVisible();
  await expect(page.getByLabel('Average mood: 4.0')).toBeVisible();
  await expect(page.getByText('Long walk by the lake')).toBeVisible();
});

test('an entry written in airplane mode survives a restart encrypted, and syncs with no duplicate', async ({
  openApp,
}) => {
  const member = await createJournalMember();
  const page = await openApp(member, '/journal');
  await expect(page.getByText('Your first page')).toBeVisible();
  await goOffline(page);

  await writeEntry(page, 'Written above the clouds');
  await page.reload();
  await expect(page.getByText('Waiting', { exact: true })).toBeVisible();
  expect(await readRawStorage(page)).not.toContain('above the clouds');
  await goOnline(page);

  await expect.poll(() => listJournalEntries(member)).toMatchObject([{ note: 'Written above the clouds' }]);
  await expect(page.getByText(/^(Waiting|Sending)$/)).toBeHidden();
  await expect(page.getByText('Written above the clouds')).toHaveCount(1);
});

test('edits of one entry on two phones keep both texts and show the conflict', async ({ openApp }) => {
  const member = await createJournalMember([{ note: 'First text' }]);
  const [offlinePhone, onlinePhone] = [await openApp(member, '/journal'), await openApp(member, '/journal')];
  await offlinePhone.getByText('First text').click();
  await goOffline(offlinePhone);
  await saveNote(offlinePhone, 'Offline text');
  await onlinePhone.getByText('First text').click();
  await saveNote(onlinePhone, 'Online text');
  await expect.poll(() => listJournalEntries(member)).toMatchObject([{ note: 'Online text' }]);

  await goOnline(offlinePhone);

  await expect
    .poll(() => listJournalEntries(member))
    .toMatchObject([{ note: 'Offline text' }, { note: 'Online text' }]);
  await onlinePhone.reload();
  for (const phone of [offlinePhone, onlinePhone]) {
    await expect(phone.getByText('Online text')).toBeVisible();
    await expect(phone.getByRole('button', { name: /Offline text.*Second version/ })).toBeVisible();
  }
});

test('a draft with every field returns after a restart, and its entry can be deleted', async ({
  openApp,
}) => {
  const member = await createJournalMember();
  const page = await openApp(member, '/journal/new');
  await page.getByRole('textbox', { name: 'Note' }).fill('Half a thought');
  await expect.poll(() => readRawStorage(page)).toContain('/journal/drafts');
  await page.goto('/journal');
  await page.getByRole('button', { name: 'New entry' }).click();

  await page.getByRole('radio', { name: 'Earlier' }).click();
  await page.getByLabel('Calendar').fill('2025-02-03');
  await page.getByRole('radio', { name: 'Low' }).click();
  await page.getByRole('checkbox', { name: 'sleep' }).click();
  await page.getByRole('textbox', { name: 'Tags' }).fill('#Rainy Day');
  await page.getByRole('button', { name: /Add details/ }).click();
  await page.getByRole('checkbox', { name: 'Oil' }).click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('0,25');
  await page.getByRole('radio', { name: 'ml' }).click();
  await page.getByRole('checkbox', { name: 'Pine' }).click();
  await page.getByRole('button', { name: 'Save entry' }).click();
  await expect
    .poll(() => listJournalEntries(member))
    .toMatchObject([
      {
        date: '2025-02-03',
        mood: 2,
        note: 'Half a thought',
        tags: ['sleep', 'rainy day'],
        method: 'oil',
        amount: { value: 0.25, unit: 'ml' },
        aromas: ['pine'],
      },
    ]);

  await page.getByRole('button', { name: /Half a thought/ }).click();
  await page.getByRole('button', { name: 'Delete entry' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByText('Your first page')).toBeVisible();
  await expect.poll(() => listJournalEntries(member)).toEqual([]);
});

test('withdrawing the consent offers the export, then deletes on the server and the phone', async ({
  openApp,
}) => {
  const member = await createJournalMember([{ note: 'Worth keeping' }]);
  const page = await openApp(member, '/journal');
  await page.getByRole('button', { name: 'Journal options' }).click();
  await page.getByRole('button', { name: 'Withdraw consent' }).click();

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: /Opens in a spreadsheet/ }).click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain('"Worth keeping"');
  await page.getByRole('button', { name: 'Withdraw and delete' }).click();
  await page.getByRole('button', { name: 'Delete journal' }).click();

  await expect(page.getByRole('button', { name: 'Agree and start' })).toBeVisible();
  expect(await readRawStorage(page)).not.toMatch(/\/journal[/.]/);
  await page.getByRole('button', { name: 'Agree and start' }).click();
  await expect(page.getByText('Your first page')).toBeVisible();
  expect(await listJournalEntries(member)).toEqual([]);
});

test('an entry made just after midnight in Berlin is dated on the new day', async ({ openApp }) => {
  const member = await createJournalMember();
  const page = await openApp(member, '/journal');
  await page.clock.setFixedTime('2025-06-01T00:30:00+02:00');

  await writeEntry(page, 'Just after midnight');

  await expect.poll(() => listJournalEntries(member)).toMatchObject([{ date: '2025-06-01' }]);
});

test.describe('in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles', locale: 'en-US' });

  test('an entry of 1 June still counts for June', async ({ openApp }) => {
    const member = await createJournalMember([
      { date: '2025-06-01', createdAt: '2025-06-01T00:30:00+02:00' },
    ]);
    const page = await openApp(member, '/journal');
    await page.clock.setFixedTime('2025-06-01T00:45:00+02:00');

    await page.getByRole('tab', { name: 'Month' }).click();
    await expect(page.getByRole('heading', { name: 'May 2025' })).toBeVisible();
    await expect(page.getByLabel('Entries: 0')).toBeVisible();
    await page.getByRole('button', { name: 'Next month' }).click();

    await expect(page.getByLabel('Sunday 1 June: mood 4 of 5')).toBeVisible();
  });
});
