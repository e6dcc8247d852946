import { randomUUID } from 'node:crypto';
import fc from 'fast-check';

/** FUZZ_SEED and FUZZ_RUNS_PER_INPUT search further than the repeatable default. */
export function getFuzzOptions(inputCount: number) {
  return {
    seed: Number(process.env.FUZZ_SEED ?? 1),
    numRuns: inputCount * Number(process.env.FUZZ_RUNS_PER_INPUT ?? 18),
    endOnFailure: true,
  };
}

function createNestedArray(depth: number) {
  return JSON.parse('['.repeat(depth) + ']'.repeat(depth));
}

const wrongTypes = [
  undefined,
  null,
  true,
  [],
  {},
  [null],
  ['a', 'a'],
  { toString: 1 },
  JSON.parse('{"__proto__": {"a": 1}}'),
];
const numbers = [
  0,
  -1,
  0.5,
  1e-9,
  101,
  2 ** 31,
  2 ** 53,
  1e308,
  '1/0',
  '1e999',
  '9'.repeat(40),
];
const texts = [
  '',
  ' ',
  '\u00a0\u200b',
  'a\0b',
  '\ud800',
  '%',
  '_',
  '\\',
  "'",
  '(',
  '{a,"}',
  'a\r\nb',
  'constructor',
  '😀'.repeat(30),
  '\ufdfa'.repeat(30),
];
const ids = [
  '1',
  '00000000-0000-0000-0000-000000000000',
  randomUUID().toUpperCase(),
  `99999999999999_${randomUUID()}`,
];
const dates = [
  '2027-02-30',
  '0000-01-01',
  '0001-01-01',
  '9999-12-31',
  '0000-01-01T00:00:00Z',
  '0001-01-01T00:00:00+23:59',
  '9999-12-31T23:59:59-23:59',
  '2027-01-01T25:00:00Z',
];
const oversized = [
  'x'.repeat(1001),
  'x'.repeat(200_000),
  Array(5000).fill(0),
  createNestedArray(1000),
];

/** Tried on every input, before the random values. */
export const commonBadValues = [
  'a\0b',
  '\ud800',
  'x'.repeat(1001),
  2 ** 31,
  null,
  {},
];

export const badValue = fc.oneof(
  {
    weight: 5,
    arbitrary: fc.constantFrom(
      ...wrongTypes,
      ...numbers,
      ...texts,
      ...ids,
      ...dates,
      ...oversized,
    ),
  },
  { weight: 1, arbitrary: fc.string({ unit: 'binary' }) },
  { weight: 1, arbitrary: fc.jsonValue({ maxDepth: 2 }) },
);
