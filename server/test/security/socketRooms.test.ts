import { describe, expect, it } from 'vitest';
import { serverEventSchemas } from '../../src/realtime/events.ts';
import { enrollStudent } from '../support/classes.ts';
import { logInSecondDevice } from '../support/clients.ts';
import {
  endSession,
  launchQuestion,
  overrideScore,
  startSession,
  submitResponse,
} from '../support/sessions.ts';
import {
  connectSocket,
  recordEvents,
  waitForEvent,
} from '../support/sockets.ts';
import { startTestServer } from '../support/testServer.ts';
import { createFixture, type Fixture } from '../support/fullFixture.ts';

const server = await startTestServer();

const CLASS = ['teacher', 'student', 'classmate'];

/** Who may receive each event. Every event needs an entry. */
const recipientsByEvent = {
  classChanged: CLASS,
  sessionStarted: CLASS,
  sessionEnded: CLASS,
  sessionUpdated: CLASS,
  sessionDeleted: CLASS,
  questionOpened: CLASS,
  questionClosed: CLASS,
  enrollmentChanged: ['teacher'],
  presenceChanged: ['teacher'],
  responseReceived: ['teacher'],
  flagCreated: ['teacher'],
  flagUpdated: ['teacher'],
  flagDeleted: ['teacher'],
  responseSaved: ['student'],
};

async function causeEveryEvent({
  teacher,
  student,
  schoolClass,
  session,
  questionRun,
  flag,
}: Fixture) {
  await enrollStudent(server, schoolClass);
  await submitResponse(
    await logInSecondDevice(student),
    questionRun,
    'rate',
  ).expect(200);
  await overrideScore(teacher, session.questions[0], 'rate', true).expect(200);
  await teacher
    .post(`/classes/${schoolClass.id}/flags`, { studentId: student.id })
    .expect(201);
  await teacher.patch(`/flags/${flag.id}`, { resolved: true }).expect(200);
  await teacher.delete(`/flags/${flag.id}`).expect(204);
  await teacher
    .put(`/classes/${schoolClass.id}`, { name: 'Period 4', subject: 'Math' })
    .expect(200);
  await launchQuestion(teacher, session, 1);
  await endSession(teacher, session);
  await teacher.delete(`/sessions/${session.id}`).expect(204);
  await startSession(teacher, schoolClass);
}

it('has recipients for every server event', () => {
  expect(Object.keys(recipientsByEvent).sort()).toEqual(
    Object.keys(serverEventSchemas).sort(),
  );
});

describe.each([
  ['teacher', true],
  ['student', true],
  ['classmate', true],
  ['otherTeacher', false],
  ['removedStudent', false],
])('%s', (callerName, isAdmitted) => {
  it(`gets ok: ${isAdmitted} from joinSession`, async () => {
    const fixture = await createFixture(server);
    const socket = await connectSocket(fixture[callerName]);

    const acknowledgement = await socket.emitWithAck('joinSession', {
      sessionId: fixture.session.id,
    });

    expect(acknowledgement).toEqual({ ok: isAdmitted });
  });

  it('receives exactly the events meant for them', async () => {
    const fixture = await createFixture(server);
    const message = { sessionId: fixture.session.id };
    const teacherSocket = await connectSocket(fixture.teacher);
    const socket = await connectSocket(fixture[callerName]);
    const events = recordEvents(socket);
    await teacherSocket.emitWithAck('joinSession', message);
    await socket.emitWithAck('joinSession', message);
    const presenceChange = waitForEvent(teacherSocket, 'presenceChanged');
    (await connectSocket(fixture.classmate)).emit('joinSession', message);
    await presenceChange;

    await causeEveryEvent(fixture);
    // The acknowledgement follows every earlier event on this socket.
    await socket.emitWithAck('leaveSession', message);

    const expectedNames = Object.keys(recipientsByEvent).filter(name =>
      recipientsByEvent[name].includes(callerName),
    );
    expect(new Set(events.map(({ name }) => name))).toEqual(
      new Set(expectedNames),
    );
  });
});
