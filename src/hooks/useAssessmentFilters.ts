import { type AssessmentFilters } from '../utils/assessments';
import { useSearchQuery } from './useSearchQuery';
import { useStoredState } from './useStoredState';

/** The state of an AssessmentFilterBar. Format and kind are remembered under `storageKey`. */
export function useAssessmentFilters(storageKey: string) {
  const search = useSearchQuery();
  const stored = useStoredState<AssessmentFilters>(storageKey, {});
  const filters = { ...stored.value, query: search.query };
  return {
    filters,
    isFiltered: Object.values(filters).some(Boolean),
    search,
    changeFilters: (changes: AssessmentFilters) =>
      stored.setValue({ ...stored.value, ...changes }),
    clearFilters() {
      search.setText('');
      stored.setValue({});
    },
  };
}
