import { describe, expect, it } from 'vitest';
import { flags } from '../../src/db/schema/index.ts';
import {
  createClassWithStudent,
  enrollStudent,
  removeStudent,
} from '../support/classes.ts';
import { logInSecondDevice, registerStudent } from '../support/clients.ts';
import { getTeacherSnapshot, startSession } from '../support/sessions.ts';
import { connectSocket, waitForEvent } from '../support/sockets.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

const postFlag = (teacher, schoolClass, student, note = 'Flips the ratio') =>
  teacher.post(`/classes/${schoolClass.id}/flags`, {
    studentId: student.id,
    note,
  });

const postFlags = (teacher, schoolClass, students, note = 'Chose C') =>
  teacher.post(`/classes/${schoolClass.id}/flags/batch`, {
    studentIds: students.map(student => student.id),
    note,
  });

async function listFlags(teacher, schoolClass, query = {}) {
  return (
    await teacher
      .get(`/classes/${schoolClass.id}/flags`)
      .query(query)
      .expect(200)
  ).body;
}

async function createFlaggedStudent() {
  const fixture = await createClassWithStudent(server);
  const { teacher, schoolClass, student } = fixture;
  const { body: flag } = await postFlag(teacher, schoolClass, student).expect(
    201,
  );
  return { ...fixture, flag };
}

describe('creating flags', () => {
  it("reaches the teacher's other device", async () => {
    const { teacher, schoolClass, student } =
      await createClassWithStudent(server);
    const socket = await connectSocket(await logInSecondDevice(teacher));
    const event = waitForEvent(socket, 'flagCreated');

    const { body: flag } = await postFlag(teacher, schoolClass, student);

    expect(await event).toEqual({ flag });
  });

  it('refuses a note of 281 characters', async () => {
    const { teacher, schoolClass, student } =
      await createClassWithStudent(server);

    const response = await postFlag(
      teacher,
      schoolClass,
      student,
      'a'.repeat(281),
    );

    expect(response.body.fields).toEqual({
      note: { code: 'tooLong', limit: 280 },
    });
  });

  it('flags each student once when a batch is retried', async () => {
    const { teacher, schoolClass, student } =
      await createClassWithStudent(server);
    const students = [student, await enrollStudent(server, schoolClass)];

    await Promise.all([
      postFlags(teacher, schoolClass, students).expect(201),
      postFlags(teacher, schoolClass, students).expect(201),
    ]);

    expect((await listFlags(teacher, schoolClass)).items).toHaveLength(2);
  });

  it('stores nothing when one student of a batch is not enrolled', async () => {
    const { teacher, schoolClass, student } =
      await createClassWithStudent(server);

    await postFlags(teacher, schoolClass, [
      student,
      await registerStudent(server),
    ]).expect(404);

    expect((await listFlags(teacher, schoolClass)).items).toEqual([]);
  });
});

describe('changing a flag', () => {
  it('edits the note and keeps the rest', async () => {
    const { teacher, flag } = await createFlaggedStudent();

    const response = await teacher.patch(`/flags/${flag.id}`, {
      note: 'Better today',
    });

    expect(response.body).toEqual({ ...flag, note: 'Better today' });
  });

  it('publishes a resolution', async () => {
    const { teacher, flag } = await createFlaggedStudent();
    const event = waitForEvent(await connectSocket(teacher), 'flagUpdated');

    await teacher.patch(`/flags/${flag.id}`, { resolved: true }).expect(200);

    expect(await event).toEqual({ flag: { ...flag, resolved: true } });
  });

  it('deletes it', async () => {
    const { teacher, schoolClass, flag } = await createFlaggedStudent();

    await teacher.delete(`/flags/${flag.id}`).expect(204);

    expect((await listFlags(teacher, schoolClass)).items).toEqual([]);
  });
});

describe('listing flags', () => {
  it('puts only open flags in the teacher snapshot', async () => {
    const { teacher, schoolClass, student, flag } =
      await createFlaggedStudent();
    const { body: openFlag } = await postFlag(
      teacher,
      schoolClass,
      student,
      'Still open',
    );
    await teacher.patch(`/flags/${flag.id}`, { resolved: true }).expect(200);

    const snapshot = await getTeacherSnapshot(
      teacher,
      await startSession(teacher, schoolClass),
    );

    expect(snapshot.flags).toEqual([openFlag]);
  });

  it('filters by student', async () => {
    const { teacher, schoolClass, student, flag } =
      await createFlaggedStudent();
    await postFlag(
      teacher,
      schoolClass,
      await enrollStudent(server, schoolClass),
    ).expect(201);

    const { items } = await listFlags(teacher, schoolClass, {
      studentId: student.id,
    });

    expect(items).toEqual([flag]);
  });

  it("hides a removed student's flags", async () => {
    const { teacher, schoolClass, student } = await createFlaggedStudent();

    await removeStudent(teacher, schoolClass, student).expect(204);

    expect((await listFlags(teacher, schoolClass)).items).toEqual([]);
  });

  it('continues on a second page without a gap or a repeat', async () => {
    const { teacher, schoolClass, flag } = await createFlaggedStudent();
    const rows = Array.from({ length: 104 }, () => ({
      ...flag,
      id: undefined,
      createdAt: new Date(0),
    }));
    await server.db.insert(flags).values(rows);

    const firstPage = await listFlags(teacher, schoolClass);
    const secondPage = await listFlags(teacher, schoolClass, {
      cursor: firstPage.nextCursor,
    });

    const ids = [...firstPage.items, ...secondPage.items].map(({ id }) => id);
    expect([ids.length, new Set(ids).size]).toEqual([105, 105]);
  });
});
