/** As many digits as a double holds exactly. */
const SIGNIFICANT_DIGITS = 15;

const INTEGER = String.raw`(?:[1-9]\d{0,2}(?:,\d{3})+|\d+)`;
const NONZERO_INTEGER = `(?!0+$)${INTEGER}`;
const POINT_DECIMAL = String.raw`(?:${INTEGER}(?:\.\d*)?|\.\d+)`;
const COMMA_DECIMAL = String.raw`\d*,\d+`;
const FRACTION = `${INTEGER} ?/ ?-?${NONZERO_INTEGER}`;
const MIXED_NUMBER = `${INTEGER} ${INTEGER} ?/ ?${NONZERO_INTEGER}`;

const NUMBER_PATTERN = new RegExp(
  `^[+-]? ?(?:${POINT_DECIMAL}|${COMMA_DECIMAL}|${FRACTION}|${MIXED_NUMBER})$`,
);
const POINT_DECIMAL_PATTERN = new RegExp(`^${POINT_DECIMAL}$`);
const COMMA_DECIMAL_PATTERN = new RegExp(`^${COMMA_DECIMAL}$`);

/** Whether the server would read `text` as a number. */
export function isNumberText(text: string): boolean {
  return NUMBER_PATTERN.test(
    text
      .trim()
      .replace(/\s+/g, ' ')
      .replace(/\u2212/g, '-'),
  );
}

/** Parses an unsigned decimal such as `0.5`, `0,5` or `1,250`; null for anything else. */
export function parseDecimal(text: string): number | null {
  const digits = text.trim();
  if (POINT_DECIMAL_PATTERN.test(digits)) {
    return roundToSignificantDigits(digits.replace(/,/g, ''));
  }
  return COMMA_DECIMAL_PATTERN.test(digits)
    ? roundToSignificantDigits(digits.replace(',', '.'))
    : null;
}

function roundToSignificantDigits(digits: string): number {
  return Number(Number(digits).toPrecision(SIGNIFICANT_DIGITS));
}

/** The inverse of `parseDecimal`: no exponent and no grouping. */
export function formatPlainNumber(value: number): string {
  return value.toLocaleString('en-US', {
    useGrouping: false,
    maximumSignificantDigits: SIGNIFICANT_DIGITS,
  });
}
