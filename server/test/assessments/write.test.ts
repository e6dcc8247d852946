import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { listQuestions } from '../../src/modules/assessments/questions.ts';
import {
  createAssessment,
  findStandard,
  postAssessment,
} from '../support/assessments.ts';
import { registerStudent, registerTeacher } from '../support/clients.ts';
import { createLiveSession, endSession } from '../support/sessions.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
const teacher = await registerTeacher(server);

function saveAssessment(assessment: { id: string }, changes = {}) {
  return teacher.put(`/assessments/${assessment.id}`, {
    ...assessment,
    ...changes,
  });
}

describe('POST /assessments', () => {
  it('stores all four question types in order', async () => {
    const questions = [
      { type: 'mc', choices: ['2:3', '3:2'], correct: '2:3' },
      { type: 'tf', correct: 'false', explanation: 'Order matters.' },
      { type: 'numeric', correct: '0', tolerance: 0.2, points: 3 },
      { type: 'text', correct: 'unit rate', acceptedAnswers: ['a unit rate'] },
    ];
    const { id } = await createAssessment(teacher, { questions });

    const { body } = await teacher.get(`/assessments/${id}`);

    expect(body.questions).toMatchObject(questions);
  });

  it('is private by default', async () => {
    const assessment = await createAssessment(teacher);

    expect(assessment).toMatchObject({
      shareScope: 'private',
      shareOrgId: null,
    });
  });

  it("keeps each question's tags in the given order, once each", async () => {
    const first = await findStandard(teacher, 'RL.5.2');
    const second = await findStandard(teacher, 'MP1');

    const { questions } = await createAssessment(teacher, {
      questions: [
        { standardIds: [first.id, second.id, first.id] },
        { standardIds: [second.id] },
      ],
    });

    expect(questions).toMatchObject([
      { standardIds: [first.id, second.id] },
      { standardIds: [second.id] },
    ]);
  });

  it('stores a very small tolerance without an exponent', async () => {
    const { id } = await createAssessment(teacher, {
      questions: [{ type: 'numeric', tolerance: 1e-7 }],
    });

    const [question] = await listQuestions(server.db, id);

    expect(question?.tolerance).toBe('0.0000001');
  });

  it("drops the fields that do not apply to a question's type", async () => {
    const { questions } = await createAssessment(teacher, {
      questions: [
        { type: 'tf', correct: 'true', tolerance: 1, acceptedAnswers: ['yes'] },
      ],
    });

    expect(questions[0]).toMatchObject({
      choices: [],
      tolerance: null,
      acceptedAnswers: [],
    });
  });

  it('refuses a repeated request with the same id', async () => {
    const id = randomUUID();
    await createAssessment(teacher, { id });

    const response = await postAssessment(teacher, { id });

    expect(response.status).toBe(409);
    expect(response.body.code).toBe('assessmentConflict');
  });

  it("replaces a question id that another assessment's question has", async () => {
    const { questions } = await createAssessment(teacher);

    const second = await createAssessment(teacher, { questions });

    expect(second.questions[0].id).not.toBe(questions[0].id);
  });
});

describe('PUT /assessments/:id', () => {
  it('keeps question ids across a reorder', async () => {
    const assessment = await createAssessment(teacher, { questions: [{}, {}] });
    const [first, second] = assessment.questions;

    const { body } = await saveAssessment(assessment, {
      questions: [second, first],
    });

    expect(body.questions).toMatchObject([
      { id: second.id, position: 0 },
      { id: first.id, position: 1 },
    ]);
  });

  it('keeps correct answers when the format becomes poll', async () => {
    const assessment = await createAssessment(teacher);

    const { body } = await saveAssessment(assessment, { format: 'poll' });

    expect(body.questions[0].correct).toBe('25');
  });

  it('refuses to overwrite a newer version', async () => {
    const assessment = await createAssessment(teacher);
    await saveAssessment(assessment, { title: 'Newer' }).expect(200);

    const response = await saveAssessment(assessment, { title: 'Stale' });

    expect(response.body.code).toBe('assessmentConflict');
    const { body } = await teacher.get(`/assessments/${assessment.id}`);
    expect(body.title).toBe('Newer');
  });

  it('accepts exactly one of several simultaneous saves', async () => {
    const assessment = await createAssessment(teacher);

    const responses = await Promise.all(
      ['A', 'B', 'C'].map(title => saveAssessment(assessment, { title })),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([
      200, 409, 409,
    ]);
  });

  it('increases updatedAt when the clock goes back', async () => {
    const assessment = await createAssessment(teacher);
    server.clock.advance(-60_000);

    const { body } = await saveAssessment(assessment);

    expect(Date.parse(body.updatedAt)).toBeGreaterThan(
      Date.parse(assessment.updatedAt),
    );
  });

  it('changes nothing when the request is refused', async () => {
    const assessment = await createAssessment(teacher);
    const questions = [
      { ...assessment.questions[0], standardIds: [randomUUID()] },
    ];

    await saveAssessment(assessment, { title: 'Changed', questions }).expect(
      400,
    );

    await teacher.get(`/assessments/${assessment.id}`).expect(200, assessment);
  });
});

describe('DELETE /assessments/:id', () => {
  it('removes the assessment', async () => {
    const { id } = await createAssessment(teacher);

    await teacher.delete(`/assessments/${id}`).expect(204);

    expect((await teacher.get(`/assessments/${id}`)).status).toBe(404);
  });

  it('is refused while a session is live', async () => {
    const live = await createLiveSession(server);

    const { body } = await live.teacher.delete(
      `/assessments/${live.assessment.id}`,
    );

    expect(body.code).toBe('assessmentLive');
  });

  it('succeeds once the session has ended', async () => {
    const live = await createLiveSession(server);
    await endSession(live.teacher, live.session);

    const response = await live.teacher.delete(
      `/assessments/${live.assessment.id}`,
    );

    expect(response.status).toBe(204);
  });
});

describe('access', () => {
  it.each(['put', 'delete'] as const)(
    'refuses %s of a public assessment by another teacher',
    async method => {
      const owner = await registerTeacher(server);
      const assessment = await createAssessment(owner, {
        shareScope: 'public',
      });

      const response = await teacher[method](
        `/assessments/${assessment.id}`,
        assessment,
      );

      expect(response.status).toBe(404);
    },
  );

  it('hides a private assessment from another teacher', async () => {
    const { id } = await createAssessment(await registerTeacher(server));

    expect((await teacher.get(`/assessments/${id}`)).status).toBe(404);
  });

  it('hides a public assessment from a student', async () => {
    const { id } = await createAssessment(teacher, { shareScope: 'public' });
    const student = await registerStudent(server);

    expect((await student.get(`/assessments/${id}`)).status).toBe(403);
  });
});
