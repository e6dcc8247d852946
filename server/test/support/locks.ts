import pg from 'pg';
import { onTestFinished } from 'vitest';

/** Runs `statement` in a transaction that keeps its locks until `release`. */
export async function holdLocks(databaseUrl: string, statement: string) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query(`begin; ${statement}`);
  return {
    async countWaiters() {
      const { rowCount } = await client.query(
        'select from pg_locks where not granted and pg_backend_pid() = any (pg_blocking_pids(pid))',
      );
      return rowCount;
    },
    release: () => client.query('commit'),
  };
}
