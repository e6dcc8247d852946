import { randomInt } from 'node:crypto';

// No vowels, so a code spells no word, and none of 0, 1 and L, which are misread.
const CODE_ALPHABET = '23456789BCDFGHJKMNPQRSTVWXZ';

/** A join, invite or reset code. */
export function generateCode(length: number) {
  return Array.from({ length }, () =>
    CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length)),
  ).join('');
}

/** Ignores letter case, spaces, every kind of dash and invisible formatting characters. */
export function normalizeCode(input: string) {
  return input
    .normalize('NFKC')
    .replace(/[\s\p{Dash}\p{Cf}]/gu, '')
    .toUpperCase();
}
