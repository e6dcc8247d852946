import { findAnswerOption, getAnswerOptions } from '../answers';
import type { SessionQuestion, Tile, TileState } from './types';

/** The students who gave equivalent answers. */
export interface ResponseGroup {
  normalizedAnswer: string;
  /** The most common spelling. */
  answer: string;
  state: Exclude<TileState, 'waiting'>;
  studentIds: string[];
}

function findMostCommon(values: string[]): string {
  const counts = new Map<string, number>();
  values.forEach(value => counts.set(value, (counts.get(value) ?? 0) + 1));
  return [...counts].sort((a, b) => b[1] - a[1])[0]?.[0] ?? '';
}

/** Largest first. Ties are alphabetical, so that they do not swap as answers arrive. */
export function groupResponses(tiles: Tile[]): ResponseGroup[] {
  const groups = new Map<string, ResponseGroup & { spellings: string[] }>();
  for (const { normalizedAnswer, answer, state, studentId } of tiles) {
    if (state === 'waiting' || normalizedAnswer === null || answer === null) {
      continue;
    }
    const group = groups.get(normalizedAnswer) ?? {
      normalizedAnswer,
      answer,
      state,
      studentIds: [],
      spellings: [],
    };
    group.studentIds.push(studentId);
    group.spellings.push(answer);
    groups.set(normalizedAnswer, group);
  }
  return [...groups.values()]
    .map(({ spellings, ...group }) => ({
      ...group,
      answer: findMostCommon(spellings),
    }))
    .sort(
      (a, b) =>
        b.studentIds.length - a.studentIds.length ||
        (a.normalizedAnswer < b.normalizedAnswer ? -1 : 1),
    );
}

function createEmptyGroup(
  question: SessionQuestion,
  answer: string,
  normalizedAnswer = answer,
): ResponseGroup {
  const result = question.correctAnswers.includes(answer) ? 'correct' : 'wrong';
  const state = question.isScored ? result : 'answered';
  return { normalizedAnswer, answer, state, studentIds: [] };
}

/**
 * Every choice in its own order or, for typed answers, each distinct answer.
 * A regraded answer keeps its row without students, so that it can be undone.
 */
export function getDistribution(
  question: SessionQuestion,
  tiles: Tile[],
): ResponseGroup[] {
  const groups = groupResponses(tiles);
  const findGroup = (normalizedAnswer: string) =>
    groups.find(group => group.normalizedAnswer === normalizedAnswer);
  const options = getAnswerOptions(question);
  if (options.length > 0) {
    return options.map(
      ({ value }) => findGroup(value) ?? createEmptyGroup(question, value),
    );
  }
  const emptyGroups = question.scoreOverrides
    .filter(override => !findGroup(override.normalizedAnswer))
    .map(({ answer, normalizedAnswer }) =>
      createEmptyGroup(question, answer, normalizedAnswer),
    );
  return [...groups, ...emptyGroups];
}

export function getStudentIds(tiles: Tile[], state: TileState): string[] {
  return tiles.filter(tile => tile.state === state).map(tile => tile.studentId);
}

/** "C · 0.04 miles per gallon" for a choice, so that it can be matched with a tile's letter. */
export function formatLetteredAnswer(
  question: SessionQuestion,
  answer: string,
): string {
  const option = findAnswerOption(question, answer);
  if (!option) {
    return answer;
  }
  const hasLetter = question.type === 'mc' && option.label !== option.letter;
  return hasLetter ? `${option.letter} · ${option.label}` : option.label;
}

/** The wrong answer that the most students share, if any two share one. */
export function findCommonMistake(tiles: Tile[]): ResponseGroup | undefined {
  return groupResponses(tiles).find(
    group => group.state === 'wrong' && group.studentIds.length > 1,
  );
}

export interface InterventionGroup {
  key: string;
  state: TileState;
  /** Null for the students who are correct, and for those who have not answered. */
  answer: string | null;
  studentIds: string[];
}

/** One group per wrong or unscored answer, then those yet to answer, then those who got it. */
export function getInterventionGroups(tiles: Tile[]): InterventionGroup[] {
  const answerGroups = groupResponses(tiles)
    .filter(group => group.state !== 'correct')
    .map(group => ({ ...group, key: `answer:${group.normalizedAnswer}` }));
  const stateGroups = (['waiting', 'correct'] as const).map(state => ({
    key: state,
    state,
    answer: null,
    studentIds: getStudentIds(tiles, state),
  }));
  return [...answerGroups, ...stateGroups].filter(
    group => group.studentIds.length > 0,
  );
}
