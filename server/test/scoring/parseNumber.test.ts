import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseNumber } from '../../src/modules/scoring/index.ts';

fc.configureGlobal({ seed: 20270110 });

const parseValue = text => parseNumber(text)?.value.toFraction();

describe('parseNumber', () => {
  it.each([
    ['  42\u00A0', '42'],
    ['007', '7'],
    ['+5', '5'],
    ['5.', '5'],
    ['2.500', '5/2'],
    ['.5', '1/2'],
    ['-.5', '-1/2'],
    ['-0', '0'],
    ['\u22123', '-3'],
    ['-3/4', '-3/4'],
    ['3/-4', '-3/4'],
    ['3 / 4', '3/4'],
    ['6  3/14', '87/14'],
    ['-1 1/2', '-3/2'],
    ['1,250', '1250'],
    ['1,250,000.5', '2500001/2'],
    ['1/1,000', '1/1000'],
    ['2,5', '5/2'],
    ['0,125', '1/8'],
    ['1234,500', '2469/2'],
  ])('reads %j as %s', (text, expected) => {
    expect(parseValue(text)).toBe(expected);
  });

  it.each([
    '',
    ' ',
    '-',
    '.',
    '--3',
    '6/3/14',
    '1/0',
    '5 cm',
    '1:2',
    '1e3',
    '50%',
    '1 250',
    '1.2.3',
    '1,2,3',
    '1.250,5',
    '1.5/2',
    '1 1/-2',
    '0.(3)',
    'NaN',
  ])('rejects %j', text => {
    expect(parseNumber(text)).toBeNull();
  });

  it('reads an integer of any size with grouping commas', () => {
    fc.assert(
      fc.property(fc.bigInt(), integer => {
        expect(parseValue(integer.toLocaleString('en-US'))).toBe(`${integer}`);
      }),
    );
  });

  it('reads a mixed number as its improper fraction', () => {
    const positive = fc.bigInt({ min: 1n, max: 10n ** 12n });
    fc.assert(
      fc.property(
        positive,
        positive,
        positive,
        (whole, numerator, denominator) => {
          expect(parseValue(`${whole} ${numerator}/${denominator}`)).toBe(
            parseValue(`${whole * denominator + numerator}/${denominator}`),
          );
        },
      ),
    );
  });

  it('returns a form that parses to the same value', () => {
    const keypadText = fc.string({
      unit: fc.constantFrom(...'0012345,./- '),
      maxLength: 8,
    });
    fc.assert(
      fc.property(keypadText, text => {
        const parsed = parseNumber(text);
        fc.pre(parsed !== null);
        expect(parseValue(parsed.form)).toBe(parsed.value.toFraction());
      }),
      { numRuns: 1000 },
    );
  });
});
