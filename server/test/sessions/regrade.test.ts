import { describe, expect, it } from 'vitest';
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
