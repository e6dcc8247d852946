import type { Pool } from 'pg';
import { createBatchedCall } from '../../db/batching.ts';

interface MembershipRequest {
  userId: string;
  sessionId: string;
}

// The subqueries hide the arrays' length, so that PostgreSQL reuses one plan.
const FIND_MEMBERSHIPS = `
  select request.user_id || request.session_id as "requestKey"
  from unnest((select $1::text[]), (select $2::text[])) as request(user_id, session_id)
  join sessions on sessions.id = request.session_id::uuid
  join classes on classes.id = sessions.class_id
  left join enrollments
    on enrollments.class_id = classes.id and enrollments.student_id = request.user_id::uuid
    and enrollments.removed_at is null and sessions.state <> 'draft'
  where classes.teacher_id = request.user_id::uuid or enrollments.student_id is not null`;

/** Whether a user may join a session's rooms. Batched, since a whole school reconnects at once. */
export function createMembershipCheck(pool: Pool) {
  return createBatchedCall(
    () => 'all',
    async (requests: MembershipRequest[]) => {
      const { rows } = await pool.query<{ requestKey: string }>({
        name: 'find_memberships',
        text: FIND_MEMBERSHIPS,
        values: [
          requests.map(request => request.userId),
          requests.map(request => request.sessionId),
        ],
      });
      const memberKeys = new Set(rows.map(row => row.requestKey));
      return ({ userId, sessionId }: MembershipRequest) =>
        memberKeys.has(userId + sessionId);
    },
  );
}

export type MembershipCheck = ReturnType<typeof createMembershipCheck>;
