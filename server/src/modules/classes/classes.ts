import type { AppContext } from '../../context.ts';
import { getFirstRow } from '../../db/database.ts';
import { classes } from '../../db/schema/index.ts';
import { writeUniqueCode } from '../../db/uniqueCode.ts';
import { ApiError } from '../../http/apiError.ts';
import { limits } from '../../limits.ts';
import { isOwnedClass, lockOwnedClass } from './access.ts';
import { notifyClassChanged } from './notifications.ts';
import { findLiveSessionId, getTeacherClass } from './queries.ts';
import type { ClassRequest } from './schemas.ts';

const JOIN_CODE = {
  constraint: 'classes_joinCode_unique',
  length: limits.joinCodeLength,
};

async function publishClass(
  context: AppContext,
  teacherId: string,
  classId: string,
) {
  const schoolClass = await getTeacherClass(context.db, teacherId, classId);
  await notifyClassChanged(context, teacherId, classId);
  return schoolClass;
}

export async function createClass(
  context: AppContext,
  teacherId: string,
  request: ClassRequest,
) {
  const createdAt = context.clock.now();
  const rows = await writeUniqueCode(JOIN_CODE, joinCode =>
    context.db
      .insert(classes)
      .values({ ...request, teacherId, joinCode, createdAt })
      .returning({ id: classes.id }),
  );
  return publishClass(context, teacherId, getFirstRow(rows).id);
}

export async function updateClass(
  context: AppContext,
  teacherId: string,
  classId: string,
  changes: ClassRequest | { joinCode: string } | { archived: false },
) {
  await context.db
    .update(classes)
    .set(changes)
    .where(isOwnedClass(teacherId, classId));
  return publishClass(context, teacherId, classId);
}

export function replaceJoinCode(
  context: AppContext,
  teacherId: string,
  classId: string,
) {
  return writeUniqueCode(JOIN_CODE, joinCode =>
    updateClass(context, teacherId, classId, { joinCode }),
  );
}

export async function archiveClass(
  context: AppContext,
  teacherId: string,
  classId: string,
) {
  await context.db.transaction(async tx => {
    await lockOwnedClass(tx, teacherId, classId);
    const sessionId = await findLiveSessionId(tx, classId);
    if (sessionId) {
      throw new ApiError(
        'archiveBlockedBySession',
        `class ${classId} cannot be archived while session ${sessionId} is live`,
      );
    }
    await tx
      .update(classes)
      .set({ archived: true })
      .where(isOwnedClass(teacherId, classId));
  });
  return publishClass(context, teacherId, classId);
}
