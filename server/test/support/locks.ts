import pg from 'pg';
import { expect, onTestFinished } from 'vitest';

/** Runs `statement` in a transaction that keeps its locks until `release`. */
export async function holdLocks(databaseUrl: string, statement: string) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query(`begin; ${statement}`);
  return {
    /** Includes the queries that wait for another waiter. */
    async countWaiters() {
      await client.query('select pg_stat_clear_snapshot()');
      const { rowCount } = await client.query(
        `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
      );
      return rowCount;
    },
    release: () => client.query('commit'),
  };
}

export function buildRowLock(tableName: string, { id }: { id: string }) {
  return `select from ${tableName} where id = '${id}' for update`;
}

/**
 * Holds the locks of `statement`, and starts each action once the previous
 * ones are blocked. Then lets all of them finish, and returns their results.
 */
export async function runInterleaved(
  databaseUrl: string,
  statement: string,
  ...actions: (() => PromiseLike<unknown>)[]
) {
  const lock = await holdLocks(databaseUrl, statement);
  const results = [];
  for (const action of actions) {
    results.push(Promise.resolve(action()));
    await expect.poll(lock.countWaiters).toBe(results.length);
  }
  await lock.release();
  return Promise.all(results);
}
