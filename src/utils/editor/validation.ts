import { limits, type FieldError } from '../../services/api';
import { isNumberText, parseDecimal } from '../numbers';
import { createTextValidator, type Validator } from '../validation';
import {
  isQuestionScored,
  type AssessmentValues,
  type QuestionValues,
  type TextItem,
} from './values';

const REQUIRED: FieldError = { code: 'required' };

export const validateTitle = createTextValidator({
  max: limits.assessmentTitleMaxLength,
});
export const validateCorrectText = createTextValidator({
  max: limits.acceptedAnswerMaxLength,
});
export const validateAcceptedAnswer = createTextValidator({
  min: 0,
  max: limits.acceptedAnswerMaxLength,
});
const validatePrompt = createTextValidator({ max: limits.promptMaxLength });
const validateExplanation = createTextValidator({
  min: 0,
  max: limits.explanationMaxLength,
});
const validateChoiceLength = createTextValidator({
  min: 0,
  max: limits.choiceMaxLength,
});
const validateNumberLength = createTextValidator({
  max: limits.numericAnswerMaxLength,
});

export const validateCorrectNumber: Validator = (text = '') =>
  validateNumberLength(text) ??
  (isNumberText(text) ? undefined : { code: 'invalidNumber' });

export const validateTolerance: Validator = (text = '') => {
  const tolerance = parseDecimal(text.trim() || '0');
  if (tolerance === null) {
    return { code: 'invalid' };
  }
  return tolerance > limits.maxTolerance
    ? { code: 'tooLarge', limit: limits.maxTolerance }
    : undefined;
};

export const validatePoints: Validator = (text = '') => {
  const points = Number(text);
  if (!/^\d*$/.test(text.trim())) {
    return { code: 'invalid' };
  }
  if (points < limits.minPoints) {
    return { code: 'tooSmall', limit: limits.minPoints };
  }
  return points > limits.maxPoints
    ? { code: 'tooLarge', limit: limits.maxPoints }
    : undefined;
};

/** Blank items are allowed, and are left out when saving. */
export function listFilledTexts(items: TextItem[]): string[] {
  return items.flatMap(item => item.text?.trim() || []);
}

function validateChoices(choices: TextItem[]): (FieldError | undefined)[] {
  const texts = choices.map(choice => choice.text?.trim().normalize() ?? '');
  const missingCount = Math.max(
    0,
    limits.minChoices - listFilledTexts(choices).length,
  );
  const requiredIndexes = texts
    .flatMap((text, index) => (text ? [] : index))
    .slice(0, missingCount);
  return texts.map((text, index) => {
    if (!text) {
      return requiredIndexes.includes(index) ? REQUIRED : undefined;
    }
    return texts.indexOf(text) < index
      ? { code: 'duplicate' }
      : validateChoiceLength(choices[index]?.text);
  });
}

export function findCorrectChoice({
  choices,
  correctChoiceId,
}: QuestionValues): string | undefined {
  return (
    choices.find(choice => choice.id === correctChoiceId)?.text?.trim() ||
    undefined
  );
}

/** Keyed by field name. */
type Errors = Record<string, FieldError | undefined>;

function toItemErrors(
  name: string,
  errors: (FieldError | undefined)[],
): Errors {
  return Object.fromEntries(
    errors.map((error, index) => [`${name}[${index}].text`, error]),
  );
}

function validateCorrectAnswer(question: QuestionValues): Errors {
  switch (question.type) {
    case 'mc':
      return {
        correctChoiceId: findCorrectChoice(question)
          ? undefined
          : { code: 'notAChoice' },
      };
    case 'tf':
      return {
        correctBoolean: question.correctBoolean
          ? undefined
          : { code: 'notAChoice' },
      };
    case 'numeric':
      return {
        correctNumber: validateCorrectNumber(question.correctNumber),
        tolerance: question.requiresExactForm
          ? undefined
          : validateTolerance(question.tolerance),
      };
    case 'text':
      return {
        correctText: validateCorrectText(question.correctText),
        ...toItemErrors(
          'acceptedAnswers',
          question.acceptedAnswers.map(item =>
            validateAcceptedAnswer(item.text),
          ),
        ),
      };
  }
}

/** The name and error of each invalid field that the question editor shows, from the top down. */
export function listQuestionErrors(question: QuestionValues, isPoll: boolean) {
  const errors: Errors = {
    prompt: validatePrompt(question.prompt),
    ...(question.type === 'mc' &&
      toItemErrors('choices', validateChoices(question.choices))),
    ...(isQuestionScored(question, isPoll) && {
      ...validateCorrectAnswer(question),
      tags: question.tags.length > 0 ? undefined : REQUIRED,
      points: validatePoints(question.points),
    }),
    explanation: validateExplanation(question.explanation),
  };
  return Object.entries(errors).flatMap(([name, error]) =>
    error ? [{ name, error }] : [],
  );
}

/** An edit replaces its question's object, so a keystroke validates at most one question. */
const validQuestions = {
  poll: new WeakSet<QuestionValues>(),
  scored: new WeakSet<QuestionValues>(),
};

function isQuestionComplete(question: QuestionValues, isPoll: boolean) {
  const cache = isPoll ? validQuestions.poll : validQuestions.scored;
  if (
    !cache.has(question) &&
    listQuestionErrors(question, isPoll).length === 0
  ) {
    cache.add(question);
  }
  return cache.has(question);
}

export function findIncompleteQuestion({
  format,
  questions,
}: AssessmentValues) {
  return questions.find(
    question => !isQuestionComplete(question, format === 'poll'),
  );
}

export function isAssessmentComplete(values: AssessmentValues): boolean {
  return !validateTitle(values.title) && !findIncompleteQuestion(values);
}
