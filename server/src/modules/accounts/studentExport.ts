import { eq, sql } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import {
  classes,
  enrollments,
  goals,
  questionRuns,
  responses,
  sessionQuestions,
  sessions,
  standards,
} from '../../db/schema/index.ts';
import { listResetPermissions } from './resetPermissions.ts';

function listClasses(db: Database, studentId: string) {
  return db
    .select({
      name: classes.name,
      period: classes.period,
      subject: classes.subject,
      joinedAt: enrollments.joinedAt,
      removedAt: enrollments.removedAt,
    })
    .from(enrollments)
    .innerJoin(classes, eq(classes.id, enrollments.classId))
    .where(eq(enrollments.studentId, studentId))
    .orderBy(enrollments.joinedAt);
}

function listResponses(db: Database, studentId: string) {
  const isResultVisible = sql`${sessions.showFeedback} and ${sessionQuestions.closedAt} is not null`;
  return db
    .select({
      className: classes.name,
      sessionTitle: sessions.title,
      prompt: sessionQuestions.prompt,
      answer: responses.answer,
      isCorrect: sql<
        boolean | null
      >`case when ${isResultVisible} then ${responses.isCorrect} end`,
      submittedAt: responses.submittedAt,
    })
    .from(responses)
    .innerJoin(questionRuns, eq(questionRuns.id, responses.questionRunId))
    .innerJoin(
      sessionQuestions,
      eq(sessionQuestions.id, questionRuns.questionId),
    )
    .innerJoin(sessions, eq(sessions.id, questionRuns.sessionId))
    .innerJoin(classes, eq(classes.id, sessions.classId))
    .where(eq(responses.studentId, studentId))
    .orderBy(responses.submittedAt);
}

function listGoals(db: Database, studentId: string) {
  return db
    .select({
      standardCode: standards.code,
      targetPct: goals.targetPct,
      dueDate: goals.dueDate,
    })
    .from(goals)
    .innerJoin(standards, eq(standards.id, goals.standardId))
    .where(eq(goals.studentId, studentId))
    .orderBy(goals.createdAt);
}

export async function exportStudentData(db: Database, studentId: string) {
  return {
    classes: await listClasses(db, studentId),
    responses: await listResponses(db, studentId),
    goals: await listGoals(db, studentId),
    resetPermissions: await listResetPermissions(db, studentId),
  };
}
