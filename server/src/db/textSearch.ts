import { and, sql, type Column } from 'drizzle-orm';

const STOP_WORDS = new Set(['a', 'an', 'and', 'grade', 'of', 'the', 'with']);
const SUFFIXES = 'ing|ies|es|s|y';
const SUFFIX_PATTERN = new RegExp(
  `(?<=[a-z]{3})(${SUFFIXES})$|(?<=\\d)(st|nd|rd|th)$`,
);

/** The counterpart of `searchTextColumn`. */
export function foldText(text: string) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** `fractions` becomes `fraction`, `adding` becomes `add` and `6th` becomes `6`. */
function removeSuffix(word: string) {
  return word.replace(SUFFIX_PATTERN, '');
}

function listStems(query: string) {
  const words = foldText(query)
    .split(/[\s,]+/)
    .filter(Boolean);
  const keywords = words.filter(word => !STOP_WORDS.has(word));
  return (keywords.length > 0 ? keywords : words).map(removeSuffix);
}

function toPattern(stem: string) {
  const literal = stem
    .replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')
    // Phone keyboards type a curly apostrophe, and hardware ones a straight one.
    .replace(/['\u2019]/g, "['\u2019]");
  // \m is the start of a word, so that `ratio` does not match `operations`.
  return /^[a-z\d]/.test(stem) ? `\\m${literal}` : literal;
}

function matchesStems(column: Column, query: string, wordEndPattern = '') {
  const conditions = listStems(query).map(stem => {
    // The substring test rejects most rows at half the cost of the pattern.
    const [prefix] = stem.split(/['\u2019]/);
    const pattern = toPattern(stem) + wordEndPattern;
    return sql`(strpos(${column}, ${prefix}) > 0 and ${column} ~ ${pattern})`;
  });
  return and(...conditions) ?? sql`false`;
}

/** Whether each word of `query` starts a word of the `searchTextColumn`, in any order. */
export function matchesWords(column: Column, query: string) {
  return matchesStems(column, query);
}

/** Like `matchesWords`, but `ratio` matches only `ratio` and `ratios`, not `rational`. */
export function matchesWholeWords(column: Column, query: string) {
  return matchesStems(column, query, `(e|${SUFFIXES})?\\M`);
}
