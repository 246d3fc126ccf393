import { useWatch, type UseFormReturn } from 'react-hook-form';

import type { QuestionInput, QuizCategory, StaffQuestion } from '@/dtos';
import { UserFacingError } from '@/services/api-error';
import { SelectField } from '@console/components/form/ChoiceFields';
import { FieldRow } from '@console/components/form/Form';
import { FormDialog } from '@console/components/form/FormDialog';
import { ListField } from '@console/components/form/ListField';
import { RecordSelectField } from '@console/components/form/RecordSelectField';
import { TextField } from '@console/components/form/TextField';
import { api } from '@console/services/api';
import { createOptions } from '@console/utils/options';

const CATEGORY_OPTIONS = createOptions<QuizCategory>([
  'basics',
  'health',
  'law',
  'safety',
  'terpenes',
  'cannabinoids',
]);
const MIN_ANSWER_COUNT = 2;
const MAX_ANSWER_COUNT = 6;
const EMPTY_ANSWER = { text: '', isCorrect: false };

// The mark is part of its answer, so that it follows when answers are reordered or removed.
type QuestionValues = Omit<QuestionInput, 'options' | 'correctIndex'> & { options: (typeof EMPTY_ANSWER)[] };

function AnswerFields({ control, setValue }: UseFormReturn<QuestionValues>) {
  const answers = useWatch({ control, name: 'options' });

  function markCorrect(correctIndex: number) {
    for (const index of answers.keys())
      setValue(`options.${index}.isCorrect`, index === correctIndex, { shouldDirty: true });
  }

  return (
    <ListField
      control={control}
      name="options"
      noun="answer"
      emptyRow={EMPTY_ANSWER}
      minCount={MIN_ANSWER_COUNT}
      maxCount={MAX_ANSWER_COUNT}
    >
      {(index) => (
        <div className="flex items-start gap-3">
          <TextField
            required
            control={control}
            name={`options.${index}.text`}
            label={`Answer ${index + 1}`}
          />
          <label className="mt-6 flex h-11 items-center gap-2 font-medium text-small">
            <input
              type="radio"
              name="correctAnswer"
              aria-label={`Correct: answer ${index + 1}`}
              checked={answers[index]?.isCorrect ?? false}
              onChange={() => markCorrect(index)}
              className="size-5 accent-primary"
            />
            Correct
          </label>
        </div>
      )}
    </ListField>
  );
}

/** Creates a quiz question under `id`, or replaces `question`. */
export function QuestionDialog({ id, question }: { id: string; question?: StaffQuestion }) {
  const {
    category = 'basics',
    text = '',
    options = ['', '', ''],
    explanation = '',
    articleId = '',
  } = question ?? {};
  const answers = options.map((option, index) => ({
    text: option,
    isCorrect: index === question?.correctIndex,
  }));

  async function saveQuestion(values: QuestionValues) {
    const correctIndex = values.options.findIndex((answer) => answer.isCorrect);
    if (correctIndex === -1) throw new UserFacingError('Mark the correct answer.');
    const body = {
      ...values,
      options: values.options.map((answer) => answer.text),
      correctIndex,
      articleId: values.articleId || undefined,
    };
    await api.put('/staff/quiz/questions/{id}', { path: { id }, body });
  }

  return (
    <FormDialog<QuestionValues>
      isWide
      title={question ? 'Edit question' : 'New question'}
      successMessage="Question saved"
      defaultValues={{ category, text, options: answers, explanation, articleId, reason: '' }}
      mapFieldName={(serverName) => serverName.replace(/^options\.\d+$/, '$&.text')}
      onSubmit={saveQuestion}
    >
      {(form) => (
        <>
          <TextField required control={form.control} name="text" label="Question" rows={2} />
          <AnswerFields {...form} />
          <TextField
            required
            control={form.control}
            name="explanation"
            label="Explanation"
            rows={3}
            hint="Shown after a member has answered."
          />
          <FieldRow>
            <SelectField control={form.control} name="category" label="Category" options={CATEGORY_OPTIONS} />
            <RecordSelectField
              control={form.control}
              name="articleId"
              label="Related article"
              source="articles"
              emptyLabel="None"
            />
          </FieldRow>
        </>
      )}
    </FormDialog>
  );
}
