import { getSubjectGroup } from './subjects';

it.each([
  ['Pre-Algebra', 'math'],
  ['Matemáticas', 'math'],
  ['Earth Science', 'science'],
  ['Computer science', 'computing'],
  ['Ciencias sociales', 'socialStudies'],
  ['Language Arts', 'reading'],
  ['Physical Education', 'health'],
  ['Physics', 'science'],
  ['Spanish II', 'languages'],
  ['Advisory', 'other'],
])('classifies %s as %s', (subject, expectedGroup) => {
  expect(getSubjectGroup(subject)).toBe(expectedGroup);
});
