import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { sessions, storedTotals } from '../../src/db/schema/index.ts';
import { limits } from '../../src/limits.ts';
import { storePendingTotals } from '../../src/modules/analytics/storedTotals.ts';
import { joinClass, removeStudent } from '../support/classes.ts';
import {
  answerSession,
  CORRECT,
  createClassOf,
  getAnalytics,
  runSession,
  UNANSWERED,
  WRONG,
} from '../support/history.ts';
import { holdLocks, runInterleaved } from '../support/locks.ts';
import { overrideScore } from '../support/sessions.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

async function hasStoredTotals({ id }) {
  const [session] = await server.db
    .select()
    .from(sessions)
    .where(eq(sessions.id, id));
  return session.hasStoredTotals;
}

async function getClassMastery(fixture) {
  return (await getAnalytics(fixture)).standards[0];
}

async function runStoredSession(fixture, answers) {
  const session = await runSession(fixture, answers);
  await storePendingTotals(server.db);
  return session;
}

it('reads an ended session from its stored totals', async () => {
  const fixture = await createClassOf(server);
  const session = await runStoredSession(fixture, [[WRONG]]);

  await server.db
    .update(storedTotals)
    .set({ earned: 1 })
    .where(eq(storedTotals.sessionId, session.id));

  expect(await getClassMastery(fixture)).toMatchObject({ earnedPoints: 1 });
});

it('stores no totals for a live session', async () => {
  const session = await answerSession(await createClassOf(server), [[CORRECT]]);

  await storePendingTotals(server.db);

  expect(await hasStoredTotals(session)).toBe(false);
});

it('shows a regrade before the totals are stored again', async () => {
  const fixture = await createClassOf(server);
  const { questions } = await runStoredSession(fixture, [[WRONG]]);

  await overrideScore(fixture.teacher, questions[0], WRONG, true).expect(200);

  expect(await getClassMastery(fixture)).toMatchObject({ earnedPoints: 1 });
});

it('keeps a regrade that arrives while the totals are being stored', async () => {
  const fixture = await createClassOf(server);
  const { questions } = await runSession(fixture, [[WRONG]]);

  await runInterleaved(
    server.databaseUrl,
    'lock table stored_totals in share mode',
    () => storePendingTotals(server.db),
    () => overrideScore(fixture.teacher, questions[0], WRONG, true).expect(200),
  );

  expect(await getClassMastery(fixture)).toMatchObject({ earnedPoints: 1 });
});

it("stores the classmates' totals while a participant's account is being deleted", async () => {
  const fixture = await createClassOf(server, ['Ava Chen', 'Ben Okafor']);
  const session = await runSession(fixture, [[CORRECT], [CORRECT]]);

  await runInterleaved(
    server.databaseUrl,
    `delete from users where id = '${fixture.student.id}'`,
    () => storePendingTotals(server.db),
  );

  expect(await hasStoredTotals(session)).toBe(true);
  expect(await getClassMastery(fixture)).toMatchObject({ possiblePoints: 1 });
});

it('skips a session that another process has locked', async () => {
  const session = await runSession(await createClassOf(server), [[CORRECT]]);
  await holdLocks(
    server.databaseUrl,
    `select from sessions where id = '${session.id}' for no key update`,
  );

  await storePendingTotals(server.db);

  expect(await hasStoredTotals(session)).toBe(false);
});

it('counts totals that were stored while the student was removed, once they rejoin', async () => {
  const fixture = await createClassOf(server);
  const { teacher, schoolClass, student } = fixture;
  await runSession(fixture, [[CORRECT]]);
  await removeStudent(teacher, schoolClass, student).expect(204);
  await storePendingTotals(server.db);

  await joinClass(student, schoolClass);

  expect(await getClassMastery(fixture)).toMatchObject({ earnedPoints: 1 });
});

it('counts the first and the last question of the longest assessment', async () => {
  const fixture = await createClassOf(server);
  const skipped = Array(limits.maxQuestionsPerAssessment - 2).fill(UNANSWERED);

  await runStoredSession(fixture, [[CORRECT, ...skipped, CORRECT]]);

  expect(await getClassMastery(fixture)).toMatchObject({ questionCount: 2 });
});
