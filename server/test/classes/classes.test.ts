import { describe, expect, it } from 'vitest';
import { limits } from '../../src/limits.ts';
import {
  createClass,
  createClassWithStudent,
  joinClass,
} from '../support/classes.ts';
import { registerStudent, registerTeacher } from '../support/clients.ts';
import { connectSocket, waitForEvent } from '../support/sockets.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
const classFields = { name: 'Biology', subject: 'Science' };

describe('POST /classes', () => {
  it('creates an empty class with a join code', async () => {
    const teacher = await registerTeacher(server);

    const response = await teacher.post('/classes', classFields);

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({
      ...classFields,
      teacherId: teacher.id,
      period: null,
      joinCode: expect.stringMatching(/^[2-9B-DF-HJKMNP-TV-Z]{6}$/),
      archived: false,
      studentCount: 0,
    });
  });

  it.each([
    ['name', '  ', 'required'],
    ['name', 'x'.repeat(limits.classNameMaxLength + 1), 'tooLong'],
    ['name', 'a\0b', 'invalidCharacter'],
    ['subject', '', 'required'],
    ['subject', 'x'.repeat(limits.subjectMaxLength + 1), 'tooLong'],
    ['period', 'x'.repeat(limits.periodMaxLength + 1), 'tooLong'],
  ])('rejects %s %j as %s', async (field, value, code) => {
    const teacher = await registerTeacher(server);

    const response = await teacher.post('/classes', {
      ...classFields,
      [field]: value,
    });

    expect(response.status).toBe(400);
    expect(response.body.fields).toMatchObject({ [field]: { code } });
  });

  it('rejects a student', async () => {
    const student = await registerStudent(server);

    const response = await student.post('/classes', classFields);

    expect(response.status).toBe(403);
  });
});

describe('GET /classes', () => {
  it('lists only the classes that the teacher owns', async () => {
    const { teacher, schoolClass } = await createClassWithStudent(server);
    await createClass(await registerTeacher(server));

    const { body } = await teacher.get('/classes');

    expect(body.items).toEqual([{ ...schoolClass, studentCount: 1 }]);
  });

  it('sorts by period number, with no period last', async () => {
    const teacher = await registerTeacher(server);
    for (const period of [null, '10', '2']) {
      await createClass(teacher, { period });
    }

    const { body } = await teacher.get('/classes');

    expect(body.items.map(item => item.period)).toEqual(['2', '10', null]);
  });

  it('names the teacher for a student', async () => {
    const { teacher, student } = await createClassWithStudent(server);

    const { body } = await student.get('/classes');

    expect(body.items).toMatchObject([
      { teacherId: teacher.id, teacherName: teacher.displayName },
    ]);
  });

  it.each(['joinCode', 'studentCount', 'openFlagCount'])(
    'withholds %s from a student',
    async property => {
      const { student } = await createClassWithStudent(server);

      const { body } = await student.get('/classes');

      expect(body.items[0]).not.toHaveProperty(property);
    },
  );
});

describe('PUT /classes/:id', () => {
  it('replaces the details and keeps the join code', async () => {
    const teacher = await registerTeacher(server);
    const schoolClass = await createClass(teacher);

    const { body } = await teacher.put(
      `/classes/${schoolClass.id}`,
      classFields,
    );

    expect(body).toEqual({ ...schoolClass, ...classFields, period: null });
  });

  it('notifies the enrolled students', async () => {
    const { teacher, schoolClass, student } =
      await createClassWithStudent(server);
    const event = waitForEvent(await connectSocket(student), 'classChanged');

    await teacher.put(`/classes/${schoolClass.id}`, classFields);

    expect(await event).toEqual({ classId: schoolClass.id });
  });
});

describe('POST /classes/:id/join-code', () => {
  it('accepts the new code and rejects the previous one', async () => {
    const teacher = await registerTeacher(server);
    const student = await registerStudent(server);
    const schoolClass = await createClass(teacher);

    const { body } = await teacher.post(`/classes/${schoolClass.id}/join-code`);

    expect((await joinClass(student, schoolClass)).status).toBe(404);
    expect((await joinClass(student, body)).status).toBe(201);
  });
});

describe("another teacher's class", () => {
  it.each([
    ['get', ''],
    ['put', ''],
    ['post', '/join-code'],
    ['post', '/archive'],
    ['post', '/restore'],
    ['get', '/students'],
    ['put', '/students/:studentId/roster-name'],
    ['delete', '/students/:studentId'],
  ])('is not found and not changed by %s %j', async (method, suffix) => {
    const { teacher, schoolClass, student } =
      await createClassWithStudent(server);
    const otherTeacher = await registerTeacher(server);
    const path = `/classes/${schoolClass.id}`;

    const response = await otherTeacher[method](
      path + suffix.replace(':studentId', student.id),
      classFields,
    );

    expect(response.status).toBe(404);
    expect((await teacher.get(path)).body).toEqual({
      ...schoolClass,
      studentCount: 1,
    });
  });
});
