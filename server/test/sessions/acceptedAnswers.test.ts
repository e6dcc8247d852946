import { describe, expect, it } from 'vitest';
import { createAssessment } from '../support/assessments.ts';
import { registerTeacher } from '../support/clients.ts';
import { buildRowLock, runInterleaved } from '../support/locks.ts';
import {
  createOpenQuestionRun,
  endSession,
  textQuestion,
} from '../support/sessions.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

const saveAcceptedAnswer = (teacher, { id }, answer) =>
  teacher.post(`/session-questions/${id}/accepted-answers`, { answer });

describe('saving an accepted answer', () => {
  const options = { questions: [textQuestion] };

  it('adds it to the assessment once', async () => {
    const { teacher, assessment, question } = await createOpenQuestionRun(
      server,
      options,
    );

    await saveAcceptedAnswer(teacher, question, 'a unit rate').expect(204);
    await saveAcceptedAnswer(teacher, question, 'A unit  rate').expect(204);

    const { body } = await teacher.get(`/assessments/${assessment.id}`);
    expect(body.questions[0].acceptedAnswers).toEqual(['a unit rate']);
  });

  it('makes a save of the older version conflict', async () => {
    const { teacher, assessment, question } = await createOpenQuestionRun(
      server,
      options,
    );

    await saveAcceptedAnswer(teacher, question, 'a unit rate').expect(204);

    await teacher.put(`/assessments/${assessment.id}`, assessment).expect(409);
  });

  it('is refused when the question has left the assessment', async () => {
    const { teacher, assessment, question } = await createOpenQuestionRun(
      server,
      options,
    );
    await teacher
      .put(`/assessments/${assessment.id}`, { ...assessment, questions: [] })
      .expect(200);
    await createAssessment(await registerTeacher(server), {
      questions: [{ ...textQuestion, id: assessment.questions[0].id }],
    });

    const response = await saveAcceptedAnswer(teacher, question, 'rate');

    expect(response.body.code).toBe('sourceQuestionMissing');
  });

  it('is refused past 10 accepted answers', async () => {
    const { teacher, question } = await createOpenQuestionRun(server, {
      questions: [{ ...textQuestion, acceptedAnswers: [...'abcdefghij'] }],
    });

    const response = await saveAcceptedAnswer(teacher, question, 'rate');

    expect(response.body.code).toBe('acceptedAnswersFull');
  });

  it('does not deadlock with the deletion of the assessment', async () => {
    const { teacher, assessment, session, question } =
      await createOpenQuestionRun(server, options);
    await endSession(teacher, session);

    const responses = await runInterleaved(
      server.databaseUrl,
      buildRowLock('assessments', assessment),
      () => teacher.delete(`/assessments/${assessment.id}`),
      () => saveAcceptedAnswer(teacher, question, 'a unit rate'),
    );

    expect(responses.map(({ status }) => status)).toEqual([204, 409]);
  });
});
