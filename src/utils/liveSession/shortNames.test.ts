import { formatShortName, getShortNames } from './shortNames';

it.each([
  ['a unique first name alone', ['Ava Patel', 'Ben Carter'], ['Ava', 'Ben']],
  [
    'a last initial for a shared first name',
    ['Sam Kim', 'sam Rivera'],
    ['Sam K.', 'sam R.'],
  ],
  [
    'more letters for a shared initial',
    ['Sam Reed', 'Sam Rivera'],
    ['Sam Re.', 'Sam Ri.'],
  ],
  [
    'a number for identical names',
    ['Lee Park', 'Lee Park'],
    ['Lee 1', 'Lee 2'],
  ],
  [
    'no suffix for a student without a last name',
    ['Sam', 'Sam Kim'],
    ['Sam', 'Sam K.'],
  ],
  ['the first name of a "Last, First" entry', ['Muñoz, José'], ['José']],
])('shows %s', (_, displayNames, expected) => {
  const students = displayNames.map((displayName, index) => ({
    id: String(index),
    displayName,
    isConnected: true,
  }));

  expect(getShortNames(students).map(formatShortName)).toEqual(expected);
});
