import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { useAssessmentFilters } from '../../hooks/useAssessmentFilters';
import { ASSESSMENT_FORMATS, ASSESSMENT_KINDS } from '../../utils/assessments';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';
import { SearchField } from '../SearchField';
import { SelectChip } from '../SelectChip';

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
