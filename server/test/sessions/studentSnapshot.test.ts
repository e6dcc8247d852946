import { describe, expect, it } from 'vitest';
import {
  createClassWithStudent,
  enrollStudent,
  removeStudent,
} from '../support/classes.ts';
import {
  closeQuestionRun,
  createOpenQuestionRun,
  endSession,
  getStudentSnapshot,
  launchQuestion,
  overrideScore,
  repeatQuestion,
  startSession,
  submitResponse,
} from '../support/sessions.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

const explanation = 'Divide 150 by 6.';

async function createAnsweredQuestion(options = {}) {
  const fixture = await createOpenQuestionRun(server, {
    questions: [{ explanation }],
    ...options,
  });
  const { student, session, questionRun } = fixture;
  await submitResponse(student, questionRun, '20').expect(200);
  const getQuestion = async () =>
    (await getStudentSnapshot(student, session)).questions[0];
  return { ...fixture, getQuestion };
}

describe('feedback', () => {
  it('is withheld while the question is open', async () => {
    const { getQuestion } = await createAnsweredQuestion();

    expect(await getQuestion()).toMatchObject({
      response: { answer: '20' },
      feedback: null,
    });
  });

  it('appears when the question closes', async () => {
    const { teacher, questionRun, getQuestion } =
      await createAnsweredQuestion();

    await closeQuestionRun(teacher, questionRun);

    expect((await getQuestion()).feedback).toMatchObject({
      isCorrect: false,
      correct: '25',
      explanation,
    });
  });

  it('is withheld after the close when it is off', async () => {
    const { teacher, questionRun, getQuestion } = await createAnsweredQuestion({
      showFeedback: false,
    });

    await closeQuestionRun(teacher, questionRun);

    expect((await getQuestion()).feedback).toBeNull();
  });

  it('is withheld after the end when it is off', async () => {
    const { teacher, session, getQuestion } = await createAnsweredQuestion({
      showFeedback: false,
    });

    await endSession(teacher, session);

    expect((await getQuestion()).feedback).toBeNull();
  });

  it('appears when the teacher turns it on after the end', async () => {
    const { teacher, session, getQuestion } = await createAnsweredQuestion({
      showFeedback: false,
    });
    await endSession(teacher, session);

    await teacher
      .patch(`/sessions/${session.id}`, { showFeedback: true })
      .expect(200);

    expect((await getQuestion()).feedback.isCorrect).toBe(false);
  });

  it('is withheld while a repeat is open', async () => {
    const { teacher, questionRun, getQuestion } =
      await createAnsweredQuestion();

    await repeatQuestion(teacher, questionRun);

    expect(await getQuestion()).toMatchObject({
      response: null,
      previousAnswer: '20',
      feedback: null,
    });
  });

  it('uses the first answer when the student skips the repeat', async () => {
    const { teacher, questionRun, getQuestion } =
      await createAnsweredQuestion();

    await closeQuestionRun(teacher, await repeatQuestion(teacher, questionRun));

    expect(await getQuestion()).toMatchObject({
      response: { answer: '20' },
      feedback: { isCorrect: false },
    });
  });

  it('shows the corrected key after a regrade', async () => {
    const { teacher, question, questionRun, getQuestion } =
      await createAnsweredQuestion();
    await closeQuestionRun(teacher, questionRun);

    await overrideScore(teacher, question, '25', false).expect(200);
    await overrideScore(teacher, question, '30', true).expect(200);

    expect((await getQuestion()).feedback.correct).toBe('30');
  });
});

describe('a student who joins the class late', () => {
  async function joinDuringSecondQuestion() {
    const { teacher, schoolClass, session } = await createOpenQuestionRun(
      server,
      { questions: [{}, {}, {}] },
    );
    await launchQuestion(teacher, session, 1);
    return getStudentSnapshot(
      await enrollStudent(server, schoolClass),
      session,
    );
  }

  it('gets the open question', async () => {
    expect(await joinDuringSecondQuestion()).toMatchObject({
      questionCount: 3,
      questions: [{}, { questionRun: { state: 'open' } }],
    });
  });

  it('is told which question closed before they joined', async () => {
    const { questions } = await joinDuringSecondQuestion();

    expect(questions.map(item => item.isClosedBeforeJoin)).toEqual([
      true,
      false,
    ]);
  });

  it('cannot read a session that had already ended', async () => {
    const { teacher, schoolClass, session } =
      await createOpenQuestionRun(server);
    await endSession(teacher, session);

    const student = await enrollStudent(server, schoolClass);

    await student.get(`/sessions/${session.id}/student-snapshot`).expect(404);
  });
});

describe('a removed student', () => {
  it('cannot read the live session', async () => {
    const { teacher, schoolClass, student, session } =
      await createAnsweredQuestion();
    await removeStudent(teacher, schoolClass, student).expect(204);

    const response = await student.get(
      `/sessions/${session.id}/student-snapshot`,
    );

    expect(response.body.code).toBe('removedFromClass');
  });

  it('reads their own answers after the end', async () => {
    const { teacher, schoolClass, student, session, getQuestion } =
      await createAnsweredQuestion();
    await removeStudent(teacher, schoolClass, student).expect(204);

    await endSession(teacher, session);

    expect((await getQuestion()).response.answer).toBe('20');
  });

  it('reads no question that was launched after the removal', async () => {
    const { teacher, schoolClass, student, session } =
      await createAnsweredQuestion({ questions: [{}, {}] });
    await removeStudent(teacher, schoolClass, student).expect(204);
    await launchQuestion(teacher, session, 1);

    await endSession(teacher, session);

    expect(
      (await getStudentSnapshot(student, session)).questions,
    ).toMatchObject([{ position: 0 }]);
  });

  it('cannot read a later session', async () => {
    const { teacher, schoolClass, student } =
      await createClassWithStudent(server);
    await removeStudent(teacher, schoolClass, student).expect(204);
    const session = await startSession(teacher, schoolClass);

    await endSession(teacher, session);

    await student.get(`/sessions/${session.id}/student-snapshot`).expect(404);
  });
});
