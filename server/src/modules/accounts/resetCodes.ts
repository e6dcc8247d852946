import { addMilliseconds, HOUR_MS, MINUTE_MS } from '../../clock.ts';
import { generateCode, normalizeCode } from '../../codes.ts';
import type { AppContext } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import { resetCodes } from '../../db/schema/index.ts';
import { ApiError } from '../../http/apiError.ts';
import { hashSecret } from '../../http/authentication.ts';
import { limits } from '../../limits.ts';
import { getOwnedClass, requireEnrollment } from '../classes/access.ts';
import { confirmPassword, lockConfirmedUser } from './passwordChange.ts';
import { hasResetPermission } from './resetPermissions.ts';
import { findUserByEmail, lockUser } from './users.ts';

const CODE_GROUP_LENGTH = 4;

// A teacher reads the code aloud, so it is short and expires soon.
const codeSettings = {
  saved: { groupCount: 4, lifetimeMs: null },
  teacher: {
    groupCount: 2,
    lifetimeMs: limits.issuedResetCodeMinutes * MINUTE_MS,
  },
  operator: {
    groupCount: 4,
    lifetimeMs: limits.operatorResetCodeHours * HOUR_MS,
  },
};

export function hashResetCode(userId: string, resetCode: string) {
  return hashSecret(`${userId}:${normalizeCode(resetCode)}`);
}

/** Replaces the user's earlier code from the same source. */
async function storeResetCode(
  db: Database,
  now: Date,
  userId: string,
  source: keyof typeof codeSettings,
  issuerId: string | null = null,
) {
  const { groupCount, lifetimeMs } = codeSettings[source];
  const resetCode = Array.from({ length: groupCount }, () =>
    generateCode(CODE_GROUP_LENGTH),
  ).join('-');
  const expiresAt =
    lifetimeMs === null ? null : addMilliseconds(now, lifetimeMs);
  const columns = {
    codeHash: hashResetCode(userId, resetCode),
    issuerId,
    createdAt: now,
    expiresAt,
  };
  await db
    .insert(resetCodes)
    .values({ userId, source, ...columns })
    .onConflictDoUpdate({
      target: [resetCodes.userId, resetCodes.source],
      set: columns,
    });
  return { resetCode, expiresAt };
}

export async function issueSavedResetCode(
  context: AppContext,
  userId: string,
  password: string,
) {
  const confirmedUser = await confirmPassword(context, userId, password);
  return context.db.transaction(async tx => {
    await lockConfirmedUser(tx, confirmedUser);
    return storeResetCode(tx, context.clock.now(), userId, 'saved');
  });
}

export function issueTeacherResetCode(
  { db, clock }: AppContext,
  teacherId: string,
  classId: string,
  studentId: string,
) {
  return db.transaction(async tx => {
    await getOwnedClass(tx, teacherId, classId);
    await requireEnrollment(tx, { classId, studentId });
    await lockUser(tx, studentId);
    if (!(await hasResetPermission(tx, studentId, teacherId))) {
      throw new ApiError(
        'resetNotAllowed',
        `student ${studentId} has not allowed this teacher to issue reset codes`,
      );
    }
    return storeResetCode(tx, clock.now(), studentId, 'teacher', teacherId);
  });
}

/** Returns undefined if no account has `email`. */
export async function issueOperatorResetCode(
  db: Database,
  now: Date,
  email: string,
) {
  const user = await findUserByEmail(db, email);
  return user && storeResetCode(db, now, user.id, 'operator');
}
