import { DailyQuestionScreen } from '@/screens/quiz/DailyQuestionScreen';
import { LeaderboardScreen } from '@/screens/quiz/LeaderboardScreen';
import { QuizRoundScreen } from '@/screens/quiz/QuizRoundScreen';
import { QuizScreen } from '@/screens/quiz/QuizScreen';

/** The routes of the quiz. */
export const quizRoutes = {
  Quiz: { screen: QuizScreen, linking: 'quiz' },
  DailyQuestion: { screen: DailyQuestionScreen, linking: 'quiz/daily' },
  QuizRound: { screen: QuizRoundScreen },
  Leaderboard: { screen: LeaderboardScreen, linking: 'leaderboard' },
};
