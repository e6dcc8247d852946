import { describe, expect, it } from 'vitest';
import { createClass, joinClass } from '../support/classes.ts';
import { registerStudent } from '../support/clients.ts';
import {
  answerSession,
  closeAllQuestions,
  CORRECT,
  createClassOf,
  getProgress,
  runSession,
  WRONG,
} from '../support/history.ts';
import { repeatQuestion } from '../support/sessions.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

describe("what counts in a student's own figures", () => {
  it('counts nothing while the question is open', async () => {
    const fixture = await createClassOf(server);
    await answerSession(fixture, [[CORRECT]]);

    expect(await getProgress(fixture.student)).toMatchObject({
      standards: [],
      sessions: [],
    });
  });

  it('counts mastery, but no session score, once it closes with feedback on', async () => {
    const fixture = await createClassOf(server);
    const session = await answerSession(fixture, [[CORRECT]]);
    await closeAllQuestions(fixture.teacher, session);

    expect(await getProgress(fixture.student)).toMatchObject({
      standards: [{ earnedPoints: 1 }],
      sessions: [],
    });
  });

  it('counts nothing once it closes with feedback off', async () => {
    const fixture = await createClassOf(server);
    const session = await answerSession(fixture, [[CORRECT]], {
      showFeedback: false,
    });
    await closeAllQuestions(fixture.teacher, session);

    expect((await getProgress(fixture.student)).standards).toEqual([]);
  });

  it('stops counting while a repeat is open', async () => {
    const fixture = await createClassOf(server);
    const session = await answerSession(fixture, [[CORRECT]]);
    await closeAllQuestions(fixture.teacher, session);
    await repeatQuestion(fixture.teacher, session.questionRuns[0]);

    expect((await getProgress(fixture.student)).standards).toEqual([]);
  });

  it('counts everything once the session ends with feedback off', async () => {
    const fixture = await createClassOf(server);
    await runSession(fixture, [[CORRECT]], { showFeedback: false });

    expect(await getProgress(fixture.student)).toMatchObject({
      standards: [{ earnedPoints: 1 }],
      sessions: [{ scorePct: 100 }],
    });
  });

  it("leaves a live session out of the student's class average", async () => {
    const fixture = await createClassOf(server);
    await runSession(fixture, [[CORRECT]]);
    await runSession(fixture, [[CORRECT, WRONG]]);
    await answerSession(fixture, [[WRONG]]);

    const { body } = await fixture.student.get('/classes');

    expect(body.items[0].averagePct).toBe(75);
  });

  it("holds none of a classmate's points", async () => {
    const fixture = await createClassOf(server, ['Ava', 'Ben']);
    await runSession(fixture, [[WRONG], [CORRECT]]);

    const { standards } = await getProgress(fixture.student);

    expect(standards).toMatchObject([{ earnedPoints: 0, possiblePoints: 1 }]);
  });
});

describe('several classes', () => {
  async function runSessionsInTwoClasses() {
    const fixture = await createClassOf(server);
    const schoolClass = await createClass(fixture.teacher, { name: 'Science' });
    await joinClass(fixture.student, schoolClass);
    await runSession(fixture, [[CORRECT, CORRECT, CORRECT]]);
    await runSession({ ...fixture, schoolClass }, [[WRONG]]);
    return fixture;
  }

  it('spans all of them', async () => {
    const { student } = await runSessionsInTwoClasses();

    expect(await getProgress(student)).toMatchObject({
      standards: [{ masteryPct: 75 }],
      sessions: [{ className: 'Period 3 Math' }, { className: 'Science' }],
    });
  });

  it('filters by class', async () => {
    const { student, schoolClass } = await runSessionsInTwoClasses();

    const progress = await getProgress(student, { classId: schoolClass.id });

    expect(progress).toMatchObject({
      standards: [{ masteryPct: 100 }],
      sessions: [{ scorePct: 100 }],
    });
  });

  it('returns 404 for a class that the student never joined', async () => {
    const { schoolClass } = await createClassOf(server, []);
    const student = await registerStudent(server);

    const response = await student.get(
      `/me/progress?classId=${schoolClass.id}`,
    );

    expect(response.status).toBe(404);
  });
});
