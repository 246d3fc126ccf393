import {
  captureScreen,
  createMember,
  expect,
  failRequests,
  logInDemoMember,
  reloadWithoutCache,
  stallRequests,
  test,
} from '../support';
import { findDailyAnswer } from '../support/quiz';

test('categories and leaderboard', async ({ openApp }) => {
  const page = await openApp(await logInDemoMember(), '/quiz');
  await expect(page.getByRole('heading', { name: 'Categories' })).toBeVisible();
  await captureScreen(page, 'quiz');

  await page.getByRole('button', { name: 'Open the leaderboard' }).click();
  await expect(page.getByRole('tab', { name: 'All time' })).toBeVisible();
  await captureScreen(page, 'quiz-leaderboard');
});

test('daily question', async ({ openApp }) => {
  const page = await openApp(await createMember(), '/quiz/daily');
  await page.getByRole('button', { name: await findDailyAnswer(), exact: true }).click();
  await expect(page.getByText('That’s right.')).toBeVisible();
  await captureScreen(page, 'quiz-daily');
});

test('daily question, open and answered wrongly', async ({ openApp }) => {
  const [member, correctOption] = await Promise.all([createMember(), findDailyAnswer()]);
  const { question } = await member.api.get('/quiz/daily');
  const name = question.options.find((option) => option !== correctOption);
  const page = await openApp(member, '/quiz/daily');
  await expect(page.getByRole('heading', { name: 'This week' })).toBeVisible();
  await captureScreen(page, 'quiz-daily-open');

  await page.getByRole('button', { name, exact: true }).click();
  await expect(page.getByText('Not quite.')).toBeVisible();
  await captureScreen(page, 'quiz-daily-wrong');
});

test('round', async ({ openApp }) => {
  const page = await openApp(await createMember(), '/quiz');
  await page.getByRole('button', { name: /^Terpenes, / }).click();
  for (let step = 1; step <= 5; step++) {
    await expect(page.getByRole('progressbar', { name: `Step ${step} of 5` })).toBeVisible();
    await page.getByRole('button').last().click();
    const nextButton = page.getByRole('button', { name: /^(Next question|See your score)$/ });
    await expect(nextButton).toBeVisible();
    if (step === 2) await captureScreen(page, 'quiz-round');
    await nextButton.click();
  }
  await captureScreen(page, 'quiz-score');
});

test('loading and error', async ({ openApp }) => {
  const page = await openApp(await createMember(), '/quiz');
  const restoreRequests = await stallRequests(page, '/quiz');
  await reloadWithoutCache(page);
  await expect(page.getByRole('heading', { name: 'Quiz' })).toBeVisible();
  await captureScreen(page, 'quiz-loading');

  await restoreRequests();
  await failRequests(page, '/quiz');
  await reloadWithoutCache(page);
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'quiz-error');
});
