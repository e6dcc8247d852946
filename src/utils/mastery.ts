import type { Tone } from '../theme';

type MasteryBand = 'low' | 'middle' | 'high';

export const bandThresholdsPct = { middle: 60, high: 80 };

export const bandTones: Record<MasteryBand, Tone> = {
  low: 'wrong',
  middle: 'warning',
  high: 'correct',
};

/** `percent` must be unrounded: 79.6 is in the middle band. */
export function getMasteryBand(percent: number): MasteryBand {
  if (percent >= bandThresholdsPct.high) {
    return 'high';
  }
  return percent >= bandThresholdsPct.middle ? 'middle' : 'low';
}

export function getMasteryTone(percent: number): Tone {
  return bandTones[getMasteryBand(percent)];
}

/** The item with the lowest mastery, unless even that one is in the high band. */
export function findWeakest<Item extends { masteryPct: number | null }>(
  items: Item[],
): Item | undefined {
  const getPercent = (item: Item) => item.masteryPct ?? 100;
  return items
    .filter(item => getMasteryBand(getPercent(item)) !== 'high')
    .sort((first, second) => getPercent(first) - getPercent(second))[0];
}

/** The bands that have items, lowest first. A null band holds those without enough data. */
export function groupByBand<Item extends { masteryPct: number | null }>(
  items: Item[],
) {
  const getBand = ({ masteryPct }: Item) =>
    masteryPct === null ? null : getMasteryBand(masteryPct);
  return (['low', 'middle', 'high', null] as const)
    .map(band => ({
      band,
      items: items.filter(item => getBand(item) === band),
    }))
    .filter(group => group.items.length > 0);
}
