import { limits } from '../../services/api';
import { applyKey, DENSE_KEY_ROWS, KEY_ROWS, type Key } from './keys';

const pressKeys = (...keys: Key[]) => keys.reduce(applyKey, '');

it('has the same keys in both layouts', () => {
  expect(DENSE_KEY_ROWS.flat().sort()).toEqual(KEY_ROWS.flat().sort());
});

it('types a negative fraction', () => {
  expect(pressKeys('-', '3', '/', '4')).toBe('-3/4');
});

it('types a mixed number', () => {
  expect(pressKeys('6', ' ', '3', '/', '1', '4')).toBe('6 3/14');
});

it('puts a minus pressed last at the front', () => {
  expect(pressKeys('3', '/', '4', '-')).toBe('-3/4');
});

it('removes the minus on its second press', () => {
  expect(pressKeys('-', '3', '-')).toBe('3');
});

it('ignores a space that follows no digit', () => {
  expect(pressKeys(' ', '6', ' ', ' ', '1')).toBe('6 1');
});

it('deletes the last character', () => {
  expect(pressKeys('1', '2', 'backspace')).toBe('1');
});

it('stops at the length limit', () => {
  const longestAnswer = '9'.repeat(limits.numericAnswerMaxLength);

  expect(applyKey(longestAnswer, '1')).toBe(longestAnswer);
});
