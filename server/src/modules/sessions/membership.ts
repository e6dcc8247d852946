import type { Pool } from 'pg';
import { createBatchedCall } from '../../db/batching.ts';

const FIND_SESSION_MEMBERS = `
  select classes.teacher_id as "teacherId", array(
    select student_id from enrollments
    where class_id = classes.id and removed_at is null and sessions.state <> 'draft'
  ) as "studentIds"
  from sessions join classes on classes.id = sessions.class_id
  where sessions.id = $1`;

/** Whether a user may join a session's rooms. Batched by session, since a class joins at once. */
export function createMembershipCheck(pool: Pool) {
  return createBatchedCall(
    (request: { userId: string; sessionId: string }) => request.sessionId,
    async ([{ sessionId }]) => {
      const { rows } = await pool.query<{
        teacherId: string | null;
        studentIds: string[];
      }>({
        name: 'find_session_members',
        text: FIND_SESSION_MEMBERS,
        values: [sessionId],
      });
      const memberIds = rows.flatMap(row => [row.teacherId, ...row.studentIds]);
      return ({ userId }) => memberIds.includes(userId);
    },
  );
}

export type MembershipCheck = ReturnType<typeof createMembershipCheck>;
