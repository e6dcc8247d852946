import type { Schemas } from '../../src/services/api/types';

const CREATED_AT = '2026-09-03T15:00:00.000Z';

export function buildClass(overrides = {}): Schemas['Class'] {
  return {
    id: 'class-1',
    teacherId: 'teacher-1',
    name: 'Period 3 Math',
    period: '3',
    subject: 'Math',
    joinCode: 'K7M2QX',
    archived: false,
    studentCount: 1,
    openFlagCount: 0,
    flaggedStudentCount: 0,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildRosterStudent(overrides = {}): Schemas['RosterStudent'] {
  return {
    studentId: 'student-1',
    displayName: 'Maya Chen',
    accountName: 'Maya Chen',
    rosterName: null,
    openFlagCount: 0,
    isResetAllowed: false,
    joinedAt: CREATED_AT,
    ...overrides,
  };
}

export function buildOrg(overrides = {}): Schemas['Org'] {
  return {
    id: 'org-1',
    name: 'Lincoln Middle School',
    type: 'school',
    inviteCode: 'BCDF2345',
    memberCount: 2,
    isAdmin: true,
    ownAssessmentCount: 0,
    createdAt: CREATED_AT,
    ...overrides,
  };
}
