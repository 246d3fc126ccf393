import { createMember } from './members';

/** Finds today's right option by letting another member answer. */
export async function findDailyAnswer(): Promise<string> {
  const { api } = await createMember();
  const { question } = await api.get('/quiz/daily');
  const result = await api.post('/quiz/daily/answer', { body: { questionId: question.id, optionIndex: 0 } });
  return question.options[result.correctIndex];
}
