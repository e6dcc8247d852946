import type { AppContext } from '../../server/src/context';
import type { Random } from './chooseAnswer';

export interface SeedContext extends AppContext {
  clock: { now(): Date; set(instant: Date): void };
  random: Random;
}

export const TERM_DAY_COUNT = 112;

/** The given local time, `dayCount` days before today. */
export function getPastDate(dayCount: number, hour: number): Date {
  const date = new Date();
  date.setDate(date.getDate() - dayCount);
  date.setHours(hour, 5, 0, 0);
  return date;
}

export function getRequired<Value>(
  map: Map<string, Value>,
  key: string,
): Value {
  const value = map.get(key);
  if (value === undefined) {
    throw new Error(`The demo data refers to "${key}", which does not exist`);
  }
  return value;
}
