import { generateId } from '../generateId';
import type { QuestionValues } from './values';

export function removeQuestion(
  questions: QuestionValues[],
  questionId: string,
): QuestionValues[] {
  return questions.filter(question => question.id !== questionId);
}

/** Puts `question` at `index`, whether or not it is already in the list. */
export function insertQuestion(
  questions: QuestionValues[],
  question: QuestionValues,
  index: number,
): QuestionValues[] {
  const others = removeQuestion(questions, question.id);
  return [...others.slice(0, index), question, ...others.slice(index)];
}

export function copyQuestion(question: QuestionValues): QuestionValues {
  return { ...question, id: generateId() };
}
