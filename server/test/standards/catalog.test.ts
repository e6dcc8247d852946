import { eq, ne } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { standards } from '../../src/db/schema/index.ts';
import { syncCatalog } from '../../src/modules/standards/catalog.ts';
import { startTestServer } from '../support/testServer.ts';

const { db } = await startTestServer();

function listCatalog() {
  return db
    .select()
    .from(standards)
    .where(ne(standards.framework, 'custom'))
    .orderBy(standards.position);
}

const catalog = await listCatalog();

describe('the catalog after migrate', () => {
  it.each([
    ['math', 'commonCore', 517],
    ['ela', 'commonCore', 1019],
    ['science', 'science', 208],
  ])('has every %s standard', (subject, framework, expectedCount) => {
    const rows = catalog.filter(
      row => row.subject === subject && row.framework === framework,
    );

    expect(rows).toHaveLength(expectedCount);
  });

  it('has no empty or placeholder title', () => {
    const placeholders = catalog.filter(
      ({ code, description }) =>
        description.trim().length < 4 ||
        description.includes(code) ||
        /\b(todo|tbd|placeholder|untitled|lorem)\b|^standard \d/i.test(
          description,
        ),
    );

    expect(placeholders).toEqual([]);
  });

  it('repeats no title within a subject and grade', () => {
    const titles = catalog.map(row =>
      [row.subject, row.grade, row.description].join(),
    );

    expect(new Set(titles).size).toBe(catalog.length);
  });

  it('has no spelling of a code that also spells another', () => {
    const codeKeys = catalog.flatMap(row => row.codeKeys);

    expect(
      codeKeys.filter((key, index) => codeKeys.indexOf(key) < index),
    ).toEqual([]);
  });
});

describe('syncCatalog', () => {
  it('updates a changed title and keeps every id', async () => {
    await db
      .update(standards)
      .set({ description: 'Outdated' })
      .where(eq(standards.code, '6.RP.A.2'));

    await syncCatalog(db);

    expect(await listCatalog()).toEqual(catalog);
  });
});
