import moment from 'moment';
import type { Schemas } from '../services/api';
import { toCalendarDate } from './calendarDate';

const AUGUST = 7;

/** Calendar dates as YYYY-MM-DD, both inclusive. */
export interface CustomRange {
  startDate: string;
  endDate: string;
}

export type RangePreset = 'week' | 'month' | 'schoolYear' | 'allTime';

export interface AnalyticsFilter {
  range: RangePreset | CustomRange;
  kind?: Schemas['AssessmentKind'];
}

/** `from` is inclusive and `to` is exclusive. */
export interface AnalyticsQuery extends Pick<AnalyticsFilter, 'kind'> {
  from?: string;
  to?: string;
}

function getPresetStart(preset: Exclude<RangePreset, 'allTime'>, now: Date) {
  const today = moment(now).startOf('day');
  switch (preset) {
    case 'week':
      return today.subtract(6, 'days');
    case 'month':
      return today.subtract(29, 'days');
    case 'schoolYear':
      return moment([today.year() - (today.month() < AUGUST ? 1 : 0), AUGUST]);
  }
}

/** Days begin and end in the device's time zone. */
export function toAnalyticsQuery(
  { range, kind }: AnalyticsFilter,
  now: Date,
): AnalyticsQuery {
  if (range === 'allTime') {
    return { kind };
  }
  if (typeof range === 'string') {
    return { from: getPresetStart(range, now).toISOString(), kind };
  }
  return {
    from: moment(range.startDate).toISOString(),
    to: moment(range.endDate).add(1, 'day').startOf('day').toISOString(),
    kind,
  };
}

/** The dates that the range editor starts from. */
export function toCustomRange(
  range: AnalyticsFilter['range'],
  now: Date,
): CustomRange {
  if (typeof range !== 'string') {
    return range;
  }
  const start = getPresetStart(range === 'allTime' ? 'schoolYear' : range, now);
  return {
    startDate: toCalendarDate(start.toDate()),
    endDate: toCalendarDate(now),
  };
}

/** A date beyond the other end of the range moves that end with it. */
export function setRangeDate(
  range: CustomRange,
  field: keyof CustomRange,
  instant: Date,
): CustomRange {
  const date = toCalendarDate(instant);
  const nextRange = { ...range, [field]: date };
  return nextRange.startDate <= nextRange.endDate
    ? nextRange
    : { startDate: date, endDate: date };
}
