import { describe, expect, it } from 'vitest';
import { createTarget } from '../support/assessments.ts';
import { registerTeacher } from '../support/clients.ts';
import {
  answerSession,
  closeAllQuestions,
  CORRECT,
  createClassOf,
  getAnalytics,
  getProgress,
  getStandardAnalytics,
  runSession,
  UNANSWERED,
  WRONG,
} from '../support/history.ts';
import { overrideScore } from '../support/sessions.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

it('has no percentage below 3 questions', async () => {
  const fixture = await createClassOf(server);
  await runSession(fixture, [[CORRECT, WRONG]]);

  const { standards } = await getProgress(fixture.student);

  expect(standards[0]).toMatchObject({
    questionCount: 2,
    earnedPoints: 1,
    possiblePoints: 2,
    masteryPct: null,
  });
});

it('adds up questions across sessions, unrounded', async () => {
  const fixture = await createClassOf(server);
  await runSession(fixture, [[CORRECT, WRONG]]);
  await runSession(fixture, [[CORRECT]]);

  const { standards } = await getProgress(fixture.student);

  expect(standards[0].masteryPct).toBe(200 / 3);
});

it('needs 3 distinct questions for a class, however many students answered', async () => {
  const fixture = await createClassOf(server, ['Ava', 'Ben', 'Cy']);
  await runSession(fixture, [[CORRECT], [CORRECT], [CORRECT]]);

  const { standards } = await getAnalytics(fixture);

  expect(standards[0]).toMatchObject({ questionCount: 1, masteryPct: null });
});

it("pools the students' points for a class", async () => {
  const fixture = await createClassOf(server, ['Ava', 'Ben']);
  await runSession(fixture, [[CORRECT, CORRECT, CORRECT], [WRONG]]);

  expect((await getAnalytics(fixture)).standards[0].masteryPct).toBe(75);
});

it('ignores an unanswered formative question', async () => {
  const fixture = await createClassOf(server);
  await runSession(fixture, [[CORRECT, CORRECT, CORRECT, UNANSWERED]]);

  expect((await getAnalytics(fixture)).standards[0].masteryPct).toBe(100);
});

it('counts an unanswered question of an ended summative session as 0', async () => {
  const fixture = await createClassOf(server);
  await runSession(fixture, [[CORRECT, CORRECT, CORRECT, UNANSWERED]], {
    kind: 'summative',
  });

  expect((await getAnalytics(fixture)).standards[0].masteryPct).toBe(75);
});

it('ignores an unanswered summative question while the session is live', async () => {
  const fixture = await createClassOf(server);
  const session = await answerSession(fixture, [[CORRECT, UNANSWERED]], {
    kind: 'summative',
  });
  await closeAllQuestions(fixture.teacher, session);

  expect((await getAnalytics(fixture)).standards[0].questionCount).toBe(1);
});

it('ignores a summative session in which the student has no responses', async () => {
  const fixture = await createClassOf(server);
  await runSession(fixture, [[UNANSWERED]], { kind: 'summative' });

  expect((await getProgress(fixture.student)).standards).toEqual([]);
});

it('ignores a question that is still open', async () => {
  const fixture = await createClassOf(server);
  await answerSession(fixture, [[CORRECT]]);

  expect((await getAnalytics(fixture)).standards).toEqual([]);
});

it('follows a score override', async () => {
  const fixture = await createClassOf(server);
  const session = await runSession(fixture, [[CORRECT, CORRECT, WRONG]]);
  await overrideScore(fixture.teacher, session.questions[2], WRONG, true);

  expect((await getAnalytics(fixture)).standards[0].masteryPct).toBe(100);
});

describe('a question with two tags', () => {
  async function runTaggedSession() {
    const fixture = await createClassOf(server);
    const standardIds = [
      fixture.target.id,
      (await createTarget(fixture.teacher)).id,
    ];
    await runSession(fixture, [[CORRECT]], {
      questions: [{ points: 4, standardIds }],
    });
    return getAnalytics(fixture);
  }

  it('counts in full toward each', async () => {
    const { standards } = await runTaggedSession();

    expect(standards.map(mastery => mastery.earnedPoints)).toEqual([4, 4]);
  });

  it('counts once toward overall mastery', async () => {
    const { students } = await runTaggedSession();

    expect(students[0]).toMatchObject({ questionCount: 1, earnedPoints: 4 });
  });
});

describe('standard detail', () => {
  it('takes recent mastery from the latest 5 questions', async () => {
    const fixture = await createClassOf(server);
    await runSession(fixture, [[WRONG, WRONG, WRONG, WRONG]]);
    await runSession(fixture, [[CORRECT, CORRECT, CORRECT, CORRECT]]);

    const detail = await getStandardAnalytics(fixture, fixture.target);

    expect(detail).toMatchObject({
      mastery: { questionCount: 8, masteryPct: 50 },
      recentMastery: { questionCount: 5, masteryPct: 80 },
    });
  });

  it("lists only the standard's questions, latest first", async () => {
    const fixture = await createClassOf(server);
    const otherTarget = await createTarget(fixture.teacher);
    await runSession(fixture, [[CORRECT, CORRECT, WRONG]], {
      questions: [
        { prompt: 'First' },
        { standardIds: [otherTarget.id] },
        { prompt: 'Last' },
      ],
    });

    const { questions } = await getStandardAnalytics(fixture, fixture.target);

    expect(questions).toMatchObject([
      { prompt: 'Last', scorePct: 0 },
      { prompt: 'First', scorePct: 100 },
    ]);
  });

  it('keeps the results of a deleted target', async () => {
    const fixture = await createClassOf(server);
    await runSession(fixture, [[CORRECT]]);
    await fixture.teacher.delete(`/standards/${fixture.target.id}`).expect(204);

    const { mastery } = await getStandardAnalytics(fixture, fixture.target);

    expect(mastery).toMatchObject({ code: 'LT-1', questionCount: 1 });
  });

  it("returns 404 for another teacher's target", async () => {
    const { teacher, schoolClass } = await createClassOf(server, []);
    const { id } = await createTarget(await registerTeacher(server));

    const response = await teacher.get(
      `/classes/${schoolClass.id}/standards/${id}/analytics`,
    );

    expect(response.status).toBe(404);
  });
});
