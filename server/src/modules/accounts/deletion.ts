import { and, eq, isNull, notExists } from 'drizzle-orm';
import type { AppContext } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import {
  assessments,
  classes,
  goals,
  sessionQuestionStandards,
  sessions,
  standards,
  users,
} from '../../db/schema/index.ts';
import { deleteEmptyOrgs } from '../orgs/membership.ts';
import { endLiveSession } from '../sessions/endService.ts';
import { listMemberships, notifyUserChanged } from './notifications.ts';
import { confirmPassword, lockConfirmedUser } from './passwordChange.ts';
import { deleteUserTokens, disconnectTokens } from './tokens.ts';
import { getUser } from './users.ts';

/** Deletes the assessments, and then the targets that no student's results or goals use. */
async function deleteLibrary(tx: Database, teacherId: string) {
  const resultTags = tx
    .select()
    .from(sessionQuestionStandards)
    .where(eq(sessionQuestionStandards.standardId, standards.id));
  const studentGoals = tx
    .select()
    .from(goals)
    .where(eq(goals.standardId, standards.id));
  await tx.delete(assessments).where(eq(assessments.ownerId, teacherId));
  await tx
    .delete(standards)
    .where(
      and(
        eq(standards.ownerId, teacherId),
        notExists(resultTags),
        notExists(studentGoals),
      ),
    );
}

/** Classes and the remaining targets outlive their teacher, because students' history refers to them. */
async function archiveTeacherData(tx: Database, teacherId: string, now: Date) {
  await tx
    .update(classes)
    .set({ archived: true })
    .where(eq(classes.teacherId, teacherId));
  await tx
    .update(standards)
    .set({ deletedAt: now })
    .where(and(eq(standards.ownerId, teacherId), isNull(standards.deletedAt)));
}

/** Foreign keys cascade to everything else that the user owns. */
export async function deleteAccount(
  context: AppContext,
  userId: string,
  password: string,
) {
  const confirmedUser = await confirmPassword(context, userId, password);
  const memberships = await listMemberships(context.db, userId);
  const deletedTokens = await context.db.transaction(async tx => {
    await lockConfirmedUser(tx, confirmedUser);
    const { orgIds } = await getUser(tx, userId);
    const userTokens = await deleteUserTokens(tx, userId);
    await deleteLibrary(tx, userId);
    await archiveTeacherData(tx, userId, context.clock.now());
    await tx.delete(users).where(eq(users.id, userId));
    await deleteEmptyOrgs(tx, orgIds);
    return userTokens;
  });
  disconnectTokens(context, deletedTokens);
  // After the commit, when the classes are archived and no session can start.
  for (const { classId } of memberships.taughtClasses) {
    await endLiveSession(context, eq(sessions.classId, classId));
  }
  await notifyUserChanged(context, userId, memberships, 'deleted');
}
