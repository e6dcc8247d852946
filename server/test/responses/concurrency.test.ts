import { describe, expect, it, vi } from 'vitest';
import { enrollStudent } from '../support/classes.ts';
import { logInSecondDevice } from '../support/clients.ts';
import { buildRowLock, runInterleaved } from '../support/locks.ts';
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

async function createFullClass(studentCount, options = {}) {
  const fixture = await createOpenQuestionRun(server, options);
  const classmates = await Promise.all(
    Array.from({ length: studentCount - 1 }, () =>
      enrollStudent(server, fixture.schoolClass),
    ),
  );
  return { ...fixture, students: [fixture.student, ...classmates] };
}

// Blocks an answer after it has locked the run.
const buildStudentLock = student => buildRowLock('users', student);
// Blocks a close or a regrade after it has locked the run.
const buildQuestionLock = question =>
  buildRowLock('session_questions', question);

describe('close versus submit', () => {
  it('makes the close wait for an answer in flight', async () => {
    const { teacher, student, questionRun } =
      await createOpenQuestionRun(server);

    const [response, closedRun] = await runInterleaved(
      server.databaseUrl,
      buildStudentLock(student),
      () => submitResponse(student, questionRun, '25').expect(200),
      () => closeQuestionRun(teacher, questionRun),
    );

    expect(response.body.submittedAt <= closedRun.closedAt).toBe(true);
  });

  it('refuses an answer that was read before the close committed', async () => {
    const { teacher, student, question, questionRun } =
      await createOpenQuestionRun(server);

    const [, response] = await runInterleaved(
      server.databaseUrl,
      buildQuestionLock(question),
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
      server.databaseUrl,
      buildStudentLock(student),
      () => submitResponse(student, questionRun, '20').expect(200),
      () => overrideScore(teacher, question, '20', true).expect(200),
    );

    expect((await getTile(teacher, session, student)).state).toBe('correct');
  });

  it('scores by the new rules an answer that was read before the regrade committed', async () => {
    const { teacher, student, session, question, questionRun } =
      await createOpenQuestionRun(server);

    await runInterleaved(
      server.databaseUrl,
      buildQuestionLock(question),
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
