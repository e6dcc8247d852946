import { createStudent, type Account } from '../harness';

export function createClass(teacher: Account, fields = {}) {
  return teacher.api.post('/classes', {
    name: 'Period 3 Math',
    period: '3',
    subject: 'Math',
    ...fields,
  });
}

export function joinClass(student: Account, { joinCode }) {
  return student.api.post('/classes/join', { joinCode });
}

/** Creates one student per name and enrolls them. */
export function enrollStudents(schoolClass, displayNames: string[]) {
  return Promise.all(
    displayNames.map(async displayName => {
      const student = await createStudent(displayName);
      await joinClass(student, schoolClass);
      return student;
    }),
  );
}
