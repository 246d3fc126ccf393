import type { StaffQuestion } from '@/dtos';
import { TitleCell } from '@console/components/table/Cells';

/** A question with its correct answer. */
export function QuestionCell({ question }: { question: StaffQuestion }) {
  return <TitleCell title={question.text} subtitle={`Answer: ${question.options[question.correctIndex]}`} />;
}
