export const DEMO_PASSWORD = 'bellslip-demo';

export const TEACHER_EMAIL = 'alvarez@example.org';
export const SCIENCE_TEACHER_EMAIL = 'okafor@example.org';

/** "Maya Chen" signs in as maya.chen@example.org. */
export function getStudentEmail(displayName: string): string {
  const localPart = displayName
    .normalize('NFD')
    .replace(/[^A-Za-z ]/g, '')
    .replace(/ /g, '.');
  return `${localPart.toLowerCase()}@example.org`;
}

/** The simulator never answers for this student, so that a person can. */
export const DEMO_STUDENT_NAME = 'Maya Chen';

export const demoLogins = [
  { role: 'teacher', email: TEACHER_EMAIL, password: DEMO_PASSWORD },
  {
    role: 'student',
    email: getStudentEmail(DEMO_STUDENT_NAME),
    password: DEMO_PASSWORD,
  },
  { role: 'teacher', email: SCIENCE_TEACHER_EMAIL, password: DEMO_PASSWORD },
];
