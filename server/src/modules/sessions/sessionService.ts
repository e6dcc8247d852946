import { and, eq, isNotNull } from 'drizzle-orm';
import type { AppContext } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import {
  assessments,
  sessionQuestions,
  sessions,
} from '../../db/schema/index.ts';
import { ApiError, createNotFoundError } from '../../http/apiError.ts';
import { lockOwnedClass, requireActiveClass } from '../classes/access.ts';
import { findLiveSessionId } from '../classes/queries.ts';
import { endLiveSession, endOverdueSessions } from './endService.ts';
import type { SessionInput } from './inputSchemas.ts';
import { prepareClassEvent } from './notifications.ts';
import { getOwnSession, lockOwnSession, type SessionRow } from './queries.ts';
import { copyQuestions, listSessionQuestions } from './sessionQuestions.ts';

const DEFAULT_AD_HOC_TITLE = 'Quick question';

async function getSession(db: Database, teacherId: string, sessionId: string) {
  const session = await getOwnSession(db, teacherId, sessionId);
  return { ...session, questions: await listSessionQuestions(db, sessionId) };
}

/** The lock orders starts within the class, and makes archiving it wait. */
async function lockActiveClass(tx: Database, teacherId: string, id: string) {
  requireActiveClass(await lockOwnedClass(tx, teacherId, id));
}

/** The lock makes an edit or a deletion of the assessment wait. */
async function lockOwnAssessment(tx: Database, teacherId: string, id: string) {
  const [assessment] = await tx
    .select({
      title: assessments.title,
      format: assessments.format,
      kind: assessments.kind,
    })
    .from(assessments)
    .where(and(eq(assessments.id, id), eq(assessments.ownerId, teacherId)))
    .for('share');
  if (!assessment) {
    throw createNotFoundError('assessment', id);
  }
  return assessment;
}

export function createSession(
  { db, clock }: AppContext,
  teacherId: string,
  { title = DEFAULT_AD_HOC_TITLE, ...input }: SessionInput,
) {
  return db.transaction(async tx => {
    await lockActiveClass(tx, teacherId, input.classId);
    const description = input.assessmentId
      ? await lockOwnAssessment(tx, teacherId, input.assessmentId)
      : { title, kind: 'formative' as const };
    const id = crypto.randomUUID();
    await tx.insert(sessions).values({
      ...input,
      ...description,
      id,
      state: 'draft',
      createdAt: clock.now(),
    });
    return getSession(tx, teacherId, id);
  });
}

async function requireStartable(tx: Database, session: SessionRow) {
  if (session.state === 'ended') {
    throw new ApiError('sessionNotLive', `session ${session.id} has ended`);
  }
  if (session.format !== null && session.assessmentId === null) {
    throw createNotFoundError('the assessment of session', session.id);
  }
  if (await findLiveSessionId(tx, session.classId)) {
    throw new ApiError(
      'liveSessionExists',
      `class ${session.classId} already has a live session`,
    );
  }
}

/** Starting a session that is live already changes nothing. */
export async function startSession(
  context: AppContext,
  teacherId: string,
  sessionId: string,
) {
  const { db, clock } = context;
  const { classId, assessmentId } = await getOwnSession(
    db,
    teacherId,
    sessionId,
  );
  await endOverdueSessions(context, eq(sessions.classId, classId));
  const publish = await db.transaction(async tx => {
    await lockActiveClass(tx, teacherId, classId);
    const assessment = assessmentId
      ? await lockOwnAssessment(tx, teacherId, assessmentId)
      : undefined;
    const session = await lockOwnSession(tx, teacherId, sessionId);
    if (session.state === 'live') {
      return undefined;
    }
    await requireStartable(tx, session);
    if (assessmentId) {
      await copyQuestions(
        tx,
        sessionId,
        assessmentId,
        assessment?.format === 'poll',
      );
    }
    await tx
      .update(sessions)
      .set({ ...assessment, state: 'live', startedAt: clock.now() })
      .where(eq(sessions.id, sessionId));
    return prepareClassEvent(context, tx, session, 'sessionStarted');
  });
  publish?.();
  return getSession(db, teacherId, sessionId);
}

export async function endSession(
  context: AppContext,
  teacherId: string,
  sessionId: string,
) {
  const { state } = await getOwnSession(context.db, teacherId, sessionId);
  if (state === 'draft') {
    throw new ApiError('sessionNotLive', `session ${sessionId} is a draft`);
  }
  await endLiveSession(context, eq(sessions.id, sessionId));
  return getSession(context.db, teacherId, sessionId);
}

export async function setShowFeedback(
  context: AppContext,
  teacherId: string,
  sessionId: string,
  showFeedback: boolean,
) {
  const publish = await context.db.transaction(async tx => {
    const session = await lockOwnSession(tx, teacherId, sessionId);
    await tx
      .update(sessions)
      .set({ showFeedback })
      .where(eq(sessions.id, sessionId));
    if (showFeedback) {
      await tx
        .update(sessionQuestions)
        .set({ wasFeedbackShown: true })
        .where(
          and(
            eq(sessionQuestions.sessionId, sessionId),
            isNotNull(sessionQuestions.closedAt),
          ),
        );
    }
    return prepareClassEvent(context, tx, session, 'sessionUpdated');
  });
  publish();
  return getSession(context.db, teacherId, sessionId);
}

export async function deleteSession(
  context: AppContext,
  teacherId: string,
  sessionId: string,
) {
  const publish = await context.db.transaction(async tx => {
    const session = await lockOwnSession(tx, teacherId, sessionId);
    if (session.state === 'live') {
      throw new ApiError('sessionStillLive', `session ${sessionId} is live`);
    }
    await tx.delete(sessions).where(eq(sessions.id, sessionId));
    return prepareClassEvent(context, tx, session, 'sessionDeleted');
  });
  publish();
}
