import { captureScreen, createMember, createPost, expect, logInDemoMember, test } from '../support';
import { signInThroughUi } from '../support/account-steps';
import { decidePost, reportPost, writeAppeal } from '../support/moderation-steps';
import { createBuddyPost } from '../support/posts';

test('report sheet and a post under review', async ({ openApp }) => {
  const { author, reader, post } = await createBuddyPost({ caption: 'Too much of this. Who wants some?' });
  const page = await openApp(reader, `/posts/${post.id}`);
  for (const name of ['Post options', 'Report post']) await page.getByRole('button', { name }).click();
  await captureScreen(page, 'report-reasons');
  await page.getByRole('button', { name: 'Involves a minor' }).click();
  await captureScreen(page, 'report-note');

  await Promise.all(Array.from({ length: 3 }, async () => reportPost(await createMember(), post)));
  const authorPage = await openApp(author, `/posts/${post.id}`);
  await expect(authorPage.getByRole('article').getByText('Hidden for now.')).toBeVisible();
  await captureScreen(authorPage, 'report-under-review');
});

test('moderation queue and case', async ({ openApp }) => {
  const page = await openApp(await logInDemoMember('moderator'), '/settings');
  const captures = {
    'Moderation queue': 'moderation-queue',
    'DM to order': 'moderation-case',
    Decide: 'moderation-actions',
    'Nobody sees it': 'moderation-reason',
  };
  for (const [name, captureName] of Object.entries(captures)) {
    await page.getByRole('button', { name }).click();
    await captureScreen(page, captureName);
  }
});

test('suspension, appeal and notices', async ({ openApp }) => {
  const [member, moderator] = await Promise.all([createMember(), createMember({ role: 'moderator' })]);
  await decidePost(
    moderator,
    await createPost(member, { caption: 'Everything must go, message me.' }),
    'suspend',
  );
  const page = await openApp(null);
  await signInThroughUi(page, member);
  await expect(page.getByText('We suspended your account')).toBeVisible();
  await captureScreen(page, 'moderation-suspension');

  await writeAppeal(page);
  await captureScreen(page, 'moderation-appeal');
  await page.getByRole('button', { name: 'Send appeal' }).click();
  await captureScreen(page, 'moderation-appealed');
  await page.getByRole('button', { name: 'Account status' }).click();
  await captureScreen(page, 'moderation-notices');
  await page.getByRole('button', { name: 'We removed your post' }).click();
  await captureScreen(page, 'moderation-notice');
});

test('good standing and role applications', async ({ openApp }) => {
  const page = await openApp(await createMember(), '/settings');
  await page.getByRole('button', { name: 'Account status' }).click();
  await captureScreen(page, 'moderation-good-standing');
  for (const name of ['Back', 'Become an author or brand']) await page.getByRole('button', { name }).click();
  await captureScreen(page, 'moderation-application');
});
