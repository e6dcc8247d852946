import { expect, onTestFinished } from 'vitest';
import { enrollStudent } from '../support/classes.ts';
import { createClient, type TestUser } from '../support/clients.ts';
import { startServerProcess } from '../support/serverProcess.ts';
import {
  connectToSession,
  createOpenQuestionRun,
  submitResponse,
} from '../support/sessions.ts';

/** Runs the server from its source. The caller must stop it. */
export function spawnServer(databaseUrl: string, port = '0') {
  return startServerProcess(['--import=tsx', 'src/main.ts'], {
    DATABASE_URL: databaseUrl,
    DATABASE_POOL_SIZE: '5',
    PORT: port,
  });
}

export async function spawnServerForTest(databaseUrl: string, port?: string) {
  const server = await spawnServer(databaseUrl, port);
  onTestFinished(async () => {
    await server.stop('SIGKILL');
  });
  return server;
}

/** The same user and token, talking to another server process. */
export function routeTo({ url }, user: TestUser): TestUser {
  return { ...user, ...createClient({ url }, user.token), url };
}

/** A class with an open question that accepts any text. */
export async function createAnsweringClass(server, studentCount: number) {
  const fixture = await createOpenQuestionRun(server, {
    questions: [{ type: 'text', correct: '1' }],
  });
  const others = await Promise.all(
    Array.from({ length: studentCount - 1 }, () =>
      enrollStudent(server, fixture.schoolClass),
    ),
  );
  return { ...fixture, students: [fixture.student, ...others] };
}

/**
 * Follows the app's protocol: join, then fetch the snapshot, on every
 * connection, and keep each tile's highest revision. Maps student id to tile.
 */
export async function watchTiles(teacher: TestUser, session) {
  const tiles = new Map();
  const socket = await connectToSession(teacher, session);

  function mergeTile(tile) {
    if (tile.revision > (tiles.get(tile.studentId)?.revision ?? 0)) {
      tiles.set(tile.studentId, tile);
    }
  }

  async function fetchSnapshot() {
    const { body } = await teacher
      .get(`/sessions/${session.id}/teacher-snapshot`)
      .retry(3)
      .expect(200);
    body.questionRuns[0].tiles.forEach(mergeTile);
  }

  // A failed fetch means that the server is down, so another 'connect' follows.
  const resynchronize = () => fetchSnapshot().catch(() => undefined);
  socket.on('connect', () =>
    socket.emit('joinSession', { sessionId: session.id }, resynchronize),
  );
  socket.on('sessionUpdated', resynchronize);
  socket.on('responseReceived', ({ tile }) => mergeTile(tile));
  await fetchSnapshot();
  return { tiles, socket };
}

/**
 * Each student answers "1", "2", ... until a request fails. `fault` starts
 * once every student has an acknowledged answer, with more in flight.
 */
export async function answerDuringFault(
  { students, questionRun },
  fault: () => Promise<unknown>,
) {
  const acknowledgedAnswers = new Map<string, number>();
  let faultResult;
  const failures = await Promise.all(
    students.map(async student => {
      for (let answer = 1; ; answer++) {
        const response = await submitResponse(
          student,
          questionRun,
          String(answer),
        ).catch(error => error);
        if (response.status !== 200) {
          return response.status ?? response.code;
        }
        acknowledgedAnswers.set(student.id, answer);
        if (acknowledgedAnswers.size === students.length) {
          faultResult ??= fault();
        }
      }
    }),
  );
  return { acknowledgedAnswers, failures, faultResult: await faultResult };
}

export async function getStoredAnswers({ teacher, session }) {
  const { body } = await teacher
    .get(`/sessions/${session.id}/teacher-snapshot`)
    .expect(200);
  return new Map(
    body.questionRuns[0].tiles.map(tile => [
      tile.studentId,
      Number(tile.answer),
    ]),
  );
}

export function getTileAnswers(tiles) {
  return new Map(
    [...tiles].map(([studentId, tile]) => [studentId, Number(tile.answer)]),
  );
}

/** The one request in flight at the fault may be stored without an acknowledgement. */
export function expectNoLostAnswer(storedAnswers, acknowledgedAnswers) {
  expect(acknowledgedAnswers.size).toBe(storedAnswers.size);
  for (const [studentId, answer] of acknowledgedAnswers) {
    expect(storedAnswers.get(studentId)).toBeOneOf([answer, answer + 1]);
  }
}
