import { createMember, createPost, expect } from '../support';
import { expectToast, openDialog, submitDialog, test } from '../support/console';
import { createCase, createStaffDraft, removeContent } from '../support/console-data';

test('a post reported in the app is removed in the console', async ({ openApp, openConsole, moderator }) => {
  const [author, reporter, reader] = await Promise.all([createMember(), createMember(), createMember()]);
  const post = await createPost(author);
  const phone = await openApp(reporter, `/posts/${post.id}`);
  await phone.getByRole('button', { name: 'Post options' }).click();
  await phone.getByRole('button', { name: /^Report/ }).click();
  await phone.getByRole('button', { name: /^Illegal sale/ }).click();
  await Promise.all([
    phone.waitForResponse('**/reports'),
    phone.getByRole('button', { name: 'Send report' }).click(),
  ]);

  const page = await openConsole(moderator, 'reports');
  await page.keyboard.press('/');
  await page.keyboard.type(post.caption);
  await expect(page).toHaveURL(`reports?query=${post.caption}`);
  await page.getByRole('link', { name: post.caption }).click();
  await page.getByRole('button', { name: /^Remove/ }).click();
  await submitDialog(page);

  await expect(page.getByText(`Removed by @${moderator.handle}`)).toBeVisible();
  await expect(reader.api.get('/posts/{id}', { path: { id: post.id } })).rejects.toThrow('status 404');
});

test('a warning reaches the author with its reason', async ({ openConsole, moderator }) => {
  const { id, author } = await createCase(moderator);
  const page = await openConsole(moderator, `reports/${id}`);

  await openDialog(page, /^Warn/);
  await submitDialog(page, { Reason: 'Please post this only once.' });

  await expectToast(page, 'Warned');
  const { items } = await author.api.get('/me/moderation-notices');
  expect(items).toMatchObject([{ kind: 'warning', reason: 'Please post this only once.' }]);
});

test('a restored post is visible again', async ({ openConsole, moderator }) => {
  const [{ id, post }, reader] = await Promise.all([createCase(moderator), createMember()]);
  await removeContent(moderator, id);
  const page = await openConsole(moderator, `reports/${id}`);

  await openDialog(page, /^Restore/);
  await submitDialog(page);

  await expectToast(page, 'Restored');
  expect(await reader.api.get('/posts/{id}', { path: { id: post.id } })).toMatchObject({ id: post.id });
});

test('a member is hidden until their suspension is lifted', async ({ openConsole, moderator }) => {
  const [member, reader] = await Promise.all([createMember(), createMember()]);
  const { id } = await createPost(member);
  const page = await openConsole(moderator, `members/${member.id}`);

  await openDialog(page, /^Suspend/);
  await submitDialog(page);
  await expectToast(page, 'Account suspended');
  await expect(reader.api.get('/posts/{id}', { path: { id } })).rejects.toThrow('status 404');

  await openDialog(page, /^Lift suspension/);
  await submitDialog(page);
  await expectToast(page, 'Suspension lifted');
  expect(await reader.api.get('/posts/{id}', { path: { id } })).toMatchObject({ id });
});

test('a decision on a case that another moderator has closed is explained', async ({
  openConsole,
  moderator,
}) => {
  const [{ id }, otherModerator] = await Promise.all([
    createCase(moderator),
    createMember({ role: 'moderator' }),
  ]);
  const page = await openConsole(moderator, `reports/${id}`);
  await page.getByRole('button', { name: /^Dismiss/ }).click();

  await removeContent(otherModerator, id);
  await submitDialog(page);

  await expect(page.getByRole('alert')).toContainText('Another moderator may have decided it.');
  await expect(page.getByText(`Removed by @${otherModerator.handle}`)).toBeVisible();
});

test('markup in a post, a report and a draft is shown as text', async ({ openConsole, moderator }) => {
  const markup = '<b>Bold</b> <img src="x">';
  const { id } = await createCase(moderator, markup, { note: markup });
  const draft = await createStaffDraft(moderator, `${markup}\n\n![Leaf](/leaf.png)`);

  const page = await openConsole(moderator, `reports/${id}`);
  await expect(page.getByRole('blockquote')).toHaveText([markup, markup]);
  await page.goto(`library/${draft.id}`);

  await expect(page.getByRole('article')).toContainText(markup);
  await expect(page.getByRole('article').locator('b, img')).toHaveCount(0);
});

test('a member’s role and date of birth are changed, with an audit entry each', async ({
  openConsole,
  moderator,
}) => {
  const member = await createMember();
  const page = await openConsole(moderator, `members/${member.id}`);

  await page.getByRole('button', { name: 'Change role' }).click();
  await page.getByLabel('Role', { exact: true }).selectOption('author');
  await submitDialog(page);
  await page.getByRole('button', { name: 'Correct date of birth' }).click();
  await submitDialog(page, { 'Date of birth': '1985-02-03' });
  await expectToast(page, 'Date of birth corrected');

  expect(await member.api.get('/me')).toMatchObject({ role: 'author', birthDate: '1985-02-03' });
  await page.goto(`audit?query=${moderator.handle}`);
  await expect(page.getByRole('row', { name: moderator.handle })).toHaveCount(2);
});
