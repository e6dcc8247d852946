import { i18next } from '../../i18n';
import {
  createAssessmentValues,
  createQuestionValues,
  createTextItem,
  type AssessmentValues,
  type QuestionValues,
} from './values';

export const STARTERS = [
  { id: 'reflection', format: 'exitTicket' },
  { id: 'confidence', format: 'poll' },
  { id: 'muddiestPoint', format: 'exitTicket' },
  { id: 'priorKnowledge', format: 'launch' },
] as const;

type Starter = (typeof STARTERS)[number];

function createOpenEndedQuestion(prompt: string): QuestionValues {
  return { ...createQuestionValues(), type: 'text', isOpenEnded: true, prompt };
}

function createQuestions(starterId: Starter['id']): QuestionValues[] {
  const t = i18next.getFixedT(null, 'assessments');
  if (starterId === 'confidence') {
    const levels = ['teach', 'alone', 'withHelp', 'lost'] as const;
    return [
      {
        ...createQuestionValues(),
        prompt: t('starters.confidence.prompt'),
        choices: levels.map(level =>
          createTextItem(t(`starters.confidence.${level}`)),
        ),
      },
    ];
  }
  const prompts = [
    t(`starters.${starterId}.firstPrompt`),
    t(`starters.${starterId}.secondPrompt`),
    ...(starterId === 'reflection'
      ? [t('starters.reflection.thirdPrompt')]
      : []),
  ];
  return prompts.map(createOpenEndedQuestion);
}

/** Unscored and untagged, so that it can start in any class without an edit. */
export function createStarterValues({ id, format }: Starter): AssessmentValues {
  return createAssessmentValues({
    title: i18next.t(`assessments:starters.${id}.title`),
    format,
    questions: createQuestions(id),
  });
}
