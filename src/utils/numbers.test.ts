import { formatPlainNumber, isNumberText, parseDecimal } from './numbers';

describe('isNumberText', () => {
  it.each(['0', ' 46 ', '.5', '5.', '−3', '1,250', '2,5', '-3/4', '6 3/14'])(
    'accepts %p',
    text => {
      expect(isNumberText(text)).toBe(true);
    },
  );

  it.each(['', '-', '6/3/14', '1/0', '5 cm', '1e3', '1,2,3'])(
    'rejects %p',
    text => {
      expect(isNumberText(text)).toBe(false);
    },
  );
});

describe('parseDecimal', () => {
  it.each([
    ['0.2', 0.2],
    ['0,125', 0.125],
    ['1,250', 1250],
    ['-1', null],
    ['1/3', null],
  ])('parses %p as %p', (text, expected) => {
    expect(parseDecimal(text)).toBe(expected);
  });
});

describe('formatPlainNumber', () => {
  it('writes a very small number without an exponent', () => {
    expect(formatPlainNumber(1e-7)).toBe('0.0000001');
  });
});
