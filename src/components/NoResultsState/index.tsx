import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useClassSessions } from '../../hooks/queries/useAnalytics';
import { useClass } from '../../hooks/queries/useClasses';
import { useAnalyticsFilter } from '../../hooks/useAnalyticsFilter';
import { AnalyticsSkeleton } from '../AnalyticsSkeleton';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { QueryState } from '../QueryState';
import { StartSessionSheet } from '../StartSessionSheet';

function NoSessionsState({ classId }: { classId: string }) {
  const { t } = useTranslation(['analytics', 'common']);
  const isActive = useClass(classId).data?.archived === false;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <EmptyState
      icon={ChartLine}
      title={t('empty.title')}
      message={t('empty.message')}
    >
      {isActive && (
        <Button
          icon={Play}
          label={t('common:startSession')}
          onPress={() => setIsSheetVisible(true)}
        />
      )}
      <StartSessionSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        classId={classId}
      />
    </EmptyState>
  );
}

/** The empty state of an analytics screen. It blames the filter only if the class has sessions. */
export function NoResultsState({ classId }: { classId: string }) {
  const { t } = useTranslation('analytics');
  const { filter, setFilter } = useAnalyticsFilter();
  const isFiltered = filter.range !== 'allTime' || filter.kind !== undefined;
  return (
    <QueryState
      query={useClassSessions(classId)}
      skeleton={<AnalyticsSkeleton />}
    >
      {sessions =>
        isFiltered && sessions.length > 0 ? (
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
        ) : (
          <NoSessionsState classId={classId} />
        )
      }
    </QueryState>
  );
}
