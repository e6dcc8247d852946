import { CORRECT, WRONG } from '../support/history.ts';

// The rules as plain loops over a generated history. It shares no code with the server.

function sum(values: number[]) {
  return values.reduce((total, value) => total + value, 0);
}

export function getMean(values: (number | null)[]) {
  const numbers = values.filter(value => value !== null);
  return numbers.length > 0 ? sum(numbers) / numbers.length : null;
}

/** One outcome per session question for one student. */
function listOutcomes(history, student: number) {
  let questionIndex = 0;
  return history.sessions.flatMap((session, sessionIndex) => {
    const isLast = sessionIndex === history.sessions.length - 1;
    const isEnded = !isLast || history.lastSessionState === 'ended';
    const outcomes = session.questions.map(question => {
      const index = questionIndex++;
      const isEnrolled = history.joinIndexes[student] <= index;
      const answers =
        isEnrolled && !session.absences[student]
          ? question.runs.map(run => run[student]).filter(Boolean)
          : [];
      const answer = answers.at(-1);
      const isCorrect =
        answer === CORRECT || (answer === WRONG && question.hasOverride);
      const isScored =
        question.runs.length > 0 &&
        !question.isOpenEnded &&
        !question.isExcluded;
      return {
        questionIndex: index,
        sessionIndex,
        tags: question.tags,
        isAnswered: answer !== undefined,
        isCountable: isScored && isEnrolled,
        earned: isCorrect ? question.points : 0,
        possible: question.points,
        isVisibleToStudent: isEnded || session.showFeedback,
      };
    });
    const hasResponses = outcomes.some(outcome => outcome.isAnswered);
    const countsUnanswered =
      hasResponses && isEnded && session.kind === 'summative';
    return outcomes.map(outcome => ({
      ...outcome,
      countsForScore: outcome.isCountable && hasResponses,
      countsForMastery:
        outcome.isCountable && (outcome.isAnswered || countsUnanswered),
    }));
  });
}

function getTotals(outcomes) {
  return {
    earnedPoints: sum(outcomes.map(outcome => outcome.earned)),
    possiblePoints: sum(outcomes.map(outcome => outcome.possible)),
  };
}

export function getExpectedScore(
  history,
  student: number,
  sessionIndex: number,
) {
  const { earnedPoints, possiblePoints } = getTotals(
    listOutcomes(history, student).filter(
      outcome =>
        outcome.sessionIndex === sessionIndex && outcome.countsForScore,
    ),
  );
  return possiblePoints > 0 ? (100 * earnedPoints) / possiblePoints : null;
}

/** Pools `students`. Without `tag`, the overall mastery; with `latestCount`, the recent mastery. */
export function getExpectedMastery(
  history,
  students: number[],
  { tag = undefined, latestCount = Infinity, isStudentView = false } = {},
) {
  const outcomes = students
    .flatMap(student => listOutcomes(history, student))
    .filter(outcome => outcome.countsForMastery)
    .filter(outcome => tag === undefined || outcome.tags.includes(tag))
    .filter(outcome => !isStudentView || outcome.isVisibleToStudent);
  const questionIndexes = [...new Set(outcomes.map(item => item.questionIndex))]
    .sort((first, second) => second - first)
    .slice(0, latestCount);
  const totals = getTotals(
    outcomes.filter(item => questionIndexes.includes(item.questionIndex)),
  );
  const questionCount = questionIndexes.length;
  const masteryPct =
    questionCount >= 3
      ? (100 * totals.earnedPoints) / totals.possiblePoints
      : null;
  return { questionCount, ...totals, masteryPct };
}
