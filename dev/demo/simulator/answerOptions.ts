import {
  gradeSixTerm,
  preAlgebraTerm,
  unitRatesExitTicket,
} from '../content/mathAssessments';
import type { DemoQuestion } from '../content/questions';
import type { ApiClient, Schemas } from './apiClient';

export type AnswerOptions = Pick<DemoQuestion, 'correct' | 'otherAnswers'>;

const demoQuestions = [
  unitRatesExitTicket,
  ...gradeSixTerm,
  ...preAlgebraTerm,
].flatMap(assessment => assessment.questions);

const OPEN_ENDED_ANSWERS = [
  'I divided to find how much for one',
  'I drew a picture',
  'I made a table',
  'I’m not sure yet',
];

/** Typical errors: the sign, a factor of two, the decimal point, off by one. */
function listNumericErrors(correct: string | null): string[] {
  const [numerator, denominator] = correct?.split('/') ?? [];
  if (denominator) {
    return [`${denominator}/${numerator}`, '1', '1/2'];
  }
  const value = Number(correct ?? 6) || 6;
  return [value * 2, value + 1, value * 10, -value].map(String);
}

function listOtherAnswers({
  type,
  choices,
  correct,
}: Schemas['SessionQuestion']): string[] {
  switch (type) {
    case 'mc':
      return choices.filter(choice => choice !== correct);
    case 'tf':
      return ['true', 'false'].filter(choice => choice !== correct);
    case 'numeric':
      return listNumericErrors(correct);
    case 'text':
      return correct === null
        ? OPEN_ENDED_ANSWERS
        : [`the ${correct}`, correct.slice(0, -1) || '?', 'I don’t know'];
  }
}

function toAnswerOptions(question: Schemas['SessionQuestion']): AnswerOptions {
  const { type, prompt, correct, choices } = question;
  const demoQuestion = demoQuestions.find(
    candidate =>
      candidate.type === type &&
      candidate.prompt === prompt &&
      candidate.correct === correct &&
      candidate.choices.join() === choices.join(),
  );
  return demoQuestion ?? { correct, otherAnswers: listOtherAnswers(question) };
}

/** Students never receive the correct answers, so the simulator reads them as the teacher. */
export function createAnswerOptionsLoader(
  teacher: ApiClient,
  sessionId: string,
) {
  const cache = new Map<string, Promise<AnswerOptions>>();

  async function fetchAnswerOptions(questionId: string) {
    const { questions } = await teacher.get<Schemas['TeacherSnapshot']>(
      `/sessions/${sessionId}/teacher-snapshot`,
    );
    const question = questions.find(({ id }) => id === questionId);
    if (!question) {
      throw new Error(`Session ${sessionId} has no question ${questionId}`);
    }
    return toAnswerOptions(question);
  }

  return function loadAnswerOptions(questionId: string) {
    const options = cache.get(questionId) ?? fetchAnswerOptions(questionId);
    cache.set(questionId, options);
    options.catch(() => cache.delete(questionId));
    return options;
  };
}
