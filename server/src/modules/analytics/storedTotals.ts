import { and, inArray, not, sql } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import {
  sessions,
  storedScores,
  storedTotals,
  users,
} from '../../db/schema/index.ts';
import { computeTotals, totalsColumns } from './totals.ts';

const SESSIONS_PER_TRANSACTION = 10;

/** The lock keeps a regrade out until the commit, and other processes skip these sessions. */
async function lockPendingSessions(tx: Database) {
  const rows = await tx
    .select({ id: sessions.id })
    .from(sessions)
    .where(and(sql`${sessions.state} = 'ended'`, not(sessions.hasStoredTotals)))
    .limit(SESSIONS_PER_TRANSACTION)
    .for('no key update', { skipLocked: true });
  return rows.map(row => row.id);
}

/** An account deletion in between would deadlock with the delete, or fail the insert. */
async function lockParticipants(tx: Database, sessionIds: string[]) {
  const participantIds = tx
    .select({ id: storedScores.studentId })
    .from(storedScores)
    .where(inArray(storedScores.sessionId, sessionIds));
  await tx
    .select({ id: users.id })
    .from(users)
    .where(inArray(users.id, participantIds))
    .for('key share');
}

/** Returns whether any session was pending. */
async function storeNextTotals(tx: Database) {
  const sessionIds = await lockPendingSessions(tx);
  if (sessionIds.length === 0) {
    return false;
  }
  await lockParticipants(tx, sessionIds);
  await tx
    .delete(storedTotals)
    .where(inArray(storedTotals.sessionId, sessionIds));
  // The order keeps a session's rows on adjacent pages.
  await tx.execute(sql`
    insert into stored_totals (${totalsColumns})
    ${computeTotals({ viewer: 'server', sessionIds })}
    order by session_id, student_id`);
  await tx
    .update(sessions)
    .set({ hasStoredTotals: true })
    .where(inArray(sessions.id, sessionIds));
  return true;
}

/**
 * Stores the totals of the ended sessions that have none, or were regraded
 * since. It changes no figure, only how long one takes to read.
 */
export async function storePendingTotals(db: Database, signal?: AbortSignal) {
  let hasMore = true;
  while (hasMore && !signal?.aborted) {
    hasMore = await db.transaction(storeNextTotals);
  }
}
