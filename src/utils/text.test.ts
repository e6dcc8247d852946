import { truncateText } from './text';

it('drops an emoji that maxLength would split', () => {
  expect(truncateText('ab😀', 3)).toBe('ab');
});
