import { describe, expect, it } from 'vitest';
import { enrollments } from '../../src/db/schema/index.ts';
import { limits, rateLimits } from '../../src/limits.ts';
import {
  createClass,
  createClassWithStudent,
  enrollStudent,
  joinClass,
  removeStudent,
} from '../support/classes.ts';
import { registerStudent, registerTeacher } from '../support/clients.ts';
import { connectSocket, waitForEvent } from '../support/sockets.ts';
import { startTestServer } from '../support/testServer.ts';
import { insertUsers } from '../support/users.ts';

const server = await startTestServer();

async function createEmptyClass() {
  const teacher = await registerTeacher(server);
  return { teacher, schoolClass: await createClass(teacher) };
}

async function insertStudents(classId: string, studentCount: number) {
  const ids = await insertUsers(server.db, 'student', studentCount);
  await server.db
    .insert(enrollments)
    .values(
      ids.map(studentId => ({ classId, studentId, joinedAt: new Date() })),
    );
}

describe('POST /classes/join', () => {
  it('returns the class', async () => {
    const { schoolClass } = await createEmptyClass();

    const response = await joinClass(
      await registerStudent(server),
      schoolClass,
    );

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({
      id: schoolClass.id,
      name: 'Period 3 Math',
    });
  });

  it.each([' ', '-', '\u2013', '\u00a0'])(
    'accepts a lower-case code split by %j',
    async separator => {
      const { schoolClass } = await createEmptyClass();
      const code = schoolClass.joinCode.toLowerCase();
      const joinCode = ` ${code.slice(0, 3)}${separator}${code.slice(3)}`;

      const response = await joinClass(await registerStudent(server), {
        joinCode,
      });

      expect(response.body.id).toBe(schoolClass.id);
    },
  );

  it("notifies the teacher's devices", async () => {
    const { teacher, schoolClass } = await createEmptyClass();
    const socket = await connectSocket(teacher);
    const event = waitForEvent(socket, 'enrollmentChanged');

    const student = await enrollStudent(server, schoolClass);

    expect(await event).toEqual({
      classId: schoolClass.id,
      studentId: student.id,
      isEnrolled: true,
    });
  });

  it('rejects an unknown code', async () => {
    const student = await registerStudent(server);

    const response = await joinClass(student, { joinCode: 'AAAAAA' });

    expect(response.status).toBe(404);
    expect(response.body.code).toBe('unknownJoinCode');
  });

  it('rejects an enrolled student', async () => {
    const { schoolClass, student } = await createClassWithStudent(server);

    const response = await joinClass(student, schoolClass);

    expect(response.status).toBe(409);
    expect(response.body.code).toBe('alreadyJoined');
  });

  it('rejects a teacher', async () => {
    const { teacher, schoolClass } = await createEmptyClass();

    expect((await joinClass(teacher, schoolClass)).status).toBe(403);
  });

  it('rejects a valid code after too many unknown codes', async () => {
    const { schoolClass } = await createEmptyClass();
    const student = await registerStudent(server);
    for (let count = 0; count < rateLimits.failedJoinCodes.maxCount; count++) {
      await joinClass(student, { joinCode: 'AAAAAA' }).expect(404);
    }

    expect((await joinClass(student, schoolClass)).status).toBe(429);
  });

  it('restores the original enrollment of a removed student', async () => {
    const { teacher, schoolClass, student } =
      await createClassWithStudent(server);
    const rosterPath = `/classes/${schoolClass.id}/students`;
    const originalRoster = (await teacher.get(rosterPath)).body;
    await removeStudent(teacher, schoolClass, student);

    await joinClass(student, schoolClass).expect(201);

    expect((await teacher.get(rosterPath)).body).toEqual(originalRoster);
  });
});

describe('the student limit', () => {
  it('holds under concurrent joins', async () => {
    const { teacher, schoolClass } = await createEmptyClass();
    await insertStudents(schoolClass.id, limits.maxStudentsPerClass - 2);
    const students = await Promise.all(
      Array.from({ length: 8 }, () => registerStudent(server)),
    );

    const responses = await Promise.all(
      students.map(student => joinClass(student, schoolClass)),
    );

    const { body } = await teacher.get(`/classes/${schoolClass.id}`);
    const refusals = responses.filter(item => item.body.code === 'classFull');
    expect(body.studentCount).toBe(limits.maxStudentsPerClass);
    expect(refusals).toHaveLength(6);
  });

  it('does not count removed students', async () => {
    const { teacher, schoolClass, student } =
      await createClassWithStudent(server);
    await insertStudents(schoolClass.id, limits.maxStudentsPerClass - 1);
    await removeStudent(teacher, schoolClass, student);

    const response = await joinClass(
      await registerStudent(server),
      schoolClass,
    );

    expect(response.status).toBe(201);
  });
});
