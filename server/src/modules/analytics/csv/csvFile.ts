import { stringify } from 'csv-stringify/sync';

export type Cell = string | number | null;

// A spreadsheet would turn the fraction 3/4 into a date, and the ratio 2:3 into a time.
const DATE_LIKE_TEXT = /^\d+( \d+)? ?[/:-] ?\d+([/:-]\d+)?$/;

export function createCsvFile(name: string, rows: Cell[][]) {
  const content = stringify(rows, {
    // Without it, Excel reads UTF-8 as the system's legacy encoding.
    bom: true,
    record_delimiter: 'windows',
    escape_formulas: true,
    quoted_string: true,
    cast: {
      string: text => (DATE_LIKE_TEXT.test(text) ? `'${text}` : text),
      number: value => String(Math.round(value * 100) / 100),
    },
  });
  return { filename: `${name.replace(/[\\/\p{Cc}]/gu, '-')}.csv`, content };
}

/** Returns a function that formats an instant as YYYY-MM-DD in `timeZone`. */
export function createDateFormatter(timeZone: string) {
  return new Intl.DateTimeFormat('sv-SE', { timeZone }).format;
}
