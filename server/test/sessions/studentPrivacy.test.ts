import { describe, expect, it } from 'vitest';
import { enrollStudent } from '../support/classes.ts';
import { logInSecondDevice } from '../support/clients.ts';
import {
  closeQuestionRun,
  connectToSession,
  createLiveSession,
  createOpenQuestionRun,
  getStudentSnapshot,
  launchQuestion,
  overrideScore,
  repeatQuestion,
  submitResponse,
} from '../support/sessions.ts';
import { recordEvents, waitForEvent } from '../support/sockets.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

// Every value that the student must not receive contains this marker.
const MARKER = 'withheld';

const questions = [
  {
    type: 'text',
    correct: `${MARKER} key`,
    acceptedAnswers: [`${MARKER} variant`],
    explanation: `${MARKER} explanation`,
  },
  { prompt: `${MARKER} unlaunched prompt` },
];

/** Plays a session with a classmate, and returns every HTTP body and event that the student got. */
async function recordStudentPayloads({ showFeedback, shouldClose }) {
  const { teacher, schoolClass, student, session } = await createLiveSession(
    server,
    { questions, showFeedback },
  );
  const socket = await connectToSession(student, session);
  const events = recordEvents(socket);
  const classmate = await enrollStudent(server, schoolClass, `${MARKER} name`);
  await connectToSession(classmate, session);
  const secondDevice = await logInSecondDevice(student);
  const bodies = [];

  const questionRun = await launchQuestion(teacher, session);
  await submitResponse(classmate, questionRun, `${MARKER} answer`).expect(200);
  bodies.push(
    (await submitResponse(secondDevice, questionRun, 'mine').expect(200)).body,
  );
  await teacher
    .post(`/classes/${schoolClass.id}/flags`, {
      studentId: student.id,
      note: `${MARKER} note`,
    })
    .expect(201);
  const secondRun = await repeatQuestion(teacher, questionRun);
  if (shouldClose) {
    await closeQuestionRun(teacher, secondRun);
  }
  // Events keep their order on one process, so this is the last to arrive.
  const lastEvent = waitForEvent(socket, 'sessionUpdated');
  await overrideScore(
    teacher,
    session.questions[0],
    `${MARKER} answer`,
    true,
  ).expect(200);
  await lastEvent;
  bodies.push(await getStudentSnapshot(student, session));
  bodies.push((await student.get('/sessions/live').expect(200)).body);
  return { classmate, events, text: JSON.stringify({ bodies, events }) };
}

describe.each([
  ['while the question is open', { showFeedback: true, shouldClose: false }],
  [
    'after the close with feedback off',
    { showFeedback: false, shouldClose: true },
  ],
])("a student's payloads %s", (_state, options) => {
  it("hold no key, flag, unlaunched question or classmate's text", async () => {
    const { text } = await recordStudentPayloads(options);

    expect(text).not.toContain(MARKER);
  });

  it('hold no result or class aggregate', async () => {
    const { text } = await recordStudentPayloads(options);

    expect(text).not.toMatch(
      /correct|wrong|"score":[^n]|answeredCount|enrolledCount|tile/i,
    );
  });

  it("hold no classmate's id", async () => {
    const { text, classmate } = await recordStudentPayloads(options);

    expect(text).not.toContain(classmate.id);
  });
});

it('sends a student only the events meant for students', async () => {
  const { events } = await recordStudentPayloads({
    showFeedback: true,
    shouldClose: true,
  });

  expect(new Set(events.map(event => event.name))).toEqual(
    new Set([
      'questionOpened',
      'responseSaved',
      'questionClosed',
      'sessionUpdated',
    ]),
  );
});

it('increments the revision whether or not a regrade changed the result', async () => {
  const { teacher, student, session, question, questionRun } =
    await createOpenQuestionRun(server);
  await submitResponse(student, questionRun, '20').expect(200);

  await overrideScore(teacher, question, '30', true).expect(200);

  const snapshot = await getStudentSnapshot(student, session);
  expect(snapshot.questions[0].response.revision).toBe(2);
});
