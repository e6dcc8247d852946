import type { z } from 'zod';
import { describeIssue } from '../../http/validation.ts';
import { limits } from '../../limits.ts';
import { normalizeAnswer } from '../scoring/index.ts';
import type { AssessmentContent, QuestionRequest } from './requestSchemas.ts';

type Issue = Parameters<z.RefinementCtx['addIssue']>[0];
type Path = PropertyKey[];

function createIssue(...description: Parameters<typeof describeIssue>): Issue {
  return { code: 'custom', ...describeIssue(...description) };
}

export function checkChoices(choices: string[], path: Path): Issue[] {
  if (choices.length < limits.minChoices) {
    return [
      { code: 'too_small', origin: 'array', minimum: limits.minChoices, path },
    ];
  }
  // Two compositions of an accented letter look the same on screen.
  const texts = choices.map(choice => choice.normalize());
  return texts.flatMap((text, index) =>
    texts.indexOf(text) < index
      ? createIssue('duplicate', `repeats choice "${text}"`, [...path, index])
      : [],
  );
}

function checkCorrectAnswer(
  question: QuestionRequest,
  isScored: boolean,
  path: Path,
): Issue[] {
  const { type, correct } = question;
  if (!correct) {
    return isScored
      ? [
          createIssue(
            'required',
            'a scored question needs a correct answer',
            path,
          ),
        ]
      : [];
  }
  const maximum = limits.numericAnswerMaxLength;
  if (type === 'numeric' && correct.length > maximum) {
    return [{ code: 'too_big', origin: 'string', maximum, path }];
  }
  if (normalizeAnswer(question, correct) !== null) {
    return [];
  }
  const codes = {
    mc: 'notAChoice',
    tf: 'notAChoice',
    numeric: 'invalidNumber',
    text: 'required',
  } as const;
  return [
    createIssue(
      codes[type],
      `"${correct}" is not a valid answer for type ${type}`,
      path,
    ),
  ];
}

function checkQuestion(question: QuestionRequest, isPoll: boolean, path: Path) {
  const isOpenEnded = question.type === 'text' && question.correct === null;
  const isScored = !isPoll && !isOpenEnded;
  const issues = checkCorrectAnswer(question, isScored, [...path, 'correct']);
  if (question.type === 'mc') {
    issues.push(...checkChoices(question.choices, [...path, 'choices']));
  }
  if (isScored && question.standardIds.length === 0) {
    issues.push(
      createIssue('required', 'a scored question needs at least 1 tag', [
        ...path,
        'standardIds',
      ]),
    );
  }
  return issues;
}

/** The rules that span several fields. A poll may keep correct answers, which sessions ignore. */
export function checkAssessmentRules(
  { format, questions }: AssessmentContent,
  context: z.RefinementCtx,
) {
  questions
    .flatMap((question, index) =>
      checkQuestion(question, format === 'poll', ['questions', index]),
    )
    .forEach(issue => context.addIssue(issue));
}
