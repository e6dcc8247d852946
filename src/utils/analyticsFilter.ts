import moment from 'moment';
import type { Schemas } from '../services/api';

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

function getPresetStart(preset: RangePreset, now: Date) {
  const today = moment(now).startOf('day');
  switch (preset) {
    case 'week':
      return today.subtract(6, 'days');
    case 'month':
      return today.subtract(29, 'days');
    case 'schoolYear':
      return moment([today.year() - (today.month() < AUGUST ? 1 : 0), AUGUST]);
    case 'allTime':
      return undefined;
  }
}

/** Days begin and end in the device's time zone. */
export function toAnalyticsQuery(
  { range, kind }: AnalyticsFilter,
  now: Date,
): AnalyticsQuery {
  if (typeof range === 'string') {
    return { from: getPresetStart(range, now)?.toISOString(), kind };
  }
  return {
    from: moment(range.startDate).toISOString(),
    to: moment(range.endDate).add(1, 'day').startOf('day').toISOString(),
    kind,
  };
}
