import type { Account } from '../harness';

/** `fields` takes `classId`, and `assessmentId` unless the session is ad hoc. */
export async function startSession(teacher: Account, fields) {
  const draft = await teacher.api.post('/sessions', {
    launchMode: 'sequential',
    showFeedback: true,
    ...fields,
  });
  return teacher.api.post(`/sessions/${draft.id}/start`);
}

/** Opens the session's question at `index` and returns its question run. */
export async function openQuestion(teacher: Account, session, index = 0) {
  const { items } = await teacher.api.post(
    `/sessions/${session.id}/question-runs`,
    { questionIds: [session.questions[index].id] },
  );
  return items[0];
}

export function submitResponse(student: Account, questionRun, answer: string) {
  return student.api.post(`/question-runs/${questionRun.id}/responses`, {
    answer,
  });
}

export function closeQuestionRun(teacher: Account, questionRun) {
  return teacher.api.post(`/question-runs/${questionRun.id}/close`);
}

export function endSession(teacher: Account, session) {
  return teacher.api.post(`/sessions/${session.id}/end`);
}

export async function openAllQuestions(teacher, session) {
  const { items } = await teacher.api.post(
    `/sessions/${session.id}/question-runs`,
    { questionIds: session.questions.map(({ id }) => id) },
  );
  return items;
}

/** Starts a session, opens every question, and ends it. `answers` has a row per student; null skips a question. */
export async function runWholeSession(
  teacher: Account,
  fields,
  students: Account[],
  answers: (string | null)[][],
) {
  const session = await startSession(teacher, {
    launchMode: 'concurrent',
    ...fields,
  });
  const questionRuns = await openAllQuestions(teacher, session);
  const getQuestionRun = (index: number) =>
    questionRuns.find(run => run.questionId === session.questions[index].id);
  await Promise.all(
    students.flatMap((student, studentIndex) =>
      answers[studentIndex]?.map(
        (answer, index) =>
          answer && submitResponse(student, getQuestionRun(index), answer),
      ),
    ),
  );
  await endSession(teacher, session);
  return session;
}
