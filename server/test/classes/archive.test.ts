import { describe, expect, it } from 'vitest';
import { createAssessment } from '../support/assessments.ts';
import { createClassWithStudent, joinClass } from '../support/classes.ts';
import { registerStudent } from '../support/clients.ts';
import { createDraft, createLiveSession } from '../support/sessions.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

function archiveClass(teacher, schoolClass) {
  return teacher.post(`/classes/${schoolClass.id}/archive`);
}

describe('POST /classes/:id/archive', () => {
  it('keeps the roster', async () => {
    const { teacher, schoolClass } = await createClassWithStudent(server);

    const { body } = await archiveClass(teacher, schoolClass);

    expect(body).toMatchObject({ archived: true, studentCount: 1 });
  });

  it('stops further joins', async () => {
    const { teacher, schoolClass } = await createClassWithStudent(server);
    await archiveClass(teacher, schoolClass);

    const response = await joinClass(
      await registerStudent(server),
      schoolClass,
    );

    expect(response.body.code).toBe('classArchived');
  });

  it('is refused during a live session', async () => {
    const { teacher, schoolClass } = await createLiveSession(server);

    const response = await archiveClass(teacher, schoolClass);

    expect(response.body.code).toBe('archiveBlockedBySession');
  });

  it('never succeeds together with a concurrent Start', async () => {
    const { teacher, schoolClass } = await createClassWithStudent(server);
    const { id: assessmentId } = await createAssessment(teacher);

    for (let round = 0; round < 10; round++) {
      const draft = await createDraft(teacher, schoolClass, { assessmentId });
      const responses = await Promise.all([
        teacher.post(`/sessions/${draft.id}/start`),
        archiveClass(teacher, schoolClass),
      ]);

      expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
      await teacher.post(`/sessions/${draft.id}/end`);
      await teacher.post(`/classes/${schoolClass.id}/restore`);
    }
  });
});

describe('POST /classes/:id/restore', () => {
  it('accepts joins with the same code again', async () => {
    const { teacher, schoolClass } = await createClassWithStudent(server);
    await archiveClass(teacher, schoolClass);

    await teacher.post(`/classes/${schoolClass.id}/restore`).expect(200);

    const response = await joinClass(
      await registerStudent(server),
      schoolClass,
    );
    expect(response.status).toBe(201);
  });
});
