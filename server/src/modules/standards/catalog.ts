import { readFile } from 'node:fs/promises';
import { parse } from 'csv-parse/sync';
import { sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../../db/database.ts';
import { standards, standardSubject } from '../../db/schema/index.ts';
import { listCodeKeys } from './codeKeys.ts';
import type { StandardSubject } from './schemas.ts';

const DATA_DIRECTORY = new URL('../../../data/standards/', import.meta.url);

const rowsSchema = z.array(
  z.object({
    grade: z.string().min(1),
    code: z.string().min(1),
    title: z.string().min(1),
  }),
);

async function readSubject(subject: StandardSubject) {
  const content = await readFile(new URL(`${subject}.csv`, DATA_DIRECTORY));
  const rows = rowsSchema.parse(parse(content, { columns: true }));
  return rows.map(({ grade, code, title }): typeof standards.$inferInsert => ({
    framework: subject === 'science' ? 'science' : 'commonCore',
    subject,
    grade,
    code,
    description: title,
    codeKeys: listCodeKeys(code),
  }));
}

/** Upserts the catalog by code, so a standard keeps its id when its title changes. */
export async function syncCatalog(db: Database) {
  const rows = await Promise.all(standardSubject.enumValues.map(readSubject));
  await db
    .insert(standards)
    .values(rows.flat().map((row, position) => ({ ...row, position })))
    .onConflictDoUpdate({
      target: standards.code,
      targetWhere: sql`${standards.framework} <> 'custom'`,
      set: {
        description: sql`excluded.description`,
        grade: sql`excluded.grade`,
        position: sql`excluded.position`,
        codeKeys: sql`excluded.code_keys`,
      },
    });
}
