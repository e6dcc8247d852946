import { randomUUID } from 'node:crypto';
import type { Database } from '../../src/db/database.ts';
import { users } from '../../src/db/schema/index.ts';

/** Inserts accounts that cannot sign in, skipping the cost of password hashing. Returns their ids. */
export async function insertUsers(
  db: Database,
  role: 'teacher' | 'student',
  userCount: number,
) {
  const rows = Array.from({ length: userCount }, (_, index) => ({
    id: randomUUID(),
    role,
    displayName: `User ${index}`,
    email: `${randomUUID()}@example.com`,
    passwordHash: '',
    createdAt: new Date(),
  }));
  await db.insert(users).values(rows);
  return rows.map(row => row.id);
}
