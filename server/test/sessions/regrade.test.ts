import { describe, expect, it } from 'vitest';
import { createAssessment } from '../support/assessments.ts';
import { registerTeacher } from '../support/clients.ts';
import {
  connectToSession,
  createOpenQuestionRun,
  endSession,
  getStudentSnapshot,
  getTeacherSnapshot,
  getTile,
  overrideScore,
  repeatQuestion,
  submitResponse,
  textQuestion,
} from '../support/sessions.ts';
import { waitForEvent } from '../support/sockets.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

const patchQuestion = (teacher, { id }, changes) =>
  teacher.patch(`/session-questions/${id}`, changes);

const saveAcceptedAnswer = (teacher, { id }, answer) =>
  teacher.post(`/session-questions/${id}/accepted-answers`, { answer });

async function createAnsweredQuestion(answer, options = {}) {
  const fixture = await createOpenQuestionRun(server, options);
  const { teacher, student, session, questionRun } = fixture;
  await submitResponse(student, questionRun, answer).expect(200);
  const getTileState = async () =>
    (await getTile(teacher, session, student)).state;
  return { ...fixture, getTileState };
}

describe('a score override', () => {
  const options = { questions: [textQuestion] };

  it('applies to every spelling of the answer', async () => {
    const { teacher, question, getTileState } = await createAnsweredQuestion(
      'A  Unit rate',
      options,
    );

    await overrideScore(teacher, question, 'a unit rate', true).expect(200);

    expect(await getTileState()).toBe('correct');
  });

  it('applies to a later answer', async () => {
    const { teacher, student, question, questionRun, getTileState } =
      await createAnsweredQuestion('ratio', options);
    await overrideScore(teacher, question, 'a unit rate', true).expect(200);

    await submitResponse(student, questionRun, 'A unit rate').expect(200);

    expect(await getTileState()).toBe('correct');
  });

  it('can be undone', async () => {
    const { teacher, question, getTileState } = await createAnsweredQuestion(
      'unit rate',
      options,
    );
    await overrideScore(teacher, question, 'unit rate', false).expect(200);

    await overrideScore(teacher, question, 'unit rate', null).expect(200);

    expect(await getTileState()).toBe('correct');
  });

  it('works after the session ends', async () => {
    const { teacher, student, session, question } =
      await createAnsweredQuestion('rate', {
        questions: [{ ...textQuestion, points: 4 }],
      });
    await endSession(teacher, session);

    await overrideScore(teacher, question, 'rate', true).expect(200);

    const { questions } = await getStudentSnapshot(student, session);
    expect(questions[0].feedback).toMatchObject({ isCorrect: true, score: 4 });
  });

  it('notifies the teacher', async () => {
    const { teacher, session, question } = await createAnsweredQuestion('20');
    const event = waitForEvent(
      await connectToSession(teacher, session),
      'sessionUpdated',
    );

    await overrideScore(teacher, question, '20', true).expect(200);

    expect(await event).toMatchObject({ sessionId: session.id });
  });

  it('is refused for a poll', async () => {
    const { teacher, question } = await createAnsweredQuestion('20', {
      format: 'poll',
    });

    const response = await overrideScore(teacher, question, '20', true);

    expect(response.body.code).toBe('questionUnscored');
  });

  it('is refused for an answer that is not a choice', async () => {
    const { teacher, question } = await createAnsweredQuestion('20');

    await overrideScore(teacher, question, '99', true).expect(400);
  });
});

describe('changing the key', () => {
  it.each([
    ['20', 'correct'],
    ['25', 'wrong'],
  ])('from 25 to 20 makes the answer %s %s', async (answer, expected) => {
    const { teacher, question, getTileState } =
      await createAnsweredQuestion(answer);

    await patchQuestion(teacher, question, { correct: '20' }).expect(200);

    expect(await getTileState()).toBe(expected);
  });

  it('is undone by null', async () => {
    const { teacher, question, getTileState } =
      await createAnsweredQuestion('25');
    await patchQuestion(teacher, question, { correct: '20' }).expect(200);

    await patchQuestion(teacher, question, { correct: null }).expect(200);

    expect(await getTileState()).toBe('correct');
  });

  it('replaces an override that marked the new key wrong', async () => {
    const { teacher, question, getTileState } =
      await createAnsweredQuestion('20');
    await overrideScore(teacher, question, '20', false).expect(200);

    await patchQuestion(teacher, question, { correct: '20' }).expect(200);

    expect(await getTileState()).toBe('correct');
  });

  it('rescores the earlier runs of a repeated question', async () => {
    const { teacher, session, question, questionRun } =
      await createAnsweredQuestion('20');
    await repeatQuestion(teacher, questionRun);

    await patchQuestion(teacher, question, { correct: '20' }).expect(200);

    const { questionRuns } = await getTeacherSnapshot(teacher, session);
    expect(questionRuns[0].responseCounts.correctCount).toBe(1);
  });
});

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
});
