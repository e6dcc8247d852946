import {
  classes,
  enrollments,
  orgMembers,
  orgs,
  users,
} from '../../server/src/db/schema';
import { hashPassword } from '../../server/src/modules/accounts/passwords';
import {
  periodThreeStudentNames,
  preAlgebraStudentNames,
} from './content/students';
import {
  DEMO_PASSWORD,
  getStudentEmail,
  SCIENCE_TEACHER_EMAIL,
  TEACHER_EMAIL,
} from './logins';
import type { SeedContext } from './seedContext';

function buildUser(
  role: 'teacher' | 'student',
  displayName: string,
  email: string,
) {
  return { id: crypto.randomUUID(), role, displayName, email };
}

const buildStudent = (name: string) =>
  buildUser('student', name, getStudentEmail(name));

/** Creates the accounts, the school and its three classes. */
export async function seedSchool({ db, clock }: SeedContext) {
  const createdAt = clock.now();
  const mathTeacher = buildUser('teacher', 'Ms. Alvarez', TEACHER_EMAIL);
  const scienceTeacher = buildUser(
    'teacher',
    'Mr. Okafor',
    SCIENCE_TEACHER_EMAIL,
  );
  const teachers = [mathTeacher, scienceTeacher];
  const sixthGraders = periodThreeStudentNames.map(buildStudent);
  const seventhGraders = preAlgebraStudentNames.map(buildStudent);
  const passwordHash = await hashPassword(DEMO_PASSWORD);
  await db.insert(users).values(
    [...teachers, ...sixthGraders, ...seventhGraders].map(user => ({
      ...user,
      passwordHash,
      createdAt,
    })),
  );

  const orgId = crypto.randomUUID();
  await db.insert(orgs).values({
    id: orgId,
    name: 'Lincoln Middle School',
    type: 'school',
    inviteCode: 'HN4W8RTK',
    createdAt,
  });
  await db
    .insert(orgMembers)
    .values(
      teachers.map(({ id }) => ({ orgId, userId: id, joinedAt: createdAt })),
    );

  const periodThree = {
    id: crypto.randomUUID(),
    teacherId: mathTeacher.id,
    name: 'Period 3 Math',
    period: '3',
    subject: 'Math',
    joinCode: 'K7M2QX',
    students: sixthGraders,
    startHour: 10,
  };
  const preAlgebra = {
    id: crypto.randomUUID(),
    teacherId: mathTeacher.id,
    name: 'Pre-Algebra',
    period: '5',
    subject: 'Math',
    joinCode: 'R4TD9W',
    students: seventhGraders,
    startHour: 13,
  };
  const lifeScience = {
    id: crypto.randomUUID(),
    teacherId: scienceTeacher.id,
    name: 'Life Science',
    period: '6',
    subject: 'Science',
    joinCode: 'B8XC3N',
    students: sixthGraders.slice(3, 28),
    startHour: 14,
  };
  const demoClasses = [periodThree, preAlgebra, lifeScience];
  await db
    .insert(classes)
    .values(demoClasses.map(demoClass => ({ ...demoClass, createdAt })));
  await db.insert(enrollments).values(
    demoClasses.flatMap(({ id: classId, students }) =>
      students.map(({ id }) => ({
        classId,
        studentId: id,
        joinedAt: createdAt,
      })),
    ),
  );
  return { orgId, periodThree, preAlgebra, lifeScience };
}

export type DemoClass = Awaited<ReturnType<typeof seedSchool>>['periodThree'];
