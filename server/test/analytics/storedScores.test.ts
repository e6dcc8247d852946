import { expect, it } from 'vitest';
import { joinClass, removeStudent } from '../support/classes.ts';
import {
  answerSession,
  CORRECT,
  createClassOf,
  runSession,
  WRONG,
} from '../support/history.ts';
import { endSession, overrideScore } from '../support/sessions.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

async function getClassAverage({ student }) {
  return (await student.get('/classes')).body.items[0].averagePct;
}

it('updates the class average after a regrade of an ended session', async () => {
  const fixture = await createClassOf(server);
  const { questions } = await runSession(fixture, [[CORRECT, WRONG]]);

  await overrideScore(fixture.teacher, questions[1], WRONG, true).expect(200);

  expect(await getClassAverage(fixture)).toBe(100);
});

it('has no class average once the only question is excluded', async () => {
  const fixture = await createClassOf(server);
  const { questions } = await runSession(fixture, [[WRONG]]);

  await fixture.teacher
    .patch(`/session-questions/${questions[0].id}`, { isExcluded: true })
    .expect(200);

  expect(await getClassAverage(fixture)).toBeNull();
});

it('leaves a deleted session out of the class average', async () => {
  const fixture = await createClassOf(server);
  await runSession(fixture, [[CORRECT]]);
  const { id } = await runSession(fixture, [[WRONG]]);

  await fixture.teacher.delete(`/sessions/${id}`).expect(204);

  expect(await getClassAverage(fixture)).toBe(100);
});

it('counts a session that ended while the student was removed, once they rejoin', async () => {
  const fixture = await createClassOf(server);
  const { teacher, schoolClass, student } = fixture;
  const session = await answerSession(fixture, [[CORRECT, WRONG]]);
  await removeStudent(teacher, schoolClass, student).expect(204);
  await endSession(teacher, session);

  await joinClass(student, schoolClass);

  expect(await getClassAverage(fixture)).toBe(50);
});
