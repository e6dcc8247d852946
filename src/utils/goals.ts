import moment from 'moment';
import { limits, type Schemas } from '../services/api';
import { toCalendarDate } from './calendarDate';

export type Goal = Schemas['Goal'];
type Mastery = Schemas['Mastery'];

const DEFAULT_TARGET_PCT = 80;
const DEFAULT_DURATION_WEEKS = 4;
const SUGGESTED_GAIN_PCT = 10;
const TARGET_STEP_PCT = 5;

/** What the goal form edits. Without `goalId`, a new goal. */
export interface GoalValues {
  goalId?: string;
  standard?: Pick<Mastery, 'standardId' | 'code' | 'description'>;
  targetPct: string;
  dueDate: string;
}

export function getGoalState(goal: Goal, now: Date) {
  if (goal.isMet) {
    return 'met';
  }
  return goal.dueDate < toCalendarDate(now) ? 'pastDue' : 'active';
}

/** A whole number, or one decimal where rounding up would reach `targetPct`. */
export function formatPercentBelow(percent: number, targetPct: number): string {
  const rounded = Math.round(percent);
  if (percent >= targetPct || rounded < targetPct) {
    return `${rounded}%`;
  }
  const tenths = Math.min(Math.round(percent * 10), targetPct * 10 - 1);
  return `${tenths / 10}%`;
}

/** The weakest measured skill that can still improve and has no unmet goal. */
export function findSuggestedSkill(skills: Mastery[], goals: Goal[]) {
  const hasUnmetGoal = ({ standardId }: Mastery) =>
    goals.some(goal => goal.standardId === standardId && !goal.isMet);
  const getMastery = ({ masteryPct }: Mastery) =>
    masteryPct ?? limits.maxTargetPct;
  return skills
    .filter(skill => getMastery(skill) < limits.maxTargetPct)
    .sort((first, second) => getMastery(first) - getMastery(second))
    .find(skill => !hasUnmetGoal(skill));
}

export function getSuggestedTargetPct(masteryPct: number | null): number {
  if (masteryPct === null) {
    return DEFAULT_TARGET_PCT;
  }
  const stepCount = Math.ceil(
    (masteryPct + SUGGESTED_GAIN_PCT) / TARGET_STEP_PCT,
  );
  return Math.min(stepCount * TARGET_STEP_PCT, limits.maxTargetPct);
}

export function createGoalValues(skill?: Mastery): GoalValues {
  return {
    standard: skill,
    targetPct: String(getSuggestedTargetPct(skill?.masteryPct ?? null)),
    dueDate: toCalendarDate(
      moment().add(DEFAULT_DURATION_WEEKS, 'weeks').toDate(),
    ),
  };
}

export function toGoalValues(goal: Goal): GoalValues {
  return {
    goalId: goal.id,
    standard: goal,
    targetPct: String(goal.targetPct),
    dueDate: goal.dueDate,
  };
}

/** Accepts a percent sign and outer spaces. Returns null unless it is a whole number within the limits. */
export function parseTargetPct(text: string): number | null {
  const targetPct = Number(/^\s*(\d+)\s*%?\s*$/.exec(text)?.[1]);
  return targetPct >= limits.minTargetPct && targetPct <= limits.maxTargetPct
    ? targetPct
    : null;
}
