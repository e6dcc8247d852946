import Fraction from 'fraction.js';

export interface ParsedNumber {
  value: Fraction;
  /**
   * The notation as written, without differences of typography: `6/8`, `3/4`,
   * `0.75` and `0.750` are four forms, while `.75` and `0,75` are `0.75`.
   */
  form: string;
}

const GROUPED_INTEGER = String.raw`[1-9]\d{0,2}(?:,\d{3})+`;
const INTEGER = String.raw`(?:${GROUPED_INTEGER}|\d+)`;

const SIGN_PATTERN = /^([+-]?) ?(.*)$/;
const FRACTION_PATTERN = new RegExp(
  `^(?:(${INTEGER}) )?(${INTEGER}) ?/ ?(-?${INTEGER})$`,
);
const DECIMAL_POINT_PATTERN = new RegExp(
  String.raw`^(${INTEGER})?(?:\.(\d*))?$`,
);
const DECIMAL_COMMA_PATTERN = /^(\d*),(\d+)$/;

function parseInteger(digits: string): bigint {
  return BigInt(digits.replaceAll(',', ''));
}

function parseFraction(text: string): ParsedNumber | null {
  const [, wholeDigits, numeratorDigits, denominatorDigits] =
    FRACTION_PATTERN.exec(text) ?? [];
  if (!numeratorDigits || !denominatorDigits) {
    return null;
  }
  const numerator = parseInteger(numeratorDigits);
  const denominator = parseInteger(denominatorDigits);
  if (denominator === 0n || (wholeDigits && denominator < 0n)) {
    return null;
  }
  const value = new Fraction(numerator, denominator);
  const form = `${numerator}/${denominator}`;
  if (!wholeDigits) {
    return { value, form };
  }
  const whole = parseInteger(wholeDigits);
  return { value: value.add(whole), form: `${whole} ${form}` };
}

function parseDecimal(text: string): ParsedNumber | null {
  // The point pattern goes first, so `1,250` is read as grouped thousands.
  const [, wholeDigits = '', decimalDigits = ''] =
    DECIMAL_POINT_PATTERN.exec(text) ?? DECIMAL_COMMA_PATTERN.exec(text) ?? [];
  if (!wholeDigits && !decimalDigits) {
    return null;
  }
  const whole = parseInteger(wholeDigits || '0');
  return {
    value: new Fraction(
      BigInt(`${whole}${decimalDigits}`),
      10n ** BigInt(decimalDigits.length),
    ),
    form: decimalDigits ? `${whole}.${decimalDigits}` : `${whole}`,
  };
}

/**
 * Parses an integer, decimal, fraction or mixed number into an exact rational.
 * Returns null when `text` is none of these.
 */
export function parseNumber(text: string): ParsedNumber | null {
  const cleanText = text.trim().replace(/\s+/g, ' ').replaceAll('\u2212', '-');
  const [, sign, unsignedText = ''] = SIGN_PATTERN.exec(cleanText) ?? [];
  const unsigned = parseFraction(unsignedText) ?? parseDecimal(unsignedText);
  if (!unsigned || sign !== '-' || unsigned.value.equals(0)) {
    return unsigned;
  }
  return { value: unsigned.value.neg(), form: `-${unsigned.form}` };
}
