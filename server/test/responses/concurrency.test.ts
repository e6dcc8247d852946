import { describe, expect, it, vi } from 'vitest';
import { enrollStudent } from '../support/classes.ts';
import { logInSecondDevice } from '../support/clients.ts';
import {
  closeQuestionRun,
  connectToSession,
  createOpenQuestionRun,
  getTeacherSnapshot,
  getTile,
  launchQuestion,
  overrideScore,
  submitResponse,
} from '../support/sessions.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

const { pool } = server.context;

async function createFullClass(studentCount, options = {}) {
  const fixture = await createOpenQuestionRun(server, options);
  const classmates = await Promise.all(
    Array.from({ length: studentCount - 1 }, () =>
      enrollStudent(server, fixture.schoolClass),
    ),
  );
  return { ...fixture, students: [fixture.student, ...classmates] };
}

async function waitForBlockedQueries(expectedCount) {
  await vi.waitFor(
    async () => {
      const { rowCount } = await pool.query(
        `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
      );
      expect(rowCount).toBe(expectedCount);
    },
    { timeout: 20_000 },
  );
}

/**
 * Starts `first`, which must block on the row that `lockQuery` locks, then
 * `second`, which must block on `first`. Then lets both finish.
 */
async function runInterleaved(lockQuery, id, first, second) {
  const client = await pool.connect();
  const results = [];
  try {
    await client.query('begin');
    await client.query(lockQuery, [id]);
    for (const action of [first, second]) {
      results.push(Promise.resolve(action()));
      await waitForBlockedQueries(results.length);
    }
  } finally {
    await client.query('rollback');
    client.release();
  }
  return Promise.all(results);
}

// Blocks an answer after it has locked the run, at its foreign key check.
const LOCK_STUDENT = 'select from users where id = $1 for update';
// Blocks a close or a regrade after it has locked the run.
const LOCK_QUESTION = 'select from session_questions where id = $1 for update';

describe('close versus submit', () => {
  it('makes the close wait for an answer in flight', async () => {
    const { teacher, student, questionRun } =
      await createOpenQuestionRun(server);

    const [response, closedRun] = await runInterleaved(
      LOCK_STUDENT,
      student.id,
      () => submitResponse(student, questionRun, '25').expect(200),
      () => closeQuestionRun(teacher, questionRun),
    );

    expect(response.body.submittedAt <= closedRun.closedAt).toBe(true);
  });

  it('refuses an answer that was read before the close committed', async () => {
    const { teacher, student, question, questionRun } =
      await createOpenQuestionRun(server);

    const [, response] = await runInterleaved(
      LOCK_QUESTION,
      question.id,
      () => closeQuestionRun(teacher, questionRun),
      () => submitResponse(student, questionRun, '25'),
    );

    expect(response.body.code).toBe('questionRunClosed');
  });

  it('holds exactly the acknowledged answers when the close returns', async () => {
    const { teacher, students, session } = await createFullClass(8);

    for (let closeIndex = 0; closeIndex <= students.length; closeIndex += 1) {
      const questionRun = await launchQuestion(teacher, session);
      const submit = async student =>
        (await submitResponse(student, questionRun, '25')).ok;
      const earlySubmissions = students.slice(0, closeIndex).map(submit);
      const snapshot = closeQuestionRun(teacher, questionRun).then(() =>
        getTeacherSnapshot(teacher, session),
      );
      const acknowledgements = await Promise.all([
        ...earlySubmissions,
        ...students.slice(closeIndex).map(submit),
      ]);

      const { responseCounts } = (await snapshot).questionRuns.at(-1);
      expect(responseCounts.answeredCount).toBe(
        acknowledgements.filter(Boolean).length,
      );
    }
  });
});

describe('regrade versus submit', () => {
  it('rescores an answer in flight', async () => {
    const { teacher, student, session, question, questionRun } =
      await createOpenQuestionRun(server);

    await runInterleaved(
      LOCK_STUDENT,
      student.id,
      () => submitResponse(student, questionRun, '20').expect(200),
      () => overrideScore(teacher, question, '20', true).expect(200),
    );

    expect((await getTile(teacher, session, student)).state).toBe('correct');
  });

  it('scores by the new rules an answer that was read before the regrade committed', async () => {
    const { teacher, student, session, question, questionRun } =
      await createOpenQuestionRun(server);

    await runInterleaved(
      LOCK_QUESTION,
      question.id,
      () => overrideScore(teacher, question, '20', true).expect(200),
      () => submitResponse(student, questionRun, '20').expect(200),
    );

    expect((await getTile(teacher, session, student)).state).toBe('correct');
  });
});

describe('simultaneous answers', () => {
  it('end with the right counts for 35 students', async () => {
    const { teacher, students, session, questionRun } =
      await createFullClass(35);
    const events = [];
    (await connectToSession(teacher, session)).on('responseReceived', event =>
      events.push(event),
    );

    await Promise.all(
      students.map((student, index) =>
        submitResponse(student, questionRun, index < 21 ? '25' : '20').expect(
          200,
        ),
      ),
    );

    await vi.waitFor(() => expect(events).toHaveLength(35), {
      timeout: 20_000,
    });
    expect(events.at(-1).responseCounts).toEqual({
      enrolledCount: 35,
      answeredCount: 35,
      correctCount: 21,
    });
  });

  it('from two devices of one student count once', async () => {
    const { student, questionRun } = await createOpenQuestionRun(server);
    const devices = [student, await logInSecondDevice(student)];

    const [first, second] = await Promise.all(
      devices.map(device =>
        submitResponse(device, questionRun, '25').expect(200),
      ),
    );

    expect(second.body.id).toBe(first.body.id);
  });
});
