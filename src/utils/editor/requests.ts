import { limits, type Schemas } from '../../services/api';
import { parseDecimal } from '../numbers';
import type { Validator } from '../validation';
import {
  findCorrectChoice,
  listFilledTexts,
  validateAcceptedAnswer,
  validateCorrectNumber,
  validateCorrectText,
  validatePoints,
  validateTolerance,
} from './validation';
import {
  isQuestionScored,
  type AssessmentValues,
  type QuestionValues,
} from './values';

/** An unscored question hides its scoring fields, so their text may be invalid. */
function getValidText(
  text: string | undefined,
  validate: Validator,
): string | null {
  return validate(text) ? null : text?.trim() || null;
}

export function getPoints(question: QuestionValues): number {
  return Number(
    getValidText(question.points, validatePoints) ?? limits.minPoints,
  );
}

function getCorrectAnswer(question: QuestionValues): string | null {
  switch (question.type) {
    case 'mc':
      return findCorrectChoice(question) ?? null;
    case 'tf':
      return question.correctBoolean ?? null;
    case 'numeric':
      return getValidText(question.correctNumber, validateCorrectNumber);
    case 'text':
      return question.isOpenEnded
        ? null
        : getValidText(question.correctText, validateCorrectText);
  }
}

export function toQuestionRequest(
  question: QuestionValues,
): Required<Schemas['QuestionRequest']> {
  const { id, type } = question;
  const correct = getCorrectAnswer(question);
  const requiresExactForm = type === 'numeric' && question.requiresExactForm;
  const tolerance = getValidText(question.tolerance, validateTolerance);
  return {
    id,
    type,
    prompt: question.prompt?.trim() ?? '',
    choices: type === 'mc' ? listFilledTexts(question.choices) : [],
    correct,
    acceptedAnswers:
      type === 'text' && correct !== null
        ? listFilledTexts(question.acceptedAnswers).filter(
            text => !validateAcceptedAnswer(text),
          )
        : [],
    tolerance:
      type === 'numeric' && !requiresExactForm && tolerance
        ? parseDecimal(tolerance)
        : null,
    requiresExactForm,
    explanation: question.explanation?.trim() || null,
    points: getPoints(question),
    standardIds: question.tags.map(tag => tag.id),
  };
}

/** Exactly what the server stores, so that a stored version can be compared with a request. */
export function toAssessmentRequest(
  values: AssessmentValues,
): Schemas['AssessmentRequest'] {
  const { format, kind, shareScope, shareOrgId } = values;
  return {
    title: values.title?.trim() ?? '',
    format,
    kind,
    shareScope,
    shareOrgId,
    questions: values.questions.map(toQuestionRequest),
  };
}

export function sumPoints({ format, questions }: AssessmentValues): number {
  return questions
    .filter(question => isQuestionScored(question, format === 'poll'))
    .reduce((total, question) => total + getPoints(question), 0);
}
