import type { ServerEvents } from '../../services/api';
import { countTiles, createWaitingTile, selectRunTiles } from './tiles';
import type {
  QuestionRun,
  SessionQuestion,
  SessionStudent,
  Snapshot,
  Tile,
  TiledRun,
} from './types';

// Events arrive late, twice or out of order, so no function here moves state backwards.

type ResponseEvent = ServerEvents['responseReceived'];

function replaceItem<Item>(items: Item[], oldItem: Item, newItem: Item) {
  return items.map(item => (item === oldItem ? newItem : item));
}

function findById<Item extends { id: string }>(items: Item[], id: string) {
  return items.find(item => item.id === id);
}

/** Returns null when the snapshot has no such run or student, and must be refetched. */
export function applyResponse(
  snapshot: Snapshot,
  { questionRunId, tile }: ResponseEvent,
): Snapshot | null {
  const run = findById(snapshot.questionRuns, questionRunId);
  const oldTile = run?.tiles.find(item => item.studentId === tile.studentId);
  if (!run || !oldTile) {
    return null;
  }
  if (tile.revision <= oldTile.revision) {
    return snapshot;
  }
  const newRun = { ...run, tiles: replaceItem(run.tiles, oldTile, tile) };
  return {
    ...snapshot,
    questionRuns: replaceItem(snapshot.questionRuns, run, newRun),
  };
}

/** True when the server counted more answers than the tiles show. */
export function hasMissingResponses(
  snapshot: Snapshot,
  { questionRunId, responseCounts }: ResponseEvent,
): boolean {
  const { answeredCount } = countTiles(selectRunTiles(snapshot, questionRunId));
  return responseCounts.answeredCount > answeredCount;
}

/** One tile per student, with the highest revision among `tiles`. */
function alignTiles(students: SessionStudent[], tiles: Tile[]): Tile[] {
  const tilesByStudentId = new Map<string, Tile>();
  for (const tile of tiles) {
    const revision = tilesByStudentId.get(tile.studentId)?.revision ?? -1;
    if (tile.revision > revision) {
      tilesByStudentId.set(tile.studentId, tile);
    }
  }
  return students.map(
    ({ id }) => tilesByStudentId.get(id) ?? createWaitingTile(id),
  );
}

function mergeRuns(snapshot: Snapshot, otherRuns: TiledRun[]): TiledRun[] {
  const runsById = new Map(snapshot.questionRuns.map(run => [run.id, run]));
  for (const otherRun of otherRuns) {
    const run = runsById.get(otherRun.id) ?? otherRun;
    runsById.set(run.id, {
      ...(run.state === 'closed' ? run : otherRun),
      tiles: alignTiles(snapshot.students, [...run.tiles, ...otherRun.tiles]),
    });
  }
  return [...runsById.values()].sort((a, b) =>
    a.openedAt.localeCompare(b.openedAt),
  );
}

/** Returns null when the snapshot lacks a run's question, and must be refetched. */
export function applyQuestionRuns(
  snapshot: Snapshot,
  runs: QuestionRun[],
): Snapshot | null {
  if (runs.some(run => !findById(snapshot.questions, run.questionId))) {
    return null;
  }
  const tiledRuns = runs.map(run => ({ ...run, tiles: [] }));
  const merged = { ...snapshot, questionRuns: mergeRuns(snapshot, tiledRuns) };
  return snapshot.session.state === 'ended' ? applySessionEnd(merged) : merged;
}

export function addQuestions(
  snapshot: Snapshot,
  questions: SessionQuestion[],
): Snapshot {
  const newQuestions = questions.filter(
    ({ id }) => !findById(snapshot.questions, id),
  );
  return {
    ...snapshot,
    questions: [...snapshot.questions, ...newQuestions].sort(
      (a, b) => a.position - b.position,
    ),
  };
}

export function applyPresence(
  snapshot: Snapshot,
  presence: Omit<ServerEvents['presenceChanged'], 'sessionId'>,
): Snapshot {
  if (presence.serverTime < snapshot.serverTime) {
    return snapshot;
  }
  const connectedIds = new Set(presence.connectedStudentIds);
  return {
    ...snapshot,
    serverTime: presence.serverTime,
    students: snapshot.students.map(student => ({
      ...student,
      isConnected: connectedIds.has(student.id),
    })),
  };
}

export function applySessionEnd(snapshot: Snapshot): Snapshot {
  return {
    ...snapshot,
    session: { ...snapshot.session, state: 'ended' },
    questionRuns: snapshot.questionRuns.map(run => ({
      ...run,
      state: 'closed',
    })),
  };
}

/** `fetched` decides which students exist; what events delivered while it was in flight is kept. */
export function mergeSnapshots(cached: Snapshot, fetched: Snapshot): Snapshot {
  const merged = applyPresence(
    {
      ...addQuestions(fetched, cached.questions),
      questionRuns: mergeRuns(fetched, cached.questionRuns),
    },
    {
      serverTime: cached.serverTime,
      connectedStudentIds: cached.students
        .filter(student => student.isConnected)
        .map(student => student.id),
    },
  );
  const hasEnded = [cached, fetched].some(
    ({ session }) => session.state === 'ended',
  );
  return hasEnded ? applySessionEnd(merged) : merged;
}
