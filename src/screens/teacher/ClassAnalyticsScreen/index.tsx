import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AnalyticsFilterBar } from '../../../components/AnalyticsFilterBar';
import { AnalyticsSkeleton } from '../../../components/AnalyticsSkeleton';
import { IconButton } from '../../../components/IconButton';
import { NavigationHeader } from '../../../components/NavigationHeader';
import { NoResultsState } from '../../../components/NoResultsState';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { ScreenScroll } from '../../../components/ScreenScroll';
import { useClassAnalytics } from '../../../hooks/queries/useAnalytics';
import { useClass } from '../../../hooks/queries/useClasses';
import { useAnalyticsFilter } from '../../../hooks/useAnalyticsFilter';
import type { ScreenProps } from '../../../navigation/routes';
import { ClassOverview } from './ClassOverview';
import { ExportSheet } from './ExportSheet';

export function ClassAnalyticsScreen({ route }: ScreenProps<'ClassAnalytics'>) {
  const { classId } = route.params;
  const { t } = useTranslation('analytics');
  const { filterQuery } = useAnalyticsFilter();
  const query = useClassAnalytics(classId, filterQuery);
  const className = useClass(classId).data?.name ?? query.data?.className;
  const [isExportVisible, setIsExportVisible] = useState(false);
  return (
    <Screen>
      <NavigationHeader
        title={className}
        subtitle={t('classAnalytics')}
        action={
          <IconButton
            icon={Share}
            label={t('export.title')}
            isDisabled={!className}
            onPress={() => setIsExportVisible(true)}
          />
        }
      />
      <ScreenScroll onRefresh={query.refetch}>
        <AnalyticsFilterBar />
        <QueryState query={query} skeleton={<AnalyticsSkeleton />}>
          {analytics =>
            analytics.sessions.length + analytics.standards.length === 0 ? (
              <NoResultsState classId={classId} />
            ) : (
              <ClassOverview classId={classId} analytics={analytics} />
            )
          }
        </QueryState>
      </ScreenScroll>
      <ExportSheet
        isVisible={isExportVisible}
        onClose={() => setIsExportVisible(false)}
        classId={classId}
        className={className ?? ''}
      />
    </Screen>
  );
}
