import { and, eq, getTableColumns, type SQL } from 'drizzle-orm';
import { indexBy } from '../../collections.ts';
import type { AppContext } from '../../context.ts';
import { getFirstRow, type Database } from '../../db/database.ts';
import { goals, standards } from '../../db/schema/index.ts';
import {
  ApiError,
  createInvalidFieldError,
  createNotFoundError,
} from '../../http/apiError.ts';
import { limits } from '../../limits.ts';
import { lockUser } from '../accounts/users.ts';
import { standardMastery } from '../analytics/aggregations.ts';
import { EMPTY_MASTERY } from '../analytics/queries.ts';
import { aggregateResults } from '../analytics/aggregateResults.ts';
import { isSelectableBy } from '../standards/access.ts';
import type { GoalInput } from './schemas.ts';

function isOwnGoal(studentId: string, goalId: string) {
  return and(eq(goals.id, goalId), eq(goals.studentId, studentId));
}

function getGoalProgress(masteryPct: number | null, targetPct: number) {
  return masteryPct === null
    ? { progressPct: null, isMet: false }
    : {
        progressPct: Math.min(100, (100 * masteryPct) / targetPct),
        isMet: masteryPct >= targetPct,
      };
}

async function getMasteryByStandard(db: Database, studentId: string) {
  const figures = await aggregateResults(
    db,
    { viewer: 'student', studentId },
    { standardMastery },
  );
  return indexBy(figures.standardMastery, mastery => mastery.standardId);
}

/** Earliest due date first. */
export async function listGoals(
  db: Database,
  studentId: string,
  condition?: SQL,
) {
  const rows = await db
    .select({
      ...getTableColumns(goals),
      code: standards.code,
      description: standards.description,
    })
    .from(goals)
    .innerJoin(standards, eq(standards.id, goals.standardId))
    .where(and(eq(goals.studentId, studentId), condition))
    .orderBy(goals.dueDate, goals.createdAt, goals.id);
  const masteryByStandard = await getMasteryByStandard(db, studentId);
  return rows.map(goal => {
    const mastery = masteryByStandard.get(goal.standardId) ?? EMPTY_MASTERY;
    const progress = getGoalProgress(mastery.masteryPct, goal.targetPct);
    return { ...goal, ...mastery, ...progress };
  });
}

async function getGoal(db: Database, studentId: string, goalId: string) {
  const [goal] = await listGoals(db, studentId, eq(goals.id, goalId));
  if (!goal) {
    throw createNotFoundError('goal', goalId);
  }
  return goal;
}

/** My progress also lists deleted targets, so those can have a goal too. */
async function requireVisibleStandard(
  db: Database,
  studentId: string,
  standardId: string,
) {
  const isSelectable = and(
    eq(standards.id, standardId),
    isSelectableBy(db, { id: studentId, role: 'student' }),
  );
  const isVisible =
    (await db.$count(standards, isSelectable)) > 0 ||
    (await getMasteryByStandard(db, studentId)).has(standardId);
  if (!isVisible) {
    throw createInvalidFieldError(
      'standardId',
      { code: 'invalid' },
      `${standardId} is neither a catalog standard nor a target on which the student was assessed`,
    );
  }
}

export async function createGoal(
  { db, clock }: AppContext,
  studentId: string,
  input: GoalInput,
) {
  await requireVisibleStandard(db, studentId, input.standardId);
  const { id } = await db.transaction(async tx => {
    // Serializes the student's inserts, so that concurrent ones cannot exceed the limit.
    await lockUser(tx, studentId);
    const goalCount = await tx.$count(goals, eq(goals.studentId, studentId));
    if (goalCount >= limits.maxGoalsPerStudent) {
      throw new ApiError(
        'tooManyGoals',
        `the student has ${goalCount} goals; the maximum is ${limits.maxGoalsPerStudent}`,
      );
    }
    const values = { ...input, studentId, createdAt: clock.now() };
    return getFirstRow(await tx.insert(goals).values(values).returning());
  });
  return getGoal(db, studentId, id);
}

export async function updateGoal(
  { db }: AppContext,
  studentId: string,
  goalId: string,
  input: GoalInput,
) {
  const [goal] = await db
    .select()
    .from(goals)
    .where(isOwnGoal(studentId, goalId));
  if (!goal) {
    throw createNotFoundError('goal', goalId);
  }
  // A goal keeps its standard even after the sessions that assessed it are deleted.
  if (input.standardId !== goal.standardId) {
    await requireVisibleStandard(db, studentId, input.standardId);
  }
  await db.update(goals).set(input).where(isOwnGoal(studentId, goalId));
  return getGoal(db, studentId, goalId);
}

export async function deleteGoal(
  { db }: AppContext,
  studentId: string,
  goalId: string,
) {
  const deletedGoals = await db
    .delete(goals)
    .where(isOwnGoal(studentId, goalId))
    .returning();
  if (deletedGoals.length === 0) {
    throw createNotFoundError('goal', goalId);
  }
}
