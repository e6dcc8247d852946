import { i18next } from '.';
import { limits } from '../services/api';
import { formatPercent } from './format';

/** "2 of 3 questions so far", which accompanies "Not enough data". */
export function formatQuestionsSoFar(questionCount: number): string {
  return i18next.t('mastery:questionsSoFar', {
    questionCount,
    minimum: limits.minMasteryQuestions,
  });
}

export function formatNotEnoughData(questionCount: number): string {
  const label = i18next.t('mastery:notEnoughData');
  return `${label} · ${formatQuestionsSoFar(questionCount)}`;
}

export function formatMastery(mastery: {
  masteryPct: number | null;
  questionCount: number;
}): string {
  return mastery.masteryPct === null
    ? formatNotEnoughData(mastery.questionCount)
    : formatPercent(mastery.masteryPct);
}

/** "8 of 10 points" */
export function formatPoints(points: {
  earnedPoints: number;
  possiblePoints: number;
}): string {
  return i18next.t('mastery:points', {
    earned: points.earnedPoints,
    count: points.possiblePoints,
  });
}

/** The points of a session score, or the reason that there is none. */
export function formatSessionScore(score: {
  hasResponses: boolean;
  hasJoinedLater?: boolean;
  earnedPoints: number;
  possiblePoints: number;
}): string {
  if (score.hasJoinedLater) {
    return i18next.t('mastery:joinedLater');
  }
  if (!score.hasResponses) {
    return i18next.t('mastery:noAnswers');
  }
  return score.possiblePoints === 0
    ? i18next.t('mastery:notScored')
    : formatPoints(score);
}
