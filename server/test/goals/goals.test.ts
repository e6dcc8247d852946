import { expect, it } from 'vitest';
import { limits } from '../../src/limits.ts';
import { findStandard } from '../support/assessments.ts';
import { registerStudent } from '../support/clients.ts';
import {
  answerSession,
  closeAllQuestions,
  CORRECT,
  createClassOf,
  runSession,
  WRONG,
} from '../support/history.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

function postGoal(student, { id }, overrides = {}) {
  return student.post('/goals', {
    standardId: id,
    targetPct: 75,
    dueDate: '2027-06-01',
    ...overrides,
  });
}

/** A student with `earnedPoints` of 100 on 3 questions. */
async function createStudentWithMastery(earnedPoints: number) {
  const fixture = await createClassOf(server);
  await runSession(fixture, [[CORRECT, CORRECT, WRONG]], {
    questions: [1, earnedPoints - 1, 100 - earnedPoints].map(points => ({
      points,
    })),
  });
  return fixture;
}

async function createStudentWithStandard() {
  const student = await registerStudent(server);
  return { student, standard: await findStandard(student, '6.RP.A.2') };
}

it('caps progress at 100 once the goal is met', async () => {
  const { student, target } = await createStudentWithMastery(80);

  const { body } = await postGoal(student, target).expect(201);

  expect(body).toMatchObject({ masteryPct: 80, progressPct: 100, isMet: true });
});

it('divides mastery by the target', async () => {
  const { student, target } = await createStudentWithMastery(60);

  const { body } = await postGoal(student, target);

  expect(body).toMatchObject({ progressPct: 80, isMet: false });
});

it('is met at exactly the target, where 57 / 100 * 100 would fall short', async () => {
  const { student, target } = await createStudentWithMastery(57);

  const { body } = await postGoal(student, target, { targetPct: 57 });

  expect(body.isMet).toBe(true);
});

it('has no progress without enough data', async () => {
  const fixture = await createClassOf(server);
  await runSession(fixture, [[CORRECT]]);

  const { body } = await postGoal(fixture.student, fixture.target);

  expect(body).toMatchObject({
    questionCount: 1,
    masteryPct: null,
    progressPct: null,
    isMet: false,
  });
});

it('ignores the withheld results of a live session', async () => {
  const fixture = await createClassOf(server);
  const session = await answerSession(fixture, [[CORRECT, CORRECT, CORRECT]], {
    showFeedback: false,
  });
  await closeAllQuestions(fixture.teacher, session);

  const { body } = await postGoal(fixture.student, fixture.target);

  expect(body).toMatchObject({ earnedPoints: 0, masteryPct: null });
});

it('lists goals by due date, exactly as it was sent', async () => {
  const { student, standard } = await createStudentWithStandard();
  await postGoal(student, standard, { dueDate: '2027-12-31' });
  await postGoal(student, standard, { dueDate: '2027-01-01' });

  const { body } = await student.get('/goals');

  expect(body.items.map(goal => goal.dueDate)).toEqual([
    '2027-01-01',
    '2027-12-31',
  ]);
});

it("lists none of another student's goals", async () => {
  const { student, standard } = await createStudentWithStandard();
  await postGoal(student, standard);

  const { body } = await (await registerStudent(server)).get('/goals');

  expect(body.items).toEqual([]);
});

it('recomputes progress after an edit', async () => {
  const { student, target } = await createStudentWithMastery(80);
  const { body: goal } = await postGoal(student, target);

  const { body } = await student.put(`/goals/${goal.id}`, {
    ...goal,
    targetPct: 100,
  });

  expect(body).toMatchObject({ progressPct: 80, isMet: false });
});

it('deletes a goal', async () => {
  const { student, standard } = await createStudentWithStandard();
  const { body: goal } = await postGoal(student, standard);

  await student.delete(`/goals/${goal.id}`).expect(204);

  expect((await student.get('/goals')).body.items).toEqual([]);
});

it("accepts a deleted target that is in the student's progress", async () => {
  const { teacher, student, target } = await createStudentWithMastery(80);
  await teacher.delete(`/standards/${target.id}`).expect(204);

  const response = await postGoal(student, target);

  expect(response.status).toBe(201);
});

it('refuses a target on which the student was never assessed', async () => {
  const { student, target } = await createClassOf(server);

  const { body } = await postGoal(student, target).expect(400);

  expect(body.fields).toEqual({ standardId: { code: 'invalid' } });
});

it.each([
  ['targetPct', 0],
  ['targetPct', 101],
  ['targetPct', 75.5],
  ['dueDate', '2027-02-30'],
  ['dueDate', '0000-01-01'],
  ['dueDate', '2027-06-01T00:00:00Z'],
  ['standardId', '6.RP.A.2'],
])('refuses %s = %s', async (field, value) => {
  const { student, standard } = await createStudentWithStandard();

  const { body } = await postGoal(student, standard, { [field]: value }).expect(
    400,
  );

  expect(Object.keys(body.fields)).toEqual([field]);
});

it('stores no more than the maximum when requests are concurrent', async () => {
  const { student, standard } = await createStudentWithStandard();

  const responses = await Promise.all(
    Array.from({ length: limits.maxGoalsPerStudent + 2 }, () =>
      postGoal(student, standard),
    ),
  );

  const refusals = responses.filter(({ status }) => status !== 201);
  expect(refusals.map(({ body }) => body.code)).toEqual([
    'tooManyGoals',
    'tooManyGoals',
  ]);
});
