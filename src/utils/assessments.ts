import type { Schemas } from '../services/api';

export const ASSESSMENT_FORMATS: Schemas['AssessmentFormat'][] = [
  'launch',
  'exitTicket',
  'poll',
  'quiz',
  'exam',
];

export const ASSESSMENT_KINDS: Schemas['AssessmentKind'][] = [
  'formative',
  'summative',
];

export const QUESTION_TYPES: Schemas['QuestionType'][] = [
  'mc',
  'tf',
  'numeric',
  'text',
];

export interface AssessmentFilters {
  query?: string;
  format?: Schemas['AssessmentFormat'];
  kind?: Schemas['AssessmentKind'];
}

/** What a question keeps of a standard or target. */
export type Tag = Pick<Schemas['Standard'], 'id' | 'code' | 'description'>;

export function replaceTag(tags: Tag[], renamed: Tag): Tag[] {
  return tags.map(tag => (tag.id === renamed.id ? renamed : tag));
}
