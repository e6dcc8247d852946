import { randomBytes } from 'node:crypto';
import pg from 'pg';

const ADMIN_DATABASE_URL =
  process.env.DATABASE_URL ??
  'postgres://postgres:postgres@127.0.0.1:5432/postgres';

function getDatabaseUrl(name: string) {
  const url = new URL(ADMIN_DATABASE_URL);
  url.pathname = name;
  return url.href;
}

async function runAdminStatement(statement: string) {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Creates a uniquely named database, so that several runs can share a cluster. */
export async function createTemporaryDatabase(templateName = 'template0') {
  const name = `bellslip_test_${randomBytes(6).toString('hex')}`;
  await runAdminStatement(`create database ${name} template ${templateName}`);
  return {
    name,
    url: getDatabaseUrl(name),
    drop: () => runAdminStatement(`drop database ${name} with (force)`),
  };
}
