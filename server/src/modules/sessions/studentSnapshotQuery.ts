import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import {
  classes,
  enrollments,
  questionRuns,
  responses,
  sessionQuestions,
  sessions,
} from '../../db/schema/index.ts';
import { isWithinEnrollmentGap } from '../classes/enrollmentGaps.ts';

/**
 * One row per run, in one statement, so that a run's state and its result agree.
 * Prepared once, because every student runs it after every event.
 */
export function prepareStudentSnapshotQuery(db: Database) {
  const studentId = sql.placeholder('studentId');
  const sessionId = sql.placeholder('sessionId');
  return db
    .select({
      session: sessions,
      className: classes.name,
      joinedAt: enrollments.joinedAt,
      removedAt: enrollments.removedAt,
      question: sessionQuestions,
      isWithinEnrollmentGap: isWithinEnrollmentGap(
        enrollments,
        sessionQuestions,
      ),
      questionRun: questionRuns,
      response: responses,
    })
    .from(sessions)
    .innerJoin(classes, eq(classes.id, sessions.classId))
    .innerJoin(
      enrollments,
      and(
        eq(enrollments.classId, sessions.classId),
        eq(enrollments.studentId, studentId),
      ),
    )
    .leftJoin(sessionQuestions, eq(sessionQuestions.sessionId, sessions.id))
    .leftJoin(questionRuns, eq(questionRuns.questionId, sessionQuestions.id))
    .leftJoin(
      responses,
      and(
        eq(responses.questionRunId, questionRuns.id),
        eq(responses.studentId, studentId),
      ),
    )
    .where(and(eq(sessions.id, sessionId), sql`${sessions.state} <> 'draft'`))
    .orderBy(sessionQuestions.position, questionRuns.runNumber)
    .prepare('select_student_snapshot');
}

export type StudentSnapshotQuery = ReturnType<
  typeof prepareStudentSnapshotQuery
>;

export type SnapshotRow = Awaited<
  ReturnType<StudentSnapshotQuery['execute']>
>[number];
