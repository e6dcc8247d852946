import { describe, expect, it } from 'vitest';
import { limits } from '../../src/limits.ts';
import {
  createClass,
  createClassWithStudent,
  enrollStudent,
  joinClass,
  removeStudent,
} from '../support/classes.ts';
import {
  closeQuestionRun,
  connectToSession,
  createLiveSession,
  createOpenQuestionRun,
  endSession,
  launchQuestion,
  submitResponse,
} from '../support/sessions.ts';
import {
  connectSocket,
  recordEvents,
  waitForEvent,
} from '../support/sockets.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

async function getRoster(teacher, schoolClass) {
  return (await teacher.get(`/classes/${schoolClass.id}/students`)).body.items;
}

function setRosterName({ teacher, schoolClass, student }, rosterName) {
  const path = `/classes/${schoolClass.id}/students/${student.id}/roster-name`;
  return teacher.put(path, { rosterName });
}

async function flagStudent({ teacher, schoolClass, student }, note: string) {
  const path = `/classes/${schoolClass.id}/flags`;
  return (await teacher.post(path, { studentId: student.id, note })).body;
}

describe('GET /classes/:id/students', () => {
  it('sorts names regardless of case and accents', async () => {
    const { teacher, schoolClass } = await createClassWithStudent(server);
    for (const name of ['Zoe', 'Álvaro', 'ben']) {
      await enrollStudent(server, schoolClass, name);
    }

    const roster = await getRoster(teacher, schoolClass);

    const names = roster.map(student => student.displayName);
    expect(names).toEqual(['Álvaro', 'Ava Chen', 'ben', 'Zoe']);
  });

  it('reports that the student allows password resets', async () => {
    const { teacher, schoolClass, student } =
      await createClassWithStudent(server);
    await student.put(`/me/reset-permissions/${teacher.id}`, {
      isAllowed: true,
    });

    const [row] = await getRoster(teacher, schoolClass);

    expect(row.isResetAllowed).toBe(true);
  });

  it('notifies the teacher when a student allows password resets', async () => {
    const { teacher, schoolClass, student } =
      await createClassWithStudent(server);
    const event = waitForEvent(await connectSocket(teacher), 'classChanged');

    await student.put(`/me/reset-permissions/${teacher.id}`, {
      isAllowed: true,
    });

    expect(await event).toEqual({ classId: schoolClass.id });
  });
});

describe('roster names', () => {
  it('replace the display name in that class only', async () => {
    const fixture = await createClassWithStudent(server);
    const { teacher, schoolClass, student } = fixture;
    const otherClass = await createClass(teacher);
    await joinClass(student, otherClass);

    await setRosterName(fixture, 'Ava C.').expect(200);

    expect(await getRoster(teacher, schoolClass)).toMatchObject([
      { displayName: 'Ava C.', accountName: 'Ava Chen' },
    ]);
    expect(await getRoster(teacher, otherClass)).toMatchObject([
      { displayName: 'Ava Chen' },
    ]);
  });

  it('are cleared by a blank name', async () => {
    const fixture = await createClassWithStudent(server);
    await setRosterName(fixture, 'Ava C.');

    const { body } = await setRosterName(fixture, ' ');

    expect(body).toMatchObject({ displayName: 'Ava Chen', rosterName: null });
  });

  it('have the length limit of a display name', async () => {
    const fixture = await createClassWithStudent(server);
    const name = 'x'.repeat(limits.displayNameMaxLength + 1);

    const { body } = await setRosterName(fixture, name);

    expect(body.fields.rosterName.code).toBe('tooLong');
  });
});

describe('flag counts', () => {
  it('count unresolved flags, and each flagged student once', async () => {
    const fixture = await createClassWithStudent(server);
    const { teacher, schoolClass } = fixture;
    await flagStudent(fixture, 'Ratios');
    await flagStudent(fixture, 'Rates');
    const { id } = await flagStudent(fixture, 'Percents');
    await teacher.patch(`/flags/${id}`, { resolved: true }).expect(200);

    const { body } = await teacher.get(`/classes/${schoolClass.id}`);

    expect(body).toMatchObject({
      studentCount: 1,
      openFlagCount: 2,
      flaggedStudentCount: 1,
    });
    expect(await getRoster(teacher, schoolClass)).toMatchObject([
      { openFlagCount: 2 },
    ]);
  });
});

describe('DELETE /classes/:id/students/:studentId', () => {
  it("drops the student from the teacher's roster and counts", async () => {
    const fixture = await createClassWithStudent(server);
    const { teacher, schoolClass, student } = fixture;
    await flagStudent(fixture, 'Ratios');

    await removeStudent(teacher, schoolClass, student).expect(204);

    const { body } = await teacher.get(`/classes/${schoolClass.id}`);
    expect(body).toMatchObject({ studentCount: 0, openFlagCount: 0 });
    expect(await getRoster(teacher, schoolClass)).toEqual([]);
  });

  it("drops the class from the student's list", async () => {
    const { teacher, schoolClass, student } =
      await createClassWithStudent(server);

    await removeStudent(teacher, schoolClass, student);

    expect((await student.get('/classes')).body.items).toEqual([]);
  });

  it('rejects a student who is not enrolled', async () => {
    const { teacher, schoolClass, student } =
      await createClassWithStudent(server);
    await removeStudent(teacher, schoolClass, student);

    const response = await removeStudent(teacher, schoolClass, student);

    expect(response.status).toBe(404);
  });

  it("stops the live session's events for that student", async () => {
    const { teacher, schoolClass, student, session } =
      await createLiveSession(server);
    const socket = await connectToSession(student, session);
    const events = recordEvents(socket);

    await removeStudent(teacher, schoolClass, student);
    await launchQuestion(teacher, session);

    // The acknowledgement arrives after every event that was sent before it.
    await socket.emitWithAck('joinSession', { sessionId: session.id });
    expect(events.map(event => event.name)).toEqual(['enrollmentChanged']);
  });

  it('tells the removed student', async () => {
    const { teacher, schoolClass, student, session } =
      await createLiveSession(server);
    const socket = await connectToSession(student, session);
    const event = waitForEvent(socket, 'enrollmentChanged');

    await removeStudent(teacher, schoolClass, student);

    expect(await event).toMatchObject({ isEnrolled: false });
  });

  it("restores the student's class average when they rejoin", async () => {
    const { teacher, schoolClass, student, session, questionRun } =
      await createOpenQuestionRun(server);
    await submitResponse(student, questionRun, '25').expect(200);
    await closeQuestionRun(teacher, questionRun);
    await endSession(teacher, session);
    await removeStudent(teacher, schoolClass, student);

    const { body } = await joinClass(student, schoolClass);

    expect(body.averagePct).toBe(100);
  });
});
