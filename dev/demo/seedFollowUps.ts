import { flags, goals } from '../../server/src/db/schema';
import { DEMO_STUDENT_NAME } from './logins';
import { getPastDate, getRequired, type SeedContext } from './seedContext';
import type { Library } from './seedLibrary';
import type { DemoClass } from './seedSchool';

const demoFlags = [
  {
    studentName: 'Dante Reed',
    note: 'Flips the two quantities. Try a double number line.',
    ageDays: 6,
    resolved: false,
  },
  {
    studentName: 'Liam Nguyen',
    note: 'Adds instead of multiplying to scale a ratio.',
    ageDays: 13,
    resolved: false,
  },
  {
    studentName: 'Jada Williams',
    note: 'Forgets to halve for triangles. Reviewed at lunch.',
    ageDays: 41,
    resolved: true,
  },
  {
    studentName: 'Dante Reed',
    note: 'Lines decimals up from the right.',
    ageDays: 88,
    resolved: true,
  },
];

const demoGoals = [
  { standardCode: '6.RP.A.1', targetPct: 85, dueInDays: 12 },
  { standardCode: 'MS-LS1-2', targetPct: 80, dueInDays: 24 },
  { standardCode: '6.NS.A.1', targetPct: 90, dueInDays: 48 },
];

/** Adds the teacher's flags and the demo student's goals. */
export async function seedFollowUps(
  { db }: SeedContext,
  library: Library,
  { id: classId, teacherId, students }: DemoClass,
) {
  const studentIdsByName = new Map(
    students.map(({ id, displayName }) => [displayName, id]),
  );
  await db.insert(flags).values(
    demoFlags.map(({ studentName, note, ageDays, resolved }) => ({
      classId,
      teacherId,
      studentId: getRequired(studentIdsByName, studentName),
      note,
      resolved,
      createdAt: getPastDate(ageDays, 11),
    })),
  );
  await db.insert(goals).values(
    demoGoals.map(({ standardCode, targetPct, dueInDays }, index) => ({
      studentId: getRequired(studentIdsByName, DEMO_STUDENT_NAME),
      standardId: library.getStandardId(standardCode),
      targetPct,
      dueDate: getPastDate(-dueInDays, 12).toISOString().slice(0, 10),
      createdAt: getPastDate(20 - index, 16),
    })),
  );
}
