import { fileURLToPath } from 'node:url';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { syncCatalog } from '../modules/standards/catalog.ts';
import { createDatabase } from './database.ts';

const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('../../migrations', import.meta.url),
);

/**
 * Applies pending migrations and updates the standards catalog. Safe to
 * repeat, and to run from several hosts at once.
 */
export async function migrateDatabase(databaseUrl: string) {
  // One connection, so that the advisory lock covers every statement.
  const pool = new pg.Pool({ connectionString: databaseUrl, max: 1, min: 1 });
  try {
    await pool.query(`select pg_advisory_lock(hashtext('bellslip.migrate'))`);
    const db = createDatabase(pool);
    await migrate(db, { migrationsFolder: MIGRATIONS_DIRECTORY });
    await syncCatalog(db);
  } finally {
    await pool.end();
  }
}
