import { describe, expect, it } from 'vitest';
import { limits } from '../../src/limits.ts';
import { createTarget, findStandard } from '../support/assessments.ts';
import { createClassWithStudent } from '../support/classes.ts';
import { registerTeacher } from '../support/clients.ts';
import {
  createLiveSession,
  createOpenQuestionRun,
  getTeacherSnapshot,
  getTile,
  overrideScore,
  startSession,
  submitResponse,
} from '../support/sessions.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

const postQuestion = (teacher, session, question) =>
  teacher.post(`/sessions/${session.id}/questions`, question);

async function createEmptySession() {
  const { teacher, schoolClass, student } =
    await createClassWithStudent(server);
  return {
    teacher,
    student,
    session: await startSession(teacher, schoolClass),
  };
}

describe('an ad hoc question', () => {
  it('follows the prepared questions and replaces the open one', async () => {
    const { teacher, session } = await createOpenQuestionRun(server);

    const { body } = await postQuestion(teacher, session, {
      type: 'tf',
    }).expect(201);

    const { questionRuns } = await getTeacherSnapshot(teacher, session);
    expect(body.question).toMatchObject({ position: 1, isAdHoc: true });
    expect(questionRuns.map(run => run.state)).toEqual(['closed', 'open']);
  });

  it('is unscored without a correct answer', async () => {
    const { teacher, student, session } = await createEmptySession();
    const { body } = await postQuestion(teacher, session, {
      type: 'mc',
      choices: ['A', 'B', 'C', 'D'],
    });

    await submitResponse(student, body.questionRun, 'C').expect(200);

    expect((await getTile(teacher, session, student)).state).toBe('answered');
  });

  it('is scored with a correct answer', async () => {
    const { teacher, student, session } = await createEmptySession();
    const { body } = await postQuestion(teacher, session, {
      type: 'numeric',
      correct: '0',
    });

    await submitResponse(student, body.questionRun, '0.0').expect(200);

    expect((await getTile(teacher, session, student)).state).toBe('correct');
  });

  it('becomes scored when the teacher marks an answer correct', async () => {
    const { teacher, student, session } = await createEmptySession();
    const { body } = await postQuestion(teacher, session, { type: 'tf' });
    await submitResponse(student, body.questionRun, 'false').expect(200);

    await overrideScore(teacher, body.question, 'true', true).expect(200);

    expect((await getTile(teacher, session, student)).state).toBe('wrong');
  });

  it('is unscored again when that is undone', async () => {
    const { teacher, student, session } = await createEmptySession();
    const { body } = await postQuestion(teacher, session, { type: 'tf' });
    await submitResponse(student, body.questionRun, 'true').expect(200);
    await overrideScore(teacher, body.question, 'true', true).expect(200);

    await overrideScore(teacher, body.question, 'true', null).expect(200);

    expect((await getTile(teacher, session, student)).state).toBe('answered');
  });

  it('keeps its tags', async () => {
    const { teacher, session } = await createEmptySession();
    const { id } = await findStandard(teacher, '6.RP.A.2');

    const { body } = await postQuestion(teacher, session, {
      type: 'text',
      standardIds: [id, id],
    });

    expect(body.question.standards).toMatchObject([{ id, code: '6.RP.A.2' }]);
  });

  it('is refused once the session has the maximum of questions', async () => {
    const { teacher, session } = await createLiveSession(server, {
      questions: Array(limits.maxQuestionsPerAssessment).fill({}),
    });
    for (
      let count = session.questions.length;
      count < limits.maxQuestionsPerSession;
      count++
    ) {
      await postQuestion(teacher, session, { type: 'tf' }).expect(201);
    }

    const response = await postQuestion(teacher, session, { type: 'tf' });

    expect(response.body.code).toBe('sessionFull');
  });

  it("is not stored with another teacher's target", async () => {
    const { teacher, session } = await createEmptySession();
    const target = await createTarget(await registerTeacher(server));

    await postQuestion(teacher, session, {
      type: 'text',
      standardIds: [target.id],
    }).expect(404);

    expect((await getTeacherSnapshot(teacher, session)).questions).toEqual([]);
  });

  it.each([
    [{ type: 'mc', choices: ['A'] }, 'choices', 'tooFewItems'],
    [{ type: 'mc', choices: ['A', ' A'] }, 'choices.1', 'duplicate'],
    [{ type: 'mc', choices: ['\u00e9', 'e\u0301'] }, 'choices.1', 'duplicate'],
    [{ type: 'mc', choices: ['A', 'B'], correct: 'C' }, 'correct', 'invalid'],
    [{ type: 'numeric', correct: '5 cm' }, 'correct', 'invalidNumber'],
  ])('refuses %j at %s', async (question, path, code) => {
    const { teacher, session } = await createEmptySession();

    const response = await postQuestion(teacher, session, question).expect(400);

    expect(response.body.fields[path].code).toBe(code);
  });
});
