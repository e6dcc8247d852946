import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnalyticsFilter } from '../../hooks/useAnalyticsFilter';
import { formatDate } from '../../i18n/format';
import type { AnalyticsFilter } from '../../utils/analyticsFilter';
import { parseCalendarDate } from '../../utils/calendarDate';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';
import { SegmentedControl } from '../SegmentedControl';
import { DateRangeSheet } from './DateRangeSheet';

const CHIP_PRESETS = ['week', 'month', 'schoolYear'] as const;

export function AnalyticsFilterBar() {
  const { t } = useTranslation(['analytics', 'common']);
  const { filter, setFilter } = useAnalyticsFilter();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { range } = filter;

  function getDatesLabel() {
    if (typeof range === 'string') {
      return t(range === 'allTime' ? 'filter.allTime' : 'filter.dates');
    }
    return [range.startDate, range.endDate]
      .map(date => formatDate(parseCalendarDate(date)))
      .join(' – ');
  }

  function selectRange(nextRange: AnalyticsFilter['range']) {
    setIsSheetVisible(false);
    setFilter({ ...filter, range: nextRange });
  }

  return (
    <>
      <ChipRow>
        {CHIP_PRESETS.map(preset => (
          <Chip
            key={preset}
            label={t(`filter.${preset}`)}
            isSelected={range === preset}
            onPress={() => selectRange(preset)}
          />
        ))}
        <Chip
          role="button"
          icon={Calendar}
          label={getDatesLabel()}
          isSelected={!CHIP_PRESETS.some(preset => preset === range)}
          onPress={() => setIsSheetVisible(true)}
        />
      </ChipRow>
      <SegmentedControl
        role="radio"
        options={[
          { value: 'all', label: t('filter.allKinds') },
          { value: 'formative', label: t('common:kinds.formative') },
          { value: 'summative', label: t('common:kinds.summative') },
        ]}
        value={filter.kind ?? 'all'}
        onChange={kind =>
          setFilter({ range, kind: kind === 'all' ? undefined : kind })
        }
      />
      <DateRangeSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        range={range}
        onSelect={selectRange}
      />
    </>
  );
}
