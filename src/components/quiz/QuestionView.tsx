import { selectionAsync } from 'expo-haptics';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import type { QuizAnswerInput, QuizQuestion, QuizResult } from '@/dtos';

import { AnswerOption, type AnswerState } from './AnswerOption';
import { AnswerResult } from './AnswerResult';

interface QuestionViewProps {
  question: QuizQuestion;
  result?: QuizResult;
  /** The answer that is on its way to the server. */
  pendingAnswer?: QuizAnswerInput;
  onAnswer: (answer: QuizAnswerInput) => void;
}

/** A question with its options, and the result once it is answered. */
export function QuestionView({ question, result, pendingAnswer, onAnswer }: QuestionViewProps) {
  function getOptionState(optionIndex: number): AnswerState {
    if (optionIndex === result?.correctIndex) return 'correct';
    if (optionIndex === result?.optionIndex) return 'wrong';
    return optionIndex === pendingAnswer?.optionIndex ? 'pending' : 'neutral';
  }

  function chooseOption(optionIndex: number) {
    void selectionAsync();
    onAnswer({ questionId: question.id, optionIndex });
  }

  return (
    <View className="gap-2.5">
      <Text role="heading" variant="title" className="mb-1 text-[23px] leading-[30px]">
        {question.text}
      </Text>
      {question.options.map((option, optionIndex) => (
        <AnswerOption
          key={option}
          label={option}
          state={getOptionState(optionIndex)}
          disabled={!!result || !!pendingAnswer}
          onPress={() => chooseOption(optionIndex)}
        />
      ))}
      {result && <AnswerResult result={result} />}
    </View>
  );
}
