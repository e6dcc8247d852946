export type SubjectGroup =
  | 'math'
  | 'science'
  | 'socialStudies'
  | 'computing'
  | 'languages'
  | 'reading'
  | 'music'
  | 'art'
  | 'health'
  | 'other';

// The first match wins, so "Computer science" and "Language arts" precede "science" and "art".
const PATTERNS: [SubjectGroup, RegExp][] = [
  ['computing', /comput|coding|program|robot|tec[hn]|inform[aá]t/],
  ['socialStudies', /social|histor|geogra|c[ií]vic|government|econom|pol[ií]t/],
  ['health', /physical ed|educaci[oó]n f|^p\.?e\.?$|health|salud|gym|sport/],
  ['math', /math|matem|lgebra|geometr|c[aá]lcul|trig|statis|estad[ií]s/],
  ['reading', /^ela\b|english|language arts|lengua|read|lect|writ|liter/],
  ['science', /cienc|biolog|chem|qu[ií]mic|physic|f[ií]sic|anatom/],
  ['languages', /langu|idioma|spanish|español|french|franc|ingl|german|latin/],
  ['music', /m[uú]sic|band|choir|coro|orchest|orquest/],
  ['art', /\bart|drama|theat|teatro|design|diseño/],
];

/** Classifies the free text of a subject, in English or Spanish. */
export function getSubjectGroup(subject: string): SubjectGroup {
  const text = subject.trim().toLowerCase();
  return PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? 'other';
}
