import { getTableName, is } from 'drizzle-orm';
import { PgTable } from 'drizzle-orm/pg-core';
import * as schema from '../../src/db/schema/index.ts';
import { buildAssessmentRequest, createTarget } from './assessments.ts';
import {
  createClass,
  createClassWithStudent,
  enrollStudent,
  joinClass,
  removeStudent,
} from './classes.ts';
import { createClient, registerTeacher } from './clients.ts';
import { createOrg } from './orgs.ts';
import { saveResetCode, setResetPermission } from './recovery.ts';
import {
  launchQuestion,
  startSession,
  submitResponse,
  textQuestion,
} from './sessions.ts';
import type { TestServer } from './testServer.ts';

async function createResource(user, path: string, body: object) {
  return (await user.post(path, body).expect(201)).body;
}

/**
 * One of every resource. `teacher` and `student` own them. `otherTeacher`
 * teaches `classmate` and `removedStudent` in another class.
 */
export async function createFixture(server: TestServer) {
  const { teacher, schoolClass, student } =
    await createClassWithStudent(server);
  const [classmate, removedStudent, otherTeacher] = await Promise.all([
    enrollStudent(server, schoolClass),
    enrollStudent(server, schoolClass),
    registerTeacher(server),
  ]);
  const otherClass = await createClass(otherTeacher);
  await joinClass(classmate, otherClass).expect(201);
  await joinClass(removedStudent, otherClass).expect(201);

  const assessmentRequest = await buildAssessmentRequest(teacher, {
    questions: [textQuestion, {}],
  });
  const assessment = await createResource(
    teacher,
    '/assessments',
    assessmentRequest,
  );
  const session = await startSession(teacher, schoolClass, {
    assessmentId: assessment.id,
  });
  const questionRun = await launchQuestion(teacher, session);
  await submitResponse(student, questionRun, 'ratio').expect(200);
  await submitResponse(removedStudent, questionRun, 'rate').expect(200);
  await removeStudent(teacher, schoolClass, removedStudent).expect(204);
  await setResetPermission(student, teacher, true).expect(200);

  const [standardId] = assessmentRequest.questions[0].standardIds;
  const goalRequest = { standardId, targetPct: 80, dueDate: '2040-06-01' };
  return {
    signedOut: createClient(server),
    teacher,
    otherTeacher,
    student,
    classmate,
    removedStudent,
    schoolClass,
    otherClass,
    assessmentRequest,
    assessment,
    session,
    questionRun,
    standardId,
    goalRequest,
    goal: await createResource(student, '/goals', goalRequest),
    flag: await createResource(teacher, `/classes/${schoolClass.id}/flags`, {
      studentId: student.id,
      note: 'Reteach',
    }),
    target: await createTarget(teacher),
    org: await createOrg(teacher),
    otherOrg: await createOrg(otherTeacher),
    resetCode: await saveResetCode(student),
  };
}

export type Fixture = Awaited<ReturnType<typeof createFixture>>;

const BOOKKEEPING_TABLES = [
  schema.rateLimitCounters,
  schema.socketIoAttachments,
];

// xmin is the transaction that wrote a row, so any insert or update changes the sum.
const FINGERPRINT_QUERY = Object.values(schema)
  .filter(table => is(table, PgTable) && !BOOKKEEPING_TABLES.includes(table))
  .map(getTableName)
  .map(
    name =>
      `select '${name}' as name, count(*), sum(xmin::text::bigint) from ${name}`,
  )
  .join(' union all ');

/** Differs after any write to any table of users' data. */
export async function getDatabaseFingerprint({ context }: TestServer) {
  const { rows } = await context.pool.query({
    name: 'fingerprint',
    text: `${FINGERPRINT_QUERY} order by name`,
  });
  return rows;
}
