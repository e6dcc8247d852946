import { eq } from 'drizzle-orm';
import pg from 'pg';
import { afterAll, describe, expect, it } from 'vitest';
import { addMilliseconds, HOUR_MS } from '../../src/clock.ts';
import { createDatabase } from '../../src/db/database.ts';
import { sessions } from '../../src/db/schema/index.ts';
import { removeStudent } from '../support/classes.ts';
import {
  connectToSession,
  createLiveSession,
  launchQuestion,
  submitResponse,
} from '../support/sessions.ts';
import {
  connectSocket,
  recordEvents,
  waitForEvent,
} from '../support/sockets.ts';
import { createTestDatabase } from '../support/testServer.ts';
import {
  createAnsweringClass,
  routeTo,
  spawnServer,
  watchTiles,
} from './support.ts';

const database = await createTestDatabase();
const [teacherServer, studentServer] = await Promise.all([
  spawnServer(database.url),
  spawnServer(database.url),
]);
const pool = new pg.Pool({ connectionString: database.url });
afterAll(() =>
  Promise.all([teacherServer.stop(), studentServer.stop(), pool.end()]),
);

async function createSplitSession() {
  const fixture = await createLiveSession(teacherServer);
  const student = routeTo(studentServer, fixture.student);
  return {
    ...fixture,
    student,
    studentSocket: await connectToSession(student, fixture.session),
  };
}

describe('with the teacher on one process and the students on another', () => {
  it('a launched question reaches the student', async () => {
    const { teacher, session, studentSocket } = await createSplitSession();
    const event = waitForEvent(studentSocket, 'questionOpened');

    const questionRun = await launchQuestion(teacher, session);

    expect(await event).toEqual({
      sessionId: session.id,
      questionRuns: [questionRun],
    });
  });

  it('35 simultaneous answers of the greatest length reach the teacher', async () => {
    const { teacher, students, session, questionRun } =
      await createAnsweringClass(teacherServer, 35);
    const { tiles } = await watchTiles(teacher, session);

    await Promise.all(
      students.map(student =>
        submitResponse(
          routeTo(studentServer, student),
          questionRun,
          'é'.repeat(500),
        ),
      ),
    );

    await expect.poll(() => tiles.size).toBe(35);
  });

  it('the teacher sees the student connect and disconnect', async () => {
    const { teacher, student, session } =
      await createLiveSession(teacherServer);
    const events = recordEvents(await connectToSession(teacher, session));
    const getConnectedIds = () => events.at(-1)?.payload.connectedStudentIds;

    const studentSocket = await connectToSession(
      routeTo(studentServer, student),
      session,
    );
    await expect.poll(getConnectedIds).toEqual([student.id]);

    studentSocket.disconnect();
    await expect.poll(getConnectedIds).toEqual([]);
  });

  it("signing out disconnects the token's socket", async () => {
    const { student, studentSocket } = await createSplitSession();
    const disconnection = waitForEvent(studentSocket, 'disconnect');

    await routeTo(teacherServer, student).post('/auth/logout').expect(204);

    expect(await disconnection).toBe('io server disconnect');
  });

  it('a removed student receives no later question', async () => {
    const { teacher, schoolClass, student, session, studentSocket } =
      await createSplitSession();
    const controlSocket = await connectToSession(
      routeTo(studentServer, teacher),
      session,
    );
    const removal = waitForEvent(studentSocket, 'enrollmentChanged');
    await removeStudent(teacher, schoolClass, student).expect(204);
    await removal;
    const events = recordEvents(studentSocket);
    const launch = waitForEvent(controlSocket, 'questionOpened');

    await launchQuestion(teacher, session);
    await launch;
    await studentSocket.emitWithAck('leaveSession', { sessionId: session.id });

    expect(events).toEqual([]);
  });

  it('the 3-hour end reaches both', async () => {
    const { teacher, session, studentSocket } = await createSplitSession();
    const endings = [await connectSocket(teacher), studentSocket].map(socket =>
      waitForEvent(socket, 'sessionEnded'),
    );

    await createDatabase(pool)
      .update(sessions)
      .set({ startedAt: addMilliseconds(new Date(), -3 * HOUR_MS) })
      .where(eq(sessions.id, session.id));

    expect(await Promise.all(endings)).toMatchObject([
      { sessionId: session.id },
      { sessionId: session.id },
    ]);
  });
});
