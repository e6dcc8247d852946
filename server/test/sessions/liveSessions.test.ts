import { describe, expect, it } from 'vitest';
import { enrollStudent, removeStudent } from '../support/classes.ts';
import {
  createLiveSession,
  createOpenQuestionRun,
  endSession,
  submitResponse,
} from '../support/sessions.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

const listLiveSessions = async user =>
  (await user.get('/sessions/live').expect(200)).body.items;

describe('GET /sessions/live', () => {
  it('tells the teacher how many students answered the open question', async () => {
    const { teacher, schoolClass, student, questionRun } =
      await createOpenQuestionRun(server);
    await enrollStudent(server, schoolClass);
    await submitResponse(student, questionRun, '25').expect(200);

    expect(await listLiveSessions(teacher)).toMatchObject([
      { participation: { enrolledCount: 2, answeredCount: 1 } },
    ]);
  });

  it('tells the teacher which assessment is live', async () => {
    const { teacher, assessment } = await createLiveSession(server);

    expect(await listLiveSessions(teacher)).toMatchObject([
      { assessmentId: assessment.id },
    ]);
  });

  it('has no answeredCount while no question is open', async () => {
    const { teacher } = await createLiveSession(server);

    expect(await listLiveSessions(teacher)).toMatchObject([
      { participation: { answeredCount: null } },
    ]);
  });

  it('gives a student the banner fields', async () => {
    const { student } = await createLiveSession(server, {
      questions: [{}, {}],
    });

    expect(await listLiveSessions(student)).toMatchObject([
      {
        title: 'Exit ticket',
        className: 'Period 3 Math',
        format: 'exitTicket',
        questionCount: 2,
      },
    ]);
  });

  it("withholds the teacher's fields from a student", async () => {
    const { student } = await createLiveSession(server);

    expect(await listLiveSessions(student)).toMatchObject([
      { assessmentId: null, participation: null },
    ]);
  });

  it('omits an ended session', async () => {
    const { teacher, session } = await createLiveSession(server);

    await endSession(teacher, session);

    expect(await listLiveSessions(teacher)).toEqual([]);
  });

  it('omits the class of a removed student', async () => {
    const { teacher, schoolClass, student } = await createLiveSession(server);

    await removeStudent(teacher, schoolClass, student).expect(204);

    expect(await listLiveSessions(student)).toEqual([]);
  });
});
