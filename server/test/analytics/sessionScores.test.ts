import { describe, expect, it } from 'vitest';
import { createAssessment } from '../support/assessments.ts';
import { enrollStudent, removeStudent } from '../support/classes.ts';
import {
  answerSession,
  CORRECT,
  createClassOf,
  getProgress,
  getResults,
  runSession,
  UNANSWERED,
  WRONG,
} from '../support/history.ts';
import {
  closeQuestionRun,
  endSession,
  launchQuestion,
  repeatQuestion,
  startSession,
  submitResponse,
} from '../support/sessions.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

it('divides the points earned by the points possible', async () => {
  const fixture = await createClassOf(server);
  const session = await runSession(fixture, [[CORRECT, WRONG]], {
    questions: [{ points: 3 }, { points: 1 }],
  });

  const { students } = await getResults(fixture, session);

  expect(students[0]).toMatchObject({
    earnedPoints: 3,
    possiblePoints: 4,
    scorePct: 75,
  });
});

it('scores an unanswered question as 0', async () => {
  const fixture = await createClassOf(server);
  const session = await runSession(fixture, [[CORRECT, UNANSWERED]]);

  const { students } = await getResults(fixture, session);

  expect(students[0]).toMatchObject({
    scorePct: 50,
    unansweredQuestionIds: [session.questions[1].id],
  });
});

it('gives no score to a student without responses', async () => {
  const fixture = await createClassOf(server);
  const session = await runSession(fixture, [[UNANSWERED]]);

  const { students } = await getResults(fixture, session);

  expect(students[0]).toMatchObject({ hasResponses: false, scorePct: null });
});

it('averages only the students who have a score', async () => {
  const fixture = await createClassOf(server, ['Ava', 'Ben', 'Cy']);
  const session = await runSession(fixture, [
    [CORRECT, CORRECT],
    [CORRECT, WRONG],
  ]);

  const results = await getResults(fixture, session);

  expect(results).toMatchObject({ averagePct: 75, participantCount: 2 });
});

it('scores 0 for a student who answered only an unscored question', async () => {
  const fixture = await createClassOf(server);
  const session = await runSession(fixture, [[UNANSWERED, 'an idea']], {
    questions: [{}, { type: 'text', correct: null }],
  });

  expect((await getResults(fixture, session)).students[0].scorePct).toBe(0);
});

it('gives a poll no scores', async () => {
  const fixture = await createClassOf(server);
  const session = await runSession(fixture, [[CORRECT]], { format: 'poll' });

  expect(await getResults(fixture, session)).toMatchObject({
    averagePct: null,
    participantCount: 1,
    questions: [{ answeredCount: 1, accuracyPct: null }],
    standards: [],
  });
});

it('counts the latest answer to a repeated question once', async () => {
  const fixture = await createClassOf(server);
  const session = await answerSession(fixture, [[WRONG]]);
  const repeat = await repeatQuestion(fixture.teacher, session.questionRuns[0]);
  await submitResponse(fixture.student, repeat, CORRECT);

  const { students } = await getResults(fixture, session);

  expect(students[0]).toMatchObject({ earnedPoints: 1, possiblePoints: 1 });
});

it('keeps the earlier answer of a student who does not answer the repeat', async () => {
  const fixture = await createClassOf(server);
  const session = await answerSession(fixture, [[CORRECT]]);
  await repeatQuestion(fixture.teacher, session.questionRuns[0]);
  await endSession(fixture.teacher, session);

  const { students } = await getResults(fixture, session);

  expect(students[0]).toMatchObject({ earnedPoints: 1, possiblePoints: 1 });
});

it('recomputes scores after the key changes', async () => {
  const fixture = await createClassOf(server, ['Ava', 'Ben']);
  const session = await runSession(fixture, [[CORRECT], [WRONG]]);
  await fixture.teacher.patch(`/session-questions/${session.questions[0].id}`, {
    correct: WRONG,
  });

  const { students } = await getResults(fixture, session);

  expect(students.map(student => student.scorePct)).toEqual([0, 100]);
});

it('leaves an excluded question out of the score', async () => {
  const fixture = await createClassOf(server);
  const session = await runSession(fixture, [[CORRECT, WRONG]]);
  await fixture.teacher.patch(`/session-questions/${session.questions[1].id}`, {
    isExcluded: true,
  });

  expect((await getResults(fixture, session)).averagePct).toBe(100);
});

describe('questions launched one at a time', () => {
  async function startTwoQuestions() {
    const fixture = await createClassOf(server);
    const assessment = await createAssessment(fixture.teacher, {
      questions: [{}, {}],
    });
    const session = await startSession(fixture.teacher, fixture.schoolClass, {
      assessmentId: assessment.id,
    });
    const firstRun = await launchQuestion(fixture.teacher, session);
    await submitResponse(fixture.student, firstRun, CORRECT);
    await closeQuestionRun(fixture.teacher, firstRun);
    server.clock.advance(1000);
    return { ...fixture, session };
  }

  it('leaves out a question that was never launched', async () => {
    const { session, ...fixture } = await startTwoQuestions();
    await endSession(fixture.teacher, session);

    expect((await getResults(fixture, session)).averagePct).toBe(100);
  });

  it('leaves out a question that closed before the student joined', async () => {
    const { session, ...fixture } = await startTwoQuestions();
    const lateStudent = await enrollStudent(server, fixture.schoolClass, 'Zoe');
    const secondRun = await launchQuestion(fixture.teacher, session, 1);
    await submitResponse(lateStudent, secondRun, CORRECT);
    await endSession(fixture.teacher, session);

    const { students } = await getResults(fixture, session);

    expect(students[1]).toMatchObject({ possiblePoints: 1, scorePct: 100 });
  });

  it('marks a student who joined after the session ended', async () => {
    const fixture = await createClassOf(server, ['Ava']);
    const session = await runSession(fixture, [[CORRECT]]);
    server.clock.advance(1000);
    await enrollStudent(server, fixture.schoolClass, 'Zoe');

    const { students } = await getResults(fixture, session);

    expect(students).toMatchObject([
      { displayName: 'Ava', hasJoinedLater: false },
      { displayName: 'Zoe', hasJoinedLater: true },
    ]);
  });

  it('leaves out a question launched after the student was removed', async () => {
    const { session, teacher, schoolClass, student } =
      await startTwoQuestions();
    await removeStudent(teacher, schoolClass, student);
    server.clock.advance(1000);
    await launchQuestion(teacher, session, 1);
    await endSession(teacher, session);

    expect((await getProgress(student)).sessions[0].scorePct).toBe(100);
  });
});

describe('questions', () => {
  it('divides correct answers by answers received', async () => {
    const fixture = await createClassOf(server, ['Ava', 'Ben', 'Cy']);
    const session = await runSession(fixture, [[CORRECT], [WRONG]]);

    const { questions } = await getResults(fixture, session);

    expect(questions[0].accuracyPct).toBe(50);
  });

  it('names the most common wrong answer to the lowest-accuracy question', async () => {
    const fixture = await createClassOf(server, ['Ava', 'Ben', 'Cy']);
    const session = await runSession(fixture, [
      [WRONG, '30'],
      [CORRECT, '20'],
      [CORRECT, '20'],
    ]);

    const { lowestAccuracyQuestion } = await getResults(fixture, session);

    expect(lowestAccuracyQuestion).toEqual({
      questionId: session.questions[1].id,
      answer: '20',
      studentIds: [fixture.students[1].id, fixture.students[2].id],
    });
  });

  it('has no lowest-accuracy question when only an excluded one was missed', async () => {
    const fixture = await createClassOf(server);
    const session = await runSession(fixture, [[CORRECT, WRONG]]);
    await fixture.teacher.patch(
      `/session-questions/${session.questions[1].id}`,
      { isExcluded: true },
    );

    const { lowestAccuracyQuestion } = await getResults(fixture, session);

    expect(lowestAccuracyQuestion).toBeNull();
  });
});
