import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSearchQuery } from '../../hooks/useSearchQuery';
import { useStoredState } from '../../hooks/useStoredState';
import {
  ASSESSMENT_FORMATS,
  ASSESSMENT_KINDS,
  type AssessmentFilters,
} from '../../utils/assessments';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';
import { SearchField } from '../SearchField';
import { SelectChip } from '../SelectChip';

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

export function AssessmentFilterBar({
  state: { filters, search, changeFilters },
  children,
}: {
  state: ReturnType<typeof useAssessmentFilters>;
  /** Further chips, placed first. */
  children?: ReactNode;
}) {
  const { t } = useTranslation(['assessments', 'common']);
  return (
    <>
      <SearchField
        label={t('filters.search')}
        value={search.text}
        onChangeText={search.setText}
      />
      <ChipRow>
        {children}
        <SelectChip
          title={t('filters.kind')}
          anyLabel={t('filters.anyKind')}
          options={ASSESSMENT_KINDS.map(kind => ({
            value: kind,
            label: t(`common:kinds.${kind}`),
            description: t(`kindDescriptions.${kind}`),
          }))}
          value={filters.kind}
          onChange={kind => changeFilters({ kind })}
        />
        {[undefined, ...ASSESSMENT_FORMATS].map(format => (
          <Chip
            key={format ?? 'all'}
            label={
              format ? t(`common:formats.${format}`) : t('filters.allFormats')
            }
            isSelected={format === filters.format}
            onPress={() => changeFilters({ format })}
          />
        ))}
      </ChipRow>
    </>
  );
}
