import { createMember, expect, test } from '../support';
import { findDailyAnswer } from '../support/quiz';

test('the daily question gives 10 XP once and refuses a second answer', async ({ openApp }) => {
  const member = await createMember();
  const rightOption = { name: await findDailyAnswer(), exact: true };
  const firstPhone = await openApp(member, '/learn');
  const secondPhone = await openApp(member, '/quiz/daily');
  await expect(secondPhone.getByRole('button', rightOption)).toBeEnabled();

  await firstPhone.getByRole('button', { name: /^Daily question/ }).click();
  await firstPhone.getByRole('button', rightOption).click();
  await expect(firstPhone.getByText('You earned 10 XP')).toBeVisible();
  await secondPhone.getByRole('button', rightOption).click();

  await expect(secondPhone.getByText('You’ve answered today’s question.')).toBeVisible();
  expect((await member.api.get('/me')).xp).toBe(10);
});

test('a category round ends with its score', async ({ openApp }) => {
  const member = await createMember();
  const round = await member.api.get('/quiz/categories/{category}/round', { path: { category: 'law' } });
  const page = await openApp(member, '/quiz');

  await page.getByRole('button', { name: /^Law, 0 of/ }).click();
  for (const question of round.items) {
    await page.getByRole('button', { name: question.options[0], exact: true }).click();
    await page.getByRole('button', { name: /^(Next question|See your score)$/ }).click();
  }

  await expect(page.getByRole('heading', { name: /^\d of 5 right$/ })).toBeVisible();
});
