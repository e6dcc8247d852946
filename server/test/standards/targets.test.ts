import { describe, expect, it } from 'vitest';
import {
  createAssessment,
  createTarget,
  findStandard,
  postAssessment,
} from '../support/assessments.ts';
import { registerStudent, registerTeacher } from '../support/clients.ts';
import { createClass, joinClass } from '../support/classes.ts';
import {
  launchQuestion,
  startSession,
  submitResponse,
} from '../support/sessions.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
const teacher = await registerTeacher(server);
const otherTeacher = await registerTeacher(server);

async function createUsedTarget() {
  const target = await createTarget(teacher);
  const assessment = await createAssessment(teacher, {
    questions: [{ standardIds: [target.id] }],
  });
  return { target, assessment };
}

describe('custom targets', () => {
  it('finds a target by its code without separators', async () => {
    const target = await createTarget(teacher, { code: 'LT 4.2' });

    expect(await findStandard(teacher, 'lt4.2')).toMatchObject(target);
  });

  it('refuses a code that the teacher already uses, in any case', async () => {
    await createTarget(teacher, { code: 'Lab' });

    const response = await teacher.post('/standards', {
      code: ' LAB ',
      description: 'Again',
    });

    expect(response.body).toMatchObject({
      code: 'targetCodeTaken',
      fields: { code: { code: 'duplicate' } },
    });
  });

  it('allows the code of a deleted target', async () => {
    const { id, code, description } = await createTarget(teacher);
    await teacher.delete(`/standards/${id}`);

    expect(
      (await teacher.post('/standards', { code, description })).status,
    ).toBe(201);
  });

  it('applies a rename to the assessments that use the target', async () => {
    const { target, assessment } = await createUsedTarget();
    const renamed = { code: 'Renamed', description: 'New description' };

    await teacher.put(`/standards/${target.id}`, renamed).expect(200);

    const { body } = await teacher.get(`/assessments/${assessment.id}`);
    expect(body.standards).toMatchObject([renamed]);
  });

  it('removes a deleted target from search', async () => {
    const { target } = await createUsedTarget();

    await teacher.delete(`/standards/${target.id}`).expect(204);

    expect(await findStandard(teacher, target.code)).toBeUndefined();
  });

  it('keeps a deleted target on a question across a save', async () => {
    const { target, assessment } = await createUsedTarget();
    await teacher.delete(`/standards/${target.id}`);

    const { body } = await teacher.put(
      `/assessments/${assessment.id}`,
      assessment,
    );

    expect(body.standards).toEqual([target]);
  });
});

describe('access to targets', () => {
  it("hides a target from other teachers' search", async () => {
    const { code } = await createTarget(teacher);

    expect(await findStandard(otherTeacher, code)).toBeUndefined();
  });

  it('hides a target from a student who was not assessed on it', async () => {
    const { code } = await createTarget(teacher);

    expect(
      await findStandard(await registerStudent(server), code),
    ).toBeUndefined();
  });

  it('offers a target to a student who answered a question with it', async () => {
    const { target, assessment } = await createUsedTarget();
    const schoolClass = await createClass(teacher);
    const student = await registerStudent(server);
    await joinClass(student, schoolClass);
    const session = await startSession(teacher, schoolClass, {
      assessmentId: assessment.id,
    });

    await submitResponse(student, await launchQuestion(teacher, session), '25');

    expect(await findStandard(student, target.code)).toMatchObject(target);
  });

  it("refuses another teacher's target as a tag", async () => {
    const { id } = await createTarget(teacher);

    const { body } = await postAssessment(otherTeacher, {
      questions: [{ standardIds: [id] }],
    });

    expect(body.fields).toEqual({
      'questions.0.standardIds': { code: 'invalid' },
    });
  });

  it.each(['put', 'delete'] as const)(
    "refuses %s of another teacher's target",
    async method => {
      const target = await createTarget(teacher);

      expect(
        (await otherTeacher[method](`/standards/${target.id}`, target)).status,
      ).toBe(404);
    },
  );

  it.each(['put', 'delete'] as const)(
    'refuses %s of a catalog standard',
    async method => {
      const standard = await findStandard(teacher, 'MP1');

      expect(
        (await teacher[method](`/standards/${standard.id}`, standard)).status,
      ).toBe(404);
    },
  );
});
