import { registerStudent, registerTeacher, type TestUser } from './clients.ts';

export async function createClass(teacher: TestUser, overrides = {}) {
  const { body } = await teacher
    .post('/classes', {
      name: 'Period 3 Math',
      period: '3',
      subject: 'Math',
      ...overrides,
    })
    .expect(201);
  return body;
}

export function joinClass(student: TestUser, { joinCode }) {
  return student.post('/classes/join', { joinCode });
}

/** Registers a student and enrolls them. */
export async function enrollStudent(
  server: { url: string },
  schoolClass,
  name?: string,
) {
  const student = await registerStudent(server, name);
  await joinClass(student, schoolClass).expect(201);
  return student;
}

export function removeStudent(teacher: TestUser, schoolClass, student) {
  return teacher.delete(`/classes/${schoolClass.id}/students/${student.id}`);
}

export async function createClassWithStudent(server: { url: string }) {
  const teacher = await registerTeacher(server);
  const schoolClass = await createClass(teacher);
  const student = await enrollStudent(server, schoolClass);
  return { teacher, schoolClass, student };
}
