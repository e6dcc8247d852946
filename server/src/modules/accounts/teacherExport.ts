import { and, eq, getTableColumns, isNull, sql } from 'drizzle-orm';
import { groupBy } from '../../collections.ts';
import type { Database } from '../../db/database.ts';
import {
  assessments,
  classes,
  enrollments,
  flags,
  orgMembers,
  orgs,
  questions,
  questionStandards,
  standards,
  users,
} from '../../db/schema/index.ts';
import { rosterNameColumn } from '../classes/access.ts';

async function listAssessments(db: Database, teacherId: string) {
  const isOwned = eq(assessments.ownerId, teacherId);
  const standardCodes = db
    .select({ code: standards.code })
    .from(questionStandards)
    .innerJoin(standards, eq(standards.id, questionStandards.standardId))
    .where(eq(questionStandards.questionId, questions.id))
    .orderBy(questionStandards.position);
  const questionRows = await db
    .select({
      ...getTableColumns(questions),
      standardCodes: sql<string[]>`array${standardCodes}`,
    })
    .from(questions)
    .innerJoin(assessments, eq(assessments.id, questions.assessmentId))
    .where(isOwned)
    .orderBy(questions.position);
  const assessmentRows = await db
    .select()
    .from(assessments)
    .where(isOwned)
    .orderBy(assessments.createdAt);
  const questionsByAssessmentId = groupBy(
    questionRows,
    row => row.assessmentId,
  );
  return assessmentRows.map(assessment => ({
    ...assessment,
    questions: questionsByAssessmentId.get(assessment.id) ?? [],
  }));
}

function listFlags(db: Database, teacherId: string) {
  return db
    .select({
      className: classes.name,
      studentName: rosterNameColumn,
      note: flags.note,
      resolved: flags.resolved,
      createdAt: flags.createdAt,
    })
    .from(flags)
    .innerJoin(classes, eq(classes.id, flags.classId))
    .innerJoin(users, eq(users.id, flags.studentId))
    .innerJoin(
      enrollments,
      and(
        eq(enrollments.classId, flags.classId),
        eq(enrollments.studentId, flags.studentId),
      ),
    )
    .where(and(eq(flags.teacherId, teacherId), isNull(enrollments.removedAt)))
    .orderBy(flags.createdAt);
}

export async function exportTeacherData(db: Database, teacherId: string) {
  return {
    classes: await db
      .select()
      .from(classes)
      .where(eq(classes.teacherId, teacherId))
      .orderBy(classes.createdAt),
    orgs: await db
      .select({
        name: orgs.name,
        type: orgs.type,
        joinedAt: orgMembers.joinedAt,
      })
      .from(orgMembers)
      .innerJoin(orgs, eq(orgs.id, orgMembers.orgId))
      .where(eq(orgMembers.userId, teacherId))
      .orderBy(orgMembers.joinSequence),
    customTargets: await db
      .select()
      .from(standards)
      .where(and(eq(standards.ownerId, teacherId), isNull(standards.deletedAt)))
      .orderBy(standards.code),
    assessments: await listAssessments(db, teacherId),
    flags: await listFlags(db, teacherId),
  };
}
