import { and, eq, isNull, sql } from 'drizzle-orm';
import type { AppContext } from '../../context.ts';
import { getFirstRow, type Database } from '../../db/database.ts';
import { isUniqueViolation } from '../../db/errors.ts';
import { standards } from '../../db/schema/index.ts';
import { ApiError, createNotFoundError } from '../../http/apiError.ts';
import { toCodeKey } from './codeKeys.ts';
import { standardColumns } from './queries.ts';
import type { TargetRequest } from './schemas.ts';

function toTargetRow(ownerId: string, { code, description }: TargetRequest) {
  return {
    framework: 'custom' as const,
    ownerId,
    code,
    description,
    codeKeys: [toCodeKey(code)].filter(Boolean),
  };
}

function isActiveTargetOf(ownerId: string) {
  return and(eq(standards.ownerId, ownerId), isNull(standards.deletedAt));
}

async function refuseTakenCode<Row>(code: string, write: Promise<Row[]>) {
  try {
    return await write;
  } catch (error) {
    if (isUniqueViolation(error, 'standards_target_code')) {
      throw new ApiError(
        'targetCodeTaken',
        `code "${code}" belongs to another target of this teacher`,
        { fields: { code: { code: 'duplicate' } } },
      );
    }
    throw error;
  }
}

export async function createTarget(
  { db }: AppContext,
  teacherId: string,
  request: TargetRequest,
) {
  const rows = await refuseTakenCode(
    request.code,
    db
      .insert(standards)
      .values(toTargetRow(teacherId, request))
      .returning(standardColumns),
  );
  return getFirstRow(rows);
}

export async function updateTarget(
  { db }: AppContext,
  teacherId: string,
  targetId: string,
  request: TargetRequest,
) {
  const [target] = await refuseTakenCode(
    request.code,
    db
      .update(standards)
      .set(toTargetRow(teacherId, request))
      .where(and(eq(standards.id, targetId), isActiveTargetOf(teacherId)))
      .returning(standardColumns),
  );
  if (!target) {
    throw createNotFoundError('target', targetId);
  }
  return target;
}

/** Hides the target from pickers. Questions, results and goals keep it. */
export async function deleteTarget(
  { db, clock }: AppContext,
  teacherId: string,
  targetId: string,
) {
  const rows = await db
    .update(standards)
    .set({ deletedAt: clock.now() })
    .where(and(eq(standards.id, targetId), isActiveTargetOf(teacherId)))
    .returning({ id: standards.id });
  if (rows.length === 0) {
    throw createNotFoundError('target', targetId);
  }
}

/** Returns the id of the teacher's target with the code of `target`, which is created if missing. */
export async function ensureTarget(
  db: Database,
  teacherId: string,
  target: TargetRequest,
) {
  await db
    .insert(standards)
    .values(toTargetRow(teacherId, target))
    .onConflictDoNothing();
  const rows = await db
    .select({ id: standards.id })
    .from(standards)
    .where(
      and(
        isActiveTargetOf(teacherId),
        sql`lower(${standards.code}) = lower(${target.code})`,
      ),
    );
  return getFirstRow(rows).id;
}
