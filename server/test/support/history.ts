import { createAssessment, createTarget } from './assessments.ts';
import { createClass, enrollStudent } from './classes.ts';
import { registerTeacher, type TestUser } from './clients.ts';
import {
  endSession,
  launchQuestions,
  startSession,
  submitResponse,
} from './sessions.ts';

export const CORRECT = '25';
export const WRONG = '20';
export const UNANSWERED = null;

export async function createClassOf(
  server: { url: string },
  names = ['Ava Chen'],
) {
  const teacher = await registerTeacher(server);
  const schoolClass = await createClass(teacher);
  const target = await createTarget(teacher, { code: 'LT-1' });
  const students: TestUser[] = [];
  for (const name of names) {
    students.push(await enrollStudent(server, schoolClass, name));
  }
  return { teacher, schoolClass, target, students, student: students[0] };
}

/**
 * Opens every question and submits `answers[studentIndex][questionIndex]`.
 * Without `questions`, there is a one-point question on the class's target per answer.
 */
export async function answerSession(
  { teacher, schoolClass, target, students },
  answers: (string | null)[][],
  {
    showFeedback = true,
    questions = answers[0].map(() => ({})),
    ...assessmentOverrides
  } = {},
) {
  const assessment = await createAssessment(teacher, {
    ...assessmentOverrides,
    questions: questions.map(question => ({
      standardIds: [target.id],
      ...question,
    })),
  });
  const session = await startSession(teacher, schoolClass, {
    assessmentId: assessment.id,
    launchMode: 'concurrent',
    showFeedback,
  });
  const questionRuns = await launchQuestions(teacher, session, [
    ...questions.keys(),
  ]);
  await Promise.all(
    answers.flatMap((studentAnswers, studentIndex) =>
      studentAnswers.map(
        (answer, index) =>
          answer &&
          submitResponse(
            students[studentIndex],
            questionRuns[index],
            answer,
          ).expect(200),
      ),
    ),
  );
  return { ...session, assessment, questionRuns };
}

/** Like `answerSession`, then ends the session. */
export async function runSession(
  ...parameters: Parameters<typeof answerSession>
) {
  const session = await answerSession(...parameters);
  await endSession(parameters[0].teacher, session);
  return session;
}

export function closeAllQuestions(teacher: TestUser, { id }) {
  return teacher.post(`/sessions/${id}/question-runs/close`).expect(200);
}

async function getBody(user: TestUser, path: string, query = {}) {
  return (await user.get(path).query(query).expect(200)).body;
}

export function getResults({ teacher }, { id }) {
  return getBody(teacher, `/sessions/${id}/results`);
}

export function getAnalytics({ teacher, schoolClass }, query = {}) {
  return getBody(teacher, `/classes/${schoolClass.id}/analytics`, query);
}

export function getStandardAnalytics({ teacher, schoolClass }, { id }) {
  const path = `/classes/${schoolClass.id}/standards/${id}/analytics`;
  return getBody(teacher, path);
}

export function getProfile({ teacher, schoolClass }, { id }) {
  const path = `/classes/${schoolClass.id}/students/${id}/analytics`;
  return getBody(teacher, path);
}

export function getProgress(student: TestUser, query = {}) {
  return getBody(student, '/me/progress', query);
}
