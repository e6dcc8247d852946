import { generateCredentials } from '../support/clients.ts';
import type { Fixture } from '../support/fullFixture.ts';

const ROLE_DENIED_TEACHERS = { teacher: 403, otherTeacher: 403 };
const ROLE_DENIED_STUDENTS = {
  student: 403,
  classmate: 403,
  removedStudent: 403,
};

/** For each kind of route: who sends the valid request, and the status that others must get. */
export const policies = {
  public: { owner: 'signedOut', refusals: {} },
  anyUser: { owner: 'teacher', refusals: { signedOut: 401 } },
  anyTeacher: {
    owner: 'teacher',
    refusals: { signedOut: 401, ...ROLE_DENIED_STUDENTS },
  },
  anyStudent: {
    owner: 'student',
    refusals: { signedOut: 401, ...ROLE_DENIED_TEACHERS },
  },
  owningTeacher: {
    owner: 'teacher',
    refusals: { signedOut: 401, ...ROLE_DENIED_STUDENTS, otherTeacher: 404 },
  },
  enrolledStudent: {
    owner: 'student',
    refusals: { signedOut: 401, ...ROLE_DENIED_TEACHERS, removedStudent: 404 },
  },
  owningStudent: {
    owner: 'student',
    refusals: {
      signedOut: 401,
      ...ROLE_DENIED_TEACHERS,
      classmate: 404,
      removedStudent: 404,
    },
  },
};

/** A policy and, for a route that takes one, a valid body. */
type RouteCase = [keyof typeof policies, ((fixture: Fixture) => object)?];

const classBody = () => ({ name: 'Period 4', subject: 'Math' });
const targetBody = () => ({ code: 'LT-1', description: 'Lab safety' });
const passwordBody = ({ teacher }) => ({ password: teacher.password });
const newPassword = generateCredentials().password;

/** Every operation in openapi.json needs an entry. */
export const routeCases: Record<string, RouteCase> = {
  'GET /health': ['public'],
  'POST /auth/register': [
    'public',
    () => ({ ...generateCredentials(), role: 'student', displayName: 'Ava' }),
  ],
  'POST /auth/login': [
    'public',
    ({ student: { email, password } }) => ({ email, password }),
  ],
  'POST /auth/reset-password': [
    'public',
    ({ student, resetCode }) => ({
      email: student.email,
      resetCode,
      newPassword,
    }),
  ],
  'POST /auth/logout': ['anyUser'],
  'POST /auth/logout-all': ['anyUser'],
  'GET /me': ['anyUser'],
  'PATCH /me': ['anyUser', () => ({ displayName: 'Ms. Lee' })],
  'POST /me/password': [
    'anyUser',
    ({ teacher }) => ({ currentPassword: teacher.password, newPassword }),
  ],
  'GET /me/export': ['anyUser'],
  'POST /me/delete': ['anyUser', passwordBody],
  'POST /me/reset-code': ['anyUser', passwordBody],
  'GET /me/password-resets': ['anyUser'],
  'GET /me/reset-permissions': ['anyStudent'],
  'PUT /me/reset-permissions/{teacherId}': [
    'enrolledStudent',
    () => ({ isAllowed: true }),
  ],
  'POST /classes/{id}/students/{studentId}/reset-code': ['owningTeacher'],

  'GET /classes': ['anyUser'],
  'POST /classes': ['anyTeacher', classBody],
  'POST /classes/join': [
    'anyStudent',
    ({ otherClass }) => ({ joinCode: otherClass.joinCode }),
  ],
  'GET /classes/{id}': ['owningTeacher'],
  'PUT /classes/{id}': ['owningTeacher', classBody],
  'POST /classes/{id}/join-code': ['owningTeacher'],
  'POST /classes/{id}/archive': ['owningTeacher'],
  'POST /classes/{id}/restore': ['owningTeacher'],
  'GET /classes/{id}/students': ['owningTeacher'],
  'PUT /classes/{id}/students/{studentId}/roster-name': [
    'owningTeacher',
    () => ({ rosterName: 'Ava C.' }),
  ],
  'DELETE /classes/{id}/students/{studentId}': ['owningTeacher'],

  'GET /orgs': ['anyTeacher'],
  'POST /orgs': ['anyTeacher', () => ({ name: 'Lincoln', type: 'school' })],
  'POST /orgs/join': [
    'anyTeacher',
    ({ otherOrg }) => ({ inviteCode: otherOrg.inviteCode }),
  ],
  'GET /orgs/{id}': ['owningTeacher'],
  'PATCH /orgs/{id}': ['owningTeacher', () => ({ name: 'Roosevelt' })],
  'POST /orgs/{id}/invite-code': ['owningTeacher'],
  'GET /orgs/{id}/members': ['owningTeacher'],
  'DELETE /orgs/{id}/members/{userId}': ['owningTeacher'],

  'GET /standards': ['anyUser'],
  'POST /standards': ['anyTeacher', targetBody],
  'PUT /standards/{id}': ['owningTeacher', targetBody],
  'DELETE /standards/{id}': ['owningTeacher'],
  'GET /assessments': ['anyTeacher'],
  'GET /shared-assessments': ['anyTeacher'],
  'POST /assessments': ['anyTeacher', fixture => fixture.assessmentRequest],
  'GET /assessments/{id}': ['owningTeacher'],
  'PUT /assessments/{id}': [
    'owningTeacher',
    ({ assessmentRequest, assessment }) => ({
      ...assessmentRequest,
      updatedAt: assessment.updatedAt,
    }),
  ],
  'DELETE /assessments/{id}': ['owningTeacher'],
  'POST /assessments/{id}/copy': ['owningTeacher', () => ({})],

  'GET /sessions/live': ['anyUser'],
  'POST /sessions': [
    'owningTeacher',
    ({ schoolClass, assessment }) => ({
      classId: schoolClass.id,
      assessmentId: assessment.id,
      launchMode: 'sequential',
      showFeedback: true,
    }),
  ],
  'PATCH /sessions/{id}': ['owningTeacher', () => ({ showFeedback: false })],
  'DELETE /sessions/{id}': ['owningTeacher'],
  'POST /sessions/{id}/start': ['owningTeacher'],
  'POST /sessions/{id}/end': ['owningTeacher'],
  'GET /sessions/{id}/teacher-snapshot': ['owningTeacher'],
  'GET /sessions/{id}/student-snapshot': ['enrolledStudent'],
  'POST /sessions/{id}/questions': [
    'owningTeacher',
    () => ({ type: 'mc', choices: ['A', 'B'] }),
  ],
  'POST /sessions/{id}/question-runs': [
    'owningTeacher',
    ({ session }) => ({ questionIds: [session.questions[1].id] }),
  ],
  'POST /sessions/{id}/question-runs/close': ['owningTeacher'],
  'POST /question-runs/{id}/close': ['owningTeacher'],
  'POST /question-runs/{id}/repeat': ['owningTeacher'],
  'POST /question-runs/{id}/responses': [
    'enrolledStudent',
    () => ({ answer: 'unit rate' }),
  ],
  'PATCH /session-questions/{id}': [
    'owningTeacher',
    () => ({ isExcluded: true }),
  ],
  'PUT /session-questions/{id}/score-override': [
    'owningTeacher',
    () => ({ normalizedAnswer: 'ratio', isCorrect: true }),
  ],
  'POST /session-questions/{id}/accepted-answers': [
    'owningTeacher',
    () => ({ answer: 'ratio' }),
  ],

  'GET /classes/{id}/flags': ['owningTeacher'],
  'POST /classes/{id}/flags': [
    'owningTeacher',
    ({ classmate }) => ({ studentId: classmate.id }),
  ],
  'POST /classes/{id}/flags/batch': [
    'owningTeacher',
    ({ classmate }) => ({ studentIds: [classmate.id] }),
  ],
  'PATCH /flags/{id}': ['owningTeacher', () => ({ resolved: true })],
  'DELETE /flags/{id}': ['owningTeacher'],

  'GET /sessions/{id}/results': ['owningTeacher'],
  'GET /sessions/{id}/results.csv': ['owningTeacher'],
  'GET /classes/{id}/sessions': ['owningTeacher'],
  'GET /classes/{id}/analytics': ['owningTeacher'],
  'GET /classes/{id}/standards/{standardId}/analytics': ['owningTeacher'],
  'GET /classes/{id}/students/{studentId}/analytics': ['owningTeacher'],
  'GET /classes/{id}/gradebook.csv': ['owningTeacher'],
  'GET /classes/{id}/mastery.csv': ['owningTeacher'],
  'GET /me/progress': ['anyStudent'],
  'GET /goals': ['anyStudent'],
  'POST /goals': ['anyStudent', fixture => fixture.goalRequest],
  'PUT /goals/{id}': ['owningStudent', fixture => fixture.goalRequest],
  'DELETE /goals/{id}': ['owningStudent'],
};
