import type { Page } from '@playwright/test';
import { io, type Socket } from 'socket.io-client';
import { periodThreeStudentNames } from '../../dev/demo/content/students';
import { test as base, createTeacher, type Account } from '../harness';
import { getEnvironment } from '../harness/environment';
import { buildQuestion, createAssessment, createTarget } from './assessments';
import { createClass, enrollStudents } from './classes';
import { startSession, submitResponse } from './sessions';

const EXTRA_NAMES = [
  'Ava Lopez',
  'Christopher Okonkwo',
  'Sam Rivera',
  'Alejandro Vega',
  'Wren Ito',
];

function getStudentNames(studentCount: number): string[] {
  const names = [...periodThreeStudentNames, ...EXTRA_NAMES];
  return Array.from(
    { length: studentCount },
    (_, index) => names[index] ?? `Student${index + 1} Doe`,
  );
}

/** Two multiple-choice questions whose correct answer is B, then a short-text one. */
export function buildUnitRateQuestions(standardIds: string[]) {
  return [
    buildQuestion({
      prompt: 'Which ratio is equivalent to 2:3?',
      choices: ['3:2', '4:6', '4:5', '6:4'],
      correct: '4:6',
      standardIds,
    }),
    buildQuestion({
      prompt: 'A car travels 150 miles on 6 gallons. What is the unit rate?',
      choices: ['144', '25', '0.04', '900'].map(n => `${n} miles per gallon`),
      correct: '25 miles per gallon',
      explanation: 'Divide the miles by the gallons: 150 ÷ 6 = 25.',
      standardIds,
    }),
    buildQuestion({
      type: 'text',
      prompt: 'What do we call a rate with a denominator of 1?',
      choices: [],
      correct: 'unit rate',
      standardIds,
    }),
  ];
}

/** A teacher with a class and the exit ticket "Unit rates". */
export async function createClassWithTicket(studentCount: number) {
  const teacher = await createTeacher();
  const schoolClass = await createClass(teacher);
  const target = await createTarget(teacher, { code: 'RATE-2' });
  const assessment = await createAssessment(teacher, {
    title: 'Unit rates',
    questions: buildUnitRateQuestions([target.id]),
  });
  const names = getStudentNames(studentCount);
  const students = await enrollStudents(schoolClass, names);
  return { teacher, schoolClass, target, assessment, students };
}

export async function createLiveClass(studentCount: number, fields = {}) {
  const context = await createClassWithTicket(studentCount);
  const session = await startSession(context.teacher, {
    classId: context.schoolClass.id,
    assessmentId: context.assessment.id,
    ...fields,
  });
  return { ...context, session };
}

/** Students take `answers` in turn; null leaves a student waiting. */
export function submitAnswers(
  students: Account[],
  questionRun,
  answers: (string | null)[],
) {
  return Promise.all(
    students.map((student, index) => {
      const answer = answers[index % answers.length];
      return answer ? submitResponse(student, questionRun, answer) : null;
    }),
  );
}

export function openLiveScreen(page: Page, title = 'Unit rates') {
  const name = new RegExp(`(live session|sesión en vivo) ${title}`);
  return page.getByRole('button', { name }).click();
}

/** A tile's spoken label is the student's name, then its state. */
export function getTile(page: Page, label: string) {
  return page.getByRole('button', { name: new RegExp(`^${label}(,|$)`) });
}

/** A tablet shows the grid without a tab, and a narrow phone shows four tabs as chips. */
export async function selectLiveTab(page: Page, name: string) {
  const tab = page
    .getByRole('tab', { name, exact: true })
    .or(page.getByRole('radio', { name, exact: true }));
  if ((await tab.count()) > 0) {
    await tab.click();
  }
}

type ConnectStudents = (students: Account[], session) => Promise<Socket[]>;

/** Adds `connectStudents`, which makes students present without a browser each. */
export const test = base.extend<{ connectStudents: ConnectStudents }>({
  connectStudents: async ({}, use) => {
    const sockets: Socket[] = [];
    await use((students, session) =>
      Promise.all(
        students.map(async ({ token }) => {
          const socket = io(getEnvironment().apiUrl, {
            auth: { token },
            transports: ['websocket'],
            forceNew: true,
          });
          sockets.push(socket);
          await socket.emitWithAck('joinSession', { sessionId: session.id });
          return socket;
        }),
      ),
    );
    sockets.forEach(socket => socket.disconnect());
  },
});
