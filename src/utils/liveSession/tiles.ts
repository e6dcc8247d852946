import type { QuestionRun, Snapshot, Tile } from './types';

export function createWaitingTile(studentId: string): Tile {
  return {
    studentId,
    state: 'waiting',
    answer: null,
    normalizedAnswer: null,
    revision: 0,
  };
}

export function getPercent(count: number, totalCount: number): number | null {
  return totalCount === 0 ? null : (count / totalCount) * 100;
}

export function countTiles(tiles: Tile[]) {
  const counts = { correct: 0, wrong: 0, answered: 0, waiting: 0 };
  for (const tile of tiles) {
    counts[tile.state] += 1;
  }
  return {
    enrolledCount: tiles.length,
    answeredCount: tiles.length - counts.waiting,
    correctCount: counts.correct,
    wrongCount: counts.wrong,
    unscoredCount: counts.answered,
  };
}

/** The runs of one question, oldest first. */
export function getQuestionRuns<Run extends QuestionRun>(
  { questionRuns }: { questionRuns: Run[] },
  questionId: string,
): Run[] {
  return questionRuns.filter(run => run.questionId === questionId);
}

export function selectRunTiles(
  snapshot: Snapshot,
  runId: string | undefined,
): Tile[] {
  return snapshot.questionRuns.find(run => run.id === runId)?.tiles ?? [];
}

/** The student's latest answer to the question, which is the one that is scored. */
export function selectCountedTile(
  snapshot: Snapshot,
  questionId: string,
  studentId: string,
): Tile {
  const answeredTiles = getQuestionRuns(snapshot, questionId)
    .flatMap(run => run.tiles.find(tile => tile.studentId === studentId) ?? [])
    .filter(tile => tile.state !== 'waiting');
  return answeredTiles.at(-1) ?? createWaitingTile(studentId);
}

/** One entry per launched question, in question order. */
export function selectStudentAnswers(snapshot: Snapshot, studentId: string) {
  const launchedIds = new Set(snapshot.questionRuns.map(run => run.questionId));
  return snapshot.questions
    .filter(question => launchedIds.has(question.id))
    .map(question => ({
      question,
      tile: selectCountedTile(snapshot, question.id, studentId),
    }));
}

/** `answeredCount` is the students who answered any open question, or null when none is open. */
export function selectParticipation({ students, questionRuns }: Snapshot) {
  const openRuns = questionRuns.filter(run => run.state === 'open');
  const answeredIds = openRuns
    .flatMap(run => run.tiles)
    .filter(tile => tile.state !== 'waiting')
    .map(tile => tile.studentId);
  return {
    enrolledCount: students.length,
    answeredCount: openRuns.length > 0 ? new Set(answeredIds).size : null,
  };
}

/** The students who have yet to answer at least one open question. */
export function countWaitingStudents({ questionRuns }: Snapshot): number {
  const waitingIds = questionRuns
    .filter(run => run.state === 'open')
    .flatMap(run => run.tiles)
    .filter(tile => tile.state === 'waiting')
    .map(tile => tile.studentId);
  return new Set(waitingIds).size;
}
