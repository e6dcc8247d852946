import { readFile } from 'node:fs/promises';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { PgDialect } from 'drizzle-orm/pg-core';
import pg from 'pg';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createDatabase } from '../../src/db/database.ts';
import { migrateDatabase } from '../../src/db/migrate.ts';
import { classes } from '../../src/db/schema/index.ts';
import { getClassAnalytics } from '../../src/modules/analytics/classAnalytics.ts';
import { storePendingTotals } from '../../src/modules/analytics/storedTotals.ts';
import { createTemporaryDatabase } from '../support/databases.ts';

/** Applies the first `migrationCount` migrations, then loads the data that `version` wrote. */
async function restoreRelease(version: string, migrationCount: number) {
  const { url, drop } = await createTemporaryDatabase();
  const pool = new pg.Pool({ connectionString: url });
  onTestFinished(async () => {
    await pool.end();
    await drop();
  });
  const db = createDatabase(pool);
  const config = { migrationsFolder: 'migrations' };
  const migrations = readMigrationFiles(config).slice(0, migrationCount);
  await new PgDialect().migrate(migrations, db._.session, config);
  const dumpUrl = new URL(`version-${version}.sql`, import.meta.url);
  await pool.query(await readFile(dumpUrl, 'utf8'));
  return { url, pool, db };
}

async function listRowsByTable(pool: pg.Pool) {
  const { rows: tables } = await pool.query(
    `select tablename from pg_tables where schemaname = 'public'`,
  );
  const rowsByTable = {};
  for (const { tablename } of tables) {
    const { rows } = await pool.query(`select * from ${tablename}`);
    rowsByTable[tablename] = rows;
  }
  return rowsByTable;
}

async function readClassAnalytics(db) {
  const [{ id, teacherId }] = await db.select().from(classes);
  return getClassAnalytics({ db }, teacherId, id, {});
}

describe('a database of version 1.0.0', () => {
  // What version 1.0.0 returned for the same data.
  const expectedAnalytics = {
    standards: [{ questionCount: 5, earnedPoints: 5, possiblePoints: 9 }],
    sessions: [{ averagePct: 50 }, { averagePct: 50 }],
    students: [
      { displayName: 'José Núñez', questionCount: 4, masteryPct: 25 },
      { displayName: 'Ava Chen', questionCount: 5, masteryPct: 80 },
    ],
  };

  it('keeps every row and column through the migrations', async () => {
    const { url, pool } = await restoreRelease('1.0.0', 1);
    const originalRows = await listRowsByTable(pool);

    await migrateDatabase(url);

    const migratedRows = await listRowsByTable(pool);
    for (const [tableName, rows] of Object.entries(originalRows)) {
      expect(migratedRows[tableName]).toEqual(
        expect.arrayContaining(rows.map(row => expect.objectContaining(row))),
      );
    }
  });

  it('gives the same figures right after the migrations', async () => {
    const { url, db } = await restoreRelease('1.0.0', 1);

    await migrateDatabase(url);

    expect(await readClassAnalytics(db)).toMatchObject(expectedAnalytics);
  });

  it('gives the same figures once its totals are stored', async () => {
    const { url, db } = await restoreRelease('1.0.0', 1);
    await migrateDatabase(url);

    await storePendingTotals(db);

    expect(await readClassAnalytics(db)).toMatchObject(expectedAnalytics);
  });
});
