import { limits } from '../../services/api';

export const KEY_ROWS = [
  ['7', '8', '9', 'backspace'],
  ['4', '5', '6', '/'],
  ['1', '2', '3', '-'],
  ['0', '.', ' '],
] as const;

export type Key = (typeof KEY_ROWS)[number][number];

/** The same keys in one row fewer, which leaves room for the question. */
export const DENSE_KEY_ROWS: Key[][] = [
  ['7', '8', '9', '/', 'backspace'],
  ['4', '5', '6', '-', ' '],
  ['1', '2', '3', '0', '.'],
];

/** Returns the text after one key press. Minus toggles the sign, whenever it is pressed. */
export function applyKey(text: string, key: Key): string {
  if (key === 'backspace') {
    return text.slice(0, -1);
  }
  if (key === '-' && /^[-\u2212]/.test(text)) {
    return text.slice(1);
  }
  // A leading or repeated space would be invisible.
  const isRedundantSpace = key === ' ' && !/\d$/.test(text);
  if (isRedundantSpace || text.length >= limits.numericAnswerMaxLength) {
    return text;
  }
  return key === '-' ? `-${text}` : text + key;
}
