import type { Tone } from '../theme';

export type MasteryBand = 'low' | 'middle' | 'high';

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
