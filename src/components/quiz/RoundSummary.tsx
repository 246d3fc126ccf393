import Check from 'lucide-react-native/icons/check';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Trophy from 'lucide-react-native/icons/trophy';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import { LevelCard } from '@/components/profile/LevelCard';
import { IconBadge, RowGroup, Text } from '@/components/ui';
import type { QuizQuestion, QuizResult } from '@/dtos';

import { ScoreRing } from './ScoreRing';

function AnswerRow({ question, result }: { question: QuizQuestion; result: QuizResult }) {
  const { correct } = result;
  const correctOption = question.options[result.correctIndex];
  const answerText = correct ? correctOption : `Right answer: ${correctOption}`;

  return (
    <View
      accessible
      role="group"
      aria-label={`${correct ? 'Solved' : 'Missed'}: ${question.text} ${answerText}`}
      className="flex-row gap-3 py-2"
    >
      <IconBadge
        icon={correct ? Check : X}
        tone={correct ? 'primary' : 'danger'}
        size={32}
        className="mt-1"
      />
      <View className="flex-1 gap-0.5">
        <Text variant="small" color="foreground-muted">
          {question.text}
        </Text>
        <Text variant="bodyStrong">{answerText}</Text>
      </View>
    </View>
  );
}

/** The score of a finished round, the level progress, and the correct option of each question. */
export function RoundSummary({ questions, results }: { questions: QuizQuestion[]; results: QuizResult[] }) {
  const correctCount = results.filter((result) => result.correct).length;
  const earnedXp = results.reduce((sum, result) => sum + result.xp, 0);

  return (
    <>
      <View className="items-center gap-1 pb-2">
        <ScoreRing results={results} icon={correctCount > results.length / 2 ? Trophy : Lightbulb} />
        <Text role="heading" variant="title" className="mt-3">
          {`${correctCount} of ${results.length} right`}
        </Text>
        <Text color="foreground-muted" className="max-w-[310px] text-center">
          {earnedXp > 0
            ? `You earned ${earnedXp} XP.`
            : 'Good practice. XP comes with a right answer on the first try.'}
        </Text>
      </View>
      <LevelCard />
      <RowGroup title="This round">
        {results.map((result, index) => (
          <AnswerRow key={questions[index].id} question={questions[index]} result={result} />
        ))}
      </RowGroup>
    </>
  );
}
