import { addMilliseconds, HOUR_MS } from '../../clock.ts';
import { limits } from '../../limits.ts';

const MAX_DURATION_MS = limits.sessionMaxHours * HOUR_MS;

export function getDeadline(startedAt: Date) {
  return addMilliseconds(startedAt, MAX_DURATION_MS);
}

/** A live session that started before this instant is past its deadline. */
export function getEarliestLiveStart(now: Date) {
  return addMilliseconds(now, -MAX_DURATION_MS);
}

export function isPastDeadline(startedAt: Date | null, now: Date) {
  return startedAt !== null && now > getDeadline(startedAt);
}
