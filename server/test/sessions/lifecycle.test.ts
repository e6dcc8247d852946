import { describe, expect, it } from 'vitest';
import { createAssessment, findStandard } from '../support/assessments.ts';
import { createClassWithStudent } from '../support/classes.ts';
import { registerTeacher } from '../support/clients.ts';
import {
  connectToSession,
  createDraft,
  createLiveSession,
  createOpenQuestionRun,
  endSession,
  getTeacherSnapshot,
  startSession,
  submitResponse,
} from '../support/sessions.ts';
import { connectSocket, waitForEvent } from '../support/sockets.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

describe('starting a session', () => {
  it('copies the questions in order', async () => {
    const questions = [{ prompt: 'First' }, { prompt: 'Second' }];

    const { session } = await createLiveSession(server, { questions });

    expect(session.questions).toMatchObject(questions);
  });

  it('opens no question', async () => {
    const { teacher, session } = await createLiveSession(server);

    expect((await getTeacherSnapshot(teacher, session)).questionRuns).toEqual(
      [],
    );
  });

  it('is unaffected by a later edit of the assessment', async () => {
    const { teacher, assessment, session } = await createLiveSession(server);
    const { id: standardId } = await findStandard(teacher, '6.NS.A.1');
    const edit = { prompt: 'Edited', correct: '20', standardIds: [standardId] };

    await teacher
      .put(`/assessments/${assessment.id}`, {
        ...assessment,
        title: 'Edited',
        questions: [{ ...assessment.questions[0], ...edit }],
      })
      .expect(200);

    const snapshot = await getTeacherSnapshot(teacher, session);
    expect(snapshot.session.title).toBe(session.title);
    expect(snapshot.questions).toEqual(session.questions);
  });

  it('keeps its questions after the assessment is deleted', async () => {
    const { teacher, assessment, session } = await createLiveSession(server);
    await endSession(teacher, session);

    await teacher.delete(`/assessments/${assessment.id}`).expect(204);

    expect((await getTeacherSnapshot(teacher, session)).questions).toEqual(
      session.questions,
    );
  });

  it('refuses an assessment without questions', async () => {
    const { teacher, schoolClass } = await createClassWithStudent(server);
    const { id: assessmentId } = await createAssessment(teacher, {
      questions: [],
    });
    const draft = await createDraft(teacher, schoolClass, { assessmentId });

    const response = await teacher.post(`/sessions/${draft.id}/start`);

    expect(response.body.code).toBe('assessmentEmpty');
  });

  it('refuses a draft whose assessment was deleted', async () => {
    const { teacher, schoolClass } = await createClassWithStudent(server);
    const { id: assessmentId } = await createAssessment(teacher);
    const draft = await createDraft(teacher, schoolClass, { assessmentId });
    await teacher.delete(`/assessments/${assessmentId}`).expect(204);

    await teacher.post(`/sessions/${draft.id}/start`).expect(404);
  });

  it("refuses another teacher's assessment", async () => {
    const { teacher, schoolClass } = await createClassWithStudent(server);
    const assessment = await createAssessment(await registerTeacher(server), {
      shareScope: 'public',
    });

    const response = await teacher.post('/sessions', {
      classId: schoolClass.id,
      assessmentId: assessment.id,
      launchMode: 'sequential',
      showFeedback: true,
    });

    expect(response.status).toBe(404);
  });

  it('refuses an archived class', async () => {
    const { teacher, schoolClass } = await createClassWithStudent(server);
    const draft = await createDraft(teacher, schoolClass);
    await teacher.post(`/classes/${schoolClass.id}/archive`).expect(200);

    const response = await teacher.post(`/sessions/${draft.id}/start`);

    expect(response.body.code).toBe('classArchived');
  });

  it('lets one of two simultaneous starts in a class succeed', async () => {
    const { teacher, schoolClass } = await createClassWithStudent(server);
    const drafts = [
      await createDraft(teacher, schoolClass),
      await createDraft(teacher, schoolClass),
    ];

    const results = await Promise.all(
      drafts.map(({ id }) => teacher.post(`/sessions/${id}/start`)),
    );

    expect(results.map(({ body }) => body.code ?? body.state).sort()).toEqual([
      'live',
      'liveSessionExists',
    ]);
  });

  it('changes nothing when repeated', async () => {
    const { teacher, session } = await createLiveSession(server);

    const response = await teacher.post(`/sessions/${session.id}/start`);

    expect(response.body).toEqual(session);
  });

  it('notifies an enrolled student', async () => {
    const { teacher, schoolClass, student } =
      await createClassWithStudent(server);
    const event = waitForEvent(await connectSocket(student), 'sessionStarted');

    const session = await startSession(teacher, schoolClass);

    expect(await event).toEqual({
      sessionId: session.id,
      classId: schoolClass.id,
    });
  });
});

describe('ending a session', () => {
  it('closes the open question', async () => {
    const { teacher, session } = await createOpenQuestionRun(server);

    await endSession(teacher, session);

    const { questionRuns } = await getTeacherSnapshot(teacher, session);
    expect(questionRuns).toMatchObject([{ state: 'closed' }]);
  });

  it('changes nothing when repeated', async () => {
    const { teacher, session } = await createOpenQuestionRun(server);
    const endedSession = await endSession(teacher, session);

    expect(await endSession(teacher, session)).toEqual(endedSession);
  });

  it('notifies a student in the session room', async () => {
    const { teacher, student, session } = await createLiveSession(server);
    const event = waitForEvent(
      await connectToSession(student, session),
      'sessionEnded',
    );

    await endSession(teacher, session);

    expect(await event).toMatchObject({ sessionId: session.id });
  });

  it('prevents a restart', async () => {
    const { teacher, session } = await createLiveSession(server);
    await endSession(teacher, session);

    await teacher.post(`/sessions/${session.id}/start`).expect(409);
  });
});

describe('deleting a session', () => {
  it("removes an ended session from the student's history", async () => {
    const { teacher, student, session, questionRun } =
      await createOpenQuestionRun(server);
    await submitResponse(student, questionRun, '25').expect(200);
    await endSession(teacher, session);

    await teacher.delete(`/sessions/${session.id}`).expect(204);

    await student.get(`/sessions/${session.id}/student-snapshot`).expect(404);
  });

  it('refuses a live session', async () => {
    const { teacher, session } = await createLiveSession(server);

    const response = await teacher.delete(`/sessions/${session.id}`);

    expect(response.body.code).toBe('sessionStillLive');
  });
});
