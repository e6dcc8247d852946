import { describe, expect, it } from 'vitest';
import {
  createOpenQuestionRun,
  endSession,
  getStudentSnapshot,
  launchQuestion,
  repeatQuestion,
  submitResponse,
} from '../support/sessions.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

async function endAndGetScore({ teacher, student, session }) {
  await endSession(teacher, session);
  return (await getStudentSnapshot(student, session)).score;
}

/** Both questions are launched, and the student answers only the first, correctly. */
async function createHalfAnsweredSession(options = {}) {
  const fixture = await createOpenQuestionRun(server, {
    questions: [{ points: 3 }, { points: 1 }],
    ...options,
  });
  await submitResponse(fixture.student, fixture.questionRun, '25').expect(200);
  await launchQuestion(fixture.teacher, fixture.session, 1);
  return fixture;
}

const setExcluded = ({ teacher, session }, isExcluded) =>
  teacher
    .patch(`/session-questions/${session.questions[1].id}`, { isExcluded })
    .expect(200);

describe("the student's session score", () => {
  it('is withheld while the session is live', async () => {
    const { student, session } = await createHalfAnsweredSession();

    expect((await getStudentSnapshot(student, session)).score).toBeNull();
  });

  it('counts a skipped question as 0', async () => {
    const fixture = await createHalfAnsweredSession();

    expect(await endAndGetScore(fixture)).toEqual({
      earnedPoints: 3,
      possiblePoints: 4,
      scorePct: 75,
    });
  });

  it('is given after the end with feedback off', async () => {
    const fixture = await createHalfAnsweredSession({ showFeedback: false });

    expect((await endAndGetScore(fixture)).scorePct).toBe(75);
  });

  it('is null without any answer', async () => {
    expect(
      await endAndGetScore(await createOpenQuestionRun(server)),
    ).toBeNull();
  });

  it('leaves out an excluded question', async () => {
    const fixture = await createHalfAnsweredSession();

    await setExcluded(fixture, true);

    expect((await endAndGetScore(fixture)).scorePct).toBe(100);
  });

  it('counts the question again when the exclusion is undone', async () => {
    const fixture = await createHalfAnsweredSession();
    await setExcluded(fixture, true);

    await setExcluded(fixture, false);

    expect((await endAndGetScore(fixture)).scorePct).toBe(75);
  });

  it('is 1 of 1 for a correct answer and a skipped repeat', async () => {
    const fixture = await createOpenQuestionRun(server);
    await submitResponse(fixture.student, fixture.questionRun, '25').expect(
      200,
    );

    await repeatQuestion(fixture.teacher, fixture.questionRun);

    expect(await endAndGetScore(fixture)).toMatchObject({
      earnedPoints: 1,
      possiblePoints: 1,
    });
  });

  it('counts only the answer to the latest run', async () => {
    const fixture = await createOpenQuestionRun(server);
    const { teacher, student, questionRun } = fixture;
    await submitResponse(student, questionRun, '25').expect(200);

    await submitResponse(
      student,
      await repeatQuestion(teacher, questionRun),
      '20',
    ).expect(200);

    expect(await endAndGetScore(fixture)).toMatchObject({
      earnedPoints: 0,
      possiblePoints: 1,
    });
  });
});
