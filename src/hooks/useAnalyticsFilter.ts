import {
  toAnalyticsQuery,
  type AnalyticsFilter,
} from '../utils/analyticsFilter';
import { useCurrentHour } from './useCurrentHour';
import { useStoredState } from './useStoredState';

const DEFAULT_FILTER: AnalyticsFilter = { range: 'month' };

/** One filter for all analytics screens, so a figure is the same on the screen that it opens. */
export function useAnalyticsFilter() {
  const { value, setValue, isLoaded } = useStoredState(
    'analyticsFilter',
    DEFAULT_FILTER,
  );
  const currentHour = useCurrentHour();
  return {
    filter: value,
    setFilter: setValue,
    filterQuery: isLoaded ? toAnalyticsQuery(value, currentHour) : undefined,
  };
}
