import { and, eq, lt, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context.ts';
import { sessions } from '../../db/schema/index.ts';
import { insertStoredScores } from '../analytics/storedScores.ts';
import { getDeadline, getEarliestLiveStart } from './deadline.ts';
import { prepareClassEvent } from './notifications.ts';
import { lockSessions } from './queries.ts';
import { closeRuns, publishRunChanges } from './runTransitions.ts';

/** Ends the live session that matches `condition`, if there is one. */
export async function endLiveSession(
  context: AppContext,
  condition: SQL | undefined,
) {
  const ended = await context.db.transaction(async tx => {
    const [session] = await lockSessions(
      tx,
      and(condition, eq(sessions.state, 'live')),
    );
    if (!session?.startedAt) {
      return undefined;
    }
    // An overdue session ends at its deadline, however late this runs.
    const deadlineMs = getDeadline(session.startedAt).getTime();
    const clock = {
      now: () => new Date(Math.min(context.clock.now().getTime(), deadlineMs)),
    };
    const closedRuns = await closeRuns(tx, clock, session);
    await tx
      .update(sessions)
      .set({ state: 'ended', endedAt: clock.now() })
      .where(eq(sessions.id, session.id));
    await insertStoredScores(tx, [session.id]);
    return {
      closedRuns,
      publish: await prepareClassEvent(context, tx, session, 'sessionEnded'),
    };
  });
  if (ended) {
    publishRunChanges(context, ended);
    ended.publish();
  }
}

/** Safe in several processes at once: the one that gets a session's lock ends it. */
export async function endOverdueSessions(context: AppContext, condition?: SQL) {
  const overdueSessions = await context.db
    .select({ id: sessions.id })
    .from(sessions)
    .where(
      and(
        eq(sessions.state, 'live'),
        lt(sessions.startedAt, getEarliestLiveStart(context.clock.now())),
        condition,
      ),
    );
  for (const { id } of overdueSessions) {
    await endLiveSession(context, eq(sessions.id, id));
  }
}
