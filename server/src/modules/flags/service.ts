import { and, eq, inArray } from 'drizzle-orm';
import type { AppContext } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import { flags } from '../../db/schema/index.ts';
import { createNotFoundError } from '../../http/apiError.ts';
import { formatCursor, isAfterCursor, toPage } from '../../http/cursor.ts';
import { getUserRoom } from '../../realtime/rooms.ts';
import {
  getOwnedClass,
  listEnrolledStudentIds,
  lockOwnedClass,
} from '../classes/access.ts';
import { selectFlags, selectOpenFlags } from './queries.ts';
import type { FlagBatchInput, FlagQuery, FlagUpdate } from './schemas.ts';

const PAGE_SIZE = 100;

// Events go to the teacher's user room, which holds every socket of the
// session's teacher room and also their devices outside the session.

/** A student who has an open flag with the same note keeps it, so a retry adds nothing. */
export async function createFlags(
  { db, clock, publisher }: AppContext,
  teacherId: string,
  classId: string,
  { studentIds, note = '' }: FlagBatchInput,
) {
  const { items, createdIds } = await db.transaction(async tx => {
    await lockOwnedClass(tx, teacherId, classId);
    const enrolledIds = await listEnrolledStudentIds(tx, classId);
    const unknownId = studentIds.find(id => !enrolledIds.includes(id));
    if (unknownId) {
      throw createNotFoundError('student', unknownId);
    }
    const isRequested = and(
      inArray(flags.studentId, studentIds),
      eq(flags.note, note),
    );
    const existingFlags = await selectOpenFlags(tx, classId, isRequested);
    const rows = [...new Set(studentIds)]
      .filter(id => !existingFlags.some(flag => flag.studentId === id))
      .map(studentId => ({
        id: crypto.randomUUID(),
        classId,
        studentId,
        teacherId,
        note,
        createdAt: clock.now(),
      }));
    if (rows.length > 0) {
      await tx.insert(flags).values(rows);
    }
    return {
      items: await selectOpenFlags(tx, classId, isRequested),
      createdIds: new Set<string>(rows.map(({ id }) => id)),
    };
  });
  for (const flag of items.filter(({ id }) => createdIds.has(id))) {
    publisher.publish(getUserRoom(teacherId), 'flagCreated', { flag });
  }
  return items;
}

async function getOwnFlag(db: Database, teacherId: string, flagId: string) {
  const [flag] = await selectFlags(
    db,
    eq(flags.id, flagId),
    eq(flags.teacherId, teacherId),
  );
  if (!flag) {
    throw createNotFoundError('flag', flagId);
  }
  return flag;
}

export async function updateFlag(
  { db, publisher }: AppContext,
  teacherId: string,
  flagId: string,
  { note, resolved }: FlagUpdate,
) {
  const currentFlag = await getOwnFlag(db, teacherId, flagId);
  const updatedRows = await db
    .update(flags)
    .set({ note: note ?? flags.note, resolved: resolved ?? flags.resolved })
    .where(eq(flags.id, flagId))
    .returning();
  const flag = { ...currentFlag, ...updatedRows[0] };
  publisher.publish(getUserRoom(teacherId), 'flagUpdated', { flag });
  return flag;
}

export async function deleteFlag(
  { db, publisher }: AppContext,
  teacherId: string,
  flagId: string,
) {
  const flag = await getOwnFlag(db, teacherId, flagId);
  await db.delete(flags).where(eq(flags.id, flagId));
  publisher.publish(getUserRoom(teacherId), 'flagDeleted', { flag });
}

export async function listFlags(
  { db }: AppContext,
  teacherId: string,
  classId: string,
  { studentId, resolved, cursor }: FlagQuery,
) {
  await getOwnedClass(db, teacherId, classId);
  const rows = await selectFlags(
    db,
    eq(flags.classId, classId),
    studentId ? eq(flags.studentId, studentId) : undefined,
    resolved ? eq(flags.resolved, resolved === 'true') : undefined,
    isAfterCursor(cursor, flags.createdAt, flags.id),
  ).limit(PAGE_SIZE + 1);
  return toPage(rows, PAGE_SIZE, flag => formatCursor(flag.createdAt, flag.id));
}
