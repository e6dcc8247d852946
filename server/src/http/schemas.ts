import { z } from 'zod';
import { normalizeCode } from '../codes.ts';
import { limits } from '../limits.ts';
import { describeIssue } from './validation.ts';

/** Lower case, because ids are also compared as text, as in room names. */
export const idSchema = z.guid().toLowerCase();

export const idParamsSchema = z.object({ id: idSchema });

/** For responses and events: a `Date` that is sent as an ISO 8601 string. */
export const instantSchema = z.date();

/** PostgreSQL cannot store NUL, and would alter a lone surrogate. */
export const storableStringSchema = z
  .string()
  .refine(
    value => !value.includes('\0') && value.isWellFormed(),
    describeIssue('invalidCharacter', 'contains NUL or a lone surrogate'),
  );

/** Trimmed text that may be empty. */
export function createTextSchema(maxLength: number) {
  // Without `abort`, later steps would still run, and Unicode normalization of
  // an oversized value can block the event loop for minutes.
  return storableStringSchema.trim().max(maxLength, { abort: true });
}

export function createRequiredTextSchema(maxLength: number) {
  return createTextSchema(maxLength).min(1);
}

/** Missing, null and blank all become null. */
export function createOptionalTextSchema(maxLength: number) {
  return createTextSchema(maxLength)
    .nullish()
    .transform(value => value || null);
}

/** A join or invite code as it was typed. */
export const codeSchema = createRequiredTextSchema(
  limits.typedCodeMaxLength,
).transform(normalizeCode);

export function createListSchema<Item extends z.ZodType>(
  id: string,
  itemSchema: Item,
) {
  return z.object({ items: z.array(itemSchema) }).meta({ id });
}

/** A list that can grow without bound. `nextCursor` is null on the last page. */
export function createPageSchema<Item extends z.ZodType>(
  id: string,
  itemSchema: Item,
) {
  return z
    .object({ items: z.array(itemSchema), nextCursor: z.string().nullable() })
    .meta({ id });
}
