import { createAssessment } from './assessments.ts';
import { createClassWithStudent } from './classes.ts';
import type { TestUser } from './clients.ts';
import { connectSocket } from './sockets.ts';

export const textQuestion = { type: 'text', correct: 'unit rate' };

export async function createDraft(
  teacher: TestUser,
  schoolClass,
  overrides = {},
) {
  const { body } = await teacher
    .post('/sessions', {
      classId: schoolClass.id,
      launchMode: 'sequential',
      showFeedback: true,
      ...overrides,
    })
    .expect(201);
  return body;
}

export async function startSession(
  teacher: TestUser,
  schoolClass,
  overrides = {},
) {
  const draft = await createDraft(teacher, schoolClass, overrides);
  return (await teacher.post(`/sessions/${draft.id}/start`).expect(200)).body;
}

export async function endSession(teacher: TestUser, session) {
  return (await teacher.post(`/sessions/${session.id}/end`).expect(200)).body;
}

export async function launchQuestions(
  teacher: TestUser,
  session,
  indexes: number[],
) {
  const questionIds = indexes.map(index => session.questions[index].id);
  const { body } = await teacher
    .post(`/sessions/${session.id}/question-runs`, { questionIds })
    .expect(201);
  return body.items;
}

export async function launchQuestion(teacher: TestUser, session, index = 0) {
  return (await launchQuestions(teacher, session, [index]))[0];
}

export async function closeQuestionRun(teacher: TestUser, { id }) {
  return (await teacher.post(`/question-runs/${id}/close`).expect(200)).body;
}

export async function repeatQuestion(teacher: TestUser, { id }) {
  return (await teacher.post(`/question-runs/${id}/repeat`).expect(201)).body;
}

export function submitResponse(student: TestUser, { id }, answer: string) {
  return student.post(`/question-runs/${id}/responses`, { answer });
}

export function overrideScore(
  teacher: TestUser,
  { id },
  normalizedAnswer: string,
  isCorrect: boolean | null,
) {
  return teacher.put(`/session-questions/${id}/score-override`, {
    normalizedAnswer,
    isCorrect,
  });
}

export async function getTeacherSnapshot(teacher: TestUser, { id }) {
  return (await teacher.get(`/sessions/${id}/teacher-snapshot`).expect(200))
    .body;
}

export async function getStudentSnapshot(student: TestUser, { id }) {
  return (await student.get(`/sessions/${id}/student-snapshot`).expect(200))
    .body;
}

/** The student's tile in the session's newest run. */
export async function getTile(teacher: TestUser, session, student: TestUser) {
  const { questionRuns } = await getTeacherSnapshot(teacher, session);
  return questionRuns.at(-1).tiles.find(tile => tile.studentId === student.id);
}

/** Resolves with a socket that is in the session's rooms. */
export async function connectToSession(user: TestUser, session) {
  const socket = await connectSocket(user);
  const { ok } = await socket.emitWithAck('joinSession', {
    sessionId: session.id,
  });
  if (!ok) {
    throw new Error(`joinSession was refused for session ${session.id}`);
  }
  return socket;
}

/** A class of one student in a live session. The default question's key is "25". */
export async function createLiveSession(
  server: { url: string },
  {
    launchMode = 'sequential',
    showFeedback = true,
    ...assessmentOverrides
  } = {},
) {
  const { teacher, schoolClass, student } =
    await createClassWithStudent(server);
  const assessment = await createAssessment(teacher, assessmentOverrides);
  const session = await startSession(teacher, schoolClass, {
    assessmentId: assessment.id,
    launchMode,
    showFeedback,
  });
  return { teacher, schoolClass, student, assessment, session };
}

/** Like `createLiveSession`, with the first question open. */
export async function createOpenQuestionRun(
  server: { url: string },
  options = {},
) {
  const fixture = await createLiveSession(server, options);
  const questionRun = await launchQuestion(fixture.teacher, fixture.session);
  return { ...fixture, question: fixture.session.questions[0], questionRun };
}
