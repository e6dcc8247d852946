import { foldText } from '../../db/textSearch.ts';

const OFFICIAL_PREFIX =
  /^((ccssm?|ngss|math|content|practice|ela|literacy)[^a-z\d]+)+/;

/** Other ways in which districts and textbooks write a catalog code. */
const SPELLINGS: [pattern: RegExp, replacement: string][] = [
  // 6.RP.A.2 without its cluster letter: 6.RP.2
  [/^([K\d]\.[A-Z]+|HS[A-Z]-[A-Z]+)\.[A-Z]\./, '$1.'],
  // HSA-CED.A.1 as the printed standards have it: A-CED.A.1
  [/^HS([A-Z]-)/, '$1'],
  // RL.9-10.1 for one grade of its band: RL.9.1, RL.10.1
  [/^([A-Z]+)\.(\d+)-\d+\./, '$1.$2.'],
  [/^([A-Z]+)\.\d+-(\d+)\./, '$1.$2.'],
  // RL.5.2 with the grade first: 5.RL.2
  [/^([A-Z]+)\.(K|[\d-]+)\./, '$2.$1.'],
  // CCRA.R.1: R.CCR.1
  [/^CCRA\.([A-Z]+)\./, '$1.CCR.'],
  // MP1: SMP1
  [/^MP/, 'SMP'],
];

/**
 * Removes case, the official prefix and separators. A separator between two
 * digits becomes a dot, so `RL.1.10` and `RL.11.0` stay distinct.
 */
export function toCodeKey(text: string) {
  return foldText(text)
    .trim()
    .replace(OFFICIAL_PREFIX, '')
    .replace(/[^\p{L}\d]+/gu, '.')
    .replace(/(?<!\d)\.|\.(?!\d)/g, '');
}

/** The key of every spelling of a catalog code, the official spelling first. */
export function listCodeKeys(code: string) {
  const spellings = SPELLINGS.reduce(
    (known, [pattern, replacement]) => [
      ...new Set([
        ...known,
        ...known.map(spelling => spelling.replace(pattern, replacement)),
      ]),
    ],
    [code],
  );
  const keys = spellings.map(toCodeKey);
  const keysWithoutDots = keys.map(key => key.replaceAll('.', ''));
  return [...new Set([...keys, ...keysWithoutDots])];
}
