import { Client, escapeIdentifier, type QueryResultRow } from 'pg';

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Runs one statement on its own connection and returns the rows. */
export async function runQuery(
  databaseUrl: string,
  sql: string,
  values: unknown[] = [],
): Promise<QueryResultRow[]> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10_000,
  });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    const { host } = new URL(databaseUrl);
    throw new Error(
      `Cannot connect to PostgreSQL at ${host} (${error.message || error.code}). Start it, or set DATABASE_URL in .env.`,
    );
  });
  try {
    return (await client.query(sql, values)).rows;
  } finally {
    await client.end();
  }
}

/** The URL of the cluster's `postgres` database, from which others are created and dropped. */
export function getMaintenanceUrl(databaseUrl: string): string {
  return replaceDatabaseName(databaseUrl, 'postgres');
}

export async function createDatabaseIfMissing(
  databaseUrl: string,
): Promise<void> {
  const maintenanceUrl = getMaintenanceUrl(databaseUrl);
  const name = getDatabaseName(databaseUrl);
  const rows = await runQuery(
    maintenanceUrl,
    'SELECT 1 FROM pg_database WHERE datname = $1',
    [name],
  );
  if (rows.length === 0) {
    await runQuery(maintenanceUrl, `CREATE DATABASE ${escapeIdentifier(name)}`);
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = escapeIdentifier(getDatabaseName(databaseUrl));
  await runQuery(
    getMaintenanceUrl(databaseUrl),
    `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`,
  );
}
