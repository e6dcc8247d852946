import { setTimeout as wait } from 'node:timers/promises';
import { runScript } from '../../scripts/support/runScript';
import {
  periodThreeStudentNames,
  preAlgebraStudentNames,
} from './content/students';
import { DEMO_STUDENT_NAME, TEACHER_EMAIL } from './logins';
import { createAnswerOptionsLoader } from './simulator/answerOptions';
import { signIn, type ApiClient, type Schemas } from './simulator/apiClient';
import { simulateStudent } from './simulator/simulateStudent';

const POLL_INTERVAL_MS = 1000;

const simulatedNames = [
  ...periodThreeStudentNames,
  ...preAlgebraStudentNames,
].filter(name => name !== DEMO_STUDENT_NAME);

async function waitForLiveSession(teacher: ApiClient) {
  for (;;) {
    const { items } =
      await teacher.get<Schemas['LiveSessionList']>('/sessions/live');
    if (items[0]) {
      return items[0];
    }
    await wait(POLL_INTERVAL_MS);
  }
}

runScript(async () => {
  const teacher = await signIn(TEACHER_EMAIL);
  console.log(`Waiting for ${TEACHER_EMAIL} to start a session…`);
  const session = await waitForLiveSession(teacher);
  const roster = await teacher.get<{ items: Schemas['RosterStudent'][] }>(
    `/classes/${session.classId}/students`,
  );
  const names = roster.items
    .map(student => student.accountName)
    .filter(name => simulatedNames.includes(name));
  console.log(
    `${names.length} students are joining "${session.title}" in ${session.className}. The simulator never answers for ${DEMO_STUDENT_NAME}, so you can.`,
  );
  const loadAnswerOptions = createAnswerOptionsLoader(teacher, session.id);
  await Promise.all(
    names.map(name => simulateStudent(name, session.id, loadAnswerOptions)),
  );
  await teacher.post('/auth/logout');
  console.log('The simulation has finished.');
});
