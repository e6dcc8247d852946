import { describe, expect, it } from 'vitest';
import { joinClass, removeStudent } from '../support/classes.ts';
import { CORRECT, getProgress, getResults } from '../support/history.ts';
import {
  closeQuestionRun,
  createOpenQuestionRun,
  endSession,
  getStudentSnapshot,
  launchQuestion,
  repeatQuestion,
  submitResponse,
} from '../support/sessions.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

/** The student answers question 1 correctly and is removed; then question 2 opens. */
async function launchWhileRemoved() {
  const fixture = await createOpenQuestionRun(server, {
    kind: 'summative',
    questions: [{}, {}],
  });
  const { teacher, schoolClass, student, session, questionRun } = fixture;
  await submitResponse(student, questionRun, CORRECT).expect(200);
  await removeStudent(teacher, schoolClass, student).expect(204);
  server.clock.advance(1000);
  return { ...fixture, secondRun: await launchQuestion(teacher, session, 1) };
}

async function rejoinClass({ student, schoolClass }) {
  server.clock.advance(1000);
  await joinClass(student, schoolClass).expect(201);
}

async function endAndGetScore(fixture) {
  await endSession(fixture.teacher, fixture.session);
  return (await getResults(fixture, fixture.session)).students[0].scorePct;
}

describe('a question that ran while a student was removed', () => {
  async function rejoinAfterClose() {
    const fixture = await launchWhileRemoved();
    await closeQuestionRun(fixture.teacher, fixture.secondRun);
    await rejoinClass(fixture);
    return fixture;
  }

  it('is left out of their score after they rejoin', async () => {
    expect(await endAndGetScore(await rejoinAfterClose())).toBe(100);
  });

  it('is not shown to them as skipped', async () => {
    const { student, session } = await rejoinAfterClose();

    const { questions } = await getStudentSnapshot(student, session);

    expect(questions[1].isClosedBeforeJoin).toBe(true);
  });

  it('does not change their own history when they rejoin after the session', async () => {
    const fixture = await launchWhileRemoved();
    await endSession(fixture.teacher, fixture.session);
    const expectedProgress = await getProgress(fixture.student);

    await rejoinClass(fixture);

    expect(await getProgress(fixture.student)).toEqual(expectedProgress);
  });

  it('stays left out after a second removal and rejoin', async () => {
    const fixture = await rejoinAfterClose();
    const { teacher, schoolClass, student } = fixture;

    await removeStudent(teacher, schoolClass, student).expect(204);
    await rejoinClass(fixture);

    expect(await endAndGetScore(fixture)).toBe(100);
  });

  it('counts if it is repeated after they rejoin', async () => {
    const fixture = await rejoinAfterClose();

    await repeatQuestion(fixture.teacher, fixture.secondRun);

    expect(await endAndGetScore(fixture)).toBe(50);
  });
});

it('counts a question that is still open when a student rejoins', async () => {
  const fixture = await launchWhileRemoved();

  await rejoinClass(fixture);

  expect(await endAndGetScore(fixture)).toBe(50);
});
