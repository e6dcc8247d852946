import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import ChartLine from 'lucide-react-native/icons/chart-line';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnalyticsFilter } from '../../hooks/useAnalyticsFilter';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';

/** The empty state of an analytics screen. The children are the next action when no filter is hiding anything. */
export function NoResultsState({ children }: PropsWithChildren) {
  const { t } = useTranslation('analytics');
  const { filter, setFilter } = useAnalyticsFilter();
  return filter.range === 'allTime' && !filter.kind ? (
    <EmptyState
      icon={ChartLine}
      title={t('empty.title')}
      message={t('empty.message')}
    >
      {children}
    </EmptyState>
  ) : (
    <EmptyState
      icon={CalendarSearch}
      title={t('empty.filteredTitle')}
      message={t('empty.filteredMessage')}
    >
      <Button
        label={t('empty.clearFilter')}
        onPress={() => setFilter({ range: 'allTime' })}
      />
    </EmptyState>
  );
}
