import { screen } from '@testing-library/react-native';

import type { QuizQuestion, QuizResult } from '@/dtos';
import { DailyQuestionScreen } from '@/screens/quiz/DailyQuestionScreen';
import { LeaderboardScreen } from '@/screens/quiz/LeaderboardScreen';
import { QuizRoundScreen } from '@/screens/quiz/QuizRoundScreen';
import { QuizScreen } from '@/screens/quiz/QuizScreen';
import { buildPage, buildUserSummary } from '@tests/support/fixtures';
import { createRefusal, mockApi } from '@tests/support/mock-api';
import { renderScreen } from '@tests/support/render';
import { pressButton } from '@tests/support/user-actions';

const question: QuizQuestion = {
  id: 'question',
  category: 'terpenes',
  text: 'Which terpene smells of lavender?',
  options: ['Myrcene', 'Linalool'],
  xp: 5,
};
const correctResult: QuizResult = {
  optionIndex: 1,
  correctIndex: 1,
  correct: true,
  explanation: 'Basil has it too.',
  xp: 5,
};
const wrongResult: QuizResult = { ...correctResult, optionIndex: 0, correct: false, xp: 0 };

it('marks the right option and the chosen one after a wrong answer', async () => {
  mockApi.get('/quiz/daily', { question, result: wrongResult });

  await renderScreen(<DailyQuestionScreen />);

  expect(await screen.findByRole('button', { name: 'Myrcene, your wrong answer' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Linalool, right answer' })).toBeDisabled();
});

it('announces a new level', async () => {
  mockApi.get('/quiz/daily', { question });
  mockApi.post('/quiz/daily/answer', { ...correctResult, newLevel: 2 });
  await renderScreen(<DailyQuestionScreen />);

  await pressButton('Linalool');

  expect(await screen.findByText('You reached level 2')).toBeOnTheScreen();
});

it('keeps the question open when the answer fails', async () => {
  mockApi.get('/quiz/categories/{category}/round', buildPage([question]));
  mockApi.post('/quiz/answers', createRefusal(500, { message: 'Please try again.' }));
  await renderScreen(<QuizRoundScreen route={{ params: { category: 'terpenes' } }} />);

  await pressButton('Linalool');
  await screen.findByText('Please try again.');

  expect(screen.getByRole('button', { name: 'Linalool' })).toBeEnabled();
});

it('shows the score after the last question of a round', async () => {
  mockApi.get('/quiz/categories/{category}/round', buildPage([question]));
  mockApi.post('/quiz/answers', correctResult);
  await renderScreen(<QuizRoundScreen route={{ params: { category: 'terpenes' } }} />);

  await pressButton('Linalool');
  await pressButton('See your score');

  expect(await screen.findByText('1 of 1 right')).toBeOnTheScreen();
});

it('lists a missed question with its right answer below the score', async () => {
  mockApi.get('/quiz/categories/{category}/round', buildPage([question]));
  mockApi.post('/quiz/answers', wrongResult);
  await renderScreen(<QuizRoundScreen route={{ params: { category: 'terpenes' } }} />);

  await pressButton('Myrcene');
  await pressButton('See your score');

  expect(await screen.findByLabelText(`Missed: ${question.text} Right answer: Linalool`)).toBeOnTheScreen();
});

it('starts another round from the score', async () => {
  mockApi.get('/quiz/categories/{category}/round', buildPage([question]));
  mockApi.post('/quiz/answers', correctResult);
  await renderScreen(<QuizRoundScreen route={{ params: { category: 'terpenes' } }} />);
  await pressButton('Linalool');
  await pressButton('See your score');

  await pressButton('Play another round');

  expect(await screen.findByRole('button', { name: 'Linalool' })).toBeEnabled();
});

it('starts a round from a category', async () => {
  mockApi.get('/quiz/categories', buildPage([{ category: 'law', questionCount: 12, solvedCount: 3 }]));
  const { onNavigate } = await renderScreen(<QuizScreen />);

  await pressButton('Law, 3 of 12 solved');

  expect(onNavigate).toHaveBeenCalledWith('QuizRound', { category: 'law' });
});

it('shows the own rank when it is outside the list', async () => {
  const items = [{ rank: 1, xp: 240, user: buildUserSummary() }];
  mockApi.get('/leaderboards/{period}', { items, ownRank: 57, ownXp: 15 });

  await renderScreen(<LeaderboardScreen />);

  expect(await screen.findByText('57')).toBeOnTheScreen();
});
