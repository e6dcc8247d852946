import { findWeakest, getMasteryBand, groupByBand } from './mastery';

const toItems = (...percents: (number | null)[]) =>
  percents.map(masteryPct => ({ masteryPct }));

it.each([
  [59.9, 'low'],
  [60, 'middle'],
  [79.9, 'middle'],
  [80, 'high'],
])('puts %s in the %s band', (percent, band) => {
  expect(getMasteryBand(percent)).toBe(band);
});

it('finds the lowest mastery, ignoring items without enough data', () => {
  expect(findWeakest(toItems(70, null, 0))).toEqual({ masteryPct: 0 });
});

it('finds no weakest item when all are in the high band', () => {
  expect(findWeakest(toItems(80, null))).toBeUndefined();
});

it('groups by band, lowest first, without empty bands', () => {
  const groups = groupByBand(toItems(null, 90, 10));

  expect(groups.map(group => group.band)).toEqual(['low', 'high', null]);
});
