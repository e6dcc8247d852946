import { fileURLToPath } from 'node:url';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { syncCatalog } from '../modules/standards/catalog.ts';
import { createDatabase } from './database.ts';
import { isUndefinedTable } from './errors.ts';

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

async function countAppliedMigrations(pool: pg.Pool) {
  try {
    const { rows } = await pool.query(
      'select from drizzle.__drizzle_migrations',
    );
    return rows.length;
  } catch (error) {
    if (isUndefinedTable(error)) {
      return 0;
    }
    throw error;
  }
}

/** A database that is ahead passes, so that old processes can restart during an upgrade. */
export async function requireMigratedDatabase(pool: pg.Pool) {
  const appliedCount = await countAppliedMigrations(pool);
  const expectedCount = readMigrationFiles({
    migrationsFolder: MIGRATIONS_DIRECTORY,
  }).length;
  if (appliedCount < expectedCount) {
    throw new Error(
      `The database has ${appliedCount} of ${expectedCount} migrations; run "npm run migrate"`,
    );
  }
}
