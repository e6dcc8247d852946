import { getGridLayout } from './gridLayout';

const phone = { width: 358, height: 356, fontScale: 1 };

it('fits 35 students on a phone in five columns', () => {
  expect(getGridLayout({ ...phone, studentCount: 35 })).toMatchObject({
    columnCount: 5,
    tileHeight: 44,
  });
});

it('keeps five columns on a 360 pt screen', () => {
  expect(
    getGridLayout({ ...phone, width: 328, studentCount: 35 }).columnCount,
  ).toBe(5);
});

it('gives a small class larger tiles', () => {
  expect(getGridLayout({ ...phone, studentCount: 12 })).toMatchObject({
    columnCount: 3,
    isLarge: true,
  });
});

it('keeps the touch target for a class that has to scroll', () => {
  expect(getGridLayout({ ...phone, studentCount: 300 }).tileHeight).toBe(44);
});

it('uses fewer columns for large text', () => {
  expect(
    getGridLayout({ ...phone, fontScale: 2, studentCount: 35 }).columnCount,
  ).toBe(3);
});
