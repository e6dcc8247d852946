import type { Schemas } from '../../services/api';
import type { Tag } from '../assessments';
import { generateId } from '../generateId';
import { formatPlainNumber } from '../numbers';

const INITIAL_CHOICE_COUNT = 4;

/** Text properties are optional throughout, because final-form removes an emptied one. */
export interface TextItem {
  id: string;
  text?: string;
}

/** Each type has its own answer properties, so changing the type or format discards nothing. */
export interface QuestionValues {
  id: string;
  type: Schemas['QuestionType'];
  prompt?: string;
  choices: TextItem[];
  correctChoiceId?: string;
  correctBoolean?: string;
  correctNumber?: string;
  tolerance?: string;
  requiresExactForm: boolean;
  correctText?: string;
  acceptedAnswers: TextItem[];
  isOpenEnded: boolean;
  explanation?: string;
  points?: string;
  tags: Tag[];
}

export interface AssessmentValues extends Pick<
  Schemas['Assessment'],
  'format' | 'kind' | 'shareScope' | 'shareOrgId'
> {
  title?: string;
  questions: QuestionValues[];
}

export function createTextItem(text?: string): TextItem {
  return { id: generateId(), text };
}

/** A blank question with the type, points and tags of the `previous` one. */
export function createQuestionValues(
  previous?: QuestionValues,
): QuestionValues {
  return {
    id: generateId(),
    type: previous?.type ?? 'mc',
    choices: Array.from({ length: INITIAL_CHOICE_COUNT }, () =>
      createTextItem(),
    ),
    requiresExactForm: false,
    acceptedAnswers: [],
    isOpenEnded: false,
    points: previous?.points ?? '1',
    tags: previous?.tags ?? [],
  };
}

export function createAssessmentValues(
  overrides: Partial<AssessmentValues> = {},
): AssessmentValues {
  return {
    format: 'exitTicket',
    kind: 'formative',
    shareScope: 'private',
    shareOrgId: null,
    questions: [],
    ...overrides,
  };
}

function toAnswerValues(
  question: Schemas['Question'],
  isPoll: boolean,
): Partial<QuestionValues> {
  const correct = question.correct ?? undefined;
  switch (question.type) {
    case 'mc': {
      const choices = question.choices.map(text => createTextItem(text));
      return {
        choices,
        correctChoiceId: choices.find(choice => choice.text === correct)?.id,
      };
    }
    case 'tf':
      return { correctBoolean: correct };
    case 'numeric':
      return {
        correctNumber: correct,
        tolerance:
          question.tolerance === null
            ? undefined
            : formatPlainNumber(question.tolerance),
        requiresExactForm: question.requiresExactForm,
      };
    case 'text':
      return {
        correctText: correct,
        acceptedAnswers: question.acceptedAnswers.map(text =>
          createTextItem(text),
        ),
        isOpenEnded: correct === undefined && !isPoll,
      };
  }
}

export function toAssessmentValues(
  assessment: Schemas['Assessment'],
): AssessmentValues {
  const { title, format, kind, shareScope, shareOrgId } = assessment;
  const tagsById = new Map(
    assessment.standards.map(({ id, code, description }) => [
      id,
      { id, code, description },
    ]),
  );
  const questions = assessment.questions.map(question => ({
    ...createQuestionValues(),
    ...toAnswerValues(question, format === 'poll'),
    id: question.id,
    type: question.type,
    prompt: question.prompt,
    explanation: question.explanation ?? undefined,
    points: String(question.points),
    tags: question.standardIds.flatMap(id => tagsById.get(id) ?? []),
  }));
  return { title, format, kind, shareScope, shareOrgId, questions };
}

export function isQuestionScored(
  question: Pick<QuestionValues, 'type' | 'isOpenEnded'>,
  isPoll: boolean,
): boolean {
  return !isPoll && !(question.type === 'text' && question.isOpenEnded);
}

export function hasTypedText(question: QuestionValues): boolean {
  const { prompt, correctNumber, tolerance, correctText, explanation } =
    question;
  const itemTexts = [...question.choices, ...question.acceptedAnswers].map(
    item => item.text,
  );
  return [
    prompt,
    correctNumber,
    tolerance,
    correctText,
    explanation,
    ...itemTexts,
  ].some(text => text?.trim());
}

/** Each tag once, in question order. */
export function listTags({ questions }: AssessmentValues): Tag[] {
  const tags = questions.flatMap(question => question.tags);
  return [...new Map(tags.map(tag => [tag.id, tag])).values()];
}
