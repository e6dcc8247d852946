import { describe, expect, it } from 'vitest';
import { createAssessment, createTarget } from '../support/assessments.ts';
import { registerTeacher, type TestUser } from '../support/clients.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
const owner = await registerTeacher(server);
const copier = await registerTeacher(server);

async function copyAssessment(teacher: TestUser, { id }, request?: object) {
  const { body } = await teacher
    .post(`/assessments/${id}/copy`, request)
    .expect(201);
  return body;
}

function shareWithTargets(...targets) {
  return createAssessment(owner, {
    shareScope: 'public',
    questions: [{ standardIds: targets.map(target => target.id) }],
  });
}

describe('POST /assessments/:id/copy', () => {
  it('creates a private copy that names its source', async () => {
    const original = await createAssessment(owner, { shareScope: 'public' });

    expect(await copyAssessment(copier, original)).toMatchObject({
      ownerId: copier.id,
      shareScope: 'private',
      sourceAssessmentId: original.id,
    });
  });

  it("copies every field of a question's content", async () => {
    const questions = [
      {
        type: 'numeric',
        correct: '45.8',
        tolerance: 0.2,
        explanation: 'Round.',
        points: 4,
      },
      { type: 'numeric', correct: '3/4', requiresExactForm: true },
      { type: 'text', correct: 'ratio', acceptedAnswers: ['a ratio'] },
    ];
    const original = await createAssessment(owner, { questions });

    expect(await copyAssessment(owner, original)).toMatchObject({ questions });
  });

  it('takes the title of a duplicate', async () => {
    const copy = await copyAssessment(owner, await createAssessment(owner), {
      title: 'Second',
    });

    expect(copy.title).toBe('Second');
  });

  it('is unchanged by the deletion of the original', async () => {
    const original = await shareWithTargets(await createTarget(owner));
    const copy = await copyAssessment(copier, original);

    await owner.delete(`/assessments/${original.id}`).expect(204);

    expect((await copier.get(`/assessments/${copy.id}`)).body).toEqual(copy);
  });

  it("makes the original's targets the copier's own", async () => {
    const target = await createTarget(owner);

    const copy = await copyAssessment(copier, await shareWithTargets(target));

    expect(copy.standards).toMatchObject([
      { code: target.code, ownerId: copier.id },
    ]);
  });

  it("reuses the copier's target with the same code", async () => {
    const ownTarget = await createTarget(copier, { code: 'lt-1' });
    const original = await shareWithTargets(
      await createTarget(owner, { code: 'LT-1' }),
    );

    expect((await copyAssessment(copier, original)).standards).toEqual([
      ownTarget,
    ]);
  });

  it('does not restore a deleted target in a duplicate', async () => {
    const target = await createTarget(owner);
    const original = await shareWithTargets(target);
    await owner.delete(`/standards/${target.id}`);

    expect((await copyAssessment(owner, original)).standards).toEqual([target]);
  });

  it("refuses another teacher's private assessment", async () => {
    const { id } = await createAssessment(owner);

    expect((await copier.post(`/assessments/${id}/copy`)).status).toBe(404);
  });
});
