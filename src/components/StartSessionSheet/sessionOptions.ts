import type { Schemas } from '../../services/api';

/** What the sheet needs of an assessment. Null stands for an ad hoc question. */
export type SessionSource = Pick<
  Schemas['AssessmentSummary'],
  'id' | 'title' | 'format' | 'kind' | 'questionCount'
> | null;

export interface SessionOptions {
  launchMode: Schemas['LaunchMode'];
  showFeedback: boolean;
  launchesImmediately: boolean;
}

/** Students work through a quiz or an exam at their own pace. */
export function getDefaultOptions(source: SessionSource): SessionOptions {
  const isSelfPaced = source?.format === 'quiz' || source?.format === 'exam';
  return {
    launchMode: isSelfPaced ? 'concurrent' : 'sequential',
    showFeedback: source?.kind !== 'summative',
    launchesImmediately: true,
  };
}
