import { parseNumber } from './parseNumber.ts';
import type { AnswerFormat } from './types.ts';

const TRUE_FALSE_ANSWERS = ['true', 'false'];

/** Removes case, spacing, composition and quote style. Accents are kept. */
export function normalizeText(text: string): string {
  return text
    .replace(/[\s\u0085\u200B]+/g, ' ')
    .trim()
    .replace(/[\u2018-\u201B\u02BC]/g, "'")
    .replace(/[\u201C-\u201F]/g, '"')
    .toLowerCase()
    .normalize('NFC');
}

function normalizeNumber(text: string, requiresExactForm: boolean) {
  const parsed = parseNumber(text);
  if (!parsed) {
    return null;
  }
  return requiresExactForm ? parsed.form : parsed.value.toFraction();
}

function findChoice(choices: readonly string[], answer: string) {
  return choices.find(choice => choice === answer.trim()) ?? null;
}

/**
 * Returns the string that all equivalent answers share, or null when `answer`
 * is not a valid answer to a question of this format.
 */
export function normalizeAnswer(
  format: AnswerFormat,
  answer: string,
): string | null {
  switch (format.type) {
    case 'mc':
      return findChoice(format.choices, answer);
    case 'tf':
      return findChoice(TRUE_FALSE_ANSWERS, answer);
    case 'numeric':
      return normalizeNumber(answer, format.requiresExactForm);
    case 'text':
      return normalizeText(answer) || null;
  }
}
